import type { Alignment } from "./align";
import { findRuns, getOuterRange, mergeRanges, type FrameRange } from "./frames";
import { clamp, computeRamp, computeSum, findMaxIndex } from "./math";
import type { Reference } from "./reference";

const MIN_PAUSE_FRAMES = 15;
/**
 * A quiet frame lies this far below the speech level, or this close to the noise. The threshold is
 * high so that ordinary noise does not move it; weak consonants are discounted through the reference.
 */
const QUIET_RANGE_DB = 18;
const QUIET_NOISE_MARGIN_DB = 8;
/** However loud the noise, a frame this close to the speech level is speech. */
const MIN_QUIET_RANGE_DB = 8;
/** A frame this near the threshold counts in part, so that a small change moves no pause. */
const QUIET_EDGE_DB = 5;
/** A click, a breath or a peak of noise this short does not end a pause. */
const MAX_CLICK_FRAMES = 5;
/** The alignment's uncertainty at each end of a quiet run. */
const ALIGNMENT_TOLERANCE_FRAMES = 3;
/** At a marked break the reference is silent itself, so a typical closure is discounted instead. */
const BREAK_CLOSURE_FRAMES = 4;

export type Pause = FrameRange & { afterWordIndex: number };

/**
 * Finds where the learner is quiet for 150 ms longer than the reference is there, so that
 * a stop closure is not a pause. `levelsDb` and `noiseDb` are relative to the speech level.
 */
export function findPauses(
  levelsDb: number[],
  noiseDb: number,
  { referenceFrames, wordRanges }: Alignment,
  reference: Reference,
): Pause[] {
  const gaps = wordRanges
    .slice(1)
    .map((word, index) => ({ start: wordRanges[index].end, end: word.start }));
  if (gaps.length === 0) return [];
  const quietDb = clamp(noiseDb + QUIET_NOISE_MARGIN_DB, -QUIET_RANGE_DB, -MIN_QUIET_RANGE_DB);
  const measureQuietness = (level: number): number =>
    computeRamp(level, quietDb + QUIET_EDGE_DB, quietDb - QUIET_EDGE_DB);
  const quietness = levelsDb.map((level, frame) =>
    referenceFrames[frame] === null ? 1 : measureQuietness(level),
  );
  const referenceQuietness = reference.levelsDb.map(measureQuietness);

  return findQuietRuns(quietness, getOuterRange(wordRanges)).flatMap((run) => {
    const overlaps = gaps.map((gap) => intersectRanges(gap, run));
    const afterWordIndex = findMaxIndex(overlaps.map(({ start, end }) => end - start));
    // The frames beside a quiet run are never in a gap, so both have a reference frame.
    const referenceRun = {
      start: referenceFrames[run.start - 1]!,
      end: referenceFrames[run.end]! + 1,
    };
    const closureFrames = reference.sentence.words[afterWordIndex].hasBreakAfter
      ? BREAK_CLOSURE_FRAMES
      : sumAround(referenceQuietness, referenceRun);
    if (sumAround(quietness, run) - closureFrames < MIN_PAUSE_FRAMES) return [];
    // The gap between the aligned words has the exact edges. A pause inside a word has no gap.
    const overlap = overlaps[afterWordIndex];
    return { ...(overlap.end - overlap.start >= MIN_PAUSE_FRAMES ? overlap : run), afterWordIndex };
  });
}

function findQuietRuns(quietness: number[], sentence: FrameRange): FrameRange[] {
  const runs = findRuns(quietness.length, (frame) => quietness[frame] > 0.5);
  const innerRuns = runs.filter(({ start, end }) => start > sentence.start && end < sentence.end);
  return mergeRanges(innerRuns, MAX_CLICK_FRAMES);
}

function sumAround(values: number[], { start, end }: FrameRange): number {
  const firstFrame = Math.max(0, start - ALIGNMENT_TOLERANCE_FRAMES);
  return computeSum(values.slice(firstFrame, end + ALIGNMENT_TOLERANCE_FRAMES));
}

/** For disjoint ranges, `end - start` is minus their distance. */
function intersectRanges(a: FrameRange, b: FrameRange): FrameRange {
  return { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) };
}
