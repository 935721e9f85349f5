import { countDaysBetween } from "@/src/lib/data/date-keys";
import type { ListeningRecord } from "@/src/lib/data/progress/listening";
import type { Storage } from "@/src/lib/data/storage";
import type { DateKey } from "@/src/lib/device/clock";

/** Days until a missed pair returns, for each review stage. After the last it counts as learned. */
const REVIEW_INTERVALS_DAYS = [1, 3, 7, 14, 30];

/** Keeps a review to about a minute. */
const MAX_REVIEW_PAIR_COUNT = 5;

export type ListeningReviewPlan = {
  /** Due pairs, then others, so that a review can keep the streak. Empty before the first trial. */
  pairIds: number[];
  /** How many of `pairIds` are due. */
  duePairCount: number;
};

export async function planListeningReview(
  storage: Storage,
  todayKey: DateKey,
): Promise<ListeningReviewPlan> {
  const records = await storage.listening.listRecords();
  const leastRecentRecords = records.sort(
    (a, b) => Date.parse(a.lastTrialDateKey) - Date.parse(b.lastTrialDateKey),
  );
  const dueRecords = leastRecentRecords.filter((record) => isReviewDue(record, todayKey));
  const pairIds = [...new Set([...dueRecords, ...leastRecentRecords])]
    .slice(0, MAX_REVIEW_PAIR_COUNT)
    .map((record) => record.pairId);
  return { pairIds, duePairCount: Math.min(dueRecords.length, pairIds.length) };
}

/** Call after the review's last trial is saved. `dateKey` is the date on which the review began. */
export async function finishListeningReview(
  storage: Storage,
  dateKey: DateKey,
  reviewedPairIds: number[],
): Promise<void> {
  const records = await storage.listening.listRecords();
  // A miss restarts the pair's first interval, so a reviewed pair that is still due had none.
  const passedPairIds = records
    .filter((record) => reviewedPairIds.includes(record.pairId) && isReviewDue(record, dateKey))
    .map((record) => record.pairId);
  await storage.listening.saveFinishedReview(dateKey, passedPairIds);
}

function isReviewDue(record: ListeningRecord, dateKey: DateKey): boolean {
  const { reviewStage, reviewStageDateKey } = record;
  if (reviewStageDateKey === null || reviewStage >= REVIEW_INTERVALS_DAYS.length) return false;
  return countDaysBetween(reviewStageDateKey, dateKey) >= REVIEW_INTERVALS_DAYS[reviewStage];
}
