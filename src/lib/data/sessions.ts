import uuid from "react-native-uuid";
import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import type { DateKey } from "@/src/lib/device/clock";
import type { Database } from "@/src/lib/device/database";
import { evictToQuota, updateProtection } from "./audio/eviction";
import { RECORDING_DIRECTORY, type NewFile } from "./audio/file-transactions";
import { readPlan } from "./progress/day-plans";
import { linkTrialsToSession } from "./progress/listening";
import { addPracticeDate } from "./progress/streak";
import type { Session } from "./records";
import type { RepositoryContext } from "./repository-context";
import { querySessions } from "./session-queries";

export type NewSession = Pick<Session, "dateKey" | "practiceDateKey" | "targetWord" | "status"> & {
  startedAt: Date;
  /** Stored only for a measured sentence. */
  measurement: Pick<SentenceMeasurement, "scores" | "sentenceMatch"> | null;
  tipCode: string | null;
  /** Not stored when `status` is "no_sound". */
  wavBytes: Uint8Array | null;
};

export interface SessionRepository {
  /**
   * Writes the recording, then in one transaction stores the session, links the day's trials,
   * updates completion and streak, and evicts down to the quota. A failure stores nothing.
   */
  saveSession(newSession: NewSession): Promise<Session>;
  /** Stores nothing once the recording is deleted, or when the session is already checked. */
  setRecognition(id: string, result: Pick<Session, "recognized" | "transcript">): Promise<void>;
  getSession(id: string): Promise<Session | null>;
  /** The sessions of a day plan, oldest first. */
  listSessions(dateKey: DateKey): Promise<Session[]>;
  /** The newest reading of the pair's sentence, on any day. */
  getLatestReading(pairId: number): Promise<Session | null>;
  /** Across all pairs, newest first. */
  listRecentTipCodes(maxCount: number): Promise<string[]>;
}

export function createSessionRepository({
  database,
  fileTransactions,
  notifyChange,
}: RepositoryContext): SessionRepository {
  return {
    async saveSession(newSession) {
      const id = uuid.v4();
      const bytes = newSession.status === "no_sound" ? null : newSession.wavBytes;
      const file = bytes && { path: `${RECORDING_DIRECTORY}/${id}.wav`, bytes };
      const storeSession = async (transaction: Database): Promise<Session> => {
        const session = await insertSession(transaction, id, newSession, file);
        await updateProgress(transaction, session);
        await updateProtection(transaction, session.pairId);
        await evictToQuota(transaction);
        return session;
      };
      const session = await (file === null
        ? database.runTransaction(storeSession)
        : fileTransactions.addFile(file, storeSession));
      notifyChange();
      return session;
    },

    async setRecognition(id, { recognized, transcript }) {
      if (recognized === "unchecked") return;
      await database.runTransaction(async (transaction) => {
        const [row] = await transaction.queryRows<{ sequence: number }>(
          `UPDATE sessions SET recognized = ?
          WHERE id = ? AND recording_path IS NOT NULL AND recognized = 'unchecked'
          RETURNING sequence`,
          [recognized, id],
        );
        if (row === undefined) return;
        await transaction.runStatement("INSERT INTO transcripts VALUES (?, ?)", [
          row.sequence,
          transcript,
        ]);
      });
      notifyChange();
    },

    async getSession(id) {
      const [session] = await querySessions(database, "WHERE id = ?", [id]);
      return session ?? null;
    },

    listSessions: (dateKey) =>
      querySessions(database, "WHERE date_key = ? ORDER BY sequence", [dateKey]),

    async getLatestReading(pairId) {
      const [session] = await querySessions(
        database,
        "WHERE pair_id = ? AND sentence_match = 'same' ORDER BY sequence DESC LIMIT 1",
        [pairId],
      );
      return session ?? null;
    },

    async listRecentTipCodes(maxCount) {
      const rows = await database.queryRows<{ tipCode: string }>(
        `SELECT tip_code AS tipCode FROM sessions
        WHERE tip_code IS NOT NULL ORDER BY sequence DESC LIMIT ?`,
        [maxCount],
      );
      return rows.map((row) => row.tipCode);
    },
  };
}

async function insertSession(
  transaction: Database,
  id: string,
  newSession: NewSession,
  file: NewFile | null,
): Promise<Session> {
  const { dateKey, targetWord, status } = newSession;
  const plan = await readPlan(transaction, dateKey);
  if (plan === null) throw new Error(`No day plan exists for dateKey=${dateKey}`);
  const measurement = status === "measured" && targetWord === null ? newSession.measurement : null;
  await transaction.runStatement(
    `INSERT INTO sessions (id, pair_id, date_key, practice_date_key, target_word, started_at, status,
      intonation, rate, phrasing, sentence_match, tip_code, recording_path, bytes)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      plan.pairId,
      dateKey,
      newSession.practiceDateKey,
      targetWord,
      newSession.startedAt.toISOString(),
      status,
      measurement?.scores.intonation ?? null,
      measurement?.scores.rate ?? null,
      measurement?.scores.phrasing ?? null,
      measurement?.sentenceMatch ?? null,
      newSession.tipCode,
      file?.path ?? null,
      file?.bytes.length ?? 0,
    ],
  );
  const [session] = await querySessions(transaction, "WHERE id = ?", [id]);
  return session;
}

async function updateProgress(transaction: Database, session: Session): Promise<void> {
  if (session.mode === "sentence") await linkTrialsToSession(transaction, session);
  if (session.sentenceMatch !== "same") return;
  await addPracticeDate(transaction, session.practiceDateKey);
  const isReview = session.practiceDateKey !== session.dateKey;
  if (isReview) return;
  await transaction.runStatement("UPDATE day_plans SET completed = 1 WHERE date_key = ?", [
    session.dateKey,
  ]);
}
