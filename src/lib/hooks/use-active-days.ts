import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useServices } from "@/src/lib/contexts/services-context";
import { addDaysToDateKey } from "@/src/lib/data/date-keys";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import type { DateKey } from "@/src/lib/device/clock";

/** Several screens of rows. */
const PAGE_SIZE = 30;

/** The days with any practice, newest first, loaded a page at a time. */
export function useActiveDays(): UseInfiniteQueryResult<DaySummary[]> {
  const { storage } = useServices();
  return useInfiniteQuery({
    queryKey: ["activeDays"],
    queryFn: ({ pageParam }) => storage.progress.listActiveDays(pageParam, PAGE_SIZE),
    initialPageParam: null as DateKey | null,
    getNextPageParam: (days) =>
      days.length < PAGE_SIZE ? null : addDaysToDateKey(days[PAGE_SIZE - 1].dateKey, -1),
    select: ({ pages }) => pages.flat(),
    subscribed: useIsFocused(),
  });
}
