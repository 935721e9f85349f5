import type { Alignment } from "./align";
import { findRuns, mergeRanges, type FrameRange } from "./frames";
import type { Reference } from "./reference";

const MIN_PAUSE_FRAMES = 15;
const MAX_CLICK_FRAMES = 2;
const CLOSURE_REACH_FRAMES = 3;
const CLOSURE_SCALE = 1;

export type Pause = FrameRange & { afterWordIndex: number };

export function findPauses(
  levelsDbfs: number[],
  speechDbfs: number,
  { referenceFrames, wordRanges, quietDbfs }: Alignment,
  reference: Reference,
): Pause[] {
  const start = wordRanges[0].start,
    end = wordRanges[wordRanges.length - 1].end;
  const runs = mergeRanges(
    findRuns(end, (frame) => referenceFrames[frame] === null || levelsDbfs[frame] < quietDbfs),
    MAX_CLICK_FRAMES,
  ).filter((run) => run.start > start && run.end < end);
  return runs.flatMap((run) => {
    const from = referenceFrames[run.start - 1]!,
      to = referenceFrames[run.end]!;
    let closure = 0;
    for (let r = from - CLOSURE_REACH_FRAMES; r <= to + CLOSURE_REACH_FRAMES; r++)
      if (
        reference.levelsDb[r] < quietDbfs - speechDbfs &&
        reference.wordRanges.some((w) => r >= w.start && r < w.end)
      )
        closure++;
    if (run.end - run.start - CLOSURE_SCALE * closure < MIN_PAUSE_FRAMES || wordRanges.length < 2)
      return [];
    const overlaps = wordRanges
      .slice(1)
      .map((w, i) => Math.min(w.start, run.end) - Math.max(wordRanges[i].end, run.start));
    return [{ ...run, afterWordIndex: overlaps.indexOf(Math.max(...overlaps)) }];
  });
}
