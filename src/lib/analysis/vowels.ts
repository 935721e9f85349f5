import { countFrames, findRuns, type FrameRange } from "./frames";
import { computeMedian } from "./math";
import type { PitchPath } from "./track-pitch";

/** A vowel is a run of stable pitch: at least 50 ms, with small steps and clear periodicity. */
const MIN_VOWEL_FRAMES = 5;
const MAX_STEP_SEMITONES = 1.2;
const MIN_VOWEL_STRENGTH = 0.7;
const MAX_DECAY_DB_PER_FRAME = 1.5;
/** The reduced vowel of a first "the" may last only 30 ms, up to 1 s before a full vowel. */
const MIN_REDUCED_VOWEL_FRAMES = 3;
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
    .filter((run) => countFrames([run]) >= MIN_REDUCED_VOWEL_FRAMES && !isThump(run, levelsDbfs))
    .map((run) => ({ ...run, peakDbfs: Math.max(...levelsDbfs.slice(run.start, run.end)) }));
  const isFull = (run: FrameRange): boolean => countFrames([run]) >= MIN_VOWEL_FRAMES;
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

/** The thump of a tap is periodic too, but it decays steadily from its start. */
function isThump({ start, end }: FrameRange, levelsDbfs: number[]): boolean {
  const drops = levelsDbfs
    .slice(start + 1, end)
    .map((level, index) => levelsDbfs[start + index] - level);
  return computeMedian(drops) > MAX_DECAY_DB_PER_FRAME;
}
