import { HttpStatusError, type Downloader } from "@/src/lib/device/downloader";
import type { FileStore } from "@/src/lib/device/file-store";
import type { ModelManifest } from "@/src/lib/voice/model-manifest";
import { DownloadError } from "./download-error";
import { getChunkPath, getPartialPath } from "./model-files";

/** The free space that a new download needs, which leaves room for recordings. */
export const REQUIRED_FREE_BYTES = 600_000_000;

/** A request that delivers no byte for this long is aborted. */
export const STALL_TIMEOUT_MS = 15_000;

/** Requests for one chunk before a dropped or stalled connection fails the download. */
export const MAX_ATTEMPT_COUNT = 3;

type Transfer = {
  url: string;
  manifest: ModelManifest;
  files: FileStore;
  downloader: Downloader;
  signal: AbortSignal;
  /** Runs before each request, and throws or aborts `signal` to prevent it. */
  checkConnection: () => Promise<void>;
  onProgress: (receivedBytes: number) => void;
};

/** Completes and verifies the partial file. At most one chunk is in memory at a time. */
export async function transferModel(transfer: Transfer): Promise<void> {
  const { files, manifest } = transfer;
  const partialPath = getPartialPath(manifest);
  let offset = (await files.getSizeBytes(partialPath)) ?? 0;
  await checkFreeSpace(files, REQUIRED_FREE_BYTES - offset);

  while (offset < manifest.sizeBytes) {
    const chunkIndex = Math.floor(offset / manifest.chunkSizeBytes);
    try {
      await requestChunkWithRetries(transfer, chunkIndex);
      offset = await appendChunk(transfer, chunkIndex, offset);
    } finally {
      await files.deleteFile(getChunkPath(manifest));
    }
  }

  transfer.onProgress(manifest.sizeBytes);
  if ((await files.computeSha256(partialPath)) !== manifest.sha256) {
    await files.deleteFile(partialPath);
    transfer.onProgress(0);
    throw new DownloadError("corrupt", "the file's SHA-256 differs from the manifest's");
  }
}

async function checkFreeSpace(files: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new DownloadError(
      "low_space",
      `${freeBytes} of ${requiredBytes} required bytes are free`,
    );
  }
}

async function requestChunkWithRetries(transfer: Transfer, chunkIndex: number): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    await transfer.checkConnection();
    transfer.signal.throwIfAborted();
    try {
      return await requestChunk(transfer, chunkIndex);
    } catch (error) {
      transfer.signal.throwIfAborted();
      if (error instanceof HttpStatusError) throw new DownloadError("server_error", error.message);
      // The platforms report a full disk with the same error as a dropped connection.
      await checkFreeSpace(transfer.files, transfer.manifest.chunkSizeBytes);
      if (attemptCount === MAX_ATTEMPT_COUNT) throw new DownloadError("interrupted", String(error));
    }
  }
}

async function requestChunk(transfer: Transfer, chunkIndex: number): Promise<void> {
  const { firstByte, sizeBytes } = getChunkRange(transfer.manifest, chunkIndex);
  const requestController = new AbortController();
  const abortRequest = (): void => requestController.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  try {
    await transfer.downloader.downloadRange({
      url: transfer.url,
      firstByte,
      lastByte: firstByte + sizeBytes - 1,
      destinationPath: getChunkPath(transfer.manifest),
      signal: AbortSignal.any([transfer.signal, requestController.signal]),
      onProgress(writtenBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        const isRangeIgnored = writtenBytes > sizeBytes;
        if (writtenBytes > transfer.manifest.sizeBytes) abortRequest();
        else transfer.onProgress(isRangeIgnored ? writtenBytes : firstByte + writtenBytes);
      },
    });
  } finally {
    clearTimeout(stallTimer);
  }
}

/** Verifies the downloaded chunk, adds it to the partial file and returns that file's new size. */
async function appendChunk(
  { files, manifest }: Transfer,
  chunkIndex: number,
  offset: number,
): Promise<number> {
  const { firstByte, sizeBytes } = getChunkRange(manifest, chunkIndex);
  const chunkPath = getChunkPath(manifest);
  const actualSizeBytes = await files.getSizeBytes(chunkPath);

  // A server that ignores Range sends the whole file, which the final checksum verifies.
  if (actualSizeBytes === manifest.sizeBytes) {
    await files.moveFile(chunkPath, getPartialPath(manifest));
    return manifest.sizeBytes;
  }
  if (actualSizeBytes !== sizeBytes) {
    const message = `chunk ${chunkIndex} has ${actualSizeBytes} bytes, expected ${sizeBytes}`;
    throw new DownloadError("unexpected_response", message);
  }
  if ((await files.computeSha256(chunkPath)) !== manifest.chunkSha256[chunkIndex]) {
    throw new DownloadError("corrupt", `chunk ${chunkIndex} has an unexpected SHA-256`);
  }

  // An interrupted append leaves the start of this chunk in the partial file.
  const missingBytes = (await files.readBytes(chunkPath)).slice(offset - firstByte);
  await files.appendBytes(getPartialPath(manifest), missingBytes);
  return firstByte + sizeBytes;
}

function getChunkRange(
  manifest: ModelManifest,
  chunkIndex: number,
): { firstByte: number; sizeBytes: number } {
  const firstByte = chunkIndex * manifest.chunkSizeBytes;
  return {
    firstByte,
    sizeBytes: Math.min(manifest.chunkSizeBytes, manifest.sizeBytes - firstByte),
  };
}
