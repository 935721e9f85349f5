import type { SentenceVoiceSource } from "@/scripts/content/source-schema";
import type { Blend, WordRepair } from "@/src/lib/content/types";
import { PRIMARY_STRESS } from "@/src/lib/voice/kokoro/alphabet";

/** In each of these contrasts the first vowel is the longer one. */
const LENGTH_CONTRASTS = ["iɪ", "æɛ", "uʊ", "ɑʌ"];
/** Weights of a blend away from the other word. */
const EXAGGERATION_WEIGHTS = [-0.5, -0.9];

export function getStressedVowel(phonemes: string): string {
  // English does not tell ɪ from i before ɹ, so "dear" has the vowel of "deal".
  return phonemes.replace("ɪɹ", "iɹ")[phonemes.indexOf(PRIMARY_STRESS) + 1];
}

/** Returns 1 if the stressed vowel of `phonemes` should be the longer, -1 if the shorter, or 0. */
export function compareVowelLengths(phonemes: string, otherPhonemes: string): number {
  const [vowel, otherVowel] = [phonemes, otherPhonemes].map(getStressedVowel);
  if (LENGTH_CONTRASTS.includes(vowel + otherVowel)) return 1;
  return LENGTH_CONTRASTS.includes(otherVowel + vowel) ? -1 : 0;
}

/** Returns the renderings of a word to try, mildest first. Undefined is the model's own. */
export function listWordRepairs(
  phonemes: string,
  otherPhonemes: string,
): (WordRepair | undefined)[] {
  const lengthSign = compareVowelLengths(phonemes, otherPhonemes);
  return listWordBlends(phonemes, otherPhonemes).map((blend, index) => {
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
  const exaggerations = EXAGGERATION_WEIGHTS.map((weight) => ({ phonemes: otherPhonemes, weight }));
  // Most voices say ɛ as openly as æ, so it is always exaggerated.
  const isMerged = getStressedVowel(phonemes) + getStressedVowel(otherPhonemes) === "ɛæ";
  return isMerged ? exaggerations : [undefined, ...exaggerations];
}
