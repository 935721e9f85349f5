import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Button } from "@/src/lib/components/button";
import { Icon } from "@/src/lib/components/icon";
import { Touchable } from "@/src/lib/components/touchable";
import { useTheme } from "@/src/lib/contexts/theme-context";
import type { WordPlayer } from "@/src/lib/hooks/audio/use-word-player";
import { RADIUS } from "@/src/lib/theme";
import type { Utterance } from "@/src/lib/voice/synth";
import { WordPlayerNotice } from "./word-player-notice";

type PlayWordButtonProps = { word: string; utterance: Utterance; player: WordPlayer };

export function PlayWordButton({ word, utterance, player }: PlayWordButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = player.getStatus(utterance);
  const isPlaying = status === "playing";
  return (
    <Touchable
      accessibilityLabel={t("sounds.hearWord", { word })}
      aria-busy={status === "generating"}
      onPress={() => player.playWords([utterance])}
      style={[styles.circle, { backgroundColor: isPlaying ? colors.native : colors.nativeSoft }]}
    >
      {status === "generating" ? (
        <ActivityIndicator color={colors.native} />
      ) : (
        <Icon name="volume-high" color={isPlaying ? "onAccent" : "native"} />
      )}
    </Touchable>
  );
}

type PlayFooterProps = { label: string; utterances: Utterance[]; player: WordPlayer };

/** A screen's main action. It gives way to the download when the model is missing. */
export function PlayFooter({ label, utterances, player }: PlayFooterProps): ReactNode {
  return (
    <>
      {player.failure && <WordPlayerNotice failure={player.failure} />}
      {player.failure !== "model_missing" && (
        <Button
          label={label}
          icon="volume-high"
          isBusy={utterances.some((utterance) => player.getStatus(utterance) === "generating")}
          onPress={() => player.playWords(utterances)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
