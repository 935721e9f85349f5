import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/src/lib/components/card";
import { IconButton } from "@/src/lib/components/icon-button";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { SCORE_NAMES } from "@/src/lib/data/records";
import type { Attempt } from "@/src/lib/practice/recording/attempts";
import { MIN_TARGET_SIZE, SPACING } from "@/src/lib/theme";
import { DetailRow } from "./detail-row";
import { MatchMark } from "./match-mark";
import { ScoreGauge } from "./score-gauge";
import { ScoringSheet } from "./scoring-sheet";

/** A rate within this many percent of the native one scores at least 90. */
const SIMILAR_RATE_PERCENT = 5;

export function ScoreCard({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { feedback } = attempt;
  return (
    <Card style={styles.card}>
      <View style={styles.gauges}>
        {SCORE_NAMES.map((name) => (
          <ScoreGauge key={name} name={name} feedback={feedback} />
        ))}
      </View>
      <View style={[styles.footer, { borderColor: colors.border }]}>
        <View style={styles.details}>
          {feedback?.sentenceMatch === "same" && <RateRow rateRatio={feedback.rateRatio} />}
          <MatchMark attempt={attempt} />
        </View>
        <IconButton
          icon="help-circle-outline"
          color="textMuted"
          diameter={MIN_TARGET_SIZE}
          accessibilityLabel={t("result.scoring.title")}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ScoringSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

function RateRow({ rateRatio }: { rateRatio: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(100 * Math.abs(rateRatio - 1));
  const direction = rateRatio < 1 ? "slower" : "faster";
  const relation = percent <= SIMILAR_RATE_PERCENT ? "similar" : direction;
  return <DetailRow icon="speedometer-medium" text={t(`result.rate.${relation}`, { percent })} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.xs },
  gauges: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    rowGap: SPACING.sm,
  },
  footer: { flexDirection: "row", alignItems: "center", paddingTop: SPACING.xs, borderTopWidth: 1 },
  details: { flex: 1, gap: 2, paddingVertical: SPACING.xs },
});
