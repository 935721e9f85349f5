import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { EmptyState } from "@/src/lib/components/empty-state";
import { navigateBack } from "@/src/lib/components/headers";
import { ModelAdvice } from "@/src/lib/components/model/model-advice";
import { Notice } from "@/src/lib/components/notice";
import { Screen } from "@/src/lib/components/screen";
import { ConsentSection } from "@/src/lib/components/statistics/consent-section";
import { useServices } from "@/src/lib/contexts/services-context";
import { useWelcomeForm } from "@/src/lib/hooks/use-welcome-form";
import { NameField } from "./name-field";

export function WelcomeStep(): ReactNode {
  const { t } = useTranslation();
  const { startDownload } = useServices().modelDownload;
  const form = useWelcomeForm();
  const footer = (
    <>
      {form.hasSaveFailed && <Notice tone="danger" message={t("common.saveFailed")} />}
      <Button
        icon="download"
        label={t("model.download")}
        onPress={() => form.submitForm(startDownload)}
      />
      <Button
        variant="text"
        label={t("setup.later")}
        onPress={() => form.submitForm(navigateBack)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState mood="singing" title={t("setup.title")} message={t("setup.tagline")} />
      <ModelAdvice />
      <Card>
        <NameField name={form.name} onChange={form.setName} />
      </Card>
      <ConsentSection hasConsent={form.hasConsent} onChange={form.setHasConsent} />
    </Screen>
  );
}
