import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { Comparison } from "@/src/lib/hooks/audio/use-comparison";
import { RADIUS, SPACING } from "@/src/lib/theme";

export function SpeedOption({ comparison }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation();
  const { rate, cycleRate } = comparison;
  return (
    <Option
      icon="tortoise"
      label={t("playback.speed", { rate })}
      isOn={rate < 1}
      onPress={cycleRate}
    />
  );
}

export function LoopOption(props: { comparison: Comparison; disabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { tracks, isLooping, toggleLoop } = props.comparison;
  return (
    <Option
      icon={isLooping ? "stop" : "repeat"}
      label={t(isLooping ? "playback.stop" : "playback.loop")}
      isOn={isLooping}
      disabled={props.disabled || !tracks.native?.path || !tracks.recording?.path}
      onPress={toggleLoop}
    />
  );
}

type Props = {
  icon: IconName;
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onPress: () => void;
};

function Option({ icon, label, isOn, disabled, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const color = isOn ? "accent" : "text";
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.option, { backgroundColor: colors[isOn ? "accentSoft" : "surfaceMuted"] }]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
