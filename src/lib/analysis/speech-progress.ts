import { findVowelRanges } from "./detect-speech";
import type { FrameFeatures } from "./frame-features";
import { FRAMES_PER_SECOND } from "./frames";
import { measureLevelRange } from "./levels";
import type { InputProgress } from "./types";

/** The learner's vowels stand this far out of the room's noise. Background talk mostly does not. */
const VOWEL_NOISE_MARGIN_DB = 12;
/** A vowel this far below the loudest one belongs to someone else. */
const VOWEL_RANGE_DB = 20;
const MIN_VOWEL_DBFS = -60;
/** Final consonants last up to 300 ms after the last vowel. */
const MAX_CODA_FRAMES = 30;

type SpeechProgress = Pick<InputProgress, "hasSpeechStarted" | "trailingSilenceSeconds">;

/** Judges all frames so far, since the room's noise may only show after the speech has begun. */
export function measureSpeechProgress({ levelsDbfs, periodicity }: FrameFeatures): SpeechProgress {
  const vowels = findVowelRanges(periodicity.map((frame) => frame.candidates[0] ?? null)).map(
    ({ start, end }) => ({ end, levelDbfs: Math.max(...levelsDbfs.slice(start, end)) }),
  );
  const thresholdDbfs = Math.max(
    MIN_VOWEL_DBFS,
    measureLevelRange(levelsDbfs).noiseDbfs + VOWEL_NOISE_MARGIN_DB,
    ...vowels.map((vowel) => vowel.levelDbfs - VOWEL_RANGE_DB),
  );
  const lastVowel = vowels.filter((vowel) => vowel.levelDbfs > thresholdDbfs).pop();
  if (lastVowel === undefined) {
    return {
      hasSpeechStarted: false,
      trailingSilenceSeconds: levelsDbfs.length / FRAMES_PER_SECOND,
    };
  }
  let end = lastVowel.end;
  while (end < lastVowel.end + MAX_CODA_FRAMES && levelsDbfs[end] > thresholdDbfs) end++;
  return {
    hasSpeechStarted: true,
    trailingSilenceSeconds: (levelsDbfs.length - end) / FRAMES_PER_SECOND,
  };
}
