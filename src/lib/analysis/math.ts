/** The power of digital silence, so that its level is finite: -120 dBFS. */
const MIN_POWER = 1e-12;

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

/** Returns 0 for no values. */
export function computeMean(values: ArrayLike<number>): number {
  const count = values.length;
  let sum = 0;
  for (let index = 0; index < count; index++) sum += values[index];
  return count === 0 ? 0 : sum / count;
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
