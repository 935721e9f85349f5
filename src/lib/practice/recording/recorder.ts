import { createStore, type StoreApi } from "zustand/vanilla";
import { yieldToUi } from "@/src/lib/analysis/time-slicing";
import type { InputProgress, RecordingAnalysis, RecordingAnalyzer } from "@/src/lib/analysis/types";
import type { AppLifecycle } from "@/src/lib/device/app-lifecycle";
import type { Microphone } from "@/src/lib/device/microphone";
import { logError } from "@/src/lib/logger";
import type { Playback } from "@/src/lib/practice/playback/playback";
import type { Recognition } from "@/src/lib/practice/recognition/recognition";
import { captureSpeech } from "./capture-speech";

/** A stop within this much audio is the second half of a double tap, and not an attempt. */
const DOUBLE_TAP_SECONDS = 0.3;

const ACTIVE_STATUSES = ["starting", "recording", "stopped", "analysing"] as const;

/** From any status that is not active, only the learner starts the next recording. */
export type RecorderStatus =
  | "idle"
  | (typeof ACTIVE_STATUSES)[number]
  | RecordingAnalysis["status"]
  | "permission_denied"
  | "interrupted"
  | "failed";

/** `levelsDbfs` has one value for each 10 ms since the recording started. */
type RecorderInput = Pick<InputProgress, "durationSeconds" | "levelsDbfs">;

export interface Recorder {
  statusStore: StoreApi<RecorderStatus>;
  /** Changes with every buffer, so only the waveform and the timer subscribe to it. */
  inputStore: StoreApi<RecorderInput>;
  /** Runs one recording. Resolves to null when it ends without an attempt, and never rejects. */
  recordSpeech(prepareAnalyzer: PrepareAnalyzer): Promise<RecordingAnalysis | null>;
  stopRecording(): void;
  /** Discards a running recording, and returns to "idle". */
  resetRecorder(): void;
}

type PrepareAnalyzer = () => Promise<RecordingAnalyzer>;

type Dependencies = {
  microphone: Microphone;
  appLifecycle: AppLifecycle;
  playback: Pick<Playback, "suspendPlayback">;
  recognition: Pick<Recognition, "requestPermission" | "isAutomaticStopOn">;
  /** The microphone opens after this resolves, so that the announcement is not recorded. */
  announceStart: () => Promise<void>;
};

/** `discardStatus` is set when the audio must not become an attempt. */
type Run = { controller: AbortController; discardStatus: RecorderStatus | null };

const NO_INPUT: RecorderInput = { durationSeconds: 0, levelsDbfs: [] };

export function isRecorderActive(status: RecorderStatus): boolean {
  return ACTIVE_STATUSES.some((activeStatus) => activeStatus === status);
}

/** Whether the recording ended without anything to play or measure. */
export function isRecordingProblem(
  status: RecorderStatus,
): status is "no_sound" | "interrupted" | "failed" {
  return status === "no_sound" || status === "interrupted" || status === "failed";
}

export function createRecorder(dependencies: Dependencies): Recorder {
  const { microphone, appLifecycle, playback, recognition, announceStart } = dependencies;
  const statusStore = createStore<RecorderStatus>(() => "idle");
  const inputStore = createStore(() => NO_INPUT);
  let currentRun: Run | null = null;

  function discardRun(run: Run, status: RecorderStatus): void {
    run.discardStatus ??= status;
    run.controller.abort();
  }

  function publishProgress({ durationSeconds, levelsDbfs }: InputProgress): void {
    statusStore.setState("recording");
    inputStore.setState((input) => ({
      durationSeconds,
      levelsDbfs: input.levelsDbfs.concat(levelsDbfs),
    }));
  }

  async function runCapture(run: Run, analyzer: RecordingAnalyzer): Promise<void> {
    const { signal } = run.controller;
    if (!signal.aborted) await announceStart();
    if (signal.aborted) return;
    const outcome = await captureSpeech({
      microphone,
      analyzer,
      signal,
      isAutomaticStopOn: recognition.isAutomaticStopOn(),
      onProgress: publishProgress,
    });
    if (outcome === "stalled") discardRun(run, "interrupted");
    if (run.discardStatus === null) statusStore.setState("stopped");
  }

  async function runRecording(
    run: Run,
    prepareAnalyzer: PrepareAnalyzer,
  ): Promise<RecordingAnalysis | null> {
    if (!(await microphone.requestPermission())) discardRun(run, "permission_denied");
    if (run.discardStatus !== null) return null;
    await recognition.requestPermission();
    // A permission dialog also takes the app out of the foreground, so this subscribes after them.
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== "active") discardRun(run, "interrupted");
    });
    try {
      const analyzer = await prepareAnalyzer();
      await runCapture(run, analyzer);
      if (run.discardStatus !== null) return null;
      statusStore.setState("analysing");
      await yieldToUi();
      return run.discardStatus === null ? analyzer.finishAnalysis() : null;
    } finally {
      unsubscribe();
    }
  }

  function resetRecorder(): void {
    inputStore.setState(NO_INPUT);
    if (currentRun === null) statusStore.setState("idle");
    else discardRun(currentRun, "idle");
  }

  return {
    statusStore,
    inputStore,
    resetRecorder,

    async recordSpeech(prepareAnalyzer) {
      if (currentRun !== null) return null;
      const run: Run = { controller: new AbortController(), discardStatus: null };
      currentRun = run;
      inputStore.setState(NO_INPUT);
      statusStore.setState("starting");

      const resumePlayback = await playback.suspendPlayback();
      const analysis = await runRecording(run, prepareAnalyzer).catch((error: unknown) => {
        logError("Recording failed", error);
        return null;
      });
      resumePlayback();
      currentRun = null;
      statusStore.setState(analysis?.status ?? run.discardStatus ?? "failed");
      return analysis;
    },

    stopRecording() {
      if (inputStore.getState().durationSeconds < DOUBLE_TAP_SECONDS) resetRecorder();
      else currentRun?.controller.abort();
    },
  };
}
