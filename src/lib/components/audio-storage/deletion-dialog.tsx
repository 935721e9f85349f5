import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { BYTES_PER_MEGABYTE } from "@/src/lib/data/audio/eviction";
import type { Deletion } from "@/src/lib/hooks/settings/use-audio-storage";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import { formatMegabytes } from "./format-megabytes";

type Props = {
  deletion: Deletion;
  isBusy: boolean;
  hasFailed: boolean;
  onConfirm: (deletion: Deletion) => void;
  onCancel: () => void;
};

/** Says what a deletion removes, and stays open with a Retry button when it fails. */
export function DeletionDialog({
  deletion,
  isBusy,
  hasFailed,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { title, message, confirmLabel = t("common.delete") } = useDeletionTexts(deletion);
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      isBusy={isBusy}
      title={title}
      message={hasFailed ? t("audioStorage.changeFailed") : message}
      confirmLabel={hasFailed ? t("common.retry") : confirmLabel}
      onConfirm={() => onConfirm(deletion)}
      onCancel={onCancel}
    />
  );
}

function useDeletionTexts(deletion: Deletion): {
  title: string;
  message: string;
  confirmLabel?: string;
} {
  const { t } = useTranslation();
  const formatDate = useDateFormat("short");
  switch (deletion.kind) {
    case "all":
      return {
        title: t("audioStorage.deleteAll.title"),
        message: t("audioStorage.deleteAll.message"),
      };
    case "day":
      return {
        title: t("audioStorage.deleteDay.title", { date: formatDate(deletion.day.dateKey) }),
        message: t("audioStorage.deleteDay.message", {
          count: deletion.day.recordingCount,
          size: formatMegabytes(deletion.day.recordingBytes),
        }),
      };
    case "quota":
      return {
        title: t("audioStorage.lowerQuota.title", {
          quota: formatMegabytes(deletion.quotaMB * BYTES_PER_MEGABYTE),
        }),
        message: t("audioStorage.lowerQuota.message", {
          count: deletion.eviction.sessionIds.length,
          size: formatMegabytes(deletion.eviction.freedBytes),
          remaining: formatMegabytes(deletion.eviction.remainingBytes),
        }),
        confirmLabel: t("audioStorage.lowerQuota.confirm"),
      };
  }
}
