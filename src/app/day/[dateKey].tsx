import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { StackHeader } from "@/src/lib/components/headers";
import { DayReviewContent } from "@/src/lib/components/history/day-review-content";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { ModelBanner } from "@/src/lib/components/model/model-banner";
import { QueryView } from "@/src/lib/components/query-view";
import { Screen } from "@/src/lib/components/screen";
import { useServices } from "@/src/lib/contexts/services-context";
import { useModelReady } from "@/src/lib/hooks/audio/use-model-ready";
import { useStoredData } from "@/src/lib/hooks/use-stored-data";
import { loadDayReview } from "@/src/lib/practice/history/day-review";

export default function DayReviewRoute(): ReactNode {
  const { t } = useTranslation();
  const { dateKey } = useLocalSearchParams<{ dateKey: string }>();
  const { storage, catalog } = useServices();
  const isModelReady = useModelReady();
  const query = useStoredData(["dayReview", dateKey], () =>
    loadDayReview(storage, catalog, dateKey),
  );
  const dayNumber = query.data?.day.dayNumber;
  const title = dayNumber === undefined ? t("history.day.title") : t("common.day", { dayNumber });

  const footer = query.data && (
    <Button
      icon="replay"
      label={t("history.day.practiceAgain")}
      disabled={!isModelReady}
      onPress={() => router.navigate(`/practice/${dateKey}/listen`)}
    />
  );

  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <ModelBanner />
      <QueryView query={query}>
        {(review) =>
          review === null ? (
            <MascotMessage
              mood="puzzled"
              title={t("history.day.missingTitle")}
              message={t("history.day.missingMessage")}
              action={{
                label: t("history.day.goToHistory"),
                onPress: () => router.dismissTo("/history"),
              }}
            />
          ) : (
            <DayReviewContent {...review} isModelReady={isModelReady} />
          )
        }
      </QueryView>
    </Screen>
  );
}
