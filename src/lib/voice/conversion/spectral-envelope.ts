import FFT from "fft.js";
import { convertPowerToDb } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";

export const FRAME_SECONDS = 0.01;
export const BAND_COUNT = 48;
/** Holds two periods of a 63 Hz voice. */
const WINDOW_SECONDS = 0.032;
const MIN_BAND_HZ = 80;
/** Recordings are 16 kHz, and anti-aliasing filters attenuate what lies above this. */
const MAX_BAND_HZ = 7400;

/** The position of `frequencyHz` on the mel-spaced band axis, where band centres are integers. */
export function convertHzToBand(frequencyHz: number): number {
  const range = Math.log((700 + MAX_BAND_HZ) / (700 + MIN_BAND_HZ));
  return ((BAND_COUNT - 1) * Math.log((700 + frequencyHz) / (700 + MIN_BAND_HZ))) / range;
}

export type SpectrumAnalyzer = {
  fft: FFT;
  taper: number[];
  frameCount: number;
  getStartIndex(frameIndex: number): number;
  computeSpectrum(frameIndex: number): number[];
  computeEnvelope(spectrum: number[]): number[];
};

export function createSpectrumAnalyzer({ samples, sampleRate }: PcmAudio): SpectrumAnalyzer {
  const length = Math.round(WINDOW_SECONDS * sampleRate);
  const fft = new FFT(2 ** Math.ceil(Math.log2(length)));
  const taper = Array.from({ length }, (_, index) => Math.sin((Math.PI * index) / length) ** 2);
  const input = new Array<number>(fft.size).fill(0);
  const getStartIndex = (frameIndex: number): number =>
    Math.round(frameIndex * FRAME_SECONDS * sampleRate - length / 2);
  return {
    fft,
    taper,
    frameCount: Math.ceil(samples.length / sampleRate / FRAME_SECONDS) + 1,
    getStartIndex,
    computeSpectrum(frameIndex) {
      const startIndex = getStartIndex(frameIndex);
      taper.forEach((gain, index) => (input[index] = gain * (samples[startIndex + index] ?? 0)));
      const spectrum = fft.createComplexArray() as number[];
      fft.realTransform(spectrum, input);
      return spectrum;
    },
    computeEnvelope(spectrum) {
      const powers = new Array<number>(BAND_COUNT).fill(0);
      for (let bin = 0; bin < fft.size / 2; bin++) {
        const band = Math.round(convertHzToBand((bin * sampleRate) / fft.size));
        if (band in powers) powers[band] += spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
      }
      return powers.map((power) => convertPowerToDb(power / length / fft.size));
    },
  };
}
