import { act, waitFor } from "expo-router/testing-library";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { loadReading } from "./microphone-input";
import { advanceTime, pressControl, renderApp, waitForPathname, type TestApp } from "./render-app";
import type { TestDevice } from "./test-device";

export const SENTENCE_URL = "/practice/2027-01-08/sentence";

export async function startRecording({ device }: TestApp, buttonName = "Record"): Promise<void> {
  await pressControl(buttonName);
  await waitFor(() => expect(device.microphone.getOpenStreamCount()).toBe(1));
}

export async function feedMicrophone({ device }: TestApp, audio: PcmAudio): Promise<void> {
  await act(() => device.microphone.feedAudio(audio));
  await advanceTime();
}

/** Taps Record, speaks `audio` (by default the first day's sentence), and taps Stop. */
export async function recordSpeech(app: TestApp, audio?: PcmAudio): Promise<void> {
  await startRecording(app);
  await feedMicrophone(app, audio ?? (await loadReading()));
  await pressControl("Stop recording");
}

/** Opens the first day's Sentence Practice, and records an attempt. */
export async function renderResult(
  options: { audio?: PcmAudio; device?: TestDevice } = {},
): Promise<TestApp> {
  const app = await renderApp({ url: SENTENCE_URL, device: options.device });
  await recordSpeech(app, options.audio);
  await waitForPathname(app, /result$/);
  return app;
}

/** The source file of the sound that the output is playing, or null. */
export function getPlayingPath({ device, services }: TestApp): string | null {
  const isSounding = device.audioOutput.getPlayingUris().length === 1;
  return isSounding ? services.playback.store.getState().playingPath : null;
}
