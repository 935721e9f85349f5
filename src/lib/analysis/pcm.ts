/** Mono audio. Full scale is -1 to 1. */
export type PcmAudio = {
  samples: Float32Array;
  /** Samples per second. */
  sampleRate: number;
};

export type TimeSpan = { startSeconds: number; endSeconds: number };

export function getDurationSeconds(audio: PcmAudio): number {
  return audio.samples.length / audio.sampleRate;
}
