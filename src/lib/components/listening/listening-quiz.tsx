import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SaveFailureNotice } from "@/src/lib/components/audio-storage/save-failure-notice";
import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import type { MascotMood } from "@/src/lib/components/mascot";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { PlaybackFailureNotice } from "@/src/lib/components/playback/playback-failure-notice";
import { Screen } from "@/src/lib/components/screen";
import { Spinner } from "@/src/lib/components/spinner";
import { getWordText, PAIR_SIDES } from "@/src/lib/content/catalog";
import type { PairSide } from "@/src/lib/content/types";
import {
  useListeningQuiz,
  type ListeningQuizOptions,
} from "@/src/lib/hooks/practice/use-listening-quiz";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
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

  const phase = getMark(chosenSide) ?? quiz.audioStatus;
  const title = t(`listening.${phase}.title`, { word: getWordText(trial.pair, trial.side) });
  useAnnouncement(isAnswered || phase === "failed" ? title : null);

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
      <View style={styles.prompt}>
        <MascotMessage
          mood={PHASE_MOODS[phase]}
          title={title}
          message={t(`listening.${phase}.message`)}
        />
        {phase === "generating" && <Spinner />}
        {phase === "failed" && <Button label={t("common.retry")} onPress={quiz.retryAudio} />}
      </View>
      {quiz.hasPlaybackFailed && <PlaybackFailureNotice />}
      {quiz.retrySave && <SaveFailureNotice onRetry={quiz.retrySave} />}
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

const styles = StyleSheet.create({
  prompt: { flexGrow: 3 },
  tiles: { flexGrow: 1, flexDirection: "row", gap: SPACING.md },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  next: { flex: 1 },
});
