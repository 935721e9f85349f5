import type { PcmAudio, TimeSpan } from "./pcm";

/** Integers from 0 to 100. */
export type Scores = { intonation: number; rate: number; phrasing: number };

export type NotMeasuredCause = "too_quiet" | "too_short" | "too_noisy";

/** Whether the alignment shows the reference sentence, a part of it, or another sentence. */
export type SentenceMatch = "same" | "partial" | "different";

/** Times refer to the learner's audio. */
type MeasuredPause = TimeSpan & { afterWordIndex: number; isExtra: boolean };

export type SentenceMeasurement = {
  scores: Scores;
  sentenceMatch: SentenceMatch;
  /** The learner's syllables per second divided by the reference's. */
  rateRatio: number;
  /** One span for each word of the sentence, in the learner's audio. */
  words: TimeSpan[];
  pauses: MeasuredPause[];
  /** Indexes of the words after which the reference pauses and the learner does not. */
  missedPauseWordIndexes: number[];
  /**
   * The two contours that were scored, in semitones from each speaker's centre. Both have one value
   * for each 10 ms of the reference audio, from 0; null is unvoiced.
   */
  contours: { reference: (number | null)[]; learner: (number | null)[] };
};

export type RecordingAnalysis = {
  /** The whole recording at 16 kHz. Every time in the analysis refers to it. */
  audio: PcmAudio;
  /** The part of `audio` to store: the speech, without long silent ends. */
  storedSpan: TimeSpan;
  /** One value each 10 ms from 0; 0 is unvoiced. */
  pitchHz: Float32Array;
} & (
  | { status: "no_sound" }
  | { status: "not_measured"; cause: NotMeasuredCause }
  /** `measurement` is null for a single word, which has no scores. */
  | { status: "measured"; measurement: SentenceMeasurement | null }
);

/** What is known about a recording while it runs. */
export type InputProgress = {
  durationSeconds: number;
  /** The level of each 10 ms frame that the latest buffer completed. */
  levelsDbfs: number[];
  hasSpeechStarted: boolean;
  /** Time since the last speech, judged against the room's noise. */
  trailingSilenceSeconds: number;
};

export interface RecordingAnalyzer {
  /** Takes one microphone buffer of any length and any ordinary sample rate. */
  appendBuffer(buffer: PcmAudio): InputProgress;
  finishAnalysis(): RecordingAnalysis;
}
