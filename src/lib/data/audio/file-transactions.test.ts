import { openStorage, type Storage } from "@/src/lib/data/storage";
import { createFaultInjector, type Fault } from "@/test/fakes/fault-injector";
import { expectConsistentStorage } from "@/test/storage-invariants";
import {
  allocateMegabytes,
  createTestStorage,
  saveTestSession,
  saveTestTrial,
  type TestStorage,
} from "@/test/test-storage";

jest.mock("@/src/lib/logger");

type Change = (storage: Storage) => Promise<unknown>;
type ChangeCase = [name: string, evictableMegabytes: number, applyChange: Change];

const DATE_KEY = "2027-01-08";
const BYTES = new Uint8Array(2000);

const DELETIONS: ChangeCase[] = [
  ["a lower quota", 50, (storage) => storage.recordings.setQuota(50)],
  ["deleting a day", 1, (storage) => storage.recordings.deleteDay(DATE_KEY)],
  ["deleting all", 1, (storage) => storage.recordings.deleteAll()],
];

const CHANGES: ChangeCase[] = [
  ["a save", 1, (storage) => saveTestSession(storage)],
  ["a save without audio", 1, (storage) => saveTestSession(storage, { status: "no_sound" })],
  [
    "a save that evicts",
    99,
    (storage) => saveTestSession(storage, { wavBytes: allocateMegabytes(1) }),
  ],
  ["a trial", 1, (storage) => saveTestTrial(storage, false)],
  ...DELETIONS,
  ["a new voice profile", 1, (storage) => storage.voiceProfile.saveProfile(BYTES.slice(1), [])],
  ["a replaced cache entry", 1, (storage) => saveCacheEntry(storage, BYTES.slice(1))],
];

function saveCacheEntry(storage: Storage, wavBytes: Uint8Array) {
  return storage.audioCache.saveEntry({ key: "native", dateKey: DATE_KEY, wavBytes });
}

async function createPracticedDay(evictableMegabytes: number) {
  const device = await createTestStorage();
  const { storage } = device;
  const first = await saveTestSession(storage);
  const evictable = await saveTestSession(storage, {
    wavBytes: allocateMegabytes(evictableMegabytes),
  });
  await storage.sessions.setRecognition(evictable.id, { recognized: "match", transcript: "thin" });
  await saveTestSession(storage);
  await storage.voiceProfile.saveProfile(BYTES, [first.id]);
  await saveCacheEntry(storage, BYTES);
  await saveTestTrial(storage, true);
  return device;
}

/** Everything that the changes affect, without random ids. */
async function readState(storage: Storage) {
  const sessions = await storage.sessions.listSessions(DATE_KEY);
  const trials = await storage.listening.listTrials(DATE_KEY);
  return {
    sessions: sessions.map(({ intonation, bytes, transcript }) => [intonation, bytes, transcript]),
    trialLinks: trials.map((trial) => trial.sessionId !== null),
    listeningRecords: await storage.listening.listRecords(),
    day: await storage.progress.getDaySummary(DATE_KEY),
    usage: await storage.recordings.getUsage(),
    cachedBytes: (await storage.audioCache.getEntry("native"))?.bytes,
  };
}

async function applyWithFault(
  device: TestStorage,
  applyChange: Change,
  fault: Fault,
  stepCount: number,
) {
  const { database, files, ...injector } = createFaultInjector(device.database, device.files);
  const storage = await openStorage({ ...device, database, files });
  injector.scheduleFault(fault, stepCount);
  const [{ status }] = await Promise.allSettled([applyChange(storage)]);
  const wasInterrupted = injector.hasFaultBegun();
  injector.clearFault();
  return { storage, wasInterrupted, hasSucceeded: status === "fulfilled" };
}

describe.each(["kill", "disk_full"] as const)("a %s at each step", (fault) => {
  test.each(CHANGES)(
    "applies %s completely or not at all",
    async (_name, megabytes, applyChange) => {
      const reference = (await createPracticedDay(megabytes)).storage;
      const stateBefore = await readState(reference);
      await applyChange(reference);
      const stateAfter = await readState(reference);
      expect(stateAfter).not.toEqual(stateBefore);

      for (let stepCount = 0, wasInterrupted = true; wasInterrupted; stepCount += 1) {
        const device = await createPracticedDay(megabytes);
        const outcome = await applyWithFault(device, applyChange, fault, stepCount);
        const expectedState = outcome.hasSucceeded ? stateAfter : stateBefore;
        // A full disk does not end the process, which must go on showing the truth.
        if (fault === "disk_full") expect(await readState(outcome.storage)).toEqual(expectedState);

        const relaunchedStorage = await openStorage(device);
        expect(await readState(relaunchedStorage)).toEqual(expectedState);
        await expectConsistentStorage(relaunchedStorage, device);
        if (stepCount === 0) expect(outcome.hasSucceeded).toBe(false);
        wasInterrupted = outcome.wasInterrupted;
      }
    },
  );
});

test("a write that fills the disk is removed at once, and a later save succeeds", async () => {
  const { storage, ...device } = await createPracticedDay(1);
  device.files.setFreeBytes(500);
  await expect(saveTestSession(storage)).rejects.toThrow("ENOSPC");
  await expectConsistentStorage(storage, device);

  await storage.recordings.deleteAll();
  await expect(saveTestSession(storage)).resolves.toMatchObject({ bytes: 1000 });
});

test.each(DELETIONS)("%s succeeds when no byte is free", async (_name, megabytes, applyChange) => {
  const { storage, database, files } = await createPracticedDay(megabytes);
  const { runScript } = database;
  database.runScript = async (sql) => {
    if (sql === "COMMIT" && (await files.getFreeBytes()) === 0) throw new Error("SQLITE_FULL");
    return runScript(sql);
  };
  files.setFreeBytes(0);

  await applyChange(storage);

  expect((await storage.recordings.getUsage()).usedBytes).toBeLessThan(1e6);
  await expectConsistentStorage(storage, { database, files });
});
