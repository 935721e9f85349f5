import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/headers";
import { Screen } from "@/src/lib/components/screen";
import { MouthFigure } from "@/src/lib/components/sounds/mouth/mouth-figure";
import { PlayFooter } from "@/src/lib/components/sounds/play-buttons";
import { SoundPairs } from "@/src/lib/components/sounds/sound-pairs";
import { SoundSummary } from "@/src/lib/components/sounds/sound-summary";
import { useServices } from "@/src/lib/contexts/services-context";
import { useWordPlayer } from "@/src/lib/hooks/audio/use-word-player";
import type { Utterance } from "@/src/lib/voice/synth";

export default function SoundRoute(): ReactNode {
  const { t } = useTranslation();
  const { soundId } = useLocalSearchParams<{ soundId: string }>();
  const sound = useServices().catalog.sounds.find(({ id }) => id === soundId);
  const utterances: Utterance[] = sound ? [{ kind: "example", sound }] : [];
  const player = useWordPlayer(utterances);
  if (sound === undefined) return <Redirect href="/sounds" />;

  const { ipa, exampleWord: word } = sound;
  return (
    <Screen
      header={<StackHeader title={t("sounds.soundName", { ipa, word })} />}
      footer={
        <PlayFooter
          label={t("sounds.hearWord", { word })}
          utterances={utterances}
          player={player}
        />
      }
    >
      <Card>
        <SoundSummary sound={sound} />
        <MouthFigure sounds={[sound]} />
      </Card>
      <SoundPairs soundId={sound.id} />
    </Screen>
  );
}
