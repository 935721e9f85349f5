import type { FrameFeatures } from "./frame-features";
import { FRAMES_PER_SECOND } from "./frames";
import { measureLevelRange } from "./levels";
import { hasSound } from "./measurability";
import type { PitchPath } from "./track-pitch";
import type { InputProgress } from "./types";
import { findStableRuns, selectVowels, type StableRun } from "./vowels";

/** Final consonants last up to 300 ms after the last vowel. */
const MAX_CODA_FRAMES = 30;

type SpeechProgress = Pick<InputProgress, "hasSpeechStarted" | "trailingSilenceSeconds">;

/**
 * Returns a function to call whenever `features` has grown. Each call judges all vowels so far
 * again, since the room's noise may only show after the speech has begun.
 */
export function createSpeechProgressMeter({
  levelsDbfs,
  periodicity,
}: FrameFeatures): () => SpeechProgress {
  // Each frame's strongest candidate stands in for the pitch path, which needs the whole recording.
  const pitchPath: PitchPath = [];
  const runs: StableRun[] = [];

  return () => {
    for (const { candidates } of periodicity.slice(pitchPath.length)) {
      pitchPath.push(candidates.length > 0 ? candidates[0] : null);
    }
    // Only the last run can have grown.
    const firstFrame = runs.pop()?.start ?? 0;
    runs.push(...findStableRuns(pitchPath, levelsDbfs, firstFrame));
    const endFrame = hasSound(levelsDbfs) ? findSpeechEndFrame(runs, levelsDbfs) : null;
    return {
      hasSpeechStarted: endFrame !== null,
      trailingSilenceSeconds: (levelsDbfs.length - (endFrame ?? 0)) / FRAMES_PER_SECOND,
    };
  };
}

function findSpeechEndFrame(runs: StableRun[], levelsDbfs: number[]): number | null {
  const { ranges, thresholdDbfs } = selectVowels(runs, measureLevelRange(levelsDbfs).noiseDbfs);
  if (ranges.length === 0) return null;
  let vowelEnd = ranges[ranges.length - 1].end;
  // The last vowel's pitch may run on into a hum.
  while (levelsDbfs[vowelEnd - 1] <= thresholdDbfs) vowelEnd--;
  let end = vowelEnd;
  while (end < vowelEnd + MAX_CODA_FRAMES && levelsDbfs[end] > thresholdDbfs) end++;
  return end;
}
