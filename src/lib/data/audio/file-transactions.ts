import pLimit from "p-limit";
import type { SerializedDatabase, TransactionTask } from "@/src/lib/data/serialized-database";
import type { FileStore } from "@/src/lib/device/file-store";
import { logError } from "@/src/lib/logger";
import { allocateSpaceReserve, retryWithSpaceReserve } from "./space-reserve";

export const RECORDING_DIRECTORY = "recordings";
export const VOICE_PROFILE_DIRECTORY = "voice";
export const AUDIO_CACHE_DIRECTORY = "cache";

/** `path` must be unique: a referenced file is never overwritten. */
export type NewFile = { path: string; bytes: Uint8Array };

/**
 * Changes rows and their files together. At every instant a file on disk is either complete and
 * referenced by a row, or listed in `unreferenced_files`. Listed files are deleted after each
 * change and at launch, so an interruption leaves neither an orphan nor a dangling reference.
 */
export interface FileTransactions {
  /** Writes `file`, then commits `insertRow`. When that returns null, the file is discarded. */
  addFile<Row>(file: NewFile, insertRow: TransactionTask<Row>): Promise<Row>;
  /** Commits `removeReferences`, on a full disk too, then deletes the files that lost their rows. */
  releaseFiles(removeReferences: TransactionTask<void>): Promise<void>;
}

export function createFileTransactions(
  database: SerializedDatabase,
  files: FileStore,
): FileTransactions {
  // One change at a time, or one's clean-up would delete the file that another is writing.
  const runExclusively = pLimit(1);

  async function deleteUnreferencedFiles(): Promise<void> {
    try {
      const rows = await database.queryRows<{ path: string }>(
        "SELECT path FROM unreferenced_files",
      );
      if (rows.length === 0) return;
      await Promise.all(rows.map(({ path }) => files.deleteFile(path)));
      await database.runStatement("DELETE FROM unreferenced_files");
    } catch (error) {
      logError("Deleting unreferenced files failed; the next change or launch retries", error);
    }
  }

  function runChange<Result>(applyChange: () => Promise<Result>): Promise<Result> {
    return runExclusively(() => applyChange().finally(deleteUnreferencedFiles));
  }

  return {
    addFile: ({ path, bytes }, insertRow) =>
      runChange(async () => {
        await allocateSpaceReserve(files);
        await database.runStatement("INSERT INTO unreferenced_files VALUES (?)", [path]);
        await files.writeBytes(path, bytes);
        return database.runTransaction(async (transaction) => {
          const row = await insertRow(transaction);
          if (row !== null) {
            await transaction.runStatement("DELETE FROM unreferenced_files WHERE path = ?", [path]);
          }
          return row;
        });
      }),
    releaseFiles: (removeReferences) =>
      runChange(() =>
        retryWithSpaceReserve(files, () => database.runTransaction(removeReferences)),
      ),
  };
}
