import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Meter } from "@/src/lib/components/meter";
import type { AudioUsage } from "@/src/lib/data/audio/recordings";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { formatMegabytes } from "./format-megabytes";
import { OverQuotaNotice } from "./over-quota-notice";

export function UsageCard({ usedBytes, quotaBytes }: AudioUsage): ReactNode {
  const { t } = useTranslation();
  const isOverQuota = usedBytes > quotaBytes;
  const usageText = t("audioStorage.usage", {
    used: formatMegabytes(usedBytes),
    quota: formatMegabytes(quotaBytes),
  });
  useAnnouncement(usageText);
  return (
    <>
      <Card>
        <AppText variant="title">{usageText}</AppText>
        <Meter fraction={usedBytes / quotaBytes} color={isOverQuota ? "warning" : "accent"} />
        <AppText variant="caption" color="textMuted">
          {t("audioStorage.deviceOnly")}
        </AppText>
      </Card>
      {isOverQuota && <OverQuotaNotice />}
    </>
  );
}
