import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/lib/components/notice";
import { QUOTA_CHOICES_MB } from "@/src/lib/data/settings";
import { useSettings } from "@/src/lib/hooks/settings/use-settings";

export function OverQuotaNotice({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const canRaiseQuota = useSettings().quotaMB < Math.max(...QUOTA_CHOICES_MB);
  return (
    <Notice
      tone="warning"
      icon="database-alert-outline"
      title={t("audioStorage.overQuotaTitle")}
      message={t(canRaiseQuota ? "audioStorage.overQuota" : "audioStorage.overLargestQuota")}
    >
      {children}
    </Notice>
  );
}
