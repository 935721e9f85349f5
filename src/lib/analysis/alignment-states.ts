import type { FrameRange } from "./frames";

/** Costs are in the unit of the cosine distance between two frames. */
const STAY_COST = 0.1;
/** Grows with the square of the states skipped, so that no word is squeezed away. */
const SKIP_COST = 0.2;

/** A stretch of the reference or, if `vector` is null, the optional gap before word `wordIndex`. */
export type AlignmentState = {
  vector: number[] | null;
  /** The last gap has the word count here. */
  wordIndex: number;
  referenceFrame: number;
  /** `stepCosts[i]` is the cost of arriving from the state that lies `i` states back. */
  stepCosts: number[];
};

type StateOptions = {
  /** For each word, the reference frames of each of its states. */
  wordBlocks: FrameRange[][];
  getVector: (block: FrameRange) => number[];
  /** The most word states that one step may advance. */
  maxAdvance: number;
  /** The cost of entering a gap between two words. */
  gapEntryCost: number;
};

/** Chains the states of all words, with a gap state before, between and after the words. */
export function createAlignmentStates(options: StateOptions): AlignmentState[] {
  const { wordBlocks, getVector, maxAdvance, gapEntryCost } = options;
  const states: AlignmentState[] = [];

  function appendState(vector: number[] | null, wordIndex: number, referenceFrame: number): void {
    const entryCost = vector === null && wordIndex < wordBlocks.length ? gapEntryCost : 0;
    const stepCosts = [vector ? STAY_COST : 0];
    let skippedCount = 0;
    for (let index = states.length - 1; index >= 0 && skippedCount < maxAdvance; index--) {
      stepCosts.push(entryCost + SKIP_COST * skippedCount ** 2);
      if (states[index].vector) skippedCount++;
    }
    states.push({ vector, wordIndex, referenceFrame, stepCosts });
  }

  wordBlocks.forEach((blocks, wordIndex) => {
    appendState(null, wordIndex, blocks[0].start);
    for (const block of blocks) appendState(getVector(block), wordIndex, block.start);
  });
  appendState(null, wordBlocks.length, states[states.length - 1].referenceFrame);
  return states;
}
