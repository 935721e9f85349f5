import { existsSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { writeFileAtomically } from "./files";
import {
  ensureSourceDirectory,
  getSourceModelPath,
  HubUnreachableError,
  readSourceModel,
} from "./source-model";

function mockGetDirectory() {
  return `${tmpdir()}/sorijjak-source-${process.pid}`;
}

jest.mock("cli-progress");
jest.mock("./files", () => ({
  ...jest.requireActual("./files"),
  PROJECT_DIRECTORY: mockGetDirectory(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(mockGetDirectory(), { recursive: true, force: true });
});

test.each([
  ["fetch failed", () => Promise.reject(new TypeError("fetch failed"))],
  ["HTTP status 403", async () => new Response("Forbidden", { status: 403 })],
  ["The response has SHA-256", async () => new Response("<title>Sign in</title>")],
])('a download that fails with "%s" stores nothing', async (message, fetchResponse) => {
  jest.spyOn(globalThis, "fetch").mockImplementation(fetchResponse);
  const download = ensureSourceDirectory();
  await expect(download).rejects.toBeInstanceOf(HubUnreachableError);
  await expect(download).rejects.toThrow(message);
  expect(existsSync(mockGetDirectory())).toBe(false);
});

test("a source directory with another model is refused", async () => {
  await writeFileAtomically(getSourceModelPath(mockGetDirectory()), "another model");
  await expect(readSourceModel(mockGetDirectory())).rejects.toThrow("model.onnx has SHA-256");
});
