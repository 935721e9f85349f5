import type { Sentence } from "@/src/lib/content/types";
import { createAcceptedContours } from "./accepted-contours";
import { computeMedianPitchHz, convertPitchToContour, removeTrackingErrors } from "./contour";
import { detectSpeech } from "./detect-speech";
import { extractFeatures } from "./frame-features";
import { convertSpanToRange, findRuns, type FrameRange } from "./frames";
import { clamp } from "./math";
import { getDurationSeconds, type PcmAudio } from "./pcm";

/** A silence between words lies this far below the speech level and outlasts a stop closure. */
const SILENCE_DB = -30;
const MIN_SILENCE_FRAMES = 9;

/** What the analysis needs of a sentence's native audio. */
export type Reference = {
  sentence: Sentence;
  wordRanges: FrameRange[];
  /** The power in each mel band, for each frame. */
  spectra: number[][];
  medianPitchHz: number;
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

  const contour = removeTrackingErrors(convertPitchToContour(speech.pitchHz));
  return {
    sentence,
    wordRanges: trimSilences(labelledRanges, levelsDb),
    spectra: features.spectra,
    medianPitchHz: computeMedianPitchHz(speech.pitchHz),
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
