import { router } from "expo-router";
import { act, screen, waitFor } from "expo-router/testing-library";
import { measureSpeechLevelDbfs } from "@/src/lib/analysis/loudness";
import { getDurationSeconds, sliceAudio } from "@/src/lib/analysis/pcm";
import { decodeWav } from "@/src/lib/analysis/wav";
import {
  createRoomNoise,
  FIRST_PAIR,
  FIRST_SENTENCE,
  joinAudio,
  loadReading,
} from "@/test/microphone-input";
import {
  feedMicrophone,
  getPlayingPath,
  recordSpeech,
  renderResult,
  SENTENCE_URL,
  startRecording,
} from "@/test/record-speech";
import {
  advanceTime,
  pressControl,
  renderApp,
  waitForPathname,
  type TestApp,
} from "@/test/render-app";
import { renderWithHistory } from "@/test/render-history";
import { createTestDevice } from "@/test/test-device";

const { words, referenceProsody } = FIRST_SENTENCE;
const HESITATION_SECONDS = 0.6;

/** Starts late, and hesitates after the second word. */
async function loadHesitantReading() {
  const reading = await loadReading();
  const splitSeconds = referenceProsody.words[1].endSeconds;
  return joinAudio(
    createRoomNoise(1.5),
    sliceAudio(reading, { startSeconds: 0, endSeconds: splitSeconds }),
    createRoomNoise(HESITATION_SECONDS),
    sliceAudio(reading, { startSeconds: splitSeconds, endSeconds: Infinity }),
  );
}

function getNativePath({ services }: TestApp) {
  return services.audioLibrary.peekClip({ kind: "sentence", sentence: FIRST_SENTENCE })?.path;
}

async function finishSound({ device }: TestApp) {
  await act(async () => device.audioOutput.finishPlayback());
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

test("plays the own voice as soon as it is ready", async () => {
  const app = await renderResult();
  await waitFor(() => expect(getPlayingPath(app)).not.toBeNull());
  const [session] = await app.services.storage.sessions.listSessions("2027-01-08");
  expect(getPlayingPath(app)).toBe(session.echoPath);
});

test("a rendition in preparation blocks no other source", async () => {
  const device = createTestDevice();
  device.synth.convertSentence = () => new Promise(() => {});
  const app = await renderResult({ device });
  expect(screen.getByRole("button", { name: "In my voice, being prepared" })).toBeBusy();
  await pressControl("Native");
  expect(getPlayingPath(app)).toBe(getNativePath(app));
});

test("plays the native audio with a notice when conversion fails", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const device = createTestDevice();
  device.synth.convertSentence = () => Promise.reject(new Error("Out of memory"));
  const app = await renderResult({ device });
  expect(await screen.findByText(/Couldn't make it in your voice/)).toBeVisible();
  expect(getPlayingPath(app)).toBe(getNativePath(app));
});

test("stores a quiet, late reading trimmed and at the native loudness", async () => {
  const reading = await loadReading();
  const quietReading = { ...reading, samples: reading.samples.map((sample) => sample / 6) };
  const app = await renderResult({ audio: joinAudio(createRoomNoise(3), quietReading) });
  await pressControl("My recording");
  const stored = decodeWav(await app.device.files.readBytes(getPlayingPath(app)!));
  expect(getDurationSeconds(stored)).toBeLessThan(getDurationSeconds(reading) + 0.5);
  expect(measureSpeechLevelDbfs(stored)).toBeCloseTo(measureSpeechLevelDbfs(reading), 0);
});

test("marks an extra pause, and names its word in the tip", async () => {
  await renderResult({ audio: await loadHesitantReading() });
  expect(screen.getByText(`Keep going after “${words[1].text}”`)).toBeVisible();
  expect(screen.getByRole("button", { name: `${words[1].text} (Extra pause)` })).toBeVisible();
  expect(screen.getByText(/^\d+% slower than native$/)).toBeVisible();
});

test("describes the contours for screen readers", async () => {
  await renderResult();
  const description = /Native: highest on (“\S+”, falling).+My recording: highest on \1/;
  expect(screen.getAllByRole("button", { name: description })).not.toEqual([]);
});

test("another source continues at the same word", async () => {
  const { device } = await renderResult({ audio: await loadHesitantReading() });
  const nativeSeconds = referenceProsody.words[4].startSeconds;
  await pressControl("Native");
  device.audioOutput.positionSeconds = nativeSeconds + 0.05;
  await advanceTime();
  await pressControl("My recording");

  const storedMarginSeconds = 0.25;
  const expectedSeconds =
    storedMarginSeconds +
    nativeSeconds -
    referenceProsody.words[0].startSeconds +
    HESITATION_SECONDS;
  const { startSeconds } = device.audioOutput.playedSounds.at(-1)!;
  expect(Math.abs(startSeconds - expectedSeconds)).toBeLessThan(0.1);
});

test("the loop alternates native and learner on a tapped word until it is stopped", async () => {
  const app = await renderResult();
  const [session] = await app.services.storage.sessions.listSessions("2027-01-08");
  const { audioOutput, files } = app.device;
  await pressControl("Alternate");
  await pressControl(words[1].text);
  for (const expectedPath of [getNativePath(app), session.recordingPath, getNativePath(app)]) {
    expect(getPlayingPath(app)).toBe(expectedPath);
    const soundingPath = files.getPath(audioOutput.getPlayingUris()[0]);
    expect(getDurationSeconds(decodeWav(await files.readBytes(soundingPath)))).toBeLessThan(1);
    await finishSound(app);
  }
  await pressControl("Stop");
  expect(getPlayingPath(app)).toBeNull();
});

test("Try again records in one tap, then shows the change and rewords the tip", async () => {
  const audio = await loadHesitantReading();
  const app = await renderResult({ audio });
  expect(screen.getByText(/^You stopped there/)).toBeVisible();

  await startRecording(app, "Try again");
  await feedMicrophone(app, audio);
  await pressControl("Stop recording");
  expect(await screen.findByLabelText(/^Rate, .+the same as the last attempt$/)).toBeVisible();
  expect(screen.getByText(/^Join the end of/)).toBeVisible();
});

test("says that half of the sentence does not count", async () => {
  const endSeconds = referenceProsody.pauses[0].startSeconds;
  const app = await renderResult({
    audio: sliceAudio(await loadReading(), { startSeconds: 0, endSeconds }),
  });
  expect(screen.getByText(/These scores don't count/)).toBeVisible();
  expect((await app.services.storage.dayPlans.getOrCreateTodayPlan()).completed).toBe(false);
  expect(await app.services.ownVoice.getProfileSeconds()).toBeNull();
});

test("shows the scores when the save fails, and saves on request", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await renderApp({ url: SENTENCE_URL });
  await screen.findByRole("button", { name: "Record", disabled: false });
  app.device.files.setFreeBytes(0);
  await recordSpeech(app);
  expect(await screen.findByLabelText(/^Intonation, \d+/)).toBeVisible();

  app.device.files.setFreeBytes(null);
  await pressControl("Save again");
  expect(screen.queryByText(/Couldn't save/)).toBeNull();
  expect(await app.services.storage.sessions.listSessions("2027-01-08")).toHaveLength(1);
});

test("an unsaved attempt can be saved after deleting other audio", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await renderWithHistory(SENTENCE_URL, 1);
  await screen.findByRole("button", { name: "Record", disabled: false });
  app.device.files.setFreeBytes(0);
  await recordSpeech(app);

  await pressControl("Manage My Audio");
  await pressControl("Delete all recordings");
  await pressControl("Delete");
  await pressControl("Back");
  await pressControl("Save again");

  expect(await app.services.storage.sessions.listSessions("2027-01-08")).toHaveLength(1);
});

test("stays open when another day's audio is deleted", async () => {
  const app = await renderResult();

  await act(() => app.services.storage.recordings.deleteDay("2027-01-07"));
  await pressControl("My recording");

  expect(getPlayingPath(app)).toMatch(/^recordings\//);
});

test("returns to the same Sentence Practice when its own recording is deleted", async () => {
  const app = await renderResult();

  await act(() => app.services.storage.recordings.deleteAll());
  await waitForPathname(app, SENTENCE_URL);

  expect(router.canGoBack()).toBe(false);
});

test("plays the native audio with a notice when the reading yields no voice profile", async () => {
  const app = await renderApp({ url: SENTENCE_URL });
  jest.spyOn(app.services.storage.voiceProfile, "saveProfile").mockResolvedValue(null);

  await recordSpeech(app);

  expect(await screen.findByText(/Couldn't make it in your voice/)).toBeVisible();
  expect(getPlayingPath(app)).toBe(getNativePath(app));
});

test("the sound chip opens the pair's sounds and stops the playback", async () => {
  const app = await renderResult();
  await pressControl("Native");
  await pressControl(/^How to say/);
  expect(app.getPathname()).toBe(`/compare/${FIRST_PAIR.id}`);
  expect(getPlayingPath(app)).toBeNull();
});

test("a link to a Result without an attempt opens Sentence Practice", async () => {
  await waitForPathname(await renderApp({ url: "/practice/2027-01-08/result" }), SENTENCE_URL);
});
