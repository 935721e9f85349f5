/** Mono, at the gain of an ordinary voice memo. `sampleRate` is the actual rate, in Hz. */
export type MicrophoneBuffer = { samples: Float32Array; sampleRate: number };

export interface MicrophoneStream {
  /** Releases the microphone. No buffer is delivered afterwards. */
  close(): void;
}

export interface Microphone {
  /** Shows the system's dialog if it can still be shown. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Delivers a buffer about every 100 ms. An interruption is not reported: the buffers cease. */
  openStream(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<MicrophoneStream>;
}
