import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { clamp } from "@/src/lib/analysis/math";
import { AppText } from "@/src/lib/components/app-text";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import type { Sentence, SentenceWord } from "@/src/lib/content/types";
import { useTheme } from "@/src/lib/contexts/theme-context";
import {
  joinWords,
  listWordIndexes,
  stripPunctuation,
  type WordRange,
} from "@/src/lib/practice/sentence-words";
import { RADIUS, TYPOGRAPHY } from "@/src/lib/theme";

export const ENDING_ICONS = {
  pause: "slash-forward",
  rise: "arrow-top-right",
  fall: "arrow-bottom-right",
} as const;

export const STRESS_MARK_SIZE = 9;

/** A typical phrase of 25 letters fills one line at this font size per point of screen width. */
const FONT_SIZE_PER_WIDTH = 0.066;

/** The type is large already, and the learner cannot scroll while reading it aloud. */
const MAX_FONT_SCALE = 1.3;

type Props = {
  sentence: Sentence;
  phrase: WordRange;
  playingWordIndex: number | null;
  disabled: boolean;
  onPress: () => void;
};

/** One phrase with its stresses, the pair's words, and its pause or final tone. A tap plays it. */
export function MarkedPhrase({
  sentence,
  phrase,
  playingWordIndex,
  disabled,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { words } = sentence;
  const wordIndexes = listWordIndexes(phrase);
  const ending = phrase.lastIndex === words.length - 1 ? sentence.finalTone : "pause";
  const stressedWords = wordIndexes.map((index) => words[index]).filter((word) => word.isStressed);
  const hints = [
    ...stressedWords.map((word) => t("sentence.stressHint", { word: stripPunctuation(word) })),
    t(`sentence.marks.${ending}`),
  ];
  return (
    <Touchable
      accessibilityLabel={joinWords(words, phrase)}
      accessibilityHint={hints.join(", ")}
      disabled={disabled}
      onPress={onPress}
      style={styles.phrase}
    >
      {wordIndexes.map((index) => (
        <View key={index} style={styles.wordWithEnding}>
          <MarkedWord word={words[index]} isPlaying={index === playingWordIndex} />
          {index === phrase.lastIndex && (
            <View style={styles.ending}>
              <Icon name={ENDING_ICONS[ending]} color="native" />
            </View>
          )}
        </View>
      ))}
    </Touchable>
  );
}

function MarkedWord({ word, isPlaying }: { word: SentenceWord; isPlaying: boolean }): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const fontSize = clamp(
    Math.round(FONT_SIZE_PER_WIDTH * width),
    TYPOGRAPHY.title.fontSize,
    TYPOGRAPHY.display.fontSize,
  );
  return (
    <View style={[styles.word, isPlaying && { backgroundColor: colors.nativeSoft }]}>
      <View style={styles.stressMark}>
        {word.isStressed && <Icon name="circle" size={STRESS_MARK_SIZE} color="native" />}
      </View>
      <AppText
        variant="title"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={word.isPairWord ? "accent" : "text"}
        style={[
          { fontSize, lineHeight: 1.35 * fontSize },
          !word.isStressed && styles.unstressed,
          word.isPairWord && styles.pairWord,
        ]}
      >
        {word.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The learner reads the phrase while it is disabled for a recording, so it does not fade.
  phrase: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", opacity: 1 },
  wordWithEnding: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  word: { flexShrink: 1, alignItems: "center", padding: 3, borderRadius: RADIUS.card },
  stressMark: { height: STRESS_MARK_SIZE, top: 2 },
  ending: { marginTop: STRESS_MARK_SIZE },
  unstressed: { fontWeight: "400" },
  pairWord: { textDecorationLine: "underline" },
});
