import sqlite from "node-sqlite3-wasm";
import type { Database, SqlValue } from "@/src/lib/device/database";

export interface FakeDatabase extends Database {
  /** Discards an open transaction, as SQLite does at the launch after a kill. */
  discardOpenTransaction(): void;
  closeConnection(): void;
}

/** Real SQLite, in memory unless `filePath` is given. It needs no timers. */
export function createFakeDatabase(filePath?: string): FakeDatabase {
  const connection = new sqlite.Database(filePath);
  return {
    runScript: async (sql) => connection.exec(sql),
    async runStatement(sql, parameters) {
      connection.run(sql, parameters);
    },
    queryRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.all(sql, parameters) as Row[],
    discardOpenTransaction() {
      if (connection.inTransaction) connection.exec("ROLLBACK");
    },
    closeConnection: () => connection.close(),
  };
}
