import { createStore, type StoreApi } from "zustand/vanilla";
import { normalizeLoudness } from "@/src/lib/analysis/loudness";
import { sliceAudio } from "@/src/lib/analysis/pcm";
import { createRecordingAnalyzer } from "@/src/lib/analysis/recording-analyzer";
import { yieldToUi } from "@/src/lib/analysis/time-slicing";
import type { NotMeasuredCause, RecordingAnalysis } from "@/src/lib/analysis/types";
import { encodeWav } from "@/src/lib/analysis/wav";
import { getWordText } from "@/src/lib/content/catalog";
import type { PairSide, Sentence } from "@/src/lib/content/types";
import type { Session } from "@/src/lib/data/records";
import type { Storage } from "@/src/lib/data/storage";
import type { Clock } from "@/src/lib/device/clock";
import type { FileStore } from "@/src/lib/device/file-store";
import { logError, logRejection } from "@/src/lib/logger";
import type { PracticeDay } from "@/src/lib/practice/practice-day";
import type { Recognition } from "@/src/lib/practice/recognition/recognition";
import type { Statistics } from "@/src/lib/statistics/statistics";
import type { AudioLibrary } from "@/src/lib/voice/audio-library";
import type { OwnVoice } from "@/src/lib/voice/own-voice";
import { buildFeedback, formatTipCode, loadFeedbackHistory, type Feedback } from "./feedback";
import type { Recorder } from "./recorder";
import { createReferenceLoader } from "./reference-loader";

export type AttemptTarget = "sentence" | PairSide;

/** A recording with sound. It is shown as soon as it is analysed, and saved afterwards. */
export type Attempt = {
  startedAt: Date;
  notMeasuredCause: NotMeasuredCause | null;
  /** Null unless the attempt is a measured sentence. */
  feedback: Feedback | null;
  /** Null until the attempt is saved. */
  session: Session | null;
  /** Set while the save has failed. The audio stays in memory for it. */
  retrySave: (() => void) | null;
};

type LatestAttempts = Partial<Record<AttemptTarget, Attempt>>;

export interface Attempts {
  store: StoreApi<LatestAttempts>;
  /** Starts the work that a reading will need, so that neither Record nor Stop waits for it. */
  prepareSentence(sentence: Sentence): void;
  /** Resolves to whether the store has a new attempt. Never rejects. */
  recordSentence(recorder: Recorder, day: PracticeDay): Promise<boolean>;
  /** Resolves to the saved session, or to null. Never rejects. */
  recordWord(recorder: Recorder, day: PracticeDay, side: PairSide): Promise<Session | null>;
  /** Carries a tap on the Result's Try again to Sentence Practice, which owns the recorder. */
  requestRetry(): void;
  /** Returns true once after each `requestRetry`. */
  consumeRetryRequest(): boolean;
  /** Call it when the learner leaves the practice, so that the next visit shows none of its state. */
  clearAttempts(): void;
}

type Dependencies = {
  files: FileStore;
  clock: Clock;
  storage: Storage;
  audioLibrary: Pick<AudioLibrary, "getClip">;
  recognition: Pick<Recognition, "checkSession">;
  ownVoice: Pick<OwnVoice, "addRecording" | "prepareRendition">;
  statistics: Pick<Statistics, "trackFailure">;
};

type Recording = Pick<Attempt, "startedAt" | "feedback"> & {
  day: PracticeDay;
  target: AttemptTarget;
  analysis: RecordingAnalysis;
};

export function isSaving(attempt: Attempt): boolean {
  return attempt.session === null && attempt.retrySave === null;
}

export function createAttempts(dependencies: Dependencies): Attempts {
  const { files, clock, storage, audioLibrary, recognition, ownVoice, statistics } = dependencies;
  const store = createStore<LatestAttempts>(() => ({}));
  const loadReference = createReferenceLoader(audioLibrary, files);
  let isRetryRequested = false;

  storage.recordings.subscribeToDeletion(() =>
    logRejection("Reading the attempts' sessions failed", removeDeletedAttempts()),
  );

  /** An unsaved attempt stays, because the learner may have deleted other audio to save it. */
  async function removeDeletedAttempts(): Promise<void> {
    for (const [target, attempt] of Object.entries(store.getState())) {
      const session = attempt?.session && (await storage.sessions.getSession(attempt.session.id));
      if (session?.recordingPath === null) store.setState({ [target]: undefined });
    }
  }

  /** Does nothing once a later attempt has replaced the recording's. */
  function updateAttempt({ target, startedAt }: Recording, changes: Partial<Attempt>): void {
    const attempt = store.getState()[target];
    if (attempt?.startedAt === startedAt) store.setState({ [target]: { ...attempt, ...changes } });
  }

  async function storeSession(recording: Recording): Promise<Session> {
    const { day, target, startedAt, analysis, feedback } = recording;
    const audio = normalizeLoudness(sliceAudio(analysis.audio, analysis.storedSpan));
    const session = await storage.sessions.saveSession({
      dateKey: day.plan.dateKey,
      practiceDateKey: day.practiceDateKey,
      targetWord: target === "sentence" ? null : getWordText(day.pair, target),
      startedAt,
      status: analysis.status,
      measurement: feedback,
      tipCode: feedback && formatTipCode(feedback.tip),
      wavBytes: encodeWav(audio),
    });
    if (target === "sentence") recognition.checkSession(session, day.sentence.text);
    if (session.sentenceMatch === "same") ownVoice.addRecording(session.id, audio);
    return session;
  }

  async function saveRecording(recording: Recording): Promise<Session | null> {
    updateAttempt(recording, { retrySave: null });
    // The scores render before the audio is encoded.
    await yieldToUi();
    try {
      const session = await storeSession(recording);
      updateAttempt(recording, { session });
      return session;
    } catch (error) {
      logError("Saving the attempt failed", error);
      statistics.trackFailure("save_failed");
      updateAttempt(recording, { retrySave: () => void saveRecording(recording) });
      return null;
    }
  }

  function submitRecording(recording: Recording): Promise<Session | null> {
    const { status } = recording.analysis;
    if (status !== "measured") statistics.trackFailure(status);
    if (status !== "no_sound") store.setState({ [recording.target]: createAttempt(recording) });
    return saveRecording(recording);
  }

  return {
    store,

    prepareSentence(sentence) {
      logRejection("Preparing the reference failed", loadReference(sentence));
      ownVoice.prepareRendition(sentence, "today");
    },

    async recordSentence(recorder, day) {
      const startedAt = clock.getNow();
      const history = loadFeedbackHistory(storage.sessions, day.pair.id);
      const analysis = await recorder.recordSpeech(async () =>
        createRecordingAnalyzer(await loadReference(day.sentence)),
      );
      if (analysis === null) return false;
      const measurement = analysis.status === "measured" ? analysis.measurement : null;
      const feedback =
        measurement && buildFeedback(measurement, analysis.storedSpan, day.sentence, await history);
      void submitRecording({ day, target: "sentence", startedAt, analysis, feedback });
      return analysis.status !== "no_sound";
    },

    async recordWord(recorder, day, side) {
      const startedAt = clock.getNow();
      const analysis = await recorder.recordSpeech(async () => createRecordingAnalyzer(null));
      return (
        analysis && submitRecording({ day, target: side, startedAt, analysis, feedback: null })
      );
    },

    requestRetry() {
      isRetryRequested = true;
    },

    consumeRetryRequest() {
      const wasRequested = isRetryRequested;
      isRetryRequested = false;
      return wasRequested;
    },

    clearAttempts() {
      isRetryRequested = false;
      store.setState({}, true);
    },
  };
}

function createAttempt({ startedAt, analysis, feedback }: Recording): Attempt {
  return {
    startedAt,
    notMeasuredCause: analysis.status === "not_measured" ? analysis.cause : null,
    feedback,
    session: null,
    retrySave: null,
  };
}
