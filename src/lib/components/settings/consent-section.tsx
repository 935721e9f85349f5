import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, SwitchRow } from "@/src/lib/components/list-row";
import { ListSection } from "@/src/lib/components/list-section";

type Props = { hasConsent: boolean; onChange: (hasConsent: boolean) => void };

/** The statistics switch, with the policy that explains it. */
export function ConsentSection({ hasConsent, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection>
      <SwitchRow
        icon="chart-box-outline"
        title={t("myData.consentTitle")}
        detail={t("myData.consentDetail")}
        value={hasConsent}
        onChange={onChange}
      />
      <ListRow
        icon="shield-check-outline"
        title={t("settings.pages.privacy")}
        onPress={() => router.navigate("/settings/privacy")}
      />
    </ListSection>
  );
}
