import type { SentenceVoiceSource } from "@/scripts/content/source-schema";
import type { Blend, WordRepair } from "@/src/lib/content/types";
import { PRIMARY_STRESS } from "@/src/lib/voice/kokoro/alphabet";

/** In each of these contrasts the first vowel is the longer one. */
const LENGTH_CONTRASTS = ["iɪ", "æɛ", "uʊ", "ɑʌ"];
/** The voiced consonant comes first. */
const VOICING_CONTRASTS = ["bp", "dt", "ɡk", "vf", "zs", "ʤʧ"];
/** A longer vowel is the main cue to a voiced final consonant, and the model adds only about 30 ms. */
const VOICING_FRAME_OFFSET = 3;
/** Weights of a blend away from the other word. */
const EXAGGERATION_WEIGHTS = [-0.5, -0.9];
/** Some voices say ɪ and ʊ so openly that "sit" becomes "set". A blend toward i or u raises them. */
const RAISED_CONTRASTS = ["ɪi", "ʊu"];
const RAISING_WEIGHTS = [0.3, 0.45];

export function getStressedVowel(phonemes: string): string {
  // English does not tell ɪ from i before ɹ, so "dear" has the vowel of "deal".
  return phonemes.replace("ɪɹ", "iɹ")[phonemes.indexOf(PRIMARY_STRESS) + 1];
}

/** Returns 1 if the stressed vowel of `phonemes` should be the longer, -1 if the shorter, or 0. */
export function compareVowelLengths(phonemes: string, otherPhonemes: string): number {
  if (LENGTH_CONTRASTS.includes(joinVowels(phonemes, otherPhonemes))) return 1;
  return LENGTH_CONTRASTS.includes(joinVowels(otherPhonemes, phonemes)) ? -1 : 0;
}

export function canRaiseVowel(phonemes: string, otherPhonemes: string): boolean {
  return RAISED_CONTRASTS.includes(joinVowels(phonemes, otherPhonemes));
}

/** Returns the renderings of a word in the order in which to try them. Undefined is the model's own. */
export function listWordRepairs(
  phonemes: string,
  otherPhonemes: string,
): (WordRepair | undefined)[] {
  const lengthSign = compareVowelLengths(phonemes, otherPhonemes);
  const blends = listWordBlends(phonemes, otherPhonemes);
  if (VOICING_CONTRASTS.includes(phonemes.slice(-1) + otherPhonemes.slice(-1))) {
    // A lengthened ʌ can turn into another vowel, so the model's own rendering is the last resort.
    return [
      ...blends.map((blend) => ({ vowelFrameOffset: VOICING_FRAME_OFFSET, blend })),
      undefined,
    ];
  }
  return blends.map((blend, index) => {
    if (lengthSign === 0) return blend && { blend };
    // The model makes both vowels of a length contrast about as long, so they always move.
    return { vowelFrameOffset: lengthSign * (index === 0 ? 1 : 2), blend };
  });
}

/** Returns the blends of a sentence with these two words to try, mildest first. */
export function listSentenceBlends(first: string, second: string): SentenceVoiceSource["blend"][] {
  if (first.length !== second.length) return [undefined];
  const phonemes: [string, string] = [second, first];
  return [undefined, ...EXAGGERATION_WEIGHTS.map((weight) => ({ phonemes, weight }))];
}

function listWordBlends(phonemes: string, otherPhonemes: string): (Blend | undefined)[] {
  if (phonemes.length !== otherPhonemes.length) return [undefined];
  return listBlendWeights(phonemes, otherPhonemes).map((weight) =>
    weight === 0 ? undefined : { phonemes: otherPhonemes, weight },
  );
}

function listBlendWeights(phonemes: string, otherPhonemes: string): number[] {
  // Most voices say ɛ as openly as æ, so it is always exaggerated.
  if (joinVowels(phonemes, otherPhonemes) === "ɛæ") return EXAGGERATION_WEIGHTS;
  if (!canRaiseVowel(phonemes, otherPhonemes)) return [0, ...EXAGGERATION_WEIGHTS];
  // Before l, these vowels can also merge with the other word's.
  const isBeforeL = phonemes.includes(`${getStressedVowel(phonemes)}l`);
  return isBeforeL ? [0, EXAGGERATION_WEIGHTS[0], RAISING_WEIGHTS[0]] : [0, ...RAISING_WEIGHTS];
}

function joinVowels(phonemes: string, otherPhonemes: string): string {
  return getStressedVowel(phonemes) + getStressedVowel(otherPhonemes);
}
