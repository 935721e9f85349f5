import type { DayPlan } from "@/src/lib/data/records";
import type { RepositoryContext } from "@/src/lib/data/repository-context";
import type { DateKey } from "@/src/lib/device/clock";
import type { Database } from "@/src/lib/device/database";

export interface DayPlanRepository {
  /** A stored plan for today's date always wins, whatever the clock did in between. */
  getOrCreateTodayPlan(): Promise<DayPlan>;
  getPlan(dateKey: DateKey): Promise<DayPlan | null>;
  /** The day number that the next new plan gets: the highest completed one plus one. */
  getNextDayNumber(): Promise<number>;
}

export function createDayPlanRepository({
  database,
  clock,
  catalog,
}: RepositoryContext): DayPlanRepository {
  async function insertPlan(transaction: Database, dateKey: DateKey): Promise<DayPlan> {
    const dayNumber = await readNextDayNumber(transaction);
    const pairId = catalog.getPairForDay(dayNumber).id;
    await transaction.runStatement(
      "INSERT INTO day_plans (date_key, day_number, pair_id) VALUES (?, ?, ?)",
      [dateKey, dayNumber, pairId],
    );
    return { dateKey, dayNumber, pairId, completed: false };
  }

  return {
    getOrCreateTodayPlan: () =>
      database.runTransaction(async (transaction) => {
        const dateKey = clock.getDateKey();
        return (await readPlan(transaction, dateKey)) ?? insertPlan(transaction, dateKey);
      }),
    getPlan: (dateKey) => readPlan(database, dateKey),
    getNextDayNumber: () => readNextDayNumber(database),
  };
}

export async function readPlan(database: Database, dateKey: DateKey): Promise<DayPlan | null> {
  const [row] = await database.queryRows<{ dayNumber: number; pairId: number; completed: number }>(
    "SELECT day_number AS dayNumber, pair_id AS pairId, completed FROM day_plans WHERE date_key = ?",
    [dateKey],
  );
  return row === undefined ? null : { ...row, dateKey, completed: row.completed === 1 };
}

async function readNextDayNumber(database: Database): Promise<number> {
  const [{ dayNumber }] = await database.queryRows<{ dayNumber: number }>(
    "SELECT ifnull(max(day_number), 0) + 1 AS dayNumber FROM day_plans WHERE completed",
  );
  return dayNumber;
}
