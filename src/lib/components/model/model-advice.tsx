import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/src/lib/components/list-row";
import { ListSection } from "@/src/lib/components/list-section";
import { useModelStatus } from "@/src/lib/hooks/audio/use-model-status";

/** What to know before the download: its size, Wi-Fi and free space. */
export function ModelAdvice(): ReactNode {
  const { t } = useTranslation();
  const { sizes } = useModelStatus();
  return (
    <ListSection>
      <ListRow
        icon="wifi"
        title={t("model.titleWithSize", sizes)}
        detail={t("model.advice", sizes)}
      />
    </ListSection>
  );
}
