import FFT from "fft.js";
import { createArray } from "@/src/lib/analysis/math";
import { getDurationSeconds, type PcmAudio } from "@/src/lib/analysis/pcm";

/** Frame `i` is centred at `i * FRAME_SECONDS`. This is also the step of the decoder's F0. */
export const FRAME_SECONDS = 0.0125;
/** Holds two periods of a 63 Hz voice. */
const WINDOW_SECONDS = 0.032;

/** Interleaved real and imaginary parts, from 0 Hz to the Nyquist frequency. */
export type Spectrum = number[];

export interface ShortTimeTransform {
  frameCount: number;
  binCount: number;
  binHz: number;
  computeSpectrum(frame: number): Spectrum;
  /** Overlap-adds `spectrum`, scaled by one amplitude gain for each bin, to `output`. */
  addFilteredFrame(output: Float32Array, frame: number, spectrum: Spectrum, gains: number[]): void;
}

/** Adding every frame with unit gains reproduces `audio`, but for a slight fade over 4 ms at each end. */
export function createShortTimeTransform(audio: PcmAudio): ShortTimeTransform {
  const { samples, sampleRate } = audio;
  const hopLength = Math.round(FRAME_SECONDS * sampleRate);
  const windowLength = 2 * Math.round((WINDOW_SECONDS * sampleRate) / 2);
  const fft = new FFT(2 ** Math.ceil(Math.log2(windowLength)));
  const binCount = fft.size / 2 + 1;
  const taper = createArray(
    windowLength,
    (index) => Math.sin((Math.PI * index) / windowLength) ** 2,
  );
  const inverseTaper = createInverseTaper(taper, hopLength, fft.size);
  const fftInput = createArray(fft.size, () => 0);
  const fftOutput = createArray(2 * fft.size, () => 0);

  function getStartIndex(frame: number): number {
    return Math.round(frame * FRAME_SECONDS * sampleRate) - windowLength / 2;
  }

  return {
    frameCount: Math.ceil(getDurationSeconds(audio) / FRAME_SECONDS) + 1,
    binCount,
    binHz: sampleRate / fft.size,
    computeSpectrum(frame) {
      readWindow(samples, getStartIndex(frame), taper, fftInput);
      fft.realTransform(fftOutput, fftInput);
      return fftOutput.slice(0, 2 * binCount);
    },
    // fft.js has no real inverse, and its complex one takes twice as long. The Hartley transform,
    // which is the real minus the imaginary part of the Fourier transform, is its own inverse.
    addFilteredFrame(output, frame, spectrum, gains) {
      writeHartleySpectrum(spectrum, gains, fftInput);
      fft.realTransform(fftOutput, fftInput);
      addHartleyWindow(fftOutput, inverseTaper, output, getStartIndex(frame));
    },
  };
}

/** The synthesis window whose overlapped products with `taper` sum to 1 / `fftSize`. */
function createInverseTaper(taper: number[], hopLength: number, fftSize: number): number[] {
  const overlapSums = createArray(hopLength, () => 0);
  taper.forEach((value, index) => (overlapSums[index % hopLength] += value * value));
  return taper.map((value, index) => value / overlapSums[index % hopLength] / fftSize);
}

function readWindow(
  samples: Float32Array,
  startIndex: number,
  taper: number[],
  output: number[],
): void {
  const firstIndex = Math.max(0, -startIndex);
  const endIndex = Math.min(taper.length, samples.length - startIndex);
  const fftSize = output.length;
  for (let index = 0; index < fftSize; index++) {
    output[index] =
      index >= firstIndex && index < endIndex ? taper[index] * samples[startIndex + index] : 0;
  }
}

function writeHartleySpectrum(spectrum: Spectrum, gains: number[], output: number[]): void {
  const fftSize = output.length;
  output[0] = gains[0] * spectrum[0];
  for (let bin = 1; 2 * bin <= fftSize; bin++) {
    const gain = gains[bin];
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    output[bin] = gain * (real - imaginary);
    output[fftSize - bin] = gain * (real + imaginary);
  }
}

/** `realTransform` computes only the lower half of `transform`; the upper half is its conjugate. */
function addHartleyWindow(
  transform: number[],
  taper: number[],
  output: Float32Array,
  startIndex: number,
): void {
  const fftSize = transform.length / 2;
  const endIndex = Math.min(taper.length, output.length - startIndex);
  for (let index = Math.max(0, -startIndex); index < endIndex; index++) {
    const offset = 2 * index;
    const mirrorOffset = 2 * fftSize - offset;
    const value =
      offset <= fftSize
        ? transform[offset] - transform[offset + 1]
        : transform[mirrorOffset] + transform[mirrorOffset + 1];
    output[startIndex + index] += taper[index] * value;
  }
}
