import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { SourceToggle } from "@/src/lib/components/playback/source-toggle";
import { StoppedLabel } from "@/src/lib/components/recording/recording-status";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { Result } from "@/src/lib/hooks/practice/use-result";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { MAX_PINNED_FONT_SCALE, SPACING } from "@/src/lib/theme";

/** Long enough to be read, and shorter than a glance at the scores. */
const STOPPED_BANNER_MS = 1000;

export function ResultFooter({ result }: { result: Result }): ReactNode {
  const { t } = useTranslation();
  const { comparison, rendition, isReading } = result;
  const isFallbackSelected =
    rendition?.status === "failed" && comparison.selectedSource === "ownVoice";
  const fallbackWarning = isFallbackSelected ? t("result.conversionFailed") : null;
  const warning = comparison.hasFailed ? t("playback.failed") : fallbackWarning;
  useAnnouncement(warning);
  return (
    <>
      {warning !== null && (
        <AppText
          role="alert"
          variant="caption"
          color="warning"
          isCentered
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {warning}
        </AppText>
      )}
      <SourceToggle
        comparison={comparison}
        ownVoiceProgress={rendition?.status === "preparing" ? rendition.progress : undefined}
      />
      <View style={styles.actions}>
        <Button
          variant={isReading ? "secondary" : "primary"}
          icon="microphone"
          label={t("recording.tryAgain")}
          onPress={result.retryAttempt}
          maxFontScale={MAX_PINNED_FONT_SCALE}
          style={styles.action}
        />
        <Button
          variant={isReading ? "primary" : "secondary"}
          label={t("result.next")}
          onPress={result.openWordPractice}
          maxFontScale={MAX_PINNED_FONT_SCALE}
          style={styles.action}
        />
        <StoppedBanner />
      </View>
    </>
  );
}

/**
 * The Result opens too soon for "Recording stopped" to be read on the previous screen, so it stays
 * here for a moment. It also absorbs a late tap on Stop, whose position these actions now have.
 */
function StoppedBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), STOPPED_BANNER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Animated.View
      exiting={FadeOut.duration(150)}
      style={[StyleSheet.absoluteFill, styles.banner, { backgroundColor: colors.page }]}
    >
      <StoppedLabel label={t("recording.stopped")} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: SPACING.sm },
  action: { flex: 1 },
  banner: { margin: -1, alignItems: "center", justifyContent: "center" },
});
