import { openStorage } from "@/src/lib/data/storage";
import { createFakeDatabase } from "@/test/fakes/fake-database";
import { createFaultInjector } from "@/test/fakes/fault-injector";
import { expectConsistentStorage, listStoredPaths } from "@/test/storage-invariants";
import { createTestStorage, saveTestSession } from "@/test/test-storage";

jest.mock("@/src/lib/logger");

const DAY_COUNT = 15;

async function createPracticedDays() {
  const device = await createTestStorage();
  const { storage, clock } = device;
  const sessions = [];
  for (let index = 0; index < DAY_COUNT; index += 1) {
    sessions.push(await saveTestSession(storage));
    clock.advanceDays(1);
  }
  const bytes = new Uint8Array(100);
  await storage.sessions.setRecognition(sessions[0].id, {
    recognized: "match",
    transcript: "thin",
  });
  await storage.voiceProfile.saveProfile(bytes, [sessions[0].id]);
  await storage.audioCache.saveEntry({
    key: "native",
    dateKey: clock.getDateKey(),
    wavBytes: bytes,
  });
  return { ...device, sessions };
}

test("a restored phone without any file keeps the learner's progress", async () => {
  const device = await createPracticedDays();
  device.files.contents.clear();
  const storage = await openStorage(device);

  await expectConsistentStorage(storage, device);
  expect(await storage.dayPlans.getOrCreateTodayPlan()).toMatchObject({ dayNumber: DAY_COUNT + 1 });
  expect(await storage.progress.getStreak()).toMatchObject({ dayCount: DAY_COUNT });
  expect(await storage.sessions.getSession(device.sessions[0].id)).toMatchObject({
    intonation: 70,
    recordingPath: null,
    transcript: null,
  });
});

test("a recording that a power loss truncated is removed, and the others stay", async () => {
  const device = await createPracticedDays();
  await device.files.writeBytes(device.sessions.at(-2)!.recordingPath!, new Uint8Array());
  const storage = await openStorage(device);

  await expectConsistentStorage(storage, device);
  expect(await storage.progress.listRecordedDays()).toHaveLength(DAY_COUNT - 1);
});

test("files that outlive their database are deleted", async () => {
  const device = await createPracticedDays();
  await openStorage({ ...device, database: createFakeDatabase() });
  expect(listStoredPaths(device.files)).toEqual([]);
});

test("files of other services are left alone", async () => {
  const device = await createTestStorage();
  await device.files.writeBytes("model/model.bin", new Uint8Array(5));
  await openStorage(device);
  expect(await device.files.getSizeBytes("model/model.bin")).toBe(5);
});

test("the storage opens on a full disk", async () => {
  const device = await createPracticedDays();
  const { database, files, scheduleFault } = createFaultInjector(device.database, device.files);
  scheduleFault("disk_full");
  const storage = await openStorage({ ...device, database, files });
  expect(await storage.progress.listRecordedDays()).toHaveLength(DAY_COUNT);
});

test("a kill at each step of the recovery is repaired by the next launch", async () => {
  for (let stepCount = 0, wasInterrupted = true; wasInterrupted; stepCount += 1) {
    const device = await createPracticedDays();
    await device.files.writeBytes(device.sessions.at(-1)!.recordingPath!, new Uint8Array(1));
    const { database, files, ...injector } = createFaultInjector(device.database, device.files);
    injector.scheduleFault("kill", stepCount);
    await Promise.allSettled([openStorage({ ...device, database, files })]);
    wasInterrupted = injector.hasFaultBegun();

    const storage = await openStorage(device);
    await expectConsistentStorage(storage, device);
    expect(await storage.progress.listRecordedDays()).toHaveLength(DAY_COUNT - 1);
  }
});
