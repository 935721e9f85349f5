import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
import { PlaybackFailureNotice } from "@/src/lib/components/playback/playback-failure-notice";
import type { WordPlayerFailure } from "@/src/lib/hooks/audio/use-word-player";

export function WordPlayerNotice({ failure }: { failure: WordPlayerFailure }): ReactNode {
  const { t } = useTranslation();
  switch (failure) {
    case "model_missing":
      return (
        <Notice icon="download" message={t("sounds.modelMissing")}>
          <Button label={t("sounds.openSetup")} onPress={() => router.navigate("/setup")} />
        </Notice>
      );
    case "generation_failed":
      return <Notice tone="danger" message={t("playback.generationFailed")} />;
    case "playback_failed":
      return <PlaybackFailureNotice />;
  }
}
