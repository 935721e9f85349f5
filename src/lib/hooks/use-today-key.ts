import { millisecondsInMinute } from "date-fns/constants";
import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import type { Clock, DateKey } from "@/src/lib/device/clock";

/** Today's date, which changes at midnight and on return to the app. */
export function useTodayKey(): DateKey {
  const { clock, appLifecycle } = useServices().device;

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removers = [subscribeToMinutes(clock, onChange), appLifecycle.subscribe(onChange)];
      return () => removers.forEach((removeListener) => removeListener());
    },
    [clock, appLifecycle],
  );

  return useSyncExternalStore(subscribe, clock.getDateKey);
}

/** Neither platform reports midnight or a changed clock, so `listener` runs as each minute starts. */
function subscribeToMinutes(clock: Clock, listener: () => void): () => void {
  let timer = scheduleTick();

  function scheduleTick(): ReturnType<typeof setTimeout> {
    const elapsedMs = clock.getNow().getTime() % millisecondsInMinute;
    return setTimeout(() => {
      timer = scheduleTick();
      listener();
    }, millisecondsInMinute - elapsedMs);
  }

  return () => clearTimeout(timer);
}
