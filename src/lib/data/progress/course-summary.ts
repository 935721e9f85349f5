import type { Scores } from "@/src/lib/analysis/types";
import { getScores, type NullableScores, type RecordedSession } from "@/src/lib/data/records";
import { queryRecordedReadings } from "@/src/lib/data/session-queries";
import type { Database } from "@/src/lib/device/database";
import type { TrialCounts } from "./listening";

/** A week of days evens out easy and hard sentences. */
const AVERAGED_DAY_COUNT = 7;

type CourseTotals = TrialCounts & {
  completedDayCount: number;
  sessionCount: number;
  longestStreakDayCount: number;
};

/** `first` and `last` are the same session when there is only one recording. */
export type RecordingPair = { first: RecordedSession; last: RecordedSession };

export type CourseSummary = CourseTotals & {
  /** The mean best scores of the first scored days. */
  thenScores: Scores | null;
  /** The mean best scores of the latest scored days. */
  nowScores: Scores | null;
  /** The oldest and newest stored readings. Null when none is stored. */
  recordings: RecordingPair | null;
};

export async function readCourseSummary(transaction: Database): Promise<CourseSummary> {
  const [totals] = await transaction.queryRows<CourseTotals>(
    `SELECT count(DISTINCT day_number) FILTER (WHERE completed) AS completedDayCount,
      total(session_count) AS sessionCount, total(trial_count) AS trialCount,
      total(correct_trial_count) AS correctTrialCount,
      (SELECT ifnull(max(julianday(date_key) - julianday(streak_start_date_key) + 1), 0)
        FROM practice_dates) AS longestStreakDayCount
    FROM day_plans`,
  );
  const [first] = await queryRecordedReadings(transaction, "ORDER BY sequence LIMIT 1");
  const [last] = await queryRecordedReadings(transaction, "ORDER BY sequence DESC LIMIT 1");
  return {
    ...totals,
    thenScores: await readMeanScores(transaction, "ASC"),
    nowScores: await readMeanScores(transaction, "DESC"),
    recordings: first === undefined ? null : { first, last },
  };
}

async function readMeanScores(database: Database, order: "ASC" | "DESC"): Promise<Scores | null> {
  const [means] = await database.queryRows<NullableScores>(
    `SELECT round(avg(best_intonation)) AS intonation, round(avg(best_rate)) AS rate,
      round(avg(best_phrasing)) AS phrasing
    FROM (SELECT * FROM day_plans WHERE best_intonation IS NOT NULL ORDER BY date_key ${order} LIMIT ?)`,
    [AVERAGED_DAY_COUNT],
  );
  return getScores(means);
}
