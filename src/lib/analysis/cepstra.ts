import { selectFrames, type FrameRange } from "./frames";
import { computeColumnMeans, computeDotProduct, createArray } from "./math";
import { BAND_COUNT } from "./mel-spectrum";

const CEPSTRUM_LENGTH = 12;
const DELTA_RADIUS_FRAMES = 2;
/** Higher orders tell more of the speaker than of the sound. This order has half the weight. */
const HALF_WEIGHT_ORDER = 10;

const DCT_ROWS = createArray(CEPSTRUM_LENGTH, (order) =>
  createArray(BAND_COUNT, (band) => Math.cos((Math.PI * order * (band + 0.5)) / BAND_COUNT)),
);

/**
 * Returns one unit vector for each frame: mel cepstra and their deltas, normalized in mean and
 * variance over `speechRanges`. `floors` is added to each band's power and hides detail below it.
 */
export function computeCepstralVectors(
  spectra: number[][],
  floors: number[],
  speechRanges: FrameRange[],
): number[][] {
  const logPowers = floors.slice();
  const cepstra = spectra.map((powers) => computeCepstrum(powers, floors, logPowers));
  const vectors = cepstra.map((_, frame) => appendDeltas(cepstra, frame));
  const speechVectors = selectFrames(vectors, speechRanges);
  const means = computeColumnMeans(speechVectors, 2 * CEPSTRUM_LENGTH);
  const scales = means.map((mean, column) => {
    const weight = 1 / (1 + (column % CEPSTRUM_LENGTH) / HALF_WEIGHT_ORDER);
    return weight / (computeDeviation(speechVectors, column, mean) || 1);
  });
  for (const vector of vectors) normalizeVector(vector, means, scales);
  return vectors;
}

function computeCepstrum(powers: number[], floors: number[], logPowers: number[]): number[] {
  const log = Math.log;
  for (let band = 0; band < BAND_COUNT; band++) logPowers[band] = log(powers[band] + floors[band]);
  const cepstrum: number[] = [];
  for (let order = 0; order < CEPSTRUM_LENGTH; order++) {
    cepstrum[order] = computeDotProduct(DCT_ROWS[order], logPowers, 0);
  }
  return cepstrum;
}

function appendDeltas(cepstra: number[][], frame: number): number[] {
  const before = cepstra[Math.max(0, frame - DELTA_RADIUS_FRAMES)];
  const after = cepstra[Math.min(cepstra.length - 1, frame + DELTA_RADIUS_FRAMES)];
  const vector = cepstra[frame].concat(after);
  for (let order = 0; order < CEPSTRUM_LENGTH; order++) {
    vector[CEPSTRUM_LENGTH + order] -= before[order];
  }
  return vector;
}

function computeDeviation(rows: number[][], column: number, mean: number): number {
  const rowCount = rows.length;
  let sum = 0;
  for (let row = 0; row < rowCount; row++) {
    const difference = rows[row][column] - mean;
    sum += difference * difference;
  }
  return Math.sqrt(sum / rowCount);
}

function normalizeVector(vector: number[], means: number[], scales: number[]): void {
  const length = vector.length;
  for (let index = 0; index < length; index++) {
    vector[index] = (vector[index] - means[index]) * scales[index];
  }
  const norm = Math.sqrt(computeDotProduct(vector, vector, 0)) || 1;
  for (let index = 0; index < length; index++) vector[index] /= norm;
}
