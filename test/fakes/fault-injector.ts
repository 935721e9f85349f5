import type { Database } from "@/src/lib/device/database";
import type { FileStore } from "@/src/lib/device/file-store";
import type { FakeDatabase } from "./fake-database";

/** After "kill" every step fails. After "disk_full" every step that needs space fails. */
export type Fault = "kill" | "disk_full";

/** The database and files as one app process sees them. A step is one call to either. */
export interface FaultInjector {
  database: Database;
  files: FileStore;
  /** Lets `stepCount` more steps succeed before `fault` begins. */
  scheduleFault(fault: Fault, stepCount?: number): void;
  clearFault(): void;
  hasFaultBegun(): boolean;
}

export class InjectedFaultError extends Error {}

const READ_ONLY_SQL_PATTERN = /^\s*(SELECT|BEGIN|COMMIT|ROLLBACK|PRAGMA (?!user_version =))/;

export function createFaultInjector(database: FakeDatabase, files: FileStore): FaultInjector {
  let scheduledFault: Fault | null = null;
  let remainingStepCount = Infinity;
  let hasTransactionWritten = false;

  async function runStep<Result>(
    needsSpace: boolean,
    runOperation: () => Promise<Result>,
    runPartially?: () => Promise<void>,
  ): Promise<Result> {
    remainingStepCount -= 1;
    const isKilled = scheduledFault === "kill";
    if (remainingStepCount >= 0 || !(isKilled || needsSpace)) return runOperation();
    // Only the first failed step has an effect: a killed process cannot touch its successor's data.
    if (remainingStepCount === -1) {
      if (isKilled) database.discardOpenTransaction();
      await runPartially?.();
    }
    throw new InjectedFaultError(`Injected fault: ${scheduledFault}`);
  }

  function runSqlStep<Result>(sql: string, runOperation: () => Promise<Result>): Promise<Result> {
    const isWrite = !READ_ONLY_SQL_PATTERN.test(sql);
    hasTransactionWritten = sql !== "BEGIN" && (hasTransactionWritten || isWrite);
    return runStep(isWrite || (sql === "COMMIT" && hasTransactionWritten), runOperation);
  }

  function wrapWrite(writeBytes: FileStore["writeBytes"]): FileStore["writeBytes"] {
    return (path, bytes) =>
      runStep(
        true,
        () => writeBytes(path, bytes),
        () => writeBytes(path, bytes.subarray(0, bytes.length / 2)),
      );
  }

  return {
    database: {
      runScript: (sql) => runSqlStep(sql, () => database.runScript(sql)),
      runStatement: (sql, values) => runSqlStep(sql, () => database.runStatement(sql, values)),
      queryRows: (sql, values) => runSqlStep(sql, () => database.queryRows(sql, values)),
    },
    files: {
      ...files,
      getSizeBytes: (path) => runStep(false, () => files.getSizeBytes(path)),
      listFiles: (directory) => runStep(false, () => files.listFiles(directory)),
      readBytes: (path) => runStep(false, () => files.readBytes(path)),
      writeBytes: wrapWrite(files.writeBytes),
      appendBytes: wrapWrite(files.appendBytes),
      moveFile: (source, destination) => runStep(false, () => files.moveFile(source, destination)),
      deleteFile: (path) => runStep(false, () => files.deleteFile(path)),
    },
    scheduleFault(fault, stepCount = 0) {
      scheduledFault = fault;
      remainingStepCount = stepCount;
    },
    clearFault() {
      scheduledFault = null;
      remainingStepCount = Infinity;
    },
    hasFaultBegun: () => remainingStepCount < 0,
  };
}
