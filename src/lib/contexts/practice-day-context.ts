import { createContext, use } from "react";
import type { PracticeDay } from "@/src/lib/practice/practice-day";

export const PracticeDayContext = createContext<PracticeDay | null>(null);

export function usePracticeDay(): PracticeDay {
  const day = use(PracticeDayContext);
  if (day === null) throw new Error("usePracticeDay was called outside /practice/[dateKey]");
  return day;
}
