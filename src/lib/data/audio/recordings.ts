import { createChangeNotifier } from "@/src/lib/data/change-notifier";
import type { RepositoryContext } from "@/src/lib/data/repository-context";
import type { TransactionTask } from "@/src/lib/data/serialized-database";
import { writeSettings, type QuotaMB, type SettingsRepository } from "@/src/lib/data/settings";
import type { DateKey } from "@/src/lib/device/clock";
import {
  BYTES_PER_MEGABYTE,
  evictToQuota,
  planEviction,
  readUsedBytes,
  removeRecordings,
  type EvictionPlan,
} from "./eviction";
import { excludeFromVoice } from "./voice-profile";

/** `usedBytes` exceeds `quotaBytes` only when nothing but protected recordings remains. */
export type AudioUsage = { usedBytes: number; quotaBytes: number };

export interface RecordingRepository {
  getUsage(): Promise<AudioUsage>;
  /** What `setQuota` would evict. */
  previewQuota(quotaMB: QuotaMB): Promise<EvictionPlan>;
  setQuota(quotaMB: QuotaMB): Promise<void>;
  /** Deletes the day's recordings and transcripts, a voice profile that they fed, and renditions. */
  deleteDay(dateKey: DateKey): Promise<void>;
  /** Deletes every recording and transcript, the voice profile and the audio cache. */
  deleteAll(): Promise<void>;
  /** Calls `listener` after `deleteDay` and `deleteAll`. Returns the function that removes it. */
  subscribeToDeletion(listener: () => void): () => void;
}

export function createRecordingRepository(
  { database, fileTransactions, notifyChange }: RepositoryContext,
  settings: SettingsRepository,
): RecordingRepository {
  const deletionNotifier = createChangeNotifier();

  async function deleteAudio(removeReferences: TransactionTask<void>): Promise<void> {
    await fileTransactions.releaseFiles(removeReferences);
    deletionNotifier.notifyChange();
    notifyChange();
  }

  return {
    getUsage: async () => ({
      usedBytes: await readUsedBytes(database),
      quotaBytes: settings.store.getState().quotaMB * BYTES_PER_MEGABYTE,
    }),

    previewQuota: (quotaMB) =>
      database.runTransaction((transaction) => planEviction(transaction, quotaMB)),

    async setQuota(quotaMB) {
      await fileTransactions.releaseFiles(async (transaction) => {
        await writeSettings(transaction, { quotaMB });
        await evictToQuota(transaction);
      });
      settings.store.setState({ quotaMB });
      notifyChange();
    },

    deleteDay: (dateKey) =>
      deleteAudio(async (transaction) => {
        await removeRecordings(transaction, "date_key = ?", [dateKey]);
        await excludeFromVoice(transaction, "date_key = ?", [dateKey]);
      }),

    deleteAll: () =>
      deleteAudio(async (transaction) => {
        await removeRecordings(transaction, "TRUE");
        await excludeFromVoice(transaction, "TRUE");
        await transaction.runStatement("DELETE FROM audio_cache");
      }),

    subscribeToDeletion: deletionNotifier.subscribe,
  };
}
