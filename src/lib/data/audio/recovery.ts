import type { Database } from "@/src/lib/device/database";
import type { FileEntry, FileStore } from "@/src/lib/device/file-store";
import { logInfo } from "@/src/lib/logger";
import { removeRecordings } from "./eviction";
import {
  AUDIO_CACHE_DIRECTORY,
  RECORDING_DIRECTORY,
  VOICE_PROFILE_DIRECTORY,
} from "./file-transactions";

/** More recordings than a learner can make before the system flushes them to disk. */
const CHECKED_RECORDING_COUNT = 10;

type ManagedDirectory = {
  directory: string;
  /** Selects a FileEntry for each file that a row references. */
  selectSql: string;
  removeReferences(transaction: Database, pathsJson: string): Promise<void>;
};

const IN_PATHS = "IN (SELECT value FROM json_each(?))";

const RECORDINGS: ManagedDirectory = {
  directory: RECORDING_DIRECTORY,
  selectSql: `SELECT recording_path AS path, bytes AS sizeBytes FROM sessions
    WHERE recording_path IS NOT NULL`,
  removeReferences: (transaction, pathsJson) =>
    removeRecordings(transaction, `recording_path ${IN_PATHS}`, [pathsJson]),
};

const VOICE_PROFILE: ManagedDirectory = {
  directory: VOICE_PROFILE_DIRECTORY,
  selectSql: "SELECT embedding_path AS path, bytes AS sizeBytes FROM voice_profile",
  removeReferences: (transaction, pathsJson) =>
    transaction.runStatement(`DELETE FROM voice_profile WHERE embedding_path ${IN_PATHS}`, [
      pathsJson,
    ]),
};

const AUDIO_CACHE: ManagedDirectory = {
  directory: AUDIO_CACHE_DIRECTORY,
  selectSql: "SELECT path, bytes AS sizeBytes FROM audio_cache",
  removeReferences: (transaction, pathsJson) =>
    transaction.runStatement(`DELETE FROM audio_cache WHERE path ${IN_PATHS}`, [pathsJson]),
};

/**
 * Repairs what happened outside the app: a restore from backup loses every file, and a power loss
 * can truncate the newest ones. Both show in the newest recordings, so an ordinary launch checks
 * only those, however many are stored. It writes nothing when all is in order.
 */
export async function reconcileFiles(transaction: Database, files: FileStore): Promise<void> {
  await reconcileDirectory(transaction, files, AUDIO_CACHE);
  await reconcileDirectory(transaction, files, VOICE_PROFILE);
  if (await areNewestRecordingsIntact(transaction, files)) return;
  await reconcileDirectory(transaction, files, RECORDINGS);
}

async function areNewestRecordingsIntact(database: Database, files: FileStore): Promise<boolean> {
  const recordings = await database.queryRows<FileEntry>(
    `${RECORDINGS.selectSql} ORDER BY sequence DESC LIMIT ?`,
    [CHECKED_RECORDING_COUNT],
  );
  for (const { path, sizeBytes } of recordings) {
    if ((await files.getSizeBytes(path)) !== sizeBytes) return false;
  }
  // Without any row, files in the directory can only come from a database that was lost.
  return recordings.length > 0;
}

async function reconcileDirectory(
  transaction: Database,
  files: FileStore,
  { directory, selectSql, removeReferences }: ManagedDirectory,
): Promise<void> {
  const expectedFiles = await transaction.queryRows<FileEntry>(selectSql);
  const actualFiles = await files.listFiles(directory);
  const lostPaths = listUnmatchedPaths(expectedFiles, actualFiles);
  if (lostPaths.length > 0) {
    logInfo(`${lostPaths.length} files in directory=${directory} are missing or truncated`);
    await removeReferences(transaction, JSON.stringify(lostPaths));
  }
  for (const path of listUnmatchedPaths(actualFiles, expectedFiles)) await files.deleteFile(path);
}

/** The paths of `entries` that `otherEntries` lacks, or holds with another size. */
function listUnmatchedPaths(entries: FileEntry[], otherEntries: FileEntry[]): string[] {
  const otherSizes = new Map(otherEntries.map((entry) => [entry.path, entry.sizeBytes]));
  return entries
    .filter((entry) => otherSizes.get(entry.path) !== entry.sizeBytes)
    .map((entry) => entry.path);
}
