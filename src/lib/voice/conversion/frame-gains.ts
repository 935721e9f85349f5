import { clamp, computeColumnMeans, computeMedian, computeRamp } from "@/src/lib/analysis/math";
import { isVoiced, type SourceFrame } from "./source-frames";
import { BAND_COUNT, convertCepstrumToLevels } from "./spectral-envelope";
import { interpolateVectors, applyBinomialFilter, subtractVectors } from "./vectors";
import type { VoiceProfile } from "./voice-profile";

/** Averages over about fifteen bands, which keeps the spectral tilt and removes every formant. */
const EQUALIZER_PASS_COUNT = 70;
/** Greater differences come from the microphone, and would bury or exaggerate the fricatives. */
const MAX_EQUALIZER_DB = 12;
/** A band this far below the decoded audio is missing from the recordings, as with a headset. */
const WEAK_BAND_DB = -20;
const MISSING_BAND_DB = -30;
/** A greater deviation from the equalizer would raise the decoder's noise into hiss. */
const MAX_DEVIATION_DB = 20;
/** The bands overlap, which blurs a gain curve. Adding this much of its detail compensates. */
const SHARPENING_SHARE = 0.4;

type Equalizer = {
  /** The smooth difference between the learner's average spectrum and that of the decoded audio. */
  gainsDb: number[];
  /** For each band, from 0 where the recordings lack it to 1. */
  bandWeights: number[];
};

export function fitEqualizer(frames: SourceFrame[], profile: VoiceProfile): Equalizer {
  const sourceMean = computeColumnMeans(
    frames.filter(isVoiced).map((frame) => frame.cepstrum),
    BAND_COUNT,
  );
  const differencesDb = convertCepstrumToLevels(
    subtractVectors(profile.voicedGaussian.mean, sourceMean),
  );
  const medianDb = computeMedian(differencesDb);
  return {
    gainsDb: applyBinomialFilter(differencesDb, EQUALIZER_PASS_COUNT),
    bandWeights: differencesDb.map((value) =>
      computeRamp(value - medianDb, MISSING_BAND_DB, WEAK_BAND_DB),
    ),
  };
}

/** Returns a function from a change of cepstrum to the gains that `createGainInterpolator` takes. */
export function createGainLimiter({
  gainsDb,
  bandWeights,
}: Equalizer): (change: number[]) => number[] {
  const medianDb = computeMedian(gainsDb);
  const limitedDb = gainsDb.map((gainDb) =>
    clamp(gainDb - medianDb, -MAX_EQUALIZER_DB, MAX_EQUALIZER_DB),
  );
  // The recordings say nothing about the frequencies above the last band, so those are never raised.
  const upperGainDb = Math.min(0, limitedDb[BAND_COUNT - 1]);
  return (change) => {
    const deviationsDb = subtractVectors(convertCepstrumToLevels(change), gainsDb);
    return interpolateVectors(deviationsDb, applyBinomialFilter(deviationsDb, 2), -SHARPENING_SHARE)
      .map(
        (value, band) =>
          limitedDb[band] + bandWeights[band] * clamp(value, -MAX_DEVIATION_DB, MAX_DEVIATION_DB),
      )
      .concat(upperGainDb);
  };
}
