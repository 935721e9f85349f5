import uuid from "react-native-uuid";
import type { RepositoryContext } from "@/src/lib/data/repository-context";
import type { DateKey } from "@/src/lib/device/clock";
import type { Database } from "@/src/lib/device/database";
import { AUDIO_CACHE_DIRECTORY } from "./file-transactions";
import { isAnySourceExcluded } from "./voice-profile";

type AudioCacheEntry = {
  key: string;
  path: string;
  /** The last date on which the entry is kept. */
  dateKey: DateKey;
  bytes: number;
};

type NewCachedAudio = Pick<AudioCacheEntry, "key" | "dateKey"> & { wavBytes: Uint8Array };

type RenditionSource = { pairId: number; sourceSessionIds: string[] };

/** Generated audio. It does not count as usage, and its changes notify no subscriber. */
export interface AudioCacheRepository {
  getEntry(key: string): Promise<AudioCacheEntry | null>;
  listEntries(): Promise<AudioCacheEntry[]>;
  /** Replaces an entry with the same key. */
  saveEntry(audio: NewCachedAudio): Promise<AudioCacheEntry>;
  /**
   * Saves own-voice audio. Stores nothing and resolves to null when the learner has meanwhile
   * deleted a source recording or reset the voice profile.
   */
  saveRendition(audio: NewCachedAudio, source: RenditionSource): Promise<AudioCacheEntry | null>;
  /** Keeps the entries at least until `dateKey`. Ignores unknown keys. */
  keepEntriesUntil(keys: string[], dateKey: DateKey): Promise<void>;
  deleteEntriesBefore(dateKey: DateKey): Promise<void>;
}

const SELECT_ENTRIES = "SELECT key, path, date_key AS dateKey, bytes FROM audio_cache";

export function createAudioCacheRepository({
  database,
  fileTransactions,
}: RepositoryContext): AudioCacheRepository {
  function writeEntry<Result>(
    { key, dateKey, wavBytes }: NewCachedAudio,
    storeEntry: (transaction: Database, entry: AudioCacheEntry) => Promise<Result>,
  ): Promise<Result> {
    const path = `${AUDIO_CACHE_DIRECTORY}/${uuid.v4()}.wav`;
    return fileTransactions.addFile({ path, bytes: wavBytes }, (transaction) =>
      storeEntry(transaction, { key, path, dateKey, bytes: wavBytes.length }),
    );
  }

  return {
    async getEntry(key) {
      const [entry] = await database.queryRows<AudioCacheEntry>(`${SELECT_ENTRIES} WHERE key = ?`, [
        key,
      ]);
      return entry ?? null;
    },
    listEntries: () => database.queryRows(SELECT_ENTRIES),
    saveEntry: (audio) => writeEntry(audio, replaceEntry),
    saveRendition: (audio, source) =>
      writeEntry(audio, async (transaction, entry) => {
        if (await isAnySourceExcluded(transaction, source.sourceSessionIds)) return null;
        return replaceEntry(transaction, entry, source.pairId);
      }),
    keepEntriesUntil: (keys, dateKey) =>
      database.runStatement(
        `UPDATE audio_cache SET date_key = ?1
        WHERE date_key < ?1 AND key IN (SELECT value FROM json_each(?2))`,
        [dateKey, JSON.stringify(keys)],
      ),
    deleteEntriesBefore: (dateKey) =>
      fileTransactions.releaseFiles((transaction) =>
        transaction.runStatement("DELETE FROM audio_cache WHERE date_key < ?", [dateKey]),
      ),
  };
}

async function replaceEntry(
  transaction: Database,
  entry: AudioCacheEntry,
  renditionPairId: number | null = null,
): Promise<AudioCacheEntry> {
  // REPLACE would not fire the trigger that releases the previous file.
  await transaction.runStatement("DELETE FROM audio_cache WHERE key = ?", [entry.key]);
  await transaction.runStatement(
    "INSERT INTO audio_cache (key, path, date_key, bytes, rendition_pair_id) VALUES (?, ?, ?, ?, ?)",
    [entry.key, entry.path, entry.dateKey, entry.bytes, renditionPairId],
  );
  return entry;
}
