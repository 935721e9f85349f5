import { createStore, type StoreApi } from "zustand/vanilla";
import { encodeWav } from "@/src/lib/analysis/wav";
import type { Storage } from "@/src/lib/data/storage";
import type { Clock } from "@/src/lib/device/clock";
import { InferenceError } from "@/src/lib/device/inference-runtime";
import { logRejection } from "@/src/lib/logger";
import type { Statistics } from "@/src/lib/statistics/statistics";
import type { ModelDownload } from "./download/model-download";
import type { GenerationQueue, JobPriority } from "./generation-queue";
import type { Synth, Utterance } from "./synth";

/** A WAV file of native audio. `path` is relative to the file store. */
export type Clip = { path: string };

/** Native audio, generated once and reused for the rest of the day. */
export interface AudioLibrary {
  getClip(utterance: Utterance, priority?: JobPriority): Promise<Clip>;
  /** Returns the clip only if it needs no generation. */
  peekClip(utterance: Utterance): Clip | null;
  /** Deletes the audio of earlier days, except that of `keptUtterances`. */
  deleteExpiredClips(keptUtterances: Utterance[]): Promise<void>;
  /** Reports each change to the result of `peekClip`. */
  subscribe: StoreApi<unknown>["subscribe"];
}

type Dependencies = {
  synth: Synth;
  storage: Storage;
  generationQueue: GenerationQueue;
  modelDownload: Pick<ModelDownload, "verifyModel">;
  statistics: Pick<Statistics, "trackFailure">;
  clock: Clock;
  /** Changes with the model and the content, so that an update never reuses older audio. */
  audioVersion: string;
};

export async function openAudioLibrary(dependencies: Dependencies): Promise<AudioLibrary> {
  const { synth, storage, generationQueue, statistics, clock, audioVersion } = dependencies;
  /** A copy of the cache table, so that a screen knows in its first frame what is ready. */
  const pathsByKey = createStore<Partial<Record<string, string>>>(() => ({}));

  function getKey(utterance: Utterance): string {
    return `${audioVersion}/${getUtteranceId(utterance)}`;
  }

  async function reloadPaths(): Promise<void> {
    const entries = await storage.audioCache.listEntries();
    pathsByKey.setState(Object.fromEntries(entries.map(({ key, path }) => [key, path])), true);
  }

  function peekClip(utterance: Utterance): Clip | null {
    const path = pathsByKey.getState()[getKey(utterance)];
    return path === undefined ? null : { path };
  }

  async function generateClip(utterance: Utterance, signal: AbortSignal): Promise<Clip> {
    const wavBytes = encodeWav(await synth.synthesizeUtterance(utterance, signal));
    const key = getKey(utterance);
    const dateKey = clock.getDateKey();
    const { path } = await storage.audioCache.saveEntry({ key, dateKey, wavBytes });
    pathsByKey.setState({ [key]: path });
    return { path };
  }

  async function getClip(utterance: Utterance, priority: JobPriority = "visible"): Promise<Clip> {
    const run = (signal: AbortSignal): Promise<Clip> => generateClip(utterance, signal);
    try {
      return (
        peekClip(utterance) ??
        (await generationQueue.enqueueJob({ key: getKey(utterance), priority, run }))
      );
    } catch (error) {
      statistics.trackFailure("synthesis_failed");
      if (error instanceof InferenceError) dependencies.modelDownload.verifyModel();
      throw error;
    }
  }

  await reloadPaths();
  // "Delete all recordings" empties the cache.
  storage.recordings.subscribeToDeletion(() =>
    logRejection("Reloading the audio cache failed", reloadPaths()),
  );

  return {
    peekClip,
    subscribe: pathsByKey.subscribe,
    getClip,
    async deleteExpiredClips(keptUtterances) {
      const todayKey = clock.getDateKey();
      await storage.audioCache.keepEntriesUntil(keptUtterances.map(getKey), todayKey);
      await storage.audioCache.deleteEntriesBefore(todayKey);
      await reloadPaths();
    },
  };
}

export function getUtteranceId(utterance: Utterance): string {
  switch (utterance.kind) {
    case "sentence":
      return `sentence/${utterance.sentence.id}`;
    case "word":
      return `word/${utterance.pair.id}${utterance.side}/${utterance.voiceIndex}`;
    case "example":
      return `example/${utterance.sound.id}`;
  }
}
