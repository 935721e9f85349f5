import { createAlignmentStates, type AlignmentState } from "./alignment-states";
import {
  computeCostRow,
  findMinimumCostPath,
  type CostRow,
  type Observation,
  type StatePath,
} from "./dtw";
import { findRuns, type FrameRange } from "./frames";
import { computeColumnMeans, computeMean, createArray } from "./math";

/** The first pass compares every block of this many frames with every other. */
const BLOCK_FRAMES = 3;
/** The second pass compares single frames within this distance of the first pass's path. */
const BAND_RADIUS_BLOCKS = 3;
const BAND_RADIUS_STATES = 16;
/** A learner may say any part this many times as fast as the reference. */
const MAX_LOCAL_SPEED = 3;
/** Opening a gap between two words costs as much as one frame in an unrelated sound. */
const GAP_ENTRY_COST = 1;
/** A block whose gap cost exceeds this holds sound. */
const MIN_SOUND_GAP_COST = 0.7;

export type BlockAlignment = {
  states: AlignmentState[];
  rows: CostRow[];
  path: StatePath;
  /** The rows that hold sound. */
  soundRuns: FrameRange[];
};

/** The reference's vector for each frame, and its frames for each word. */
type Template = { vectors: number[][]; wordRanges: FrameRange[] };

export function alignBlocks(observations: Observation[], template: Template): BlockAlignment {
  const blocks = averageObservations(observations);
  const states = createStates(template, BLOCK_FRAMES, blocks.length);
  const rows = blocks.map((block) => computeCostRow(block, states));
  const path = findMinimumCostPath(rows, states);
  const soundRuns = findRuns(blocks.length, (index) => blocks[index].gapCost > MIN_SOUND_GAP_COST);
  return { states, rows, path, soundRuns };
}

/** Returns the state of each observation. */
export function alignFrames(
  observations: Observation[],
  template: Template,
  { path: blockPath, states: blockStates }: BlockAlignment,
): AlignmentState[] {
  const states = createStates(template, 1, blockPath.stateIndexes.length);
  let stateIndex = 0;
  const centres = blockPath.stateIndexes.map((index) => {
    while (states[stateIndex].referenceFrame < blockStates[index].referenceFrame) stateIndex++;
    return stateIndex;
  });
  const rows = observations.map((observation, frame) => {
    const block = Math.floor((frame * centres.length) / observations.length);
    const lowest = centres[block - BAND_RADIUS_BLOCKS] ?? 0;
    const highest = centres[block + BAND_RADIUS_BLOCKS] ?? states.length;
    return computeCostRow(observation, states, {
      start: Math.max(0, lowest - BAND_RADIUS_STATES),
      end: Math.min(states.length, highest + BAND_RADIUS_STATES),
    });
  });
  return findMinimumCostPath(rows, states).stateIndexes.map((index) => states[index]);
}

function createStates(
  template: Template,
  blockFrames: number,
  learnerBlockCount: number,
): AlignmentState[] {
  return createAlignmentStates({
    wordBlocks: template.wordRanges.map((word) => splitRange(word, blockFrames)),
    getVector: ({ start, end }) => averageVectors(template.vectors.slice(start, end)),
    maxAdvance: computeMaxAdvance(template.wordRanges, learnerBlockCount),
    gapEntryCost: GAP_ENTRY_COST / blockFrames,
  });
}

/** However short the recording, a path through all the words must exist. */
function computeMaxAdvance(wordRanges: FrameRange[], learnerBlockCount: number): number {
  const blockCount = wordRanges.flatMap((word) => splitRange(word, BLOCK_FRAMES)).length;
  return Math.max(MAX_LOCAL_SPEED, Math.ceil((2 * blockCount) / learnerBlockCount));
}

function averageObservations(observations: Observation[]): Observation[] {
  return splitRange({ start: 0, end: observations.length }, BLOCK_FRAMES).map(({ start, end }) => {
    const block = observations.slice(start, end);
    return {
      vector: averageVectors(block.map((observation) => observation.vector)),
      gapCost: computeMean(block.map((observation) => observation.gapCost)),
    };
  });
}

function averageVectors(vectors: number[][]): number[] {
  return vectors.length === 1 ? vectors[0] : computeColumnMeans(vectors, vectors[0].length);
}

/** Splits a range evenly into blocks of at least `blockFrames` frames, or into one block. */
function splitRange({ start, end }: FrameRange, blockFrames: number): FrameRange[] {
  const count = Math.max(1, Math.floor((end - start) / blockFrames));
  const getEdge = (index: number): number => start + Math.round((index * (end - start)) / count);
  return createArray(count, (index) => ({ start: getEdge(index), end: getEdge(index + 1) }));
}
