import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import { logError } from "@/src/lib/logger";
import { getUtteranceId } from "@/src/lib/voice/audio-library";
import type { Utterance } from "@/src/lib/voice/synth";

export type ClipState = {
  status: "generating" | "ready" | "failed";
  path: string | null;
  retry: () => void;
};

/** The native audio of `utterance`, generated ahead of all else when it is missing. */
export function useClip(utterance: Utterance | null): ClipState {
  const { audioLibrary } = useServices();
  const utteranceId = utterance && getUtteranceId(utterance);
  const [failedId, setFailedId] = useState<string | null>(null);
  const path = useSyncExternalStore(
    audioLibrary.subscribe,
    () => (utterance && audioLibrary.peekClip(utterance)?.path) ?? null,
  );
  const hasFailed = utteranceId !== null && utteranceId === failedId;

  const requestClip = useEffectEvent(() => {
    if (utterance === null) return;
    audioLibrary.getClip(utterance).catch((error: unknown) => {
      logError(`Generating ${utteranceId} failed`, error);
      setFailedId(utteranceId);
    });
  });

  useEffect(() => {
    if (path === null && !hasFailed) requestClip();
  }, [utteranceId, path, hasFailed]);

  const retry = (): void => setFailedId(null);
  if (path !== null) return { status: "ready", path, retry };
  return { status: hasFailed ? "failed" : "generating", path, retry };
}
