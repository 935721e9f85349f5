import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS, SPACING, type ColorName } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Variant = "primary" | "secondary" | "danger" | "text";

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onAccent", background: "accent" },
  secondary: { foreground: "accent", background: "accentSoft" },
  danger: { foreground: "danger", background: "dangerSoft" },
  text: { foreground: "accent" },
};

type Props = {
  /** Shown, and read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  isBusy = false,
  maxFontScale = 2,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={foreground} />}
      <AppText
        variant="heading"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
