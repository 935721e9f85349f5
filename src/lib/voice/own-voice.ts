import { createStore, type StoreApi } from "zustand/vanilla";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { yieldToUi } from "@/src/lib/analysis/time-slicing";
import { encodeWav } from "@/src/lib/analysis/wav";
import type { Sentence } from "@/src/lib/content/types";
import type { Storage } from "@/src/lib/data/storage";
import type { Clock, DateKey } from "@/src/lib/device/clock";
import type { FileStore } from "@/src/lib/device/file-store";
import { logError, logRejection } from "@/src/lib/logger";
import type { Statistics } from "@/src/lib/statistics/statistics";
import { getRecordingIds, getSpeechSeconds } from "./conversion/voice-profile";
import type { GenerationQueue, JobPriority } from "./generation-queue";
import { createProfileManager } from "./profile-manager";
import type { Synth } from "./synth";

export type Rendition =
  | { status: "no_profile" }
  /** `progress` is from 0 to 1. */
  | { status: "preparing"; progress: number }
  | { status: "ready"; path: string }
  | { status: "failed" };

/** By sentence id. A sentence has no entry until `prepareRendition` has determined its state. */
type Renditions = Partial<Record<number, Rendition>>;

export interface OwnVoice {
  store: StoreApi<Renditions>;
  /** Feeds the profile in the background. The session is a saved, measured, complete reading. */
  addRecording(sessionId: string, audio: PcmAudio): void;
  /** Idempotent, and retries a failure. Without a profile, it takes effect once one exists. */
  prepareRendition(sentence: Sentence, priority: JobPriority): void;
  /** The duration of the speech in the profile, or null without a profile. */
  getProfileSeconds(): Promise<number | null>;
  /** Deletes the profile and its renditions. Only later recordings feed the next one. */
  resetProfile(): Promise<void>;
}

type Dependencies = {
  /** Changes with the model and the content. */
  audioVersion: string;
  clock: Clock;
  files: FileStore;
  generationQueue: GenerationQueue;
  statistics: Pick<Statistics, "trackFailure">;
  storage: Storage;
  synth: Pick<Synth, "convertSentence">;
};

/** A deletion or reset starts a new revision, and requests of earlier ones are obsolete. */
type RenditionRequest = { sentence: Sentence; cacheKey: string; revision: number };

export function createOwnVoice(dependencies: Dependencies): OwnVoice {
  const { audioVersion, clock, generationQueue, statistics, storage, synth } = dependencies;
  const profiles = createProfileManager(dependencies);
  const store = createStore<Renditions>(() => ({}));
  let latestRequest: { sentence: Sentence; dateKey: DateKey } | null = null;
  let revision = 0;

  function setRendition(request: RenditionRequest, rendition: Rendition): void {
    if (request.revision === revision) store.setState({ [request.sentence.id]: rendition });
  }

  function clearRenditions(status: Rendition["status"]): void {
    const entries = Object.entries(store.getState());
    const keptEntries = entries.filter(([, rendition]) => rendition?.status !== status);
    store.setState(Object.fromEntries(keptEntries), true);
  }

  async function findCachedPath({ cacheKey }: RenditionRequest): Promise<string | null> {
    await storage.audioCache.keepEntriesUntil([cacheKey], clock.getDateKey());
    return (await storage.audioCache.getEntry(cacheKey))?.path ?? null;
  }

  /** Resolves to the file's path, or to null when the profile has been deleted. */
  async function generateRendition(
    request: RenditionRequest,
    signal: AbortSignal,
  ): Promise<string | null> {
    // The profile may have improved while the job was queued.
    const profile = await profiles.loadProfile();
    if (profile === null || request.revision !== revision) return null;
    const audio = await synth.convertSentence(request.sentence, profile, {
      signal,
      onProgress: (progress) => setRendition(request, { status: "preparing", progress }),
    });
    await yieldToUi();
    const entry = await storage.audioCache.saveRendition(
      { key: request.cacheKey, dateKey: clock.getDateKey(), wavBytes: encodeWav(audio) },
      { pairId: request.sentence.pairId, sourceSessionIds: getRecordingIds(profile) },
    );
    return entry?.path ?? null;
  }

  async function resolveRendition(
    request: RenditionRequest,
    priority: JobPriority,
  ): Promise<Rendition> {
    let path = await findCachedPath(request);
    if (path === null && (await profiles.loadProfile()) !== null) {
      if (store.getState()[request.sentence.id]?.status !== "preparing") {
        setRendition(request, { status: "preparing", progress: 0 });
      }
      path = await generationQueue.enqueueJob({
        key: `${request.cacheKey}/${request.revision}`,
        priority,
        run: async (signal) =>
          (await findCachedPath(request)) ?? generateRendition(request, signal),
      });
    }
    return path === null ? { status: "no_profile" } : { status: "ready", path };
  }

  function prepareRendition(sentence: Sentence, priority: JobPriority): void {
    const dateKey = clock.getDateKey();
    // The files of an earlier date expire from the cache.
    if (latestRequest?.dateKey !== dateKey) clearRenditions("ready");
    latestRequest = { sentence, dateKey };
    const cacheKey = `${audioVersion}/rendition/${sentence.id}`;
    const request = { sentence, cacheKey, revision };
    resolveRendition(request, priority).then(
      (rendition) => setRendition(request, rendition),
      (error: unknown) => {
        if (request.revision !== revision) return;
        // Requests that shared one job report its failure once.
        if (store.getState()[sentence.id]?.status === "failed") return;
        logError(`Voice conversion failed for sentence ${sentence.id}`, error);
        statistics.trackFailure("conversion_failed");
        setRendition(request, { status: "failed" });
      },
    );
  }

  function repeatLatestRequest(): void {
    if (latestRequest?.dateKey === clock.getDateKey())
      prepareRendition(latestRequest.sentence, "today");
  }

  function invalidateRenditions(): void {
    revision++;
    store.setState({}, true);
    repeatLatestRequest();
  }

  storage.recordings.subscribeToDeletion(() => {
    logRejection("Rebuilding the voice profile failed", profiles.loadProfile());
    invalidateRenditions();
  });

  return {
    store,
    prepareRendition,
    addRecording(sessionId, audio) {
      logRejection(
        "Updating the voice profile failed",
        profiles.addRecording({ id: sessionId, audio }),
      );
      // The Result opens before the first profile is built, and must not report that none exists.
      clearRenditions("no_profile");
      repeatLatestRequest();
    },
    async getProfileSeconds() {
      const profile = await profiles.loadProfile();
      return profile === null ? null : getSpeechSeconds(profile.recordings);
    },
    async resetProfile() {
      await storage.voiceProfile.resetProfile();
      invalidateRenditions();
    },
  };
}
