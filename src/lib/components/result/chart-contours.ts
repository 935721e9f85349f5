import { convertSpanToRange, FRAMES_PER_SECOND } from "@/src/lib/analysis/frames";
import { computeMean } from "@/src/lib/analysis/math";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import { listWordIndexes, type WordRange } from "@/src/lib/practice/sentence-words";
import { convertTimeToX, type ChartCell } from "./chart-layout";

export const PLOT_HEIGHT = 60;

/** Half the width of the native contour's band. */
const PLOT_MARGIN = 5;

/** The plot spans at least this far above and below the centre, so that a flat voice looks flat. */
const MIN_EXTENT_SEMITONES = 3;

/** A smaller movement at the end of a phrase is heard as level. */
const LEVEL_ENDING_SEMITONES = 1;

/** About half a syllable of 10 ms frames. The ending compares the last two such stretches. */
const ENDING_FRAME_COUNT = 8;

/** Semitones for each frame of the reference audio. Null is unvoiced. */
type Contour = (number | null)[];

type VoicedFrame = { seconds: number; semitones: number };

type PitchScale = (semitones: number) => number;

type ContourSummary = { peakWordIndex: number; ending: "rise" | "fall" | "level" };

/** One scale for every line and both contours, so that heights can be compared. */
export function createPitchScale(contours: Contour[]): PitchScale {
  const values = contours.flat().filter((semitones) => semitones !== null);
  const highest = Math.max(MIN_EXTENT_SEMITONES, ...values);
  const lowest = Math.min(-MIN_EXTENT_SEMITONES, ...values);
  return (semitones) =>
    PLOT_MARGIN + ((PLOT_HEIGHT - 2 * PLOT_MARGIN) * (highest - semitones)) / (highest - lowest);
}

/** Returns an SVG path. It bridges unvoiced sounds, as the ear does. */
export function buildContourPath(
  contour: Contour,
  wordSpans: TimeSpan[],
  cells: ChartCell[],
  scalePitch: PitchScale,
): string {
  const points = cells.flatMap((cell) => {
    const span = wordSpans[cell.wordIndex];
    return listVoicedFrames(contour, span).map(
      ({ seconds, semitones }) =>
        `${convertTimeToX(cell, span, seconds).toFixed(1)} ${scalePitch(semitones).toFixed(1)}`,
    );
  });
  return points.length === 0 ? "" : `M${points.join("L")}`;
}

/** The facts for a phrase's text equivalent. Null when the phrase has no pitch. */
export function summarizeContour(
  contour: Contour,
  wordSpans: TimeSpan[],
  phrase: WordRange,
): ContourSummary | null {
  const frames = listWordIndexes(phrase).flatMap((wordIndex) =>
    listVoicedFrames(contour, wordSpans[wordIndex]).map(({ semitones }) => ({
      wordIndex,
      semitones,
    })),
  );
  if (frames.length === 0) return null;
  const values = frames.map((frame) => frame.semitones);
  return {
    peakWordIndex: frames[values.indexOf(Math.max(...values))].wordIndex,
    ending: classifyEnding(values.slice(-2 * ENDING_FRAME_COUNT)),
  };
}

function classifyEnding(values: number[]): ContourSummary["ending"] {
  const halfLength = Math.ceil(values.length / 2);
  const movement =
    computeMean(values.slice(-halfLength)) - computeMean(values.slice(0, halfLength));
  if (Math.abs(movement) < LEVEL_ENDING_SEMITONES) return "level";
  return movement > 0 ? "rise" : "fall";
}

function listVoicedFrames(contour: Contour, span: TimeSpan): VoicedFrame[] {
  const { start, end } = convertSpanToRange(span);
  return contour
    .slice(start, end)
    .flatMap((semitones, offset) =>
      semitones === null ? [] : [{ seconds: (start + offset) / FRAMES_PER_SECOND, semitones }],
    );
}
