import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClipNotice } from "@/src/lib/components/playback/clip-notice";
import { PlaybackFailureNotice } from "@/src/lib/components/playback/playback-failure-notice";
import { PracticeHeader } from "@/src/lib/components/practice-header";
import { RecognitionPromptSheet } from "@/src/lib/components/recognition/recognition-prompt-sheet";
import { ControlButton, SpeedButton } from "@/src/lib/components/recording/control-button";
import { RecordingProblemCard } from "@/src/lib/components/recording/recording-notices";
import { RecordingPanel } from "@/src/lib/components/recording/recording-panel";
import { Screen } from "@/src/lib/components/screen";
import { SentenceCard } from "@/src/lib/components/sentence/sentence-card";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useSentencePractice } from "@/src/lib/hooks/practice/use-sentence-practice";
import { isRecorderActive } from "@/src/lib/practice/recording/recorder";

export default function SentenceRoute(): ReactNode {
  const { t } = useTranslation();
  const { sentence } = usePracticeDay();
  const { clip, comparison, recorder, status, startRecording } = useSentencePractice();
  const canPlay = clip.status === "ready" && !isRecorderActive(status);

  const footer = (
    <RecordingPanel
      recorder={recorder}
      status={status}
      hint={t("sentence.hint")}
      disabled={clip.status !== "ready"}
      onRecord={startRecording}
      leadingControl={
        <ControlButton
          icon={comparison.isPlaying ? "stop" : "volume-high"}
          label={t(comparison.isPlaying ? "playback.stop" : "playback.listen")}
          color="native"
          isFilled={comparison.isPlaying}
          disabled={!canPlay}
          onPress={() => comparison.toggleSource("native")}
        />
      }
      trailingControl={<SpeedButton comparison={comparison} disabled={!canPlay} />}
    />
  );

  return (
    <Screen header={<PracticeHeader step="sentence" />} footer={footer}>
      <RecordingProblemCard status={status} onRetry={startRecording} />
      <ClipNotice clip={clip} />
      {comparison.hasFailed && <PlaybackFailureNotice />}
      <SentenceCard sentence={sentence} comparison={comparison} canPlay={canPlay} />
      <RecognitionPromptSheet />
    </Screen>
  );
}
