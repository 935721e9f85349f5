import pLimit from "p-limit";
import type { Database } from "@/src/lib/device/database";

/** Must use only `transaction`: a call to the serialized database would wait for the task itself. */
export type TransactionTask<Result> = (transaction: Database) => Promise<Result>;

export interface SerializedDatabase extends Database {
  runTransaction<Result>(task: TransactionTask<Result>): Promise<Result>;
}

/** Runs one statement or transaction at a time, so that no query joins another's transaction. */
export function serializeDatabase(connection: Database): SerializedDatabase {
  const runExclusively = pLimit(1);

  async function runTransaction<Result>(task: TransactionTask<Result>): Promise<Result> {
    try {
      await connection.runScript("BEGIN");
      const result = await task(connection);
      await connection.runScript("COMMIT");
      return result;
    } catch (error) {
      // On a full disk SQLite may have rolled back already, and then ROLLBACK itself fails.
      await connection.runScript("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return {
    runScript: (sql) => runExclusively(() => connection.runScript(sql)),
    runStatement: (sql, values) => runExclusively(() => connection.runStatement(sql, values)),
    queryRows: (sql, values) => runExclusively(() => connection.queryRows(sql, values)),
    runTransaction: (task) => runExclusively(() => runTransaction(task)),
  };
}
