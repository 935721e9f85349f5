import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import type { Sound } from "@/src/lib/content/types";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { WordPlayer } from "@/src/lib/hooks/audio/use-word-player";
import { useSoundTip } from "@/src/lib/hooks/use-content-text";
import { MIN_TARGET_SIZE, RADIUS, SPACING, TONE_COLORS } from "@/src/lib/theme";
import { PlayWordButton } from "./play-buttons";

type SoundSummaryProps = { sound: Sound; hasChevron?: boolean };

/** A sound's symbol, example word and tip. */
export function SoundSummary({ sound, hasChevron = false }: SoundSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tip = useSoundTip(sound);
  const { foreground, background } = TONE_COLORS[sound.isAbsentInKorean ? "accent" : "neutral"];
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={[styles.symbol, { backgroundColor: colors[background] }]}>
          <AppText variant="title" color={foreground}>
            {sound.ipa}
          </AppText>
        </View>
        <View style={styles.fill}>
          <View style={styles.word}>
            <AppText variant="heading">{sound.exampleWord}</AppText>
            {hasChevron && <Icon name="chevron-right" size={20} color="textMuted" />}
          </View>
          {sound.isAbsentInKorean && (
            <AppText variant="caption" color="accent">
              {t("sounds.absentInKorean")}
            </AppText>
          )}
        </View>
      </View>
      <AppText>{tip}</AppText>
    </View>
  );
}

/** Opens the sound's page, or plays its example. */
export function SoundRow({ sound, player }: { sound: Sound; player: WordPlayer }): ReactNode {
  const { t } = useTranslation();
  const tip = useSoundTip(sound);
  const labelParts = [
    t("sounds.soundName", { ipa: sound.ipa, word: sound.exampleWord }),
    sound.isAbsentInKorean && t("sounds.absentInKorean"),
    tip,
  ];
  return (
    <View>
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(", ")}
        onPress={() => router.navigate(`/sound/${sound.id}`)}
        style={styles.row}
      >
        <SoundSummary sound={sound} hasChevron />
      </Touchable>
      {/* A sibling of the row, because a screen reader cannot reach a control inside another. */}
      <View style={styles.playButton}>
        <PlayWordButton
          word={sound.exampleWord}
          utterance={{ kind: "example", sound }}
          player={player}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingRight: MIN_TARGET_SIZE,
  },
  symbol: {
    minWidth: 52,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  fill: { flex: 1 },
  word: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  row: { padding: SPACING.lg },
  playButton: { position: "absolute", top: SPACING.lg, right: SPACING.lg },
});
