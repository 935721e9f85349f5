import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { Scores, SentenceMeasurement } from "@/src/lib/analysis/types";
import type { Sentence } from "@/src/lib/content/types";
import { getScores } from "@/src/lib/data/records";
import type { SessionRepository } from "@/src/lib/data/sessions";
import { logError } from "@/src/lib/logger";
import { chooseTip, type Tip } from "@/src/lib/practice/tips";

/** Each tip has this many wordings, which take turns when its fault repeats. */
const TIP_VARIANTS = ["first", "second", "third"] as const;

/** About a week of practice. A tip that is older starts again with its first wording. */
const RECENT_TIP_COUNT = 30;

export type WordedTip = Tip & { variant: (typeof TIP_VARIANTS)[number] };

/** What the Result shows of a measured sentence. Its times refer to the stored recording. */
export type Feedback = SentenceMeasurement & {
  tip: WordedTip;
  /** The previous reading of the same sentence. Null when there is nothing to compare. */
  previousScores: Scores | null;
};

type FeedbackHistory = { previousScores: Scores | null; recentTipCodes: string[] };

/** Never rejects: the scores do not depend on the history. */
export async function loadFeedbackHistory(
  sessions: SessionRepository,
  pairId: number,
): Promise<FeedbackHistory> {
  try {
    const reading = await sessions.getLatestReading(pairId);
    const recentTipCodes = await sessions.listRecentTipCodes(RECENT_TIP_COUNT);
    return { previousScores: reading && getScores(reading), recentTipCodes };
  } catch (error) {
    logError("Loading the earlier attempts failed", error);
    return { previousScores: null, recentTipCodes: [] };
  }
}

export function buildFeedback(
  measurement: SentenceMeasurement,
  storedSpan: TimeSpan,
  sentence: Sentence,
  history: FeedbackHistory,
): Feedback {
  const shiftSpan = <Span extends TimeSpan>(span: Span): Span => ({
    ...span,
    startSeconds: span.startSeconds - storedSpan.startSeconds,
    endSeconds: span.endSeconds - storedSpan.startSeconds,
  });
  return {
    ...measurement,
    words: measurement.words.map(shiftSpan),
    pauses: measurement.pauses.map(shiftSpan),
    tip: chooseWording(chooseTip(measurement, sentence), history.recentTipCodes),
    previousScores: measurement.sentenceMatch === "same" ? history.previousScores : null,
  };
}

/** A session stores its tip with the wording, so that the next one can differ. */
export function formatTipCode({ code, variant }: WordedTip): string {
  return `${code}.${variant}`;
}

function chooseWording(tip: Tip, recentTipCodes: string[]): WordedTip {
  const wordings = TIP_VARIANTS.map((variant) => ({ ...tip, variant }));
  const tipCodes = wordings.map(formatTipCode);
  const previousTipCode = recentTipCodes.find((tipCode) => tipCodes.includes(tipCode));
  const previousIndex = tipCodes.findIndex((tipCode) => tipCode === previousTipCode);
  return wordings[(previousIndex + 1) % wordings.length];
}
