import type { ReactNode } from "react";
import { RedirectBack } from "@/src/lib/components/navigation";
import { ResultView } from "@/src/lib/components/result/result-view";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useAttempt } from "@/src/lib/hooks/practice/use-attempt";

export default function ResultRoute(): ReactNode {
  const { plan } = usePracticeDay();
  const attempt = useAttempt("sentence");
  if (attempt === null) return <RedirectBack href={`/practice/${plan.dateKey}/sentence`} />;
  return <ResultView attempt={attempt} />;
}
