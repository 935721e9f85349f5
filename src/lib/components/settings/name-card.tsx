import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/src/lib/components/card";
import { NameField } from "@/src/lib/components/name-field";
import { Notice } from "@/src/lib/components/notice";
import { useServices } from "@/src/lib/contexts/services-context";
import { normalizeDisplayName } from "@/src/lib/data/settings";
import { useSettings } from "@/src/lib/hooks/settings/use-settings";

/** Stores the name as it is typed, so that leaving the screen loses nothing. */
export function NameCard(): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(useSettings().displayName ?? "");
  const update = useMutation({ mutationFn: useServices().storage.settings.updateSettings });

  function changeName(text: string): void {
    setName(text);
    update.mutate({ displayName: normalizeDisplayName(text) });
  }

  return (
    <Card>
      <NameField name={name} onChange={changeName} />
      {update.isError && <Notice tone="danger" message={t("common.saveFailed")} />}
    </Card>
  );
}
