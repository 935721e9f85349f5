import { findRuns, type FrameRange } from "./frames";
import { computeMedian } from "./math";
import type { PitchPath } from "./track-pitch";

/** A vowel is a run of stable pitch: at least 50 ms, with small steps and clear periodicity. */
const MIN_VOWEL_FRAMES = 5;
const MAX_STEP_SEMITONES = 1.2;
const MIN_VOWEL_STRENGTH = 0.7;
/** The thump of a tap is periodic too, but it decays faster than this throughout. */
const MAX_DECAY_DB_PER_FRAME = 1.5;
/** The reduced vowel of a first "the" may be stable for only 20 ms, up to 1 s before a full vowel. */
const MIN_REDUCED_VOWEL_FRAMES = 2;
const REDUCED_VOWEL_REACH_FRAMES = 100;
/** The learner's vowels peak this far above the room's noise. Background talk mostly does not. */
const VOWEL_NOISE_MARGIN_DB = 12;
/** A vowel this far below the loudest one belongs to someone else. */
const VOWEL_RANGE_DB = 22;

export type Vowels = {
  ranges: FrameRange[];
  /** Too short to prove a voice, but part of the speech. */
  reducedRanges: FrameRange[];
  /** The level that each of these vowels exceeds. */
  thresholdDbfs: number;
};

export type StableRun = FrameRange & { peakDbfs: number };

/** Finds the runs of stable pitch from `firstFrame` on. They may be anyone's vowels. */
export function findStableRuns(
  pitchPath: PitchPath,
  levelsDbfs: number[],
  firstFrame = 0,
): StableRun[] {
  const isContinued = (offset: number): boolean => {
    const current = pitchPath[firstFrame + offset];
    const next = pitchPath[firstFrame + offset + 1];
    if (!current || !next || next.strength < MIN_VOWEL_STRENGTH) return false;
    return Math.abs(next.semitones - current.semitones) <= MAX_STEP_SEMITONES;
  };
  return findRuns(pitchPath.length - firstFrame - 1, isContinued)
    .map(({ start, end }) => ({ start: firstFrame + start, end: firstFrame + end + 1 }))
    .filter((run) => run.end - run.start >= MIN_REDUCED_VOWEL_FRAMES && !isThump(run, levelsDbfs))
    .map(({ start, end }) => ({ start, end, peakDbfs: Math.max(...levelsDbfs.slice(start, end)) }));
}

/** Selects the vowels of the speaker who is nearest to the microphone. */
export function selectVowels(runs: StableRun[], noiseDbfs: number): Vowels {
  const isFull = (run: FrameRange): boolean => run.end - run.start >= MIN_VOWEL_FRAMES;
  const loudestDbfs = Math.max(...runs.filter(isFull).map((run) => run.peakDbfs));
  const thresholdDbfs = Math.max(noiseDbfs + VOWEL_NOISE_MARGIN_DB, loudestDbfs - VOWEL_RANGE_DB);
  const audible = runs.filter((run) => run.peakDbfs > thresholdDbfs);
  const ranges = audible.filter(isFull);
  const reducedRanges = audible.filter(
    (run) =>
      !isFull(run) &&
      ranges.some(({ start }) => start >= run.end && start - run.end <= REDUCED_VOWEL_REACH_FRAMES),
  );
  return { ranges, reducedRanges, thresholdDbfs };
}

function isThump({ start, end }: FrameRange, levelsDbfs: number[]): boolean {
  const drops = levelsDbfs
    .slice(start + 1, end)
    .map((level, index) => levelsDbfs[start + index] - level);
  return computeMedian(drops) > MAX_DECAY_DB_PER_FRAME;
}
