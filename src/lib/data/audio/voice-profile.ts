import uuid from "react-native-uuid";
import type { RecordedSession } from "@/src/lib/data/records";
import type { RepositoryContext } from "@/src/lib/data/repository-context";
import { queryRecordedReadings } from "@/src/lib/data/session-queries";
import type { Database, SqlValue } from "@/src/lib/device/database";
import { evictToQuota } from "./eviction";
import { VOICE_PROFILE_DIRECTORY } from "./file-transactions";

type StoredVoiceProfile = {
  id: string;
  embeddingPath: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  bytes: number;
  sourceSessionIds: string[];
};

export interface VoiceProfileRepository {
  getProfile(): Promise<StoredVoiceProfile | null>;
  /** The stored readings since the last reset, newest first. */
  listSourceRecordings(maxCount: number): Promise<RecordedSession[]>;
  /**
   * Replaces the profile. Stores nothing and resolves to null when the learner has meanwhile deleted
   * a source recording or reset the profile. An evicted source is accepted.
   */
  saveProfile(bytes: Uint8Array, sourceSessionIds: string[]): Promise<StoredVoiceProfile | null>;
  /** Deletes only the profile, which the same recordings can build again. */
  deleteProfile(): Promise<void>;
  /** Deletes the profile and its renditions. Only later recordings can feed a new one. */
  resetProfile(): Promise<void>;
}

export function createVoiceProfileRepository({
  database,
  fileTransactions,
  clock,
  notifyChange,
}: RepositoryContext): VoiceProfileRepository {
  return {
    getProfile: () => readVoiceProfile(database),
    listSourceRecordings: (maxCount) =>
      queryRecordedReadings(
        database,
        "AND NOT is_excluded_from_voice ORDER BY sequence DESC LIMIT ?",
        [maxCount],
      ),
    async saveProfile(bytes, sourceSessionIds) {
      const id = uuid.v4();
      const path = `${VOICE_PROFILE_DIRECTORY}/${id}.bin`;
      const profile = await fileTransactions.addFile({ path, bytes }, async (transaction) => {
        if (await isAnySourceExcluded(transaction, sourceSessionIds)) return null;
        await transaction.runStatement("DELETE FROM voice_profile");
        await transaction.runStatement(
          `INSERT INTO voice_profile (id, embedding_path, created_at, bytes, source_session_ids_json)
          VALUES (?, ?, ?, ?, ?)`,
          [id, path, clock.getNow().toISOString(), bytes.length, JSON.stringify(sourceSessionIds)],
        );
        await evictToQuota(transaction);
        return readVoiceProfile(transaction);
      });
      if (profile !== null) notifyChange();
      return profile;
    },
    async deleteProfile() {
      await fileTransactions.releaseFiles((transaction) =>
        transaction.runStatement("DELETE FROM voice_profile"),
      );
      notifyChange();
    },
    async resetProfile() {
      await fileTransactions.releaseFiles((transaction) => excludeFromVoice(transaction, "TRUE"));
      notifyChange();
    },
  };
}

async function readVoiceProfile(database: Database): Promise<StoredVoiceProfile | null> {
  const [row] = await database.queryRows<
    Omit<StoredVoiceProfile, "sourceSessionIds"> & { sourceSessionIds: string }
  >(
    `SELECT id, embedding_path AS embeddingPath, created_at AS createdAt, bytes,
      source_session_ids_json AS sourceSessionIds
    FROM voice_profile`,
  );
  if (row === undefined) return null;
  return { ...row, sourceSessionIds: JSON.parse(row.sourceSessionIds) as string[] };
}

export async function isAnySourceExcluded(
  database: Database,
  sessionIds: string[],
): Promise<boolean> {
  const rows = await database.queryRows(
    "SELECT 1 FROM sessions WHERE id IN (SELECT value FROM json_each(?)) AND is_excluded_from_voice",
    [JSON.stringify(sessionIds)],
  );
  return rows.length > 0;
}

/**
 * Bars the sessions that match `condition`, which is constant SQL, from the learner's voice, and
 * deletes a profile that they fed. All renditions go, because an earlier profile may have made them.
 */
export async function excludeFromVoice(
  transaction: Database,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  await transaction.runStatement(
    `UPDATE sessions SET is_excluded_from_voice = 1
    WHERE NOT is_excluded_from_voice AND ${condition}`,
    parameters,
  );
  await transaction.runStatement("DELETE FROM audio_cache WHERE rendition_pair_id IS NOT NULL");
  const profile = await readVoiceProfile(transaction);
  if (profile !== null && (await isAnySourceExcluded(transaction, profile.sourceSessionIds))) {
    await transaction.runStatement("DELETE FROM voice_profile");
  }
}
