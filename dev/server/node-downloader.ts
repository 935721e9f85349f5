import { mkdir, open } from "node:fs/promises";
import path from "node:path";
import { HttpStatusError, type Downloader } from "@/src/lib/device/downloader";

/**
 * Behaves like expo-file-system's download task on Android: it follows redirects, writes straight
 * to the destination and accepts any 2xx response without reading Content-Range.
 */
export function createNodeDownloader(rootDirectory: string): Downloader {
  return {
    async downloadRange({ url, firstByte, lastByte, destinationPath, signal, onProgress }) {
      const headers = { Range: `bytes=${firstByte}-${lastByte}` };
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new HttpStatusError(response.status);

      const filePath = path.join(rootDirectory, destinationPath);
      await mkdir(path.dirname(filePath), { recursive: true });
      const file = await open(filePath, "w");
      try {
        let writtenBytes = 0;
        for await (const bytes of response.body ?? []) {
          await file.appendFile(bytes);
          writtenBytes += bytes.length;
          onProgress(writtenBytes);
        }
      } finally {
        await file.close();
      }
    },
  };
}
