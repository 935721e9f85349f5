import { clamp } from "./math";

/**
 * Speakers' pitch ranges differ, so the learner's is scaled toward the reference's within these
 * limits. Listeners forgive a wide range more readily than a narrow one.
 */
const MIN_RANGE_SCALE = 0.67;
const MAX_RANGE_SCALE = 1.1;
/**
 * The share of the distance that is taken without each contour's linear trend. Most sentences
 * fall, so without it a plain downward glide would outscore native speakers.
 */
const DETRENDED_SHARE = 0.4;
/** In squared semitones. Keeps the distance between two flat contours finite. */
const MIN_VARIANCE = 1e-6;

/** One voiced frame of the learner, and the reference frame that it is aligned with. */
export type PitchSample = { semitones: number; referenceFrame: number; weight: number };

type ContourMatch = {
  contour: number[];
  /** 0 for the same melody; 1 or more for a flat or opposite one. */
  distance: number;
  learnerMean: number;
  referenceMean: number;
};

/** `trend` is the covariance with time, where time is scaled to unit variance. */
type Moments = { mean: number; variance: number; trend: number };

/** Returns the contour nearest to `samples` along their alignment. No samples count as flat. */
export function findNearestContour(samples: PitchSample[], contours: number[][]): ContourMatch {
  const totalWeight = samples.reduce((sum, sample) => sum + sample.weight, 0);
  const weights = samples.map((sample) => sample.weight / totalWeight);
  const frames = samples.map((sample) => sample.referenceFrame);
  const semitones = samples.map((sample) => sample.semitones);
  const averageValues = (values: number[]): number =>
    values.reduce((sum, value, index) => sum + weights[index] * value, 0);
  const meanFrame = averageValues(frames);
  const frameDeviation = Math.sqrt(averageValues(frames.map((frame) => (frame - meanFrame) ** 2)));
  const times = frames.map((frame) => (frame - meanFrame) / Math.max(1, frameDeviation));

  /** Takes `values[indexes[i]]` for sample `i`. `product` is the mean product with `semitones`. */
  function measureMoments(values: number[], indexes: number[]): Moments & { product: number } {
    let mean = 0;
    let meanSquare = 0;
    let trend = 0;
    let product = 0;
    for (let index = 0; index < indexes.length; index++) {
      const value = values[indexes[index]];
      const weighted = weights[index] * value;
      mean += weighted;
      meanSquare += weighted * value;
      trend += weighted * times[index];
      product += weighted * semitones[index];
    }
    return { mean, variance: meanSquare - mean ** 2 + MIN_VARIANCE, trend, product };
  }

  const learner = measureMoments(
    semitones,
    semitones.map((_, index) => index),
  );
  return contours
    .map((contour) => {
      const reference = measureMoments(contour, frames);
      const covariance = reference.product - learner.mean * reference.mean;
      const distance = computeDistance(learner, reference, covariance);
      return { contour, distance, learnerMean: learner.mean, referenceMean: reference.mean };
    })
    .reduce((nearest, match) => (match.distance < nearest.distance ? match : nearest));
}

function computeDistance(learner: Moments, reference: Moments, covariance: number): number {
  const rangeRatio = Math.sqrt(reference.variance / learner.variance);
  const scale = clamp(rangeRatio, MIN_RANGE_SCALE, MAX_RANGE_SCALE);
  const whole = normalizeDistance(
    scale ** 2 * learner.variance,
    reference.variance,
    scale * covariance,
  );
  const detrended = normalizeDistance(
    scale ** 2 * (learner.variance - learner.trend ** 2),
    reference.variance - reference.trend ** 2,
    scale * (covariance - learner.trend * reference.trend),
  );
  return whole + DETRENDED_SHARE * (detrended - whole);
}

/**
 * Returns |u - v|² / (|u|² + |u||v| + |v|²) from |u|², |v|² and u·v: 0 for the same melody, 2/3 for
 * an unrelated one of the same range, 1 for a flat one and 4/3 for the opposite.
 */
function normalizeDistance(varianceU: number, varianceV: number, covariance: number): number {
  const totalVariance = varianceU + varianceV;
  return (totalVariance - 2 * covariance) / (totalVariance + Math.sqrt(varianceU * varianceV));
}
