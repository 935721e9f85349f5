import { useEffect, useState, type ReactNode } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { useStoredData } from "@/src/lib/hooks/use-stored-data";
import { logRejection } from "@/src/lib/logger";
import { ManageAudioButton } from "./manage-audio-button";
import { OverQuotaNotice } from "./over-quota-notice";

/** Shown at most once a day, when protected recordings alone exceed the quota. */
export function QuotaPrompt(): ReactNode {
  const { storage, device } = useServices();
  const { data: usage } = useStoredData(["audioUsage"], storage.recordings.getUsage);
  // Read once, because showing the prompt stores today's date.
  const [wasShownToday] = useState(
    () => storage.settings.store.getState().lastQuotaPromptDate === device.clock.getDateKey(),
  );
  const isVisible = !wasShownToday && usage !== undefined && usage.usedBytes > usage.quotaBytes;

  useEffect(() => {
    if (!isVisible) return;
    logRejection(
      "Storing lastQuotaPromptDate failed",
      storage.settings.updateSettings({ lastQuotaPromptDate: device.clock.getDateKey() }),
    );
  }, [isVisible, storage, device]);

  if (!isVisible) return null;
  return (
    <OverQuotaNotice>
      <ManageAudioButton />
    </OverQuotaNotice>
  );
}
