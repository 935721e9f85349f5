import { useEffect, useEffectEvent } from "react";

/** Calls `startPlayback` once each time `path` changes to a file. */
export function useAutoplay(path: string | null, startPlayback: () => void): void {
  const onPathChange = useEffectEvent(startPlayback);
  useEffect(() => {
    if (path !== null) onPathChange();
  }, [path]);
}
