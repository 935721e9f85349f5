import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/src/lib/components/list-row";
import { ListSection } from "@/src/lib/components/list-section";
import { formatPair } from "@/src/lib/content/catalog";
import { useServices } from "@/src/lib/contexts/services-context";

/** The pairs that train a sound, in course order. */
export function SoundPairs({ soundId }: { soundId: string }): ReactNode {
  const { t } = useTranslation();
  const pairs = useServices().catalog.pairs.filter((pair) => pair.soundIds.includes(soundId));
  return (
    <ListSection title={t("sounds.pairsTitle")}>
      {pairs.length === 0 && <ListRow title={t("sounds.noPairs")} color="textMuted" />}
      {pairs.map((pair) => (
        <ListRow
          key={pair.id}
          title={formatPair(pair)}
          detail={`${t("common.day", { dayNumber: pair.order })} · ${pair.words.A.meaning} / ${pair.words.B.meaning}`}
          onPress={() => router.navigate(`/compare/${pair.id}`)}
        />
      ))}
    </ListSection>
  );
}
