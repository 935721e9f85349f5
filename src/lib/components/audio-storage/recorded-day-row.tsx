import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/lib/components/icon-button";
import { ListRow } from "@/src/lib/components/list-row";
import { ListSection } from "@/src/lib/components/list-section";
import { formatPair } from "@/src/lib/content/catalog";
import { useServices } from "@/src/lib/contexts/services-context";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import { formatMegabytes } from "./format-megabytes";

type Props = { day: DaySummary; onDelete: () => void };

export function RecordedDayRow({ day, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat("short");
  const pair = useServices().catalog.getPair(day.pairId);
  const date = formatDate(day.dateKey);
  const recordingCount = t("history.recordingCount", { count: day.recordingCount });
  return (
    <ListSection>
      <ListRow
        title={formatPair(pair)}
        detail={`${date} · ${recordingCount} · ${formatMegabytes(day.recordingBytes)}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="danger"
            accessibilityLabel={t("audioStorage.deleteDay.label", { date })}
            onPress={onDelete}
          />
        }
      />
    </ListSection>
  );
}
