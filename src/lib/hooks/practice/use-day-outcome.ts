import type { UseQueryResult } from "@tanstack/react-query";
import type { Pair } from "@/src/lib/content/types";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useServices } from "@/src/lib/contexts/services-context";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import type { Streak } from "@/src/lib/data/progress/streak";
import { useStoredSnapshot } from "@/src/lib/hooks/use-stored-data";

export type DayOutcome = {
  kind: "completed" | "unfinished" | "review";
  summary: DaySummary;
  streak: Streak;
  nextPair: Pair;
  isLastCourseDay: boolean;
};

export function useDayOutcome(): UseQueryResult<DayOutcome> {
  const { storage, catalog } = useServices();
  const { plan, isReview } = usePracticeDay();
  return useStoredSnapshot(["dayOutcome"], async () => {
    const summary = (await storage.progress.getDaySummary(plan.dateKey))!;
    const dailyKind = summary.completed ? "completed" : "unfinished";
    return {
      kind: isReview ? "review" : dailyKind,
      summary,
      streak: await storage.progress.getStreak(),
      nextPair: catalog.getPairForDay(plan.dayNumber + 1),
      isLastCourseDay: plan.dayNumber % catalog.pairs.length === 0,
    };
  });
}
