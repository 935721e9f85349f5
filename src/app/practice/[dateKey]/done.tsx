import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { PracticeTotalRows, SummaryRow } from "@/src/lib/components/done/summary-rows";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { QueryView } from "@/src/lib/components/query-view";
import { ScoreBars } from "@/src/lib/components/score-bars";
import { Screen } from "@/src/lib/components/screen";
import { StreakCard } from "@/src/lib/components/today/streak-card";
import { formatPair } from "@/src/lib/content/catalog";
import { useDayOutcome, type DayOutcome } from "@/src/lib/hooks/practice/use-day-outcome";

export default function DoneRoute(): ReactNode {
  const { t } = useTranslation();
  const query = useDayOutcome();
  return (
    <Screen footer={query.data && <DoneActions {...query.data} />}>
      <QueryView query={query}>
        {({ kind, summary, streak, nextPair }) => (
          <>
            <MascotMessage
              mood={kind === "unfinished" ? "singing" : "cheering"}
              title={t(`done.${kind}.title`, { dayNumber: summary.dayNumber })}
              message={t(`done.${kind}.message`)}
            />
            <Card>
              {summary.bestScores && (
                <>
                  <AppText variant="heading">{t("common.bestScores")}</AppText>
                  <ScoreBars scores={summary.bestScores} />
                </>
              )}
              <PracticeTotalRows {...summary} />
            </Card>
            <StreakCard streak={streak} />
            {kind === "completed" && (
              <Card>
                <SummaryRow label={t("done.tomorrow")} value={formatPair(nextPair)} />
              </Card>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function DoneActions({ kind, summary, isLastCourseDay }: DayOutcome): ReactNode {
  const { t } = useTranslation();
  const hasCourseEnded = kind === "completed" && isLastCourseDay;
  return (
    <>
      {kind === "unfinished" && (
        <Button
          label={t("done.readSentence")}
          onPress={() => router.dismissTo(`/practice/${summary.dateKey}/sentence`)}
        />
      )}
      {hasCourseEnded && (
        <Button label={t("course.title")} onPress={() => router.navigate("/course-summary")} />
      )}
      <Button
        variant={kind === "unfinished" || hasCourseEnded ? "text" : "primary"}
        label={t("done.backToToday")}
        onPress={() => router.dismissTo("/")}
      />
    </>
  );
}
