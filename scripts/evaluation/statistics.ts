import type { Figure } from "@/scripts/lib/figures";
import { computeDotProduct, computeMean, computeMedian } from "@/src/lib/analysis/math";

/** Pearson's r. */
export function computeCorrelation(first: number[], second: number[]): number {
  const [a, b] = [first, second].map((values) => {
    const mean = computeMean(values);
    return values.map((value) => value - mean);
  });
  return computeDotProduct(a, b, 0) / (Math.hypot(...a) * Math.hypot(...b));
}

/** The percentage of true outcomes. No outcomes give NaN, which misses any target. */
export function createShareFigure(
  name: string,
  outcomes: boolean[],
  target?: Figure["target"],
): Figure {
  const count = outcomes.filter(Boolean).length;
  const detail = `${count} of ${outcomes.length}`;
  return { name, value: (100 * count) / outcomes.length, unit: "%", target, detail };
}

/** No values give NaN, which misses any target. */
export function createMedianFigure(
  name: string,
  values: number[],
  unit: string,
  target?: Figure["target"],
): Figure {
  const value = values.length > 0 ? computeMedian(values) : NaN;
  const detail = `mean ${computeMean(values).toFixed(1)}, n = ${values.length}`;
  return { name, value, unit, target, detail };
}
