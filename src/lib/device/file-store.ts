/** Android's backup rules exclude this directory by name. */
export const PRIVATE_DIRECTORY_NAME = "private";

export type FileEntry = { path: string; sizeBytes: number };

/**
 * The app's private directory, which is excluded from backup. Every `path` is relative to it and
 * uses "/", because an iOS update moves the container.
 */
export interface FileStore {
  /** The URI for players and the recognizer. Valid for this launch only. */
  getUri(path: string): string;
  /** Resolves to null when the file is missing. */
  getSizeBytes(path: string): Promise<number | null>;
  /** The files directly inside `directory`; empty when it is missing. */
  listFiles(directory: string): Promise<FileEntry[]>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates parent directories and replaces an existing file. Not atomic. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file and its parent directories when they are missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates parent directories and replaces an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Succeeds when the file is already missing. */
  deleteFile(path: string): Promise<void>;
  /** Lower-case hexadecimal, computed without loading the file into memory. */
  computeSha256(path: string): Promise<string>;
  /** Resolves to null when the system does not report it. */
  getFreeBytes(): Promise<number | null>;
}
