import type { Figure } from "@/scripts/lib/figures";
import { readKoreanClips, readNativeClips, type Clip, type Corpus } from "./corpus";
import { getLabelledStartSeconds, measureClips } from "./readings";
import { createMedianFigure, createShareFigure } from "./statistics";

const TOLERANCE_MILLISECONDS = 50;

/** Compares the start of each word with the corpus's own, mostly automatic, alignment. */
export async function evaluateWordTiming(corpus: Corpus): Promise<Figure[]> {
  const nativeErrors = await measureStartErrors(readNativeClips(corpus));
  const koreanErrors = await measureStartErrors(readKoreanClips(corpus));
  const isClose = (error: number): boolean => error <= TOLERANCE_MILLISECONDS;
  return [
    createMedianFigure("Median word start error, natives", nativeErrors, "ms", { atMost: 20 }),
    createShareFigure("Within 50 ms, natives", nativeErrors.map(isClose), { atLeast: 90 }),
    createMedianFigure("Median word start error, Koreans", koreanErrors, "ms"),
    createShareFigure("Within 50 ms, Koreans", koreanErrors.map(isClose)),
  ];
}

/** Returns absolute errors in whole milliseconds. */
async function measureStartErrors(clips: Clip[]): Promise<number[]> {
  return (await measureClips(clips)).flatMap((reading) =>
    getLabelledStartSeconds(reading).map((seconds, wordIndex) =>
      Math.round(1000 * Math.abs(reading.measurement.words[wordIndex].startSeconds - seconds)),
    ),
  );
}
