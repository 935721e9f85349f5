import type { DetectedSpeech } from "./detect-speech";
import { findRuns, getOuterRange, haveOverlap, selectFrames, type FrameRange } from "./frames";
import { findMaxIndex } from "./math";
import type { PeriodicityFrame } from "./periodicity";

/** A cough or an "um" lasts up to 700 ms. A sound under 250 ms is a reduced word, not an "um". */
const MAX_DETACHED_FRAMES = 70;
const MIN_HESITATION_FRAMES = 25;
/** A syllable is loudest in its vowel. A cough's burst exceeds its voiced tail by this much. */
const MIN_BURST_EXCESS_DB = 3;

/** A syllable, even a creaky one, stays near the speech level and above the noise for a while. */
const SYLLABLE_RANGE_DB = 22;
const SYLLABLE_NOISE_MARGIN_DB = 13;
const MIN_SYLLABLE_FRAMES = 4;
/** A tap or a cough peaks within this share of its length. A syllable swells. */
const MAX_IMPULSE_PEAK_SHARE = 0.25;
/** A first or last word lies within 1.5 s of the rest of the sentence. */
const MAX_DISTANCE_FRAMES = 150;

/** Returns `speechRanges` without the first one if that is a cough. */
export function removeLeadingCough(
  speechRanges: FrameRange[],
  vowelRanges: FrameRange[],
  periodicity: PeriodicityFrame[],
): FrameRange[] {
  const first = findDetachedFirstRange(speechRanges);
  const vowels = vowelRanges.filter((vowel) => first !== null && vowel.start < first.end);
  if (first === null || vowels.length === 0) return speechRanges;
  const onset = { start: first.start, end: vowels[0].start };
  const burstExcessDb =
    Math.max(...selectLevels(periodicity, [onset])) -
    Math.max(...selectLevels(periodicity, vowels));
  return burstExcessDb >= MIN_BURST_EXCESS_DB ? speechRanges.slice(1) : speechRanges;
}

/**
 * Returns the sounds that only the alignment can tell from words: a detached first sound, which may
 * be an "um", and syllables near the speech that have no stable pitch.
 */
export function findUncertainSounds(
  { speechRanges, speechDbfs, noiseDbfs }: DetectedSpeech,
  periodicity: PeriodicityFrame[],
): FrameRange[] {
  const minDbfs = Math.max(speechDbfs - SYLLABLE_RANGE_DB, noiseDbfs + SYLLABLE_NOISE_MARGIN_DB);
  const outer = getOuterRange(speechRanges);
  const isNearSpeech = ({ start, end }: FrameRange): boolean =>
    end > outer.start - MAX_DISTANCE_FRAMES && start < outer.end + MAX_DISTANCE_FRAMES;
  const overlapsSpeech = (run: FrameRange): boolean =>
    speechRanges.some((range) => haveOverlap(range, run));
  const syllables = findRuns(
    periodicity.length,
    (frame) => periodicity[frame].levelDbfs > minDbfs,
  ).filter(
    (run) =>
      isNearSpeech(run) && !overlapsSpeech(run) && isSyllable(selectLevels(periodicity, [run])),
  );
  const first = findDetachedFirstRange(speechRanges);
  return first ? [first, ...syllables] : syllables;
}

function findDetachedFirstRange(speechRanges: FrameRange[]): FrameRange | null {
  if (speechRanges.length < 2) return null;
  const frameCount = speechRanges[0].end - speechRanges[0].start;
  return frameCount >= MIN_HESITATION_FRAMES && frameCount <= MAX_DETACHED_FRAMES
    ? speechRanges[0]
    : null;
}

function isSyllable(levelsDbfs: number[]): boolean {
  const frameCount = levelsDbfs.length;
  return (
    frameCount >= MIN_SYLLABLE_FRAMES &&
    findMaxIndex(levelsDbfs) >= MAX_IMPULSE_PEAK_SHARE * frameCount
  );
}

function selectLevels(periodicity: PeriodicityFrame[], ranges: FrameRange[]): number[] {
  return selectFrames(periodicity, ranges).map((frame) => frame.levelDbfs);
}
