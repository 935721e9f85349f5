import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import privacyPolicy from "@/content/privacy-policy.json";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/headers";
import { Notice } from "@/src/lib/components/notice";
import { Screen } from "@/src/lib/components/screen";
import { useLanguage } from "@/src/lib/hooks/use-language";

export default function PrivacyRoute(): ReactNode {
  const { t } = useTranslation();
  const { summary, sections } = privacyPolicy[useLanguage()];
  return (
    <Screen header={<StackHeader title={t("settings.pages.privacy")} />}>
      <Notice icon="shield-check-outline" message={summary} />
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textMuted">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
