import type { Alignment } from "./align";
import { findRuns, mergeRanges, type FrameRange } from "./frames";
import { clamp, findMaxIndex } from "./math";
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
/** A click this short does not end a pause. */
const MAX_CLICK_FRAMES = 2;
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
  const isQuiet = (frame: number): boolean =>
    referenceFrames[frame] === null || levelsDb[frame] < quietDb;

  return mergeRanges(findRuns(levelsDb.length, isQuiet), MAX_CLICK_FRAMES).flatMap((run) => {
    const frameBefore = referenceFrames[run.start - 1] ?? null;
    const frameAfter = referenceFrames[run.end] ?? null;
    if (frameBefore === null || frameAfter === null) return [];

    const overlaps = gaps.map((gap) => intersectRanges(gap, run));
    const afterWordIndex = findMaxIndex(overlaps.map(({ start, end }) => end - start));
    const closureFrames = reference.sentence.words[afterWordIndex].hasBreakAfter
      ? BREAK_CLOSURE_FRAMES
      : reference.levelsDb
          .slice(
            Math.max(0, frameBefore - ALIGNMENT_TOLERANCE_FRAMES),
            frameAfter + ALIGNMENT_TOLERANCE_FRAMES + 1,
          )
          .filter((level) => level < quietDb).length;
    if (run.end - run.start - closureFrames < MIN_PAUSE_FRAMES) return [];
    // The gap between the aligned words has the exact edges. A pause inside a word has no gap.
    const overlap = overlaps[afterWordIndex];
    return { ...(overlap.end - overlap.start >= MIN_PAUSE_FRAMES ? overlap : run), afterWordIndex };
  });
}

/** For disjoint ranges, `end - start` is minus their distance. */
function intersectRanges(a: FrameRange, b: FrameRange): FrameRange {
  return { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) };
}
