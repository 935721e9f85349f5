import type { Database, SqlValue } from "@/src/lib/device/database";
import { hasRecording, type RecordedSession, type Session } from "./records";

const SELECT_SESSIONS = `
  SELECT id, pair_id AS pairId, date_key AS dateKey, practice_date_key AS practiceDateKey,
    iif(target_word IS NULL, 'sentence', 'word') AS mode, target_word AS targetWord,
    started_at AS startedAt, status, intonation, rate, phrasing, sentence_match AS sentenceMatch,
    recognized, recording_path AS recordingPath, bytes,
    (SELECT transcript FROM transcripts WHERE session_sequence = sequence) AS transcript,
    (SELECT path FROM audio_cache
      WHERE rendition_pair_id = pair_id AND target_word IS NULL AND recording_path IS NOT NULL
    ) AS echoPath
  FROM sessions`;

/** `clauses` is constant SQL from WHERE onwards. */
export function querySessions(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<Session[]> {
  return database.queryRows<Session>(`${SELECT_SESSIONS} ${clauses}`, parameters);
}

/** The readings whose recording is still stored. `clauses` continues the WHERE clause. */
export async function queryRecordedReadings(
  database: Database,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<RecordedSession[]> {
  const sessions = await querySessions(
    database,
    `WHERE recording_path IS NOT NULL AND sentence_match = 'same' ${clauses}`,
    parameters,
  );
  return sessions.filter(hasRecording);
}
