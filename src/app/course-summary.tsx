import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { PracticeTotalRows, SummaryRow } from "@/src/lib/components/done/summary-rows";
import { StackHeader } from "@/src/lib/components/headers";
import { RecordingComparison } from "@/src/lib/components/history/recording-comparison";
import { SectionTitle } from "@/src/lib/components/list-section";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { QueryView } from "@/src/lib/components/query-view";
import { ScoreBars } from "@/src/lib/components/score-bars";
import { Screen } from "@/src/lib/components/screen";
import { useServices } from "@/src/lib/contexts/services-context";
import { useStoredData } from "@/src/lib/hooks/use-stored-data";

export default function CourseSummaryRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useStoredData(["courseSummary"], useServices().storage.progress.getCourseSummary);
  return (
    <Screen header={<StackHeader title={t("course.title")} />}>
      <QueryView query={query}>
        {({ recordings, thenScores, nowScores, ...totals }) => (
          <>
            <MascotMessage
              mood="cheering"
              title={t("course.heading", { count: totals.completedDayCount })}
              message={t("course.message")}
            />
            {recordings && (
              <>
                <SectionTitle>{t("course.thenAndNow")}</SectionTitle>
                <RecordingComparison recordings={recordings} subject={t("course.thenAndNow")} />
              </>
            )}
            {thenScores && nowScores && (
              <Card>
                <AppText variant="label">{t("course.firstWeek")}</AppText>
                <ScoreBars scores={thenScores} color="outline" />
                <AppText variant="label">{t("course.latestWeek")}</AppText>
                <ScoreBars scores={nowScores} />
              </Card>
            )}
            <Card>
              <PracticeTotalRows {...totals} />
              <SummaryRow
                label={t("course.longestStreak")}
                value={t("course.dayCount", { count: totals.longestStreakDayCount })}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
