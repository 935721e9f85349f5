import { Directory, File, FileMode, Paths } from "expo-file-system";
import { excludeFromBackup } from "@/modules/privacy";
import { PRIVATE_DIRECTORY_NAME, type FileStore } from "./file-store";

export function createExpoFileStore(): FileStore {
  const root = new Directory(Paths.document, PRIVATE_DIRECTORY_NAME);
  root.create({ idempotent: true });
  excludeFromBackup(root.uri);

  function prepareDestination(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  /**
   * Only a handle reports a full disk reliably. `File.write` ignores a short write on Android, and
   * raises an Objective-C exception when it appends on iOS.
   */
  async function writeFile(path: string, bytes: Uint8Array, mode: FileMode): Promise<void> {
    const file = prepareDestination(path);
    if (!file.exists) file.create();
    const handle = file.open(mode);
    try {
      await handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  }

  return {
    getUri: (path) => new File(root, path).uri,
    async getSizeBytes(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },
    async listFiles(directoryPath) {
      const directory = new Directory(root, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ path: `${directoryPath}/${file.name}`, sizeBytes: file.size }));
    },
    readBytes: async (path) => new File(root, path).bytes(),
    writeBytes: (path, bytes) => writeFile(path, bytes, FileMode.Truncate),
    appendBytes: (path, bytes) => writeFile(path, bytes, FileMode.Append),
    moveFile: async (sourcePath, destinationPath) =>
      new File(root, sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    async deleteFile(path) {
      const file = new File(root, path);
      if (file.exists) file.delete();
    },
    computeSha256: async (path) => new File(root, path).digest("SHA-256"),
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
