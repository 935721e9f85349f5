import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QuotaPrompt } from "@/src/lib/components/audio-storage/quota-prompt";
import { Button } from "@/src/lib/components/button";
import { PracticeHeader } from "@/src/lib/components/practice-header";
import { ServerConsentSheet } from "@/src/lib/components/recognition/server-consent-sheet";
import { AttemptNotices } from "@/src/lib/components/recording/recording-notices";
import { Screen } from "@/src/lib/components/screen";
import { SentenceCard } from "@/src/lib/components/sentence/sentence-card";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useResult } from "@/src/lib/hooks/practice/use-result";
import type { Attempt } from "@/src/lib/practice/recording/attempts";
import { PitchChart } from "./pitch-chart";
import { ResultFooter } from "./result-footer";
import { ScoreCard } from "./score-card";
import { SoundChip } from "./sound-chip";
import { TipCard } from "./tip-card";

export function ResultView({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const { plan, pair, sentence } = usePracticeDay();
  const result = useResult(attempt);
  const { feedback } = attempt;
  const tipCard = feedback && <TipCard tip={feedback.tip} sentence={sentence} />;
  return (
    <Screen header={<PracticeHeader step="result" />} footer={<ResultFooter result={result} />}>
      <AttemptNotices attempt={attempt} />
      {!result.isReading && tipCard}
      <ScoreCard attempt={attempt} />
      <QuotaPrompt />
      {feedback && result.isReading ? (
        <>
          {tipCard}
          <PitchChart sentence={sentence} feedback={feedback} comparison={result.comparison} />
        </>
      ) : (
        <SentenceCard sentence={sentence} comparison={result.comparison} canPlay />
      )}
      <SoundChip pair={pair} />
      {result.isReading && (
        <Button
          variant="text"
          label={t("result.finish")}
          onPress={() => router.navigate(`/practice/${plan.dateKey}/done`)}
        />
      )}
      {attempt.session && <ServerConsentSheet sessionId={attempt.session.id} />}
    </Screen>
  );
}
