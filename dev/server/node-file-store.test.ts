import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createFakeFileStore } from "@/test/fakes/fake-file-store";
import { describeFileStoreContract } from "@/test/file-store-contract";
import { createNodeFileStore } from "./node-file-store";

let parentDirectory: string;

beforeEach(() => {
  parentDirectory = mkdtempSync(join(tmpdir(), "sorijjak-"));
});

afterEach(() => rmSync(parentDirectory, { recursive: true }));

const createStore = () => createNodeFileStore(join(parentDirectory, "store"));

describeFileStoreContract("the Node file store", createStore);
describeFileStoreContract("its in-memory counterpart", createFakeFileStore);

test.each(["../store-sibling", "cache/../../store-sibling"])("path=%s is refused", async (path) => {
  await expect(createStore().writeBytes(path, Uint8Array.of(1))).rejects.toThrow("outside");
  expect(existsSync(join(parentDirectory, "store-sibling"))).toBe(false);
});

test("an absolute path outside the root is refused", async () => {
  await expect(createStore().listFiles(parentDirectory)).rejects.toThrow("outside");
});
