import { listStoredPaths } from "@/test/storage-invariants";
import { createTestStorage } from "@/test/test-storage";

async function createCache(dateKeysByKey: Record<string, string>) {
  const { storage, files } = await createTestStorage();
  const listener = jest.fn();
  storage.subscribe(listener);
  for (const [key, dateKey] of Object.entries(dateKeysByKey)) {
    await storage.audioCache.saveEntry({ key, dateKey, wavBytes: Buffer.from(key) });
  }
  const listStoredTexts = () =>
    listStoredPaths(files).map((path) => Buffer.from(files.contents.get(path)!).toString());
  return { cache: storage.audioCache, listener, listStoredTexts };
}

test("saving a key again replaces its file", async () => {
  const { cache, listStoredTexts } = await createCache({ word: "2027-01-08" });
  const entry = await cache.saveEntry({
    key: "word",
    dateKey: "2027-01-08",
    wavBytes: Buffer.from("new"),
  });
  expect(await cache.getEntry("word")).toEqual(entry);
  expect(listStoredTexts()).toEqual(["new"]);
});

test("entries of earlier dates are deleted", async () => {
  const { cache, listStoredTexts } = await createCache({
    yesterday: "2027-01-07",
    today: "2027-01-08",
    tomorrow: "2027-01-09",
  });
  await cache.deleteEntriesBefore("2027-01-08");
  expect(listStoredTexts()).toEqual(["today", "tomorrow"]);
});

test("keeping entries extends their date and never shortens it", async () => {
  const { cache } = await createCache({ early: "2027-01-01", late: "2027-01-20" });
  await cache.keepEntriesUntil(["early", "late", "unknown"], "2027-01-08");
  expect(await cache.getEntry("early")).toMatchObject({ dateKey: "2027-01-08" });
  expect(await cache.getEntry("late")).toMatchObject({ dateKey: "2027-01-20" });
});

test("cache changes notify no subscriber", async () => {
  const { cache, listener } = await createCache({ word: "2027-01-07" });
  await cache.deleteEntriesBefore("2027-01-08");
  expect(listener).not.toHaveBeenCalled();
});
