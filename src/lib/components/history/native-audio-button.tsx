import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
import { AUDIO_SOURCE_STYLES } from "@/src/lib/components/playback/audio-sources";
import { PlaybackFailureNotice } from "@/src/lib/components/playback/playback-failure-notice";
import type { Sentence } from "@/src/lib/content/types";
import { useServices } from "@/src/lib/contexts/services-context";
import { usePlayback } from "@/src/lib/hooks/audio/use-playback";
import type { Utterance } from "@/src/lib/voice/synth";

/** Generates the audio only when pressed, so that browsing earlier days does not run the model. */
export function NativeAudioButton({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const { audioLibrary } = useServices();
  const { playingPath, failedPath, playFile, togglePlayback } = usePlayback();
  const utterance: Utterance = { kind: "sentence", sentence };
  const generation = useMutation({
    mutationFn: () => audioLibrary.getClip(utterance),
    onSuccess: (clip) => void playFile(clip.path),
  });
  const isPlaying = audioLibrary.peekClip(utterance)?.path === playingPath;

  function toggleAudio(): void {
    const clip = audioLibrary.peekClip(utterance);
    if (clip) togglePlayback(clip.path);
    else generation.mutate();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isPlaying ? "stop" : AUDIO_SOURCE_STYLES.native.icon}
        label={t(isPlaying ? "history.day.stopNative" : "history.day.playNative")}
        isBusy={generation.isPending}
        onPress={toggleAudio}
      />
      {generation.isError && <Notice tone="danger" message={t("playback.generationFailed")} />}
      {failedPath !== null && <PlaybackFailureNotice />}
    </>
  );
}
