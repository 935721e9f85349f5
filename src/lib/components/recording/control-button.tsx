import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { Comparison } from "@/src/lib/hooks/audio/use-comparison";
import { MAX_PINNED_FONT_SCALE, RADIUS, SPACING, type ColorName } from "@/src/lib/theme";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Fills the circle with `color`. */
  isFilled?: boolean;
  disabled?: boolean;
};

/** A round button with a caption, beside the Record button. */
export function ControlButton(props: Props): ReactNode {
  const { icon, label, color = "accent", isFilled = false } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors[isFilled ? color : "surface"] }]}>
        <Icon name={icon} size={26} color={isFilled ? "onAccent" : color} />
      </View>
      <AppText variant="caption" isCentered maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function SpeedButton(props: { comparison: Comparison; disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { rate, cycleRate } = props.comparison;
  return (
    <ControlButton
      icon="tortoise"
      label={t("playback.speed", { rate })}
      color="textMuted"
      isFilled={rate < 1}
      disabled={props.disabled}
      onPress={cycleRate}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 120, alignItems: "center", gap: SPACING.xs },
  circle: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
