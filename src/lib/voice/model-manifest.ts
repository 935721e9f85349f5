/** Describes the one model file that this build of the app accepts. */
export type ModelManifest = {
  /** A prefix of `sha256`, so it changes whenever the bytes do. */
  version: string;
  fileName: string;
  sizeBytes: number;
  sha256: string;
  chunkSizeBytes: number;
  /** The hash of each consecutive chunk. The last chunk is shorter than `chunkSizeBytes`. */
  chunkSha256: string[];
};
