import type { FrameFeatures } from "./frame-features";
import { findRuns, mergeRanges, selectFrames, type FrameRange } from "./frames";
import { measureLevelRange } from "./levels";
import { computeMean, convertDbToPower, convertPowerToDb } from "./math";
import { convertPitchPathToHz, findPitchPath, type PitchPath } from "./track-pitch";

/** A vowel is a run of stable pitch: at least 50 ms, with small steps and clear periodicity. */
const MIN_VOWEL_FRAMES = 5;
const MAX_STEP_SEMITONES = 1;
const MIN_VOWEL_STRENGTH = 0.75;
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
  const isActive = (frame: number): boolean => levelsDbfs[frame] > activeDbfs;
  const pitchPath = findPitchPath(periodicity);
  const vowelRanges = findVowelRanges(pitchPath);
  const isNearVowel = new Uint8Array(levelsDbfs.length);
  for (const { start, end } of vowelRanges) {
    isNearVowel.fill(1, Math.max(0, start - CONSONANT_REACH_FRAMES), end + CONSONANT_REACH_FRAMES);
  }
  const speechRanges = mergeRanges(
    findRuns(levelsDbfs.length, (frame) => isNearVowel[frame] === 1 && isActive(frame)),
    MAX_GAP_FRAMES,
  );
  const speechPowers = selectFrames(levelsDbfs, speechRanges).map(convertDbToPower);
  return {
    pitchHz: convertPitchPathToHz(pitchPath),
    vowelRanges,
    speechRanges,
    activeRanges: findRuns(levelsDbfs.length, isActive),
    speechDbfs: convertPowerToDb(computeMean(speechPowers)),
    noiseDbfs,
    peakDbfs,
  };
}

export function findVowelRanges(pitchPath: PitchPath): FrameRange[] {
  const continuesPitch = (frame: number): boolean => {
    const previous = pitchPath[frame - 1];
    const current = pitchPath[frame];
    if (!previous || !current || current.strength < MIN_VOWEL_STRENGTH) return false;
    return Math.abs(current.semitones - previous.semitones) <= MAX_STEP_SEMITONES;
  };
  return findRuns(pitchPath.length, continuesPitch)
    .map(({ start, end }) => ({ start: start - 1, end }))
    .filter(({ start, end }) => end - start >= MIN_VOWEL_FRAMES);
}
