import type { UseQueryResult } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { logRejection } from "@/src/lib/logger";
import { prepareDayAudio } from "@/src/lib/practice/prepare-day-audio";
import { loadTodayOverview, type TodayOverview } from "@/src/lib/practice/today-overview";
import { useModelReady } from "./audio/use-model-ready";
import { useStoredData } from "./use-stored-data";
import { useTodayKey } from "./use-today-key";

/** Plans the day and prepares its audio. Neither happens while a practice covers the screen. */
export function useToday(): UseQueryResult<TodayOverview> {
  const services = useServices();
  const isModelReady = useModelReady();
  const query = useStoredData(["today", useTodayKey()], () => loadTodayOverview(services));
  const plan = query.data?.plan;

  useFocusEffect(
    useCallback(() => {
      if (plan === undefined || !isModelReady) return;
      logRejection("Preparing the day's audio failed", prepareDayAudio(services, plan));
    }, [services, plan, isModelReady]),
  );

  return query;
}
