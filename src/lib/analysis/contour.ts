import { findRuns } from "./frames";
import { computeDotProduct, computeMedian, convertHzToSemitones, createArray } from "./math";

/** Shorter runs of voicing are tracking errors or the edges of consonants. */
const MIN_RUN_FRAMES = 4;
/** A voice glides up this high. A stretch under 100 ms that jumps there is an octave error. */
const HIGH_SEMITONES = 7;
const MIN_HIGH_RUN_FRAMES = 10;
const MAX_GLIDE_STEP_SEMITONES = 3;
/** Creak lies about an octave below the voice. Only an octave error lies further above it. */
const MIN_SEMITONES = -8;
const MAX_SEMITONES = 14;
/** 35 ms. Removes what consonants do to the pitch and keeps the accents. */
const SMOOTHING_SIGMA_FRAMES = 3.5;
const SMOOTHING_RADIUS = Math.ceil(2.5 * SMOOTHING_SIGMA_FRAMES);
const SMOOTHING_KERNEL = createArray(2 * SMOOTHING_RADIUS + 1, (tap) =>
  Math.exp(-0.5 * ((tap - SMOOTHING_RADIUS) / SMOOTHING_SIGMA_FRAMES) ** 2),
);

/** Semitones from the speaker's centre. null is unvoiced. */
export type Contour = (number | null)[];

export function computeMedianPitchHz(pitchHz: ArrayLike<number>): number {
  return computeMedian(new Float32Array(pitchHz).filter((value) => value > 0));
}

/** Centres a pitch track on its median and drops the outliers. */
export function convertPitchToContour(pitchHz: ArrayLike<number>): Contour {
  const medianHz = computeMedianPitchHz(pitchHz);
  return createArray(pitchHz.length, (frame) => {
    const semitones = convertHzToSemitones(pitchHz[frame] / medianHz);
    return semitones > MIN_SEMITONES && semitones < MAX_SEMITONES ? semitones : null;
  });
}

export function removeTrackingErrors(contour: Contour): Contour {
  const cleaned = contour.slice();
  for (const { start, end } of findRuns(contour.length, (frame) => contour[frame] !== null)) {
    if (end - start < MIN_RUN_FRAMES) cleaned.fill(null, start, end);
  }
  const isHigh = (frame: number): boolean => (contour[frame] ?? 0) > HIGH_SEMITONES;
  for (const { start, end } of findRuns(contour.length, isHigh)) {
    const step = (contour[start] ?? 0) - (contour[start - 1] ?? 0);
    if (end - start < MIN_HIGH_RUN_FRAMES && step > MAX_GLIDE_STEP_SEMITONES) {
      cleaned.fill(null, start, end);
    }
  }
  return cleaned;
}

/** Fills gaps linearly and holds the first and last value. A contour with no value becomes flat. */
export function interpolateContour(contour: Contour): number[] {
  const filled = contour.map((value) => value ?? 0);
  for (const { start, end } of findRuns(contour.length, (frame) => contour[frame] === null)) {
    const before = contour[start - 1] ?? contour[end] ?? 0;
    const after = contour[end] ?? before;
    for (let frame = start; frame < end; frame++) {
      filled[frame] = before + ((after - before) * (frame - start + 1)) / (end - start + 1);
    }
  }
  return filled;
}

/** A Gaussian moving average in which each value counts by its weight. 0 where no weight is near. */
export function smoothValues(values: number[], weights: number[] = values.map(() => 1)): number[] {
  const padding = createArray(SMOOTHING_RADIUS, () => 0);
  const paddedWeights = padding.concat(weights, padding);
  const paddedProducts = padding.concat(
    values.map((value, frame) => value * weights[frame]),
    padding,
  );
  return values.map(
    (_, frame) =>
      computeDotProduct(SMOOTHING_KERNEL, paddedProducts, frame) /
      (computeDotProduct(SMOOTHING_KERNEL, paddedWeights, frame) || 1),
  );
}
