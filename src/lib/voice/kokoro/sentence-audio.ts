import type { PcmAudio } from "@/src/lib/analysis/pcm";
import type { Sentence } from "@/src/lib/content/types";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import type { ConversionSource } from "../conversion/convert-voice";
import { runEncoder, type EncoderOutput } from "../model-graphs";
import { decodeClip, blendFeatures, getTimbre, silenceToken, sliceFrames } from "./acoustic-frames";
import { editIntonation } from "./edit-intonation";
import {
  BREAK_SYMBOL,
  getClipRange,
  joinPhonemes,
  READING_SPEED,
  type SentencePlan,
} from "./sentence-tokens";

/** Returns the decoder's input for `plan`, with its breaks, stress and final tone edited in. */
export async function encodeSentence(
  runtime: InferenceRuntime,
  plan: SentencePlan,
  signal?: AbortSignal,
): Promise<Omit<EncoderOutput, "frameCounts">> {
  const phonemes = joinPhonemes(plan);
  const input = {
    phonemes,
    voice: plan.voice,
    speed: READING_SPEED,
    frameCountOverrides: plan.frameCounts,
  };
  const encoded = await runEncoder(runtime, input, signal);
  Array.from(phonemes).forEach((symbol, index) => {
    if (symbol === BREAK_SYMBOL) silenceToken(encoded, index + 1);
  });
  const { frameCounts, timbres } = encoded;
  if (plan.blend !== undefined) {
    const otherInput = {
      ...input,
      phonemes: plan.blend.phonemes,
      frameCountOverrides: frameCounts,
    };
    const other = await runEncoder(runtime, otherInput, signal);
    blendFeatures(encoded.features, other.features, plan.blend.weight);
  }
  const frames = sliceFrames(encoded, getClipRange(frameCounts, 1));
  return { ...frames, f0Hz: editIntonation(frames.f0Hz, { ...plan, frameCounts }), timbres };
}

export async function synthesizeSentence(
  runtime: InferenceRuntime,
  plan: SentencePlan,
  signal?: AbortSignal,
): Promise<PcmAudio> {
  const encoded = await encodeSentence(runtime, plan, signal);
  return decodeClip(
    runtime,
    { ...encoded, timbre: getTimbre(encoded.timbres, plan.voice) },
    { signal },
  );
}

/** Encodes `sentence` so that it can be decoded with another pitch and timbre at the same timing. */
export async function createConversionSource(
  runtime: InferenceRuntime,
  sentence: Sentence,
  signal?: AbortSignal,
): Promise<ConversionSource> {
  const { timbres, ...frames } = await encodeSentence(runtime, sentence, signal);
  return {
    pitchHz: frames.f0Hz,
    timbres,
    pairWordSpans: sentence.referenceProsody.words.filter(
      (_, index) => sentence.words[index].isPairWord,
    ),
    decode: (f0Hz, timbre) => decodeClip(runtime, { ...frames, f0Hz, timbre }, { signal }),
  };
}
