import { setAudioModeAsync } from "expo-audio";

/**
 * iOS deactivates the session 100 ms after a stream stops or a player is released, without checking
 * for a stream that has started since. The other 50 ms are a margin for its queue.
 */
const DEACTIVATION_DELAY_MS = 150;

/** The one system audio session, which the microphone and the players share. */
export type ExpoAudioSession = {
  enterPlaybackMode(): Promise<void>;
  /** Resolves when a stream can start. Starting it makes the session record-only. */
  leavePlaybackMode(): Promise<void>;
  /** Records that the library has scheduled a deactivation. */
  trackDeactivation(): void;
};

export function createExpoAudioSession(): ExpoAudioSession {
  let playbackModeRequest: Promise<void> | null = null;
  let pendingDeactivation = Promise.resolve();

  return {
    enterPlaybackMode() {
      // iOS resets omitted fields, and leaves the quiet measurement mode only under "doNotMix".
      playbackModeRequest ??= setAudioModeAsync({
        playsInSilentMode: true,
        allowsRecording: false,
        interruptionMode: "doNotMix",
      }).catch((error: unknown) => {
        playbackModeRequest = null;
        throw error;
      });
      return playbackModeRequest;
    },

    async leavePlaybackMode() {
      await pendingDeactivation;
      playbackModeRequest = null;
    },

    trackDeactivation() {
      pendingDeactivation = new Promise((resolve) => setTimeout(resolve, DEACTIVATION_DELAY_MS));
    },
  };
}
