import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Touchable } from "@/src/lib/components/touchable";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { CalendarDate, CalendarMark } from "@/src/lib/practice/history/calendar-month";
import { MIN_TARGET_SIZE, RADIUS, type Palette } from "@/src/lib/theme";

/** Seven columns leave no room for larger text. */
export const MAX_CALENDAR_FONT_SCALE = 1.5;

const DATE_MARK_SIZE = 36;

type Props = CalendarDate & { formattedDate: string; isToday: boolean };

export function CalendarCell({
  dateKey,
  mark,
  hasDayReview,
  formattedDate,
  isToday,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = [
    formattedDate,
    isToday && t("history.calendar.today"),
    mark && t(`history.calendar.marks.${mark}`),
  ]
    .filter(Boolean)
    .join(", ");
  const content = (
    <>
      <MarkShape mark={mark} size={DATE_MARK_SIZE}>
        <AppText
          variant={mark !== null || isToday ? "label" : "caption"}
          color={mark === "completed" ? "onAccent" : "text"}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {parseISO(dateKey).getDate()}
        </AppText>
      </MarkShape>
      <View style={[styles.todayBar, isToday && { backgroundColor: colors.text }]} />
    </>
  );
  if (!hasDayReview) {
    return (
      <View accessible accessibilityLabel={label} style={styles.cell}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => router.navigate(`/day/${dateKey}`)}
      style={styles.cell}
    >
      {content}
    </Touchable>
  );
}

type MarkShapeProps = { mark: CalendarMark | null; size: number; children?: ReactNode };

export function MarkShape({ mark, size, children }: MarkShapeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, { width: size, height: size }, mark && getMarkStyle(mark, colors)]}>
      {children}
    </View>
  );
}

/** Filled, ringed or dashed, so that the marks differ without their colours. */
function getMarkStyle(mark: CalendarMark, colors: Palette): ViewStyle {
  switch (mark) {
    case "completed":
      return { backgroundColor: colors.accent };
    case "reviewed":
      return { backgroundColor: colors.accentSoft, borderColor: colors.accent, borderWidth: 2 };
    case "started":
      return { borderColor: colors.outline, borderWidth: 1.5, borderStyle: "dashed" };
  }
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center", gap: 2 },
  mark: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  todayBar: { width: 14, height: 3, borderRadius: RADIUS.round },
});
