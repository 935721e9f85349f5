import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { ListRow } from "@/src/lib/components/list-row";
import { useServices } from "@/src/lib/contexts/services-context";
import { useModelStatus } from "@/src/lib/hooks/audio/use-model-status";

/** Downloads a ready model again, and otherwise leads to the download. */
export function ModelRow(): ReactNode {
  const { t } = useTranslation();
  const { modelDownload } = useServices();
  const { status, title, sizes } = useModelStatus();
  const [isConfirming, setIsConfirming] = useState(false);

  function downloadAgain(): void {
    setIsConfirming(false);
    modelDownload.startDownload();
    router.navigate("/setup");
  }

  const isReady = status === "ready";
  return (
    <>
      <ListRow
        icon="download"
        title={isReady ? t("model.redownload.title") : t("model.title")}
        detail={isReady ? t("model.redownload.detail", sizes) : title}
        onPress={() => (isReady ? setIsConfirming(true) : router.navigate("/setup"))}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("model.redownload.confirmTitle")}
        message={t("model.redownload.confirmMessage", sizes)}
        confirmLabel={t("model.download")}
        onConfirm={downloadAgain}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
