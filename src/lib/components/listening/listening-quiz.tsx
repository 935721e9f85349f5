import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import { Mascot, type MascotMood } from "@/src/lib/components/mascot";
import { Notice } from "@/src/lib/components/notice";
import { PlaybackFailureNotice } from "@/src/lib/components/recording/playback-failure-notice";
import { Screen } from "@/src/lib/components/screen";
import { getWordText, PAIR_SIDES } from "@/src/lib/content/catalog";
import type { PairSide } from "@/src/lib/content/types";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { useListeningQuiz, type ListeningQuizOptions } from "@/src/lib/hooks/use-listening-quiz";
import { SPACING } from "@/src/lib/theme";
import { ChoiceTile, type ChoiceMark } from "./choice-tile";
import { TrialProgress } from "./trial-progress";

const PHASE_MOODS = {
  generating: "sleeping",
  failed: "puzzled",
  ready: "singing",
  correct: "cheering",
  wrong: "puzzled",
} as const satisfies Record<string, MascotMood>;

/** The screen of both Listen & Choose and the listening review. */
export function ListeningQuiz({
  header,
  ...options
}: ListeningQuizOptions & { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const quiz = useListeningQuiz(options);
  const { trial, chosenSide } = quiz;
  const isAnswered = chosenSide !== null;
  const isAudioReady = quiz.audioStatus === "ready";

  function getMark(side: PairSide | null): ChoiceMark | null {
    if (!isAnswered) return null;
    if (side === trial.side) return "correct";
    return side === chosenSide ? "wrong" : null;
  }

  const footer = (
    <View style={styles.actions}>
      <IconButton
        icon="volume-high"
        accessibilityLabel={t("listening.replay")}
        color={isAnswered ? "accent" : "onAccent"}
        background={isAnswered ? "surface" : "accent"}
        diameter={64}
        disabled={!isAudioReady}
        onPress={quiz.replayWord}
      />
      <Button
        label={t("listening.next")}
        disabled={!isAnswered}
        onPress={quiz.advanceTrial}
        style={styles.next}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <TrialProgress
        trialIndex={quiz.trialIndex}
        trialCount={options.trials.length}
        results={quiz.results}
      />
      <TrialPrompt
        phase={getMark(chosenSide) ?? quiz.audioStatus}
        word={getWordText(trial.pair, trial.side)}
      />
      {quiz.audioStatus === "failed" && (
        <Button label={t("common.retry")} onPress={quiz.retryAudio} />
      )}
      {quiz.hasPlaybackFailed && <PlaybackFailureNotice />}
      {quiz.hasSaveFailed && <Notice tone="danger" message={t("common.saveFailed")} />}
      <View style={styles.tiles}>
        {PAIR_SIDES.map((side) => (
          <ChoiceTile
            key={side}
            pair={trial.pair}
            side={side}
            mark={getMark(side)}
            disabled={!isAudioReady}
            onPress={() => quiz.selectSide(side)}
          />
        ))}
      </View>
    </Screen>
  );
}

function TrialPrompt({
  phase,
  word,
}: {
  phase: keyof typeof PHASE_MOODS;
  word: string;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.prompt}>
      <Mascot mood={PHASE_MOODS[phase]} width={height / 5} />
      <AppText role="heading" variant="title" isCentered>
        {t(`listening.${phase}.title`, { word })}
      </AppText>
      <AppText color="textMuted" isCentered>
        {t(`listening.${phase}.message`)}
      </AppText>
      {phase === "generating" && (
        <ActivityIndicator accessibilityLabel={t("common.loading")} color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 3, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
  tiles: { flexGrow: 1, flexDirection: "row", gap: SPACING.md },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  next: { flex: 1 },
});
