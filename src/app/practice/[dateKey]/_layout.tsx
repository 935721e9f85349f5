import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { QueryView } from "@/src/lib/components/query-view";
import { PracticeDayContext, type PracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useServices } from "@/src/lib/contexts/services-context";
import type { DateKey } from "@/src/lib/device/clock";
import { useModelReady } from "@/src/lib/hooks/use-model-ready";
import { useStackOptions } from "@/src/lib/hooks/use-stack-options";
import { useStoredSnapshot } from "@/src/lib/hooks/use-stored-data";
import type { Services } from "@/src/lib/services";

export default function PracticeLayout(): ReactNode {
  const services = useServices();
  const { dateKey } = useLocalSearchParams<{ dateKey: DateKey }>();
  const screenOptions = useStackOptions();
  const isModelReady = useModelReady();
  // Loaded once for each visit, so that practice that runs past midnight stays with its day.
  const query = useStoredSnapshot(["practiceDay", dateKey], () =>
    loadPracticeDay(services, dateKey),
  );

  return (
    <QueryView query={query}>
      {(practiceDay) =>
        practiceDay === null || !isModelReady ? (
          <Redirect href="/" />
        ) : (
          <PracticeDayContext value={practiceDay}>
            <Stack screenOptions={screenOptions} />
          </PracticeDayContext>
        )
      }
    </QueryView>
  );
}

async function loadPracticeDay(
  { storage, catalog, device }: Services,
  dateKey: DateKey,
): Promise<PracticeDay | null> {
  const practiceDateKey = device.clock.getDateKey();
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
