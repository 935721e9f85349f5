import { FAKE_MODEL_BYTES, FAKE_MODEL_MANIFEST } from "@/test/fakes/fake-model";
import {
  createTestDownloadDependencies,
  runDownload,
  waitUntilStopped,
  type TestDownloadDependencies,
} from "@/test/test-model-download";
import { createModelDownload, type ModelDownload } from "./model-download";
import { getModelPath, getPartialPath } from "./model-files";
import { REQUIRED_FREE_BYTES, STALL_TIMEOUT_MS } from "./transfer-model";

jest.mock("@/src/lib/logger");

const MODEL_PATH = getModelPath(FAKE_MODEL_MANIFEST);
const PARTIAL_PATH = getPartialPath(FAKE_MODEL_MANIFEST);
let device: TestDownloadDependencies;
let download: ModelDownload;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestDownloadDependencies();
  download = await createModelDownload(device);
});

/** Leaves a request for the third chunk in flight, half received. */
async function startUnfinishedRequest() {
  await device.files.writeBytes(PARTIAL_PATH, FAKE_MODEL_BYTES.slice(0, 2000));
  device.downloader.isStalled = true;
  download.startDownload();
  await jest.advanceTimersByTimeAsync(0);
  device.downloader.isStalled = false;
  const request = device.downloader.requests.at(-1)!;
  request.onProgress(500);
  return request;
}

test("stores the model and its asset row", async () => {
  await runDownload(download);

  expect(device.files.contents).toEqual(new Map([[MODEL_PATH, FAKE_MODEL_BYTES]]));
  expect(await device.storage.modelAsset.getAsset()).toMatchObject({ state: "ready", progress: 1 });
});

test("keeps the screen awake only while it downloads", async () => {
  await startUnfinishedRequest();
  expect(device.keepAwake.isEnabled).toBe(true);

  download.pauseDownload();
  expect(device.keepAwake.isEnabled).toBe(false);
});

test("reports the received bytes and the time left", async () => {
  const request = await startUnfinishedRequest();
  expect(download.store.getState()).toMatchObject({ receivedBytes: 2500, secondsLeft: null });

  device.clock.advanceHours(2 / 3600);
  request.onProgress(900);
  expect(download.store.getState()).toMatchObject({ receivedBytes: 2900, secondsLeft: 8 });
});

test("does not mistake a slow response for a stall", async () => {
  const request = await startUnfinishedRequest();
  for (const writtenBytes of [600, 700, 800]) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    request.onProgress(writtenBytes);
  }

  expect(request.signal.aborted).toBe(false);
});

test("pausing aborts the request, and stays paused after a relaunch", async () => {
  const request = await startUnfinishedRequest();
  download.pauseDownload();

  expect(request.signal.aborted).toBe(true);
  const { store } = await createModelDownload(device);
  expect(store.getState()).toMatchObject({ status: "paused", receivedBytes: 2000 });
});

test("pausing and resuming at any step downloads the model once", async () => {
  for (let stepCount = 0, isFinished = false; !isFinished; stepCount++) {
    device.files.contents.clear();
    device.downloader.requests.length = 0;
    download = await createModelDownload(device);
    download.startDownload();
    for (let step = 0; step < stepCount; step++) await Promise.resolve();
    isFinished = download.store.getState().isModelReady;
    if (!isFinished) {
      download.pauseDownload();
      download.startDownload();
    }
    await jest.advanceTimersByTimeAsync(0);

    expect(download.store.getState().status).toBe("ready");
    expect([...device.files.contents.keys()]).toEqual([MODEL_PATH]);
    expect(device.downloader.requests.length).toBeLessThanOrEqual(6);
  }
});

test.each([
  [0, REQUIRED_FREE_BYTES - 1, "low_space"],
  [0, REQUIRED_FREE_BYTES, null],
  [2000, REQUIRED_FREE_BYTES - 2001, "low_space"],
  [2000, REQUIRED_FREE_BYTES - 2000, null],
  [0, null, null],
])("with %d bytes on disk and %s free, the failure is %s", async (offset, freeBytes, failure) => {
  await device.files.writeBytes(PARTIAL_PATH, FAKE_MODEL_BYTES.slice(0, offset));
  device.files.setFreeBytes(freeBytes);

  expect(await runDownload(download)).toMatchObject({ failure, isModelReady: failure === null });
});

describe("cellular data", () => {
  test("is not used before the learner allows it", async () => {
    device.network.setConnectionType("cellular");
    expect(await runDownload(download)).toMatchObject({ needsCellularConsent: true });
    expect(device.downloader.requests).toEqual([]);

    download.allowCellular();
    expect(await waitUntilStopped(download)).toMatchObject({ status: "ready" });
  });

  test("is asked about again after Wi-Fi, although it was allowed before", async () => {
    device.network.setConnectionType("cellular");
    device.downloader.isStalled = true;
    download.allowCellular();
    await jest.advanceTimersByTimeAsync(0);

    device.network.setConnectionType("wifi");
    device.network.setConnectionType("cellular");

    expect(device.downloader.requests[0].signal.aborted).toBe(true);
    expect(download.store.getState().needsCellularConsent).toBe(true);
  });

  test("needs no answer once Wi-Fi returns", async () => {
    await startUnfinishedRequest();
    device.network.setConnectionType("cellular");
    device.network.setConnectionType("wifi");

    expect(await waitUntilStopped(download)).toMatchObject({ status: "ready" });
  });
});

test("resumes when the network returns", async () => {
  device.network.setConnectionType("none");
  await runDownload(download);
  device.network.setConnectionType("wifi");

  expect(await waitUntilStopped(download)).toMatchObject({ status: "ready" });
});

test("resumes in the foreground after the system cut the connection in the background", async () => {
  const downloadRange = jest.spyOn(device.downloader, "downloadRange").mockRejectedValue("lost");
  device.appLifecycle.setState("background");
  await runDownload(download);
  downloadRange.mockRestore();
  device.appLifecycle.setState("active");

  expect(await waitUntilStopped(download)).toMatchObject({ status: "ready" });
});

describe("with a model on disk", () => {
  beforeEach(() => runDownload(download));

  test("a re-download releases the loaded model before it replaces the file", async () => {
    await device.files.writeBytes(MODEL_PATH, new Uint8Array(4500));
    let bytesAtRelease;
    jest.mocked(device.synth.releaseModel).mockImplementation(async () => {
      bytesAtRelease = await device.files.readBytes(MODEL_PATH);
    });
    await runDownload(download);

    expect(bytesAtRelease).toEqual(new Uint8Array(4500));
    expect(await device.files.readBytes(MODEL_PATH)).toEqual(FAKE_MODEL_BYTES);
  });

  test("cancelling a re-download frees its space", async () => {
    await startUnfinishedRequest();
    download.cancelDownload();
    await jest.advanceTimersByTimeAsync(0);

    expect(download.store.getState().status).toBe("ready");
    expect([...device.files.contents.keys()]).toEqual([MODEL_PATH]);
  });

  test.each([
    ["vanished", () => device.files.deleteFile(MODEL_PATH)],
    ["truncated", () => device.files.writeBytes(MODEL_PATH, new Uint8Array(10))],
  ])("a launch notices a %s file", async (_, damageFile) => {
    await damageFile();
    const { store } = await createModelDownload(device);

    expect(store.getState()).toMatchObject({ status: "absent", isModelReady: false });
    expect(device.statistics.trackFailure).toHaveBeenCalledWith("model_missing");
    expect(await device.storage.modelAsset.getAsset()).toMatchObject({ state: "absent" });
  });

  test("verification deletes a file of the right size whose content is damaged", async () => {
    await device.files.writeBytes(MODEL_PATH, new Uint8Array(FAKE_MODEL_BYTES.length));

    download.verifyModel();
    await jest.advanceTimersByTimeAsync(0);

    expect(download.store.getState()).toMatchObject({ failure: "corrupt", isModelReady: false });
    expect(device.files.contents.size).toBe(0);
  });

  test("verification keeps an intact file, and hashes it once for several failures", async () => {
    const computeSha256 = jest.spyOn(device.files, "computeSha256");
    await jest.advanceTimersByTimeAsync(0);

    download.verifyModel();
    download.verifyModel();
    await jest.advanceTimersByTimeAsync(0);

    expect(download.store.getState()).toMatchObject({ status: "ready", isModelReady: true });
    expect(computeSha256).toHaveBeenCalledTimes(1);
  });

  test("a release with a new version deletes the old file and asks for the new one", async () => {
    device.config.modelManifest = { ...FAKE_MODEL_MANIFEST, version: "2", fileName: "2.model" };
    download = await createModelDownload(device);

    expect(download.store.getState()).toMatchObject({ status: "absent", isUpdate: true });
    expect(device.files.contents.size).toBe(0);
    expect(await runDownload(download)).toMatchObject({ status: "ready", isUpdate: false });
  });
});
