import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { getWordText } from "@/src/lib/content/catalog";
import type { PairSide } from "@/src/lib/content/types";
import { useServices } from "@/src/lib/contexts/services-context";
import type { ChoiceTrial } from "@/src/lib/data/records";
import { useClip, type ClipState } from "@/src/lib/hooks/audio/use-clip";
import { usePlayback } from "@/src/lib/hooks/audio/use-playback";
import { logRejection } from "@/src/lib/logger";
import {
  listWordUtterances,
  preferReadyVoice,
  type ListeningTrial,
} from "@/src/lib/practice/listening/listening-trials";

export type ListeningQuizOptions = Pick<ChoiceTrial, "source" | "dateKey"> & {
  trials: ListeningTrial[];
  onFinish: (correctCount: number) => void;
};

type ListeningQuiz = {
  trial: ListeningTrial;
  trialIndex: number;
  /** Whether each answered trial was right. */
  results: boolean[];
  /** Null until the current trial is answered. */
  chosenSide: PairSide | null;
  audioStatus: ClipState["status"];
  retryAudio: () => void;
  /** Set while the save of the latest answer has failed. */
  retrySave: (() => void) | null;
  hasPlaybackFailed: boolean;
  /** Answers the trial. Once it is answered, plays that word for comparison. */
  selectSide: (side: PairSide) => void;
  replayWord: () => void;
  advanceTrial: () => void;
};

export function useListeningQuiz(options: ListeningQuizOptions): ListeningQuiz {
  const { trials, source, dateKey, onFinish } = options;
  const { storage, audioLibrary, device } = useServices();
  const [trialIndex, setTrialIndex] = useState(0);
  const [trial, setTrial] = useState(() => preferReadyVoice(trials[0], audioLibrary));
  const [chosenSides, setChosenSides] = useState<PairSide[]>([]);
  /** State would lag behind a second tap in the same frame. */
  const answeredCountRef = useRef(0);
  const advancedCountRef = useRef(0);
  const clips = { A: useClip({ ...trial, side: "A" }), B: useClip({ ...trial, side: "B" }) };
  const { playFile, failedPath } = usePlayback([clips.A.path, clips.B.path]);
  const trialSave = useMutation({ mutationFn: storage.listening.saveTrial });
  const results = chosenSides.map((side, index) => side === trials[index].side);
  // Word A is generated first, so starting with the first clip that is ready would give it away.
  const trialPath = clips.A.path && clips.B.path && clips[trial.side].path;

  // Only today's pair is generated ahead in every voice. A review gains its other voices here.
  useEffect(() => {
    const words = trials.flatMap(({ pair, voiceIndex }) => listWordUtterances(pair, voiceIndex));
    const generation = Promise.all(words.map((word) => audioLibrary.getClip(word, "today")));
    logRejection("Generating the trials' words failed", generation);
  }, [trials, audioLibrary]);

  useEffect(() => {
    if (trialPath !== null) void playFile(trialPath);
  }, [trialIndex, trialPath, playFile]);

  function playSide(side: PairSide): void {
    const { path } = clips[side];
    if (path !== null) void playFile(path);
  }

  function selectSide(side: PairSide): void {
    if (answeredCountRef.current > trialIndex) return playSide(side);
    answeredCountRef.current += 1;
    setChosenSides([...chosenSides, side]);
    device.haptics.playFeedback(side === trial.side ? "success" : "failure");
    trialSave.mutate({
      source,
      dateKey,
      pairId: trial.pair.id,
      played: getWordText(trial.pair, trial.side),
      chosen: getWordText(trial.pair, side),
    });
  }

  function advanceTrial(): void {
    if (advancedCountRef.current > trialIndex) return;
    advancedCountRef.current += 1;
    if (trialIndex === trials.length - 1) return onFinish(results.filter(Boolean).length);
    setTrialIndex(trialIndex + 1);
    setTrial(preferReadyVoice(trials[trialIndex + 1], audioLibrary));
  }

  return {
    trial,
    trialIndex,
    results,
    chosenSide: chosenSides[trialIndex] ?? null,
    audioStatus: clips.A.status === "ready" ? clips.B.status : clips.A.status,
    retryAudio: () => Object.values(clips).forEach((clip) => clip.retry()),
    retrySave: trialSave.isError ? () => trialSave.mutate(trialSave.variables) : null,
    hasPlaybackFailed: failedPath !== null,
    selectSide,
    replayWord: () => playSide(trial.side),
    advanceTrial,
  };
}
