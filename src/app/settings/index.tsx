import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StackHeader } from "@/src/lib/components/headers";
import type { IconName } from "@/src/lib/components/icon";
import { ListRow } from "@/src/lib/components/list-row";
import { ListSection } from "@/src/lib/components/list-section";
import { ModelRow } from "@/src/lib/components/model/model-row";
import { RecognitionSection } from "@/src/lib/components/recognition/recognition-section";
import { Screen } from "@/src/lib/components/screen";
import { AppearanceSection } from "@/src/lib/components/settings/appearance-section";
import { NameCard } from "@/src/lib/components/settings/name-card";
import { ReminderSection } from "@/src/lib/components/settings/reminder-section";
import { VoiceProfileRow } from "@/src/lib/components/settings/voice-profile-row";

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t("settings.title")} />}>
      <NameCard />
      <ReminderSection />
      <AppearanceSection />
      <ListSection title={t("settings.audio")}>
        <PageRow page="audio" icon="folder-music-outline" />
        <VoiceProfileRow />
        <ModelRow />
      </ListSection>
      <RecognitionSection />
      <ListSection title={t("settings.information")}>
        <PageRow page="data" icon="chart-box-outline" />
        <PageRow page="privacy" icon="shield-check-outline" />
        <PageRow page="about" icon="information-outline" />
      </ListSection>
    </Screen>
  );
}

type PageRowProps = { page: "audio" | "data" | "privacy" | "about"; icon: IconName };

function PageRow({ page, icon }: PageRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={icon}
      title={t(`settings.pages.${page}`)}
      onPress={() => router.navigate(`/settings/${page}`)}
    />
  );
}
