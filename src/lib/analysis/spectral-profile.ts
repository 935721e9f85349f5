import type { DetectedSpeech } from "./detect-speech";
import type { FrameFeatures } from "./frame-features";
import { selectFrames } from "./frames";
import { DIGITAL_SILENCE_DBFS } from "./levels";
import { computeColumnMeans, convertDbToPower } from "./math";
import { BAND_COUNT } from "./mel-spectrum";

/** Frames within this distance of the noise level show the noise's spectrum. */
const NOISE_FRAME_MARGIN_DB = 4;
/** Detail this far below a band's mean speech power is the room and the microphone. */
const BAND_RANGE_DB = 25;
/** A band this far below the speech level is empty, as above a Bluetooth headset's bandwidth. */
const EMPTY_BAND_DB = 60;
const NOISE_MASK = 1;

/** The mean power in each mel band. All values are positive. */
export type SpectralProfile = { speechPowers: number[]; noisePowers: number[] };

export function measureSpectralProfile(
  { spectra, levelsDbfs }: FrameFeatures,
  { speechRanges, speechDbfs, noiseDbfs, pitchHz }: DetectedSpeech,
): SpectralProfile {
  const noiseSpectra = spectra.filter((_, frame) => {
    const level = levelsDbfs[frame];
    return level > DIGITAL_SILENCE_DBFS && level < noiseDbfs + NOISE_FRAME_MARGIN_DB;
  });
  const minPower = convertDbToPower(speechDbfs - EMPTY_BAND_DB);
  const noisePowers = computeColumnMeans(
    noiseSpectra.map((s) => s.map((p) => Math.log(p + minPower))),
    BAND_COUNT,
  ).map((v) => 1.3 * Math.exp(v));
  const speechPowers = computeColumnMeans(selectFrames(spectra, speechRanges), BAND_COUNT).map(
    (power, band) => Math.max(power - noisePowers[band], 0.1 * noisePowers[band]),
  );
  return { speechPowers, noisePowers };
}

/**
 * Returns the powers to add to each recording's bands so that both have the same signal-to-noise
 * ratio in every band. What the noise hides in the learner's is then hidden in the reference too.
 */
export function computeMatchedFloors(
  learner: SpectralProfile,
  referencePowers: number[],
): { learnerFloors: number[]; referenceFloors: number[] } {
  const learnerFloors = learner.speechPowers.map((power, band) =>
    Math.max(power * convertDbToPower(-BAND_RANGE_DB), NOISE_MASK * learner.noisePowers[band]),
  );
  const referenceFloors = referencePowers.map(
    (power, band) =>
      (power * (learnerFloors[band] + learner.noisePowers[band])) / learner.speechPowers[band],
  );
  return { learnerFloors, referenceFloors };
}
