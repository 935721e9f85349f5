import type { DetectedSpeech } from "./detect-speech";
import type { FrameFeatures } from "./frame-features";
import { selectFrames } from "./frames";
import { DIGITAL_SILENCE_DBFS } from "./levels";
import { computeColumnMeans, computeMedian, convertDbToPower, createArray } from "./math";
import { BAND_COUNT } from "./mel-spectrum";

/** Frames within this distance of the noise level show the noise's spectrum. */
const NOISE_FRAME_MARGIN_DB = 4;
/** Detail this far below a band's mean speech power tells of the room, not of the words. */
const BAND_RANGE_DB = 30;
/** A band this far below the speech level is empty, as above a Bluetooth headset's bandwidth. */
const EMPTY_BAND_DB = 60;
/** Adding this share of the noise's power as a constant flattens the noise's own fluctuation. */
const NOISE_FLATTENING = 0.6;
/** The lowest speech power assumed in a band, as a share of the noise's. */
const MIN_BAND_SNR = 0.1;

/**
 * Powers to add to each mel band so that the learner's recording and the reference have the same
 * signal-to-noise ratio there. What noise or a narrow channel hides in one is then hidden in both.
 */
export type NoiseMask = {
  learnerFloors: number[];
  /** For the reference, as a share of its mean speech power in the band. */
  relativeFloors: number[];
};

export function measureNoiseMask(features: FrameFeatures, speech: DetectedSpeech): NoiseMask {
  const noisePowers = measureNoisePowers(features, speech);
  const speechSpectra = selectFrames(features.spectra, speech.speechRanges);
  const speechPowers = computeColumnMeans(speechSpectra, BAND_COUNT).map((power, band) =>
    Math.max(power - noisePowers[band], MIN_BAND_SNR * noisePowers[band]),
  );
  const learnerFloors = speechPowers.map((power, band) =>
    Math.max(power * convertDbToPower(-BAND_RANGE_DB), NOISE_FLATTENING * noisePowers[band]),
  );
  return {
    learnerFloors,
    relativeFloors: learnerFloors.map(
      (floor, band) => (floor + noisePowers[band]) / speechPowers[band],
    ),
  };
}

function measureNoisePowers(
  { spectra, levelsDbfs }: FrameFeatures,
  { speechDbfs, noiseDbfs }: DetectedSpeech,
): number[] {
  const noiseSpectra = spectra.filter((_, frame) => {
    const level = levelsDbfs[frame];
    return level > DIGITAL_SILENCE_DBFS && level < noiseDbfs + NOISE_FRAME_MARGIN_DB;
  });
  const minPower = convertDbToPower(speechDbfs - EMPTY_BAND_DB);
  // The median ignores the weak fricatives among these frames.
  return createArray(
    BAND_COUNT,
    (band) => minPower + computeMedian(noiseSpectra.map((powers) => powers[band])),
  );
}
