import { computeCepstralVectors } from "./cepstra";
import { findUncertainSounds } from "./detached-sounds";
import type { DetectedSpeech } from "./detect-speech";
import type { Observation } from "./dtw";
import type { FrameFeatures } from "./frame-features";
import { findRuns, getOuterRange, shiftRanges, type FrameRange } from "./frames";
import { computeRamp } from "./math";

/**
 * The cost of leaving a frame out of the words. A frame costs about 0.4 in the right sound of the
 * reference and 1 in an unrelated one. So a breath or a cough is left out if it matches nothing,
 * and voice only if there is no other way.
 */
const LONG_SILENCE_COST = 0.05;
const SHORT_SILENCE_COST = 0.35;
const UNCERTAIN_SOUND_COST = 0.85;
const UNVOICED_SOUND_COST = 0.9;
const VOICED_SOUND_COST = 1.8;

/** Silence lies this far below the speech, or this close to the noise. Sound starts above it. */
const SILENCE_RANGE_DB = 29;
const SILENCE_NOISE_MARGIN_DB = 2;
const SILENCE_TO_SOUND_DB = 12;
/** The closure of a stop lasts up to this long at each end of a silence. */
const CLOSURE_FRAMES = 10;

/** The observations cover the speech and this many frames on each side. */
const MARGIN_FRAMES = 40;

/** Returns an observation for each frame in and around the speech, from `firstFrame` on. */
export function createObservations(
  features: FrameFeatures,
  speech: DetectedSpeech,
  floors: number[],
): { observations: Observation[]; firstFrame: number } {
  const uncertainSounds = findUncertainSounds(speech, features.periodicity);
  const { start, end } = getOuterRange([...speech.speechRanges, ...uncertainSounds]);
  const firstFrame = Math.max(0, start - MARGIN_FRAMES);
  const gapCosts = computeGapCosts(features.levelsDbfs, speech, uncertainSounds).slice(firstFrame);
  const vectors = computeCepstralVectors(
    features.spectra.slice(firstFrame, end + MARGIN_FRAMES),
    floors,
    shiftRanges(speech.speechRanges, -firstFrame),
  );
  return {
    observations: vectors.map((vector, index) => ({ vector, gapCost: gapCosts[index] })),
    firstFrame,
  };
}

function computeGapCosts(
  levelsDbfs: number[],
  speech: DetectedSpeech,
  uncertainSounds: FrameRange[],
): number[] {
  const silenceDbfs = Math.max(
    speech.speechDbfs - SILENCE_RANGE_DB,
    speech.noiseDbfs + SILENCE_NOISE_MARGIN_DB,
  );
  const costs = levelsDbfs.map((level, frame) => {
    const share = computeRamp(level, silenceDbfs, silenceDbfs + SILENCE_TO_SOUND_DB);
    const soundCost = speech.pitchHz[frame] > 0 ? VOICED_SOUND_COST : UNVOICED_SOUND_COST;
    return SHORT_SILENCE_COST + share * (soundCost - SHORT_SILENCE_COST);
  });
  for (const { start, end } of uncertainSounds) {
    for (let frame = start; frame < end; frame++) {
      costs[frame] = Math.min(costs[frame], UNCERTAIN_SOUND_COST);
    }
  }
  discountLongSilences(costs, [...speech.speechRanges, ...uncertainSounds]);
  return costs;
}

/** A sound outside `speechRanges`, such as the tap on Stop, counts as silence too. */
function discountLongSilences(costs: number[], speechRanges: FrameRange[]): void {
  const isSpeech = new Uint8Array(costs.length);
  for (const { start, end } of speechRanges) isSpeech.fill(1, start, end);
  const isSilent = (frame: number): boolean =>
    !isSpeech[frame] || costs[frame] <= SHORT_SILENCE_COST;
  for (const { start, end } of findRuns(costs.length, isSilent)) {
    const innerStart = start === 0 ? start : start + CLOSURE_FRAMES;
    const innerEnd = end === costs.length ? end : end - CLOSURE_FRAMES;
    if (innerEnd > innerStart) costs.fill(LONG_SILENCE_COST, innerStart, innerEnd);
  }
}
