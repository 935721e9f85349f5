import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ClipNotice } from "@/src/lib/components/playback/clip-notice";
import { PlaybackFailureNotice } from "@/src/lib/components/playback/playback-failure-notice";
import { LoopOption } from "@/src/lib/components/playback/playback-options";
import { SourceToggle } from "@/src/lib/components/playback/source-toggle";
import { PracticeHeader } from "@/src/lib/components/practice-header";
import { ControlButton, SpeedButton } from "@/src/lib/components/recording/control-button";
import {
  AttemptNotices,
  RecordingProblemCard,
} from "@/src/lib/components/recording/recording-notices";
import { RecordingPanel } from "@/src/lib/components/recording/recording-panel";
import { Screen } from "@/src/lib/components/screen";
import { ArticulationTip } from "@/src/lib/components/words/articulation-tip";
import { WordTabs } from "@/src/lib/components/words/word-tabs";
import { getWordText } from "@/src/lib/content/catalog";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useWordPractice } from "@/src/lib/hooks/practice/use-word-practice";
import { isRecorderActive, isRecordingProblem } from "@/src/lib/practice/recording/recorder";

export default function WordsRoute(): ReactNode {
  const { t } = useTranslation();
  const { pair } = usePracticeDay();
  const practice = useWordPractice();
  const { side, attempt, comparison, status } = practice;
  const isRecording = isRecorderActive(status);
  const isRecorded = attempt?.session?.status === "measured";

  const footer = (
    <RecordingPanel
      recorder={practice.recorder}
      status={status}
      hint={t("words.hint", { word: getWordText(pair, side) })}
      variant={isRecorded ? "secondary" : "primary"}
      onRecord={practice.startRecording}
      leadingControl={<SpeedButton comparison={comparison} disabled={isRecording} />}
      trailingControl={
        <ControlButton
          icon={side === "A" ? "arrow-right" : "check"}
          label={t(side === "A" ? "words.next" : "words.finish")}
          isFilled={isRecorded}
          disabled={isRecording}
          onPress={practice.advanceStep}
        />
      }
    />
  );

  return (
    <Screen header={<PracticeHeader step="words" />} footer={footer}>
      <RecordingProblemCard status={status} onRetry={practice.startRecording} />
      {attempt && !isRecording && !isRecordingProblem(status) && (
        <AttemptNotices attempt={attempt} />
      )}
      <ClipNotice clip={practice.clip} />
      {comparison.hasFailed && <PlaybackFailureNotice />}
      <WordTabs pair={pair} selectedSide={side} onSelect={practice.selectSide} />
      <ArticulationTip pair={pair} side={side} />
      <SourceToggle comparison={comparison} disabled={isRecording} />
      <View>
        <LoopOption comparison={comparison} disabled={isRecording} />
      </View>
    </Screen>
  );
}
