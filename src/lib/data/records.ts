import type { SentenceMatch } from "@/src/lib/analysis/types";
import type { DateKey } from "@/src/lib/device/clock";

export type DayPlan = { dateKey: DateKey; dayNumber: number; pairId: number; completed: boolean };

export type SessionStatus = "measured" | "not_measured" | "no_sound";

export type RecognitionMark = "match" | "mismatch" | "unchecked";

/** One recording attempt. */
export type Session = {
  id: string;
  pairId: number;
  /** The day plan that was practised, which for a review is earlier than `startedAt`. */
  dateKey: DateKey;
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
  echoPath: string | null;
  bytes: number;
};

export type ChoiceTrial = {
  id: string;
  /** Null until the sentence session that follows the trial is saved. */
  sessionId: string | null;
  pairId: number;
  dateKey: DateKey;
  played: string;
  chosen: string;
  correct: boolean;
};
