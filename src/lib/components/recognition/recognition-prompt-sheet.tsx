import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PermissionSheet } from "@/src/lib/components/recording/permission-sheet";
import { useServices } from "@/src/lib/contexts/services-context";
import { logRejection } from "@/src/lib/logger";

/** Opens on mount only, so that it never interrupts a recording, and at most once a day. */
export function RecognitionPromptSheet(): ReactNode {
  const { t } = useTranslation();
  const { recognition } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    logRejection("Failed to claim the prompt", recognition.claimDailyPrompt().then(setIsOpen));
  }, [recognition]);

  return (
    <PermissionSheet
      isOpen={isOpen}
      title={t("recognition.prompt.title")}
      message={t("recognition.prompt.message")}
      onClose={() => setIsOpen(false)}
    />
  );
}
