import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from "expo-speech-recognition";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { supportsOnDeviceRecognition } from "@/modules/privacy";
import {
  runRecognitionSession,
  type SessionErrorCode,
  type SessionResult,
} from "./expo-recognition-session";
import {
  NO_RECOGNISER_SUPPORT,
  type Recogniser,
  type RecogniserSupport,
  type Transcription,
  type TranscriptionOptions,
} from "./recogniser";

const LOCALE = "en-US";

/** Android 13, the first version that transcribes a file. */
const MIN_ANDROID_API_LEVEL = 33;

/** Preferred for server recognition, because Samsung's default service can be offline-only. */
const GOOGLE_SERVICE_PACKAGE = "com.google.android.tts";

/** Android's service answers the locale query through a callback that it may never call. */
const LOCALE_QUERY_TIMEOUT_MS = 5_000;

const BUSY_RETRY_DELAY_MS = 500;

/** On-device failures that the server may not share. */
const FALLBACK_ERROR_CODES: SessionErrorCode[] = [
  "language-not-supported",
  "service-not-allowed",
  "audio-capture",
  "network",
  "client",
  "unknown",
];

export function createExpoRecogniser(): Recogniser {
  const runExclusively = pLimit(1);
  return {
    getSupport,
    async requestPermission() {
      await ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync();
    },
    async downloadOfflineModel() {
      await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: LOCALE });
    },
    transcribe: (uri, options = {}) => runExclusively(transcribeFile, uri, options),
  };
}

async function getSupport(): Promise<RecogniserSupport> {
  if (!canTranscribeFiles()) return NO_RECOGNISER_SUPPORT;
  const { status } = await ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync();
  return { isSupported: true, permission: status, offlineModel: await getOfflineModel() };
}

function canTranscribeFiles(): boolean {
  if (Platform.OS !== "android") return true;
  const hasService =
    ExpoSpeechRecognitionModule.isRecognitionAvailable() ||
    ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
  return hasService && Platform.Version >= MIN_ANDROID_API_LEVEL;
}

async function getOfflineModel(): Promise<RecogniserSupport["offlineModel"]> {
  // The library's iOS checks test the phone's own locale, not `LOCALE`.
  if (Platform.OS === "ios")
    return supportsOnDeviceRecognition(LOCALE) ? "installed" : "unavailable";
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return "unavailable";
  const locales = await Promise.race([
    ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => undefined),
    waitForMs(LOCALE_QUERY_TIMEOUT_MS),
  ]);
  return locales?.installedLocales.includes(LOCALE) ? "installed" : "downloadable";
}

async function transcribeFile(
  uri: string,
  { isServerAllowed = false, signal }: TranscriptionOptions,
): Promise<Transcription> {
  const { isSupported, permission, offlineModel } = await getSupport();
  if (!isSupported) return { kind: "failed", errorCode: "unsupported" };
  if (permission !== "granted") return { kind: "failed", errorCode: "not-allowed" };
  const options = { lang: LOCALE, maxAlternatives: 1, audioSource: { uri } };

  // Without an offline model, iOS ignores requiresOnDeviceRecognition and uploads the audio.
  if (offlineModel === "installed") {
    const result = await runWithRetry({ ...options, requiresOnDeviceRecognition: true }, signal);
    if (result.kind === "transcript" || !FALLBACK_ERROR_CODES.includes(result.errorCode)) {
      return result;
    }
  }

  if (!isServerAllowed) return { kind: "server_required" };
  const packageNames = ExpoSpeechRecognitionModule.getSpeechRecognitionServices();
  const androidRecognitionServicePackage = packageNames.find(
    (name) => name === GOOGLE_SERVICE_PACKAGE,
  );
  return runWithRetry({ ...options, androidRecognitionServicePackage }, signal);
}

async function runWithRetry(
  options: ExpoSpeechRecognitionOptions,
  signal?: AbortSignal,
): Promise<SessionResult> {
  const result = await runRecognitionSession(options, signal);
  if (result.kind === "transcript" || result.errorCode !== "busy") return result;
  await waitForMs(BUSY_RETRY_DELAY_MS);
  return runRecognitionSession(options, signal);
}

function waitForMs(durationMs: number): Promise<undefined> {
  return new Promise((resolve) => setTimeout(() => resolve(undefined), durationMs));
}
