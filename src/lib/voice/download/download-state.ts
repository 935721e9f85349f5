import type { ModelAsset } from "@/src/lib/data/model-asset";
import type { FileStore } from "@/src/lib/device/file-store";
import type { ModelManifest } from "@/src/lib/voice/model-manifest";
import type { DownloadFailure } from "./download-error";
import { deleteUnusableModelFiles, getModelPath, getPartialPath } from "./model-files";

export type ModelDownloadState = {
  /** Whether practice can run. It stays true throughout a re-download, whatever its `status`. */
  isModelReady: boolean;
  status: ModelAsset["state"];
  /** Of the unfinished download; 0 when there is none. */
  receivedBytes: number;
  /** Null until the speed is known. */
  secondsLeft: number | null;
  failure: DownloadFailure | null;
  /** The download is waiting for permission to use cellular data. */
  needsCellularConsent: boolean;
  /** The last download was of another version, which this release cannot run. */
  isUpdate: boolean;
};

/** The files decide, because `storedAsset` outlives them after a restore from backup. */
export async function restoreDownloadState(
  files: FileStore,
  manifest: ModelManifest,
  storedAsset: ModelAsset | null,
): Promise<ModelDownloadState> {
  await deleteUnusableModelFiles(files, manifest);
  const isModelReady = (await files.getSizeBytes(getModelPath(manifest))) !== null;
  const receivedBytes = (await files.getSizeBytes(getPartialPath(manifest))) ?? 0;
  return {
    isModelReady,
    status: getIdleStatus({ isModelReady, receivedBytes }),
    receivedBytes,
    secondsLeft: null,
    failure: null,
    needsCellularConsent: false,
    isUpdate: storedAsset !== null && storedAsset.version !== manifest.version,
  };
}

/** The status while no download is running and none has failed. */
export function getIdleStatus(
  state: Pick<ModelDownloadState, "isModelReady" | "receivedBytes">,
): ModelAsset["state"] {
  if (state.receivedBytes > 0) return "paused";
  return state.isModelReady ? "ready" : "absent";
}

export function createModelAsset(manifest: ModelManifest, state: ModelDownloadState): ModelAsset {
  return {
    version: manifest.version,
    path: getModelPath(manifest),
    sizeBytes: manifest.sizeBytes,
    state: state.status,
    progress: state.status === "ready" ? 1 : state.receivedBytes / manifest.sizeBytes,
  };
}
