import { clamp } from "@/src/lib/analysis/math";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import type { Sentence } from "@/src/lib/content/types";
import { listPhrases, listWordIndexes, type WordRange } from "@/src/lib/practice/sentence-words";
import { MIN_TARGET_SIZE } from "@/src/lib/theme";

export const PAUSE_MARK_WIDTH = 20;

/** The width of a letter as a fraction of the font size. An m or w is half as wide again. */
const LETTER_WIDTH_EM = 0.56;
const WORD_PADDING = 4;

/** Limits how far a short line is stretched, so that slopes stay comparable between lines. */
const MAX_STRETCH_POINTS_PER_SECOND = 160;

export type PauseMark = "matched" | "missed" | "extra";

/** `x` and `width` are in points, and exclude the pause mark that follows the word. */
export type ChartCell = {
  wordIndex: number;
  x: number;
  width: number;
  pauseMark: PauseMark | null;
};

/** In points. */
export type ChartSize = { width: number; fontSize: number };

type ChartPhrase = WordRange & { lines: ChartCell[][] };

type Pauses = Pick<SentenceMeasurement, "pauses" | "missedPauseWordIndexes">;

type WordBox = Omit<ChartCell, "x"> & { durationSeconds: number };

/** Starts each phrase on a new line. Each word gets room for its text, a thumb and its duration. */
export function layOutChart(
  sentence: Sentence,
  pauses: Pauses,
  { width, fontSize }: ChartSize,
): ChartPhrase[] {
  function measureWord(wordIndex: number): WordBox {
    const span = sentence.referenceProsody.words[wordIndex];
    const { text } = sentence.words[wordIndex];
    const wideLetterCount = text.match(/[mw]/gi)?.length ?? 0;
    const textWidth = (text.length + wideLetterCount / 2) * LETTER_WIDTH_EM * fontSize;
    return {
      wordIndex,
      width: clamp(textWidth + WORD_PADDING, MIN_TARGET_SIZE, width - PAUSE_MARK_WIDTH),
      pauseMark: findPauseMark(pauses, wordIndex),
      durationSeconds: span.endSeconds - span.startSeconds,
    };
  }

  return listPhrases(sentence.words).map((phrase) => {
    const lines = wrapEvenly(listWordIndexes(phrase).map(measureWord), width);
    return { ...phrase, lines: lines.map((line) => stretchLine(line, width)) };
  });
}

/** The position of a time in the cell of the word that lasts for `span`. */
export function convertTimeToX(cell: ChartCell, span: TimeSpan, seconds: number): number {
  const fraction = (seconds - span.startSeconds) / (span.endSeconds - span.startSeconds || 1);
  return cell.x + clamp(fraction, 0, 1) * cell.width;
}

function findPauseMark(
  { pauses, missedPauseWordIndexes }: Pauses,
  wordIndex: number,
): PauseMark | null {
  if (missedPauseWordIndexes.includes(wordIndex)) return "missed";
  const wordPauses = pauses.filter((pause) => pause.afterWordIndex === wordIndex);
  if (wordPauses.length === 0) return null;
  return wordPauses.some((pause) => pause.isExtra) ? "extra" : "matched";
}

/** Narrows the lines for as long as that adds none, which leaves no single word on the last one. */
function wrapEvenly(boxes: WordBox[], maxWidth: number): WordBox[][] {
  const lineCount = wrapGreedily(boxes, maxWidth).length;
  let lineWidth = maxWidth;
  while (lineWidth > 0 && wrapGreedily(boxes, lineWidth - WORD_PADDING).length === lineCount) {
    lineWidth -= WORD_PADDING;
  }
  return wrapGreedily(boxes, lineWidth);
}

function wrapGreedily(boxes: WordBox[], lineWidth: number): WordBox[][] {
  const lines: WordBox[][] = [];
  let usedWidth = Infinity;
  for (const box of boxes) {
    if (usedWidth + getOuterWidth(box) > lineWidth) {
      lines.push([]);
      usedWidth = 0;
    }
    lines[lines.length - 1].push(box);
    usedWidth += getOuterWidth(box);
  }
  return lines;
}

/** Shares the line's free width among its words, in proportion to their duration. */
function stretchLine(boxes: WordBox[], lineWidth: number): ChartCell[] {
  const freeWidth = boxes.reduce((width, box) => width - getOuterWidth(box), lineWidth);
  const totalSeconds = boxes.reduce((seconds, box) => seconds + box.durationSeconds, 0);
  const pointsPerSecond = Math.min(freeWidth / totalSeconds, MAX_STRETCH_POINTS_PER_SECOND);
  let x = (freeWidth - pointsPerSecond * totalSeconds) / 2;
  return boxes.map(({ durationSeconds, ...box }) => {
    const cell = { ...box, x, width: box.width + pointsPerSecond * durationSeconds };
    x += getOuterWidth(cell);
    return cell;
  });
}

function getOuterWidth({ width, pauseMark }: Pick<ChartCell, "width" | "pauseMark">): number {
  return width + (pauseMark === null ? 0 : PAUSE_MARK_WIDTH);
}
