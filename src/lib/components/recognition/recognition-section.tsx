import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Icon } from "@/src/lib/components/icon";
import { ListRow, SwitchRow } from "@/src/lib/components/list-row";
import { ListSection } from "@/src/lib/components/list-section";
import { Notice } from "@/src/lib/components/notice";
import { useServices } from "@/src/lib/contexts/services-context";
import { useSettings } from "@/src/lib/hooks/settings/use-settings";
import { getRecognitionStatus } from "@/src/lib/practice/recognition/recognition-status";
import { getProviderName } from "./provider-name";

const OFFLINE_DETAIL_KEYS = {
  idle: "recognition.offline.idle",
  pending: "recognition.offline.requested",
  success: "recognition.offline.requested",
  error: "recognition.offline.failed",
} as const;

export function RecognitionSection(): ReactNode {
  const { t } = useTranslation();
  const { recognition, storage, device } = useServices();
  const settings = useSettings();
  const support = useStore(recognition.store, (state) => state.support);
  const settingsUpdate = useMutation({ mutationFn: storage.settings.updateSettings });
  const consentUpdate = useMutation({ mutationFn: recognition.setServerConsent });
  const offlineDownload = useMutation({ mutationFn: recognition.downloadOfflineModel });
  const hasOptions = settings.isRecognitionEnabled && support.isSupported;

  return (
    <ListSection title={t("recognition.title")}>
      <SwitchRow
        icon="microphone-message"
        title={t("recognition.title")}
        detail={t("recognition.detail")}
        value={settings.isRecognitionEnabled}
        onChange={(isRecognitionEnabled) => settingsUpdate.mutate({ isRecognitionEnabled })}
      />
      <ListRow
        icon="information-outline"
        title={t("recognition.statusTitle")}
        detail={t(`recognition.statuses.${getRecognitionStatus(support, settings)}`)}
        trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
        onPress={device.systemSettings.openSettings}
      />
      {hasOptions && support.offlineModel === "downloadable" && (
        <ListRow
          icon="translate"
          title={t("recognition.offline.title")}
          detail={t(OFFLINE_DETAIL_KEYS[offlineDownload.status])}
          onPress={offlineDownload.mutate}
        />
      )}
      {hasOptions && (
        <SwitchRow
          icon="cloud-upload-outline"
          title={t("recognition.server.title")}
          detail={t("recognition.server.detail", { provider: getProviderName(t) })}
          value={settings.serverRecognitionConsent === "granted"}
          onChange={consentUpdate.mutate}
        />
      )}
      {(settingsUpdate.isError || consentUpdate.isError) && (
        <Notice tone="danger" message={t("common.saveFailed")} />
      )}
    </ListSection>
  );
}
