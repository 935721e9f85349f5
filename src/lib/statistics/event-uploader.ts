import type { Limit } from "p-limit";
import type { QueuedEvent } from "@/src/lib/data/statistics-queue";
import type { Storage } from "@/src/lib/data/storage";
import { logInfo } from "@/src/lib/logger";
import type { CollectorClient } from "./collector-client";
import { MAX_EVENTS_PER_REQUEST } from "./limits";
import type { StatisticsEvent } from "./schema";

/** About a month of ordinary use. */
const MAX_QUEUED_EVENT_COUNT = 500;

/** The delay before an upload, by the count of failures before it. The first one forms batches. */
const UPLOAD_DELAYS_MS = [15_000, 30_000, 60_000, 120_000];

/** An event is dropped after this many failures, so that a refused one cannot block the rest. */
const MAX_ATTEMPTS_PER_EVENT = 20;

interface EventUploader {
  enqueueEvent(event: StatisticsEvent): Promise<void>;
  /** Uploads now, with a new series of retries. */
  flushEvents(): void;
  /** Aborts the request in flight and empties the queue. */
  discardEvents(): Promise<void>;
}

export type CollectorDependencies = {
  storage: Pick<Storage, "settings" | "statisticsQueue">;
  collector: CollectorClient;
  /** Shared by uploads and deletes, so that the two are never in flight together. */
  runExclusively: Limit;
};

export function createEventUploader({
  storage: { settings, statisticsQueue },
  collector,
  runExclusively,
}: CollectorDependencies): EventUploader {
  let controller = new AbortController();
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function uploadQueue(): Promise<void> {
    const { signal } = controller;
    for (;;) {
      const batch = await statisticsQueue.listEvents(MAX_EVENTS_PER_REQUEST);
      // Events from after a delete request wait for the new install id.
      const { statsConsent, isServerDeletePending } = settings.store.getState();
      if (batch.length === 0 || signal.aborted || !statsConsent || isServerDeletePending) return;
      await uploadBatch(batch, signal);
      failureCount = 0;
    }
  }

  async function uploadBatch(batch: QueuedEvent[], signal: AbortSignal): Promise<void> {
    const { installId } = settings.store.getState();
    const ids = batch.map(({ id }) => id);
    const events = batch.map(({ screen, failureCode, at }) => ({ screen, failureCode, at }));
    try {
      await collector.sendEvents({ installId, events: events as StatisticsEvent[] }, signal);
    } catch (error) {
      await statisticsQueue.recordFailedAttempt(ids, MAX_ATTEMPTS_PER_EVENT);
      throw error;
    }
    await statisticsQueue.deleteEvents(ids);
  }

  function startUpload(): void {
    clearTimeout(uploadTimer);
    uploadTimer = undefined;
    runExclusively(uploadQueue).catch((error: unknown) => {
      logInfo(`Statistics upload failed: ${String(error)}`);
      failureCount++;
      scheduleUpload();
    });
  }

  function scheduleUpload(): void {
    if (failureCount >= UPLOAD_DELAYS_MS.length) return;
    uploadTimer ??= setTimeout(startUpload, UPLOAD_DELAYS_MS[failureCount]);
  }

  return {
    async enqueueEvent(event) {
      await statisticsQueue.enqueueEvent(event, MAX_QUEUED_EVENT_COUNT);
      scheduleUpload();
    },
    flushEvents() {
      failureCount = 0;
      startUpload();
    },
    discardEvents() {
      controller.abort();
      controller = new AbortController();
      return statisticsQueue.clearEvents();
    },
  };
}
