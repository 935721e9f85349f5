import type { Downloader, RangeRequest } from "@/src/lib/device/downloader";
import type { FileStore } from "@/src/lib/device/file-store";
import { FAKE_MODEL_BYTES } from "./fake-model";

export interface FakeDownloader extends Downloader {
  readonly requests: RangeRequest[];
  /** While true, a new request gets no response until it is aborted. */
  isStalled: boolean;
}

/** Serves FAKE_MODEL_BYTES from memory. */
export function createFakeDownloader(files: FileStore): FakeDownloader {
  const downloader: FakeDownloader = {
    requests: [],
    isStalled: false,
    async downloadRange(request) {
      downloader.requests.push(request);
      if (downloader.isStalled) {
        await new Promise((_resolve, reject) => request.signal.addEventListener("abort", reject));
      }
      const bytes = FAKE_MODEL_BYTES.slice(request.firstByte, request.lastByte + 1);
      await files.writeBytes(request.destinationPath, bytes);
      request.onProgress(bytes.length);
    },
  };
  return downloader;
}
