import { addDaysToDateKey, countDaysBetween, listWeekDateKeys } from "@/src/lib/data/date-keys";
import type { DateKey } from "@/src/lib/device/clock";
import type { Database } from "@/src/lib/device/database";

/** A date is practiced after a reading of any day's sentence, or a finished listening review. */
export type Streak = {
  /** Consecutive practiced dates up to today, or up to yesterday while today is still open. */
  dayCount: number;
  isPracticedToday: boolean;
  /** The current week, from Sunday. */
  week: { dateKey: DateKey; isPracticed: boolean }[];
};

/** Each date stores the start of its streak, so reading a streak of any length takes one row. */
export async function addPracticeDate(transaction: Database, dateKey: DateKey): Promise<void> {
  await transaction.runStatement(
    `INSERT OR IGNORE INTO practice_dates VALUES (?1, ifnull(
      (SELECT streak_start_date_key FROM practice_dates WHERE date_key = date(?1, '-1 day')), ?1
    ))`,
    [dateKey],
  );
  // After a clock or time zone change, the date can join a streak that is already stored.
  await transaction.runStatement(
    `UPDATE practice_dates
    SET streak_start_date_key = (SELECT streak_start_date_key FROM practice_dates WHERE date_key = ?1)
    WHERE date_key > ?1 AND streak_start_date_key = date(?1, '+1 day')`,
    [dateKey],
  );
}

/** Both bounds are inclusive. */
export async function readPracticeDates(
  database: Database,
  startDateKey: DateKey,
  endDateKey: DateKey,
): Promise<DateKey[]> {
  const rows = await database.queryRows<{ dateKey: DateKey }>(
    "SELECT date_key AS dateKey FROM practice_dates WHERE date_key BETWEEN ? AND ? ORDER BY date_key",
    [startDateKey, endDateKey],
  );
  return rows.map((row) => row.dateKey);
}

export async function readStreak(database: Database, todayKey: DateKey): Promise<Streak> {
  const [latest] = await database.queryRows<{ dateKey: DateKey; startDateKey: DateKey }>(
    `SELECT date_key AS dateKey, streak_start_date_key AS startDateKey FROM practice_dates
    WHERE date_key IN (?, ?) ORDER BY date_key DESC`,
    [todayKey, addDaysToDateKey(todayKey, -1)],
  );
  const weekKeys = listWeekDateKeys(todayKey);
  const practicedKeys = await readPracticeDates(database, weekKeys[0], todayKey);
  return {
    dayCount: latest === undefined ? 0 : countDaysBetween(latest.startDateKey, latest.dateKey) + 1,
    isPracticedToday: practicedKeys.includes(todayKey),
    week: weekKeys.map((dateKey) => ({ dateKey, isPracticed: practicedKeys.includes(dateKey) })),
  };
}
