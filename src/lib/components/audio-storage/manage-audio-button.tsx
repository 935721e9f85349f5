import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";

export function ManageAudioButton(): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      variant="text"
      label={t("settings.pages.audio")}
      onPress={() => router.navigate("/settings/audio")}
    />
  );
}
