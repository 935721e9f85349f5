/** What the system's recogniser can do with US English. */
export type RecogniserSupport = {
  /** False when the system cannot transcribe a file at all, as before Android 13. */
  isSupported: boolean;
  permission: "granted" | "denied" | "undetermined";
  /** "downloadable" is Android only. */
  offlineModel: "installed" | "downloadable" | "unavailable";
};

export const NO_RECOGNISER_SUPPORT: RecogniserSupport = {
  isSupported: false,
  permission: "undetermined",
  offlineModel: "unavailable",
};

export type TranscriptionOptions = {
  /** Permits an upload of the audio to the platform's server. Defaults to false. */
  isServerAllowed?: boolean;
  signal?: AbortSignal;
};

export type Transcription =
  | { kind: "transcript"; text: string }
  /** The device could not transcribe the audio, and `isServerAllowed` was false. */
  | { kind: "server_required" }
  | { kind: "failed"; errorCode: string };

export interface Recogniser {
  getSupport(): Promise<RecogniserSupport>;
  /** Shows the system's dialog. `getSupport` reports the answer. */
  requestPermission(): Promise<void>;
  /** Can resolve while the system is still downloading. */
  downloadOfflineModel(): Promise<void>;
  /** Transcribes a 16 kHz mono 16-bit WAV file, on the device first. */
  transcribe(uri: string, options?: TranscriptionOptions): Promise<Transcription>;
}
