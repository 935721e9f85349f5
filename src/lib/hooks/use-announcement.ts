import { useEffect } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { logRejection } from "@/src/lib/logger";

/** Has a screen reader speak each new `message`. On a phone, a live region on text is silent. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useServices().device;

  useEffect(() => {
    if (message === null) return;
    logRejection("The announcement failed", screenReader.announceMessage(message));
  }, [screenReader, message]);
}
