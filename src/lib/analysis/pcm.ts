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

/** Returns a view, not a copy, of the part of `span` that lies inside `audio`. */
export function sliceAudio({ samples, sampleRate }: PcmAudio, span: TimeSpan): PcmAudio {
  const startIndex = Math.max(0, Math.round(span.startSeconds * sampleRate));
  const endIndex = Math.max(startIndex, Math.round(span.endSeconds * sampleRate));
  return { samples: samples.subarray(startIndex, endIndex), sampleRate };
}

export function concatenateSamples(chunks: Float32Array[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((count, chunk) => count + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}
