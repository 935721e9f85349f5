import type { PcmAudio } from "@/src/lib/analysis/pcm";
import type { Pair, PairSide, Sentence, Sound } from "@/src/lib/content/types";
import type { VoiceProfile } from "./conversion/voice-profile";

export type Utterance =
  | { kind: "sentence"; sentence: Sentence }
  /** `voiceIndex` is an index into `pair.voices`. */
  | { kind: "word"; pair: Pair; side: PairSide; voiceIndex: number }
  | { kind: "example"; sound: Sound };

export type ConversionOptions = {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

/** All returned audio has the same speech loudness and no long silent ends. */
export interface Synth {
  synthesizeUtterance(utterance: Utterance, signal?: AbortSignal): Promise<PcmAudio>;
  /** Renders the native reading of `sentence`, with its exact timing, in the profile's voice. */
  convertSentence(
    sentence: Sentence,
    profile: VoiceProfile,
    options?: ConversionOptions,
  ): Promise<PcmAudio>;
  /** Frees the model's memory until the next call. */
  releaseModel(): Promise<void>;
}
