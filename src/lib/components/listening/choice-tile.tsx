import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Icon } from "@/src/lib/components/icon";
import { PairWordText } from "@/src/lib/components/pair-word-text";
import { Touchable } from "@/src/lib/components/touchable";
import { getWordText } from "@/src/lib/content/catalog";
import type { Pair, PairSide } from "@/src/lib/content/types";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/src/lib/theme";

const MARK_STYLES = {
  correct: { color: "success", background: "successSoft", icon: "check-circle" },
  wrong: { color: "danger", background: "dangerSoft", icon: "close-circle" },
} as const;

export type ChoiceMark = keyof typeof MARK_STYLES;

type Props = {
  pair: Pair;
  side: PairSide;
  mark: ChoiceMark | null;
  disabled: boolean;
  onPress: () => void;
};

export function ChoiceTile({ pair, side, mark, disabled, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const word = getWordText(pair, side);
  const markStyle = mark && MARK_STYLES[mark];
  return (
    <Touchable
      accessibilityLabel={mark ? t(`listening.marks.${mark}`, { word }) : word}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: colors[markStyle?.background ?? "surface"],
          borderColor: colors[markStyle?.color ?? "border"],
        },
      ]}
    >
      <PairWordText pair={pair} side={side} color={markStyle?.color} />
      {markStyle && (
        <Animated.View entering={ZoomIn.duration(180)} style={styles.mark}>
          <Icon name={markStyle.icon} color={markStyle.color} />
        </Animated.View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xl,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  mark: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
});
