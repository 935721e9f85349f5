import type { Sentence } from "@/src/lib/content/types";
import { createAcceptedContours } from "./accepted-contours";
import { convertPitchToContour, removeShortRuns } from "./contour";
import { detectSpeech } from "./detect-speech";
import { extractFeatures } from "./frame-features";
import { convertSpanToRange, findRuns, selectFrames, type FrameRange } from "./frames";
import { clamp, computeColumnMeans } from "./math";
import { BAND_COUNT, warpSpectra } from "./mel-spectrum";
import { getDurationSeconds, type PcmAudio } from "./pcm";
import { runTimeSlicedLoop } from "./time-slicing";

/**
 * The native voice is a woman's. These warps give it the formants of a man or a child, and each is
 * tried for learners whose median pitch lies in its range.
 */
const VOCAL_TRACT_WARPS = [
  { factor: 1, minPitchHz: 0, maxPitchHz: Infinity },
  { factor: 0.88, minPitchHz: 0, maxPitchHz: 200 },
  { factor: 1.12, minPitchHz: 200, maxPitchHz: Infinity },
];

/** This far below the speech level, and for longer than a stop closure, the voice is between words. */
const SILENCE_DB = -30;
const MIN_SILENCE_FRAMES = 9;

type VocalTract = (typeof VOCAL_TRACT_WARPS)[number] & {
  spectra: number[][];
  /** The mean power of each mel band over the words. */
  meanPowers: number[];
};

/** What the analysis needs of a sentence's native audio. */
export type Reference = {
  sentence: Sentence;
  wordRanges: FrameRange[];
  vocalTracts: VocalTract[];
  /** The level of each frame, relative to the speech level. */
  levelsDb: number[];
  isVoiced: boolean[];
  /** The accepted melodies, in semitones for each frame. */
  contours: number[][];
};

/** Yields to the UI while it runs. Rejects if `audio` cannot be the reading of `sentence`. */
export async function prepareReference(sentence: Sentence, audio: PcmAudio): Promise<Reference> {
  const features = await extractFeatures(audio);
  const speech = detectSpeech(features);
  const levelsDb = features.levelsDbfs.map((level) => level - speech.speechDbfs);
  const labelledRanges = sentence.referenceProsody.words.map(convertSpanToRange);
  if (
    speech.speechRanges.length === 0 ||
    labelledRanges.some(({ start }) => start >= levelsDb.length)
  ) {
    throw new Error(
      `The reference audio (${getDurationSeconds(audio)} s) does not hold the words of sentence ${sentence.id}.`,
    );
  }

  const wordRanges = trimSilences(labelledRanges, levelsDb);
  const vocalTracts: VocalTract[] = [];
  await runTimeSlicedLoop(VOCAL_TRACT_WARPS.length, (index) => {
    const spectra = warpSpectra(features.spectra, VOCAL_TRACT_WARPS[index].factor);
    const meanPowers = computeColumnMeans(selectFrames(spectra, wordRanges), BAND_COUNT);
    vocalTracts.push({ ...VOCAL_TRACT_WARPS[index], spectra, meanPowers });
  });
  const contour = removeShortRuns(convertPitchToContour(speech.pitchHz));
  return {
    sentence,
    wordRanges,
    vocalTracts,
    levelsDb,
    isVoiced: contour.map((semitones) => semitones !== null),
    contours: await createAcceptedContours(contour, sentence.referenceProsody),
  };
}

/**
 * The model leaves short silences between some words. As part of a word, such a silence would
 * attract the learner's pause to the wrong side of it.
 */
function trimSilences(wordRanges: FrameRange[], levelsDb: number[]): FrameRange[] {
  const silences = findRuns(levelsDb.length, (frame) => levelsDb[frame] < SILENCE_DB);
  const findSilence = (frame: number): FrameRange | undefined =>
    silences.find(
      ({ start, end }) => end - start >= MIN_SILENCE_FRAMES && start <= frame && frame < end,
    );
  return wordRanges.map((word) => {
    const wordEnd = clamp(word.end, word.start + 1, levelsDb.length);
    const start = findSilence(word.start)?.end ?? word.start;
    const end = findSilence(wordEnd - 1)?.start ?? wordEnd;
    return start < end ? { start, end } : { start: word.start, end: wordEnd };
  });
}
