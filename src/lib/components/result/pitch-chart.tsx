import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { LoopOption, SpeedOption } from "@/src/lib/components/playback/playback-options";
import type { Sentence } from "@/src/lib/content/types";
import type { Comparison } from "@/src/lib/hooks/audio/use-comparison";
import type { Feedback } from "@/src/lib/practice/recording/feedback";
import { MAX_CONTENT_WIDTH, SPACING, TYPOGRAPHY } from "@/src/lib/theme";
import { buildChartLines } from "./build-chart-lines";
import { ChartLineView } from "./chart-line-view";
import { ChartLegend } from "./chart-symbols";

/** The page's margin and the card's padding, on both sides. */
const HORIZONTAL_INSETS = 2 * (SPACING.lg + SPACING.sm);

type Props = { sentence: Sentence; feedback: Feedback; comparison: Comparison };

/** The learner's pitch over the native contour, above the words. */
export function PitchChart({ sentence, feedback, comparison }: Props): ReactNode {
  const { t } = useTranslation();
  const dimensions = useWindowDimensions();
  const width = Math.min(dimensions.width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSETS;
  const fontSize = TYPOGRAPHY.body.fontSize * dimensions.fontScale;
  const lines = useMemo(
    () => buildChartLines(sentence, feedback, { width, fontSize }, t),
    [sentence, feedback, width, fontSize, t],
  );
  return (
    <Card style={styles.card}>
      <View>
        {lines.map((line) => (
          <ChartLineView
            key={line.cells[0].wordIndex}
            line={line}
            width={width}
            words={sentence.words}
            comparison={comparison}
          />
        ))}
        <ChartLegend
          pauseMarks={lines.flatMap((line) => line.cells.map((cell) => cell.pauseMark))}
        />
      </View>
      <AppText variant="caption" color="textMuted" isCentered style={styles.inset}>
        {t("result.chart.hint")}
      </AppText>
      <View style={[styles.options, styles.inset]}>
        <SpeedOption comparison={comparison} />
        <LoopOption comparison={comparison} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  inset: { marginHorizontal: SPACING.xs },
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
