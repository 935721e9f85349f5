import { useStore } from "zustand";
import { useServices } from "@/src/lib/contexts/services-context";
import type { Attempt, AttemptTarget } from "@/src/lib/practice/recording/attempts";

/** The latest attempt at `target` during this visit to the practice. */
export function useAttempt(target: AttemptTarget): Attempt | null {
  return useStore(useServices().attempts.store, (attempts) => attempts[target] ?? null);
}
