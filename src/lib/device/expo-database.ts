import { openDatabaseAsync } from "expo-sqlite";
import type { Database } from "./database";

/** In expo-sqlite's default directory, which the system backs up, so progress reaches a new phone. */
const DATABASE_NAME = "sorijjak.db";

export async function openExpoDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    runScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
