import type { AlignmentState } from "./alignment-states";
import type { FrameRange } from "./frames";
import { computeDotProduct } from "./math";

/** A frame, or a block of frames, of the learner's recording. */
export type Observation = {
  vector: number[];
  /** The cost of assigning it to a gap state. */
  gapCost: number;
};

/** `costs[i]` is one observation's cost in state `start + i`. Other states are not searched. */
export type CostRow = { start: number; costs: Float32Array };

/** The state of each observation, and the total cost. */
export type StatePath = { stateIndexes: number[]; cost: number };

export function computeCostRow(
  { vector, gapCost }: Observation,
  states: AlignmentState[],
  { start, end }: FrameRange = { start: 0, end: states.length },
): CostRow {
  const costs = new Float32Array(end - start);
  for (let index = start; index < end; index++) {
    const stateVector = states[index].vector;
    costs[index - start] = stateVector ? 1 - computeDotProduct(vector, stateVector, 0) : gapCost;
  }
  return { start, costs };
}

/**
 * Dynamic time warping. A `whole` path runs through all the words; an `open` path may start and end
 * in any state. `rows` must admit a path.
 */
export function findMinimumCostPath(
  rows: CostRow[],
  states: AlignmentState[],
  extent: "whole" | "open" = "whole",
): StatePath {
  let totals = new Float64Array(states.length).fill(extent === "open" ? 0 : Infinity, 1);
  let nextTotals = new Float64Array(states.length);
  const stepRows = rows.map((row) => {
    const steps = advanceRow(row, states, totals, nextTotals.fill(Infinity));
    [totals, nextTotals] = [nextTotals, totals];
    return steps;
  });

  // A whole path ends in the last word's last state, or in the gap after it.
  let stateIndex = extent === "open" ? 0 : states.length - 2;
  for (let index = stateIndex + 1; index < states.length; index++) {
    if (totals[index] < totals[stateIndex]) stateIndex = index;
  }
  const cost = totals[stateIndex];
  const stateIndexes: number[] = [];
  for (let row = rows.length - 1; row >= 0; row--) {
    stateIndexes.push(stateIndex);
    stateIndex -= stepRows[row][stateIndex - rows[row].start];
  }
  return { stateIndexes: stateIndexes.reverse(), cost };
}

/** Fills `totals` for one row and returns the size of the best step into each of its states. */
function advanceRow(
  { start, costs }: CostRow,
  states: AlignmentState[],
  previousTotals: Float64Array,
  totals: Float64Array,
): Uint16Array {
  const count = costs.length;
  const steps = new Uint16Array(count);
  for (let offset = 0; offset < count; offset++) {
    const index = start + offset;
    const { stepCosts } = states[index];
    let bestTotal = Infinity;
    let bestSize = 0;
    for (let size = stepCosts.length - 1; size >= 0; size--) {
      const total = previousTotals[index - size] + stepCosts[size];
      if (total < bestTotal) {
        bestTotal = total;
        bestSize = size;
      }
    }
    totals[index] = bestTotal + costs[offset];
    steps[offset] = bestSize;
  }
  return steps;
}
