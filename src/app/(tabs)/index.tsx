import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { TabHeader } from "@/src/lib/components/headers";
import { ModelBanner } from "@/src/lib/components/model/model-banner";
import { QueryView } from "@/src/lib/components/query-view";
import { Screen } from "@/src/lib/components/screen";
import { ExtraActivities } from "@/src/lib/components/today/extra-activities";
import { Greeting } from "@/src/lib/components/today/greeting";
import { PairCard } from "@/src/lib/components/today/pair-card";
import { StreakCard } from "@/src/lib/components/today/streak-card";
import { useModelReady } from "@/src/lib/hooks/audio/use-model-ready";
import { useToday } from "@/src/lib/hooks/use-today";
import type { TodayOverview } from "@/src/lib/practice/today-overview";

export default function TodayRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useToday();
  return (
    <Screen
      isTab
      header={<TabHeader title={t("common.appName")} />}
      footer={query.data && <StartButton {...query.data} />}
    >
      <QueryView query={query}>
        {(overview) => (
          <>
            <ModelBanner />
            <Greeting plan={overview.plan} />
            <PairCard plan={overview.plan} />
            <StreakCard streak={overview.streak} />
            <ExtraActivities {...overview} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function StartButton({ plan, stage }: TodayOverview): ReactNode {
  const { t } = useTranslation();
  const step = stage === "new" ? "listen" : "sentence";
  return (
    <Button
      label={t(`today.actions.${stage}`)}
      variant={stage === "completed" ? "secondary" : "primary"}
      disabled={!useModelReady()}
      onPress={() => router.navigate(`/practice/${plan.dateKey}/${step}`)}
    />
  );
}
