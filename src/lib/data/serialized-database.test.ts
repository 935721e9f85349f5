import { createFakeDatabase } from "@/test/fakes/fake-database";
import { serializeDatabase } from "./serialized-database";

async function createDatabase() {
  const database = serializeDatabase(createFakeDatabase());
  await database.runScript("CREATE TABLE entries (value)");
  return database;
}

test("a concurrent statement is not rolled back with a failed transaction", async () => {
  const database = await createDatabase();
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement("INSERT INTO entries VALUES ('rolled back')");
      throw new Error("Task failed");
    }),
    database.runStatement("INSERT INTO entries VALUES ('committed')"),
  ]);
  expect(await database.queryRows("SELECT value FROM entries")).toEqual([{ value: "committed" }]);
});

test("SQLite's own error for a full database is reported, and the connection stays usable", async () => {
  const database = await createDatabase();
  await database.runScript("PRAGMA max_page_count = 2");
  await expect(
    database.runTransaction((transaction) =>
      transaction.runStatement("INSERT INTO entries VALUES (zeroblob(100000))"),
    ),
  ).rejects.toThrow("database or disk is full");
  expect(
    await database.runTransaction((transaction) => transaction.queryRows("SELECT * FROM entries")),
  ).toEqual([]);
});
