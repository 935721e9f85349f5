import { File } from "expo-file-system";
import { HttpStatusError, type Downloader } from "./downloader";
import type { FileStore } from "./file-store";

/** Both platforms report a non-2xx status only in the error message. */
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

export function createExpoDownloader(files: Pick<FileStore, "getUri">): Downloader {
  return {
    async downloadRange({ url, firstByte, lastByte, destinationPath, signal, onProgress }) {
      signal.throwIfAborted();
      const task = File.createDownloadTask(url, new File(files.getUri(destinationPath)), {
        // A range of a compressed response would not be a range of the file.
        headers: { Range: `bytes=${firstByte}-${lastByte}`, "Accept-Encoding": "identity" },
        // An iOS background session would continue on cellular data while the app cannot ask.
        sessionType: "foreground",
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      try {
        // On Android a cancelled task can leave its promise pending.
        await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
      } catch (error) {
        const statusMatch = HTTP_STATUS_PATTERN.exec(String(error));
        throw statusMatch ? new HttpStatusError(Number(statusMatch[1])) : error;
      } finally {
        task.release();
      }
    },
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The download was aborted")));
  });
}
