import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";

/** The interval between the values of a contour in `ReferenceProsody.pitchContoursHz`. */
export const CONTOUR_STEP_SECONDS = 0.05;

export type PairSide = "A" | "B";

export type PairWord = {
  ipa: string;
  /** A short Korean meaning. */
  meaning: string;
  /** In the model's alphabet. */
  phonemes: string;
};

/**
 * Moves the model's features toward those of `phonemes`, a string of the same length, by `weight`
 * times their difference. A negative weight moves them away, which exaggerates a contrast.
 */
export type Blend = { phonemes: string; weight: number };

/** Changes that make a word clearer in a voice that blurs it with the other word of its pair. */
export type WordRepair = {
  /** Frames added to the stressed vowel, or removed if negative. `frameCounts` includes them. */
  vowelFrameOffset?: number;
  blend?: Blend;
};

/** `frameCounts` covers the word's carrier phrase too. */
export type WordRendering = WordRepair & { frameCounts: number[] };

/** A voice in which the two words of a pair were verified. */
export type PairVoice = { name: VoiceName } & Record<PairSide, WordRendering>;

export type Pair = {
  id: number;
  /** Position in the course, from 1. */
  order: number;
  wordA: string;
  wordB: string;
  /** The sound of word A, then that of word B. One id where a word only lacks the other's sound. */
  soundIds: string[];
  contrastId: string;
  words: Record<PairSide, PairWord>;
  voices: PairVoice[];
};

/** A group of pairs that train the same distinction. */
export type Contrast = { id: string; label: string; labelKo: string };

export type SentenceWord = {
  /** As displayed, with its punctuation. */
  text: string;
  /** In the model's alphabet, without punctuation. */
  phonemes: string;
  syllableCount: number;
  isStressed: boolean;
  hasBreakAfter: boolean;
  /** Whether this is one of the two words of the sentence's pair. */
  isPairWord: boolean;
};

export type FinalTone = "rise" | "fall";

/** Measured on the native audio of the sentence. */
export type ReferenceProsody = {
  durationSeconds: number;
  words: TimeSpan[];
  syllableStartSeconds: number[];
  pauses: (TimeSpan & { afterWordIndex: number })[];
  /**
   * Whole Hz, one value each `CONTOUR_STEP_SECONDS` from 0; 0 is unvoiced. The first contour is the
   * native audio's. The others are acceptable readings by other voices at the same timing.
   */
  pitchContoursHz: number[][];
};

export type Sentence = {
  id: number;
  pairId: number;
  text: string;
  kind: "idiom" | "proverb" | "conversation";
  /** In Korean. */
  translation: string;
  words: SentenceWord[];
  finalTone: FinalTone;
  voice: VoiceName;
  /** The model's frames for each token. They are stored so that every device has this timing. */
  frameCounts: number[];
  /** Present where the voice blurs the pair's words. Its `phonemes` are the whole model input. */
  blend?: Blend;
  referenceProsody: ReferenceProsody;
};

export type Sound = {
  id: string;
  ipa: string;
  category: "vowel" | "consonant";
  exampleWord: string;
  tip: string;
  tipKo: string;
  isAbsentInKorean: boolean;
  example: WordRendering & { phonemes: string; voice: VoiceName };
};

export type ContentPack = {
  modelVersion: string;
  pairs: Pair[];
  sentences: Sentence[];
  sounds: Sound[];
  contrasts: Contrast[];
};
