/** The power of digital silence, so that its level is finite: -120 dBFS. */
const MIN_POWER = 1e-12;

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function computeSum(values: ArrayLike<number>): number {
  const count = values.length;
  let sum = 0;
  for (let index = 0; index < count; index++) sum += values[index];
  return sum;
}

/** Returns 0 for no values. */
export function computeMean(values: ArrayLike<number>): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Interpolates between ranks. `fraction` is from 0 to 1. Returns 0 for no values. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return 0;
  const sorted = new Float64Array(values).sort();
  const rank = fraction * (sorted.length - 1);
  const lower = sorted[Math.floor(rank)];
  return lower + (sorted[Math.ceil(rank)] - lower) * (rank % 1);
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Returns semitones above 1 Hz. */
export function convertHzToSemitones(frequencyHz: number): number {
  return 12 * Math.log2(frequencyHz);
}

export function convertSemitonesToHz(semitones: number): number {
  return 2 ** (semitones / 12);
}

export function createArray<Value>(length: number, getValue: (index: number) => Value): Value[] {
  const values: Value[] = [];
  for (let index = 0; index < length; index++) values[index] = getValue(index);
  return values;
}

/** Multiplies all of `weights` with the elements of `values` from `offset` on. */
export function computeDotProduct(
  weights: ArrayLike<number>,
  values: ArrayLike<number>,
  offset: number,
): number {
  const count = weights.length;
  let sum = 0;
  for (let index = 0; index < count; index++) sum += weights[index] * values[offset + index];
  return sum;
}

/** Returns the mean of each of the first `columnCount` columns, or zeros for no rows. */
export function computeColumnMeans(rows: number[][], columnCount: number): number[] {
  const rowCount = rows.length;
  const means: number[] = [];
  for (let column = 0; column < columnCount; column++) {
    let sum = 0;
    for (let row = 0; row < rowCount; row++) sum += rows[row][column];
    means[column] = rowCount === 0 ? 0 : sum / rowCount;
  }
  return means;
}

/** Rises linearly from 0 at `zeroValue` to 1 at `oneValue`, and is constant beyond them. */
export function computeRamp(value: number, zeroValue: number, oneValue: number): number {
  return clamp((value - zeroValue) / (oneValue - zeroValue), 0, 1);
}

/** Returns the index of the first largest value. */
export function findMaxIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}
