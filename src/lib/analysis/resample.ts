import { computeDotProduct } from "./math";
import { concatenateSamples, type PcmAudio } from "./pcm";

/** Half the filter's length, in samples of the lower rate: flat to 80% of its Nyquist frequency. */
const DEFAULT_FILTER_RADIUS = 10;
/** Rates without a small common ratio round each output position to this many filter phases. */
const MAX_PHASE_COUNT = 160;

/** Converts a stream. The output does not depend on how the input is split into chunks. */
export interface Resampler {
  resampleChunk(chunk: Float32Array): Float32Array;
  /** Ends the stream and returns the samples that the filter still held. */
  flushSamples(): Float32Array;
}

/** Returns `audio` itself if it already has `sampleRate`. */
export function resampleAudio(audio: PcmAudio, sampleRate: number): PcmAudio {
  if (audio.sampleRate === sampleRate) return audio;
  const resampler = createResampler(audio.sampleRate, sampleRate);
  const chunks = [resampler.resampleChunk(audio.samples), resampler.flushSamples()];
  return { samples: concatenateSamples(chunks), sampleRate };
}

/** A polyphase windowed-sinc resampler that adds no delay. */
export function createResampler(
  inputRate: number,
  outputRate: number,
  filterRadius: number = DEFAULT_FILTER_RADIUS,
): Resampler {
  if (![inputRate, outputRate].every((rate) => Number.isFinite(rate) && rate > 0)) {
    throw new RangeError(`Sample rates must be positive, got ${inputRate} and ${outputRate}.`);
  }
  if (inputRate === outputRate) {
    return { resampleChunk: (chunk) => chunk, flushSamples: () => new Float32Array(0) };
  }
  const cutoff = Math.min(1, outputRate / inputRate);
  const radius = Math.ceil(filterRadius / cutoff);
  const tapCount = 2 * radius;
  const kernels: (number[] | undefined)[] = new Array<undefined>(MAX_PHASE_COUNT + 1);
  let pending: Float32Array = new Float32Array(radius - 1);
  let consumedCount = 0;
  let outputCount = 0;

  function resampleChunk(chunk: Float32Array): Float32Array {
    const input = concatenateSamples([pending, chunk]);
    const positionLimit = consumedCount + input.length - tapCount + 1;
    const endCount = Math.max(outputCount, Math.ceil((positionLimit * outputRate) / inputRate));
    const output = new Float32Array(endCount - outputCount);
    for (let index = 0; outputCount < endCount; index++, outputCount++) {
      const position = (outputCount * inputRate) / outputRate;
      const inputIndex = position | 0;
      const phase = ((position - inputIndex) * MAX_PHASE_COUNT + 0.5) | 0;
      const kernel = (kernels[phase] ??= createKernel(phase / MAX_PHASE_COUNT, radius, cutoff));
      output[index] = computeDotProduct(kernel, input, inputIndex - consumedCount);
    }
    const nextInputIndex = Math.floor((outputCount * inputRate) / outputRate);
    pending = input.slice(nextInputIndex - consumedCount);
    consumedCount = nextInputIndex;
    return output;
  }

  return { resampleChunk, flushSamples: () => resampleChunk(new Float32Array(radius)) };
}

/** A Hann-windowed sinc with unit gain, centred `fraction` of a sample after tap `radius - 1`. */
function createKernel(fraction: number, radius: number, cutoff: number): number[] {
  const taps: number[] = [];
  let sum = 0;
  for (let tap = 0; tap < 2 * radius; tap++) {
    const angle = Math.PI * (tap - (radius - 1) - fraction);
    const sinc = angle === 0 ? cutoff : Math.sin(cutoff * angle) / angle;
    taps[tap] = sinc * (1 + Math.cos(angle / radius));
    sum += taps[tap];
  }
  return taps.map((value) => value / sum);
}
