import type { InferenceRuntime, Tensor } from "@/src/lib/device/inference-runtime";
import { tokenizePhonemes, VOICE_NAMES, type VoiceName } from "./model-vocabulary";

export const MODEL_SAMPLE_RATE_HZ = 24_000;
/** One encoder frame lasts 25 ms. */
export const SAMPLES_PER_FRAME = 600;
export const FEATURES_PER_FRAME = 512;
/** F0 and energy have one value each 12.5 ms. */
export const CONTOUR_VALUES_PER_FRAME = 2;
export const TIMBRE_LENGTH = 128;

export type EncoderInput = {
  phonemes: string;
  voice: VoiceName;
  /** Divides the predicted durations: 1 is the voice's own rate, and less is slower. */
  speed: number;
  /** One integer for each token, boundary tokens included. 0 keeps the predicted frame count. */
  frameCountOverrides?: readonly number[];
};

/** The frames that pass from the encoder to the decoder. */
export type AcousticFrames = {
  /** Frame-major: frame `i` starts at index `i * FEATURES_PER_FRAME`. */
  features: Float32Array;
  f0Hz: Float32Array;
  energy: Float32Array;
};

export type EncoderOutput = AcousticFrames & {
  /** Frames for each token. Index 0 is the leading boundary, so `phonemes[i]` is index `i + 1`. */
  frameCounts: number[];
  /** The timbre vector of each of VOICE_NAMES, for an utterance of this phoneme count. */
  timbres: Float32Array[];
};

export type DecoderInput = AcousticFrames & { timbre: Float32Array };

export async function runEncoder(
  runtime: InferenceRuntime,
  { phonemes, voice, speed, frameCountOverrides }: EncoderInput,
  signal?: AbortSignal,
): Promise<EncoderOutput> {
  const tokenIds = tokenizePhonemes(phonemes);
  const overrides = frameCountOverrides ?? tokenIds.map(() => 0);
  if (overrides.length !== tokenIds.length) {
    throw new RangeError(
      `frameCountOverrides has ${overrides.length} values; expected ${tokenIds.length}`,
    );
  }
  const inputs = {
    token_ids: createRowTensor(tokenIds),
    voice_index: { data: Float32Array.of(VOICE_NAMES.indexOf(voice)), shape: [1] },
    speed: { data: Float32Array.of(speed), shape: [1] },
    frame_count_overrides: createRowTensor(overrides),
  };
  const outputs = await runtime.runGraph("encoder", inputs, signal);
  return {
    frameCounts: Array.from(outputs.frame_counts.data),
    features: outputs.features.data,
    f0Hz: outputs.f0.data,
    energy: outputs.energy.data,
    timbres: VOICE_NAMES.map((_, index) =>
      outputs.timbres.data.subarray(index * TIMBRE_LENGTH, (index + 1) * TIMBRE_LENGTH),
    ),
  };
}

/** Returns SAMPLES_PER_FRAME samples for each frame, at MODEL_SAMPLE_RATE_HZ. */
export async function runDecoder(
  runtime: InferenceRuntime,
  { features, f0Hz, energy, timbre }: DecoderInput,
  signal?: AbortSignal,
): Promise<Float32Array> {
  const frameCount = features.length / FEATURES_PER_FRAME;
  const contourShape = [1, frameCount * CONTOUR_VALUES_PER_FRAME];
  const inputs = {
    features: { data: features, shape: [1, frameCount, FEATURES_PER_FRAME] },
    f0: { data: f0Hz, shape: contourShape },
    energy: { data: energy, shape: contourShape },
    timbre: { data: timbre, shape: [1, TIMBRE_LENGTH] },
  };
  const outputs = await runtime.runGraph("decoder", inputs, signal);
  return outputs.waveform.data;
}

function createRowTensor(values: readonly number[]): Tensor {
  return { data: Float32Array.from(values), shape: [1, values.length] };
}
