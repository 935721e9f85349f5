import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { IconButton } from "@/src/lib/components/icon-button";
import { Legend } from "@/src/lib/components/legend";
import { Notice } from "@/src/lib/components/notice";
import { QueryView } from "@/src/lib/components/query-view";
import { useServices } from "@/src/lib/contexts/services-context";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import { useTodayKey } from "@/src/lib/hooks/use-today-key";
import {
  CALENDAR_MARKS,
  loadCalendarMonth,
  type CalendarMonth,
} from "@/src/lib/practice/history/calendar-month";
import { MIN_TARGET_SIZE, SPACING } from "@/src/lib/theme";
import { MarkShape } from "./calendar-cell";
import { CalendarGrid } from "./calendar-grid";

export function CalendarView(): ReactNode {
  const { t } = useTranslation();
  const { storage } = useServices();
  const todayKey = useTodayKey();
  const [monthOffset, setMonthOffset] = useState(0);
  const query = useQuery({
    queryKey: ["calendarMonth", todayKey, monthOffset],
    queryFn: () => loadCalendarMonth(storage, todayKey, monthOffset),
    // The arrows stay mounted, and keep a screen reader's focus, while another month loads.
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  return (
    <QueryView query={query}>
      {(month) => (
        <>
          <Card style={styles.card}>
            <MonthSwitcher month={month} monthOffset={monthOffset} onChange={setMonthOffset} />
            <CalendarGrid weeks={month.weeks} todayKey={todayKey} />
            <Legend
              entries={CALENDAR_MARKS.map((mark) => ({
                symbol: <MarkShape mark={mark} size={14} />,
                label: t(`history.calendar.marks.${mark}`),
              }))}
            />
          </Card>
          <Notice
            icon="calendar-check-outline"
            message={
              month.practicedDateCount === 0
                ? t("history.calendar.noPractice")
                : t("history.calendar.practicedDays", { count: month.practicedDateCount })
            }
          />
        </>
      )}
    </QueryView>
  );
}

type MonthSwitcherProps = {
  month: CalendarMonth;
  monthOffset: number;
  onChange: (monthOffset: number) => void;
};

function MonthSwitcher({ month, monthOffset, onChange }: MonthSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const formatMonth = useDateFormat("month");
  const title = formatMonth(month.firstDateKey);
  useAnnouncement(title);
  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t("history.calendar.previousMonth")}
        disabled={!month.hasEarlierPractice}
        onPress={() => onChange(monthOffset - 1)}
      />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t("history.calendar.nextMonth")}
        disabled={monthOffset === 0}
        onPress={() => onChange(monthOffset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320-point screen, seven full-size targets need part of the page margin.
  card: {
    width: "100%",
    minWidth: 7 * MIN_TARGET_SIZE,
    alignSelf: "center",
    paddingHorizontal: 0,
    paddingTop: SPACING.sm,
  },
  switcher: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
