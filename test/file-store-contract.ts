import type { FileStore } from "@/src/lib/device/file-store";

const ABC_BYTES = Uint8Array.of(0x61, 0x62, 0x63);
const ABC_SHA256 = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";

/** The behaviour that every FileStore shares. `createStore` returns an empty one. */
export function describeFileStoreContract(name: string, createStore: () => FileStore): void {
  describe(name, () => {
    let files: FileStore;

    beforeEach(async () => {
      files = createStore();
      await files.writeBytes("outer/file", ABC_BYTES);
    });

    test("a write replaces a longer file", async () => {
      await files.writeBytes("outer/file", Uint8Array.of(9));
      expect([...(await files.readBytes("outer/file"))]).toEqual([9]);
    });

    test("appends create and extend a file", async () => {
      await files.appendBytes("new/file", ABC_BYTES.subarray(0, 1));
      await files.appendBytes("new/file", ABC_BYTES.subarray(1));
      expect(await files.computeSha256("new/file")).toBe(ABC_SHA256);
    });

    test("a listing holds only the files directly inside the directory", async () => {
      await files.writeBytes("outer/inner/file", ABC_BYTES);
      expect(await files.listFiles("outer")).toEqual([{ path: "outer/file", sizeBytes: 3 }]);
    });

    test("a move creates directories and replaces the destination", async () => {
      await files.writeBytes("other/file", Uint8Array.of(9));
      await files.moveFile("other/file", "new/file");
      await files.moveFile("outer/file", "new/file");
      expect(await files.getSizeBytes("new/file")).toBe(3);
      expect(await files.getSizeBytes("outer/file")).toBeNull();
    });

    test("a deleted file can be deleted again, and not read", async () => {
      await files.deleteFile("outer/file");
      await files.deleteFile("outer/file");
      await expect(files.readBytes("outer/file")).rejects.toThrow("ENOENT");
    });

    test("a missing directory is empty", async () => {
      expect(await files.listFiles("missing")).toEqual([]);
    });
  });
}
