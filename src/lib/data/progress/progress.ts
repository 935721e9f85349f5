import type { Scores } from "@/src/lib/analysis/types";
import { getScores, type DayPlan, type NullableScores } from "@/src/lib/data/records";
import type { RepositoryContext } from "@/src/lib/data/repository-context";
import type { DateKey } from "@/src/lib/device/clock";
import type { SqlValue } from "@/src/lib/device/database";
import { readCourseSummary, type CourseSummary } from "./course-summary";
import type { TrialCounts } from "./listening";
import { readPracticeDates, readStreak, type Streak } from "./streak";

/** The totals of a day plan, its later reviews included. */
export type DaySummary = DayPlan &
  TrialCounts & {
    sessionCount: number;
    recordingCount: number;
    recordingBytes: number;
    /** The best value of each metric among the day's readings, also those whose audio is deleted. */
    bestScores: Scores | null;
  };

/** Lists of days are newest first. Date ranges include both bounds. */
export interface ProgressRepository {
  getDaySummary(dateKey: DateKey): Promise<DaySummary | null>;
  /** The days with at least one session or trial, up to `endDateKey` unless that is null. */
  listActiveDays(endDateKey: DateKey | null, maxCount: number): Promise<DaySummary[]>;
  listScoredDays(maxCount: number): Promise<DaySummary[]>;
  listRecordedDays(): Promise<DaySummary[]>;
  listPracticeDates(startDateKey: DateKey, endDateKey: DateKey): Promise<DateKey[]>;
  getStreak(): Promise<Streak>;
  getCourseSummary(): Promise<CourseSummary>;
}

type DayRow = Omit<DaySummary, "completed" | "bestScores"> & NullableScores & { completed: number };

const MAX_DATE_KEY = "9999-12-31";

export function createProgressRepository({
  database,
  clock,
}: RepositoryContext): ProgressRepository {
  async function queryDays(clauses: string, parameters: SqlValue[] = []): Promise<DaySummary[]> {
    const rows = await database.queryRows<DayRow>(
      `SELECT date_key AS dateKey, day_number AS dayNumber, pair_id AS pairId, completed,
        session_count AS sessionCount, recording_count AS recordingCount,
        recording_bytes AS recordingBytes, trial_count AS trialCount,
        correct_trial_count AS correctTrialCount,
        best_intonation AS intonation, best_rate AS rate, best_phrasing AS phrasing
      FROM day_plans ${clauses}`,
      parameters,
    );
    return rows.map(({ intonation, rate, phrasing, completed, ...totals }) => ({
      ...totals,
      completed: completed === 1,
      bestScores: getScores({ intonation, rate, phrasing }),
    }));
  }

  return {
    async getDaySummary(dateKey) {
      const [day] = await queryDays("WHERE date_key = ?", [dateKey]);
      return day ?? null;
    },
    listActiveDays: (endDateKey, maxCount) =>
      queryDays(
        "WHERE date_key <= ? AND session_count + trial_count > 0 ORDER BY date_key DESC LIMIT ?",
        [endDateKey ?? MAX_DATE_KEY, maxCount],
      ),
    listScoredDays: (maxCount) =>
      queryDays("WHERE best_intonation IS NOT NULL ORDER BY date_key DESC LIMIT ?", [maxCount]),
    listRecordedDays: () => queryDays("WHERE recording_bytes > 0 ORDER BY date_key DESC"),
    listPracticeDates: (startDateKey, endDateKey) =>
      readPracticeDates(database, startDateKey, endDateKey),
    getStreak: () => readStreak(database, clock.getDateKey()),
    getCourseSummary: () => database.runTransaction(readCourseSummary),
  };
}
