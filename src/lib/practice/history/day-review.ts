import type { Catalog } from "@/src/lib/content/catalog";
import type { Pair, Sentence } from "@/src/lib/content/types";
import type { RecordingPair } from "@/src/lib/data/progress/course-summary";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import { hasRecording, type RecordedSession } from "@/src/lib/data/records";
import type { Storage } from "@/src/lib/data/storage";
import type { DateKey } from "@/src/lib/device/clock";

export type DayReview = {
  day: DaySummary;
  pair: Pair;
  sentence: Sentence;
  /** For the sentence, then for each word, where a recording is stored. */
  recordingPairs: RecordingPair[];
};

export async function loadDayReview(
  storage: Storage,
  catalog: Catalog,
  dateKey: DateKey,
): Promise<DayReview | null> {
  const day = await storage.progress.getDaySummary(dateKey);
  if (day === null) return null;
  const pair = catalog.getPair(day.pairId);
  const recordings = (await storage.sessions.listSessions(dateKey)).filter(hasRecording);
  const recordingPairs = [null, pair.wordA, pair.wordB]
    .map((targetWord) => recordings.filter((session) => session.targetWord === targetWord))
    .filter((sessions) => sessions.length > 0)
    .map(selectFirstAndLast);
  return { day, pair, sentence: catalog.getSentence(pair.id), recordingPairs };
}

/** A false start or an inaudible clip is shown only when there is nothing better to compare. */
function selectFirstAndLast(sessions: RecordedSession[]): RecordingPair {
  const completeSessions = sessions.filter((session) =>
    session.mode === "word" ? session.status === "measured" : session.sentenceMatch === "same",
  );
  const candidates = completeSessions.length > 0 ? completeSessions : sessions;
  return { first: candidates[0], last: candidates[candidates.length - 1] };
}
