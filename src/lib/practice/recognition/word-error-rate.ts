import { splitSpokenWords } from "./spoken-words";

/** The highest word error rate at which a transcript matches the sentence. */
const MAX_MATCHING_ERROR_RATE = 0.3;

/** What remains of a word in a contraction, without the apostrophe. */
const CONTRACTION_SUFFIXES = new Map([
  ["not", "nt"],
  ["am", "m"],
  ["is", "s"],
  ["are", "re"],
  ["has", "s"],
  ["have", "ve"],
  ["had", "d"],
  ["would", "d"],
  ["will", "ll"],
]);

const IRREGULAR_CONTRACTIONS = new Map([
  ["can not", "cant"],
  ["will not", "wont"],
  ["shall not", "shant"],
  ["let us", "lets"],
  ["all right", "alright"],
  ["going to", "gonna"],
  ["want to", "wanna"],
  ["got to", "gotta"],
]);

export function isTranscriptMatch(sentenceText: string, transcript: string): boolean {
  return computeWordErrorRate(sentenceText, transcript) <= MAX_MATCHING_ERROR_RATE;
}

/** Substitutions, deletions and insertions for each word of `sentenceText`. Can exceed 1. */
export function computeWordErrorRate(sentenceText: string, transcript: string): number {
  const expectedWords = splitSpokenWords(sentenceText);
  return computeEditDistance(expectedWords, splitSpokenWords(transcript)) / expectedWords.length;
}

/**
 * The Levenshtein distance over words, where two words also match their one-word form. Expanding
 * contractions beforehand would not do: "he's" is "he is" or "he has", depending on the other text.
 */
function computeEditDistance(expected: string[], actual: string[]): number {
  const distances = [Array.from({ length: actual.length + 1 }, (_, column) => column)];
  for (let row = 1; row <= expected.length; row++) {
    distances[row] = [row];
    for (let column = 1; column <= actual.length; column++) {
      const expectedWord = expected[row - 1];
      const actualWord = actual[column - 1];
      const isJoined = row > 1 && isJoinedForm(actualWord, expected[row - 2], expectedWord);
      const isSplit = column > 1 && isJoinedForm(expectedWord, actual[column - 2], actualWord);
      distances[row][column] = Math.min(
        distances[row - 1][column] + 1,
        distances[row][column - 1] + 1,
        distances[row - 1][column - 1] + (expectedWord === actualWord ? 0 : 1),
        isJoined ? distances[row - 2][column - 1] : Infinity,
        isSplit ? distances[row - 1][column - 2] : Infinity,
      );
    }
  }
  return distances[expected.length][actual.length];
}

/** Whether `word` is the compound ("everyday") or the contraction ("dont") of two words. */
function isJoinedForm(word: string, firstWord: string, secondWord: string): boolean {
  const suffix = CONTRACTION_SUFFIXES.get(secondWord);
  return (
    word === firstWord + secondWord ||
    (suffix !== undefined && word === firstWord + suffix) ||
    word === IRREGULAR_CONTRACTIONS.get(`${firstWord} ${secondWord}`)
  );
}
