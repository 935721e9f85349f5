import type { SampleSink } from "./frames";
import { createInputConditioner } from "./input-conditioner";
import { createSpectrumExtractor } from "./mel-spectrum";
import { getDurationSeconds, sliceAudio, type PcmAudio } from "./pcm";
import { createPeriodicityExtractor, type PeriodicityFrame } from "./periodicity";
import { runTimeSlicedLoop } from "./time-slicing";

/** This much audio takes a few milliseconds to process on a phone. */
const SLICE_AUDIO_SECONDS = 0.04;

/** One value for each frame. While the stream runs, `periodicity` is a frame or two behind. */
export type FrameFeatures = {
  levelsDbfs: number[];
  /** The power in each mel band. */
  spectra: number[][];
  periodicity: PeriodicityFrame[];
};

/** Both methods return the conditioned samples that they analysed. */
interface FeatureExtractor {
  readonly features: FrameFeatures;
  appendBuffer(buffer: PcmAudio): Float32Array;
  flushSamples(): Float32Array;
}

export function createFeatureExtractor(): FeatureExtractor {
  const features: FrameFeatures = { levelsDbfs: [], spectra: [], periodicity: [] };
  const conditioner = createInputConditioner();
  const sinks: SampleSink[] = [
    createSpectrumExtractor((frame) => {
      features.levelsDbfs.push(frame.levelDbfs);
      features.spectra.push(frame.bandPowers);
    }),
    createPeriodicityExtractor((frame) => features.periodicity.push(frame)),
  ];

  function appendSamples(samples: Float32Array): Float32Array {
    for (const sink of sinks) sink.appendSamples(samples);
    return samples;
  }

  return {
    features,
    appendBuffer: (buffer) => appendSamples(conditioner.conditionBuffer(buffer)),
    flushSamples() {
      const samples = appendSamples(conditioner.flushSamples());
      for (const sink of sinks) sink.flushSamples();
      return samples;
    },
  };
}

/** Extracts the features of a whole clip of any sample rate, yielding to the UI meanwhile. */
export async function extractFeatures(
  audio: PcmAudio,
  signal?: AbortSignal,
): Promise<FrameFeatures> {
  const extractor = createFeatureExtractor();
  const sliceCount = Math.ceil(getDurationSeconds(audio) / SLICE_AUDIO_SECONDS);
  const appendSlice = (index: number): void => {
    const startSeconds = index * SLICE_AUDIO_SECONDS;
    const endSeconds = (index + 1) * SLICE_AUDIO_SECONDS;
    extractor.appendBuffer(sliceAudio(audio, { startSeconds, endSeconds }));
  };
  await runTimeSlicedLoop(sliceCount, appendSlice, signal);
  extractor.flushSamples();
  return extractor.features;
}
