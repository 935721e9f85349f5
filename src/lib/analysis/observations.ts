import { computeCepstralVectors } from "./cepstra";
import type { DetectedSpeech } from "./detect-speech";
import type { Observation } from "./dtw";
import type { FrameFeatures } from "./frame-features";
import { findRuns, type FrameRange } from "./frames";
import { computeRamp } from "./math";

/**
 * The cost of leaving a frame out of the words. A frame costs about 0.4 in the right sound of the
 * reference and 1 in an unrelated one. So a breath or a cough is left out if it matches nothing,
 * and voice only if there is no other way.
 */
const LONG_SILENCE_COST = 0.05;
const SHORT_SILENCE_COST = 0.35;
const UNVOICED_SOUND_COST = 0.9;
const VOICED_SOUND_COST = 1.3;

/** Silence lies this far below the speech, or this close to the noise. Sound starts above it. */
const SILENCE_RANGE_DB = 29;
const SILENCE_NOISE_MARGIN_DB = 2;
const SILENCE_TO_SOUND_DB = 12;
/** The closure of a stop lasts up to this long at each end of a silence. */
const CLOSURE_FRAMES = 10;

/** Returns an observation for each frame of `range`. */
export function createObservations(
  features: FrameFeatures,
  speech: DetectedSpeech,
  floors: number[],
  range: FrameRange,
): Observation[] {
  const gapCosts = computeGapCosts(features.levelsDbfs, speech);
  const vectors = computeCepstralVectors(
    features.spectra.slice(range.start, range.end),
    floors,
    speech.speechRanges.map(({ start, end }) => ({
      start: start - range.start,
      end: end - range.start,
    })),
  );
  return vectors.map((vector, index) => ({ vector, gapCost: gapCosts[range.start + index] }));
}

function computeGapCosts(levelsDbfs: number[], speech: DetectedSpeech): number[] {
  const silenceDbfs = Math.max(
    speech.speechDbfs - SILENCE_RANGE_DB,
    speech.noiseDbfs + SILENCE_NOISE_MARGIN_DB,
  );
  const soundShares = levelsDbfs.map((level) =>
    computeRamp(level, silenceDbfs, silenceDbfs + SILENCE_TO_SOUND_DB),
  );
  const costs = soundShares.map((share, frame) => {
    const soundCost = speech.pitchHz[frame] > 0 ? VOICED_SOUND_COST : UNVOICED_SOUND_COST;
    return SHORT_SILENCE_COST + share * (soundCost - SHORT_SILENCE_COST);
  });
  // A sound far from any vowel, such as the tap on Stop, counts as silence.
  const isSpeech = new Uint8Array(costs.length);
  for (const { start, end } of speech.speechRanges) isSpeech.fill(1, start, end);
  const silences = findRuns(costs.length, (frame) => !isSpeech[frame] || soundShares[frame] === 0);
  for (const { start, end } of silences) {
    const innerStart = start === 0 ? start : start + CLOSURE_FRAMES;
    const innerEnd = end === costs.length ? end : end - CLOSURE_FRAMES;
    if (innerEnd > innerStart) costs.fill(LONG_SILENCE_COST, innerStart, innerEnd);
  }
  return costs;
}
