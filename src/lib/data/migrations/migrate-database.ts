import type { SerializedDatabase } from "../serialized-database";
import { INITIAL_SCHEMA } from "./001-initial-schema";

/** Migration n takes the schema from version n - 1 to n. Append only: never edit a released one. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

/** A newer release of the app wrote the database. It is left untouched. */
export class NewerDatabaseError extends Error {
  override readonly name = "NewerDatabaseError";
}

/** Applies all pending migrations in one transaction, so a failure restores the previous schema. */
export function migrateDatabase(
  database: SerializedDatabase,
  migrations: readonly string[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [{ user_version: version }] = await transaction.queryRows<{ user_version: number }>(
      "PRAGMA user_version",
    );
    if (version > migrations.length) {
      throw new NewerDatabaseError(
        `The database has schema version ${version}; this release supports up to ${migrations.length}`,
      );
    }
    for (let index = version; index < migrations.length; index += 1) {
      await transaction.runScript(migrations[index]);
      await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
    }
  });
}
