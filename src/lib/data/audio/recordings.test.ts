import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Session } from "@/src/lib/data/records";
import { openStorage, type Storage } from "@/src/lib/data/storage";
import { createFakeDatabase } from "@/test/fakes/fake-database";
import { expectConsistentStorage, listStoredPaths } from "@/test/storage-invariants";
import { createTestStorage, saveTestSession } from "@/test/test-storage";

const BYTES = new Uint8Array(100);

function saveRendition(storage: Storage, { id, pairId, dateKey }: Session) {
  const audio = { key: "rendition", dateKey, wavBytes: BYTES };
  return storage.audioCache.saveRendition(audio, { pairId, sourceSessionIds: [id] });
}

/** Two days of one session each. The first fed the voice profile. */
async function createTwoDays() {
  const testStorage = await createTestStorage();
  const { storage, clock } = testStorage;
  const first = await saveTestSession(storage);
  await storage.voiceProfile.saveProfile(BYTES, [first.id]);
  const rendition = await saveRendition(storage, first);
  await storage.audioCache.saveEntry({ key: "native", dateKey: first.dateKey, wavBytes: BYTES });
  clock.advanceDays(1);
  return { ...testStorage, first, rendition, second: await saveTestSession(storage) };
}

test("a sentence session's echoPath is its pair's rendition", async () => {
  const { storage, first, second, rendition } = await createTwoDays();
  expect(await storage.sessions.getSession(first.id)).toMatchObject({ echoPath: rendition!.path });
  expect(second.echoPath).toBeNull();
});

test("deleting a day keeps its scores, other days and native audio", async () => {
  const { storage, files, first, second } = await createTwoDays();
  await storage.recordings.deleteDay(first.dateKey);
  expect(await storage.sessions.getSession(first.id)).toEqual({
    ...first,
    recordingPath: null,
    bytes: 0,
  });
  const nativeEntry = await storage.audioCache.getEntry("native");
  expect(listStoredPaths(files)).toEqual([nativeEntry!.path, second.recordingPath]);
});

test("deleting a day that fed the voice profile leaves only other days as sources", async () => {
  const { storage, first, second } = await createTwoDays();
  await storage.recordings.deleteDay(first.dateKey);
  expect(await storage.voiceProfile.getProfile()).toBeNull();
  expect(await storage.voiceProfile.listSourceRecordings(10)).toEqual([second]);
});

test("deleting another day keeps the voice profile", async () => {
  const { storage, first, second } = await createTwoDays();
  await storage.recordings.deleteDay(second.dateKey);
  expect(await storage.voiceProfile.getProfile()).toMatchObject({ sourceSessionIds: [first.id] });
});

test("deleting all removes recordings, profile and cache", async () => {
  const { storage, ...device } = await createTwoDays();
  await storage.recordings.deleteAll();
  expect(listStoredPaths(device.files)).toEqual([]);
  await expectConsistentStorage(storage, device);
});

test.each([
  ["deleteDay", (storage: Storage) => storage.recordings.deleteDay("2027-01-08")],
  ["deleteAll", (storage: Storage) => storage.recordings.deleteAll()],
  ["resetProfile", (storage: Storage) => storage.voiceProfile.resetProfile()],
])("a job that finishes after %s stores no profile or rendition", async (_name, removeSource) => {
  const { storage, first, ...device } = await createTwoDays();
  await removeSource(storage);
  expect(await storage.voiceProfile.saveProfile(BYTES, [first.id])).toBeNull();
  expect(await saveRendition(storage, first)).toBeNull();
  await expectConsistentStorage(storage, device);
});

test("concurrent saves and deletions leave rows and files consistent", async () => {
  const { storage, second, ...device } = await createTwoDays();
  await Promise.all([
    saveTestSession(storage),
    storage.recordings.deleteDay(second.dateKey),
    saveRendition(storage, second),
    storage.recordings.deleteAll(),
    saveTestSession(storage),
  ]);
  await expectConsistentStorage(storage, device);
});

describe("the database file", () => {
  const directory = mkdtempSync(join(tmpdir(), "sorijjak-"));
  const databasePath = join(directory, "test.db");
  const database = createFakeDatabase(databasePath);

  afterAll(() => {
    database.closeConnection();
    rmSync(directory, { recursive: true });
  });

  function findTranscriptMarkers(text: string) {
    return new Set(text.match(/<said \d+>/g));
  }

  async function expectOnlyLiveTranscripts(expectedCount: number) {
    const rows = await database.queryRows("SELECT transcript FROM transcripts");
    const liveMarkers = findTranscriptMarkers(JSON.stringify(rows));
    expect(liveMarkers.size).toBe(expectedCount);
    expect(findTranscriptMarkers(readFileSync(databasePath, "latin1"))).toEqual(liveMarkers);
    expect(readdirSync(directory)).toEqual(["test.db"]);
  }

  test("holds no copy of a transcript after its eviction or deletion", async () => {
    await database.runScript("PRAGMA synchronous = OFF");
    const dependencies = { ...(await createTestStorage()), database };
    const storage = await openStorage(dependencies);
    // Transcripts of many lengths, over enough pages for SQLite to split them.
    for (let index = 0; index < 600; index += 1) {
      if (index % 20 === 0) dependencies.clock.advanceDays(1);
      const { id } = await saveTestSession(storage, { wavBytes: new Uint8Array(125_000) });
      const transcript = `<said ${index}>`.repeat(1 + ((index * 7) % 23));
      await storage.sessions.setRecognition(id, { recognized: "match", transcript });
    }
    await expectOnlyLiveTranscripts(600);
    await storage.recordings.setQuota(50);
    await expectOnlyLiveTranscripts(400);
    await storage.recordings.deleteDay(dependencies.clock.getDateKey());
    await expectOnlyLiveTranscripts(380);
    await storage.recordings.deleteAll();
    await expectOnlyLiveTranscripts(0);
  });
});
