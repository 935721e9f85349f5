import { readSettings, type QuotaMB } from "@/src/lib/data/settings";
import type { Database, SqlValue } from "@/src/lib/device/database";

/** Decimal, as in the storage settings of both platforms. */
export const BYTES_PER_MEGABYTE = 1_000_000;

/** A save evicts a few recordings, so one batch nearly always suffices. */
const CANDIDATE_BATCH_SIZE = 16;

export type EvictionPlan = {
  sessionIds: string[];
  freedBytes: number;
  /** Above the quota when only protected recordings remain. */
  remainingBytes: number;
};

/** Usage counts recordings and the voice profile. Cached audio can be generated again. */
export async function readUsedBytes(database: Database): Promise<number> {
  const [{ usedBytes }] = await database.queryRows<{ usedBytes: number }>(
    `SELECT (SELECT total(recording_bytes) FROM day_plans WHERE recording_bytes > 0)
      + (SELECT total(bytes) FROM voice_profile) AS usedBytes`,
  );
  return usedBytes;
}

/** Protects the first and last recording, and measured recording, of the sentence and each word. */
export function updateProtection(transaction: Database, pairId: number): Promise<void> {
  return transaction.runStatement(
    `WITH stored AS (
      SELECT sequence, target_word, status FROM sessions
      WHERE pair_id = ?1 AND recording_path IS NOT NULL
    )
    UPDATE sessions SET is_protected = sequence IN (
      SELECT min(sequence) FROM stored GROUP BY target_word
      UNION ALL SELECT max(sequence) FROM stored GROUP BY target_word
      UNION ALL SELECT min(sequence) FROM stored WHERE status = 'measured' GROUP BY target_word
      UNION ALL SELECT max(sequence) FROM stored WHERE status = 'measured' GROUP BY target_word
    )
    WHERE pair_id = ?1 AND recording_path IS NOT NULL`,
    [pairId],
  );
}

/** Selects the oldest unprotected recordings that must go for usage to fit `quotaMB`. */
export async function planEviction(transaction: Database, quotaMB: QuotaMB): Promise<EvictionPlan> {
  const usedBytes = await readUsedBytes(transaction);
  const excessBytes = usedBytes - quotaMB * BYTES_PER_MEGABYTE;
  const sessionIds: string[] = [];
  let freedBytes = 0;
  while (freedBytes < excessBytes) {
    const candidates = await transaction.queryRows<{ id: string; bytes: number }>(
      `SELECT id, bytes FROM sessions WHERE recording_path IS NOT NULL AND is_protected = 0
      ORDER BY sequence LIMIT ? OFFSET ?`,
      [CANDIDATE_BATCH_SIZE, sessionIds.length],
    );
    for (const { id, bytes } of candidates) {
      if (freedBytes >= excessBytes) break;
      sessionIds.push(id);
      freedBytes += bytes;
    }
    if (candidates.length < CANDIDATE_BATCH_SIZE) break;
  }
  return { sessionIds, freedBytes, remainingBytes: usedBytes - freedBytes };
}

export async function evictToQuota(transaction: Database): Promise<void> {
  const { quotaMB } = await readSettings(transaction);
  const { sessionIds } = await planEviction(transaction, quotaMB);
  if (sessionIds.length === 0) return;
  await removeRecordings(transaction, "id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(sessionIds),
  ]);
}

/**
 * Removes the recording and transcript of each session that matches `condition`, which is constant
 * SQL. Scores stay. Protection passes to the first and last of the recordings that remain.
 */
export async function removeRecordings(
  transaction: Database,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  const rows = await transaction.queryRows<{ pairId: number; wasProtected: number }>(
    `UPDATE sessions SET recording_path = NULL, bytes = 0
    WHERE recording_path IS NOT NULL AND ${condition}
    RETURNING pair_id AS pairId, is_protected AS wasProtected`,
    parameters,
  );
  const pairIds = new Set(rows.filter((row) => row.wasProtected === 1).map((row) => row.pairId));
  for (const pairId of pairIds) await updateProtection(transaction, pairId);
}
