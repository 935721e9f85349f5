import type { FileStore } from "@/src/lib/device/file-store";

/** SQLite needs free space for its journal even to delete. This file holds that space back. */
export const SPACE_RESERVE_PATH = "reserve.bin";

/** Several times the session rows of a whole course, which "Delete all" copies to the journal. */
const SPACE_RESERVE_BYTES = 4_000_000;

export async function allocateSpaceReserve(files: FileStore): Promise<void> {
  if ((await files.getSizeBytes(SPACE_RESERVE_PATH)) === SPACE_RESERVE_BYTES) return;
  await files.writeBytes(SPACE_RESERVE_PATH, new Uint8Array(SPACE_RESERVE_BYTES));
}

/** Retries after any error, because SQLite reports a full disk with several different codes. */
export async function retryWithSpaceReserve(
  files: FileStore,
  runTransaction: () => Promise<void>,
): Promise<void> {
  try {
    await runTransaction();
  } catch {
    await files.deleteFile(SPACE_RESERVE_PATH);
    await runTransaction();
  }
}
