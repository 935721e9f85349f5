import type { ReactNode } from "react";
import { Circle, G, Path, Polygon } from "react-native-svg";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { ColorName } from "@/src/lib/theme";
import {
  createCurvePath,
  formatPoints,
  getDirection,
  translatePoint,
  translatePoints,
  type Point,
} from "./curves";

const STROKE_WIDTH = 2.2;
const DASH_PATTERN = [4, 5];
const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_HALF_WIDTH = 5;
const CONSTRICTION_RADIUS = 15;
// prettier-ignore
const VOICING_WAVE: Point[] = [[-14, 0], [-10, -5], [-5, 5], [0, -5], [5, 5], [10, -5], [14, 0]];

type ArrowProps = { route: readonly Point[]; color?: ColorName; isDashed?: boolean };

export function Arrow({ route, color = "accent", isDashed = false }: ArrowProps): ReactNode {
  const { colors } = useTheme();
  const [beforeEnd, end] = route.slice(-2);
  const direction = getDirection(beforeEnd, end);
  const normal: Point = [-direction[1], direction[0]];
  const base = translatePoint(end, direction, -ARROWHEAD_LENGTH);
  const arrowhead = [
    end,
    translatePoint(base, normal, ARROWHEAD_HALF_WIDTH),
    translatePoint(base, normal, -ARROWHEAD_HALF_WIDTH),
  ];
  return (
    <G>
      <Curve points={[...route.slice(0, -1), base]} color={color} isDashed={isDashed} />
      <Polygon points={formatPoints(arrowhead)} fill={colors[color]} />
    </G>
  );
}

export function VoicingMark({ center }: { center: Point }): ReactNode {
  return <Curve points={translatePoints(VOICING_WAVE, center)} color="accent" />;
}

export function GlideMark({ points }: { points: readonly Point[] }): ReactNode {
  return <Curve points={points} color="tongueOutline" isDashed />;
}

export function ConstrictionMark({ center: [x, y] }: { center: Point }): ReactNode {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={CONSTRICTION_RADIUS}
      fill={colors.accent}
      fillOpacity={0.1}
      stroke={colors.accent}
    />
  );
}

type CurveProps = { points: readonly Point[]; color: ColorName; isDashed?: boolean };

function Curve({ points, color, isDashed = false }: CurveProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Path
      d={createCurvePath(points)}
      fill="none"
      stroke={colors[color]}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
    />
  );
}
