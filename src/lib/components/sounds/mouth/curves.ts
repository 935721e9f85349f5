/** In the diagram's coordinates: the face looks left, x grows toward the throat and y downward. */
export type Point = readonly [x: number, y: number];

/** A Bézier handle of a third of its segment does not overshoot between unevenly spaced points. */
const HANDLE_LENGTH_RATIO = 1 / 3;

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function translatePoint([x, y]: Point, [offsetX, offsetY]: Point, scale = 1): Point {
  return [x + offsetX * scale, y + offsetY * scale];
}

export function translatePoints(points: readonly Point[], offset: Point): Point[] {
  return points.map((point) => translatePoint(point, offset));
}

export function getMidpoint(first: Point, second: Point): Point {
  return [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
}

/** The unit vector that points from `from` to `to`. */
export function getDirection(from: Point, to: Point): Point {
  const distance = measureDistance(from, to);
  return [(to[0] - from[0]) / distance, (to[1] - from[1]) / distance];
}

/** SVG path data for a smooth curve that passes through every point. */
export function createCurvePath(points: readonly Point[]): string {
  const tangents = points.map((point, index) =>
    getDirection(points[index - 1] ?? point, points[index + 1] ?? point),
  );
  return joinSegments(points, tangents);
}

/** As `createCurvePath`, but the curve returns smoothly to its first point. */
export function createOutlinePath(points: readonly Point[]): string {
  const count = points.length;
  const tangents = points.map((_, index) =>
    getDirection(points[(index + count - 1) % count], points[(index + 1) % count]),
  );
  return `${joinSegments([...points, points[0]], [...tangents, tangents[0]])}Z`;
}

export function formatPoints(points: readonly Point[]): string {
  return points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
}

function joinSegments(points: readonly Point[], tangents: readonly Point[]): string {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index];
    const handleLength = measureDistance(start, end) * HANDLE_LENGTH_RATIO;
    const startHandle = translatePoint(start, tangents[index], handleLength);
    const endHandle = translatePoint(end, tangents[index + 1], -handleLength);
    return `C${formatPoints([startHandle, endHandle, end])}`;
  });
  return `M${formatPoints([points[0]])}${segments.join("")}`;
}
