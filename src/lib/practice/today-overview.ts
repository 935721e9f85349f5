import type { Catalog } from "@/src/lib/content/catalog";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import type { Streak } from "@/src/lib/data/progress/streak";
import type { DayPlan } from "@/src/lib/data/records";
import type { Storage } from "@/src/lib/data/storage";
import { DAILY_TRIAL_COUNT } from "./listening/listening-trials";
import { planListeningReview, type ListeningReviewPlan } from "./listening/review-schedule";

type DayStage = "new" | "listened" | "completed";

export type TodayOverview = {
  plan: DayPlan;
  stage: DayStage;
  streak: Streak;
  review: ListeningReviewPlan;
  isCourseCompleted: boolean;
};

type Dependencies = { storage: Storage; catalog: Catalog };

export async function loadTodayOverview({
  storage,
  catalog,
}: Dependencies): Promise<TodayOverview> {
  const plan = await storage.dayPlans.getOrCreateTodayPlan();
  const [summary, streak, review, nextDayNumber] = await Promise.all([
    storage.progress.getDaySummary(plan.dateKey),
    storage.progress.getStreak(),
    planListeningReview(storage, plan.dateKey),
    storage.dayPlans.getNextDayNumber(),
  ]);
  const isCourseCompleted = nextDayNumber > catalog.pairs.length;
  return { plan, stage: getDayStage(summary!), streak, review, isCourseCompleted };
}

function getDayStage({ completed, trialCount }: DaySummary): DayStage {
  if (completed) return "completed";
  return trialCount >= DAILY_TRIAL_COUNT ? "listened" : "new";
}
