import { File } from "expo-file-system";
import { HttpStatusError } from "./downloader";
import { createExpoDownloader } from "./expo-downloader";

const mockTask = { downloadAsync: jest.fn(), release: jest.fn() };

jest.mock("expo-file-system", () => ({
  File: class {
    static createDownloadTask: jest.Mock = jest.fn(() => mockTask);
    constructor(readonly uri: string) {}
  },
}));

beforeEach(() => jest.clearAllMocks());

function downloadRange(signal = new AbortController().signal) {
  return createExpoDownloader({ getUri: (path) => `file:///${path}` }).downloadRange({
    url: "https://models.invalid/model",
    firstByte: 10,
    lastByte: 19,
    destinationPath: "chunk",
    signal,
    onProgress: jest.fn(),
  });
}

test("requests the range into the destination's URI", async () => {
  mockTask.downloadAsync.mockResolvedValue({});
  await downloadRange();

  expect(jest.mocked(File.createDownloadTask).mock.lastCall).toMatchObject([
    "https://models.invalid/model",
    { uri: "file:///chunk" },
    { headers: { Range: "bytes=10-19" }, sessionType: "foreground" },
  ]);
});

test.each([
  ["Android", "Unable to download a file: HTTP 404"],
  ["iOS", "Unable to download a file: server returned HTTP 404"],
])("recognises the error status of %s", async (_, message) => {
  mockTask.downloadAsync.mockRejectedValue(new Error(message));

  await expect(downloadRange()).rejects.toBeInstanceOf(HttpStatusError);
});

test("rejects on abort and releases a task whose promise stays pending", async () => {
  mockTask.downloadAsync.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const result = downloadRange(controller.signal);
  controller.abort();

  await expect(result).rejects.toThrow("aborted");
  expect(mockTask.release).toHaveBeenCalledTimes(1);
});
