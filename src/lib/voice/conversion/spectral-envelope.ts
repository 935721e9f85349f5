import { clamp, convertDbToAmplitude, createArray } from "@/src/lib/analysis/math";
import type { Spectrum } from "./short-time-transform";
import { multiplyByMatrix } from "./vectors";

export const BAND_COUNT = 48;
const LOWEST_BAND_HZ = 60;
/** Recordings are 16 kHz, and anti-aliasing filters attenuate what lies above this. */
const HIGHEST_BAND_HZ = 7600;
/** The mel scale is linear below this frequency and logarithmic above it. */
const MEL_CORNER_HZ = 700;
const LOG_BAND_STEP =
  Math.log((MEL_CORNER_HZ + HIGHEST_BAND_HZ) / (MEL_CORNER_HZ + LOWEST_BAND_HZ)) / (BAND_COUNT - 1);

export const BAND_CENTRES_HZ = createArray(
  BAND_COUNT,
  (band) => (MEL_CORNER_HZ + LOWEST_BAND_HZ) * Math.exp(band * LOG_BAND_STEP) - MEL_CORNER_HZ,
);

/** The orthonormal DCT-II, so distances between cepstra equal those between band levels. */
const DCT_ROWS = createArray(BAND_COUNT, (order) =>
  createArray(
    BAND_COUNT,
    (band) =>
      Math.sqrt((order === 0 ? 1 : 2) / BAND_COUNT) *
      Math.cos((Math.PI * order * (band + 0.5)) / BAND_COUNT),
  ),
);
const INVERSE_DCT_ROWS = createArray(BAND_COUNT, (band) => DCT_ROWS.map((row) => row[band]));

/**
 * Returns the mean power of each band. A band is widened to `pitchHz` and centred no lower than it,
 * so that it always holds one harmonic and the result describes the vocal tract, not the pitch.
 */
export function measureBandPowers(spectrum: Spectrum, binHz: number, pitchHz: number): number[] {
  const cumulativePowers = accumulatePowers(spectrum);
  const maxPosition = cumulativePowers.length - 1;
  return BAND_CENTRES_HZ.map((bandHz) => {
    const spacingHz = (MEL_CORNER_HZ + bandHz) * LOG_BAND_STEP;
    const radius = (spacingHz > pitchHz ? spacingHz : pitchHz) / binHz / 2;
    const centre = (bandHz > pitchHz ? bandHz : pitchHz) / binHz + 0.5;
    const upperSum = interpolateAt(cumulativePowers, clamp(centre + radius, 0, maxPosition));
    const lowerSum = interpolateAt(cumulativePowers, clamp(centre - radius, 0, maxPosition));
    return (upperSum - lowerSum) / (2 * radius);
  });
}

export function convertLevelsToCepstrum(levelsDb: number[]): number[] {
  return multiplyByMatrix(DCT_ROWS, levelsDb);
}

export function convertCepstrumToLevels(cepstrum: number[]): number[] {
  return multiplyByMatrix(INVERSE_DCT_ROWS, cepstrum);
}

/**
 * Returns a function from gains in dB to one amplitude gain for each bin. It takes one gain for
 * each band and a last one for all higher frequencies.
 */
export function createGainInterpolator(
  binCount: number,
  binHz: number,
): (gainsDb: number[]) => number[] {
  const positions = createArray(binCount, (bin) => {
    const ratio = (MEL_CORNER_HZ + bin * binHz) / (MEL_CORNER_HZ + LOWEST_BAND_HZ);
    return clamp(Math.log(ratio) / LOG_BAND_STEP, 0, BAND_COUNT);
  });
  return (gainsDb) => {
    const amplitudes = gainsDb.map(convertDbToAmplitude);
    const gains = positions.slice();
    for (let bin = 0; bin < binCount; bin++) gains[bin] = interpolateAt(amplitudes, gains[bin]);
    return gains;
  };
}

/** Element `i` is the power of the bins below `i`. */
function accumulatePowers(spectrum: Spectrum): number[] {
  const binCount = spectrum.length / 2;
  const sums = new Array<number>(binCount + 1);
  let sum = (sums[0] = 0);
  for (let bin = 0; bin < binCount; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    sums[bin + 1] = sum += real * real + imaginary * imaginary;
  }
  return sums;
}

function interpolateAt(values: number[], position: number): number {
  const index = position | 0;
  const lower = values[index];
  return index === position ? lower : lower + (position - index) * (values[index + 1] - lower);
}
