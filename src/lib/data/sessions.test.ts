import { listStoredPaths } from "@/test/storage-invariants";
import {
  createMeasurement,
  createTestStorage,
  saveTestSession,
  saveTestTrial,
} from "@/test/test-storage";

test("a session stores its recording under a relative path", async () => {
  const { storage, files } = await createTestStorage();
  const wavBytes = Uint8Array.of(1, 2, 3);
  const session = await saveTestSession(storage, { wavBytes });
  expect(session).toMatchObject({
    mode: "sentence",
    intonation: 70,
    recognized: "unchecked",
    recordingPath: `recordings/${session.id}.wav`,
    bytes: 3,
  });
  expect(await files.readBytes(session.recordingPath!)).toEqual(wavBytes);
});

test("a no_sound session stores no audio", async () => {
  const { storage, files } = await createTestStorage();
  const session = await saveTestSession(storage, { status: "no_sound" });
  expect(session).toMatchObject({ recordingPath: null, bytes: 0 });
  expect(files.contents.size).toBe(0);
});

test.each([{ status: "not_measured" }, { status: "no_sound" }, { targetWord: "thin" }] as const)(
  "a session with %j stores no scores",
  async (overrides) => {
    const { storage } = await createTestStorage();
    const session = await saveTestSession(storage, overrides);
    expect(session).toMatchObject({ intonation: null, rate: null, phrasing: null });
  },
);

test("a session without a day plan is refused and leaves no file", async () => {
  const { storage, files } = await createTestStorage();
  await expect(saveTestSession(storage, { dateKey: "1999-01-01" })).rejects.toThrow(
    "dateKey=1999-01-01",
  );
  expect(listStoredPaths(files)).toEqual([]);
});

test("trials are linked to the first sentence session that follows them", async () => {
  const { storage } = await createTestStorage();
  await saveTestTrial(storage, false);
  await saveTestSession(storage, { targetWord: "thin" });
  const session = await saveTestSession(storage);
  await saveTestSession(storage);
  await saveTestTrial(storage, true);
  expect(await storage.listening.listTrials(session.dateKey)).toMatchObject([
    { sessionId: session.id, correct: false },
    { sessionId: null, correct: true },
  ]);
});

test("a transcript is stored as text, whatever it contains", async () => {
  const { storage } = await createTestStorage();
  const { id } = await saveTestSession(storage);
  const result = {
    recognized: "mismatch",
    transcript: "it’s '); DROP TABLE sessions; --",
  } as const;
  await storage.sessions.setRecognition(id, result);
  expect(await storage.sessions.getSession(id)).toMatchObject(result);
});

test("a transcript that arrives after the deletion is not stored", async () => {
  const { storage } = await createTestStorage();
  const { id } = await saveTestSession(storage);
  await storage.recordings.deleteAll();
  await storage.sessions.setRecognition(id, { recognized: "match", transcript: "late" });
  expect(await storage.sessions.getSession(id)).toMatchObject({ transcript: null });
});

test("the latest reading skips attempts that were not the whole sentence", async () => {
  const { storage } = await createTestStorage();
  await saveTestSession(storage);
  const reading = await saveTestSession(storage);
  await saveTestSession(storage, { measurement: createMeasurement({}, "partial") });
  expect(await storage.sessions.getLatestReading(reading.pairId)).toEqual(reading);
});

test("recent tip codes come newest first", async () => {
  const { storage } = await createTestStorage();
  for (const tipCode of ["extra_pause", "rate_too_slow", null, "good_attempt"]) {
    await saveTestSession(storage, { tipCode });
  }
  expect(await storage.sessions.listRecentTipCodes(2)).toEqual(["good_attempt", "rate_too_slow"]);
});

test("subscribers are notified of each save until they unsubscribe", async () => {
  const { storage } = await createTestStorage();
  const listener = jest.fn();
  const unsubscribe = storage.subscribe(listener);
  await saveTestSession(storage);
  unsubscribe();
  await saveTestSession(storage);
  expect(listener).toHaveBeenCalledTimes(1);
});
