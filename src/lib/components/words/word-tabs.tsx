import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Icon } from "@/src/lib/components/icon";
import { PairWordText } from "@/src/lib/components/pair-word-text";
import { Touchable } from "@/src/lib/components/touchable";
import { getWordText, PAIR_SIDES } from "@/src/lib/content/catalog";
import type { Pair, PairSide } from "@/src/lib/content/types";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { useAttempt } from "@/src/lib/hooks/practice/use-attempt";
import { SPACING } from "@/src/lib/theme";

type Props = { pair: Pair; selectedSide: PairSide; onSelect: (side: PairSide) => void };

export function WordTabs(props: Props): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {PAIR_SIDES.map((side) => (
        <WordTab key={side} side={side} {...props} />
      ))}
    </View>
  );
}

function WordTab({ pair, side, selectedSide, onSelect }: Props & { side: PairSide }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const word = getWordText(pair, side);
  const isSelected = side === selectedSide;
  const isRecorded = useAttempt(side)?.session?.status === "measured";
  return (
    <Touchable
      role="tab"
      accessibilityLabel={isRecorded ? t("words.recorded", { word }) : word}
      aria-selected={isSelected}
      onPress={() => onSelect(side)}
      style={[
        theme.styles.card,
        styles.tab,
        { borderColor: theme.colors[isSelected ? "accent" : "surface"] },
      ]}
    >
      <PairWordText pair={pair} side={side} color={isSelected ? "accent" : "textMuted"} />
      {isRecorded && (
        <Animated.View entering={ZoomIn} style={styles.checkMark}>
          <Icon name="check-circle" size={20} color="success" />
        </Animated.View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, flexDirection: "row", gap: SPACING.sm },
  tab: { flex: 1, justifyContent: "center", paddingVertical: SPACING.sm, borderWidth: 2 },
  checkMark: { position: "absolute", top: 2, right: 2 },
});
