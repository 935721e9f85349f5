import FFT from "fft.js";
import { ANALYSIS_SAMPLE_RATE, createFramer, type SampleSink } from "./frames";
import { clamp, computeDotProduct, convertPowerToDb, createArray } from "./math";

export const BAND_COUNT = 24;
/** 25 ms. */
const WINDOW_LENGTH = 400;
const FFT_SIZE = 512;
const LOWEST_HZ = 80;
/** Resampling filters differ above this frequency, and the scores must not. */
const HIGHEST_HZ = 6_500;
const BIN_HZ = ANALYSIS_SAMPLE_RATE / FFT_SIZE;

type SpectrumFrame = {
  /** The RMS level below `HIGHEST_HZ`. A full-scale sine has -3 dBFS. */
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
  const binPowers = createArray(HIGHEST_HZ / BIN_HZ + 1, () => 0);

  return createFramer(ANALYSIS_SAMPLE_RATE, WINDOW_LENGTH, (samples) => {
    applyWindow(samples, WINDOW, windowed);
    fft.realTransform(spectrum, windowed);
    const power = computeBinPowers(spectrum, binPowers);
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

function applyWindow(samples: Float32Array, weights: number[], output: number[]): void {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) output[index] = samples[index] * weights[index];
}

/** Fills `output` with the one-sided power spectrum and returns its sum. */
function computeBinPowers(spectrum: number[], output: number[]): number {
  const binCount = output.length;
  const scale = 2 / FFT_SIZE;
  let totalPower = 0;
  for (let bin = 0; bin < binCount; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    const power = scale * (real * real + imaginary * imaginary);
    output[bin] = power;
    totalPower += power;
  }
  return totalPower;
}

function createBandFilter(band: number): { firstBin: number; weights: number[] } {
  const firstBin = Math.ceil(convertBandToHz(band - 1) / BIN_HZ);
  const lastBin = Math.floor(convertBandToHz(band + 1) / BIN_HZ);
  const weights = createArray(lastBin - firstBin + 1, (index) => {
    const distance = Math.abs(convertHzToBand((firstBin + index) * BIN_HZ) - band);
    return Math.max(0, 1 - distance);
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
