import type { FrameRange } from "./frames";
import { computeDotProduct } from "./math";

/** Costs are in the unit of the cosine distance between two frames. */
const STAY_COST = 0.1;
const SKIP_COST = 0.2;

/** A reference frame, or, with a null `vector`, the optional gap before word `wordIndex`. */
export type State = {
  vector: number[] | null;
  wordIndex: number;
  referenceFrame: number;
  /** `stepCosts[i]` is the cost of arriving from the state that lies `i` states back. */
  stepCosts: number[];
};

export type Observations = {
  vectors: number[][];
  /** The cost of each frame in a gap state. */
  gapCosts: number[];
};

export type StatePath = { stateIndexes: number[]; cost: number };

export type WordFrames = { vector: number[]; referenceFrame: number }[];

/** Chains the words' frames, with an optional gap before, between and after the words. */
export function createStates(words: WordFrames[], maxStep: number, gapEntryCost: number): State[] {
  const states: State[] = [];
  const appendState = (
    vector: number[] | null,
    wordIndex: number,
    referenceFrame: number,
  ): void => {
    const isInnerGap = vector === null && wordIndex < words.length;
    const stepCosts = [vector ? STAY_COST : 0];
    let skippedCount = 0;
    for (let size = 1; size <= states.length && skippedCount < maxStep; size++) {
      stepCosts.push(skippedCount * SKIP_COST + (isInnerGap ? gapEntryCost : 0));
      if (states[states.length - size].vector) skippedCount++;
    }
    states.push({ vector, wordIndex, referenceFrame, stepCosts });
  };
  words.forEach((frames, wordIndex) => {
    appendState(null, wordIndex, frames[0].referenceFrame);
    for (const frame of frames) appendState(frame.vector, wordIndex, frame.referenceFrame);
  });
  appendState(null, words.length, states[states.length - 1].referenceFrame + 1);
  return states;
}

/** `costs[i]` belongs to state `start + i`. The states outside are not searched. */
export type CostRow = { start: number; costs: Float32Array };

export function computeCostRows(
  { vectors, gapCosts }: Observations,
  states: State[],
  getBand: (frame: number) => FrameRange,
): CostRow[] {
  return vectors.map((vector, frame) => {
    const { start, end } = getBand(frame);
    const costs = new Float32Array(end - start);
    for (let index = start; index < end; index++) {
      const stateVector = states[index].vector;
      costs[index - start] = stateVector
        ? 1 - computeDotProduct(vector, stateVector, 0)
        : gapCosts[frame];
    }
    return { start, costs };
  });
}

/** Finds the cheapest path from the first state to the last. Its cost is infinite if none exists. */
export function findCheapestPath(rows: CostRow[], states: State[]): StatePath {
  let previous = new Float64Array(states.length).fill(Infinity);
  let current = new Float64Array(states.length);
  previous[0] = 0;
  const stepRows = rows.map((row) => {
    const steps = advanceRow(row, states, previous, current.fill(Infinity));
    [previous, current] = [current, previous];
    return steps;
  });
  const stateIndexes: number[] = [];
  let stateIndex = states.length - 1;
  if (previous[stateIndex - 1] < previous[stateIndex]) stateIndex--;
  const cost = previous[stateIndex];
  for (let frame = rows.length - 1; frame >= 0 && cost < Infinity; frame--) {
    stateIndexes.push(stateIndex);
    stateIndex -= stepRows[frame][stateIndex - rows[frame].start];
  }
  return { stateIndexes: stateIndexes.reverse(), cost };
}

/** Fills `totals` for one frame and returns the size of the best step into each of its states. */
function advanceRow(
  { start, costs }: CostRow,
  states: State[],
  previousTotals: Float64Array,
  totals: Float64Array,
): Uint8Array {
  const count = costs.length;
  const steps = new Uint8Array(count);
  for (let offset = 0; offset < count; offset++) {
    const index = start + offset;
    const { stepCosts } = states[index];
    let bestTotal = Infinity;
    for (let size = stepCosts.length - 1; size >= 0; size--) {
      const total = previousTotals[index - size] + stepCosts[size];
      if (total < bestTotal) {
        bestTotal = total;
        steps[offset] = size;
      }
    }
    totals[index] = bestTotal + costs[offset];
  }
  return steps;
}
