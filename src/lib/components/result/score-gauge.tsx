import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Scores } from "@/src/lib/analysis/types";
import { AppText } from "@/src/lib/components/app-text";
import { ProgressRing } from "@/src/lib/components/progress-ring";
import type { Feedback } from "@/src/lib/practice/recording/feedback";
import { SPACING } from "@/src/lib/theme";

/** Three gauges fit side by side on a 320-point screen. */
const DIAMETER = 82;

type Props = { name: keyof Scores; feedback: Feedback | null };

export function ScoreGauge({ name, feedback }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t(`common.scores.${name}`);
  const score = feedback?.scores[name] ?? 0;
  const change = feedback?.previousScores ? score - feedback.previousScores[name] : null;
  const descriptions = [
    label,
    feedback ? t("result.score", { score }) : t("result.notMeasured"),
    change !== null && t(`result.changes.${getDirection(change)}`, { points: Math.abs(change) }),
  ];
  return (
    <View
      accessible
      accessibilityLabel={descriptions.filter(Boolean).join(", ")}
      style={styles.gauge}
    >
      <ProgressRing
        fraction={score / 100}
        diameter={DIAMETER}
        strokeWidth={6}
        color={feedback?.sentenceMatch === "same" ? "accent" : "outline"}
      />
      <View style={styles.value}>
        {feedback ? (
          <AppText variant="display" allowFontScaling={false} style={styles.score}>
            {score}
          </AppText>
        ) : (
          <AppText variant="caption" color="textMuted" isCentered allowFontScaling={false}>
            {t("result.notMeasured")}
          </AppText>
        )}
        {change !== null && <ChangeText change={change} />}
      </View>
      <AppText variant="label">{label}</AppText>
    </View>
  );
}

function ChangeText({ change }: { change: number }): ReactNode {
  const sign = { up: "+", down: "−", same: "±" }[getDirection(change)];
  return (
    <AppText
      variant="label"
      color={change > 0 ? "success" : "textMuted"}
      allowFontScaling={false}
      style={styles.change}
    >
      {`${sign}${Math.abs(change)}`}
    </AppText>
  );
}

function getDirection(change: number): "up" | "down" | "same" {
  if (change === 0) return "same";
  return change > 0 ? "up" : "down";
}

const styles = StyleSheet.create({
  gauge: { alignItems: "center", gap: SPACING.xs, paddingHorizontal: 2 },
  value: {
    position: "absolute",
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.sm,
  },
  score: { fontSize: 28, lineHeight: 32 },
  change: { lineHeight: 16 },
});
