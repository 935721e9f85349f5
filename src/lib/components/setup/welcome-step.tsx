import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { Card } from "@/src/lib/components/card";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { ModelAdvice } from "@/src/lib/components/model/model-advice";
import { NameField } from "@/src/lib/components/name-field";
import { navigateBack } from "@/src/lib/components/navigation";
import { Notice } from "@/src/lib/components/notice";
import { Screen } from "@/src/lib/components/screen";
import { ConsentSection } from "@/src/lib/components/settings/consent-section";
import { useServices } from "@/src/lib/contexts/services-context";
import { useWelcomeForm } from "@/src/lib/hooks/settings/use-welcome-form";
import { useScreenSize } from "@/src/lib/hooks/use-screen-size";

export function WelcomeStep(): ReactNode {
  const { t } = useTranslation();
  const { startDownload } = useServices().modelDownload;
  const form = useWelcomeForm();
  const { isTallScreen } = useScreenSize();
  const footer = (
    <>
      {form.hasSaveFailed && <Notice tone="danger" message={t("common.saveFailed")} />}
      <ButtonRow>
        <Button
          variant="text"
          label={t("setup.later")}
          onPress={() => form.submitForm(navigateBack)}
        />
        <Button
          icon="download"
          label={t("model.download")}
          onPress={() => form.submitForm(startDownload)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen footer={footer}>
      <MascotMessage
        mood={isTallScreen ? "singing" : null}
        title={t("setup.title")}
        message={t("setup.tagline")}
      />
      <ModelAdvice />
      <Card>
        <NameField name={form.name} onChange={form.setName} />
      </Card>
      <ConsentSection hasConsent={form.hasConsent} onChange={form.setHasConsent} />
    </Screen>
  );
}
