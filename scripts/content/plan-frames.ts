import { cachedRuntime } from "@/scripts/lib/cached-runtime";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { WordRendering, WordRepair } from "@/src/lib/content/types";
import { PRIMARY_STRESS } from "@/src/lib/voice/kokoro/alphabet";
import {
  FRAME_SECONDS,
  getClipRange,
  getTokenStartFrames,
  joinPhonemes,
  READING_SPEED,
  type SentenceScript,
} from "@/src/lib/voice/kokoro/sentence-tokens";
import { createCarrierScript } from "@/src/lib/voice/kokoro/word-audio";
import { runEncoder } from "@/src/lib/voice/model-graphs";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";

// Counts of the model's 25 ms frames.
/** With the silence that ends the word before it, this gives a pause of about 300 ms. */
const BREAK_FRAME_COUNT = 9;
/** The model puts the silence after a phrase into its last phoneme. The sound needs no more. */
const MAX_PHRASE_END_FRAME_COUNT = 8;
/** Inside a phrase, a longer last phoneme or separator would be a pause that nobody marked. */
const MAX_WORD_END_FRAME_COUNT = 4;
const STRESS_LENGTHENING_FRAME_COUNT = 1;
const CLOSURE_FRAME_COUNT = 3;

/** Takes the durations that `voice` predicts, with pauses exactly where `script` marks them. */
export async function planFrameCounts(script: SentenceScript, voice: VoiceName): Promise<number[]> {
  const phonemes = joinPhonemes(script);
  const { frameCounts } = await runEncoder(cachedRuntime, {
    phonemes,
    voice,
    speed: READING_SPEED,
  });
  const limitFrameCount = (index: number, maximum: number): void => {
    frameCounts[index] = Math.min(frameCounts[index], maximum);
  };

  let tokenIndex = 1;
  script.words.forEach((word, wordIndex) => {
    if (word.isStressed) {
      const stressIndex = tokenIndex + word.phonemes.indexOf(PRIMARY_STRESS);
      frameCounts[stressIndex] += STRESS_LENGTHENING_FRAME_COUNT;
    }
    // The model fades out at a fixed distance from the end, so a shorter end would lose a syllable.
    if (wordIndex === script.words.length - 1) return;
    tokenIndex += word.phonemes.length;
    limitFrameCount(
      tokenIndex - 1,
      word.hasBreakAfter ? MAX_PHRASE_END_FRAME_COUNT : MAX_WORD_END_FRAME_COUNT,
    );
    if (word.hasBreakAfter) frameCounts[tokenIndex++] = BREAK_FRAME_COUNT;
    limitFrameCount(tokenIndex++, MAX_WORD_END_FRAME_COUNT);
  });
  return frameCounts;
}

/** Returns `frameCounts` with each of `pauses` cut to the length of a stop closure. */
export function shortenPauses(frameCounts: number[], pauses: TimeSpan[]): number[] {
  const { startFrame } = getClipRange(frameCounts, 1);
  const startFrames = getTokenStartFrames(frameCounts);
  const shortened = [...frameCounts];
  for (const { startSeconds, endSeconds } of pauses) {
    const endFrame = startFrame + Math.round(endSeconds / FRAME_SECONDS);
    const firstFrame = startFrame + Math.round(startSeconds / FRAME_SECONDS) + CLOSURE_FRAME_COUNT;
    for (let frame = firstFrame; frame < endFrame; frame++) {
      const tokenIndex = startFrames.findLastIndex((tokenFrame) => tokenFrame <= frame);
      shortened[tokenIndex] = Math.max(1, shortened[tokenIndex] - 1);
    }
  }
  return shortened;
}

export async function planWord(
  phonemes: string,
  voice: VoiceName,
  repair: WordRepair = {},
): Promise<WordRendering> {
  const script = createCarrierScript(phonemes);
  const frameCounts = await planFrameCounts(script, voice);
  // A vowel sounds mostly in the frames of its stress mark.
  const stressIndex = joinPhonemes(script).lastIndexOf(PRIMARY_STRESS) + 1;
  frameCounts[stressIndex] = Math.max(1, frameCounts[stressIndex] + (repair.vowelFrameOffset ?? 0));
  return { ...repair, frameCounts };
}
