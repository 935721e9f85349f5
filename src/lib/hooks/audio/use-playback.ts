import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "@/src/lib/contexts/services-context";
import type { PlaybackOptions, PlaybackOutcome } from "@/src/lib/practice/playback/playback";

type Options = Omit<PlaybackOptions, "signal">;

export type PlaybackControls = {
  playingPath: string | null;
  /** The file that could not be played, until the next attempt. */
  failedPath: string | null;
  /** Resolves when the sound ends, and never rejects. Its identity is stable. */
  playFile: (path: string, options?: Options) => Promise<PlaybackOutcome>;
  /** Stops the file if it is playing, and plays it otherwise. */
  togglePlayback: (path: string, options?: Options) => void;
  stopPlayback: () => void;
};

/** Plays files while the screen is visible, and keeps `preloadedPaths` ready to start at once. */
export function usePlayback(preloadedPaths: (string | null | undefined)[] = []): PlaybackControls {
  const { playback, statistics } = useServices();
  const isFocused = useIsFocused();
  const playingPath = useStore(playback.store, (state) => state.playingPath);
  const [failedPath, setFailedPath] = useState<string | null>(null);
  /** Aborts this screen's latest sound. Null while the screen is hidden. */
  const controllerRef = useRef<AbortController | null>(null);
  const serializedPaths = JSON.stringify(preloadedPaths.filter(Boolean));

  // A layout effect runs before any effect that starts a sound on arrival.
  useLayoutEffect(() => {
    if (!isFocused) return;
    controllerRef.current = new AbortController();
    return () => {
      controllerRef.current?.abort();
      controllerRef.current = null;
    };
  }, [isFocused]);

  useEffect(() => {
    if (isFocused) return playback.preloadFiles(JSON.parse(serializedPaths) as string[]);
  }, [playback, isFocused, serializedPaths]);

  const playFile = useCallback(
    async (path: string, options?: Options): Promise<PlaybackOutcome> => {
      if (controllerRef.current === null) return "stopped";
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setFailedPath(null);
      const outcome = await playback.playFile(path, { ...options, signal });
      if (outcome === "failed") {
        setFailedPath(path);
        statistics.trackFailure("playback_failed");
      }
      return outcome;
    },
    [playback, statistics],
  );

  const stopPlayback = useCallback(() => controllerRef.current?.abort(), []);

  function togglePlayback(path: string, options?: Options): void {
    if (path === playingPath) stopPlayback();
    else void playFile(path, options);
  }

  return { playingPath, failedPath, playFile, togglePlayback, stopPlayback };
}
