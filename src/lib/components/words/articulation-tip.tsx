import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Card } from "@/src/lib/components/card";
import { getArticulation } from "@/src/lib/components/sounds/mouth/articulations";
import { MouthDiagram } from "@/src/lib/components/sounds/mouth/mouth-diagram";
import { getWordText } from "@/src/lib/content/catalog";
import type { Pair, PairSide } from "@/src/lib/content/types";
import { useServices } from "@/src/lib/contexts/services-context";
import { useSoundTip } from "@/src/lib/hooks/use-content-text";
import { getWordSoundId } from "@/src/lib/practice/word-sound";
import { SPACING } from "@/src/lib/theme";

/** The height of all else on Word Practice, in points. The diagram gets what is left of the screen. */
const OTHER_CONTENT_HEIGHT = 690;
const MIN_DIAGRAM_SIZE = 100;
const MAX_DIAGRAM_SIZE = 220;

/** How to make the sound that sets the word apart from its partner. */
export function ArticulationTip({ pair, side }: { pair: Pair; side: PairSide }): ReactNode {
  const { t } = useTranslation();
  const { catalog } = useServices();
  const diagramSize = Math.min(
    useWindowDimensions().height - OTHER_CONTENT_HEIGHT,
    MAX_DIAGRAM_SIZE,
  );
  const soundId = getWordSoundId(pair, side);
  const sound = catalog.getSound(soundId ?? pair.soundIds[0]);
  const tip = useSoundTip(sound);
  const hasSound = soundId !== null;
  return (
    <Card style={styles.card}>
      {hasSound && diagramSize >= MIN_DIAGRAM_SIZE && (
        <View style={{ width: diagramSize }}>
          <MouthDiagram
            articulation={getArticulation(sound.id)}
            accessibilityLabel={t("sounds.diagram.label", { ipa: sound.ipa })}
          />
        </View>
      )}
      <AppText isCentered>
        {hasSound
          ? tip
          : t("words.withoutSound", { word: getWordText(pair, side), ipa: sound.ipa })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.md },
});
