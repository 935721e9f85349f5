import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { AppText } from "@/src/lib/components/app-text";
import { Legend } from "@/src/lib/components/legend";
import type { Sound } from "@/src/lib/content/types";
import { SPACING } from "@/src/lib/theme";
import { getArticulation, type Articulation } from "./articulations";
import type { Point } from "./curves";
import { MouthDiagram } from "./mouth-diagram";
import { Arrow, ConstrictionMark, GlideMark, VoicingMark } from "./mouth-marks";

const SYMBOL_SIZE = 24;
const SYMBOL_VIEW_BOX = "-17 -17 34 34";
// prettier-ignore
const SYMBOL_LINE: Point[] = [[15, 0], [-15, 0]];

const LEGEND_SYMBOLS = {
  airflow: <Arrow route={SYMBOL_LINE} />,
  lateralAirflow: <Arrow route={SYMBOL_LINE} isDashed />,
  glide: <GlideMark points={SYMBOL_LINE} />,
  constriction: <ConstrictionMark center={[0, 0]} />,
  voicing: <VoicingMark center={[0, 0]} />,
};

type LegendKey = keyof typeof LEGEND_SYMBOLS;

/** The diagrams of `sounds` side by side, above a legend of the marks that they use. */
export function MouthFigure({ sounds }: { sounds: Sound[] }): ReactNode {
  const { t } = useTranslation();
  const legendKeys = new Set(sounds.flatMap(({ id }) => listLegendKeys(getArticulation(id))));
  return (
    <>
      <View style={styles.diagrams}>
        {sounds.map(({ id, ipa }) => (
          <View key={id} style={styles.diagram}>
            <MouthDiagram
              articulation={getArticulation(id)}
              accessibilityLabel={t("sounds.diagram.label", { ipa })}
            />
            {sounds.length > 1 && <AppText variant="heading" isCentered>{`/${ipa}/`}</AppText>}
          </View>
        ))}
      </View>
      <Legend
        entries={[...legendKeys].map((key) => ({
          label: t(`sounds.diagram.${key}`),
          symbol: (
            <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox={SYMBOL_VIEW_BOX}>
              {LEGEND_SYMBOLS[key]}
            </Svg>
          ),
        }))}
      />
    </>
  );
}

function listLegendKeys({ manner, endPosture, place, isVoiced }: Articulation): LegendKey[] {
  const airflowKey = manner === "lateral" ? "lateralAirflow" : "airflow";
  const keys: LegendKey[] = [endPosture ? "glide" : airflowKey];
  if (place) keys.push("constriction");
  if (isVoiced) keys.push("voicing");
  return keys;
}

const styles = StyleSheet.create({
  diagrams: { flexDirection: "row", justifyContent: "center", gap: SPACING.sm },
  diagram: { flex: 1, maxWidth: 300, gap: SPACING.xs },
});
