import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionTitle } from "@/src/lib/components/list-section";
import { Notice } from "@/src/lib/components/notice";
import { QueryView } from "@/src/lib/components/query-view";
import { useServices } from "@/src/lib/contexts/services-context";
import { useStoredData } from "@/src/lib/hooks/use-stored-data";
import { loadTrends } from "@/src/lib/practice/history/trends";
import { ListeningAccuracyCard } from "./listening-accuracy-card";
import { ScoreTrendsCard } from "./score-trends-card";

export function TrendsView(): ReactNode {
  const { t } = useTranslation();
  const { storage, catalog } = useServices();
  const query = useStoredData(["trends"], () => loadTrends(storage, catalog.contrasts));
  return (
    <QueryView query={query}>
      {({ scores, contrastResults }) => (
        <>
          <SectionTitle>{t("history.trends.scoresTitle")}</SectionTitle>
          {scores === null ? (
            <Notice tone="neutral" icon="chart-line" message={t("history.trends.needMoreDays")} />
          ) : (
            <ScoreTrendsCard scores={scores} />
          )}
          <SectionTitle>{t("history.trends.listeningTitle")}</SectionTitle>
          {contrastResults.length === 0 ? (
            <Notice tone="neutral" icon="ear-hearing" message={t("history.trends.noTrials")} />
          ) : (
            <ListeningAccuracyCard results={contrastResults} />
          )}
        </>
      )}
    </QueryView>
  );
}
