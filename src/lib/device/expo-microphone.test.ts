import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioStreamBuffer,
  type PermissionResponse,
} from "expo-audio";
import { Platform } from "react-native";
import { createExpoAudioSession } from "./expo-audio-session";
import { createExpoMicrophone } from "./expo-microphone";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

function setUpMicrophone(platform: "android" | "ios" = "android") {
  Object.assign(Platform, { OS: platform });
  const listeners = new Set<(buffer: AudioStreamBuffer) => void>();
  const stream = {
    start: jest.fn(async () => {}),
    stop: jest.fn(),
    release: jest.fn(),
    addListener(_event: string, listener: (buffer: AudioStreamBuffer) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  jest.mocked(AudioModule.AudioStream).mockImplementation(() => stream as never);
  function emitBuffer(sample: number, sampleRate = 16_000) {
    const data = Float32Array.of(sample).buffer;
    listeners.forEach((listener) => listener({ data, sampleRate, channels: 1, timestamp: 0 }));
  }
  const microphone = createExpoMicrophone(createExpoAudioSession());
  return { microphone, stream, emitBuffer, onBuffer: jest.fn() };
}

function mockPermission(getPermission: () => Promise<PermissionResponse>, granted: boolean) {
  jest.mocked(getPermission).mockResolvedValue({ granted } as PermissionResponse);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("does not request a permission that is already granted", async () => {
  mockPermission(getRecordingPermissionsAsync, true);
  await expect(setUpMicrophone().microphone.requestPermission()).resolves.toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])("reports the answer granted=%s to the dialog", async (granted) => {
  mockPermission(getRecordingPermissionsAsync, false);
  mockPermission(requestRecordingPermissionsAsync, granted);
  await expect(setUpMicrophone().microphone.requestPermission()).resolves.toBe(granted);
});

test.each([
  ["android", 16_000],
  ["ios", 48_000],
] as const)("on %s requests %d Hz", async (platform, sampleRate) => {
  const { microphone, onBuffer } = setUpMicrophone(platform);
  await microphone.openStream(onBuffer);
  expect(AudioModule.AudioStream).toHaveBeenCalledWith(expect.objectContaining({ sampleRate }));
});

test("passes on Android's samples with the rate that it substituted", async () => {
  const { microphone, emitBuffer, onBuffer } = setUpMicrophone();
  await microphone.openStream(onBuffer);
  emitBuffer(0.25, 44_100);
  expect(onBuffer).toHaveBeenCalledWith({ samples: Float32Array.of(0.25), sampleRate: 44_100 });
});

test("compensates for the low gain of measurement mode on iOS", async () => {
  const { microphone, emitBuffer, onBuffer } = setUpMicrophone("ios");
  await microphone.openStream(onBuffer);
  emitBuffer(0.01);
  expect(onBuffer.mock.calls[0][0].samples[0]).toBeCloseTo(0.1);
});

test("drops a buffer that arrives after the stream is closed", async () => {
  const { microphone, emitBuffer, onBuffer } = setUpMicrophone();
  (await microphone.openStream(onBuffer)).close();
  emitBuffer(0.25);
  expect(onBuffer).not.toHaveBeenCalled();
});

test("releases the stream and restores loud playback after every recording", async () => {
  const { microphone, stream, onBuffer } = setUpMicrophone("ios");
  for (const recordingCount of [1, 2]) {
    (await microphone.openStream(onBuffer)).close();
    expect(stream.release).toHaveBeenCalledTimes(recordingCount);
    expect(setAudioModeAsync).toHaveBeenNthCalledWith(recordingCount, {
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: "doNotMix",
    });
    await jest.runAllTimersAsync();
  }
});

test("releases a stream that fails to start", async () => {
  const { microphone, stream, onBuffer } = setUpMicrophone();
  stream.start.mockRejectedValue(new Error("The microphone is busy"));
  await expect(microphone.openStream(onBuffer)).rejects.toThrow("busy");
  expect(stream.release).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenCalled();
});

test("starts no stream before the deactivation that the previous one scheduled", async () => {
  const { microphone, stream, onBuffer } = setUpMicrophone("ios");
  (await microphone.openStream(onBuffer)).close();
  void microphone.openStream(onBuffer);
  await jest.advanceTimersByTimeAsync(100);
  expect(stream.start).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(50);
  expect(stream.start).toHaveBeenCalledTimes(2);
});
