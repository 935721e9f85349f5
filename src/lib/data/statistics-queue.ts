import type { RepositoryContext } from "./repository-context";

export type QueuedEvent = {
  id: number;
  screen: string;
  failureCode: string | null;
  /** ISO 8601, in UTC. */
  at: string;
};

export interface StatisticsQueueRepository {
  /** Drops the oldest events beyond `maxEventCount`. */
  enqueueEvent(event: Omit<QueuedEvent, "id">, maxEventCount: number): Promise<void>;
  /** Oldest first. */
  listEvents(maxCount: number): Promise<QueuedEvent[]>;
  deleteEvents(ids: number[]): Promise<void>;
  /** Drops the events that have now failed `maxAttemptCount` times. */
  recordFailedAttempt(ids: number[], maxAttemptCount: number): Promise<void>;
  clearEvents(): Promise<void>;
}

export function createStatisticsQueueRepository({
  database,
}: RepositoryContext): StatisticsQueueRepository {
  return {
    enqueueEvent: ({ screen, failureCode, at }, maxEventCount) =>
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          "INSERT INTO statistics_events (screen, failure_code, at) VALUES (?, ?, ?)",
          [screen, failureCode, at],
        );
        await transaction.runStatement(
          `DELETE FROM statistics_events
          WHERE id <= (SELECT id FROM statistics_events ORDER BY id DESC LIMIT 1 OFFSET ?)`,
          [maxEventCount],
        );
      }),
    listEvents: (maxCount) =>
      database.queryRows(
        "SELECT id, screen, failure_code AS failureCode, at FROM statistics_events ORDER BY id LIMIT ?",
        [maxCount],
      ),
    deleteEvents: (ids) =>
      database.runStatement(
        "DELETE FROM statistics_events WHERE id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(ids)],
      ),
    recordFailedAttempt: (ids, maxAttemptCount) =>
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          `UPDATE statistics_events SET attempt_count = attempt_count + 1
          WHERE id IN (SELECT value FROM json_each(?))`,
          [JSON.stringify(ids)],
        );
        await transaction.runStatement("DELETE FROM statistics_events WHERE attempt_count >= ?", [
          maxAttemptCount,
        ]);
      }),
    clearEvents: () => database.runStatement("DELETE FROM statistics_events"),
  };
}
