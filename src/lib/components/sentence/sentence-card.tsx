import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { Legend } from "@/src/lib/components/legend";
import { Mascot } from "@/src/lib/components/mascot";
import type { Sentence } from "@/src/lib/content/types";
import { usePlayingWordIndex, type Comparison } from "@/src/lib/hooks/audio/use-comparison";
import { useScreenSize } from "@/src/lib/hooks/use-screen-size";
import { listPhrases } from "@/src/lib/practice/sentence-words";
import { SPACING } from "@/src/lib/theme";
import { ENDING_ICONS, MarkedPhrase, STRESS_MARK_SIZE } from "./marked-phrase";

type Props = { sentence: Sentence; comparison: Comparison; canPlay: boolean };

export function SentenceCard({ sentence, comparison, canPlay }: Props): ReactNode {
  const { t } = useTranslation();
  const playingWordIndex = usePlayingWordIndex(comparison);
  const { isTallScreen } = useScreenSize();
  const phrases = listPhrases(sentence.words);
  const endings =
    phrases.length > 1 ? (["pause", sentence.finalTone] as const) : [sentence.finalTone];
  return (
    <Card style={styles.card}>
      <View style={styles.sentence}>
        {isTallScreen && <Mascot mood="singing" width={120} />}
        <AppText variant="label" color="textMuted" isCentered>
          {t(`sentence.kinds.${sentence.kind}`)}
        </AppText>
        <View style={styles.phrases}>
          {phrases.map((phrase) => (
            <MarkedPhrase
              key={phrase.firstIndex}
              sentence={sentence}
              phrase={phrase}
              playingWordIndex={playingWordIndex}
              disabled={!canPlay}
              onPress={() => comparison.playWords(phrase)}
            />
          ))}
        </View>
        <AppText color="textMuted" isCentered accessibilityLanguage="ko-KR">
          {sentence.translation}
        </AppText>
      </View>
      {isTallScreen && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t("sentence.phraseHint")}
        </AppText>
      )}
      <Legend
        entries={[
          {
            symbol: <Icon name="circle" size={STRESS_MARK_SIZE} color="native" />,
            label: t("sentence.marks.stress"),
          },
          ...endings.map((ending) => ({
            symbol: <Icon name={ENDING_ICONS[ending]} size={16} color="native" />,
            label: t(`sentence.marks.${ending}`),
          })),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  sentence: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md },
  phrases: { alignSelf: "stretch" },
});
