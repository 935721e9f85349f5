import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { AppLifecycle } from "@/src/lib/device/app-lifecycle";
import type { AudioOutput, PlayerOptions, PlayerOutcome } from "@/src/lib/device/audio-output";
import type { FileStore } from "@/src/lib/device/file-store";
import { logError, logRejection } from "@/src/lib/logger";
import { deleteExcerpts, writeExcerpt } from "./excerpt";
import { createPlayerPool } from "./player-pool";

/** Shorter than the shortest word, so that the highlight skips none. */
export const POSITION_INTERVAL_MS = 40;

/** Keeps the position inside a span's last word, which ends exactly where the next word starts. */
const SPAN_END_MARGIN_SECONDS = 0.001;

export type PlaybackOutcome = PlayerOutcome | "failed";

export type PlaybackOptions = Partial<PlayerOptions & TimeSpan>;

type PlaybackState = { playingPath: string | null; positionSeconds: number };

/** Plays one sound at a time. Nothing plays in the background or resumes by itself. */
export type Playback = {
  store: StoreApi<PlaybackState>;
  /** Stops the previous sound. Resolves when this one ends, and never rejects. */
  playFile(path: string, options?: PlaybackOptions): Promise<PlaybackOutcome>;
  /** Keeps players ready for `paths`. Returns the function that releases them. */
  preloadFiles(paths: string[]): () => void;
  /** Silences the output for a recording. Resolves to the function that ends the suspension. */
  suspendPlayback(): Promise<() => void>;
};

type Dependencies = { audioOutput: AudioOutput; files: FileStore; appLifecycle: AppLifecycle };

export function createPlayback({ audioOutput, files, appLifecycle }: Dependencies): Playback {
  const store = createStore<PlaybackState>(() => ({ playingPath: null, positionSeconds: 0 }));
  const pool = createPlayerPool(audioOutput, files);
  const preloadRequests = new Set<string[]>();
  // No player may be released while it plays, or while the microphone uses the audio session.
  const runExclusively = pLimit(1);
  let currentController = new AbortController();
  let isAppActive = true;
  let suspensionCount = 0;

  function updatePool(): void {
    pool.setPreloadedPaths(isAppActive ? [...preloadRequests].flat() : []);
  }

  function schedulePoolUpdate(): void {
    logRejection("Preloading audio failed", runExclusively(updatePool));
  }

  async function runPlayer(
    path: string,
    options: PlayerOptions,
    mapPosition = (seconds: number): number => seconds,
  ): Promise<PlayerOutcome> {
    if (options.signal.aborted) return "stopped";
    const player = pool.getPlayer(path);
    const positionTimer = setInterval(
      () => store.setState({ positionSeconds: mapPosition(player.getPositionSeconds()) }),
      POSITION_INTERVAL_MS,
    );
    let isReusable = false;
    try {
      const outcome = await player.play(options);
      isReusable = outcome !== "interrupted";
      return outcome;
    } finally {
      clearInterval(positionTimer);
      updatePool();
      if (!isReusable) pool.releasePlayer(path);
    }
  }

  async function playSpan(path: string, options: PlayerOptions & TimeSpan): Promise<PlayerOutcome> {
    if (options.signal.aborted) return "stopped";
    try {
      const excerptPath = await writeExcerpt(files, path, options);
      return await runPlayer(excerptPath, { ...options, startSeconds: 0 }, (seconds) =>
        Math.min(options.startSeconds + seconds, options.endSeconds - SPAN_END_MARGIN_SECONDS),
      );
    } finally {
      await deleteExcerpts(files);
    }
  }

  // A kill during playback leaves the excerpt behind.
  logRejection(
    "Deleting the excerpt failed",
    runExclusively(() => deleteExcerpts(files)),
  );

  appLifecycle.subscribe((state) => {
    isAppActive = state === "active";
    if (!isAppActive) currentController.abort();
    schedulePoolUpdate();
  });

  return {
    store,

    async playFile(path, { startSeconds = 0, endSeconds, rate = 1, signal } = {}) {
      if (suspensionCount > 0 || !isAppActive || signal?.aborted) return "stopped";
      currentController.abort();
      const controller = new AbortController();
      currentController = controller;
      signal?.addEventListener("abort", () => controller.abort());
      store.setState({ playingPath: path, positionSeconds: startSeconds });
      const options = { startSeconds, rate, signal: controller.signal };
      try {
        return await runExclusively(() =>
          endSeconds === undefined
            ? runPlayer(path, options)
            : playSpan(path, { ...options, endSeconds }),
        );
      } catch (error) {
        logError("Playback failed", error);
        return "failed";
      } finally {
        if (currentController === controller) store.setState({ playingPath: null });
      }
    },

    preloadFiles(paths) {
      const request = [...paths];
      preloadRequests.add(request);
      schedulePoolUpdate();
      return () => {
        preloadRequests.delete(request);
        schedulePoolUpdate();
      };
    },

    suspendPlayback() {
      suspensionCount += 1;
      currentController.abort();
      return new Promise((onSuspended) => {
        void runExclusively(
          () =>
            new Promise<void>((releaseLock) =>
              onSuspended(() => {
                suspensionCount -= 1;
                releaseLock();
              }),
            ),
        );
      });
    },
  };
}
