import type { RepositoryContext } from "./repository-context";

export type ModelAsset = {
  version: string;
  /** Relative to the file store. */
  path: string;
  sizeBytes: number;
  state: "absent" | "downloading" | "paused" | "ready" | "failed";
  /** From 0 to 1. */
  progress: number;
};

/** The row survives a restore from backup and the file does not, so its reader checks the file. */
export interface ModelAssetRepository {
  /** Null before the first download. */
  getAsset(): Promise<ModelAsset | null>;
  saveAsset(asset: ModelAsset): Promise<void>;
}

export function createModelAssetRepository({ database }: RepositoryContext): ModelAssetRepository {
  return {
    async getAsset() {
      const [asset] = await database.queryRows<ModelAsset>(
        "SELECT version, path, size_bytes AS sizeBytes, state, progress FROM model_asset",
      );
      return asset ?? null;
    },
    saveAsset: ({ version, path, sizeBytes, state, progress }) =>
      database.runStatement(
        `REPLACE INTO model_asset (id, version, path, size_bytes, state, progress)
        VALUES (1, ?, ?, ?, ?, ?)`,
        [version, path, sizeBytes, state, progress],
      ),
  };
}
