import type { SentenceWord } from "@/src/lib/content/types";
import { convertRangeToSpan } from "./frames";
import type { Pause } from "./pauses";
import type { SentenceMeasurement } from "./types";

const MAX_SYLLABLE_DISTANCE = 1;
const EXTRA_PAUSE_PENALTY = 10;

type Phrasing = Pick<SentenceMeasurement, "pauses" | "missedPauseWordIndexes"> & {
  /** Not yet clamped. */
  score: number;
};

/** The share of the marked breaks that a pause matches, less a penalty for each other pause. */
export function scorePhrasing(pauses: Pause[], words: SentenceWord[]): Phrasing {
  const breakIndexes = words
    .slice(0, -1)
    .flatMap((word, index) => (word.hasBreakAfter ? index : []));
  const missedIndexes = new Set(breakIndexes);
  const extraPauses = new Set(pauses);
  // Exact matches go first, so that a break cannot take the pause of its neighbour.
  for (let distance = 0; distance <= MAX_SYLLABLE_DISTANCE; distance++) {
    for (const breakIndex of Array.from(missedIndexes)) {
      const match = Array.from(extraPauses).find(
        (pause) => countSyllablesBetween(words, breakIndex, pause.afterWordIndex) === distance,
      );
      if (match === undefined) continue;
      missedIndexes.delete(breakIndex);
      extraPauses.delete(match);
    }
  }
  const matchedShare = breakIndexes.length === 0 ? 1 : 1 - missedIndexes.size / breakIndexes.length;
  return {
    score: 100 * matchedShare - EXTRA_PAUSE_PENALTY * extraPauses.size,
    pauses: pauses.map((pause) => ({
      ...convertRangeToSpan(pause),
      afterWordIndex: pause.afterWordIndex,
      isExtra: extraPauses.has(pause),
    })),
    missedPauseWordIndexes: Array.from(missedIndexes),
  };
}

/** Counts the syllables between the ends of two words. */
function countSyllablesBetween(words: SentenceWord[], indexA: number, indexB: number): number {
  return words
    .slice(Math.min(indexA, indexB) + 1, Math.max(indexA, indexB) + 1)
    .reduce((count, word) => count + word.syllableCount, 0);
}
