import type { Alignment } from "./align";
import { findRuns, getOuterRange } from "./frames";
import type { Reference } from "./reference";

/**
 * Both readings are timed from their first loud frame to their last. The faint ends of a sentence
 * depend on the room: noise hides them and reverberation prolongs them.
 */
const LOUD_RANGE_DB = 12;
/** The learner's first and last syllables may be this much weaker than the reference's. */
const LEARNER_TOLERANCE_DB = 8;

/**
 * 100 - 200 × |ratio - 1|, not yet clamped. Both readings have the same syllables, so the ratio of
 * their rates is the inverse ratio of their durations. `levelsDb` is relative to the speech level.
 */
export function scoreRate(
  levelsDb: number[],
  { referenceFrames }: Alignment,
  reference: Reference,
): { score: number; ratio: number } {
  const words = getOuterRange(reference.wordRanges);
  const expected = getOuterRange(
    findRuns(
      words.end,
      (frame) => frame >= words.start && reference.levelsDb[frame] > -LOUD_RANGE_DB,
    ),
  );
  const runs = findRuns(levelsDb.length, (frame) => {
    const referenceFrame = referenceFrames[frame] ?? -1;
    const isLoud = levelsDb[frame] > -LOUD_RANGE_DB - LEARNER_TOLERANCE_DB;
    return isLoud && referenceFrame >= expected.start && referenceFrame < expected.end;
  });
  const actual = runs.length > 0 ? getOuterRange(runs) : { start: 0, end: levelsDb.length };
  const ratio = (expected.end - expected.start) / (actual.end - actual.start);
  return { score: 100 - 200 * Math.abs(ratio - 1), ratio };
}
