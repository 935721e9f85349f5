import { findRuns } from "./frames";
import { computeDotProduct, computeMedian, convertHzToSemitones, createArray } from "./math";

/** Shorter runs of voicing are tracking errors or the edges of consonants. */
const MIN_RUN_FRAMES = 4;
/** Creak lies about an octave below the voice, and an octave error as far above it. */
const MAX_DROP_SEMITONES = 8;
const MAX_RISE_SEMITONES = 13;
/** 50 ms. Removes what consonants do to the pitch and keeps the accents. */
const SMOOTHING_SIGMA_FRAMES = 5;

/** Semitones from the speaker's median, for each frame. null is unvoiced. */
export type SparseContour = (number | null)[];

export function convertPitchToContour(pitchHz: ArrayLike<number>): SparseContour {
  const values = Array.from(pitchHz);
  const medianHz = computeMedian(values.filter((value) => value > 0));
  return values.map((value) => {
    const semitones = convertHzToSemitones(value / medianHz);
    return semitones > -MAX_DROP_SEMITONES && semitones < MAX_RISE_SEMITONES ? semitones : null;
  });
}

export function removeShortRuns(contour: SparseContour): SparseContour {
  const cleaned = contour.slice();
  for (const { start, end } of findRuns(contour.length, (frame) => contour[frame] !== null)) {
    if (end - start < MIN_RUN_FRAMES) cleaned.fill(null, start, end);
  }
  return cleaned;
}

/** Fills gaps linearly and holds the first and last value. A contour with no value becomes flat. */
export function interpolateContour(contour: SparseContour): number[] {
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

/** Gaussian smoothing that holds the first and last value beyond the ends. */
export function smoothContour(values: number[], sigma = SMOOTHING_SIGMA_FRAMES): number[] {
  const radius = Math.ceil(2.5 * sigma);
  const kernel = createArray(2 * radius + 1, (tap) =>
    Math.exp(-0.5 * ((tap - radius) / sigma) ** 2),
  );
  const sum = kernel.reduce((a, b) => a + b);
  const padded = createArray(radius, () => values[0]).concat(
    values,
    createArray(radius, () => values[values.length - 1]),
  );
  return values.map((_, frame) => computeDotProduct(kernel, padded, frame) / sum);
}
