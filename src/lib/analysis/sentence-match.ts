import type { BlockAlignment } from "./alignment-passes";
import { findMinimumCostPath, type CostRow } from "./dtw";
import { countFrames, getOuterRange, type FrameRange } from "./frames";
import { computeMean, computeRamp } from "./math";
import type { SentenceMatch } from "./types";

// Margins are differences in path cost for each block of sound.
/** A partial reading fits at most this share of the reference, and by this margin better than all. */
const MAX_PARTIAL_COVERAGE = 0.8;
const MIN_PARTIAL_MARGIN = 0.02;

/** The right words fit better in their own order than rotated by these shares of their length. */
const ROTATIONS = [1 / 3, 1 / 2, 2 / 3];
/** At the reference's rate, right readings have a margin of about 0.3 and others of about 0.02. */
const MIN_ORDER_MARGIN = 0.115;
/** The margin shrinks as speech slows, and at this rate ratio it no longer tells them apart. */
const MIN_JUDGED_RATE_RATIO = 0.45;

/**
 * Compares the alignment with other alignments of the same recording. An accent or a poor
 * microphone raises the cost of all of them alike, so neither looks like a wrong sentence.
 */
export function judgeSentenceMatch(
  { rows, states, path, soundRuns }: BlockAlignment,
  rateRatio: number,
): SentenceMatch {
  if (soundRuns.length === 0) return "different";
  const soundCount = countFrames(soundRuns);

  const { stateIndexes, cost: openCost } = findMinimumCostPath(rows, states, "open");
  const coverage = (stateIndexes[stateIndexes.length - 1] - stateIndexes[0]) / states.length;
  const isPartial =
    coverage <= MAX_PARTIAL_COVERAGE && (path.cost - openCost) / soundCount >= MIN_PARTIAL_MARGIN;
  const reading = isPartial
    ? ({ match: "partial", extent: "open", cost: openCost, rate: rateRatio * coverage } as const)
    : ({ match: "same", extent: "whole", cost: path.cost, rate: rateRatio } as const);
  if (reading.rate <= MIN_JUDGED_RATE_RATIO) return reading.match;

  const rotatedCosts = ROTATIONS.map((share) => {
    const rotatedRows = rotateRows(rows, getOuterRange(soundRuns), share);
    return findMinimumCostPath(rotatedRows, states, reading.extent).cost;
  });
  const orderMargin = (computeMean(rotatedCosts) - reading.cost) / soundCount;
  const minMargin =
    MIN_ORDER_MARGIN * computeRamp(Math.log(reading.rate), Math.log(MIN_JUDGED_RATE_RATIO), 0);
  return orderMargin >= minMargin ? reading.match : "different";
}

function rotateRows(rows: CostRow[], { start, end }: FrameRange, share: number): CostRow[] {
  const middle = Math.round(start + share * (end - start));
  return rows
    .slice(0, start)
    .concat(rows.slice(middle, end), rows.slice(start, middle), rows.slice(end));
}
