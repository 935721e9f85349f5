import { clamp, convertPowerToDb } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { runTimeSlicedLoop } from "@/src/lib/analysis/time-slicing";
import { createShortTimeTransform } from "./short-time-transform";
import type { SourceFrame } from "./source-frames";
import { createGainInterpolator, measureBandPowers } from "./spectral-envelope";

/** The correction is blurred like the gains, and only about two thirds of it take effect. */
const CORRECTION_FACTOR = 1.5;
const MAX_CORRECTION_DB = 8;

/**
 * Changes the band levels of each of `frames`, which were measured in `audio`, by its `gainsDb`.
 * Bands and frames overlap, which blurs the gains, so a second pass corrects the remaining error.
 */
export async function applyGains(
  audio: PcmAudio,
  frames: SourceFrame[],
  gainsDb: number[][],
  signal?: AbortSignal,
): Promise<PcmAudio> {
  const filtered = { ...audio, samples: new Float32Array(audio.samples.length) };
  const corrected = { ...audio, samples: new Float32Array(audio.samples.length) };
  const transform = createShortTimeTransform(filtered);
  const interpolateGains = createGainInterpolator(transform.binCount, transform.binHz);

  function filterFrame(index: number): void {
    const gains = interpolateGains(gainsDb[index]);
    transform.addFilteredFrame(filtered.samples, index, frames[index].spectrum, gains);
  }

  function correctFrame(index: number): void {
    const { analysisPitchHz, bandLevelsDb } = frames[index];
    const spectrum = transform.computeSpectrum(index);
    const powers = measureBandPowers(spectrum, transform.binHz, analysisPitchHz);
    const correctionsDb = powers.map((power, band) => {
      const errorDb = bandLevelsDb[band] + gainsDb[index][band] - convertPowerToDb(power);
      return clamp(CORRECTION_FACTOR * errorDb, -MAX_CORRECTION_DB, MAX_CORRECTION_DB);
    });
    const gains = interpolateGains(correctionsDb.concat(0));
    transform.addFilteredFrame(corrected.samples, index, spectrum, gains);
  }

  await runTimeSlicedLoop(frames.length, filterFrame, signal);
  await runTimeSlicedLoop(frames.length, correctFrame, signal);
  return corrected;
}
