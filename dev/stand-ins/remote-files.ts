import type { Downloader } from "@/src/lib/device/downloader";
import type { FileStore } from "@/src/lib/device/file-store";
import { callServer } from "./rpc-client";

const PROFILE_ID_KEY = "profileId";

/** expo-file-system has no browser version, so dev/server/file-server.ts keeps the files. */
export function createRemoteFiles(serverUrl: string): { files: FileStore; downloader: Downloader } {
  const profileId = localStorage.getItem(PROFILE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PROFILE_ID_KEY, profileId);
  const baseUrl = `${serverUrl}/${profileId}`;

  function bindMethod(
    method: keyof FileStore,
  ): <Result>(...parameters: unknown[]) => Promise<Result> {
    return (...parameters) => callServer(`${baseUrl}/${method}`, parameters);
  }

  return {
    files: {
      getUri: (path) => `${baseUrl}/${path}`,
      getSizeBytes: bindMethod("getSizeBytes"),
      listFiles: bindMethod("listFiles"),
      readBytes: bindMethod("readBytes"),
      writeBytes: bindMethod("writeBytes"),
      appendBytes: bindMethod("appendBytes"),
      moveFile: bindMethod("moveFile"),
      deleteFile: bindMethod("deleteFile"),
      computeSha256: bindMethod("computeSha256"),
      getFreeBytes: bindMethod("getFreeBytes"),
    },
    downloader: {
      async downloadRange({ signal, onProgress, ...range }) {
        await callServer(`${baseUrl}/downloadRange`, [range], signal);
        onProgress(range.lastByte - range.firstByte + 1);
      },
    },
  };
}
