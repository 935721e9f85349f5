import type { Recogniser, RecogniserSupport } from "@/src/lib/device/recogniser";

interface FakeRecogniser extends Recogniser {
  support: RecogniserSupport;
  /** The text of every recording. Null fails each transcription. */
  transcript: string | null;
  /** The recordings that went to the platform's server. */
  readonly uploadedUris: string[];
}

export function createFakeRecogniser(transcript: string | null = null): FakeRecogniser {
  const recogniser: FakeRecogniser = {
    support: { isSupported: true, permission: "granted", offlineModel: "installed" },
    transcript,
    uploadedUris: [],
    getSupport: async () => ({ ...recogniser.support }),
    async requestPermission() {
      recogniser.support.permission = "granted";
    },
    async downloadOfflineModel() {
      recogniser.support.offlineModel = "installed";
    },
    async transcribe(uri, options) {
      if (recogniser.support.offlineModel !== "installed") {
        if (!options?.isServerAllowed) return { kind: "server_required" };
        recogniser.uploadedUris.push(uri);
      }
      return recogniser.transcript === null
        ? { kind: "failed", errorCode: "no-speech" }
        : { kind: "transcript", text: recogniser.transcript };
    },
  };
  return recogniser;
}
