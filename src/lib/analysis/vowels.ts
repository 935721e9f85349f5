import { findRuns, type FrameRange } from "./frames";
import type { PitchPath } from "./track-pitch";

/** A vowel is a run of stable pitch: at least 50 ms, with small steps and clear periodicity. */
const MIN_VOWEL_FRAMES = 5;
const MAX_STEP_SEMITONES = 1.2;
const MIN_VOWEL_STRENGTH = 0.7;
/** The thump of a tap is periodic too, but it decays faster than this from its start. */
const MAX_DECAY_DB_PER_FRAME = 1.5;
/** The learner's vowels peak this far above the room's noise. Background talk mostly does not. */
const VOWEL_NOISE_MARGIN_DB = 12;
/** A vowel this far below the loudest one belongs to someone else. */
const VOWEL_RANGE_DB = 22;

export type Vowels = {
  ranges: FrameRange[];
  /** The level that each of these vowels exceeds. */
  thresholdDbfs: number;
};

/** Finds the vowels of the speaker who is nearest to the microphone. */
export function findVowels(pitchPath: PitchPath, levelsDbfs: number[], noiseDbfs: number): Vowels {
  const continuesPitch = (frame: number): boolean => {
    const current = pitchPath[frame];
    if (frame === 0 || !current || current.strength < MIN_VOWEL_STRENGTH) return false;
    const previous = pitchPath[frame - 1];
    return !!previous && Math.abs(current.semitones - previous.semitones) <= MAX_STEP_SEMITONES;
  };
  const runs = findRuns(pitchPath.length, continuesPitch)
    .map(({ start, end }) => ({ start: start - 1, end }))
    .filter(({ start, end }) => end - start >= MIN_VOWEL_FRAMES)
    .filter(
      ({ start, end }) =>
        levelsDbfs[start + 1] - levelsDbfs[end - 1] < MAX_DECAY_DB_PER_FRAME * (end - start - 1),
    );
  const peaksDbfs = runs.map(({ start, end }) => Math.max(...levelsDbfs.slice(start, end)));
  const thresholdDbfs = Math.max(
    noiseDbfs + VOWEL_NOISE_MARGIN_DB,
    Math.max(...peaksDbfs) - VOWEL_RANGE_DB,
  );
  return { ranges: runs.filter((_, index) => peaksDbfs[index] > thresholdDbfs), thresholdDbfs };
}
