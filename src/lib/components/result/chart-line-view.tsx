import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { AppText } from "@/src/lib/components/app-text";
import { AUDIO_SOURCE_STYLES } from "@/src/lib/components/playback/audio-sources";
import { Touchable } from "@/src/lib/components/touchable";
import type { SentenceWord } from "@/src/lib/content/types";
import { useTheme } from "@/src/lib/contexts/theme-context";
import { usePlayingWordIndex, type Comparison } from "@/src/lib/hooks/audio/use-comparison";
import { RADIUS, SPACING } from "@/src/lib/theme";
import type { ChartLine } from "./build-chart-lines";
import { PLOT_HEIGHT } from "./chart-contours";
import type { ChartCell } from "./chart-layout";
import { ContourLine, PauseIcon } from "./chart-symbols";
import { Playhead } from "./playhead";

type Props = { line: ChartLine; width: number; words: SentenceWord[]; comparison: Comparison };

/** A tap on the plot plays the phrase, and a tap on a word plays the word. */
export function ChartLineView({ line, width, words, comparison }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { color, softColor } = AUDIO_SOURCE_STYLES[comparison.selectedSource];
  const playingWordIndex = usePlayingWordIndex(comparison);
  const playingCell = line.cells.find((cell) => cell.wordIndex === playingWordIndex);
  const playingSpan =
    playingCell && comparison.tracks[comparison.selectedSource]?.words[playingCell.wordIndex];
  return (
    <View>
      {playingCell && (
        <View
          style={[
            styles.highlight,
            { left: playingCell.x, width: playingCell.width, backgroundColor: colors[softColor] },
          ]}
        />
      )}
      <Touchable
        accessibilityLabel={line.description}
        accessibilityHint={t("result.chart.phraseHint")}
        onPress={() => comparison.playWords(line.phrase)}
      >
        <Svg width={width} height={PLOT_HEIGHT}>
          {line.cells.slice(1).map(({ x }) => (
            <Line key={x} x1={x} x2={x} y1={0} y2={PLOT_HEIGHT} stroke={colors.surfaceMuted} />
          ))}
          <ContourLine source="native" path={line.nativePath} />
          <ContourLine source="recording" path={line.learnerPath} />
        </Svg>
        {playingSpan && <Playhead cell={playingCell} span={playingSpan} color={color} />}
      </Touchable>
      <View style={[styles.words, { paddingLeft: line.cells[0].x }]}>
        {line.cells.map((cell) => (
          <WordButton
            key={cell.wordIndex}
            cell={cell}
            word={words[cell.wordIndex]}
            onPress={() =>
              comparison.playWords({ firstIndex: cell.wordIndex, lastIndex: cell.wordIndex })
            }
          />
        ))}
      </View>
    </View>
  );
}

type WordProps = { cell: ChartCell; word: SentenceWord; onPress: () => void };

function WordButton({ cell: { width, pauseMark }, word, onPress }: WordProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={
        pauseMark ? `${word.text} (${t(`result.chart.pauses.${pauseMark}`)})` : word.text
      }
      onPress={onPress}
      style={styles.word}
    >
      <AppText
        color={word.isPairWord ? "accent" : "text"}
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[{ width }, word.isStressed && styles.stressed, word.isPairWord && styles.pairWord]}
      >
        {word.text}
      </AppText>
      {pauseMark && <PauseIcon mark={pauseMark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  highlight: { position: "absolute", top: 0, bottom: SPACING.sm, borderRadius: RADIUS.card },
  words: { flexDirection: "row" },
  word: { flexDirection: "row", alignItems: "center", paddingBottom: SPACING.md },
  stressed: { fontWeight: "700" },
  pairWord: { textDecorationLine: "underline" },
});
