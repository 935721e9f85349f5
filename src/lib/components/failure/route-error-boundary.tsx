import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { logError } from "@/src/lib/logger";
import { FailureScreen } from "./failure-screen";

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { statistics } = useServices();

  useEffect(() => {
    logError("A route crashed", error);
    statistics.reportCrash(error);
  }, [error, statistics]);

  return <FailureScreen cause="crash" onRetry={() => void retry()} />;
}
