import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar } from "react-native-progress";
import { AppText } from "@/src/lib/components/app-text";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { useModelStatus } from "@/src/lib/hooks/audio/use-model-status";
import { RADIUS, SPACING } from "@/src/lib/theme";

/** The estimate is rounded up to this step, so that it does not flicker. */
const ESTIMATE_STEP_SECONDS = 5;

/** Renders nothing until a download has begun. */
export function DownloadProgress(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, progress, secondsLeft, sizes } = useModelStatus();
  if (progress === null) return null;

  const sizeText = t("model.progress", sizes);
  const isVerifying = status === "downloading" && progress === 1;
  const timeText = isVerifying ? t("model.verifying") : formatTimeLeft(t, secondsLeft);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("model.progressLabel")}
      aria-valuetext={`${sizeText} ${timeText}`.trim()}
      style={styles.container}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={10}
        borderWidth={0}
        borderRadius={RADIUS.round}
        color={colors.accent}
        unfilledColor={colors.border}
      />
      <View style={styles.figures}>
        <AppText variant="label" style={styles.size}>
          {sizeText}
        </AppText>
        <AppText variant="label" color="textMuted">
          {timeText}
        </AppText>
      </View>
    </View>
  );
}

function formatTimeLeft(t: TFunction, secondsLeft: number | null): string {
  if (secondsLeft === null) return "";
  const seconds = Math.ceil(secondsLeft / ESTIMATE_STEP_SECONDS) * ESTIMATE_STEP_SECONDS;
  return seconds < 60
    ? t("model.secondsLeft", { seconds })
    : t("model.minutesLeft", { minutes: Math.round(seconds / 60) });
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", gap: SPACING.sm },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  size: { fontVariant: ["tabular-nums"] },
});
