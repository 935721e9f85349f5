import { normalizeLoudness } from "@/src/lib/analysis/loudness";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import {
  CONTOUR_VALUES_PER_FRAME,
  FEATURES_PER_FRAME,
  MODEL_SAMPLE_RATE_HZ,
  runDecoder,
  SAMPLES_PER_FRAME,
  type AcousticFrames,
  type DecoderInput,
  type EncoderOutput,
} from "../model-graphs";
import { VOICE_NAMES, type VoiceName } from "../model-vocabulary";
import { getTokenStartFrames, type FrameRange } from "./sentence-tokens";

/** The encoder's energy in the silence around an utterance. Speech has about 5 to 9. */
const SILENT_ENERGY = -9;
/** The word after a pause starts to sound within this many frames of the pause token's end. */
const ONSET_FRAME_COUNT = 4;
/** 10 ms: long enough to prevent a click at the ends of a clip. */
const FADE_SAMPLE_COUNT = 240;

export function getTimbre(timbres: Float32Array[], voice: VoiceName): Float32Array {
  return timbres[VOICE_NAMES.indexOf(voice)];
}

/** Silences a pause token in place. Otherwise the voices fill a pause with a breath. */
export function silenceToken(encoded: EncoderOutput, tokenIndex: number): void {
  const startFrames = getTokenStartFrames(encoded.frameCounts);
  const startIndex = startFrames[tokenIndex] * CONTOUR_VALUES_PER_FRAME;
  const endIndex = (startFrames[tokenIndex + 1] - ONSET_FRAME_COUNT) * CONTOUR_VALUES_PER_FRAME;
  encoded.energy.fill(SILENT_ENERGY, startIndex, endIndex);
  encoded.f0Hz.fill(0, startIndex, endIndex);
}

/** Moves `features` in place toward `otherFeatures`, by `weight` times their difference. */
export function blendFeatures(
  features: Float32Array,
  otherFeatures: Float32Array,
  weight: number,
): void {
  const count = features.length;
  for (let index = 0; index < count; index++) {
    features[index] += weight * (otherFeatures[index] - features[index]);
  }
}

export function sliceFrames(
  { features, f0Hz, energy }: AcousticFrames,
  { startFrame, endFrame }: FrameRange,
): AcousticFrames {
  const sliceValues = (values: Float32Array, valuesPerFrame: number): Float32Array =>
    values.slice(startFrame * valuesPerFrame, endFrame * valuesPerFrame);
  return {
    features: sliceValues(features, FEATURES_PER_FRAME),
    f0Hz: sliceValues(f0Hz, CONTOUR_VALUES_PER_FRAME),
    energy: sliceValues(energy, CONTOUR_VALUES_PER_FRAME),
  };
}

/** Decodes all of `input`, and returns the audio from `startFrame` on at the app's loudness. */
export async function decodeClip(
  runtime: InferenceRuntime,
  input: DecoderInput,
  { startFrame = 0, signal }: { startFrame?: number; signal?: AbortSignal },
): Promise<PcmAudio> {
  const decoded = await runDecoder(runtime, input, signal);
  const samples = decoded.subarray(startFrame * SAMPLES_PER_FRAME);
  for (let index = 0; index < FADE_SAMPLE_COUNT; index++) {
    samples[index] *= index / FADE_SAMPLE_COUNT;
    samples[samples.length - 1 - index] *= index / FADE_SAMPLE_COUNT;
  }
  return normalizeLoudness({ samples, sampleRate: MODEL_SAMPLE_RATE_HZ });
}
