import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Sheet } from "@/src/lib/components/sheet";
import { useServices } from "@/src/lib/contexts/services-context";
import { logRejection } from "@/src/lib/logger";

/** Opens on mount only, so that it never interrupts a recording, and at most once a day. */
export function RecognitionPromptSheet(): ReactNode {
  const { t } = useTranslation();
  const { recognition, device } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  useEffect(() => {
    logRejection(
      "Failed to claim the daily prompt",
      recognition.claimDailyPrompt().then(setIsOpen),
    );
  }, [recognition]);

  function openSystemSettings(): void {
    closeSheet();
    device.systemSettings.openSettings();
  }

  return (
    <Sheet isOpen={isOpen} title={t("recognition.prompt.title")} onClose={closeSheet}>
      <AppText color="textMuted">{t("recognition.prompt.message")}</AppText>
      <Button label={t("common.openSettings")} onPress={openSystemSettings} />
      <Button variant="text" label={t("common.notNow")} onPress={closeSheet} />
    </Sheet>
  );
}
