import { getDurationSeconds } from "@/src/lib/analysis/pcm";
import { decodeWav, encodeWav } from "@/src/lib/analysis/wav";
import { createFakeAppLifecycle } from "@/test/fakes/fake-app-lifecycle";
import { createFakeAudioOutput } from "@/test/fakes/fake-audio-output";
import { createFakeFileStore } from "@/test/fakes/fake-file-store";
import { createPlayback, type PlaybackOptions } from "./playback";
import { MAX_PRELOADED_PLAYER_COUNT } from "./player-pool";

jest.mock("@/src/lib/logger");

const WORD_SPAN = { startSeconds: 1, endSeconds: 1.4 };

function setUpPlayback(files = createFakeFileStore()) {
  const audioOutput = createFakeAudioOutput();
  const appLifecycle = createFakeAppLifecycle();
  const playback = createPlayback({ audioOutput, files, appLifecycle });
  files.contents.set(
    "a.wav",
    encodeWav({ samples: new Float32Array(48_000).fill(0.5), sampleRate: 16_000 }),
  );

  async function startSound(path: string, options?: PlaybackOptions) {
    const outcome = playback.playFile(path, options);
    await flushPromises();
    return { outcome };
  }
  const getPlayingPaths = () => audioOutput.getPlayingUris().map(files.getPath);
  return { playback, audioOutput, appLifecycle, files, startSound, getPlayingPaths };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());

test("a new sound stops the previous one", async () => {
  const { playback, startSound, getPlayingPaths } = setUpPlayback();
  const first = await startSound("a.wav");
  await startSound("b.wav");
  expect(await first.outcome).toBe("stopped");
  expect(getPlayingPaths()).toEqual(["b.wav"]);
  expect(playback.store.getState().playingPath).toBe("b.wav");
});

test("switches between preloaded files without creating a player", async () => {
  const { playback, audioOutput, startSound } = setUpPlayback();
  playback.preloadFiles(["a.wav", "b.wav"]);
  await flushPromises();
  const createPlayer = jest.spyOn(audioOutput, "createPlayer");
  for (const path of ["a.wav", "b.wav", "a.wav"]) await startSound(path);
  expect(createPlayer).not.toHaveBeenCalled();
});

test("plays 200 clips with a bounded number of players, and leaks none", async () => {
  const { playback, audioOutput, startSound } = setUpPlayback();
  const paths = Array.from({ length: 200 }, (_, index) => `${index}.wav`);
  const releaseFiles = playback.preloadFiles(paths);
  for (const path of paths) {
    const { outcome } = await startSound(path);
    expect(audioOutput.getOpenPlayerCount()).toBeLessThanOrEqual(MAX_PRELOADED_PLAYER_COUNT + 1);
    audioOutput.finishPlayback();
    expect(await outcome).toBe("finished");
  }
  releaseFiles();
  await flushPromises();
  expect([audioOutput.getOpenPlayerCount(), jest.getTimerCount()]).toEqual([0, 0]);
});

test("releases every player in the background, so that none can resume", async () => {
  const { playback, audioOutput, appLifecycle, startSound, getPlayingPaths } = setUpPlayback();
  playback.preloadFiles(["a.wav"]);
  await startSound("a.wav");
  appLifecycle.setState("background");
  await flushPromises();
  expect(audioOutput.getOpenPlayerCount()).toBe(0);
  appLifecycle.setState("active");
  await flushPromises();
  expect(getPlayingPaths()).toEqual([]);
});

test("releases a preloaded player that a call has interrupted", async () => {
  const { playback, audioOutput, startSound } = setUpPlayback();
  playback.preloadFiles(["a.wav"]);
  const { outcome } = await startSound("a.wav");
  audioOutput.finishPlayback("interrupted");
  expect(await outcome).toBe("interrupted");
  expect(audioOutput.getOpenPlayerCount()).toBe(0);
});

test("reports a failure, and plays the file on the next attempt", async () => {
  const { audioOutput, startSound, getPlayingPaths } = setUpPlayback();
  audioOutput.isFailing = true;
  expect(await (await startSound("a.wav")).outcome).toBe("failed");
  audioOutput.isFailing = false;
  await startSound("a.wav");
  expect(getPlayingPaths()).toEqual(["a.wav"]);
});

test("stays silent for as long as it is suspended", async () => {
  const { playback, startSound, getPlayingPaths } = setUpPlayback();
  await startSound("a.wav");
  const resumePlayback = await playback.suspendPlayback();
  await startSound("b.wav");
  expect(getPlayingPaths()).toEqual([]);
  resumePlayback();
  await startSound("c.wav");
  expect(getPlayingPaths()).toEqual(["c.wav"]);
});

test("releases no player during a suspension, because that ends a stream on iOS", async () => {
  const { playback, audioOutput } = setUpPlayback();
  const releaseFiles = playback.preloadFiles(["a.wav"]);
  await playback.suspendPlayback();
  releaseFiles();
  await flushPromises();
  expect(audioOutput.getOpenPlayerCount()).toBe(1);
});

test("plays a span from an excerpt that has no click at either end", async () => {
  const { files, startSound, getPlayingPaths } = setUpPlayback();
  await startSound("a.wav", WORD_SPAN);
  const { samples, sampleRate } = decodeWav(await files.readBytes(getPlayingPaths()[0]));
  const steps = samples.map((sample, index) => Math.abs(sample - (samples[index - 1] ?? 0)));
  expect(Math.max(...steps)).toBeLessThan(0.01);
  const unfadedSamples = samples.filter((sample) => sample === 0.5);
  expect(getDurationSeconds({ samples: unfadedSamples, sampleRate })).toBeCloseTo(0.4);
});

test("reports a span's position in the time of its source, and never past its end", async () => {
  const { playback, audioOutput, startSound } = setUpPlayback();
  await startSound("a.wav", WORD_SPAN);
  audioOutput.positionSeconds = 0.6;
  await jest.advanceTimersByTimeAsync(100);
  expect(playback.store.getState()).toEqual({ playingPath: "a.wav", positionSeconds: 1.399 });
});

test("deletes the excerpt when its sound ends", async () => {
  const { audioOutput, files, startSound } = setUpPlayback();
  const { outcome } = await startSound("a.wav", WORD_SPAN);
  audioOutput.finishPlayback();
  await outcome;
  expect([...files.contents.keys()]).toEqual(["a.wav"]);
});

test("deletes the excerpt at the launch after a kill", async () => {
  const { files, startSound } = setUpPlayback();
  await startSound("a.wav", WORD_SPAN);
  setUpPlayback(files);
  await flushPromises();
  expect([...files.contents.keys()]).toEqual(["a.wav"]);
});
