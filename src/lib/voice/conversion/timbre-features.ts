import { createArray } from "@/src/lib/analysis/math";
import { computeTransportMatrix, COVARIANCE_ORDER, type Gaussian } from "./gaussian-transport";

/** Lower cepstral orders depend more on the microphone, and order 0 only on the level. */
const ORDER_WEIGHTS = createArray(COVARIANCE_ORDER - 1, (index) => Math.sqrt(index + 1));

/** Groups of features, each on a scale of its own. */
export type TimbreFeatures = [logPitch: number[], mean: number[], covarianceRoot: number[]];

export async function computeTimbreFeatures(
  medianPitchHz: number,
  { mean, covariance }: Gaussian,
): Promise<TimbreFeatures> {
  const createMatrix = (getValue: (row: number, column: number) => number): number[][] =>
    ORDER_WEIGHTS.map((_, row) => ORDER_WEIGHTS.map((_, column) => getValue(row, column)));
  // The transport from the identity matrix is the covariance's square root.
  const covarianceRoot = await computeTransportMatrix(
    createMatrix((row, column) => Number(row === column)),
    createMatrix(
      (row, column) => covariance[row + 1][column + 1] * ORDER_WEIGHTS[row] * ORDER_WEIGHTS[column],
    ),
  );
  return [
    [Math.log(medianPitchHz)],
    ORDER_WEIGHTS.map((weight, index) => weight * mean[index + 1]),
    covarianceRoot.flatMap((values, row) => values.slice(row)),
  ];
}
