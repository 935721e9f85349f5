import { EventEmitter } from "node:events";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import { supportsOnDeviceRecognition } from "@/modules/privacy";
import { createExpoRecogniser } from "./expo-recogniser";
import type { TranscriptionOptions } from "./recogniser";

jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {},
  SpeechRecognizerErrorAndroid: { ERROR_SERVER_DISCONNECTED: 11 },
}));
jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("@/modules/privacy", () => ({ supportsOnDeviceRecognition: jest.fn() }));

type LibraryEvent = [name: string, payload?: object];

const URI = "file:///recording.wav";
const END: LibraryEvent = ["end"];
const createError = (error: string): LibraryEvent => ["error", { error }];
const createResult = (transcript: string, isFinal = true): LibraryEvent => [
  "result",
  { isFinal, results: [{ transcript }] },
];

const emitter = new EventEmitter();
let library: ReturnType<typeof createLibraryMock>;

/** Like the real library on iOS, it claims on-device support whatever is true of en-US. */
function createLibraryMock() {
  return {
    start: jest.fn(),
    abort: jest.fn(() => emitEvents([createError("aborted"), END])),
    addListener(name: string, listener: () => void) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    getSpeechRecognizerPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ["en-US"] })),
    getSpeechRecognitionServices: jest.fn((): string[] => []),
  };
}

function emitEvents(events: LibraryEvent[]) {
  setTimeout(() => events.forEach(([name, payload]) => emitter.emit(name, payload)), 10);
}

/** Each argument holds the events of one session. */
function mockSessions(...sessions: LibraryEvent[][]) {
  sessions.forEach((events) => library.start.mockImplementationOnce(() => emitEvents(events)));
}

async function transcribeFile(options?: TranscriptionOptions) {
  const transcription = createExpoRecogniser().transcribe(URI, options);
  await jest.runAllTimersAsync();
  return transcription;
}

function getSessionLocations() {
  return library.start.mock.calls.map(([options]) =>
    options.requiresOnDeviceRecognition ? "device" : "server",
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  library = createLibraryMock();
  Object.assign(ExpoSpeechRecognitionModule, library);
  Object.assign(Platform, { OS: "ios" });
  jest.mocked(supportsOnDeviceRecognition).mockImplementation((locale) => locale === "en-US");
});

test("joins the final results of an on-device session", async () => {
  mockSessions([createResult("I", false), createResult("I think"), createResult(" so"), END]);

  expect(await transcribeFile({ isServerAllowed: true })).toEqual({
    kind: "transcript",
    text: "I think so",
  });
  expect(library.start.mock.calls).toMatchObject([
    [{ lang: "en-US", audioSource: { uri: URI }, requiresOnDeviceRecognition: true }],
  ]);
  expect(emitter.eventNames()).toEqual([]);
});

test("starts nothing on iOS without on-device English or consent", async () => {
  jest.mocked(supportsOnDeviceRecognition).mockReturnValue(false);

  expect(await transcribeFile()).toEqual({ kind: "server_required" });
  expect(library.start).not.toHaveBeenCalled();
});

test.each(["denied", "undetermined"])("starts nothing while permission is %s", async (status) => {
  library.getSpeechRecognizerPermissionsAsync.mockResolvedValue({ status });

  expect(await transcribeFile({ isServerAllowed: true })).toMatchObject({ kind: "failed" });
  expect(library.start).not.toHaveBeenCalled();
});

test.each([
  ["service-not-allowed", true, "transcript", ["device", "server"]],
  ["service-not-allowed", false, "server_required", ["device"]],
  ["no-speech", true, "failed", ["device"]],
  ["not-allowed", true, "failed", ["device"]],
  ["busy", true, "transcript", ["device", "device"]],
])("after %s with isServerAllowed=%s gives %s", async (code, isServerAllowed, kind, locations) => {
  mockSessions([createError(code), END], [createResult("hello"), END]);

  expect(await transcribeFile({ isServerAllowed })).toMatchObject({ kind });
  expect(getSessionLocations()).toEqual(locations);
});

test.each([
  ["an error that no end follows", [createError("not-allowed")], { errorCode: "not-allowed" }],
  ["an end without a result", [END], { errorCode: "no-speech" }],
  ["silence after a result", [createResult("hi"), createError("no-speech"), END], { text: "hi" }],
  [
    "an interrupted result",
    [createResult("hi"), createError("interrupted"), END],
    { kind: "failed" },
  ],
])("handles %s", async (_, events, expectedTranscription) => {
  mockSessions(events);

  expect(await transcribeFile()).toMatchObject(expectedTranscription);
});

test("aborts a session that never ends", async () => {
  expect(await transcribeFile()).toEqual({ kind: "failed", errorCode: "timeout" });
  expect(library.abort).toHaveBeenCalledTimes(1);
});

test("does not fall back to the server once the signal has aborted", async () => {
  const controller = new AbortController();
  mockSessions([createError("network")]);
  setTimeout(() => controller.abort(), 20);

  const transcription = await transcribeFile({ isServerAllowed: true, signal: controller.signal });

  expect(transcription).toEqual({ kind: "failed", errorCode: "aborted" });
  expect(getSessionLocations()).toEqual(["device"]);
});

test("runs concurrent requests one after the other", async () => {
  mockSessions([createResult("first"), END], [createResult("second"), END]);
  const recogniser = createExpoRecogniser();
  const transcriptions = Promise.all([recogniser.transcribe(URI), recogniser.transcribe(URI)]);
  await jest.runAllTimersAsync();

  expect(await transcriptions).toMatchObject([{ text: "first" }, { text: "second" }]);
});

describe("on Android", () => {
  beforeEach(() => {
    Object.assign(Platform, { OS: "android", Version: 33 });
    library.getSupportedLocales.mockResolvedValue({ installedLocales: ["ko-KR"] });
  });

  test("starts nothing before Android 13", async () => {
    Object.assign(Platform, { Version: 32 });

    expect(await transcribeFile({ isServerAllowed: true })).toMatchObject({ kind: "failed" });
    expect(library.start).not.toHaveBeenCalled();
  });

  test.each([
    ["ko-KR", "downloadable"],
    ["en-US", "installed"],
  ])("with %s installed reports the offline model as %s", async (locale, offlineModel) => {
    library.getSupportedLocales.mockResolvedValue({ installedLocales: [locale] });

    expect(await createExpoRecogniser().getSupport()).toMatchObject({ offlineModel });
  });

  test.each([
    ["fails", () => Promise.reject(new Error("error_14"))],
    ["never answers", () => new Promise<never>(() => {})],
  ])("starts nothing without consent when the locale query %s", async (_, queryLocales) => {
    library.getSupportedLocales.mockImplementation(queryLocales);

    expect(await transcribeFile()).toEqual({ kind: "server_required" });
    expect(library.start).not.toHaveBeenCalled();
  });

  test("retries on the device after the service disconnects", async () => {
    library.getSupportedLocales.mockResolvedValue({ installedLocales: ["en-US"] });
    mockSessions([["error", { error: "network", code: 11 }], END], [createResult("hello"), END]);

    expect(await transcribeFile({ isServerAllowed: true })).toMatchObject({ text: "hello" });
    expect(getSessionLocations()).toEqual(["device", "device"]);
  });

  test("prefers Google's service for server recognition", async () => {
    library.getSpeechRecognitionServices.mockReturnValue(["com.samsung", "com.google.android.tts"]);
    mockSessions([createResult("hello"), END]);
    await transcribeFile({ isServerAllowed: true });

    expect(library.start.mock.calls).toMatchObject([
      [{ androidRecognitionServicePackage: "com.google.android.tts" }],
    ]);
  });
});
