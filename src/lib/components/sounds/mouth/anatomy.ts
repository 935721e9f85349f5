import type { LipShape, Place, Posture } from "./articulations";
import { translatePoint, translatePoints, type Point } from "./curves";
import { TONGUE_SHAPES } from "./tongue-shapes";

type Edges = [upper: Point, lower: Point];

/** A midsagittal section with the jaw closed and the lips at rest, at about 2 units a millimetre. */
// prettier-ignore
export const CONTOURS = {
  nose:          [[64, 10], [52, 46], [31, 75], [23, 90], [31, 98], [43, 86]],
  nasalRoof:     [[68, 64], [112, 54], [170, 57], [211, 69], [226, 92]],
  pharynxWall:   [[227, 130], [227, 155], [227, 178], [227, 200], [226, 230], [221, 262], [221, 320]],
  backOfHead:    [[320, 320], [320, 10]],
  nasalFloor:    [[46, 116], [46, 102], [60, 91], [92, 86], [130, 86], [168, 90]],
  raisedVelum:   [[198, 90], [223, 95], [227, 109], [220, 122], [217, 138]],
  loweredVelum:  [[195, 101], [208, 124], [210, 147], [203, 153], [197, 135], [186, 116]],
  velumSurface:  [[210, 143], [204, 128], [198, 120], [190, 113], [180, 108]],
  palate:        [[168, 105], [153, 103], [138, 102], [124, 103], [112, 108], [101, 117], [93, 125], [81, 130]],
  upperGum:      [[71, 125], [66, 131]],
  upperLip:      [[62, 143], [51, 148], [41, 143], [39, 132]],
  lowerLip:      [[65, 155], [53, 150], [43, 157], [45, 170]],
  chin:          [[55, 185], [52, 205], [62, 225], [90, 232]],
  neck:          [[134, 259], [152, 284], [153, 320], [187, 320], [187, 284], [185, 258]],
  epiglottis:    [[196, 240], [207, 221], [203, 218], [190, 232], [172, 235]],
  mouthFloor:    [[128, 208], [101, 191], [88, 171], [78, 173], [72, 168]],
  upperIncisor:  [[69, 154], [66, 147], [67, 134], [74, 120], [81, 127], [77, 142]],
  lowerIncisor:  [[77, 149], [84, 160], [88, 177], [81, 180], [75, 162]],
  palateBone:    [[66, 101], [92, 92], [130, 91], [164, 96], [160, 99], [128, 97], [106, 104], [90, 118], [74, 115]],
  jawBone:       [[76, 187], [90, 187], [97, 206], [92, 222], [76, 219], [71, 205]],
} as const satisfies Record<string, readonly Point[]>;

export const PLACE_POSITIONS: Record<Place, Point> = {
  bilabial: [52, 150],
  labiodental: [68, 155],
  dental: [68, 156],
  alveolar: [91, 128],
  postalveolar: [102, 119],
  velar: [184, 111],
  glottal: [204, 272],
};

/** The jaw swings down and slightly back. */
const OPEN_JAW_OFFSET: Point = [6, 28];

/** The movement of each lip from rest. The lower lip also moves with the jaw. */
const LIP_OFFSETS: Record<LipShape, { upper: Point; lower: Point }> = {
  neutral: { upper: [0, 0], lower: [0, 0] },
  spread: { upper: [3, -2], lower: [3, 2] },
  flared: { upper: [-5, -1], lower: [-6, 0] },
  rounded: { upper: [-9, 1], lower: [-12, -3] },
  closed: { upper: [0, 3], lower: [-2, -7] },
  labiodental: { upper: [0, -5], lower: [11, -3] },
};

/** The tongue's outline closes behind the floor of the mouth, which is drawn over it. */
const TONGUE_BASE: Point[] = [
  [190, 236],
  [150, 246],
];
const FRENULUM: Point = [102, 198];

export const HEAD_OUTLINE: Point[] = [
  ...CONTOURS.nose,
  ...CONTOURS.nasalRoof,
  ...CONTOURS.pharynxWall,
  ...CONTOURS.backOfHead,
];

export function moveWithJaw(points: readonly Point[], { jawOpening }: Posture): Point[] {
  return points.map((point) => translatePoint(point, OPEN_JAW_OFFSET, jawOpening));
}

/** The upper lip, the palate and the velum, which is lowered to let air into the nose. */
export function getUpperJawOutline(posture: Posture, isVelumLowered: boolean): Point[] {
  return [
    ...CONTOURS.nasalFloor,
    ...(isVelumLowered
      ? CONTOURS.loweredVelum
      : [...CONTOURS.raisedVelum, ...CONTOURS.velumSurface]),
    ...CONTOURS.palate,
    ...CONTOURS.upperGum,
    ...getUpperLip(posture),
  ];
}

export function getLowerJawOutline(posture: Posture): Point[] {
  return [
    ...getLowerLip(posture),
    ...moveWithJaw(CONTOURS.chin, posture),
    ...CONTOURS.neck,
    ...CONTOURS.epiglottis,
    ...moveWithJaw(CONTOURS.mouthFloor, posture),
  ];
}

export function getTongueOutline(posture: Posture): Point[] {
  return [...TONGUE_SHAPES[posture.tongue], ...TONGUE_BASE, ...moveWithJaw([FRENULUM], posture)];
}

export function getLipEdges(posture: Posture): Edges {
  const [, upperEdge] = getUpperLip(posture);
  const [, lowerEdge] = getLowerLip(posture);
  return [upperEdge, lowerEdge];
}

export function getTeethEdges(posture: Posture): Edges {
  const [upperEdge] = CONTOURS.upperIncisor;
  const [lowerEdge] = moveWithJaw(CONTOURS.lowerIncisor, posture);
  return [upperEdge, lowerEdge];
}

function getUpperLip(posture: Posture): Point[] {
  return translatePoints(CONTOURS.upperLip, LIP_OFFSETS[posture.lips].upper);
}

function getLowerLip(posture: Posture): Point[] {
  return moveWithJaw(translatePoints(CONTOURS.lowerLip, LIP_OFFSETS[posture.lips].lower), posture);
}
