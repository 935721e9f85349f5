import { createHash } from "node:crypto";
import { createReadStream, existsSync, mkdirSync, statSync } from "node:fs";
import fs from "node:fs/promises";
import { dirname, posix, resolve, sep } from "node:path";
import { pipeline } from "node:stream/promises";
import { pathToFileURL } from "node:url";
import type { FileStore } from "@/src/lib/device/file-store";

/** A file store in `rootDirectory`, which it creates. It refuses any path outside that directory. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const rootPath = resolve(rootDirectory);
  mkdirSync(rootPath, { recursive: true });

  function resolvePath(path: string): string {
    const absolutePath = resolve(rootPath, path);
    if (!(absolutePath + sep).startsWith(rootPath + sep)) {
      throw new Error(`path=${path} is outside the file store`);
    }
    return absolutePath;
  }

  async function prepareDestination(path: string): Promise<string> {
    const absolutePath = resolvePath(path);
    await fs.mkdir(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  function getSizeBytes(path: string): number | null {
    const stats = statSync(resolvePath(path), { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : null;
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    getSizeBytes: async (path) => getSizeBytes(path),
    async listFiles(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      const names = await fs.readdir(resolvePath(directory));
      return names.flatMap((name) => {
        const path = posix.join(directory, name);
        const sizeBytes = getSizeBytes(path);
        return sizeBytes === null ? [] : [{ path, sizeBytes }];
      });
    },
    readBytes: async (path) => new Uint8Array(await fs.readFile(resolvePath(path))),
    writeBytes: async (path, bytes) => fs.writeFile(await prepareDestination(path), bytes),
    appendBytes: async (path, bytes) => fs.appendFile(await prepareDestination(path), bytes),
    moveFile: async (sourcePath, destinationPath) =>
      fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    deleteFile: async (path) => fs.rm(resolvePath(path), { force: true }),
    async computeSha256(path) {
      const hash = createHash("sha256");
      await pipeline(createReadStream(resolvePath(path)), hash);
      return hash.digest("hex");
    },
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootPath);
      return bavail * bsize;
    },
  };
}
