import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY } from "@/src/lib/theme";

/** Keeps Today's greeting to about one line. */
const MAX_NAME_LENGTH = 20;

type Props = { name: string; onChange: (name: string) => void };

export function NameField({ name, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="label">{t("setup.nameLabel")}</AppText>
      <TextInput
        accessibilityLabel={t("setup.nameLabel")}
        placeholder={t("setup.namePlaceholder")}
        placeholderTextColor={colors.textMuted}
        value={name}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        keyboardAppearance={isDark ? "dark" : "light"}
        style={[styles.input, { color: colors.text, borderColor: colors.outline }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
