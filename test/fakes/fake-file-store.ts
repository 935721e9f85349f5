import { createHash } from "node:crypto";
import { posix } from "node:path";
import type { FileStore } from "@/src/lib/device/file-store";

const ROOT_URI = "file:///private/";
const DEFAULT_FREE_BYTES = 32e9;

export interface FakeFileStore extends FileStore {
  /** The bytes of each file, by path. */
  readonly contents: Map<string, Uint8Array>;
  /** A write that needs more stores the part that fits and rejects. Null is unreported and unlimited. */
  setFreeBytes(freeBytes: number | null): void;
  /** The inverse of `getUri`. */
  getPath(uri: string): string;
}

/** Keeps files in memory, so it works under fake timers. */
export function createFakeFileStore(): FakeFileStore {
  const contents = new Map<string, Uint8Array>();
  let freeBytes = DEFAULT_FREE_BYTES;

  function readFile(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (bytes === undefined) throw new Error(`ENOENT: no file at path=${path}`);
    return bytes;
  }

  function deleteFile(path: string): void {
    freeBytes += contents.get(path)?.length ?? 0;
    contents.delete(path);
  }

  function appendToFile(path: string, bytes: Uint8Array): void {
    const existingBytes = contents.get(path);
    const writtenBytes = bytes.subarray(0, freeBytes);
    // A new file shares the caller's memory, so that tests can fill a quota without copying it.
    contents.set(path, existingBytes ? Buffer.concat([existingBytes, writtenBytes]) : writtenBytes);
    freeBytes -= writtenBytes.length;
    if (writtenBytes.length < bytes.length) throw new Error(`ENOSPC: no space for path=${path}`);
  }

  return {
    contents,
    setFreeBytes(value) {
      freeBytes = value ?? Infinity;
    },
    getPath: (uri) => uri.slice(ROOT_URI.length),
    getUri: (path) => ROOT_URI + path,
    getSizeBytes: async (path) => contents.get(path)?.length ?? null,
    listFiles: async (directory) =>
      [...contents]
        .filter(([path]) => posix.dirname(path) === directory)
        .map(([path, bytes]) => ({ path, sizeBytes: bytes.length })),
    readBytes: async (path) => new Uint8Array(readFile(path)),
    async writeBytes(path, bytes) {
      deleteFile(path);
      appendToFile(path, bytes);
    },
    appendBytes: async (path, bytes) => appendToFile(path, bytes),
    async moveFile(sourcePath, destinationPath) {
      const bytes = readFile(sourcePath);
      contents.delete(sourcePath);
      deleteFile(destinationPath);
      contents.set(destinationPath, bytes);
    },
    deleteFile: async (path) => deleteFile(path),
    computeSha256: async (path) => createHash("sha256").update(readFile(path)).digest("hex"),
    getFreeBytes: async () => (freeBytes === Infinity ? null : freeBytes),
  };
}
