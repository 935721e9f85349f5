import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Chip } from "@/src/lib/components/chip";
import { PairWordText } from "@/src/lib/components/pair-word-text";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import { useServices } from "@/src/lib/contexts/services-context";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { DayPlan } from "@/src/lib/data/records";
import { useContrastFormat } from "@/src/lib/hooks/use-content-text";
import { RADIUS, SPACING } from "@/src/lib/theme";

export function PairCard({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { catalog } = useServices();
  const formatContrast = useContrastFormat();
  const pair = catalog.getPair(plan.pairId);
  const sentence = catalog.getSentence(plan.pairId);
  const contrast = catalog.getContrast(pair.contrastId);
  return (
    <Card>
      <View style={styles.heading}>
        <Chip
          label={t("common.day", { dayNumber: plan.dayNumber })}
          icon={plan.completed ? "check-circle" : undefined}
          tone={plan.completed ? "success" : "accent"}
        />
        <AppText variant="label" color="textMuted">
          {formatContrast(contrast)}
        </AppText>
      </View>
      <View style={styles.words}>
        {PAIR_SIDES.map((side, index) => (
          <View
            key={side}
            style={[styles.word, { borderLeftWidth: index, borderColor: colors.border }]}
          >
            <PairWordText pair={pair} side={side} />
          </View>
        ))}
      </View>
      <View style={[styles.sentence, { backgroundColor: colors.page }]}>
        <AppText variant="heading" accessibilityLanguage="en-US">
          {sentence.text}
        </AppText>
        <AppText variant="caption" color="textMuted" accessibilityLanguage="ko-KR">
          {sentence.translation}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  words: { flexDirection: "row", marginVertical: SPACING.sm, marginHorizontal: -SPACING.md },
  word: { flex: 1, paddingHorizontal: SPACING.xs },
  sentence: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.card },
});
