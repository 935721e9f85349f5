import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { AUDIO_SOURCE_STYLES } from "@/src/lib/components/playback/audio-sources";
import { ProgressRing } from "@/src/lib/components/progress-ring";
import { Touchable } from "@/src/lib/components/touchable";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { AudioSource, Comparison } from "@/src/lib/hooks/audio/use-comparison";
import { MAX_PINNED_FONT_SCALE, RADIUS, SPACING } from "@/src/lib/theme";

const SOURCES: AudioSource[] = ["native", "recording", "ownVoice"];
const ICON_SIZE = 22;

type Props = {
  comparison: Comparison;
  /** From 0 to 1 while the own-voice rendition is being prepared. */
  ownVoiceProgress?: number;
  disabled?: boolean;
};

/** One button for each of the comparison's tracks. */
export function SourceToggle({ comparison, ownVoiceProgress, disabled = false }: Props): ReactNode {
  return (
    <View style={styles.toggle}>
      {SOURCES.filter((source) => source in comparison.tracks).map((source) => (
        <SourceButton
          key={source}
          comparison={comparison}
          source={source}
          disabled={disabled || !comparison.tracks[source]?.path}
          progress={source === "ownVoice" ? ownVoiceProgress : undefined}
        />
      ))}
    </View>
  );
}

type ButtonProps = {
  comparison: Comparison;
  source: AudioSource;
  disabled: boolean;
  progress?: number;
};

function SourceButton({ comparison, source, disabled, progress }: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { color, softColor, icon } = AUDIO_SOURCE_STYLES[source];
  const label = t(`common.sources.${source}`);
  const isSelected = comparison.selectedSource === source;
  const isPlaying = isSelected && comparison.isPlaying;
  const isPreparing = progress !== undefined;
  const foreground = isPlaying ? "onAccent" : color;
  const restingBackground = isSelected ? softColor : "surface";
  return (
    <Touchable
      accessibilityLabel={isPreparing ? t("playback.preparing", { label }) : label}
      accessibilityHint={t(isPlaying ? "playback.stopHint" : "playback.playHint")}
      aria-selected={isSelected}
      aria-busy={isPreparing}
      disabled={disabled}
      onPress={() => comparison.toggleSource(source)}
      style={[
        styles.button,
        isPreparing && styles.preparing,
        {
          backgroundColor: colors[isPlaying ? color : restingBackground],
          borderColor: colors[isSelected ? color : "surface"],
        },
      ]}
    >
      {isPreparing ? (
        <View style={styles.progress}>
          <ProgressRing fraction={progress} diameter={ICON_SIZE} strokeWidth={3} color={color} />
          <AppText
            variant="caption"
            color={color}
            allowFontScaling={false}
          >{`${Math.round(100 * progress)}%`}</AppText>
        </View>
      ) : (
        <Icon name={isPlaying ? "stop" : icon} size={ICON_SIZE} color={foreground} />
      )}
      <AppText
        variant="label"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: "row", gap: SPACING.xs },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "26%",
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  preparing: { opacity: 1 },
  progress: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
