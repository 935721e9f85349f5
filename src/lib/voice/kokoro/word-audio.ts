import type { PcmAudio } from "@/src/lib/analysis/pcm";
import type { WordRendering } from "@/src/lib/content/types";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import type { VoiceName } from "../model-vocabulary";
import { decodeClip, getTimbre } from "./acoustic-frames";
import { encodeSentence } from "./sentence-audio";
import { BREAK_SYMBOL, getClipRange, joinPhonemes, type SentenceScript } from "./sentence-tokens";

export type WordPlan = WordRendering & { phonemes: string; voice: VoiceName };

/**
 * Returns "The word is, X." A word that is encoded alone often gains a vowel, which is the learners'
 * own mistake. The carrier is decoded too: the decoder normalizes over its whole input, and without
 * the z of "is" it turns θ into s.
 */
export function createCarrierScript(phonemes: string): SentenceScript {
  const words = [
    { phonemes: "ðə", isStressed: false, hasBreakAfter: false },
    { phonemes: "wˈɜɹd", isStressed: false, hasBreakAfter: false },
    { phonemes: "ɪz", isStressed: false, hasBreakAfter: true },
    { phonemes, isStressed: true, hasBreakAfter: false },
  ];
  return { words, finalTone: "fall" };
}

/** Synthesizes the word in its carrier, and cuts it out in the pause before it. */
export async function synthesizeWord(
  runtime: InferenceRuntime,
  { phonemes, voice, frameCounts, blend }: WordPlan,
  signal?: AbortSignal,
): Promise<PcmAudio> {
  const plan = {
    ...createCarrierScript(phonemes),
    voice,
    frameCounts,
    blend: blend && { ...blend, phonemes: joinPhonemes(createCarrierScript(blend.phonemes)) },
  };
  const encoded = await encodeSentence(runtime, plan, signal);
  const timbre = getTimbre(encoded.timbres, voice);
  const startFrame = countCarrierFrames(frameCounts);
  return decodeClip(runtime, { ...encoded, timbre }, { startFrame, signal });
}

/** Returns the number of decoded frames that precede the word's clip. */
export function countCarrierFrames(frameCounts: number[]): number {
  // The word starts to sound in the separator after the break. Token 0 is the leading boundary.
  const separatorIndex = joinPhonemes(createCarrierScript("")).indexOf(BREAK_SYMBOL) + 2;
  return (
    getClipRange(frameCounts, separatorIndex).startFrame - getClipRange(frameCounts, 1).startFrame
  );
}
