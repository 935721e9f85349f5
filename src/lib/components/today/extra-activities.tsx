import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/src/lib/components/list-row";
import { ListSection } from "@/src/lib/components/list-section";
import { useModelReady } from "@/src/lib/hooks/audio/use-model-ready";
import type { TodayOverview } from "@/src/lib/practice/today-overview";

/** What Today offers besides the day's pair. */
export function ExtraActivities({ review, isCourseCompleted }: TodayOverview): ReactNode {
  const { t } = useTranslation();
  const hasReview = useModelReady() && review.pairIds.length > 0;
  if (!hasReview && !isCourseCompleted) return null;
  return (
    <ListSection>
      {hasReview && (
        <ListRow
          icon="headphones"
          title={t("listening.review.title")}
          detail={
            review.duePairCount > 0
              ? t("today.reviewDue", { count: review.duePairCount })
              : t("today.reviewDetail")
          }
          onPress={() => router.navigate("/review")}
        />
      )}
      {isCourseCompleted && (
        <ListRow
          icon="trophy-outline"
          title={t("course.title")}
          onPress={() => router.navigate("/course-summary")}
        />
      )}
    </ListSection>
  );
}
