import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from "expo-audio";
import { createExpoAudioOutput } from "./expo-audio-output";
import { createExpoAudioSession } from "./expo-audio-session";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const PAUSED_STATUS = { isLoaded: true, playing: false, currentTime: 0, duration: 3, error: null };

function setUpPlayer({ isLoaded = true } = {}) {
  const listeners = new Set<(status: Partial<AudioStatus>) => void>();
  const nativePlayer = {
    isLoaded,
    paused: true,
    play: jest.fn(() => void (nativePlayer.paused = false)),
    pause: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(async () => {}),
    setPlaybackRate: jest.fn(),
    addListener(_event: string, listener: (status: Partial<AudioStatus>) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer as never);
  const player = createExpoAudioOutput(createExpoAudioSession()).createPlayer("file:///clip.wav");

  function emitStatus(status: Partial<AudioStatus>) {
    listeners.forEach((listener) => listener({ ...PAUSED_STATUS, ...status }));
  }
  async function startSound({ startSeconds = 0, rate = 1 } = {}) {
    const controller = new AbortController();
    const result = player
      .play({ startSeconds, rate, signal: controller.signal })
      .catch((error: Error) => error.message);
    await jest.advanceTimersByTimeAsync(0);
    return { result, controller };
  }
  return { player, nativePlayer, listeners, emitStatus, startSound };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("keeps the session active, so that a pause cannot end the next recording", () => {
  setUpPlayer();
  expect(jest.mocked(createAudioPlayer).mock.calls[0][1]?.keepAudioSessionActive).toBe(true);
});

test("seeks exactly and keeps the pitch at a slow rate", async () => {
  const { nativePlayer, startSound } = setUpPlayer();
  await startSound({ startSeconds: 1.2, rate: 0.5 });
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.2, 0, 0);
  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.5, "high");
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test("waits for the file to load before it seeks", async () => {
  const { nativePlayer, emitStatus, startSound } = setUpPlayer({ isLoaded: false });
  await startSound();
  expect(nativePlayer.seekTo).not.toHaveBeenCalled();
  emitStatus({ isLoaded: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(nativePlayer.play).toHaveBeenCalled();
});

test("pauses at the end and leaves no listener or timer", async () => {
  const { nativePlayer, listeners, emitStatus, startSound } = setUpPlayer();
  const { result } = await startSound();
  emitStatus({ didJustFinish: true });
  expect(await result).toBe("finished");
  expect(nativePlayer.pause).toHaveBeenCalled();
  expect([listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test.each([
  { currentTime: 1, expected: "interrupted" },
  { currentTime: 2.99, expected: "finished" },
])("reports a system pause at $currentTime of 3 s as $expected", async (testCase) => {
  const { nativePlayer, emitStatus, startSound } = setUpPlayer();
  const { result } = await startSound();
  emitStatus({ playing: true });
  nativePlayer.paused = true;
  emitStatus({ currentTime: testCase.currentTime });
  expect(await result).toBe(testCase.expected);
});

test("does not take buffering for an interruption", async () => {
  const { nativePlayer, emitStatus, startSound } = setUpPlayer();
  await startSound();
  emitStatus({ playing: true });
  emitStatus({ playing: false });
  expect(nativePlayer.pause).not.toHaveBeenCalled();
});

test("never starts a sound that was stopped while it loaded", async () => {
  const { nativePlayer, emitStatus, startSound } = setUpPlayer({ isLoaded: false });
  const { result, controller } = await startSound();
  controller.abort();
  emitStatus({ isLoaded: true });
  await jest.runAllTimersAsync();
  expect(await result).toBe("stopped");
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test("rejects with an error that occurred during preloading", async () => {
  const { emitStatus, startSound } = setUpPlayer({ isLoaded: false });
  emitStatus({ isLoaded: false, error: "Source error" });
  expect(await (await startSound()).result).toContain("Source error");
});

test("rejects when the sound never starts", async () => {
  const { result } = await setUpPlayer().startSound();
  await jest.runAllTimersAsync();
  expect(await result).toContain("No playback within");
});

test("sets the audio mode again after that failed", async () => {
  const { nativePlayer, startSound } = setUpPlayer();
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error("A call is active"));
  expect(await (await startSound()).result).toBe("A call is active");
  await startSound();
  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test("extrapolates the position between status updates", async () => {
  const { player, emitStatus, startSound } = setUpPlayer();
  await startSound({ rate: 0.5 });
  emitStatus({ playing: true, currentTime: 1 });
  jest.advanceTimersByTime(80);
  expect(player.getPositionSeconds()).toBeCloseTo(1.04);
});

test("frees the native player on release", () => {
  const { player, nativePlayer } = setUpPlayer();
  player.release();
  expect(nativePlayer.release).toHaveBeenCalled();
});
