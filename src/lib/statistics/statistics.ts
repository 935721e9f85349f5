import pLimit from "p-limit";
import type { Storage } from "@/src/lib/data/storage";
import type { AppLifecycle } from "@/src/lib/device/app-lifecycle";
import type { Clock } from "@/src/lib/device/clock";
import type { CrashReporter } from "@/src/lib/device/crash-reporter";
import type { Network } from "@/src/lib/device/network";
import { logRejection } from "@/src/lib/logger";
import { createCollectorClient } from "./collector-client";
import { createEventUploader } from "./event-uploader";
import type { FailureCode, ScreenName } from "./schema";
import { createServerDelete } from "./server-delete";

/** Without consent nothing is queued or reported, and the only request is a requested delete. */
export interface Statistics {
  trackScreen(screen: ScreenName): void;
  /** The event names the screen that was tracked last. */
  trackFailure(failureCode: FailureCode): void;
  /** Reports an error that an error boundary caught. */
  reportCrash(error: unknown): void;
  setConsent(hasConsent: boolean): Promise<void>;
  /** Until the collector confirms, `isServerDeletePending` stays set and the delete is retried. */
  deleteServerRecords(): Promise<void>;
}

type StatisticsDependencies = {
  config: { collectorUrl: string | null };
  storage: Pick<Storage, "settings" | "statisticsQueue">;
  crashReporter: CrashReporter;
  network: Network;
  appLifecycle: AppLifecycle;
  clock: Clock;
};

export function createStatistics({
  config,
  storage,
  crashReporter,
  network,
  appLifecycle,
  clock,
}: StatisticsDependencies): Statistics {
  const collector = createCollectorClient(config.collectorUrl);
  const runExclusively = pLimit(1);
  const uploader = createEventUploader({ storage, collector, runExclusively });
  const serverDelete = createServerDelete({ storage, collector, runExclusively });
  let isEnabled = false;
  let currentScreen: ScreenName = "today";

  function applyConsent(hasConsent: boolean): void {
    isEnabled = hasConsent;
    crashReporter.setEnabled(hasConsent);
    if (!hasConsent) logRejection("Failed to discard statistics", uploader.discardEvents());
  }

  function trackEvent(failureCode: FailureCode | null): void {
    if (!isEnabled) return;
    const event = { screen: currentScreen, failureCode, at: clock.getNow().toISOString() };
    logRejection("Failed to queue a statistics event", uploader.enqueueEvent(event));
  }

  function sendPendingRequests(): void {
    logRejection("Failed to complete the server delete", serverDelete.sendPendingDelete());
    if (isEnabled) uploader.flushEvents();
  }

  applyConsent(storage.settings.store.getState().statsConsent);
  sendPendingRequests();
  appLifecycle.subscribe((state) => {
    if (state !== "inactive") sendPendingRequests();
  });
  network.subscribe((connectionType) => {
    if (connectionType !== "none") sendPendingRequests();
  });

  return {
    trackScreen(screen) {
      currentScreen = screen;
      trackEvent(null);
    },
    trackFailure: trackEvent,
    reportCrash(error) {
      crashReporter.reportError(error);
      trackEvent("screen_crashed");
    },
    async setConsent(hasConsent) {
      // A withdrawal takes effect before it is stored, and even if storing it fails.
      if (!hasConsent) applyConsent(false);
      await storage.settings.updateSettings({ statsConsent: hasConsent, consentAsked: true });
      applyConsent(hasConsent);
    },
    deleteServerRecords: serverDelete.requestDelete,
  };
}
