import type { FrameFeatures } from "./frame-features";
import { FRAMES_PER_SECOND } from "./frames";
import { measureLevelRange } from "./levels";
import { hasSound } from "./measurability";
import type { InputProgress } from "./types";
import { findVowels } from "./vowels";

/** Final consonants last up to 300 ms after the last vowel. */
const MAX_CODA_FRAMES = 30;

type SpeechProgress = Pick<InputProgress, "hasSpeechStarted" | "trailingSilenceSeconds">;

/** Judges all frames so far, since the room's noise may only show after the speech has begun. */
export function measureSpeechProgress(features: FrameFeatures): SpeechProgress {
  const endFrame = hasSound(features.levelsDbfs) ? findSpeechEndFrame(features) : null;
  return {
    hasSpeechStarted: endFrame !== null,
    trailingSilenceSeconds: (features.levelsDbfs.length - (endFrame ?? 0)) / FRAMES_PER_SECOND,
  };
}

function findSpeechEndFrame({ levelsDbfs, periodicity }: FrameFeatures): number | null {
  // Each frame's strongest candidate stands in for the pitch path, which needs the whole recording.
  const { ranges, thresholdDbfs } = findVowels(
    periodicity.map(({ candidates }) => (candidates.length > 0 ? candidates[0] : null)),
    levelsDbfs,
    measureLevelRange(levelsDbfs).noiseDbfs,
  );
  if (ranges.length === 0) return null;
  const vowelEnd = ranges[ranges.length - 1].end;
  let end = vowelEnd;
  while (end < vowelEnd + MAX_CODA_FRAMES && levelsDbfs[end] > thresholdDbfs) end++;
  return end;
}
