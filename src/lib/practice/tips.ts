import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import type { Sentence } from "@/src/lib/content/types";
import {
  computePitchRangeRatio,
  findLargestDeviationWord,
  findUnstressedWord,
  hasWrongFinalTone,
} from "./tips-intonation";

export type TipCode =
  | "pitch_range_too_narrow"
  | "rate_too_slow"
  | "rate_too_fast"
  | "extra_pause"
  | "missing_pause"
  | "wrong_final_tone"
  | "missing_stress"
  | "pitch_contour_mismatch"
  | "good_attempt"
  | "partial_sentence"
  | "different_sentence";

export type Tip = {
  code: TipCode;
  /**
   * The word before the pause for `extra_pause` and `missing_pause`, the word itself for
   * `wrong_final_tone`, `missing_stress` and `pitch_contour_mismatch`, and otherwise null.
   */
  wordIndex: number | null;
};

/** Severity 1 is the limit of what native speakers do. Anything below it is not a fault. */
type Fault = Tip & { severity: number };

/** The values at which a fault has severity 1. */
const RATE_RATIO_LIMIT = 1.2;
const PITCH_RANGE_RATIO_LIMIT = 0.35;
const INTONATION_SCORE_LIMIT = 70;

/** Beyond the limit, each such factor of the rate adds 1 to the severity. */
const RATE_RATIO_STEP = 1.08;
/** A pause in the wrong position is always a fault, and a worse one the longer it is. */
const EXTRA_PAUSE_SEVERITY_PER_SECOND = 3.5;
const MISSING_PAUSE_SEVERITY = 1.8;
/** The final tone decides between a question and a statement. */
const FINAL_TONE_SEVERITY = 2;

/** Returns the most severe fault of an attempt, or praise if it has none. */
export function chooseTip(measurement: SentenceMeasurement, sentence: Sentence): Tip {
  if (measurement.sentenceMatch !== "same") {
    return { code: `${measurement.sentenceMatch}_sentence`, wordIndex: null };
  }
  const faults = [
    measureRateFault(measurement),
    measurePitchRangeFault(measurement),
    ...listPauseFaults(measurement),
    ...listContourFaults(measurement, sentence),
  ];
  const { code, wordIndex } = faults.reduce<Fault>(
    (worst, fault) => (fault.severity > worst.severity ? fault : worst),
    { code: "good_attempt", wordIndex: null, severity: 1 },
  );
  return { code, wordIndex };
}

function measureRateFault({ rateRatio, words, pauses }: SentenceMeasurement): Fault {
  const computeSeverity = (ratio: number): number =>
    1 + Math.log(ratio / RATE_RATIO_LIMIT) / Math.log(RATE_RATIO_STEP);
  if (rateRatio >= 1) {
    return { code: "rate_too_fast", wordIndex: null, severity: computeSeverity(rateRatio) };
  }
  // Extra pauses have their own tip, so their duration is excluded from the rate.
  const pausedSeconds = pauses
    .filter((pause) => pause.isExtra)
    .reduce((sum, pause) => sum + pause.endSeconds - pause.startSeconds, 0);
  const totalSeconds = words[words.length - 1].endSeconds - words[0].startSeconds;
  const severity = computeSeverity((1 - pausedSeconds / totalSeconds) / rateRatio);
  return { code: "rate_too_slow", wordIndex: null, severity };
}

function measurePitchRangeFault({ contours }: SentenceMeasurement): Fault {
  const severity = PITCH_RANGE_RATIO_LIMIT / computePitchRangeRatio(contours);
  return { code: "pitch_range_too_narrow", wordIndex: null, severity };
}

function listPauseFaults({
  pauses,
  missedPauseWordIndexes,
  rateRatio,
}: SentenceMeasurement): Fault[] {
  // A pause stands out less in slow speech.
  const severityPerSecond = EXTRA_PAUSE_SEVERITY_PER_SECOND * rateRatio;
  const extraFaults = pauses
    .filter((pause) => pause.isExtra)
    .map<Fault>((pause) => ({
      code: "extra_pause",
      wordIndex: pause.afterWordIndex,
      severity: 1 + severityPerSecond * (pause.endSeconds - pause.startSeconds),
    }));
  const missingFaults = missedPauseWordIndexes.map<Fault>((wordIndex) => ({
    code: "missing_pause",
    wordIndex,
    severity: MISSING_PAUSE_SEVERITY,
  }));
  return [...extraFaults, ...missingFaults];
}

function listContourFaults({ contours, scores }: SentenceMeasurement, sentence: Sentence): Fault[] {
  const severity = (100 - scores.intonation) / (100 - INTONATION_SCORE_LIMIT);
  if (hasWrongFinalTone(contours, sentence)) {
    const wordIndex = sentence.words.length - 1;
    return [{ code: "wrong_final_tone", wordIndex, severity: FINAL_TONE_SEVERITY }];
  }
  // A flat voice misses every stress, and has a tip of its own.
  if (computePitchRangeRatio(contours) < PITCH_RANGE_RATIO_LIMIT) return [];
  const unstressedIndex = findUnstressedWord(contours, sentence);
  return [
    {
      code: unstressedIndex === null ? "pitch_contour_mismatch" : "missing_stress",
      wordIndex: unstressedIndex ?? findLargestDeviationWord(contours, sentence),
      // The root keeps a vague fault of melody below a plain fault of rate or pausing.
      severity: Math.sqrt(severity),
    },
  ];
}
