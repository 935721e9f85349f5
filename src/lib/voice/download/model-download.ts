import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Storage } from "@/src/lib/data/storage";
import type { AppLifecycle } from "@/src/lib/device/app-lifecycle";
import type { Clock } from "@/src/lib/device/clock";
import type { Downloader } from "@/src/lib/device/downloader";
import type { FileStore } from "@/src/lib/device/file-store";
import type { KeepAwake } from "@/src/lib/device/keep-awake";
import type { ConnectionType, Network } from "@/src/lib/device/network";
import { logError, logRejection } from "@/src/lib/logger";
import type { Statistics } from "@/src/lib/statistics/statistics";
import type { ModelManifest } from "@/src/lib/voice/model-manifest";
import type { Synth } from "@/src/lib/voice/synth";
import { DownloadError } from "./download-error";
import {
  createModelAsset,
  getIdleStatus,
  restoreDownloadState,
  type ModelDownloadState,
} from "./download-state";
import { getModelPath, getPartialPath, isModelIntact } from "./model-files";
import { createTimeLeftEstimator } from "./time-left";
import { transferModel } from "./transfer-model";

export interface ModelDownload {
  store: StoreApi<ModelDownloadState>;
  /** Starts, resumes or retries. A ready model stays in use until its replacement is verified. */
  startDownload(): void;
  /** Continues on cellular data, until the download ends or the phone joins Wi-Fi. */
  allowCellular(): void;
  /** Also declines the use of cellular data. */
  pauseDownload(): void;
  /** Discards the unfinished download. */
  cancelDownload(): void;
  /** Hashes the model after it has failed to run. A damaged or missing one must be downloaded again. */
  verifyModel(): void;
}

export type ModelDownloadDependencies = {
  config: { modelUrl: string; modelManifest: ModelManifest };
  storage: Pick<Storage, "modelAsset">;
  statistics: Pick<Statistics, "trackFailure">;
  synth: Pick<Synth, "releaseModel">;
  files: FileStore;
  downloader: Downloader;
  network: Network;
  keepAwake: KeepAwake;
  appLifecycle: AppLifecycle;
  clock: Clock;
};

/** Checks the files on disk, and continues a download that was running when the app was killed. */
export async function createModelDownload(
  dependencies: ModelDownloadDependencies,
): Promise<ModelDownload> {
  const { config, storage, statistics, synth, files, downloader, network, keepAwake } =
    dependencies;
  const { modelUrl: url, modelManifest: manifest } = config;
  const storedAsset = await storage.modelAsset.getAsset();
  const initialState = await restoreDownloadState(files, manifest, storedAsset);
  const store = createStore(() => initialState);
  // An aborted run can still be writing when the next one is requested.
  const runExclusively = pLimit(1);
  let controller = new AbortController();
  let isCellularAllowed = false;

  /** Each change of status ends the run in progress. */
  function setStatus(
    status: ModelDownloadState["status"],
    changes?: Partial<ModelDownloadState>,
  ): void {
    controller.abort();
    store.setState({
      status,
      secondsLeft: null,
      failure: null,
      needsCellularConsent: false,
      ...changes,
    });
    const asset = createModelAsset(manifest, store.getState());
    logRejection("Failed to save the model asset", storage.modelAsset.saveAsset(asset));
    logRejection("Failed to set keep-awake", keepAwake.setEnabled(status === "downloading"));
  }

  function startDownload(): void {
    if (store.getState().status === "downloading") return;
    setStatus("downloading");
    controller = new AbortController();
    const { signal } = controller;
    runExclusively(() => downloadModel(signal)).catch((error: unknown) => {
      if (!signal.aborted) reportFailure(error);
    });
  }

  async function downloadModel(signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    const estimateSecondsLeft = createTimeLeftEstimator(dependencies.clock);
    await transferModel({
      url,
      manifest,
      files,
      downloader,
      signal,
      checkConnection: () => checkConnection(signal),
      onProgress(receivedBytes) {
        const secondsLeft = estimateSecondsLeft(manifest.sizeBytes - receivedBytes);
        if (!signal.aborted) store.setState({ receivedBytes, secondsLeft });
      },
    });
    signal.throwIfAborted();
    await synth.releaseModel();
    await files.moveFile(getPartialPath(manifest), getModelPath(manifest));
    isCellularAllowed = false;
    setStatus("ready", { isModelReady: true, isUpdate: false, receivedBytes: 0 });
  }

  async function checkConnection(signal: AbortSignal): Promise<void> {
    const connectionType = await network.getConnectionType();
    signal.throwIfAborted();
    if (connectionType === "none") throw new DownloadError("offline", "no network is connected");
    pauseOnCellular(connectionType);
  }

  function pauseOnCellular(connectionType: ConnectionType): void {
    const state = store.getState();
    if (state.status === "downloading" && connectionType === "cellular" && !isCellularAllowed) {
      setStatus(getIdleStatus(state), { needsCellularConsent: true });
    }
  }

  function reportFailure(error: unknown): void {
    const failure = error instanceof DownloadError ? error.failure : "write_failed";
    logError("Model download failed", error);
    statistics.trackFailure(`download_${failure}`);
    setStatus("failed", { failure });
  }

  async function discardDamagedModel(): Promise<void> {
    if (!store.getState().isModelReady || (await isModelIntact(files, manifest))) return;
    await synth.releaseModel();
    await files.deleteFile(getModelPath(manifest));
    store.setState({ isModelReady: false });
    if (store.getState().status === "downloading") return;
    reportFailure(new DownloadError("corrupt", "the stored model no longer matches the manifest"));
  }

  function resumeAfterConnectionLoss(): void {
    const { failure, needsCellularConsent } = store.getState();
    if (failure === "offline" || failure === "interrupted" || needsCellularConsent) startDownload();
  }

  network.subscribe((connectionType) => {
    if (connectionType === "wifi") isCellularAllowed = false;
    if (connectionType !== "none") resumeAfterConnectionLoss();
    pauseOnCellular(connectionType);
  });
  dependencies.appLifecycle.subscribe((state) => {
    if (state === "active") resumeAfterConnectionLoss();
  });

  const storedStatus = initialState.isUpdate ? undefined : storedAsset?.state;
  if (storedStatus === "ready" && !initialState.isModelReady) {
    statistics.trackFailure("model_missing");
    setStatus(initialState.status);
  }
  if (storedStatus === "downloading" && initialState.status !== "ready") startDownload();

  return {
    store,
    startDownload,
    allowCellular() {
      isCellularAllowed = true;
      startDownload();
    },
    pauseDownload: () => setStatus(getIdleStatus(store.getState())),
    cancelDownload() {
      isCellularAllowed = false;
      setStatus(getIdleStatus({ ...store.getState(), receivedBytes: 0 }), { receivedBytes: 0 });
      const deletion = runExclusively(() => files.deleteFile(getPartialPath(manifest)));
      logRejection("Failed to delete the partial model", deletion);
    },
    verifyModel() {
      // Queued clips fail together, and one hash of the file answers for all of them.
      if (runExclusively.activeCount + runExclusively.pendingCount > 0) return;
      logRejection("Verifying the model failed", runExclusively(discardDamagedModel));
    },
  };
}
