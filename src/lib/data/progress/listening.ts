import uuid from "react-native-uuid";
import type { ChoiceTrial, Session } from "@/src/lib/data/records";
import type { RepositoryContext } from "@/src/lib/data/repository-context";
import type { DateKey } from "@/src/lib/device/clock";
import type { Database } from "@/src/lib/device/database";
import { addPracticeDate } from "./streak";

type NewChoiceTrial = Omit<ChoiceTrial, "id" | "sessionId" | "correct">;

export type TrialCounts = { trialCount: number; correctTrialCount: number };

type ContrastAccuracy = TrialCounts & { contrastId: string };

/** A pair that has had at least one trial. */
export type ListeningRecord = {
  pairId: number;
  lastTrialDateKey: DateKey;
  /** The number of reviews passed since the last miss. */
  reviewStage: number;
  /** The date of the last miss or passed review. Null for a pair that was never missed. */
  reviewStageDateKey: DateKey | null;
};

export interface ListeningRepository {
  /** A wrong choice also resets the pair's review stage. */
  saveTrial(trial: NewChoiceTrial): Promise<void>;
  /** Oldest first. */
  listTrials(dateKey: DateKey): Promise<ChoiceTrial[]>;
  listRecords(): Promise<ListeningRecord[]>;
  listContrastAccuracies(): Promise<ContrastAccuracy[]>;
  /** Advances the review stage of `passedPairIds`, and counts `dateKey` for the streak. */
  saveFinishedReview(dateKey: DateKey, passedPairIds: number[]): Promise<void>;
}

export function createListeningRepository({
  database,
  clock,
  catalog,
  notifyChange,
}: RepositoryContext): ListeningRepository {
  async function updateRecord(
    transaction: Database,
    pairId: number,
    isCorrect: boolean,
  ): Promise<void> {
    await transaction.runStatement(
      `INSERT INTO listening_records
        (pair_id, contrast_id, trial_count, correct_trial_count, last_trial_date_key)
      VALUES (?1, ?2, 1, ?3, ?4)
      ON CONFLICT DO UPDATE SET contrast_id = ?2, trial_count = trial_count + 1,
        correct_trial_count = correct_trial_count + ?3, last_trial_date_key = ?4`,
      [pairId, catalog.getPair(pairId).contrastId, Number(isCorrect), clock.getDateKey()],
    );
    if (isCorrect) return;
    await transaction.runStatement(
      `UPDATE listening_records SET review_stage = 0, review_stage_date_key = last_trial_date_key
      WHERE pair_id = ?`,
      [pairId],
    );
  }

  return {
    async saveTrial({ source, pairId, dateKey, played, chosen }) {
      const isCorrect = played === chosen;
      await database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          `INSERT INTO choice_trials (id, source, pair_id, date_key, played, chosen, correct)
          VALUES (?, ?, ?, ?, ?, ?, ?)`,
          [uuid.v4(), source, pairId, dateKey, played, chosen, Number(isCorrect)],
        );
        await updateRecord(transaction, pairId, isCorrect);
      });
      notifyChange();
    },

    async listTrials(dateKey) {
      const rows = await database.queryRows<Omit<ChoiceTrial, "correct"> & { correct: number }>(
        `SELECT id, session_id AS sessionId, source, pair_id AS pairId, date_key AS dateKey,
          played, chosen, correct
        FROM choice_trials WHERE date_key = ? ORDER BY sequence`,
        [dateKey],
      );
      return rows.map((row) => ({ ...row, correct: row.correct === 1 }));
    },

    listRecords: () =>
      database.queryRows(
        `SELECT pair_id AS pairId, last_trial_date_key AS lastTrialDateKey,
          review_stage AS reviewStage, review_stage_date_key AS reviewStageDateKey
        FROM listening_records ORDER BY pair_id`,
      ),

    listContrastAccuracies: () =>
      database.queryRows(
        `SELECT contrast_id AS contrastId, sum(trial_count) AS trialCount,
          sum(correct_trial_count) AS correctTrialCount
        FROM listening_records GROUP BY contrast_id`,
      ),

    async saveFinishedReview(dateKey, passedPairIds) {
      await database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          `UPDATE listening_records SET review_stage = review_stage + 1, review_stage_date_key = ?
          WHERE pair_id IN (SELECT value FROM json_each(?))`,
          [dateKey, JSON.stringify(passedPairIds)],
        );
        await addPracticeDate(transaction, dateKey);
      });
      notifyChange();
    },
  };
}

export function linkTrialsToSession(transaction: Database, session: Session): Promise<void> {
  return transaction.runStatement(
    `UPDATE choice_trials SET session_id = ?
    WHERE date_key = ? AND source = 'daily' AND session_id IS NULL`,
    [session.id, session.dateKey],
  );
}
