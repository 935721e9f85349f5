import type { Scores, SentenceMatch } from "@/src/lib/analysis/types";
import type { DateKey } from "@/src/lib/device/clock";

export type DayPlan = { dateKey: DateKey; dayNumber: number; pairId: number; completed: boolean };

type SessionStatus = "measured" | "not_measured" | "no_sound";

type RecognitionMark = "match" | "mismatch" | "unchecked";

/** One recording attempt. A reading is a session whose `sentenceMatch` is "same". */
export type Session = {
  id: string;
  pairId: number;
  /** The day plan that was practised. */
  dateKey: DateKey;
  /**
   * The date on which the learner entered the practice flow, also after midnight has passed. The
   * session is a review when this differs from `dateKey`.
   */
  practiceDateKey: DateKey;
  mode: "sentence" | "word";
  targetWord: string | null;
  /** ISO 8601, in UTC. */
  startedAt: string;
  status: SessionStatus;
  intonation: number | null;
  rate: number | null;
  phrasing: number | null;
  /** Null unless the session is a measured sentence. */
  sentenceMatch: SentenceMatch | null;
  recognized: RecognitionMark;
  transcript: string | null;
  /** Relative to the file store. Null when no audio was captured, or after its deletion. */
  recordingPath: string | null;
  /** The own-voice rendition of the sentence, while both it and the recording are stored. */
  echoPath: string | null;
  bytes: number;
};

export type RecordedSession = Session & { recordingPath: string };

export type ChoiceTrial = {
  id: string;
  /** Null until the sentence session that follows the trial is saved. */
  sessionId: string | null;
  /** Listen & Choose of a day plan, or the listening review. */
  source: "daily" | "review";
  pairId: number;
  /** The day plan, or the date of the listening review. */
  dateKey: DateKey;
  played: string;
  chosen: string;
  correct: boolean;
};

/** In display order. */
export const SCORE_NAMES: readonly (keyof Scores)[] = ["intonation", "rate", "phrasing"];

export type NullableScores = Record<keyof Scores, number | null>;

export function hasRecording(session: Session): session is RecordedSession {
  return session.recordingPath !== null;
}

export function getScores({ intonation, rate, phrasing }: NullableScores): Scores | null {
  if (intonation === null || rate === null || phrasing === null) return null;
  return { intonation, rate, phrasing };
}
