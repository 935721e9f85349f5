import { computeMean, convertDbToPower, convertPowerToDb } from "./math";

/** No microphone is this quiet. Such frames are padding, and say nothing about the room. */
export const DIGITAL_SILENCE_DBFS = -90;
/** Even fluent speech leaves this share of its frames to closures and silence. */
const NOISE_QUANTILE = 0.08;
/** A tap or a click is over within this many frames. */
const TRANSIENT_FRAME_COUNT = 10;

export type LevelRange = { noiseDbfs: number; peakDbfs: number };

/** Estimates the room's noise and the loudest sustained sound from the level of each frame. */
export function measureLevelRange(levelsDbfs: number[]): LevelRange {
  const sorted = new Float64Array(
    levelsDbfs.filter((level) => level > DIGITAL_SILENCE_DBFS),
  ).sort();
  const count = sorted.length;
  if (count === 0) return { noiseDbfs: DIGITAL_SILENCE_DBFS, peakDbfs: DIGITAL_SILENCE_DBFS };
  return {
    noiseDbfs: sorted[Math.floor(NOISE_QUANTILE * count)],
    peakDbfs: sorted[Math.max(count >> 1, count - TRANSIENT_FRAME_COUNT)],
  };
}

/** Returns the RMS level of the frames together. */
export function averageLevels(levelsDbfs: number[]): number {
  return convertPowerToDb(computeMean(levelsDbfs.map(convertDbToPower)));
}
