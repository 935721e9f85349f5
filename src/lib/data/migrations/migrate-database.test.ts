import { createFakeDatabase } from "@/test/fakes/fake-database";
import { createFaultInjector } from "@/test/fakes/fault-injector";
import { listStoredPaths } from "@/test/storage-invariants";
import { createTestStorage, saveTestSession } from "@/test/test-storage";
import { serializeDatabase } from "../serialized-database";
import { openStorage } from "../storage";
import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from "./migrate-database";

jest.mock("@/src/lib/logger");

const FUTURE_MIGRATIONS = [
  ...MIGRATIONS,
  "ALTER TABLE sessions RENAME COLUMN rate TO speed",
  "UPDATE sessions SET speed = speed + 1",
];

test("pending migrations run once each, in order", async () => {
  const { storage, database } = await createTestStorage();
  await saveTestSession(storage);
  await migrateDatabase(serializeDatabase(database), FUTURE_MIGRATIONS);
  await migrateDatabase(serializeDatabase(database), FUTURE_MIGRATIONS);
  expect(await database.queryRows("SELECT speed FROM sessions")).toEqual([{ speed: 81 }]);
});

test("a newer release's database is refused and keeps its rows and files", async () => {
  const device = await createTestStorage();
  await saveTestSession(device.storage);
  await migrateDatabase(serializeDatabase(device.database), FUTURE_MIGRATIONS);

  await expect(openStorage(device)).rejects.toThrow(NewerDatabaseError);
  expect(await device.database.queryRows("SELECT speed FROM sessions")).toEqual([{ speed: 81 }]);
  expect(listStoredPaths(device.files)).toHaveLength(1);
});

describe.each(["kill", "disk_full"] as const)("a %s at each step", (fault) => {
  test("of an upgrade restores the previous schema and its sessions", async () => {
    expect.hasAssertions();
    const device = await createTestStorage();
    const session = await saveTestSession(device.storage);
    for (let stepCount = 0; ; stepCount += 1) {
      const injector = createFaultInjector(device.database, device.files);
      injector.scheduleFault(fault, stepCount);
      const upgrade = migrateDatabase(serializeDatabase(injector.database), FUTURE_MIGRATIONS);
      const [{ status }] = await Promise.allSettled([upgrade]);
      if (status === "fulfilled") break;

      const storage = await openStorage(device);
      expect(await storage.sessions.getSession(session.id)).toEqual(session);
    }
  });

  test("of the first launch leaves a database that the next launch can use", async () => {
    for (let stepCount = 0, wasInterrupted = true; wasInterrupted; stepCount += 1) {
      const device = { ...(await createTestStorage()), database: createFakeDatabase() };
      const injector = createFaultInjector(device.database, device.files);
      injector.scheduleFault(fault, stepCount);
      await Promise.allSettled([openStorage({ ...device, database: injector.database })]);
      wasInterrupted = injector.hasFaultBegun();

      expect(await saveTestSession(await openStorage(device))).toMatchObject({ pairId: 1 });
    }
  });
});
