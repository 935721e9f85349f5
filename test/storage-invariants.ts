import {
  AUDIO_CACHE_DIRECTORY,
  RECORDING_DIRECTORY,
  VOICE_PROFILE_DIRECTORY,
} from "@/src/lib/data/audio/file-transactions";
import { SPACE_RESERVE_PATH } from "@/src/lib/data/audio/space-reserve";
import type { Storage } from "@/src/lib/data/storage";
import type { Database } from "@/src/lib/device/database";
import type { FileEntry, FileStore } from "@/src/lib/device/file-store";
import type { FakeFileStore } from "./fakes/fake-file-store";

/** Expects no orphan file, no reference to a missing or truncated file, and exact usage. */
export async function expectConsistentStorage(
  storage: Storage,
  { database, files }: { database: Database; files: FileStore },
): Promise<void> {
  const referencedFiles = await database.queryRows<FileEntry>(
    `SELECT recording_path AS path, bytes AS sizeBytes FROM sessions WHERE recording_path IS NOT NULL
    UNION ALL SELECT embedding_path, bytes FROM voice_profile
    UNION ALL SELECT path, bytes FROM audio_cache`,
  );
  const countedFiles = [
    ...(await files.listFiles(RECORDING_DIRECTORY)),
    ...(await files.listFiles(VOICE_PROFILE_DIRECTORY)),
  ];
  const cachedFiles = await files.listFiles(AUDIO_CACHE_DIRECTORY);
  expect(formatEntries([...countedFiles, ...cachedFiles])).toEqual(formatEntries(referencedFiles));

  const { usedBytes } = await storage.recordings.getUsage();
  expect(usedBytes).toBe(countedFiles.reduce((total, file) => total + file.sizeBytes, 0));
}

/** Every file except the space reserve. */
export function listStoredPaths(files: FakeFileStore): string[] {
  return [...files.contents.keys()].filter((path) => path !== SPACE_RESERVE_PATH);
}

function formatEntries(entries: FileEntry[]): string[] {
  return entries.map(({ path, sizeBytes }) => `${path} ${sizeBytes}`).sort();
}
