import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Sheet } from "@/src/lib/components/sheet";
import { useServices } from "@/src/lib/contexts/services-context";

type Props = { isOpen: boolean; title: string; message: string; onClose: () => void };

/** Explains a denied permission, and links to the system settings. */
export function PermissionSheet({ isOpen, title, message, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useServices().device;

  function openSettings(): void {
    onClose();
    systemSettings.openSettings();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      <Button label={t("common.openSettings")} onPress={openSettings} />
      <Button variant="text" label={t("common.notNow")} onPress={onClose} />
    </Sheet>
  );
}
