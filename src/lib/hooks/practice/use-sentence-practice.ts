import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { useAutoplay } from "@/src/lib/hooks/audio/use-autoplay";
import { useClip, type ClipState } from "@/src/lib/hooks/audio/use-clip";
import { useComparison, type Comparison } from "@/src/lib/hooks/audio/use-comparison";
import type { Recorder, RecorderStatus } from "@/src/lib/practice/recording/recorder";
import { useRecorder } from "./use-recorder";

type SentencePractice = {
  clip: ClipState;
  comparison: Comparison;
  recorder: Recorder;
  status: RecorderStatus;
  /** Records the sentence, and opens the Result if the recording has sound. */
  startRecording: () => void;
};

export function useSentencePractice(): SentencePractice {
  const { attempts } = useServices();
  const day = usePracticeDay();
  const { sentence } = day;
  const clip = useClip({ kind: "sentence", sentence });
  const comparison = useComparison({
    native: { path: clip.path, words: sentence.referenceProsody.words },
  });
  const { recorder, status } = useRecorder();
  const isFocused = useIsFocused();

  function startRecording(): void {
    void attempts.recordSentence(recorder, day).then((hasAttempt) => {
      if (hasAttempt) router.navigate(`/practice/${day.plan.dateKey}/result`);
    });
  }

  const onFocus = useEffectEvent(() => {
    if (attempts.consumeRetryRequest()) startRecording();
  });

  useEffect(() => {
    if (isFocused) onFocus();
  }, [isFocused]);

  useEffect(() => {
    if (clip.path !== null) attempts.prepareSentence(sentence);
  }, [attempts, sentence, clip.path]);

  useAutoplay(clip.path, () => comparison.playSource("native"));

  return { clip, comparison, recorder, status, startRecording };
}
