import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Sheet } from "@/src/lib/components/sheet";
import { useServices } from "@/src/lib/contexts/services-context";
import { useModelStatus } from "@/src/lib/hooks/audio/use-model-status";

/** Not a dialog: iOS cannot present one while the re-download's confirmation is still closing. */
export function CellularSheet(): ReactNode {
  const { t } = useTranslation();
  const { allowCellular, pauseDownload } = useServices().modelDownload;
  const { needsCellularConsent, sizes } = useModelStatus();
  return (
    <Sheet isOpen={needsCellularConsent} title={t("model.cellular.title")} onClose={pauseDownload}>
      <AppText color="textMuted">{t("model.cellular.message", sizes)}</AppText>
      <Button label={t("model.cellular.confirm")} onPress={allowCellular} />
      <Button variant="text" label={t("common.notNow")} onPress={pauseDownload} />
    </Sheet>
  );
}
