import { hasRecording, type Session } from "@/src/lib/data/records";
import type { NewSession } from "@/src/lib/data/sessions";
import type { Storage } from "@/src/lib/data/storage";
import { expectConsistentStorage } from "@/test/storage-invariants";
import {
  allocateMegabytes,
  createMeasurement,
  createTestStorage,
  saveTestSession,
} from "@/test/test-storage";

const NOT_MEASURED = { status: "not_measured" } as const;

/** Five sessions fill the default quota. */
async function saveLargeSessions(storage: Storage, overridesList: Partial<NewSession>[]) {
  const sessions = [];
  for (const overrides of overridesList) {
    sessions.push(
      await saveTestSession(storage, { wavBytes: allocateMegabytes(20), ...overrides }),
    );
  }
  return sessions;
}

async function listRecordedIndexes(storage: Storage, sessions: Session[]) {
  const stored = await Promise.all(sessions.map(({ id }) => storage.sessions.getSession(id)));
  return stored.flatMap((session, index) => (hasRecording(session!) ? [index] : []));
}

test("usage equal to the quota evicts nothing", async () => {
  const { storage } = await createTestStorage();
  const sessions = await saveLargeSessions(storage, Array(5).fill({}));
  expect(await listRecordedIndexes(storage, sessions)).toEqual([0, 1, 2, 3, 4]);
});

test("usage above the quota evicts the oldest recording that is neither first nor last", async () => {
  const { storage, ...device } = await createTestStorage();
  const sessions = await saveLargeSessions(storage, Array(6).fill({}));
  expect(await listRecordedIndexes(storage, sessions)).toEqual([0, 2, 3, 4, 5]);
  await expectConsistentStorage(storage, device);
});

test("the first and last recording of the sentence and of each word exceed the quota", async () => {
  const { storage } = await createTestStorage();
  const targets = [{ targetWord: null }, { targetWord: "thin" }, { targetWord: "sin" }];
  const sessions = await saveLargeSessions(storage, [...targets, ...targets, ...targets]);
  expect(await listRecordedIndexes(storage, sessions)).toEqual([0, 1, 2, 6, 7, 8]);
  expect(await storage.recordings.getUsage()).toEqual({ usedBytes: 120e6, quotaBytes: 100e6 });
});

test("the first and last measured recordings are protected too", async () => {
  const { storage } = await createTestStorage();
  await storage.recordings.setQuota(50);
  const sessions = await saveLargeSessions(storage, [NOT_MEASURED, {}, {}, {}, NOT_MEASURED]);
  expect(await listRecordedIndexes(storage, sessions)).toEqual([0, 1, 3, 4]);
});

test("a no_sound session takes no protection from a recording", async () => {
  const { storage } = await createTestStorage();
  const sessions = await saveLargeSessions(storage, [{}, {}, NOT_MEASURED, { status: "no_sound" }]);
  await storage.recordings.setQuota(50);
  expect(await listRecordedIndexes(storage, sessions)).toEqual([0, 1, 2]);
});

test("the order of saving decides, not a clock that moved backwards", async () => {
  const { storage } = await createTestStorage();
  const overridesList = [6, 5, 4, 3, 2, 1].map((day) => ({ startedAt: new Date(2027, 0, day) }));
  const sessions = await saveLargeSessions(storage, overridesList);
  expect(await listRecordedIndexes(storage, sessions)).toEqual([0, 2, 3, 4, 5]);
});

test("after its first day is deleted, a pair's oldest remaining recording is protected", async () => {
  const { storage, clock } = await createTestStorage();
  const { dateKey } = await saveTestSession(storage, NOT_MEASURED);
  clock.advanceDays(1);
  const sessions = await saveLargeSessions(storage, Array(3).fill(NOT_MEASURED));
  await storage.recordings.deleteDay(dateKey);
  await storage.recordings.setQuota(50);
  expect(await listRecordedIndexes(storage, sessions)).toEqual([0, 2]);
});

test("an evicted session keeps its scores in the day's figures", async () => {
  const { storage } = await createTestStorage();
  const best = { measurement: createMeasurement({ intonation: 99 }) };
  const [{ dateKey }] = await saveLargeSessions(storage, [{}, best, {}]);
  await storage.recordings.setQuota(50);
  expect(await storage.progress.getDaySummary(dateKey)).toMatchObject({
    sessionCount: 3,
    recordingCount: 2,
    bestScores: { intonation: 99 },
  });
});

test("lowering the quota evicts exactly what its preview named", async () => {
  const { storage } = await createTestStorage();
  const sessions = await saveLargeSessions(
    storage,
    Array(90).fill({ wavBytes: allocateMegabytes(1) }),
  );

  const preview = await storage.recordings.previewQuota(50);
  expect(preview).toMatchObject({ freedBytes: 40e6, remainingBytes: 50e6 });
  expect(await listRecordedIndexes(storage, sessions)).toHaveLength(90);

  await storage.recordings.setQuota(50);
  const stored = await storage.sessions.listSessions(sessions[0].dateKey);
  const evictedIds = stored.filter((session) => !hasRecording(session)).map(({ id }) => id);
  expect(evictedIds).toEqual(preview.sessionIds);
});

test("the voice profile counts towards the quota, and cached audio does not", async () => {
  const { storage } = await createTestStorage();
  const sessions = await saveLargeSessions(storage, Array(5).fill({}));
  const bytes = allocateMegabytes(1);
  await storage.audioCache.saveEntry({ key: "sentence", dateKey: "2027-01-08", wavBytes: bytes });
  await storage.voiceProfile.saveProfile(bytes, [sessions[0].id]);
  expect(await storage.recordings.getUsage()).toMatchObject({ usedBytes: 81e6 });
});
