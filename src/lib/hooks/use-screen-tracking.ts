import { useSegments } from "expo-router";
import { useEffect } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { getScreenName } from "@/src/lib/statistics/screen-names";

/** Reports each screen that the learner opens. */
export function useScreenTracking(): void {
  const { statistics } = useServices();
  const screenName = getScreenName(useSegments());
  useEffect(() => {
    if (screenName !== undefined) statistics.trackScreen(screenName);
  }, [statistics, screenName]);
}
