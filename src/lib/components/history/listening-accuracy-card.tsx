import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Meter } from "@/src/lib/components/meter";
import { useContrastFormat } from "@/src/lib/hooks/use-content-text";
import type { ContrastResult } from "@/src/lib/practice/history/trends";
import { SPACING } from "@/src/lib/theme";

export function ListeningAccuracyCard({ results }: { results: ContrastResult[] }): ReactNode {
  const { t } = useTranslation();
  const formatContrast = useContrastFormat();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {t("history.trends.listeningOrder")}
      </AppText>
      {results.map(({ contrast, accuracy, trialCount, correctTrialCount }) => (
        <View key={contrast.id} accessible style={styles.result}>
          <View style={styles.figures}>
            <View style={styles.names}>
              <AppText>{formatContrast(contrast)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t("listening.correctTrials", { trialCount, correctTrialCount })}
              </AppText>
            </View>
            <AppText variant="heading">{`${Math.round(100 * accuracy)}%`}</AppText>
          </View>
          <Meter fraction={accuracy} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  result: { gap: SPACING.xs },
  figures: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
  names: { flex: 1 },
});
