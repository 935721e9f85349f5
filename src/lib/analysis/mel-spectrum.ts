import FFT from "fft.js";
import { ANALYSIS_SAMPLE_RATE, createFramer, type SampleSink } from "./frames";
import { clamp, computeDotProduct, convertPowerToDb, createArray } from "./math";

export const BAND_COUNT = 24;
/** 25 ms. */
const WINDOW_LENGTH = 400;
const FFT_SIZE = 512;
const LOWEST_HZ = 80;
const HIGHEST_HZ = 7_000;

export type SpectrumFrame = {
  /** The RMS level. A full-scale sine has -3 dBFS. */
  levelDbfs: number;
  /** The mean square of the signal in each mel band. */
  bandPowers: number[];
};

const LOWEST_MEL = convertHzToMel(LOWEST_HZ);
const MELS_PER_BAND = (convertHzToMel(HIGHEST_HZ) - LOWEST_MEL) / (BAND_COUNT + 1);

/** A Hann window with unit energy. */
const WINDOW = createArray(
  WINDOW_LENGTH,
  (index) => Math.sin((Math.PI * index) / WINDOW_LENGTH) ** 2 / Math.sqrt(0.375 * WINDOW_LENGTH),
);
const BAND_FILTERS = createArray(BAND_COUNT, createBandFilter);

/** Takes samples at the analysis rate and calls `onFrame` for each frame. */
export function createSpectrumExtractor(onFrame: (frame: SpectrumFrame) => void): SampleSink {
  const fft = new FFT(FFT_SIZE);
  const windowed = createArray(FFT_SIZE, () => 0);
  const spectrum = createArray(2 * FFT_SIZE, () => 0);
  const binPowers = createArray(FFT_SIZE / 2, () => 0);

  return createFramer(ANALYSIS_SAMPLE_RATE, WINDOW_LENGTH, (samples) => {
    const power = applyWindow(samples, WINDOW, windowed);
    fft.realTransform(spectrum, windowed);
    computeBinPowers(spectrum, binPowers);
    onFrame({
      levelDbfs: convertPowerToDb(power),
      bandPowers: BAND_FILTERS.map((filter) =>
        computeDotProduct(filter.weights, binPowers, filter.firstBin),
      ),
    });
  });
}

/** Multiplies every frequency by `factor`, as a shorter or longer vocal tract would. */
export function warpSpectra(spectra: number[][], factor: number): number[][] {
  const positions = createArray(BAND_COUNT, (band) =>
    clamp(convertHzToBand(convertBandToHz(band) / factor), 0, BAND_COUNT - 1),
  );
  const lowerBands = positions.map((position) => Math.min(Math.floor(position), BAND_COUNT - 2));
  return spectra.map((powers) => {
    const warped = powers.slice();
    for (let band = 0; band < BAND_COUNT; band++) {
      const lower = lowerBands[band];
      warped[band] =
        powers[lower] + (positions[band] - lower) * (powers[lower + 1] - powers[lower]);
    }
    return warped;
  });
}

/** Returns the energy of `output`. */
function applyWindow(samples: Float32Array, weights: number[], output: number[]): number {
  const sampleCount = samples.length;
  let energy = 0;
  for (let index = 0; index < sampleCount; index++) {
    const value = samples[index] * weights[index];
    output[index] = value;
    energy += value * value;
  }
  return energy;
}

function computeBinPowers(spectrum: number[], output: number[]): void {
  const binCount = output.length;
  for (let bin = 0; bin < binCount; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    output[bin] = real * real + imaginary * imaginary;
  }
}

function createBandFilter(band: number): { firstBin: number; weights: number[] } {
  const binHz = ANALYSIS_SAMPLE_RATE / FFT_SIZE;
  const firstBin = Math.ceil(convertBandToHz(band - 1) / binHz);
  const lastBin = Math.floor(convertBandToHz(band + 1) / binHz);
  const weights = createArray(lastBin - firstBin + 1, (index) => {
    const distance = Math.abs(convertHzToBand((firstBin + index) * binHz) - band);
    return (2 * Math.max(0, 1 - distance)) / FFT_SIZE;
  });
  return { firstBin, weights };
}

function convertHzToMel(frequencyHz: number): number {
  return 1127 * Math.log(1 + frequencyHz / 700);
}

function convertHzToBand(frequencyHz: number): number {
  return (convertHzToMel(frequencyHz) - LOWEST_MEL) / MELS_PER_BAND - 1;
}

function convertBandToHz(band: number): number {
  return 700 * (Math.exp((LOWEST_MEL + (band + 1) * MELS_PER_BAND) / 1127) - 1);
}
