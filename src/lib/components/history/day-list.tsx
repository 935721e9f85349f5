import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { ScoreBars } from "@/src/lib/components/score-bars";
import { Touchable } from "@/src/lib/components/touchable";
import { formatPair } from "@/src/lib/content/catalog";
import { useServices } from "@/src/lib/contexts/services-context";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import { SCORE_NAMES } from "@/src/lib/data/records";
import { useDateFormat } from "@/src/lib/hooks/use-date-format";
import { SPACING } from "@/src/lib/theme";

type Props = { days: DaySummary[]; onEndReached: () => void };

export function DayList({ days, onEndReached }: Props): ReactNode {
  const formatDate = useDateFormat("short");
  return (
    <FlatList
      data={days}
      keyExtractor={(day) => day.dateKey}
      renderItem={({ item: day }) => <DayRow day={day} date={formatDate(day.dateKey)} />}
      onEndReached={onEndReached}
      contentContainerStyle={styles.list}
    />
  );
}

function DayRow({ day, date }: { day: DaySummary; date: string }): ReactNode {
  const { t } = useTranslation();
  const { dateKey, dayNumber, bestScores } = day;
  const pair = useServices().catalog.getPair(day.pairId);
  const title = formatPair(pair);
  const details = [
    t("common.day", { dayNumber }),
    date,
    t("history.sessionCount", { count: day.sessionCount }),
  ];
  const noScoresText = t(day.sessionCount === 0 ? "history.listeningOnly" : "history.noScores");
  const spokenScores = bestScores
    ? SCORE_NAMES.map((name) => `${t(`common.scores.${name}`)} ${bestScores[name]}`)
    : [noScoresText];
  return (
    <Touchable
      accessibilityLabel={[title, ...details, ...spokenScores].join(", ")}
      onPress={() => router.navigate(`/day/${dateKey}`)}
    >
      <Card>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {details.join(" · ")}
            </AppText>
          </View>
          <Icon name="chevron-right" color="textMuted" />
        </View>
        {bestScores ? (
          <ScoreBars scores={bestScores} />
        ) : (
          <AppText variant="label" color="textMuted">
            {noScoresText}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  titles: { flex: 1 },
});
