import { waitFor } from "expo-router/testing-library";
import type { Pair, PairSide } from "@/src/lib/content/types";
import { listWordUtterances } from "@/src/lib/practice/listening/listening-trials";
import type { TestApp } from "./render-app";

/** Waits until a word of `pair` is playing, and tells which. */
export function getPlayedSide({ device, services }: TestApp, pair: Pair): Promise<PairSide> {
  const words = pair.voices.flatMap((_, voiceIndex) => listWordUtterances(pair, voiceIndex));
  return waitFor(() => {
    const playingPaths = device.audioOutput.getPlayingUris().map(device.files.getPath);
    const word = words.find((word) =>
      playingPaths.some((path) => path === services.audioLibrary.peekClip(word)?.path),
    );
    if (word === undefined) throw new Error(`No word of pair ${pair.id} is playing`);
    return word.side;
  });
}
