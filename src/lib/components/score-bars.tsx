import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Scores } from "@/src/lib/analysis/types";
import { AppText } from "@/src/lib/components/app-text";
import { Meter } from "@/src/lib/components/meter";
import { SCORE_NAMES } from "@/src/lib/data/records";
import { SPACING, type ColorName } from "@/src/lib/theme";

type Props = { scores: Scores; isStacked?: boolean; color?: ColorName };

/** The three scores as small labelled bars. */
export function ScoreBars({ scores, isStacked = false, color = "accent" }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {SCORE_NAMES.map((name) => (
        <View key={name} style={styles.score}>
          <View style={[styles.caption, isStacked && styles.stackedCaption]}>
            <AppText variant="caption" color="textMuted">
              {t(`common.scores.${name}`)}
            </AppText>
            <AppText variant="label">{scores[name]}</AppText>
          </View>
          <Meter fraction={scores[name] / 100} color={color} height={4} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.sm },
  column: { alignSelf: "stretch", gap: SPACING.sm },
  score: { flexGrow: 1, minWidth: "26%", gap: 2 },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.xs,
  },
  stackedCaption: { justifyContent: "space-between" },
});
