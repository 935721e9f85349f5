import { act, screen, waitFor } from "expo-router/testing-library";
import * as sentencePractice from "@/src/lib/hooks/practice/use-sentence-practice";
import { joinWords, listPhrases } from "@/src/lib/practice/sentence-words";
import { LIGHT_THEME } from "@/src/lib/theme";
import { createRoomNoise, FIRST_SENTENCE, joinAudio, loadReading } from "@/test/microphone-input";
import {
  feedMicrophone,
  getPlayingPath,
  recordSpeech,
  SENTENCE_URL,
  startRecording,
} from "@/test/record-speech";
import { advanceTime, pressControl, renderApp } from "@/test/render-app";
import { createTestDevice } from "@/test/test-device";

const { words, referenceProsody } = FIRST_SENTENCE;

async function renderPlayingSentence() {
  const app = await renderApp({ url: SENTENCE_URL });
  await waitFor(() => expect(getPlayingPath(app)).not.toBeNull());
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("highlights the word that is playing", async () => {
  const { device } = await renderPlayingSentence();
  device.audioOutput.positionSeconds = referenceProsody.words[1].startSeconds;
  await advanceTime();
  const highlight = { backgroundColor: LIGHT_THEME.colors.nativeSoft };
  expect(screen.getByText(words[1].text).parent).toHaveStyle(highlight);
  expect(screen.getByText(words[0].text).parent).not.toHaveStyle(highlight);
});

test("plays a tapped phrase at the chosen speed", async () => {
  const { device, services } = await renderPlayingSentence();
  const [, phrase] = listPhrases(words);
  await pressControl("Speed 1×");
  await pressControl("Speed 0.75×");
  await pressControl(joinWords(words, phrase));
  expect(device.audioOutput.playedSounds.at(-1)?.rate).toBe(0.5);
  expect(services.playback.store.getState().positionSeconds).toBe(
    referenceProsody.words[phrase.firstIndex].startSeconds,
  );
});

test("stops and opens the Result by itself at the end of speech", async () => {
  const app = await renderPlayingSentence();
  await startRecording(app);
  await feedMicrophone(app, joinAudio(await loadReading(), createRoomNoise(2.2)));
  expect(app.getPathname()).toMatch(/result$/);
  expect(screen.getByText("Recording stopped")).toBeVisible();
});

test("microphone buffers do not render the screen again", async () => {
  const app = await renderPlayingSentence();
  const screenHook = jest.spyOn(sentencePractice, "useSentencePractice");
  await startRecording(app);
  await feedMicrophone(app, createRoomNoise(0.1));
  const renderCount = screenHook.mock.calls.length;
  await feedMicrophone(app, await loadReading());
  expect(renderCount).toBeGreaterThan(0);
  expect(screenHook).toHaveBeenCalledTimes(renderCount);
});

test("announces the states only while the microphone is closed", async () => {
  const app = await renderPlayingSentence();
  const announcements: [message: string, openStreamCount: number][] = [];
  app.device.screenReader.announceMessage = async (message) => {
    announcements.push([message, app.device.microphone.getOpenStreamCount()]);
  };
  await recordSpeech(app, createRoomNoise(1));
  expect(announcements).toEqual([
    ["Speak after the vibration", 0],
    ["Recording stopped", 0],
    ["No sound was picked up", 0],
  ]);
});

test("leaving the screen discards the recording and releases all audio", async () => {
  const app = await renderPlayingSentence();
  await startRecording(app);
  await feedMicrophone(app, await loadReading());
  await pressControl("Leave practice");
  expect(app.getPathname()).toBe("/");
  expect(app.device.microphone.getOpenStreamCount()).toBe(0);
  expect(app.device.audioOutput.getPlayingUris()).toEqual([]);
  expect(await app.services.storage.sessions.listSessions("2027-01-08")).toEqual([]);
});

test("explains an interruption, and records again on request", async () => {
  const app = await renderPlayingSentence();
  await startRecording(app);
  await act(async () => app.device.appLifecycle.setState("background"));
  await act(async () => app.device.appLifecycle.setState("active"));
  expect(await screen.findByText("The recording was interrupted")).toBeVisible();
  await startRecording(app, "Try again");
  expect(screen.queryByText("The recording was interrupted")).toBeNull();
});

test("a denied microphone leads to the system settings", async () => {
  const { device } = await renderPlayingSentence();
  device.microphone.isPermissionGranted = false;
  const openSettings = jest.spyOn(device.systemSettings, "openSettings");
  await pressControl("Record");
  expect(await screen.findByText("Allow the microphone")).toBeOnTheScreen();
  await pressControl("Open Settings");
  expect(openSettings).toHaveBeenCalled();
});

test("an open sheet hides the screen behind it from a screen reader", async () => {
  const { device } = await renderPlayingSentence();
  device.microphone.isPermissionGranted = false;

  await pressControl("Record");
  await screen.findByText("Allow the microphone");

  expect(screen.queryByRole("button", { name: "Record" })).toBeNull();
});

test("retries native audio whose generation failed", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const device = createTestDevice();
  const synthesize = jest
    .spyOn(device.synth, "synthesizeUtterance")
    .mockRejectedValue(new Error("Out of memory"));
  const app = await renderApp({ url: SENTENCE_URL, device });
  expect(await screen.findByText("Couldn't make the audio")).toBeVisible();
  synthesize.mockRestore();
  await pressControl("Retry");
  await waitFor(() => expect(getPlayingPath(app)).not.toBeNull());
});
