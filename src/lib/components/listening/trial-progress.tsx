import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";

type Props = { trialIndex: number; trialCount: number; results: boolean[] };

export function TrialProgress({ trialIndex, trialCount, results }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textMuted" style={styles.position}>
        {t("listening.position", { trialNumber: trialIndex + 1, trialCount })}
      </AppText>
      <View style={styles.row}>
        {Array.from({ length: trialCount }, (_, index) => (
          <ResultIcon key={index} isCorrect={results[index]} />
        ))}
      </View>
    </View>
  );
}

function ResultIcon({ isCorrect }: { isCorrect: boolean | undefined }): ReactNode {
  if (isCorrect === undefined) return <Icon name="circle-outline" color="outline" size={20} />;
  if (isCorrect) return <Icon name="check-circle" color="success" size={20} />;
  return <Icon name="close-circle" color="danger" size={20} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 2 },
  position: { flexGrow: 1 },
});
