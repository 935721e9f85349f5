import { useState } from "react";
import { useStore } from "zustand";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { AUDIO_SOURCE_STYLES } from "@/src/lib/components/playback/audio-sources";
import { useServices } from "@/src/lib/contexts/services-context";
import { findWordIndex, type WordRange } from "@/src/lib/practice/sentence-words";
import { usePlayback } from "./use-playback";

const PLAYBACK_RATES = [1, 0.75, 0.5];

export type AudioSource = keyof typeof AUDIO_SOURCE_STYLES;

/** `path` is null while the audio is unavailable. Without `words`, it always plays whole. */
type Track = { path: string | null; words: TimeSpan[] };

type Tracks = Partial<Record<AudioSource, Track>>;

/** Without an index, the sound runs from the start, or to the end, of the file. */
type Request = Partial<WordRange> & {
  source: AudioSource;
  rate: number;
  isLooping?: boolean;
  /** Replaces `firstIndex` for this one sound, to continue where another was. */
  resumeIndex?: number;
};

export type Comparison = {
  tracks: Tracks;
  selectedSource: AudioSource;
  rate: number;
  isPlaying: boolean;
  isLooping: boolean;
  hasPlayed: boolean;
  hasFailed: boolean;
  playSource: (source: AudioSource) => void;
  /** Stops the playing source. Another one continues at the same word. */
  toggleSource: (source: AudioSource) => void;
  /** Plays these words from the selected source. A running loop moves to them. */
  playWords: (range: WordRange) => void;
  /** Starts or stops alternating the native audio and the recording. */
  toggleLoop: () => void;
  cycleRate: () => void;
  stopPlayback: () => void;
};

/** Plays several renditions of the same words against each other. */
export function useComparison(tracks: Tracks): Comparison {
  const { playback } = useServices();
  const paths = Object.values(tracks).map((track) => track.path);
  const { playFile, stopPlayback, failedPath } = usePlayback(paths);
  const [lastSource, setLastSource] = useState<AudioSource | null>(null);
  const [rate, setRate] = useState(PLAYBACK_RATES[0]);
  const [activeRequest, setActiveRequest] = useState<Request | null>(null);
  const selectedSource = lastSource ?? "native";
  const isLooping = activeRequest?.isLooping ?? false;

  async function playRequest(request: Request): Promise<void> {
    const track = tracks[request.source];
    if (!track?.path) return;
    setLastSource(request.source);
    setActiveRequest(request);
    const outcome = await playFile(track.path, { ...getSpan(track, request), rate: request.rate });
    setActiveRequest((current) => (current === request ? null : current));
    if (request.isLooping && outcome === "finished") {
      const source = request.source === "native" ? "recording" : "native";
      void playRequest({ ...request, source, resumeIndex: undefined });
    }
  }

  function continueRequest(request: Request, changes: Partial<Request>): void {
    const words = tracks[request.source]?.words ?? [];
    const resumeIndex =
      findWordIndex(words, playback.store.getState().positionSeconds) ?? undefined;
    void playRequest({ ...request, ...changes, resumeIndex });
  }

  const playSource = (source: AudioSource): void => void playRequest({ source, rate });

  return {
    tracks,
    selectedSource,
    rate,
    isPlaying: activeRequest !== null,
    isLooping,
    hasPlayed: lastSource !== null,
    hasFailed: failedPath !== null,
    playSource,
    stopPlayback,
    toggleSource(source) {
      if (activeRequest === null) playSource(source);
      else if (activeRequest.source === source) stopPlayback();
      else continueRequest(activeRequest, { source, isLooping: false });
    },
    playWords: (range) => void playRequest({ ...range, source: selectedSource, rate, isLooping }),
    toggleLoop() {
      if (isLooping) stopPlayback();
      else void playRequest({ source: "native", rate, isLooping: true });
    },
    cycleRate() {
      const nextRate = PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];
      setRate(nextRate);
      if (activeRequest !== null) continueRequest(activeRequest, { rate: nextRate });
    },
  };
}

/** The word that is sounding. The caller renders again when the word changes, and no more often. */
export function usePlayingWordIndex({ tracks, selectedSource }: Comparison): number | null {
  const track = tracks[selectedSource];
  return useStore(useServices().playback.store, ({ playingPath, positionSeconds }) =>
    track?.path && track.path === playingPath ? findWordIndex(track.words, positionSeconds) : null,
  );
}

function getSpan({ words }: Track, request: Request): Partial<TimeSpan> {
  if (words.length === 0) return {};
  const { lastIndex, resumeIndex: firstIndex = request.firstIndex } = request;
  return {
    startSeconds: firstIndex === undefined ? undefined : words[firstIndex].startSeconds,
    endSeconds: lastIndex === undefined ? undefined : words[lastIndex].endSeconds,
  };
}
