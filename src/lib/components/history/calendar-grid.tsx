import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { listWeekDateKeys } from "@/src/lib/data/date-keys";
import type { DateKey } from "@/src/lib/device/clock";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import type { CalendarMonth } from "@/src/lib/practice/history/calendar-month";
import { SPACING } from "@/src/lib/theme";
import { CalendarCell, MAX_CALENDAR_FONT_SCALE } from "./calendar-cell";

type Props = { weeks: CalendarMonth["weeks"]; todayKey: DateKey };

export function CalendarGrid({ weeks, todayKey }: Props): ReactNode {
  const formatWeekday = useDateFormat("weekday");
  const formatDate = useDateFormat("full");
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekDateKeys(todayKey).map((dateKey) => (
          <AppText
            key={dateKey}
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={styles.column}
          >
            {formatWeekday(dateKey)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date && (
                <CalendarCell
                  {...date}
                  formattedDate={formatDate(date.dateKey)}
                  isToday={date.dateKey === todayKey}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  week: { flexDirection: "row" },
  column: { flex: 1 },
});
