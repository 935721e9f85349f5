import { computeDotProduct, computeMean, createArray } from "@/src/lib/analysis/math";
import { runTimeSlicedLoop } from "@/src/lib/analysis/time-slicing";
import { BAND_COUNT } from "./spectral-envelope";
import { addScaled, multiplyByMatrix, scaleVector, subtractVectors } from "./vectors";

/** One sentence has too few frames to estimate the covariance of more coefficients. */
export const COVARIANCE_ORDER = 24;
/** Added to each variance, in dB squared, so that the covariance of few frames is invertible. */
const VARIANCE_FLOOR = 2;
/** Converges to 1% for the variances of speech, which span three orders of magnitude. */
const ITERATION_COUNT = 4;
/** 2 s. The covariance of fewer frames lacks whole sounds, and would merge them. */
const RELIABLE_FRAME_COUNT = 160;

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
  await runTimeSlicedLoop(COVARIANCE_ORDER ** 2, (index) => {
    const row = Math.floor(index / COVARIANCE_ORDER);
    const column = index % COVARIANCE_ORDER;
    if (column > row) return;
    const product =
      computeDotProduct(columns[row], columns[column], 0) / Math.max(1, cepstra.length);
    covariance[row][column] = covariance[column][row] = product - mean[row] * mean[column];
    if (row === column) covariance[row][row] += VARIANCE_FLOOR;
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
  let estimates = [target, source];
  await runTimeSlicedLoop(ITERATION_COUNT, () => {
    const inverses = estimates.map(invertMatrix);
    // The scale centres the eigenvalues of the estimates' product on 1, to which they converge.
    const scale = (computeProductTrace(inverses) / computeProductTrace(estimates)) ** 0.25;
    estimates = estimates.map((rows, index) =>
      rows.map((values, row) =>
        addScaled(scaleVector(values, scale / 2), inverses[1 - index][row], 0.5 / scale),
      ),
    );
  });
  return estimates[0];
}

function computeProductTrace([first, second]: number[][][]): number {
  return first.reduce((sum, values, row) => sum + computeDotProduct(values, second[row], 0), 0);
}

/**
 * Gauss-Jordan elimination of a positive definite matrix, which needs no pivot search. On Hermes,
 * ml-matrix takes several times as long, because it makes a method call for each element.
 */
function invertMatrix(matrix: number[][]): number[][] {
  const rows = matrix.map((values) => values.slice());
  for (let pivot = 0; pivot < rows.length; pivot++) {
    const factors = rows.map((values) => values[pivot]);
    rows.forEach((values, row) => (values[pivot] = row === pivot ? 1 : 0));
    const pivotRow = scaleVector(rows[pivot], 1 / factors[pivot]);
    factors.forEach((factor, row) => {
      rows[row] = row === pivot ? pivotRow : addScaled(rows[row], pivotRow, -factor);
    });
  }
  return rows;
}
