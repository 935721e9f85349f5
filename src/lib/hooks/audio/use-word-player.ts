import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { logError, logRejection } from "@/src/lib/logger";
import { getUtteranceId } from "@/src/lib/voice/audio-library";
import type { Utterance } from "@/src/lib/voice/synth";
import { useModelReady } from "./use-model-ready";
import { usePlayback } from "./use-playback";

/** Clips have no silent ends, so two words need a gap to be heard as two. */
const WORD_GAP_MS = 400;

type WordStatus = "idle" | "generating" | "playing";
export type WordPlayerFailure = "model_missing" | "generation_failed" | "playback_failed";

export type WordPlayer = {
  getStatus: (utterance: Utterance) => WordStatus;
  /** Plays `utterances` in order, and cancels the previous request. */
  playWords: (utterances: Utterance[]) => void;
  /** Why the latest request played nothing. */
  failure: WordPlayerFailure | null;
};

type ActiveWord = { utteranceId: string; status: WordStatus };

/** Plays native words on demand. `prefetchedUtterances` are generated before the first tap. */
export function useWordPlayer(prefetchedUtterances: Utterance[] = []): WordPlayer {
  const { audioLibrary } = useServices();
  const isModelReady = useModelReady();
  const { playFile, stopPlayback } = usePlayback();
  const [activeWord, setActiveWord] = useState<ActiveWord | null>(null);
  const [failure, setFailure] = useState<WordPlayerFailure | null>(null);
  const requestRef = useRef<AbortController | null>(null);
  usePrefetchedClips(isModelReady ? prefetchedUtterances : []);

  async function playSequence(
    utterances: Utterance[],
    signal: AbortSignal,
  ): Promise<WordPlayerFailure | null> {
    if (!isModelReady) return "model_missing";
    for (const [index, utterance] of utterances.entries()) {
      if (index > 0) await new Promise<void>((resolve) => setTimeout(resolve, WORD_GAP_MS));
      if (signal.aborted) break;
      const utteranceId = getUtteranceId(utterance);
      if (!audioLibrary.peekClip(utterance)) setActiveWord({ utteranceId, status: "generating" });
      const { path } = await audioLibrary.getClip(utterance);
      if (signal.aborted) break;
      setActiveWord({ utteranceId, status: "playing" });
      const outcome = await playFile(path);
      if (outcome === "failed") return "playback_failed";
      if (outcome !== "finished") break;
    }
    return null;
  }

  async function runRequest(utterances: Utterance[]): Promise<void> {
    requestRef.current?.abort();
    requestRef.current = new AbortController();
    const { signal } = requestRef.current;
    stopPlayback();
    setFailure(null);
    const requestFailure = await playSequence(utterances, signal).catch((error: unknown) => {
      logError("Generating a dictionary word failed", error);
      return "generation_failed" as const;
    });
    if (signal.aborted) return;
    setActiveWord(null);
    setFailure(requestFailure);
  }

  return {
    getStatus: (utterance) =>
      activeWord?.utteranceId === getUtteranceId(utterance) ? activeWord.status : "idle",
    playWords: (utterances) => void runRequest(utterances),
    failure: failure === "model_missing" && isModelReady ? null : failure,
  };
}

function usePrefetchedClips(utterances: Utterance[]): void {
  const { audioLibrary } = useServices();
  const utteranceIds = utterances.map(getUtteranceId).join();
  const prefetchClips = useEffectEvent(() => {
    for (const utterance of utterances) {
      logRejection("Prefetching a dictionary word failed", audioLibrary.getClip(utterance));
    }
  });
  useEffect(() => prefetchClips(), [utteranceIds]);
}
