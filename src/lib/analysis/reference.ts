import type { Sentence } from "@/src/lib/content/types";
import {
  convertPitchToContour,
  interpolateContour,
  removeShortRuns,
  smoothContour,
} from "./contour";
import { detectSpeech } from "./detect-speech";
import { extractFeatures } from "./frame-features";
import { convertSpanToRange, selectFrames, type FrameRange } from "./frames";
import { clamp, computeColumnMeans, createArray } from "./math";
import { BAND_COUNT, warpSpectra } from "./mel-spectrum";
import type { PcmAudio } from "./pcm";

const W1 = 0.85;
const W3 = 0;
const WARP_FACTORS = [W1, 1, W3].filter(Boolean);

/** What the analysis needs of a sentence's native audio. */
export type Reference = {
  sentence: Sentence;
  wordRanges: FrameRange[];
  voices: { spectra: number[][]; speechPowers: number[] }[];
  /** The level of each frame against the speech level. */
  levelsDb: number[];
  isVoiced: boolean[];
  contours: number[][];
};

export async function prepareReference(sentence: Sentence, audio: PcmAudio): Promise<Reference> {
  const features = await extractFeatures(audio);
  const speech = detectSpeech(features);
  const frameCount = features.spectra.length;
  const wordRanges = sentence.referenceProsody.words.map(convertSpanToRange).map((range) => {
    const start = clamp(range.start, 0, frameCount - 1);
    return { start, end: clamp(range.end, start + 1, frameCount) };
  });
  const contour = removeShortRuns(convertPitchToContour(speech.pitchHz));
  const others = ((sentence.referenceProsody as any).pitchContoursHz ?? [])
    .map(convertPitchToContour)
    .map((c: any) => createArray(frameCount, (frame) => c[frame / 5] ?? null));
  return {
    sentence,
    wordRanges,
    voices: WARP_FACTORS.map((factor) => {
      const spectra = warpSpectra(features.spectra, factor);
      return {
        spectra,
        speechPowers: computeColumnMeans(selectFrames(spectra, wordRanges), BAND_COUNT),
      };
    }),
    levelsDb: features.levelsDbfs.map((level) => level - speech.speechDbfs),
    isVoiced: contour.map((value) => value !== null),
    contours: [contour, ...others].map((c) => smoothContour(interpolateContour(c))),
  };
}
