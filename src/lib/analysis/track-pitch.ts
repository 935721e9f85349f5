import { createInputConditioner } from "./input-conditioner";
import { measureLevelRange } from "./levels";
import { computeMedian, convertSemitonesToHz } from "./math";
import type { PcmAudio } from "./pcm";
import {
  createPeriodicityExtractor,
  type PeriodicityFrame,
  type PitchCandidate,
} from "./periodicity";

/** Scores and costs are in the unit of a candidate's strength. */
const VOICING_THRESHOLD = 0.55;
const VOICING_CHANGE_COST = 0.3;
const JUMP_COST_PER_SEMITONE = 0.06;

/** A frame this close to the noise, or this far below the peak, needs more strength to be voiced. */
const NOISE_MARGIN_DB = 8;
const VOICED_RANGE_DB = 27;
const QUIET_COST_PER_DB = 0.05;

/** A speaker rarely leaves this distance from their median. Octave errors and other voices do. */
const REGISTER_RADIUS_SEMITONES = 7;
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
  const { noiseDbfs, peakDbfs } = measureLevelRange(frames.map((frame) => frame.levelDbfs));
  // A sustained vowel has no quiet frames, so its own level must not count as the noise.
  const noiseLimitDbfs = Math.min(noiseDbfs + NOISE_MARGIN_DB, peakDbfs - NOISE_MARGIN_DB);
  const quietDbfs = Math.max(noiseLimitDbfs, peakDbfs - VOICED_RANGE_DB);
  const register = estimateRegister(frames, peakDbfs);
  const backPointers: number[][] = [];
  let previous: PitchCandidate[] = [];
  let previousScores = [0];

  for (const { candidates, levelDbfs } of frames) {
    const scores: number[] = [];
    const pointers: number[] = [];
    for (let state = 0; state <= candidates.length; state++) {
      const candidate = state === UNVOICED_STATE ? null : candidates[state - 1];
      const best = findBestPredecessor(candidate, previous, previousScores);
      pointers.push(best.state);
      scores.push(
        best.score +
          (candidate
            ? candidate.strength - computeRegisterCost(candidate, register)
            : VOICING_THRESHOLD + QUIET_COST_PER_DB * Math.max(0, quietDbfs - levelDbfs)),
      );
    }
    backPointers.push(pointers);
    previous = candidates;
    previousScores = scores;
  }

  const path: PitchPath = [];
  let state = previousScores.indexOf(Math.max(...previousScores));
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
  const excess = Math.abs(candidate.semitones - register) - REGISTER_RADIUS_SEMITONES;
  return excess > 0 ? REGISTER_COST_PER_SEMITONE * excess : 0;
}
