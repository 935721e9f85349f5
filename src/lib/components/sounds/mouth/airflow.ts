import { CONTOURS, getLipEdges, getTeethEdges, PLACE_POSITIONS } from "./anatomy";
import type { Articulation, Posture } from "./articulations";
import { getMidpoint, measureDistance, type Point } from "./curves";
import { TONGUE_SHAPES } from "./tongue-shapes";

// prettier-ignore
const LARYNX_ROUTE: Point[] = [[206, 258], [215, 228]];
// prettier-ignore
const NASAL_ROUTE: Point[] = [[217, 180], [218, 125], [204, 88], [165, 74], [112, 70], [68, 77], [43, 94], [24, 124]];

const OUTER_WALL: Point[] = [...CONTOURS.pharynxWall, ...CONTOURS.velumSurface, ...CONTOURS.palate];

/** Where air that leaves the mouth ends, in front of the lips. */
const EXIT_X = 4;

/** Blocked air ends this far behind the closure, clear of its marker. */
const CLOSURE_CLEARANCE = 19;

/** The points that the air passes, from the larynx to the outside or to a closure. */
export function getAirflowRoute({ manner, place, posture }: Articulation): Point[] {
  if (manner === "nasal") return [...LARYNX_ROUTE, ...NASAL_ROUTE];

  const route = getOralRoute(posture, manner === "lateral");
  const isBlocked = place !== undefined && (manner === "stop" || manner === "affricate");
  if (!isBlocked) return route;

  const [closureX] = PLACE_POSITIONS[place];
  return route.filter(([x]) => x > closureX + CLOSURE_CLEARANCE);
}

function getOralRoute(posture: Posture, isLateral: boolean): Point[] {
  const [underside, , blade, front, center, back, root] = TONGUE_SHAPES[posture.tongue];
  const tongueBody = [root, back, center, front];
  // A tongue between the teeth fills the gaps that the air otherwise takes.
  const outlet =
    posture.tongue === "interdental"
      ? [PLACE_POSITIONS.dental]
      : [
          isLateral ? getMidpoint(underside, blade) : getChannelCenter(blade),
          getMidpoint(...getTeethEdges(posture)),
          getMidpoint(...getLipEdges(posture)),
        ];
  const [, exitY] = outlet[outlet.length - 1];
  return [...LARYNX_ROUTE, ...tongueBody.map(getChannelCenter), ...outlet, [EXIT_X, exitY]];
}

function getChannelCenter(tonguePoint: Point): Point {
  const distances = OUTER_WALL.map((wallPoint) => measureDistance(tonguePoint, wallPoint));
  return getMidpoint(tonguePoint, OUTER_WALL[distances.indexOf(Math.min(...distances))]);
}
