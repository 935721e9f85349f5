import { computeDotProduct } from "@/src/lib/analysis/math";

/** Returns `base` + `factor` · `addend`. A shorter `addend` leaves the other elements as they are. */
export function addScaled(base: number[], addend: number[], factor: number): number[] {
  const sum = base.slice();
  const count = addend.length;
  for (let index = 0; index < count; index++) sum[index] += factor * addend[index];
  return sum;
}

export function scaleVector(values: number[], factor: number): number[] {
  return addScaled(values, values, factor - 1);
}

export function subtractVectors(minuend: number[], subtrahend: number[]): number[] {
  return addScaled(minuend, subtrahend, -1);
}

/** Returns the point `fraction` of the way from `start` to `end`. */
export function interpolateVectors(start: number[], end: number[], fraction: number): number[] {
  return addScaled(start, subtractVectors(end, start), fraction);
}

/** Ignores the elements of `vector` beyond the length of a row. */
export function multiplyByMatrix(rows: number[][], vector: number[]): number[] {
  return rows.map((row) => computeDotProduct(row, vector, 0));
}

/** Applies the kernel [1, 2, 1] / 4 repeatedly, which gives a variance of `passCount` / 2. */
export function applyBinomialFilter(values: number[], passCount: number): number[] {
  const smoothed = values.slice();
  const lastIndex = values.length - 1;
  for (let pass = 0; pass < passCount; pass++) {
    let previous = smoothed[0];
    for (let index = 0; index <= lastIndex; index++) {
      const current = smoothed[index];
      smoothed[index] =
        (previous + 2 * current + (index < lastIndex ? smoothed[index + 1] : current)) / 4;
      previous = current;
    }
  }
  return smoothed;
}
