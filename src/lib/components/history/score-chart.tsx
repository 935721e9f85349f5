import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";
import { AppText } from "@/src/lib/components/app-text";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { SPACING, TYPOGRAPHY } from "@/src/lib/theme";

const HEIGHT = 96;
const GRID_SCORES = [100, 50, 0];
const END_POINT_RADIUS = 4;

/** Puts the top and bottom grid lines at the middle of their labels. */
const VERTICAL_INSET = TYPOGRAPHY.caption.lineHeight / 2;

/** A line through two or more scores. Decorative: the text beside it states the trend. */
export function ScoreChart({ values }: { values: number[] }): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <Plot values={values} width={width} />}
      </View>
      <View style={styles.axis}>
        {GRID_SCORES.map((score) => (
          <AppText key={score} variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
            {score}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function Plot({ values, width }: { values: number[]; width: number }): ReactNode {
  const { colors } = useTheme();
  const lastIndex = values.length - 1;
  const endX = width - END_POINT_RADIUS;
  const points = values
    .map((score, index) => `${(endX * index) / lastIndex},${computeY(score)}`)
    .join(" ");
  return (
    <Svg width={width} height={HEIGHT}>
      <Polygon
        points={`0,${computeY(0)} ${points} ${endX},${computeY(0)}`}
        fill={colors.accentSoft}
      />
      {GRID_SCORES.map(computeY).map((y) => (
        <Line key={y} x1={0} x2={endX} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Polyline
        points={points}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle
        cx={endX}
        cy={computeY(values[lastIndex])}
        r={END_POINT_RADIUS}
        fill={colors.accent}
      />
    </Svg>
  );
}

function computeY(score: number): number {
  return VERTICAL_INSET + (1 - score / 100) * (HEIGHT - 2 * VERTICAL_INSET);
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, flexDirection: "row", gap: SPACING.xs },
  plot: { flex: 1 },
  axis: { alignItems: "flex-end", justifyContent: "space-between" },
});
