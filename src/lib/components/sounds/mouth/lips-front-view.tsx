import { useId, type ReactNode } from "react";
import { ClipPath, Defs, Ellipse, G, Path, Rect } from "react-native-svg";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { getLipEdges, getTeethEdges } from "./anatomy";
import type { LipShape, Posture } from "./articulations";
import { createOutlinePath, type Point } from "./curves";

/** Relative to the side view, whose lip and teeth heights this view shares. */
const SCALE = 0.72;
const LIP_THICKNESS = 10;
const TOOTH_HEIGHT = 14;
const TONGUE_TIP = { cy: -1, rx: 15, ry: 9.5 };
/** The opening's share of the width of the lips. */
const OPENING_WIDTH_RATIO = 0.8;

// prettier-ignore
const UNIT_LIPS_OUTLINE: Point[] = [[-1, 0], [-0.72, -0.58], [-0.26, -1], [0, -0.88], [0.26, -1], [0.72, -0.58], [1, 0], [0.66, 0.7], [0, 1.05], [-0.66, 0.7]];

const HALF_WIDTHS: Record<LipShape, number> = {
  spread: 34,
  neutral: 27,
  closed: 27,
  labiodental: 27,
  flared: 21,
  rounded: 15,
};

/** Shows the spreading and rounding of the lips, which a side view cannot. */
export function LipsFrontView({ posture, center }: { posture: Posture; center: Point }): ReactNode {
  const { colors } = useTheme();
  const clipId = useId();
  const [[, upperLipY], [, lowerLipY]] = getLipEdges(posture);
  const [[, upperTeethY], [, lowerTeethY]] = getTeethEdges(posture);
  const middleY = (upperLipY + lowerLipY) / 2;
  const isRounded = posture.lips === "rounded";
  const halfWidth = HALF_WIDTHS[posture.lips];
  const halfGap = Math.max(0.5, middleY - upperLipY);
  const opening = { rx: isRounded ? halfGap : halfWidth * OPENING_WIDTH_RATIO, ry: halfGap };
  const teeth = { x: -halfWidth, width: 2 * halfWidth, height: TOOTH_HEIGHT };

  return (
    <G transform={`translate(${center.join(" ")}) scale(${SCALE})`} strokeWidth={1.5}>
      <Defs>
        <ClipPath id={clipId}>
          <Ellipse {...opening} />
        </ClipPath>
      </Defs>
      <Path
        d={createLipsPath(halfWidth, halfGap + LIP_THICKNESS)}
        fill={colors.tongue}
        stroke={colors.tongueOutline}
      />
      <Ellipse {...opening} fill={colors.scrim} />
      {posture.tongue === "interdental" && (
        <Ellipse {...TONGUE_TIP} fill={colors.tongue} stroke={colors.tongueOutline} />
      )}
      {!isRounded && (
        <G clipPath={`url(#${clipId})`} fill={colors.teeth} stroke={colors.skinOutline}>
          <Rect {...teeth} y={lowerTeethY - middleY} />
          <Rect {...teeth} y={upperTeethY - middleY - TOOTH_HEIGHT} />
        </G>
      )}
      <Ellipse {...opening} fill="none" stroke={colors.tongueOutline} />
    </G>
  );
}

function createLipsPath(halfWidth: number, halfHeight: number): string {
  return createOutlinePath(UNIT_LIPS_OUTLINE.map(([x, y]) => [x * halfWidth, y * halfHeight]));
}
