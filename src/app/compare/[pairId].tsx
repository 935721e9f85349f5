import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StackHeader } from "@/src/lib/components/headers";
import { ListSection } from "@/src/lib/components/list-section";
import { Screen } from "@/src/lib/components/screen";
import {
  getComparisonUtterance,
  PairComparison,
} from "@/src/lib/components/sounds/pair-comparison";
import { PlayFooter } from "@/src/lib/components/sounds/play-buttons";
import { SoundRow } from "@/src/lib/components/sounds/sound-summary";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import { useServices } from "@/src/lib/contexts/services-context";
import { useWordPlayer } from "@/src/lib/hooks/audio/use-word-player";

export default function CompareRoute(): ReactNode {
  const { t } = useTranslation();
  const { catalog } = useServices();
  const { pairId } = useLocalSearchParams<{ pairId: string }>();
  const pair = catalog.pairs.find(({ id }) => id === Number(pairId));
  const utterances = pair ? PAIR_SIDES.map((side) => getComparisonUtterance(pair, side)) : [];
  const player = useWordPlayer(utterances);
  if (pair === undefined) return <Redirect href="/sounds" />;

  const sounds = pair.soundIds.map(catalog.getSound);
  return (
    <Screen
      header={<StackHeader title={t("sounds.compareTitle")} />}
      footer={<PlayFooter label={t("sounds.hearBoth")} utterances={utterances} player={player} />}
    >
      <PairComparison pair={pair} sounds={sounds} player={player} />
      <ListSection title={t("sounds.tipsTitle")}>
        {sounds.map((sound) => (
          <SoundRow key={sound.id} sound={sound} player={player} />
        ))}
      </ListSection>
    </Screen>
  );
}
