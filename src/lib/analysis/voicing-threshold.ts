import { DIGITAL_SILENCE_DBFS, type LevelRange } from "./levels";
import { computeMedian, computeRamp } from "./math";
import type { PeriodicityFrame } from "./periodicity";

/** A loud, steady frame is voiced if this share of its power is periodic. */
const BASE_THRESHOLD = 0.4;
/** The threshold rises by this much for each dB that a frame lacks. */
const THRESHOLD_PER_DB = 0.05;
/** Voiced speech lies within this distance of the recording's peak level. */
const VOICED_RANGE_DB = 22;
/**
 * A room rings on, periodically, after the voice stops. That lies this far below the recent level,
 * which decays at the given rate.
 */
const RINGING_DROP_DB = 7;
const DECAY_DB_PER_FRAME = 1;
/** Where a frame's neighbours differ by more than this, its window straddles the voice's edge. */
const STEADY_CHANGE_DB = 3;
const THRESHOLD_PER_CHANGE_DB = 0.03;
/** Hum and babble are periodic, so a frame at the noise level must exceed the noise's strength. */
const NOISE_STRENGTH_FACTOR = 2;
/** The noise has no effect on a frame this far above it. */
const NOISE_REACH_DB = 12;

/** Returns, for each frame, the strength that a pitch candidate needs to count as voice. */
export function computeVoicingThresholds(
  frames: PeriodicityFrame[],
  { noiseDbfs, peakDbfs }: LevelRange,
): number[] {
  const noiseThreshold = NOISE_STRENGTH_FACTOR * measureNoiseStrength(frames, noiseDbfs);
  // A sustained vowel has no quiet frames, so its own level must not count as the noise.
  const noiseFreeDbfs = Math.min(noiseDbfs + NOISE_REACH_DB, peakDbfs);
  let recentDbfs = -Infinity;
  return frames.map(({ levelDbfs }, frame) => {
    recentDbfs = Math.max(levelDbfs, recentDbfs - DECAY_DB_PER_FRAME);
    const minVoicedDbfs = Math.max(peakDbfs - VOICED_RANGE_DB, recentDbfs - RINGING_DROP_DB);
    const before = frames[Math.max(frame - 1, 0)];
    const after = frames[Math.min(frame + 1, frames.length - 1)];
    const changeDb = Math.abs(after.levelDbfs - before.levelDbfs);
    const noiseWeight = computeRamp(levelDbfs, noiseFreeDbfs, noiseFreeDbfs - NOISE_REACH_DB);
    const quietPenalty = Math.max(
      0,
      THRESHOLD_PER_DB * (minVoicedDbfs - levelDbfs),
      noiseWeight * (noiseThreshold - BASE_THRESHOLD),
    );
    const changePenalty = THRESHOLD_PER_CHANGE_DB * Math.max(0, changeDb - STEADY_CHANGE_DB);
    return BASE_THRESHOLD + quietPenalty + changePenalty;
  });
}

function measureNoiseStrength(frames: PeriodicityFrame[], noiseDbfs: number): number {
  return computeMedian(
    frames
      .filter(({ levelDbfs }) => levelDbfs > DIGITAL_SILENCE_DBFS && levelDbfs <= noiseDbfs)
      .map(({ candidates }) => (candidates.length > 0 ? candidates[0].strength : 0)),
  );
}
