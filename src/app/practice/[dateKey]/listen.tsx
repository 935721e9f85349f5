import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ListeningQuiz } from "@/src/lib/components/listening/listening-quiz";
import { PracticeHeader } from "@/src/lib/components/practice-header";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { planDailyTrials } from "@/src/lib/practice/listening/listening-trials";

export default function ListenRoute(): ReactNode {
  const { plan, pair } = usePracticeDay();
  const [trials] = useState(() => planDailyTrials(pair));
  return (
    <ListeningQuiz
      header={<PracticeHeader step="listen" />}
      trials={trials}
      source="daily"
      dateKey={plan.dateKey}
      onFinish={() => router.replace(`/practice/${plan.dateKey}/sentence`)}
    />
  );
}
