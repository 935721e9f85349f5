import type { ModelDownloadState } from "@/src/lib/voice/download/download-state";
import type {
  ModelDownload,
  ModelDownloadDependencies,
} from "@/src/lib/voice/download/model-download";
import { createFakeAppLifecycle, type FakeAppLifecycle } from "./fakes/fake-app-lifecycle";
import type { FakeClock } from "./fakes/fake-clock";
import { createFakeDownloader, type FakeDownloader } from "./fakes/fake-downloader";
import type { FakeFileStore } from "./fakes/fake-file-store";
import { createFakeKeepAwake, type FakeKeepAwake } from "./fakes/fake-keep-awake";
import { FAKE_MODEL_MANIFEST } from "./fakes/fake-model";
import { createFakeNetwork, type FakeNetwork } from "./fakes/fake-network";
import { createTestStorage } from "./test-storage";

export interface TestDownloadDependencies extends ModelDownloadDependencies {
  clock: FakeClock;
  files: FakeFileStore;
  downloader: FakeDownloader;
  network: FakeNetwork;
  keepAwake: FakeKeepAwake;
  appLifecycle: FakeAppLifecycle;
}

export async function createTestDownloadDependencies(): Promise<TestDownloadDependencies> {
  const { storage, files, clock } = await createTestStorage();
  return {
    config: { modelUrl: "https://models.invalid/model", modelManifest: FAKE_MODEL_MANIFEST },
    storage,
    files,
    clock,
    statistics: { trackFailure: jest.fn() },
    synth: { releaseModel: jest.fn() },
    downloader: createFakeDownloader(files),
    network: createFakeNetwork(),
    keepAwake: createFakeKeepAwake(),
    appLifecycle: createFakeAppLifecycle(),
  };
}

/** Resolves to the state once no download is running. */
export function waitUntilStopped({ store }: ModelDownload): Promise<ModelDownloadState> {
  return new Promise((resolve) => {
    function resolveIfStopped(state: ModelDownloadState): void {
      if (state.status !== "downloading") resolve(state);
    }
    store.subscribe(resolveIfStopped);
    resolveIfStopped(store.getState());
  });
}

export function runDownload(download: ModelDownload): Promise<ModelDownloadState> {
  download.startDownload();
  return waitUntilStopped(download);
}
