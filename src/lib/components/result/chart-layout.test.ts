import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { MIN_TARGET_SIZE } from "@/src/lib/theme";
import { layOutChart, PAUSE_MARK_WIDTH } from "./chart-layout";

/** The chart's width on a 320-point screen. */
const WIDTH = 272;

test.each([16, 32])(
  "fits every sentence at fontSize=%d, with a pause after each word",
  (fontSize) => {
    for (const sentence of BUNDLED_PACK.sentences) {
      const wordIndexes = [...sentence.words.keys()];
      const pauses = { pauses: [], missedPauseWordIndexes: wordIndexes };
      const cells = layOutChart(sentence, pauses, { width: WIDTH, fontSize }).flatMap((phrase) =>
        phrase.lines.flat(),
      );

      expect(cells.map((cell) => cell.wordIndex)).toEqual(wordIndexes);
      expect(Math.min(...cells.map((cell) => cell.width))).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
      const rightEdges = cells.map((cell) => Math.round(cell.x + cell.width + PAUSE_MARK_WIDTH));
      expect(Math.max(...rightEdges)).toBeLessThanOrEqual(WIDTH);
    }
  },
);

test("wraps a phrase that is one word too long into even lines", () => {
  const [sentence] = BUNDLED_PACK.sentences;
  const words = sentence.words
    .slice(0, 7)
    .map((word) => ({ ...word, text: "la", hasBreakAfter: false }));
  const pauses = { pauses: [], missedPauseWordIndexes: [] };
  const [phrase] = layOutChart({ ...sentence, words }, pauses, { width: WIDTH, fontSize: 16 });
  expect(phrase.lines.map((line) => line.length)).toEqual([4, 3]);
});
