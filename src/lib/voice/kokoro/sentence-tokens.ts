import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { FinalTone, Sentence, SentenceWord } from "@/src/lib/content/types";
import { CONTOUR_VALUES_PER_FRAME, MODEL_SAMPLE_RATE_HZ, SAMPLES_PER_FRAME } from "../model-graphs";
import { isStressMark, PRIMARY_STRESS } from "./alphabet";

export const FRAME_SECONDS = SAMPLES_PER_FRAME / MODEL_SAMPLE_RATE_HZ;
/** The interval between the encoder's F0 or energy values. */
export const CONTOUR_VALUE_SECONDS = FRAME_SECONDS / CONTOUR_VALUES_PER_FRAME;

/** At this speed the model is about 5% slower than native speakers who read aloud. */
export const READING_SPEED = 0.9;

export const BREAK_SYMBOL = ",";
const WORD_SEPARATOR = " ";

/** The model's durations run late: a symbol sounds this long before the preceding token starts. */
const SOUND_LEAD_SECONDS = 0.04;
/** The first word has no separator before it, so it takes this typical length for one. */
const SEPARATOR_SECONDS = 0.05;

/** A clip keeps these frames before its first phoneme token, which sounds in the last four or so. */
const LEADING_FRAME_COUNT = 8;
/** A clip keeps these frames from the start of its last phoneme token, which sounds for up to eight. */
const TRAILING_FRAME_COUNT = 11;

export type FrameRange = { startFrame: number; endFrame: number };

/** What an author decides about a sentence. */
export type SentenceScript = {
  words: Pick<SentenceWord, "phonemes" | "isStressed" | "hasBreakAfter">[];
  finalTone: FinalTone;
};

/** Everything that determines the native audio of a sentence. */
export type SentencePlan = SentenceScript & Pick<Sentence, "voice" | "frameCounts" | "blend">;

export type PhonemeSpan = TimeSpan & { symbol: string; hasPrimaryStress: boolean };

/** Returns the encoder's input: one character for each token between the two boundary tokens. */
export function joinPhonemes({ words, finalTone }: SentenceScript): string {
  const phrases = words.map((word) => word.phonemes + (word.hasBreakAfter ? BREAK_SYMBOL : ""));
  return phrases.join(WORD_SEPARATOR) + (finalTone === "rise" ? "?" : ".");
}

/** Returns the start of each token in frames, the leading boundary token first. */
export function getTokenStartFrames(frameCounts: readonly number[]): number[] {
  let frameIndex = 0;
  return frameCounts.map((frameCount) => (frameIndex += frameCount) - frameCount);
}

/** Returns the frames of a clip: from its first phoneme token on, without the long silent ends. */
export function getClipRange(frameCounts: readonly number[], firstTokenIndex: number): FrameRange {
  const startFrames = getTokenStartFrames(frameCounts);
  const [lastPhonemeFrame, , boundaryFrame] = startFrames.slice(-3);
  return {
    startFrame: Math.max(0, startFrames[firstTokenIndex] - LEADING_FRAME_COUNT),
    endFrame: Math.min(boundaryFrame, lastPhonemeFrame + TRAILING_FRAME_COUNT),
  };
}

/**
 * Returns the phonemes of each word with their times in the clip. Before a break and at the end of
 * the sentence, the last span includes some silence.
 */
export function locatePhonemes({ words, frameCounts }: SentencePlan): PhonemeSpan[][] {
  const { startFrame, endFrame } = getClipRange(frameCounts, 1);
  const edgeSeconds = getTokenStartFrames(frameCounts).map(
    (frame) => (Math.min(frame, endFrame) - startFrame) * FRAME_SECONDS - SOUND_LEAD_SECONDS,
  );
  edgeSeconds[0] = edgeSeconds[1] - SEPARATOR_SECONDS;
  let tokenIndex = 1;
  return words.map(({ phonemes, hasBreakAfter }) => {
    const spans = locateWordPhonemes(phonemes, edgeSeconds.slice(tokenIndex - 1));
    tokenIndex += phonemes.length + (hasBreakAfter ? 2 : 1);
    return spans;
  });
}

/** `edgeSeconds[index]` is the time at which `phonemes[index]` starts to sound. */
function locateWordPhonemes(phonemes: string, edgeSeconds: number[]): PhonemeSpan[] {
  const spans = Array.from(phonemes, (symbol, index) => ({
    symbol,
    hasPrimaryStress: phonemes[index - 1] === PRIMARY_STRESS,
    // A stress mark sounds as the start of its vowel, and a separator as the end of the word.
    startSeconds: edgeSeconds[isStressMark(phonemes[index - 1]) ? index - 1 : index],
    endSeconds: edgeSeconds[index === phonemes.length - 1 ? index + 2 : index + 1],
  }));
  return spans.filter(({ symbol }) => !isStressMark(symbol));
}
