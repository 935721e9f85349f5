import { AccessibilityInfo } from "react-native";
import type { ScreenReader } from "./screen-reader";

/** Android never reports the end of an announcement. This covers a short one at a slow rate. */
const ANNOUNCEMENT_TIMEOUT_MS = 3000;

export function createExpoScreenReader(): ScreenReader {
  return {
    async announceMessage(message) {
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) return;
      await new Promise<void>((resolve) => {
        const timer = setTimeout(finishWaiting, ANNOUNCEMENT_TIMEOUT_MS);
        const subscription = AccessibilityInfo.addEventListener("announcementFinished", (event) => {
          // Without success, other speech has interrupted the message and is still running.
          if (event.announcement === message && event.success) finishWaiting();
        });
        AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

        function finishWaiting(): void {
          clearTimeout(timer);
          subscription.remove();
          resolve();
        }
      });
    },
  };
}
