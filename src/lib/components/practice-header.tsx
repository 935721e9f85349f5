import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/src/lib/theme";
import { StackHeader } from "./headers";
import { IconButton } from "./icon-button";

const STEPS = ["listen", "sentence", "result", "words"] as const;

/** The step's title, the position in the day's path, and a way out of the practice. */
export function PracticeHeader({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <>
      <StackHeader
        title={t(`steps.${step}`)}
        trailing={
          <IconButton
            icon="close"
            accessibilityLabel={t("steps.exit")}
            onPress={() => router.dismissTo("/")}
          />
        }
      />
      <View
        accessible
        role="progressbar"
        accessibilityLabel={t("steps.position", { stepNumber, stepCount: STEPS.length })}
        style={styles.steps}
      >
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.step,
              { backgroundColor: index < stepNumber ? colors.accent : colors.border },
            ]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: "row",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  step: { flex: 1, height: 4, borderRadius: RADIUS.round },
});
