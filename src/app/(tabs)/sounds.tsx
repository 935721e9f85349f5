import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabHeader } from "@/src/lib/components/headers";
import { Screen } from "@/src/lib/components/screen";
import { SoundList } from "@/src/lib/components/sounds/sound-list";
import { WordPlayerNotice } from "@/src/lib/components/sounds/word-player-notice";
import { useWordPlayer } from "@/src/lib/hooks/audio/use-word-player";

export default function SoundsRoute(): ReactNode {
  const { t } = useTranslation();
  const player = useWordPlayer();
  return (
    <Screen
      isTab
      header={<TabHeader title={t("common.tabs.sounds")} />}
      footer={player.failure && <WordPlayerNotice failure={player.failure} />}
    >
      <SoundList player={player} />
    </Screen>
  );
}
