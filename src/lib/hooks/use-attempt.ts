import { useStore } from "zustand";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useServices } from "@/src/lib/contexts/services-context";
import type { Attempt, AttemptTarget } from "@/src/lib/practice/attempts";

/** The latest attempt at `target` since launch, if it belongs to the day that is being practised. */
export function useAttempt(target: AttemptTarget): Attempt | null {
  const { plan } = usePracticeDay();
  const attempt = useStore(useServices().attempts.store, (attempts) => attempts[target]);
  return attempt?.dateKey === plan.dateKey ? attempt : null;
}
