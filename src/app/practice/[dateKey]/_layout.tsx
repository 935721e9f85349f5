import { Stack, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { RedirectBack } from "@/src/lib/components/navigation";
import { QueryView } from "@/src/lib/components/query-view";
import { PracticeDayContext } from "@/src/lib/contexts/practice-day-context";
import { useServices } from "@/src/lib/contexts/services-context";
import type { DateKey } from "@/src/lib/device/clock";
import { useModelReady } from "@/src/lib/hooks/audio/use-model-ready";
import { useStackOptions } from "@/src/lib/hooks/use-stack-options";
import { useStoredSnapshot } from "@/src/lib/hooks/use-stored-data";
import { loadPracticeDay } from "@/src/lib/practice/practice-day";

export default function PracticeLayout(): ReactNode {
  const services = useServices();
  const { dateKey } = useLocalSearchParams<{ dateKey: DateKey }>();
  const screenOptions = useStackOptions();
  const isModelReady = useModelReady();
  // Loaded once for each visit, so that practice that runs past midnight stays with its day.
  const query = useStoredSnapshot(["practiceDay", dateKey], () =>
    loadPracticeDay(services, dateKey, services.device.clock.getDateKey()),
  );

  useEffect(() => services.attempts.clearAttempts, [services, dateKey]);

  return (
    <QueryView query={query}>
      {(practiceDay) =>
        practiceDay === null || !isModelReady ? (
          <RedirectBack href="/" />
        ) : (
          <PracticeDayContext value={practiceDay}>
            <Stack screenOptions={screenOptions} />
          </PracticeDayContext>
        )
      }
    </QueryView>
  );
}
