import type { Catalog } from "@/src/lib/content/catalog";
import type { Pair, Sentence } from "@/src/lib/content/types";
import type { DayPlan } from "@/src/lib/data/records";
import type { Storage } from "@/src/lib/data/storage";
import type { DateKey } from "@/src/lib/device/clock";

export type PracticeDay = {
  plan: DayPlan;
  pair: Pair;
  sentence: Sentence;
  /** The date on which this practice began. It does not change at midnight. */
  practiceDateKey: DateKey;
  /** True for an earlier day's plan, which practice never completes. */
  isReview: boolean;
};

/** Resolves to null when `dateKey` has no plan. */
export async function loadPracticeDay(
  { storage, catalog }: { storage: Storage; catalog: Catalog },
  dateKey: DateKey,
  practiceDateKey: DateKey,
): Promise<PracticeDay | null> {
  const plan = await storage.dayPlans.getPlan(dateKey);
  if (plan === null) return null;

  return {
    plan,
    pair: catalog.getPair(plan.pairId),
    sentence: catalog.getSentence(plan.pairId),
    practiceDateKey,
    isReview: dateKey !== practiceDateKey,
  };
}
