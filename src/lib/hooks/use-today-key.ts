import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import type { DateKey } from "@/src/lib/device/clock";

/** Neither platform reports midnight or a changed clock to JavaScript. */
const POLL_INTERVAL_MS = 15_000;

/** Today's date, which changes at midnight and on return to the app. */
export function useTodayKey(): DateKey {
  const { clock, appLifecycle } = useServices().device;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, clock.getDateKey);
}
