import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TabHeader } from "@/src/lib/components/headers";
import { CalendarView } from "@/src/lib/components/history/calendar-view";
import { DayList } from "@/src/lib/components/history/day-list";
import { TrendsView } from "@/src/lib/components/history/trends-view";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { QueryView } from "@/src/lib/components/query-view";
import { Screen } from "@/src/lib/components/screen";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import { useActiveDays } from "@/src/lib/hooks/use-active-days";
import { SPACING } from "@/src/lib/theme";

const VIEWS = ["days", "calendar", "trends"] as const;

export default function HistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("days");
  const query = useActiveDays();
  const hasDays = query.isSuccess && query.data.length > 0;

  function renderView(days: DaySummary[]): ReactNode {
    if (days.length === 0) {
      return (
        <MascotMessage
          mood="sleeping"
          title={t("history.emptyTitle")}
          message={t("history.emptyMessage")}
          action={{ label: t("history.goToToday"), onPress: () => router.navigate("/") }}
        />
      );
    }
    if (view === "calendar") return <CalendarView />;
    if (view === "trends") return <TrendsView />;
    return (
      <DayList
        days={days}
        onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  const header = (
    <>
      <TabHeader title={t("common.tabs.history")} />
      {hasDays && (
        <View style={styles.views}>
          <SegmentedControl
            accessibilityLabel={t("history.views.label")}
            options={VIEWS.map((value) => ({ value, label: t(`history.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen isTab header={header} isScrollable={!hasDays || view !== "days"}>
      <QueryView query={query}>{renderView}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
