import type { Storage } from "@/src/lib/data/storage";
import type { FileStore } from "@/src/lib/device/file-store";
import type { Recogniser, Transcription } from "@/src/lib/device/recogniser";
import { logRejection } from "@/src/lib/logger";

export type TranscriptionDependencies = {
  recogniser: Recogniser;
  storage: Pick<Storage, "settings" | "sessions" | "subscribe">;
  files: Pick<FileStore, "getUri">;
};

/**
 * Transcribes a saved recording. It aborts, and resolves to null, as soon as the recording is
 * deleted, recognition is switched off or the consent to server recognition is withdrawn.
 */
export async function transcribeSession(
  { recogniser, storage, files }: TranscriptionDependencies,
  sessionId: string,
): Promise<Transcription | null> {
  const controller = new AbortController();
  const { signal } = controller;
  const isServerAllowed = storage.settings.store.getState().serverRecognitionConsent === "granted";

  async function findRecordingOrAbort(): Promise<string | null> {
    const recordingPath = (await storage.sessions.getSession(sessionId))?.recordingPath ?? null;
    if (recordingPath === null) controller.abort();
    return recordingPath;
  }

  const unsubscribeStorage = storage.subscribe(() => {
    logRejection("Failed to read the session", findRecordingOrAbort());
  });
  const unsubscribeSettings = storage.settings.store.subscribe((settings) => {
    const isWithdrawn = isServerAllowed && settings.serverRecognitionConsent !== "granted";
    if (isWithdrawn || !settings.isRecognitionEnabled) controller.abort();
  });

  try {
    const recordingPath = await findRecordingOrAbort();
    if (recordingPath === null) return null;
    const uri = files.getUri(recordingPath);
    const transcription = await recogniser.transcribe(uri, { isServerAllowed, signal });
    return signal.aborted ? null : transcription;
  } finally {
    unsubscribeStorage();
    unsubscribeSettings();
  }
}
