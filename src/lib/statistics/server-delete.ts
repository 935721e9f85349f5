import { logInfo, logRejection } from "@/src/lib/logger";
import type { CollectorDependencies } from "./event-uploader";

/**
 * An upload that ended without a response can reach the database after the delete. So each delete
 * is sent again after twice the function's 60 s timeout, when no such upload can still be running.
 */
const REPEAT_DELAY_MS = 120_000;

interface ServerDelete {
  requestDelete(): Promise<void>;
  /** Sends nothing unless a delete is pending. */
  sendPendingDelete(): Promise<void>;
}

export function createServerDelete({
  storage: { settings, statisticsQueue },
  collector,
  runExclusively,
}: CollectorDependencies): ServerDelete {
  async function deleteAndRotateId(): Promise<void> {
    const { installId, isServerDeletePending, retiredInstallIds } = settings.store.getState();
    if (!isServerDeletePending) return;
    try {
      await collector.deleteRecords({ installId });
    } catch (error) {
      logInfo(`Server delete failed: ${String(error)}`);
      return;
    }
    await settings.rotateInstallId({
      isServerDeletePending: false,
      retiredInstallIds: [...retiredInstallIds, installId],
    });
    scheduleRepeat(installId);
  }

  async function repeatDelete(installId: string): Promise<void> {
    await collector.deleteRecords({ installId });
    const { retiredInstallIds } = settings.store.getState();
    await settings.updateSettings({
      retiredInstallIds: retiredInstallIds.filter((id) => id !== installId),
    });
  }

  function scheduleRepeat(installId: string): void {
    setTimeout(() => {
      logRejection("Repeated server delete failed", runExclusively(repeatDelete, installId));
    }, REPEAT_DELAY_MS);
  }

  settings.store.getState().retiredInstallIds.forEach(scheduleRepeat);

  return {
    async requestDelete() {
      await statisticsQueue.clearEvents();
      await settings.updateSettings({ isServerDeletePending: true });
      return runExclusively(deleteAndRotateId);
    },
    sendPendingDelete: () => runExclusively(deleteAndRotateId),
  };
}
