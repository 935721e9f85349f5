import type { SentenceWord } from "@/src/lib/content/types";
import { scorePhrasing } from "./phrasing";

/** Each token of `pattern` is a word's syllable count, with a comma if a break follows it. */
function scorePattern(pattern: string, afterWordIndexes: number[]) {
  const words = pattern
    .split(" ")
    .map(
      (token) =>
        ({ syllableCount: parseInt(token), hasBreakAfter: token.endsWith(",") }) as SentenceWord,
    );
  return scorePhrasing(
    afterWordIndexes.map((afterWordIndex) => ({ start: 0, end: 20, afterWordIndex })),
    words,
  );
}

test("starts from 100 when the reference has no pause", () => {
  expect(scorePattern("1 1 1", []).score).toBe(100);
});

test("takes 10 points for each extra pause", () => {
  expect(scorePattern("1 1 1", [0, 1]).score).toBe(80);
});

test("gives the share of the breaks that were matched", () => {
  expect(scorePattern("2, 2, 2", [1])).toMatchObject({ score: 50, missedPauseWordIndexes: [0] });
});

test("a pause one syllable from the break matches it", () => {
  expect(scorePattern("2, 1 2", [1])).toMatchObject({ score: 100, pauses: [{ isExtra: false }] });
});

test("a pause two syllables from the break is extra", () => {
  expect(scorePattern("2, 2 2", [1])).toMatchObject({
    missedPauseWordIndexes: [0],
    pauses: [{ isExtra: true }],
  });
});

test("one pause matches only the nearest of two breaks", () => {
  expect(scorePattern("1, 1, 1", [1]).missedPauseWordIndexes).toEqual([0]);
});

test("of two pauses around one break, the exact one matches", () => {
  expect(scorePattern("1 1, 1", [0, 1]).pauses.map((pause) => pause.isExtra)).toEqual([
    true,
    false,
  ]);
});
