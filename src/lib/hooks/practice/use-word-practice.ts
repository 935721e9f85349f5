import { router } from "expo-router";
import { useState } from "react";
import type { PairSide } from "@/src/lib/content/types";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { useAutoplay } from "@/src/lib/hooks/audio/use-autoplay";
import { useClip, type ClipState } from "@/src/lib/hooks/audio/use-clip";
import { useComparison, type Comparison } from "@/src/lib/hooks/audio/use-comparison";
import type { Attempt } from "@/src/lib/practice/recording/attempts";
import type { Recorder, RecorderStatus } from "@/src/lib/practice/recording/recorder";
import { useAttempt } from "./use-attempt";
import { useRecorder } from "./use-recorder";

type WordPractice = {
  side: PairSide;
  attempt: Attempt | null;
  clip: ClipState;
  comparison: Comparison;
  recorder: Recorder;
  status: RecorderStatus;
  selectSide: (side: PairSide) => void;
  startRecording: () => void;
  /** Goes on to word B, and from there to Done. */
  advanceStep: () => void;
};

export function useWordPractice(): WordPractice {
  const { attempts } = useServices();
  const day = usePracticeDay();
  const [side, setSide] = useState<PairSide>("A");
  const [newRecordingPath, setNewRecordingPath] = useState<string | null>(null);
  const attempt = useAttempt(side);
  const recordingPath = attempt?.session?.recordingPath ?? null;
  const clip = useClip({ kind: "word", pair: day.pair, side, voiceIndex: 0 });
  const comparison = useComparison({
    native: { path: clip.path, words: [] },
    recording: { path: recordingPath, words: [] },
  });
  const { recorder, status } = useRecorder();

  useAutoplay(clip.path, () => comparison.playSource("native"));
  useAutoplay(newRecordingPath, () => {
    if (newRecordingPath === recordingPath) comparison.playSource("recording");
  });

  function selectSide(nextSide: PairSide): void {
    if (nextSide === side) return comparison.playSource("native");
    recorder.resetRecorder();
    comparison.stopPlayback();
    setSide(nextSide);
  }

  function startRecording(): void {
    void attempts.recordWord(recorder, day, side).then((session) => {
      if (session?.status === "measured") setNewRecordingPath(session.recordingPath);
    });
  }

  function advanceStep(): void {
    if (side === "A") selectSide("B");
    else router.navigate(`/practice/${day.plan.dateKey}/done`);
  }

  return {
    side,
    attempt,
    clip,
    comparison,
    recorder,
    status,
    selectSide,
    startRecording,
    advanceStep,
  };
}
