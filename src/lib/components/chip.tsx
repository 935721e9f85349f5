import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS, SPACING, TONE_COLORS, type Tone } from "@/src/lib/theme";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = { label: string; icon?: IconName; tone?: Tone; onPress?: () => void };

/** A short status, or a link when it has `onPress`. */
export function Chip({ label, icon, tone = "accent", onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const chip = (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {onPress && <Icon name="chevron-right" size={18} color={foreground} />}
    </View>
  );
  if (onPress === undefined) return chip;
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", maxWidth: "100%" },
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
