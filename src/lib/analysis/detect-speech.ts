import { removeLeadingCough } from "./detached-sounds";
import type { FrameFeatures } from "./frame-features";
import { findRuns, haveOverlap, mergeRanges, selectFrames, type FrameRange } from "./frames";
import { averageLevels, measureLevelRange } from "./levels";
import { convertPitchPathToHz, findPitchPath } from "./track-pitch";
import { findStableRuns, selectVowels, type Vowels } from "./vowels";

/** Consonants are the active frames within 200 ms of a vowel. */
const CONSONANT_REACH_FRAMES = 20;
/** Gaps of up to 300 ms inside speech count as speech. */
const MAX_GAP_FRAMES = 30;
/** An active frame stands out of the noise and lies within speech's own dynamic range. */
const ACTIVE_NOISE_MARGIN_DB = 6;
const ACTIVE_RANGE_DB = 40;

export type DetectedSpeech = {
  /** One value for each frame; 0 is unvoiced. */
  pitchHz: Float32Array;
  /** Runs of stable pitch. */
  vowelRanges: FrameRange[];
  /** The vowels with their consonants. Empty if there is no voice. */
  speechRanges: FrameRange[];
  /** Every sound above the noise, whether or not it is speech. */
  activeRanges: FrameRange[];
  /** The RMS level over `speechRanges`. */
  speechDbfs: number;
  noiseDbfs: number;
  peakDbfs: number;
};

export function detectSpeech({ levelsDbfs, periodicity }: FrameFeatures): DetectedSpeech {
  const { noiseDbfs, peakDbfs } = measureLevelRange(levelsDbfs);
  const activeDbfs = Math.max(noiseDbfs + ACTIVE_NOISE_MARGIN_DB, peakDbfs - ACTIVE_RANGE_DB);
  const pitchPath = findPitchPath(periodicity);
  const vowels = selectVowels(findStableRuns(pitchPath, levelsDbfs), noiseDbfs);
  const speechRanges = removeLeadingCough(
    findSpeechRanges(levelsDbfs, vowels, activeDbfs, peakDbfs),
    vowels.ranges,
    periodicity,
  );
  return {
    pitchHz: convertPitchPathToHz(pitchPath),
    vowelRanges: vowels.ranges,
    speechRanges,
    activeRanges: findRuns(levelsDbfs.length, (frame) => levelsDbfs[frame] > activeDbfs),
    speechDbfs: averageLevels(selectFrames(levelsDbfs, speechRanges)),
    noiseDbfs,
    peakDbfs,
  };
}

function findSpeechRanges(
  levelsDbfs: number[],
  vowels: Vowels,
  activeDbfs: number,
  peakDbfs: number,
): FrameRange[] {
  const isNearVowel = new Uint8Array(levelsDbfs.length);
  for (const { start, end } of [...vowels.ranges, ...vowels.reducedRanges]) {
    isNearVowel.fill(1, Math.max(0, start - CONSONANT_REACH_FRAMES), end + CONSONANT_REACH_FRAMES);
  }
  // Creak has no stable pitch, so a loud sound that continues a vowel counts in full.
  const loudDbfs = (peakDbfs + activeDbfs) / 2;
  for (const run of findRuns(levelsDbfs.length, (frame) => levelsDbfs[frame] > loudDbfs)) {
    const hasVowel = vowels.ranges.some((vowel) => haveOverlap(vowel, run));
    if (hasVowel) isNearVowel.fill(1, run.start, run.end);
  }
  const isSpeech = (frame: number): boolean =>
    isNearVowel[frame] === 1 && levelsDbfs[frame] > activeDbfs;
  return mergeRanges(findRuns(levelsDbfs.length, isSpeech), MAX_GAP_FRAMES);
}
