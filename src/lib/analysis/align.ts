import { createAlignmentStates, type AlignmentState } from "./alignment-states";
import { computeCepstralVectors } from "./cepstra";
import { computeMedianPitchHz } from "./contour";
import type { DetectedSpeech } from "./detect-speech";
import {
  computeCostRow,
  findCheapestPath,
  type CostRow,
  type Observation,
  type StatePath,
} from "./dtw";
import type { FrameFeatures } from "./frame-features";
import { getOuterRange, selectFrames, type FrameRange } from "./frames";
import { clamp, computeColumnMeans, computeMean, createArray } from "./math";
import { BAND_COUNT, warpSpectra } from "./mel-spectrum";
import { measureNoiseMask, type NoiseMask } from "./noise-mask";
import { createObservations } from "./observations";
import type { Reference } from "./reference";

/** The search covers the detected speech and this many frames on each side. */
const MARGIN_FRAMES = 40;
/** The first pass compares every block of this many frames with every other. */
const BLOCK_FRAMES = 3;
/** The second pass compares single frames within this distance of the first pass's path. */
const BAND_RADIUS_BLOCKS = 3;
const BAND_RADIUS_STATES = 16;
/** A learner may say any part this many times as fast as the reference. */
const MAX_LOCAL_SPEED = 3;
/** Opening a gap between two words costs as much as one frame in an unrelated sound. */
const GAP_ENTRY_COST = 1;
/** Across men, women and children, formants rise with about the fourth root of the pitch. */
const WARP_EXPONENT = 0.25;
const MAX_WARP = 1.16;

export type Alignment = {
  /** The reference frame that each learner frame matches; null between and around the words. */
  referenceFrames: (number | null)[];
  /** The learner's frames for each word. */
  wordRanges: FrameRange[];
  blockAlignment: BlockAlignment;
};

export type BlockAlignment = { states: AlignmentState[]; rows: CostRow[]; path: StatePath };

type Template = { vectors: number[][]; wordRanges: FrameRange[]; maxAdvance: number };

/** Aligns a recording that has speech with the reference, by the sounds alone. */
export function alignRecording(
  features: FrameFeatures,
  speech: DetectedSpeech,
  reference: Reference,
): Alignment {
  const { start, end } = getOuterRange(speech.speechRanges);
  const range = { start: Math.max(0, start - MARGIN_FRAMES), end: end + MARGIN_FRAMES };
  const mask = measureNoiseMask(features, speech);
  const observations = createObservations(features, speech, mask.learnerFloors, range);
  const blocks = averageObservations(observations);
  const template = {
    vectors: computeReferenceVectors(reference, computeMedianPitchHz(speech.pitchHz), mask),
    wordRanges: reference.wordRanges,
    maxAdvance: computeMaxAdvance(reference.wordRanges, blocks.length),
  };

  const blockAlignment = alignBlocks(blocks, template);
  const path = alignFrames(observations, template, blockAlignment);
  const referenceFrames = features.levelsDbfs.map((): number | null => null);
  path.forEach((state, index) => {
    if (state.vector) referenceFrames[range.start + index] = state.referenceFrame;
  });
  return {
    referenceFrames,
    wordRanges: findWordRanges(path, reference.wordRanges.length, range.start),
    blockAlignment,
  };
}

/** Gives the reference the learner's vocal tract length and the learner's noise. */
function computeReferenceVectors(
  reference: Reference,
  pitchHz: number,
  mask: NoiseMask,
): number[][] {
  const warp = clamp((pitchHz / reference.medianPitchHz) ** WARP_EXPONENT, 1 / MAX_WARP, MAX_WARP);
  const spectra = warpSpectra(reference.spectra, warp);
  const floors = computeColumnMeans(selectFrames(spectra, reference.wordRanges), BAND_COUNT).map(
    (power, band) => power * mask.relativeFloors[band],
  );
  return computeCepstralVectors(spectra, floors, reference.wordRanges);
}

/** However short the recording, a path through all the words must exist. */
function computeMaxAdvance(wordRanges: FrameRange[], learnerBlockCount: number): number {
  const blockCount = wordRanges.flatMap((word) => splitRange(word, BLOCK_FRAMES)).length;
  return Math.max(MAX_LOCAL_SPEED, Math.ceil((2 * blockCount) / learnerBlockCount));
}

function alignBlocks(blocks: Observation[], template: Template): BlockAlignment {
  const states = createStates(template, BLOCK_FRAMES);
  const rows = blocks.map((block) => computeCostRow(block, states));
  return { states, rows, path: findCheapestPath(rows, states) };
}

/** Returns the state of each observation. */
function alignFrames(
  observations: Observation[],
  template: Template,
  { path: blockPath, states: blockStates }: BlockAlignment,
): AlignmentState[] {
  const states = createStates(template, 1);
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
  return findCheapestPath(rows, states).stateIndexes.map((index) => states[index]);
}

function createStates(template: Template, blockFrames: number): AlignmentState[] {
  return createAlignmentStates({
    wordBlocks: template.wordRanges.map((word) => splitRange(word, blockFrames)),
    getVector: ({ start, end }) => averageVectors(template.vectors.slice(start, end)),
    maxAdvance: template.maxAdvance,
    gapEntryCost: GAP_ENTRY_COST / blockFrames,
  });
}

function findWordRanges(path: AlignmentState[], wordCount: number, offset: number): FrameRange[] {
  let index = 0;
  return createArray(wordCount, (wordIndex) => {
    while (path[index]?.wordIndex === wordIndex && path[index].vector === null) index++;
    const start = offset + index;
    while (path[index]?.wordIndex === wordIndex) index++;
    return { start, end: offset + index };
  });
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
