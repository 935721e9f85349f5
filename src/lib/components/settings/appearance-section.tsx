import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { SectionTitle } from "@/src/lib/components/list-section";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { usePreferences } from "@/src/lib/hooks/settings/use-preferences";

const THEMES = ["system", "light", "dark"] as const;
const LANGUAGES = ["system", "ko", "en"] as const;

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <>
      <SectionTitle>{t("settings.appearance")}</SectionTitle>
      <Card>
        <AppText>{t("settings.theme")}</AppText>
        <SegmentedControl
          accessibilityLabel={t("settings.theme")}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => void usePreferences.setState({ theme })}
        />
        <AppText>{t("settings.language")}</AppText>
        <SegmentedControl
          accessibilityLabel={t("settings.language")}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => void usePreferences.setState({ language })}
        />
      </Card>
    </>
  );
}
