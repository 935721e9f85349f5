import { createContext, use } from "react";
import type { Pair, Sentence } from "@/src/lib/content/types";
import type { DayPlan } from "@/src/lib/data/records";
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

export const PracticeDayContext = createContext<PracticeDay | null>(null);

export function usePracticeDay(): PracticeDay {
  const practiceDay = use(PracticeDayContext);
  if (practiceDay === null)
    throw new Error("usePracticeDay was called outside /practice/[dateKey]");
  return practiceDay;
}
