import { computeCepstralVectors } from "./cepstra";
import type { DetectedSpeech } from "./detect-speech";
import {
  computeCostRows,
  createStates,
  findCheapestPath,
  type CostRow,
  type Observations,
  type State,
  type StatePath,
} from "./dtw";
import type { FrameFeatures } from "./frame-features";
import { countFrames, type FrameRange } from "./frames";
import { clamp, computeColumnMeans, computeMean, createArray } from "./math";
import type { Reference } from "./reference";
import { computeMatchedFloors, measureSpectralProfile } from "./spectral-profile";

const MARGIN_FRAMES = 30;
const COARSE_FRAMES = 3;
const BAND_RADIUS = 3;
const BAND_STATES = 6;
const MAX_STEP = 3;
const GAP_ENTRY_COST = 1.5;
const SILENCE_COST = 0.25;
const FILLER_COST = 0.9;
const QUIET_RANGE_DB = 25;
const QUIET_NOISE_MARGIN_DB = 6;
const GAP_RAMP_DB = 12;
const GAP_RAMP_OFFSET = 0.3;

export type Alignment = {
  /** The reference frame that each learner frame matches; null in a gap and outside the sentence. */
  referenceFrames: (number | null)[];
  /** The learner's frames for each word. */
  wordRanges: FrameRange[];
  coarse: CoarseAlignment;
  quietDbfs: number;
  fine: any;
};

export type CoarseAlignment = { states: State[]; rows: CostRow[]; path: StatePath };

export function alignRecording(
  features: FrameFeatures,
  speech: DetectedSpeech,
  reference: Reference,
): Alignment {
  const { speechRanges } = speech;
  const start = Math.max(0, speechRanges[0].start - MARGIN_FRAMES);
  const end = speechRanges[speechRanges.length - 1].end + MARGIN_FRAMES;
  const profile = measureSpectralProfile(features, speech);
  const quietDbfs = Math.max(
    speech.speechDbfs - QUIET_RANGE_DB,
    speech.noiseDbfs + QUIET_NOISE_MARGIN_DB,
  );
  const observations: Observations = {
    vectors: computeCepstralVectors(
      features.spectra.slice(start, end),
      computeMatchedFloors(profile, profile.speechPowers).learnerFloors,
      speechRanges.map((range) => ({ start: range.start - start, end: range.end - start })),
    ),
    gapCosts: features.levelsDbfs
      .slice(start, end)
      .map(
        (level) =>
          SILENCE_COST +
          (FILLER_COST - SILENCE_COST) *
            clamp((level - quietDbfs) / GAP_RAMP_DB + GAP_RAMP_OFFSET, 0, 1),
      ),
  };
  const blocks = splitRange({ start: 0, end: observations.vectors.length });
  const coarseObservations = {
    vectors: blocks.map((block) => averageVectors(observations.vectors, block)),
    gapCosts: blocks.map((block) =>
      computeMean(observations.gapCosts.slice(block.start, block.end)),
    ),
  };
  const wordBlocks = reference.wordRanges.map(splitRange);
  const maxStep = Math.max(MAX_STEP, Math.ceil((2 * wordBlocks.flat().length) / blocks.length));
  const candidates = reference.voices.map(({ spectra, speechPowers }) => {
    const floors = computeMatchedFloors(profile, speechPowers).referenceFloors;
    const vectors = computeCepstralVectors(spectra, floors, reference.wordRanges);
    const states = createStates(
      wordBlocks.map((word) =>
        word.map((block) => ({
          vector: averageVectors(vectors, block),
          referenceFrame: block.start,
        })),
      ),
      maxStep,
      GAP_ENTRY_COST / COARSE_FRAMES,
    );
    const rows = computeCostRows(coarseObservations, states, () => ({
      start: 0,
      end: states.length,
    }));
    return { vectors, states, rows, path: findCheapestPath(rows, states) };
  });
  const coarse = candidates.reduce((a, b) => (b.path.cost < a.path.cost ? b : a));
  const states = createStates(
    reference.wordRanges.map((word) =>
      createArray(word.end - word.start, (index) => ({
        vector: coarse.vectors[word.start + index],
        referenceFrame: word.start + index,
      })),
    ),
    maxStep,
    GAP_ENTRY_COST,
  );
  const firstState: number[] = [];
  states.forEach((s, i) => {
    firstState[s.referenceFrame] ??= i;
  });
  const centres = coarse.path.stateIndexes.map((i) => firstState[coarse.states[i].referenceFrame]);
  const rows = computeCostRows(observations, states, (frame) => {
    const block = Math.floor((frame * blocks.length) / observations.vectors.length);
    return {
      start: Math.max(0, (centres[block - BAND_RADIUS] ?? 0) - BAND_STATES),
      end: Math.min(
        states.length,
        (centres[block + BAND_RADIUS] ?? Infinity) + COARSE_FRAMES + BAND_STATES,
      ),
    };
  });
  const { stateIndexes } = findCheapestPath(rows, states);
  const path = stateIndexes.map((index) => states[index]);
  const referenceFrames = features.levelsDbfs.map((_, frame) =>
    path[frame - start]?.vector ? path[frame - start].referenceFrame : null,
  );
  let frame = 0;
  const wordRanges = reference.wordRanges.map((_, wordIndex) => {
    while (path[frame]?.wordIndex === wordIndex && !path[frame].vector) frame++;
    const wordStart = frame;
    while (path[frame]?.wordIndex === wordIndex) frame++;
    return { start: start + wordStart, end: start + frame };
  });
  return {
    referenceFrames,
    wordRanges,
    coarse,
    quietDbfs,
    fine: {
      warp: candidates.indexOf(coarse),
      start,
      costs: stateIndexes.map((s, i) => rows[i].costs[s - rows[i].start]),
      vectors: observations.vectors,
      referenceVectors: coarse.vectors,
    },
  };
}

function splitRange({ start, end }: FrameRange): FrameRange[] {
  const count = Math.max(1, Math.floor((end - start) / COARSE_FRAMES));
  const getEdge = (index: number): number => start + Math.round((index * (end - start)) / count);
  return createArray(count, (index) => ({ start: getEdge(index), end: getEdge(index + 1) }));
}

function averageVectors(vectors: number[][], { start, end }: FrameRange): number[] {
  return computeColumnMeans(vectors.slice(start, end), vectors[start].length);
}
