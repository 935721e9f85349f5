import { createInputConditioner } from "./input-conditioner";
import { measureLevelRange } from "./levels";
import { computeMedian, convertSemitonesToHz, findMaxIndex } from "./math";
import type { PcmAudio } from "./pcm";
import {
  createPeriodicityExtractor,
  type PeriodicityFrame,
  type PitchCandidate,
} from "./periodicity";
import { computeVoicingThresholds } from "./voicing-threshold";

/** Scores and costs are in the unit of a candidate's strength. */
const VOICING_CHANGE_COST = 0.3;
const JUMP_COST_PER_SEMITONE = 0.06;

/** A speaker rarely leaves this range around their median. Octave errors and other voices do. */
const REGISTER_BELOW_SEMITONES = 8;
const REGISTER_ABOVE_SEMITONES = 11;
const REGISTER_COST_PER_SEMITONE = 0.03;
/** The frames that set the register are this periodic and this close to the peak level. */
const CONFIDENT_STRENGTH = 0.7;
const CONFIDENT_RANGE_DB = 15;

const UNVOICED_STATE = 0;

/** Returns the pitch in Hz each 10 ms from 0. Unvoiced frames are 0. */
export function trackPitch(audio: PcmAudio): Float32Array {
  const frames: PeriodicityFrame[] = [];
  const conditioner = createInputConditioner();
  const extractor = createPeriodicityExtractor((frame) => frames.push(frame));
  extractor.appendSamples(conditioner.conditionBuffer(audio));
  extractor.appendSamples(conditioner.flushSamples());
  extractor.flushSamples();
  return convertPitchPathToHz(findPitchPath(frames));
}

/** The chosen candidate of each frame; null is unvoiced. */
export type PitchPath = (PitchCandidate | null)[];

export function convertPitchPathToHz(path: PitchPath): Float32Array {
  return new Float32Array(path.map((pitch) => (pitch ? convertSemitonesToHz(pitch.semitones) : 0)));
}

/** Viterbi search. In each frame, state 0 is unvoiced and state `i` is candidate `i - 1`. */
export function findPitchPath(frames: PeriodicityFrame[]): PitchPath {
  const levelRange = measureLevelRange(frames.map((frame) => frame.levelDbfs));
  const voicingThresholds = computeVoicingThresholds(frames, levelRange);
  const register = estimateRegister(frames, levelRange.peakDbfs);
  const backPointers: number[][] = [];
  let previous: PitchCandidate[] = [];
  let previousScores = [0];

  frames.forEach(({ candidates }, frame) => {
    const steps = [null, ...candidates].map((candidate) => {
      const step = findBestPredecessor(candidate, previous, previousScores);
      step.score += candidate
        ? candidate.strength - computeRegisterCost(candidate, register)
        : voicingThresholds[frame];
      return step;
    });
    backPointers.push(steps.map((step) => step.state));
    previous = candidates;
    previousScores = steps.map((step) => step.score);
  });

  const path: PitchPath = [];
  let state = findMaxIndex(previousScores);
  for (let frame = frames.length - 1; frame >= 0; frame--) {
    path.push(state === UNVOICED_STATE ? null : frames[frame].candidates[state - 1]);
    state = backPointers[frame][state];
  }
  return path.reverse();
}

function findBestPredecessor(
  candidate: PitchCandidate | null,
  previous: PitchCandidate[],
  previousScores: number[],
): { state: number; score: number } {
  let bestState = UNVOICED_STATE;
  let bestScore = previousScores[UNVOICED_STATE] - (candidate ? VOICING_CHANGE_COST : 0);
  for (let state = 1; state <= previous.length; state++) {
    const cost = candidate
      ? JUMP_COST_PER_SEMITONE * Math.abs(candidate.semitones - previous[state - 1].semitones)
      : VOICING_CHANGE_COST;
    if (previousScores[state] - cost > bestScore) {
      bestScore = previousScores[state] - cost;
      bestState = state;
    }
  }
  return { state: bestState, score: bestScore };
}

/** Returns the speaker's median pitch in semitones, or null if no frame is clearly voiced. */
function estimateRegister(frames: PeriodicityFrame[], peakDbfs: number): number | null {
  const semitones = frames
    .filter((frame) => frame.levelDbfs > peakDbfs - CONFIDENT_RANGE_DB)
    .filter((frame) => frame.candidates[0]?.strength > CONFIDENT_STRENGTH)
    .map((frame) => frame.candidates[0].semitones);
  return semitones.length > 0 ? computeMedian(semitones) : null;
}

function computeRegisterCost(candidate: PitchCandidate, register: number | null): number {
  if (register === null) return 0;
  const offset = candidate.semitones - register;
  const excess = Math.max(offset - REGISTER_ABOVE_SEMITONES, -offset - REGISTER_BELOW_SEMITONES);
  return excess > 0 ? REGISTER_COST_PER_SEMITONE * excess : 0;
}
