import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { excludeFromBackup } from "@/modules/privacy";
import { openHandles, Paths } from "@/test/fakes/fake-expo-file-system";
import { describeFileStoreContract } from "@/test/file-store-contract";
import { createExpoFileStore } from "./expo-file-store";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fakes/fake-expo-file-system"));
jest.mock("@/modules/privacy", () => ({ excludeFromBackup: jest.fn() }));

beforeEach(() => {
  Paths.document = fs.mkdtempSync(join(tmpdir(), "sorijjak-"));
});

afterEach(() => fs.rmSync(Paths.document, { recursive: true }));

describeFileStoreContract("the Expo file store", createExpoFileStore);

test("every file is inside the directory that is excluded from backup", () => {
  const uri = createExpoFileStore().getUri("recordings/first.wav");
  const rootUri = join(Paths.document, "private");
  expect(excludeFromBackup).toHaveBeenLastCalledWith(rootUri);
  expect(uri).toBe(join(rootUri, "recordings/first.wav"));
});

test("a failed write rejects and closes its handle", async () => {
  const files = createExpoFileStore();
  jest.spyOn(fs, "appendFileSync").mockImplementationOnce(() => {
    throw new Error("ENOSPC");
  });
  await expect(files.writeBytes("recordings/first.wav", Uint8Array.of(1))).rejects.toThrow(
    "ENOSPC",
  );
  expect(openHandles.size).toBe(0);
});
