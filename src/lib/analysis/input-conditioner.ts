import { createButterworthFilter, type StreamFilter } from "./butterworth-filter";
import { ANALYSIS_SAMPLE_RATE } from "./frames";
import { concatenateSamples, type PcmAudio } from "./pcm";
import { createResampler, type Resampler } from "./resample";

/** Below the lowest voice. Removes a DC offset and most of the rumble of a handled phone. */
const HIGHPASS_HZ = 60;
/** Float audio may exceed full scale. A sample beyond this magnitude is corrupt. */
const MAX_VALID_SAMPLE = 16;

/** Converts buffers of any sample rate into one finite, high-passed stream at the analysis rate. */
interface InputConditioner {
  conditionBuffer(buffer: PcmAudio): Float32Array;
  flushSamples(): Float32Array;
}

export function createInputConditioner(): InputConditioner {
  let stream: { sampleRate: number; highpass: StreamFilter; resampler: Resampler } | null = null;

  function flushSamples(): Float32Array {
    const remainder = stream?.resampler.flushSamples() ?? new Float32Array(0);
    stream = null;
    return remainder;
  }

  function conditionBuffer({ samples, sampleRate }: PcmAudio): Float32Array {
    const chunks = stream?.sampleRate === sampleRate ? [] : [flushSamples()];
    stream ??= {
      sampleRate,
      resampler: createResampler(sampleRate, ANALYSIS_SAMPLE_RATE),
      highpass: createButterworthFilter("highpass", HIGHPASS_HZ, sampleRate),
    };
    chunks.push(stream.resampler.resampleChunk(stream.highpass(zeroCorruptSamples(samples))));
    return concatenateSamples(chunks);
  }

  return { conditionBuffer, flushSamples };
}

function zeroCorruptSamples(samples: Float32Array): Float32Array {
  const sampleCount = samples.length;
  const valid = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    if (sample >= -MAX_VALID_SAMPLE && sample <= MAX_VALID_SAMPLE) valid[index] = sample;
  }
  return valid;
}
