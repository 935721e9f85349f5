import type { InputProgress, RecordingAnalyzer } from "@/src/lib/analysis/types";
import type { Microphone, MicrophoneBuffer } from "@/src/lib/device/microphone";

export const MAX_RECORDING_SECONDS = 15;

/** The automatic stop: this much silence after speech, or this long without any speech. */
const END_OF_SPEECH_SECONDS = 2;
const NO_SPEECH_SECONDS = 5;

/** A call or a route change ends the buffers without an event. Bluetooth starts within 1 s. */
export const STALL_TIMEOUT_MS = 2000;

type CaptureOptions = {
  microphone: Microphone;
  analyzer: RecordingAnalyzer;
  isAutomaticStopOn: boolean;
  /** Not yet aborted. Aborting it ends the capture. */
  signal: AbortSignal;
  onProgress: (progress: InputProgress) => void;
};

type CaptureOutcome = "ended" | "stalled";

/** Feeds the microphone to `analyzer`. The stream is closed by the time this settles. */
export async function captureSpeech(options: CaptureOptions): Promise<CaptureOutcome> {
  const { microphone, analyzer, isAutomaticStopOn, signal, onProgress } = options;
  let endCapture: (outcome: CaptureOutcome) => void;
  let failCapture: (error: unknown) => void;
  const completion = new Promise<CaptureOutcome>((resolve, reject) => {
    endCapture = resolve;
    failCapture = reject;
  });
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let hasReachedEnd = false;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => endCapture("stalled"), STALL_TIMEOUT_MS);
  }

  function processBuffer(buffer: MicrophoneBuffer): void {
    if (hasReachedEnd || signal.aborted) return;
    restartStallTimer();
    try {
      const progress = analyzer.appendBuffer(buffer);
      onProgress(progress);
      hasReachedEnd = shouldStop(progress, isAutomaticStopOn);
      if (hasReachedEnd) endCapture("ended");
    } catch (error) {
      // An exception that leaves a native event's listener terminates the app.
      failCapture(error);
    }
  }

  signal.addEventListener("abort", () => endCapture("ended"));
  const stream = await microphone.openStream(processBuffer);
  restartStallTimer();
  return completion.finally(() => {
    clearTimeout(stallTimer);
    stream.close();
  });
}

function shouldStop(progress: InputProgress, isAutomaticStopOn: boolean): boolean {
  if (progress.durationSeconds >= MAX_RECORDING_SECONDS) return true;
  if (!isAutomaticStopOn) return false;
  return progress.hasSpeechStarted
    ? progress.trailingSilenceSeconds >= END_OF_SPEECH_SECONDS
    : progress.durationSeconds >= NO_SPEECH_SECONDS;
}
