import { inverse, Matrix } from "ml-matrix";
import { computeDotProduct, computeMean, createArray } from "@/src/lib/analysis/math";
import { runTimeSlicedLoop } from "@/src/lib/analysis/time-slicing";
import { mapTimeSliced } from "./map-time-sliced";
import { BAND_COUNT } from "./spectral-envelope";
import { addScaled, multiplyByMatrix, subtractVectors } from "./vectors";

/** One sentence has too few frames to estimate the covariance of more coefficients. */
export const COVARIANCE_ORDER = 24;
/** Added to each variance, in dB squared, so that the covariance of few frames is invertible. */
const VARIANCE_FLOOR = 2;
/** Converges to 1% for the variances of speech, which span three orders of magnitude. */
const ITERATION_COUNT = 4;
/** About 2.5 s. The covariance of fewer frames lacks whole sounds, and would merge them. */
const RELIABLE_FRAME_COUNT = 200;

export type Gaussian = {
  frameCount: number;
  /** All `BAND_COUNT` cepstral coefficients. */
  mean: number[];
  /** The first `COVARIANCE_ORDER` coefficients. */
  covariance: number[][];
};

export async function fitGaussian(cepstra: number[][]): Promise<Gaussian> {
  const mean: number[] = [];
  const columns: number[][] = [];
  await runTimeSlicedLoop(BAND_COUNT, (order) => {
    columns[order] = cepstra.map((cepstrum) => cepstrum[order]);
    mean[order] = computeMean(columns[order]);
  });
  const covariance = createArray(COVARIANCE_ORDER, () => createArray(COVARIANCE_ORDER, () => 0));
  await runTimeSlicedLoop(COVARIANCE_ORDER, (row) => {
    for (let column = 0; column <= row; column++) {
      const product =
        computeDotProduct(columns[row], columns[column], 0) / Math.max(1, cepstra.length);
      covariance[row][column] = covariance[column][row] = product - mean[row] * mean[column];
    }
    covariance[row][row] += VARIANCE_FLOOR;
  });
  return { frameCount: cepstra.length, mean, covariance };
}

/** Returns the affine map that gives `sourceCepstra` the mean and covariance of `target`. */
export async function fitTransport(
  sourceCepstra: number[][],
  target: Gaussian,
): Promise<(cepstrum: number[]) => number[]> {
  if (sourceCepstra.length === 0 || target.frameCount === 0) return (cepstrum) => cepstrum;
  const source = await fitGaussian(sourceCepstra);
  const reliability = Math.min(1, target.frameCount / RELIABLE_FRAME_COUNT);
  const displacementRows = await computeTransportMatrix(source.covariance, target.covariance);
  displacementRows.forEach((row, index) => row[index]--);
  return (cepstrum) => {
    const deviation = subtractVectors(cepstrum, source.mean);
    const displacement = multiplyByMatrix(displacementRows, deviation);
    return addScaled(addScaled(target.mean, deviation, 1), displacement, reliability);
  };
}

/**
 * Returns the symmetric T with T · source · T = target: the linear map that gives data the target
 * covariance and moves it least. T is the geometric mean of `target` and the inverse of `source`.
 * The Denman-Beavers iteration finds it in short steps, where an eigendecomposition could not yield.
 */
export async function computeTransportMatrix(
  source: number[][],
  target: number[][],
): Promise<number[][]> {
  const estimates = [new Matrix(target), new Matrix(source)];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const inverses = await mapTimeSliced(estimates, (estimate) => inverse(estimate));
    // The scale centres the eigenvalues of the estimates' product on 1, to which they converge.
    const scale = (inverses[0].dot(inverses[1]) / estimates[0].dot(estimates[1])) ** 0.25;
    estimates[0].mul(scale / 2).add(inverses[1].div(2 * scale));
    estimates[1].mul(scale / 2).add(inverses[0].div(2 * scale));
  }
  return estimates[0].to2DArray();
}
