import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/src/lib/components/app-text";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { MAX_RECORDING_SECONDS } from "@/src/lib/practice/recording/capture-speech";
import type { Recorder, RecorderStatus } from "@/src/lib/practice/recording/recorder";
import { MAX_PINNED_FONT_SCALE, RADIUS, SPACING, type ColorName } from "@/src/lib/theme";

type Props = { recorder: Recorder; status: RecorderStatus; hint: string };

/** Not a live region: a screen reader would speak its changes into the microphone. */
export function RecordingStatus({ recorder, status, hint }: Props): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case "idle":
    case "permission_denied":
    case "failed":
      return <StatusLabel label={hint} />;
    case "starting":
      return <StatusLabel label={t("recording.starting")} />;
    case "recording":
      return <RunningLabel recorder={recorder} />;
    case "analysing":
      return <StoppedLabel label={t("recording.analysing")} />;
    default:
      return <StoppedLabel label={t("recording.stopped")} />;
  }
}

export function StoppedLabel({ label }: { label: string }): ReactNode {
  return <StatusLabel label={label} icon="stop" color="page" background="text" />;
}

function RunningLabel({ recorder }: { recorder: Recorder }): ReactNode {
  const { t } = useTranslation();
  const seconds = useStore(recorder.inputStore, (input) => Math.floor(input.durationSeconds));
  const label = t("recording.running", { seconds, maxSeconds: MAX_RECORDING_SECONDS });
  return <StatusLabel label={label} icon="record" color="danger" background="dangerSoft" />;
}

type LabelProps = { label: string; icon?: IconName; color?: ColorName; background?: ColorName };

function StatusLabel({
  label,
  icon,
  color = "textMuted",
  background = "page",
}: LabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.text}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  text: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
