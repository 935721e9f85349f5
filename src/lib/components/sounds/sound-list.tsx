import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListSection } from "@/src/lib/components/list-section";
import { SegmentedControl } from "@/src/lib/components/segmented-control";
import { useServices } from "@/src/lib/contexts/services-context";
import type { WordPlayer } from "@/src/lib/hooks/audio/use-word-player";
import { SoundRow } from "./sound-summary";

const FILTERS = ["all", "absentInKorean"] as const;
const CATEGORIES = ["vowel", "consonant"] as const;

export function SoundList({ player }: { player: WordPlayer }): ReactNode {
  const { t } = useTranslation();
  const { catalog } = useServices();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const sounds = catalog.sounds.filter((sound) => filter === "all" || sound.isAbsentInKorean);
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t("sounds.filterLabel")}
        options={FILTERS.map((value) => ({ value, label: t(`sounds.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {CATEGORIES.map((category) => (
        <ListSection key={category} title={t(`sounds.categories.${category}`)}>
          {sounds
            .filter((sound) => sound.category === category)
            .map((sound) => (
              <SoundRow key={sound.id} sound={sound} player={player} />
            ))}
        </ListSection>
      ))}
    </>
  );
}
