import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { StackHeader } from "@/src/lib/components/headers";
import { ListeningQuiz } from "@/src/lib/components/listening/listening-quiz";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { navigateBack, RedirectBack } from "@/src/lib/components/navigation";
import { QueryView } from "@/src/lib/components/query-view";
import { Screen } from "@/src/lib/components/screen";
import { useModelReady } from "@/src/lib/hooks/audio/use-model-ready";
import { useListeningReview } from "@/src/lib/hooks/practice/use-listening-review";

export default function ReviewRoute(): ReactNode {
  const { t } = useTranslation();
  const { dateKey, trialsQuery, completion } = useListeningReview();
  const isModelReady = useModelReady();
  const header = <StackHeader title={t("listening.review.title")} />;
  const trials = trialsQuery.data ?? [];
  if (!isModelReady) return <RedirectBack href="/" />;

  if (completion.isIdle && trials.length > 0) {
    return (
      <ListeningQuiz
        header={header}
        trials={trials}
        source="review"
        dateKey={dateKey}
        onFinish={completion.mutate}
      />
    );
  }

  if (completion.isIdle) {
    return (
      <Screen header={header}>
        <QueryView query={trialsQuery}>
          {() => (
            <MascotMessage
              mood="sleeping"
              title={t("listening.review.emptyTitle")}
              message={t("listening.review.emptyMessage")}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const correctCount = completion.variables;
  const footer = completion.isError ? (
    <Button label={t("common.retry")} onPress={() => completion.mutate(correctCount)} />
  ) : (
    <Button label={t("done.backToToday")} onPress={navigateBack} />
  );
  return (
    <Screen header={header} footer={footer}>
      <MascotMessage
        mood={completion.isError ? "puzzled" : "cheering"}
        title={t("listening.review.finishedTitle", { correctCount, trialCount: trials.length })}
        message={t(completion.isError ? "common.saveFailed" : "listening.review.finishedMessage")}
      />
    </Screen>
  );
}
