import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesProvider } from "@/src/lib/contexts/services-context";
import { NewerDatabaseError } from "@/src/lib/data/migrations/migrate-database";
import { logError } from "@/src/lib/logger";
import type { Services } from "@/src/lib/services";
import { FailureScreen } from "./failure/failure-screen";

type Startup = { services: Services } | { error: unknown } | null;

type Props = { startServices: () => Promise<Services>; children: ReactNode };

/** Keeps the splash screen up until the services run, and offers Retry when they cannot start. */
export function AppStartup({ startServices, children }: Props): ReactNode {
  const [startup, setStartup] = useState<Startup>(null);

  useEffect(() => {
    if (startup !== null) return hideSplashScreen();
    startServices().then(
      (services) => setStartup({ services }),
      (error: unknown) => {
        logError("Start-up failed", error);
        setStartup({ error });
      },
    );
  }, [startup, startServices]);

  if (startup === null) return null;
  if ("services" in startup) {
    return <ServicesProvider services={startup.services}>{children}</ServicesProvider>;
  }
  return (
    <SafeAreaProvider>
      <FailureScreen
        cause={startup.error instanceof NewerDatabaseError ? "newerDatabase" : "startup"}
        onRetry={() => setStartup(null)}
      />
    </SafeAreaProvider>
  );
}
