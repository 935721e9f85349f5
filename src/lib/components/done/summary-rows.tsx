import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import type { TrialCounts } from "@/src/lib/data/progress/listening";
import { SPACING } from "@/src/lib/theme";

/** The counts that both a day and the whole course have. */
export function PracticeTotalRows({
  trialCount,
  correctTrialCount,
  sessionCount,
}: TrialCounts & { sessionCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {trialCount > 0 && (
        <SummaryRow
          label={t("steps.listen")}
          value={t("listening.correctTrials", { trialCount, correctTrialCount })}
        />
      )}
      <SummaryRow label={t("done.attempts")} value={t("done.attemptCount", { sessionCount })} />
    </>
  );
}

export function SummaryRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
