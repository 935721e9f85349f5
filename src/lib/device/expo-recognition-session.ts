import {
  ExpoSpeechRecognitionModule,
  SpeechRecognizerErrorAndroid,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionOptions,
} from "expo-speech-recognition";

/** Twice the longest recording, because Android streams the file at a limited rate. */
const SESSION_TIMEOUT_MS = 30_000;

/** How long to wait for `end` after an error. One iOS failure never emits it. */
const END_TIMEOUT_MS = 1_000;

export type SessionErrorCode = ExpoSpeechRecognitionErrorCode | "timeout";

export type SessionResult =
  { kind: "transcript"; text: string } | { kind: "failed"; errorCode: SessionErrorCode };

/** Events carry no request identifier, so the caller must run one session at a time. */
export async function runRecognitionSession(
  options: ExpoSpeechRecognitionOptions,
  signal?: AbortSignal,
): Promise<SessionResult> {
  if (signal?.aborted) return { kind: "failed", errorCode: "aborted" };

  const segments: string[] = [];
  const errorCodes: SessionErrorCode[] = [];
  const timers = [setTimeout(() => abortSession("timeout"), SESSION_TIMEOUT_MS)];
  let resolveEnd: () => void;
  const sessionEnd = new Promise<void>((resolve) => (resolveEnd = resolve));

  function recordError(errorCode: SessionErrorCode): void {
    errorCodes.push(errorCode);
    timers.push(setTimeout(resolveEnd, END_TIMEOUT_MS));
  }

  function abortSession(errorCode: SessionErrorCode): void {
    recordError(errorCode);
    ExpoSpeechRecognitionModule.abort();
  }

  const handleAbort = (): void => abortSession("aborted");
  signal?.addEventListener("abort", handleAbort);
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener("result", ({ isFinal, results }) => {
      if (isFinal && results.length > 0) segments.push(results[0].transcript.trim());
    }),
    ExpoSpeechRecognitionModule.addListener("error", (event) => recordError(getErrorCode(event))),
    ExpoSpeechRecognitionModule.addListener("end", () => resolveEnd()),
  ];

  try {
    ExpoSpeechRecognitionModule.start(options);
    await sessionEnd;
    return createSessionResult(segments.filter(Boolean).join(" "), errorCodes.at(0));
  } finally {
    timers.forEach((timer) => clearTimeout(timer));
    subscriptions.forEach((subscription) => subscription.remove());
    signal?.removeEventListener("abort", handleAbort);
  }
}

/**
 * Android disconnects a session that starts while it is still unbinding the previous recognizer,
 * such as that of the locale query. The library calls this "network", but a retry succeeds.
 */
function getErrorCode({ error, code }: ExpoSpeechRecognitionErrorEvent): SessionErrorCode {
  return code === SpeechRecognizerErrorAndroid.ERROR_SERVER_DISCONNECTED ? "busy" : error;
}

/** "no-speech" after some text is the silence at the end of the file, not a failure. */
function createSessionResult(
  text: string,
  errorCode: SessionErrorCode = "no-speech",
): SessionResult {
  const isComplete = text !== "" && errorCode === "no-speech";
  return isComplete ? { kind: "transcript", text } : { kind: "failed", errorCode };
}
