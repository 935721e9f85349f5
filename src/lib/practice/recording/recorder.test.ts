import { createRecordingAnalyzer } from "@/src/lib/analysis/recording-analyzer";
import { createPlayback } from "@/src/lib/practice/playback/playback";
import { createFakeAppLifecycle } from "@/test/fakes/fake-app-lifecycle";
import { createFakeAudioOutput } from "@/test/fakes/fake-audio-output";
import { createFakeFileStore } from "@/test/fakes/fake-file-store";
import { createFakeMicrophone } from "@/test/fakes/fake-microphone";
import { createRoomNoise, loadReading } from "@/test/microphone-input";
import { STALL_TIMEOUT_MS } from "./capture-speech";
import { createRecorder, type RecorderStatus } from "./recorder";

jest.mock("@/src/lib/logger");

function setUpRecorder({ isAutomaticStopOn = true } = {}) {
  const microphone = createFakeMicrophone();
  const audioOutput = createFakeAudioOutput();
  const appLifecycle = createFakeAppLifecycle();
  const playback = createPlayback({ audioOutput, appLifecycle, files: createFakeFileStore() });
  const announceStart = jest.fn(async () => {});
  const recognition = {
    requestPermission: async () => {},
    isAutomaticStopOn: () => isAutomaticStopOn,
  };
  const recorder = createRecorder({
    microphone,
    appLifecycle,
    playback,
    recognition,
    announceStart,
  });
  const statuses: RecorderStatus[] = [];
  recorder.statusStore.subscribe((status) => statuses.push(status));

  async function startRecording() {
    const analysis = recorder.recordSpeech(async () => createRecordingAnalyzer(null));
    await jest.advanceTimersByTimeAsync(0);
    return { analysis };
  }

  /** Also checks that the microphone is released and that nothing restarts it. */
  async function expectFinalStatus(expectedStatus: RecorderStatus) {
    await jest.advanceTimersByTimeAsync(10);
    expect(recorder.statusStore.getState()).toBe(expectedStatus);
    expect([microphone.getOpenStreamCount(), jest.getTimerCount()]).toEqual([0, 0]);
  }

  const fakes = { microphone, audioOutput, appLifecycle, announceStart };
  return { ...fakes, recorder, playback, statuses, startRecording, expectFinalStatus };
}

const delayOneSecond = () => new Promise<void>((resolve) => setTimeout(resolve, 1000));

beforeEach(() => jest.useFakeTimers());

test("passes through every state of an attempt that is stopped by a tap", async () => {
  const { recorder, microphone, statuses, startRecording, expectFinalStatus } = setUpRecorder();
  await startRecording();
  microphone.feedAudio(await loadReading());
  recorder.stopRecording();
  await expectFinalStatus("measured");
  expect(statuses).toEqual(["starting", "recording", "stopped", "analysing", "measured"]);
});

test("stops by itself 2 s after the speech", async () => {
  const { microphone, startRecording, expectFinalStatus } = setUpRecorder();
  await startRecording();
  microphone.feedAudio(await loadReading());
  microphone.feedAudio(createRoomNoise(1.4));
  await jest.advanceTimersByTimeAsync(10);
  expect(microphone.getOpenStreamCount()).toBe(1);
  microphone.feedAudio(createRoomNoise(0.7));
  await expectFinalStatus("measured");
});

test.each([
  { isAutomaticStopOn: true, expectedSeconds: 5 },
  { isAutomaticStopOn: false, expectedSeconds: 15 },
])(
  "records $expectedSeconds s of silence when isAutomaticStopOn=$isAutomaticStopOn",
  async (testCase) => {
    const { recorder, microphone, startRecording, expectFinalStatus } = setUpRecorder(testCase);
    await startRecording();
    microphone.feedAudio(createRoomNoise(16));
    await expectFinalStatus("no_sound");
    expect(recorder.inputStore.getState().durationSeconds).toBe(testCase.expectedSeconds);
  },
);

test.each(["inactive", "background"] as const)(
  "discards the recording when the app becomes %s",
  async (state) => {
    const { microphone, appLifecycle, startRecording, expectFinalStatus } = setUpRecorder();
    const { analysis } = await startRecording();
    microphone.feedAudio(createRoomNoise(1));
    appLifecycle.setState(state);
    appLifecycle.setState("active");
    await expectFinalStatus("interrupted");
    expect(await analysis).toBeNull();
  },
);

test("ends the recording when the buffers cease, as they do in a call", async () => {
  const { microphone, startRecording, expectFinalStatus } = setUpRecorder();
  await startRecording();
  microphone.feedAudio(createRoomNoise(1));
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  await expectFinalStatus("interrupted");
});

test("discards the recording on a reset", async () => {
  const { recorder, microphone, startRecording, expectFinalStatus } = setUpRecorder();
  await startRecording();
  microphone.feedAudio(createRoomNoise(1));
  recorder.resetRecorder();
  await expectFinalStatus("idle");
});

test("a double tap makes no attempt", async () => {
  const { recorder, microphone, startRecording, expectFinalStatus } = setUpRecorder();
  await startRecording();
  microphone.feedAudio(createRoomNoise(0.2));
  recorder.stopRecording();
  await expectFinalStatus("idle");
});

test("a second start opens no second stream", async () => {
  const { microphone, startRecording } = setUpRecorder();
  await Promise.all([startRecording(), startRecording()]);
  expect(microphone.startCount).toBe(1);
});

test("closes a stream that opens after the stop", async () => {
  const { recorder, microphone, startRecording, expectFinalStatus } = setUpRecorder();
  const { openStream } = microphone;
  microphone.openStream = (onBuffer) => delayOneSecond().then(() => openStream(onBuffer));
  await startRecording();
  recorder.stopRecording();
  await jest.advanceTimersByTimeAsync(1000);
  expect(microphone.startCount).toBe(1);
  await expectFinalStatus("idle");
});

test("does not take the permission dialog for an interruption", async () => {
  const { microphone, appLifecycle, startRecording } = setUpRecorder();
  microphone.requestPermission = async () => {
    appLifecycle.setState("background");
    return true;
  };
  await startRecording();
  appLifecycle.setState("active");
  await jest.advanceTimersByTimeAsync(10);
  expect(microphone.getOpenStreamCount()).toBe(1);
});

test.each([
  { changes: { isPermissionGranted: false }, expectedStatus: "permission_denied" },
  { changes: { isFailing: true }, expectedStatus: "failed" },
] as const)("ends as $expectedStatus, and playback still works", async (testCase) => {
  const { microphone, playback, startRecording, expectFinalStatus } = setUpRecorder();
  Object.assign(microphone, testCase.changes);
  await startRecording();
  await expectFinalStatus(testCase.expectedStatus);
  void playback.playFile("native.wav");
  expect(playback.store.getState().playingPath).toBe("native.wav");
});

test("fails cleanly on a buffer that the analyzer refuses", async () => {
  const { recorder, microphone, expectFinalStatus } = setUpRecorder();
  const analyzer = createRecordingAnalyzer(null);
  analyzer.appendBuffer = () => {
    throw new RangeError("Unsupported sampleRate");
  };
  void recorder.recordSpeech(async () => analyzer);
  await jest.advanceTimersByTimeAsync(0);
  microphone.feedAudio(createRoomNoise(1));
  await expectFinalStatus("failed");
});

test("nothing plays during a recording", async () => {
  const { audioOutput, playback, startRecording } = setUpRecorder();
  void playback.playFile("native.wav");
  await jest.advanceTimersByTimeAsync(0);
  await startRecording();
  expect(await playback.playFile("native.wav")).toBe("stopped");
  expect(audioOutput.getPlayingUris()).toEqual([]);
});

test("opens the microphone only after the announcement has been spoken", async () => {
  const { microphone, announceStart, startRecording } = setUpRecorder();
  announceStart.mockImplementation(delayOneSecond);
  await startRecording();
  expect(microphone.startCount).toBe(0);
  await jest.advanceTimersByTimeAsync(1000);
  expect(microphone.startCount).toBe(1);
});
