import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { SectionTitle } from "@/src/lib/components/list-section";
import { Notice } from "@/src/lib/components/notice";
import { ScoreBars } from "@/src/lib/components/score-bars";
import { formatPair } from "@/src/lib/content/catalog";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import type { DayReview } from "@/src/lib/practice/history/day-review";
import { NativeAudioButton } from "./native-audio-button";
import { RecordingComparison } from "./recording-comparison";

type Props = DayReview & { isModelReady: boolean };

export function DayReviewContent({
  day,
  pair,
  sentence,
  recordingPairs,
  isModelReady,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat("full");
  return (
    <>
      <Card>
        <View>
          <AppText variant="label" color="textMuted">
            {formatDate(day.dateKey)}
          </AppText>
          <AppText variant="title">{formatPair(pair)}</AppText>
        </View>
        <View>
          <AppText accessibilityLanguage="en-US">{sentence.text}</AppText>
          <AppText variant="caption" color="textMuted" accessibilityLanguage="ko-KR">
            {sentence.translation}
          </AppText>
        </View>
        {isModelReady && <NativeAudioButton sentence={sentence} />}
      </Card>
      {recordingPairs.length === 0 && (
        <Notice tone="neutral" icon="microphone-off" message={t("history.day.noRecordings")} />
      )}
      {recordingPairs.map((recordings) => {
        const subject = recordings.first.targetWord ?? t("history.day.sentence");
        return (
          <Fragment key={subject}>
            <SectionTitle>{subject}</SectionTitle>
            <RecordingComparison recordings={recordings} subject={subject} />
          </Fragment>
        );
      })}
      <TotalsCard day={day} />
    </>
  );
}

function TotalsCard({ day }: { day: DaySummary }): ReactNode {
  const { t } = useTranslation();
  const { sessionCount, trialCount, correctTrialCount, bestScores } = day;
  const totals = [
    t("history.sessionCount", { count: sessionCount }),
    trialCount > 0 && t("history.day.listeningScore", { trialCount, correctTrialCount }),
  ];
  return (
    <Card accessible>
      <View>
        <AppText variant="heading">
          {t(bestScores ? "common.bestScores" : "history.noScores")}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {totals.filter(Boolean).join(" · ")}
        </AppText>
      </View>
      {bestScores && <ScoreBars scores={bestScores} />}
    </Card>
  );
}
