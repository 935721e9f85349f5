import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createNodeDownloader } from "@/dev/server/node-downloader";
import { createNodeFileStore } from "@/dev/server/node-file-store";
import type { FileStore } from "@/src/lib/device/file-store";
import { FAKE_MODEL_BYTES, FAKE_MODEL_MANIFEST } from "@/test/fakes/fake-model";
import {
  startFakeModelServer,
  type FakeModelServer,
  type FaultyResponder,
} from "@/test/fakes/fake-model-server";
import {
  createTestDownloadDependencies,
  runDownload,
  waitUntilStopped,
} from "@/test/test-model-download";
import {
  createModelDownload,
  type ModelDownload,
  type ModelDownloadDependencies,
} from "./model-download";
import { getModelPath, getPartialPath } from "./model-files";
import { MAX_ATTEMPT_COUNT, STALL_TIMEOUT_MS } from "./transfer-model";

jest.mock("@/src/lib/logger");

const MODEL_PATH = getModelPath(FAKE_MODEL_MANIFEST);
let directory: string;
let server: FakeModelServer;
let files: FileStore;
let dependencies: ModelDownloadDependencies;
let download: ModelDownload;

beforeEach(async () => {
  jest.useFakeTimers();
  directory = mkdtempSync(path.join(tmpdir(), "model-download-"));
  server = await startFakeModelServer();
  files = { ...createNodeFileStore(directory), getFreeBytes: async () => 1e9 };
  dependencies = {
    ...(await createTestDownloadDependencies()),
    config: { modelUrl: server.url, modelManifest: FAKE_MODEL_MANIFEST },
    downloader: createNodeDownloader(directory),
    files,
  };
  download = await createModelDownload(dependencies);
});

afterEach(() => {
  download.pauseDownload();
  server.stopServer();
  rmSync(directory, { recursive: true });
});

const dropConnection: FaultyResponder = (response, bytes) => {
  response.write(bytes.slice(0, 100), () => response.destroy());
};

async function expectOnlyModelOnDisk() {
  expect(await files.listFiles("model")).toEqual([{ path: MODEL_PATH, sizeBytes: 4500 }]);
  expect(await files.computeSha256(MODEL_PATH)).toBe(FAKE_MODEL_MANIFEST.sha256);
}

/** Clears the server's fault, retries to completion and returns the first offset requested. */
async function retryUntilReady() {
  const requestCount = server.requestedOffsets.length;
  server.fault = null;
  expect(await runDownload(download)).toMatchObject({ status: "ready", isModelReady: true });
  await expectOnlyModelOnDisk();
  return server.requestedOffsets[requestCount];
}

describe.each<[string, string, FaultyResponder]>([
  ["a dropped connection", "interrupted", dropConnection],
  ["a stall", "interrupted", () => jest.advanceTimersByTime(STALL_TIMEOUT_MS)],
  ["an endless body", "interrupted", (response) => response.write(new Uint8Array(5000))],
  ["status 404", "server_error", (response) => response.writeHead(404).end()],
  ["status 503", "server_error", (response, bytes) => response.writeHead(503).end(bytes)],
  ["a login page", "unexpected_response", (response) => response.writeHead(200).end("<p>Log in")],
  ["a truncated file", "unexpected_response", (response, bytes) => response.end(bytes.slice(0, 9))],
  ["a corrupt file", "corrupt", (response, bytes) => response.end(bytes.fill(0, 5, 6))],
])("%s", (_, failure, sendResponse) => {
  test(`fails as ${failure}, and Retry resumes at the failed chunk`, async () => {
    server.fault = { minOffset: 2000, sendResponse };

    expect(await runDownload(download)).toMatchObject({
      status: "failed",
      failure,
      isModelReady: false,
    });
    expect(dependencies.statistics.trackFailure).toHaveBeenCalledWith(`download_${failure}`);
    expect(await retryUntilReady()).toBe(2000);
  });

  test("leaves the working model in place during a re-download", async () => {
    await runDownload(download);
    server.fault = { minOffset: 2000, sendResponse };

    expect(await runDownload(download)).toMatchObject({ status: "failed", isModelReady: true });
    expect(await files.computeSha256(MODEL_PATH)).toBe(FAKE_MODEL_MANIFEST.sha256);
    expect((await createModelDownload(dependencies)).store.getState().isModelReady).toBe(true);
  });
});

test("without a network it sends no request, and Retry works", async () => {
  jest.spyOn(dependencies.network, "getConnectionType").mockResolvedValueOnce("none");

  expect(await runDownload(download)).toMatchObject({ status: "failed", failure: "offline" });
  expect(server.requestedOffsets).toEqual([]);
  expect(await retryUntilReady()).toBe(0);
});

test("an unreachable server fails as interrupted", async () => {
  server.stopServer();

  expect(await runDownload(download)).toMatchObject({ status: "failed", failure: "interrupted" });
});

test("a connection that drops fewer times than the limit needs no Retry", async () => {
  const sendResponse = jest.fn<void, Parameters<FaultyResponder>>((response, bytes) =>
    response.end(bytes),
  );
  for (let count = 1; count < MAX_ATTEMPT_COUNT; count++) {
    sendResponse.mockImplementationOnce(dropConnection);
  }
  server.fault = { minOffset: 2000, sendResponse };

  expect(await runDownload(download)).toMatchObject({ status: "ready" });
  await expectOnlyModelOnDisk();
});

test.each([0, 2000])(
  "a server that ignores Range from offset %d is read once",
  async (minOffset) => {
    const readBytes = jest.spyOn(files, "readBytes");
    server.fault = {
      minOffset,
      sendResponse: (response) => response.writeHead(200).end(FAKE_MODEL_BYTES),
    };

    expect(await runDownload(download)).toMatchObject({ status: "ready" });
    expect(server.requestedOffsets.at(-1)).toBe(minOffset);
    // Only the earlier chunks passed through memory.
    expect(readBytes).toHaveBeenCalledTimes(minOffset / 1000);
    await expectOnlyModelOnDisk();
  },
);

test("a whole file with the wrong checksum is discarded, and Retry restarts", async () => {
  server.fault = { minOffset: 0, sendResponse: (response) => response.end(new Uint8Array(4500)) };

  expect(await runDownload(download)).toMatchObject({ failure: "corrupt", receivedBytes: 0 });
  expect(await retryUntilReady()).toBe(0);
});

test("a disk that fills during an append keeps the written bytes, and Retry works", async () => {
  jest.spyOn(files, "appendBytes").mockImplementationOnce(async (partialPath, bytes) => {
    await files.writeBytes(partialPath, bytes.slice(0, 333));
    throw new Error("ENOSPC");
  });

  expect(await runDownload(download)).toMatchObject({ status: "failed", failure: "write_failed" });
  expect(await files.getSizeBytes(getPartialPath(FAKE_MODEL_MANIFEST))).toBe(333);
  expect(await retryUntilReady()).toBe(0);
});

test("a request that fails on a full disk is reported as low space, and Retry works", async () => {
  jest.spyOn(files, "getFreeBytes").mockResolvedValueOnce(1e9).mockResolvedValueOnce(0);
  server.fault = { minOffset: 2000, sendResponse: dropConnection };

  expect(await runDownload(download)).toMatchObject({ status: "failed", failure: "low_space" });
  expect(await retryUntilReady()).toBe(2000);
});

test("the launch after a kill resumes by itself and repeats only the unfinished chunk", async () => {
  await new Promise((resolve) => {
    server.fault = { minOffset: 2000, sendResponse: resolve };
    download.startDownload();
  });
  server.fault = null;

  const relaunchedDownload = await createModelDownload(dependencies);

  expect(await waitUntilStopped(relaunchedDownload)).toMatchObject({ status: "ready" });
  expect(server.requestedOffsets).toEqual([0, 1000, 2000, 2000, 3000, 4000]);
  await expectOnlyModelOnDisk();
});
