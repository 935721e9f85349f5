import { computeDotProduct } from "@/src/lib/analysis/math";
import type { TimbreFeatures } from "./timbre-features";
import TIMBRE_MODEL from "./timbre-model.generated.json";

/** One voice alone has a norm of 1. The decoder degrades when a blend extrapolates that far. */
const MAX_WEIGHT_NORM = 0.6;

/**
 * Returns the blend of the model's voices whose features are nearest to the learner's.
 * `npm run build:timbre-model` fits the linear model that gives each voice's weight.
 */
export function blendTimbres(timbres: Float32Array[], features: TimbreFeatures): Float32Array {
  const deviations = features
    .flat()
    .map((value, index) => value - TIMBRE_MODEL.meanFeatures[index]);
  const weights = TIMBRE_MODEL.coefficients.map((row) => computeDotProduct(row, deviations, 0));
  const scale = Math.min(1, MAX_WEIGHT_NORM / Math.hypot(...weights));
  const blend = new Float32Array(timbres[0].length);
  timbres.forEach((timbre, voice) => {
    const weight = 1 / timbres.length + scale * weights[voice];
    for (let index = 0; index < blend.length; index++) blend[index] += weight * timbre[index];
  });
  return blend;
}
