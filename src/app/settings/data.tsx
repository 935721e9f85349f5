import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { StackHeader } from "@/src/lib/components/headers";
import { Notice } from "@/src/lib/components/notice";
import { Screen } from "@/src/lib/components/screen";
import { ConsentSection } from "@/src/lib/components/settings/consent-section";
import { useMyData } from "@/src/lib/hooks/settings/use-my-data";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { RETENTION_DAYS } from "@/src/lib/statistics/limits";

export default function MyDataRoute(): ReactNode {
  const { t } = useTranslation();
  const { hasConsent, setConsent, deleteStatus, deleteServerRecords, hasSaveFailed } = useMyData();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasOutcome = deleteStatus === "deleted" || deleteStatus === "pending";
  useAnnouncement(hasOutcome ? t(`myData.${deleteStatus}`) : null);

  return (
    <Screen header={<StackHeader title={t("settings.pages.data")} />}>
      {hasSaveFailed && <Notice tone="danger" message={t("common.saveFailed")} />}
      <ConsentSection hasConsent={hasConsent} onChange={setConsent} />
      <Card>
        <AppText role="heading" variant="heading">
          {t("myData.recordsTitle")}
        </AppText>
        <AppText color="textMuted">
          {t("myData.recordsMessage", { dayCount: RETENTION_DAYS })}
        </AppText>
        {deleteStatus === "deleted" && (
          <Notice tone="success" icon="check-circle-outline" message={t("myData.deleted")} />
        )}
        {deleteStatus === "pending" && (
          <Notice tone="warning" icon="clock-outline" message={t("myData.pending")} />
        )}
        <Button
          variant="danger"
          label={t("myData.deleteRecords")}
          isBusy={deleteStatus === "deleting"}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t("myData.confirmTitle")}
        message={t("myData.confirmMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={() => {
          setIsConfirming(false);
          deleteServerRecords();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
