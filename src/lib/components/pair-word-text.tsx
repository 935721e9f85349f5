import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { getWordText } from "@/src/lib/content/catalog";
import type { Pair, PairSide } from "@/src/lib/content/types";
import { MAX_CONTENT_WIDTH, SPACING, TYPOGRAPHY, type ColorName } from "@/src/lib/theme";
import { AppText } from "./app-text";

/** A generous mean width of a bold lower-case letter, as a fraction of the font size. */
const LETTER_WIDTH_EM = 0.6;

type Props = { pair: Pair; side: PairSide; color?: ColorName };

/** One word of a pair with its IPA and meaning, sized to fit half of the screen on one line. */
export function PairWordText({ pair, side, color }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = Math.min(width, MAX_CONTENT_WIDTH) / 2 - SPACING.xxl;
  const letterCount = Math.max(pair.wordA.length, pair.wordB.length);
  const fontSize = Math.min(
    TYPOGRAPHY.display.fontSize * fontScale,
    columnWidth / (letterCount * LETTER_WIDTH_EM),
  );
  return (
    <>
      <AppText
        variant="display"
        color={color}
        isCentered
        accessibilityLanguage="en-US"
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={{ fontSize, lineHeight: 1.3 * fontSize }}
      >
        {getWordText(pair, side)}
      </AppText>
      <AppText color="textMuted" isCentered>{`/${pair.words[side].ipa}/`}</AppText>
      <AppText variant="caption" color="textMuted" isCentered accessibilityLanguage="ko-KR">
        {pair.words[side].meaning}
      </AppText>
    </>
  );
}
