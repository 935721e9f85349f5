import { createStore, type StoreApi } from "zustand/vanilla";
import type { Session } from "@/src/lib/data/records";
import type { AppLifecycle } from "@/src/lib/device/app-lifecycle";
import type { Clock } from "@/src/lib/device/clock";
import { NO_RECOGNISER_SUPPORT, type RecogniserSupport } from "@/src/lib/device/recogniser";
import { logError, logInfo, logRejection } from "@/src/lib/logger";
import type { Statistics } from "@/src/lib/statistics/statistics";
import { getRecognitionStatus, type RecognitionStatus } from "./recognition-status";
import { transcribeSession, type TranscriptionDependencies } from "./transcribe-session";
import { isTranscriptMatch } from "./word-error-rate";

type Check = { sessionId: string; sentenceText: string };

type RecognitionState = {
  /** Refreshed whenever the app returns to the foreground, as it does from system settings. */
  support: RecogniserSupport;
  checkingSessionIds: string[];
  /** The latest attempt, while it waits for the learner's answer on server recognition. */
  checkAwaitingConsent: Check | null;
};

export interface Recognition {
  store: StoreApi<RecognitionState>;
  isAutomaticStopOn(): boolean;
  /** Shows the system's dialog if it has never been answered. Never rejects. */
  requestPermission(): Promise<void>;
  /** Stores a measured sentence's transcript and match mark, in the background. */
  checkSession(session: Session, sentenceText: string): void;
  /** Resolves to true once a day while the permission is denied: the caller shows the prompt. */
  claimDailyPrompt(): Promise<boolean>;
  /** On agreement, also checks the attempt that was waiting for the answer. */
  setServerConsent(hasConsent: boolean): Promise<void>;
  downloadOfflineModel(): Promise<void>;
}

type Dependencies = TranscriptionDependencies & {
  statistics: Pick<Statistics, "trackFailure">;
  appLifecycle: AppLifecycle;
  clock: Clock;
};

const USABLE_STATUSES: RecognitionStatus[] = ["on_device", "server", "needs_server_consent"];

export function createRecognition(dependencies: Dependencies): Recognition {
  const { recogniser, storage, statistics, appLifecycle, clock } = dependencies;
  const { settings } = storage;
  const store = createStore<RecognitionState>(() => ({
    support: NO_RECOGNISER_SUPPORT,
    checkingSessionIds: [],
    checkAwaitingConsent: null,
  }));

  function getStatus(): RecognitionStatus {
    return getRecognitionStatus(store.getState().support, settings.store.getState());
  }

  async function refreshSupport(): Promise<void> {
    store.setState({ support: await recogniser.getSupport() });
  }

  async function runCheck(check: Check): Promise<void> {
    const transcription = await transcribeSession(dependencies, check.sessionId);
    switch (transcription?.kind) {
      case "transcript":
        return storage.sessions.setRecognition(check.sessionId, {
          recognized: isTranscriptMatch(check.sentenceText, transcription.text)
            ? "match"
            : "mismatch",
          transcript: transcription.text,
        });
      case "server_required":
        if (settings.store.getState().serverRecognitionConsent !== "unasked") return;
        return store.setState({ checkAwaitingConsent: check });
      case "failed":
        logInfo(`Recognition failed with errorCode=${transcription.errorCode}`);
        return statistics.trackFailure("recognition_failed");
    }
  }

  function startCheck(check: Check): void {
    if (!USABLE_STATUSES.includes(getStatus())) return;
    setChecking(check.sessionId, true);
    const completion = runCheck(check).finally(() => setChecking(check.sessionId, false));
    logRejection("Recognition failed", completion);
  }

  function setChecking(sessionId: string, isChecking: boolean): void {
    const otherIds = store.getState().checkingSessionIds.filter((id) => id !== sessionId);
    store.setState({ checkingSessionIds: isChecking ? [...otherIds, sessionId] : otherIds });
  }

  function startRefresh(): void {
    logRejection("Failed to read the recogniser's support", refreshSupport());
  }

  startRefresh();
  appLifecycle.subscribe((state) => {
    if (state === "active") startRefresh();
  });

  return {
    store,
    isAutomaticStopOn: () => getStatus() !== "off" && getStatus() !== "denied",
    async requestPermission() {
      if (getStatus() !== "needs_permission") return;
      try {
        await recogniser.requestPermission();
        await refreshSupport();
      } catch (error) {
        logError("Failed to request the recognition permission", error);
      }
    },
    checkSession(session, sentenceText) {
      store.setState({ checkAwaitingConsent: null });
      if (session.status === "measured") startCheck({ sessionId: session.id, sentenceText });
    },
    async claimDailyPrompt() {
      await refreshSupport();
      const dateKey = clock.getDateKey();
      const isDue = settings.store.getState().lastRecognitionPromptDate !== dateKey;
      if (getStatus() !== "denied" || !isDue) return false;
      await settings.updateSettings({ lastRecognitionPromptDate: dateKey });
      return true;
    },
    async setServerConsent(hasConsent) {
      const { checkAwaitingConsent } = store.getState();
      // An agreement counts only once it is stored. A refusal ends the question regardless.
      if (hasConsent) await settings.updateSettings({ serverRecognitionConsent: "granted" });
      store.setState({ checkAwaitingConsent: null });
      if (!hasConsent) await settings.updateSettings({ serverRecognitionConsent: "declined" });
      else if (checkAwaitingConsent !== null) startCheck(checkAwaitingConsent);
    },
    async downloadOfflineModel() {
      await recogniser.downloadOfflineModel();
      await refreshSupport();
    },
  };
}
