import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStreamBuffer,
} from "expo-audio";
import { Platform } from "react-native";
import { logRejection } from "@/src/lib/logger";
import type { ExpoAudioSession } from "./expo-audio-session";
import type { Microphone, MicrophoneBuffer } from "./microphone";

/** The rate of the analysis, so that the system does the resampling. Android may choose another. */
const ANDROID_SAMPLE_RATE_HZ = 16_000;

/**
 * The hardware's own rate. iOS applies the request to the whole audio session, where a lower rate
 * would also limit later playback, and AVAudioEngine aborts the app if it starts during the switch.
 */
const IOS_SAMPLE_RATE_HZ = 48_000;

/**
 * iOS streams use measurement mode, which turns the input gain off. This restores the level of a
 * voice memo. It is an estimate: docs/audio.md says how to calibrate it on a phone.
 */
const IOS_INPUT_GAIN_DB = 20;

export function createExpoMicrophone(session: ExpoAudioSession): Microphone {
  return {
    async requestPermission() {
      // A request can pause the Android activity even when it shows no dialog.
      if ((await getRecordingPermissionsAsync()).granted) return true;
      return (await requestRecordingPermissionsAsync()).granted;
    },

    async openStream(onBuffer) {
      await session.leavePlaybackMode();
      const stream = new AudioModule.AudioStream({
        sampleRate: Platform.OS === "ios" ? IOS_SAMPLE_RATE_HZ : ANDROID_SAMPLE_RATE_HZ,
        channels: 1,
        encoding: "float32",
      });
      const subscription = stream.addListener("audioStreamBuffer", (buffer) =>
        onBuffer(convertBuffer(buffer)),
      );

      function close(): void {
        // Android can deliver buffers after stop().
        subscription.remove();
        stream.stop();
        stream.release();
        session.trackDeactivation();
        // Until then iOS is record-only, which also silences the screen reader.
        logRejection("Restoring the playback mode failed", session.enterPlaybackMode());
      }

      try {
        await stream.start();
      } catch (error) {
        close();
        throw error;
      }
      return { close };
    },
  };
}

function convertBuffer({ data, sampleRate }: AudioStreamBuffer): MicrophoneBuffer {
  const samples = new Float32Array(data);
  if (Platform.OS === "ios") {
    const gain = 10 ** (IOS_INPUT_GAIN_DB / 20);
    for (let index = 0; index < samples.length; index++) samples[index] *= gain;
  }
  return { samples, sampleRate };
}
