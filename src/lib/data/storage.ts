import type { Clock } from "@/src/lib/device/clock";
import type { Database } from "@/src/lib/device/database";
import type { FileStore } from "@/src/lib/device/file-store";
import { createAudioCacheRepository, type AudioCacheRepository } from "./audio/audio-cache";
import { createFileTransactions } from "./audio/file-transactions";
import { createRecordingRepository, type RecordingRepository } from "./audio/recordings";
import { reconcileFiles } from "./audio/recovery";
import { createVoiceProfileRepository, type VoiceProfileRepository } from "./audio/voice-profile";
import { createChangeNotifier } from "./change-notifier";
import { migrateDatabase, MIGRATIONS } from "./migrations/migrate-database";
import { createModelAssetRepository, type ModelAssetRepository } from "./model-asset";
import { createDayPlanRepository, type DayPlanRepository } from "./progress/day-plans";
import { createListeningRepository, type ListeningRepository } from "./progress/listening";
import { createProgressRepository, type ProgressRepository } from "./progress/progress";
import type { PairLookup } from "./repository-context";
import { serializeDatabase } from "./serialized-database";
import { createSessionRepository, type SessionRepository } from "./sessions";
import { openSettingsRepository, type SettingsRepository } from "./settings";
import {
  createStatisticsQueueRepository,
  type StatisticsQueueRepository,
} from "./statistics-queue";

export interface Storage {
  settings: SettingsRepository;
  dayPlans: DayPlanRepository;
  sessions: SessionRepository;
  listening: ListeningRepository;
  progress: ProgressRepository;
  recordings: RecordingRepository;
  voiceProfile: VoiceProfileRepository;
  audioCache: AudioCacheRepository;
  modelAsset: ModelAssetRepository;
  statisticsQueue: StatisticsQueueRepository;
  /**
   * Calls `listener` after each change to sessions, trials, recordings, the quota or the voice
   * profile. Returns the function that removes it.
   */
  subscribe(listener: () => void): () => void;
}

export type StorageDependencies = {
  database: Database;
  files: FileStore;
  clock: Clock;
  catalog: PairLookup;
  /** Returns a version 4 UUID from a cryptographically secure source. */
  createSecureUuid: () => string;
};

/**
 * secure_delete overwrites deleted text. The journal keeps its default mode, DELETE, because a
 * write-ahead log would retain deleted transcripts beside the database, and in its backups.
 */
const CONNECTION_PRAGMAS = "PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON";

/** Migrates and recovers. Rejects with a NewerDatabaseError for a newer release's database. */
export async function openStorage(dependencies: StorageDependencies): Promise<Storage> {
  const { files, clock, catalog, createSecureUuid } = dependencies;
  const database = serializeDatabase(dependencies.database);
  await database.runScript(CONNECTION_PRAGMAS);
  await migrateDatabase(database, MIGRATIONS);

  const fileTransactions = createFileTransactions(database, files);
  await fileTransactions.releaseFiles((transaction) => reconcileFiles(transaction, files));

  const { subscribe, notifyChange } = createChangeNotifier();
  const context = { database, fileTransactions, clock, catalog, notifyChange };
  const settings = await openSettingsRepository(context, createSecureUuid);
  return {
    settings,
    dayPlans: createDayPlanRepository(context),
    sessions: createSessionRepository(context),
    listening: createListeningRepository(context),
    progress: createProgressRepository(context),
    recordings: createRecordingRepository(context, settings),
    voiceProfile: createVoiceProfileRepository(context),
    audioCache: createAudioCacheRepository(context),
    modelAsset: createModelAssetRepository(context),
    statisticsQueue: createStatisticsQueueRepository(context),
    subscribe,
  };
}
