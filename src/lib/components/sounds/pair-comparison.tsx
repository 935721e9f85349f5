import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { PairWordText } from "@/src/lib/components/pair-word-text";
import { getWordText, PAIR_SIDES } from "@/src/lib/content/catalog";
import type { Pair, PairSide, Sound } from "@/src/lib/content/types";
import type { WordPlayer } from "@/src/lib/hooks/audio/use-word-player";
import { getWordSoundId } from "@/src/lib/practice/word-sound";
import { SPACING } from "@/src/lib/theme";
import type { Utterance } from "@/src/lib/voice/synth";
import { MouthFigure } from "./mouth/mouth-figure";
import { PlayWordButton } from "./play-buttons";

/** Both words use one voice, so that they differ only in the sound that the pair trains. */
export function getComparisonUtterance(pair: Pair, side: PairSide): Utterance {
  return { kind: "word", pair, side, voiceIndex: 0 };
}

type Props = { pair: Pair; sounds: Sound[]; player: WordPlayer };

export function PairComparison({ pair, sounds, player }: Props): ReactNode {
  const note = useContrastNote(pair, sounds);
  return (
    <Card>
      <View style={styles.words}>
        {PAIR_SIDES.map((side) => (
          <WordColumn key={side} pair={pair} side={side} player={player} />
        ))}
      </View>
      {note !== null && <AppText isCentered>{note}</AppText>}
      <MouthFigure sounds={sounds} />
    </Card>
  );
}

type WordColumnProps = { pair: Pair; side: PairSide; player: WordPlayer };

function WordColumn({ pair, side, player }: WordColumnProps): ReactNode {
  const word = getWordText(pair, side);
  return (
    <View style={styles.word}>
      <View style={styles.wordText}>
        <PairWordText pair={pair} side={side} />
      </View>
      <PlayWordButton word={word} utterance={getComparisonUtterance(pair, side)} player={player} />
    </View>
  );
}

/** Explains a difference that the diagrams cannot show. */
function useContrastNote(pair: Pair, sounds: Sound[]): string | null {
  const { t } = useTranslation();
  if (pair.contrastId === "final-voicing") return t("sounds.notes.finalVoicing");
  if (pair.contrastId === "r-l-final") return t("sounds.notes.finalL");
  if (sounds.length > 1) return null;

  const isWordALonger = getWordSoundId(pair, "A") !== null;
  return t("sounds.notes.extraSound", {
    longerWord: isWordALonger ? pair.wordA : pair.wordB,
    shorterWord: isWordALonger ? pair.wordB : pair.wordA,
    ipa: sounds[0].ipa,
  });
}

const styles = StyleSheet.create({
  words: { flexDirection: "row", gap: SPACING.sm },
  word: { flex: 1, alignItems: "center" },
  wordText: { flexGrow: 1, alignSelf: "stretch", marginBottom: SPACING.sm },
});
