import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import type { Streak } from "@/src/lib/data/progress/streak";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import { useTodayKey } from "@/src/lib/hooks/use-today-key";
import { SPACING } from "@/src/lib/theme";

export function StreakCard({ streak }: { streak: Streak }): ReactNode {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const formatWeekday = useDateFormat("weekday");
  const formatDate = useDateFormat("full");
  return (
    <Card>
      <View style={styles.heading}>
        <Icon name="fire" color={streak.isPracticedToday ? "accent" : "textMuted"} />
        <AppText variant="heading" style={styles.fill}>
          {streak.dayCount === 0
            ? t("today.noStreak")
            : t("today.streak", { count: streak.dayCount })}
        </AppText>
      </View>
      <View style={styles.week}>
        {streak.week.map(({ dateKey, isPracticed }) => (
          <View
            key={dateKey}
            accessible
            role="img"
            accessibilityLabel={t(isPracticed ? "today.practiced" : "today.notPracticed", {
              date: formatDate(dateKey),
            })}
            style={styles.day}
          >
            <AppText variant="label" color={dateKey === todayKey ? "accent" : "textMuted"}>
              {formatWeekday(dateKey)}
            </AppText>
            <DayIcon isPracticed={isPracticed} isToday={dateKey === todayKey} />
          </View>
        ))}
      </View>
    </Card>
  );
}

function DayIcon({ isPracticed, isToday }: { isPracticed: boolean; isToday: boolean }): ReactNode {
  if (isPracticed) return <Icon name="check-circle" size={30} color="accent" />;
  if (isToday) return <Icon name="circle-outline" size={30} color="accent" />;
  return <Icon name="circle" size={30} color="surfaceMuted" />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  fill: { flex: 1 },
  week: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", gap: SPACING.xs },
});
