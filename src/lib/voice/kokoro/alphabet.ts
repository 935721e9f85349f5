/** In the model's alphabet a stress mark stands directly before its vowel. */
export const PRIMARY_STRESS = "ˈ";
export const SECONDARY_STRESS = "ˌ";

/** A, I, O, W and Y are the diphthongs eɪ, aɪ, oʊ, aʊ and ɔɪ. */
export const VOWELS = "AIOWYiuæɑɔəɛɜɪʊʌɐᵊ";

export function isVowel(symbol: string): boolean {
  return VOWELS.includes(symbol);
}

export function isStressMark(symbol: string): boolean {
  return symbol === PRIMARY_STRESS || symbol === SECONDARY_STRESS;
}

export function countSyllables(phonemes: string): number {
  return Array.from(phonemes).filter(isVowel).length;
}
