import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Chip } from "@/src/lib/components/chip";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import type { ScoreTrends } from "@/src/lib/practice/history/trends";
import { SPACING } from "@/src/lib/theme";
import { ScoreChart } from "./score-chart";

export function ScoreTrendsCard({ scores }: { scores: ScoreTrends }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat("short");
  return (
    <Card>
      <View>
        <AppText variant="label">
          {`${formatDate(scores.startDateKey)} – ${formatDate(scores.endDateKey)}`}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t("history.trends.explanation", { count: scores.averagedDayCount })}
        </AppText>
      </View>
      {scores.trends.map(({ name, values, recentMean, change }) => (
        <View key={name}>
          <View accessible style={styles.summary}>
            <AppText variant="heading">{t(`common.scores.${name}`)}</AppText>
            <AppText variant="title" color="accent" style={styles.mean}>
              {recentMean}
            </AppText>
            <ChangeChip change={change} />
          </View>
          <ScoreChart values={values} />
        </View>
      ))}
    </Card>
  );
}

function ChangeChip({ change }: { change: number }): ReactNode {
  const { t } = useTranslation();
  const points = Math.abs(change);
  if (change > 0) {
    return <Chip tone="success" icon="trending-up" label={t("history.trends.up", { points })} />;
  }
  if (change < 0) {
    return (
      <Chip tone="neutral" icon="trending-down" label={t("history.trends.down", { points })} />
    );
  }
  return <Chip tone="neutral" label={t("history.trends.steady")} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  mean: { flexGrow: 1 },
});
