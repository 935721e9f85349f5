import { computeMean, computeRamp, convertPowerToDb, createArray } from "@/src/lib/analysis/math";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import { mapTimeSliced } from "./map-time-sliced";
import { FRAME_SECONDS, type ShortTimeTransform, type Spectrum } from "./short-time-transform";
import { BAND_CENTRES_HZ, convertLevelsToCepstrum, measureBandPowers } from "./spectral-envelope";
import { applyBinomialFilter } from "./vectors";

/** Voicing shows below this frequency. The decoder's F0 alone runs on through most consonants. */
const VOICING_BAND_HZ = 500;
const VOICING_BAND_COUNT = BAND_CENTRES_HZ.findIndex((bandHz) => bandHz > VOICING_BAND_HZ);
/** Distances below the loudest frame: for voicing, and for the fade from sound to silence. */
const VOICED_RANGE_DB = 34;
const AUDIBLE_RANGE_DB = 48;
const SILENT_RANGE_DB = 63;
/** The transitions into and out of a word hold cues to its first and last consonant. */
const SPAN_MARGIN_SECONDS = 0.03;

/** One frame of the decoded audio. The weights are from 0 to 1 and change gradually. */
export type SourceFrame = {
  spectrum: Spectrum;
  /** As in the profile, the level is relative to the mean of the voiced frames. */
  cepstrum: number[];
  voicedWeight: number;
  audibleWeight: number;
  pairWordWeight: number;
};

export type SourceContext = {
  /** One value for each frame; 0 is unvoiced. */
  pitchHz: Float32Array;
  medianPitchHz: number;
  pairWordSpans: TimeSpan[];
};

export async function analyzeSourceFrames(
  transform: ShortTimeTransform,
  { pitchHz, medianPitchHz, pairWordSpans }: SourceContext,
  signal?: AbortSignal,
): Promise<SourceFrame[]> {
  const measurements = await mapTimeSliced(
    createArray(transform.frameCount, (frame) => pitchHz[frame] || medianPitchHz),
    (framePitchHz, frame) => {
      const spectrum = transform.computeSpectrum(frame);
      const powers = measureBandPowers(spectrum, transform.binHz, framePitchHz);
      return {
        spectrum,
        cepstrum: convertLevelsToCepstrum(powers.map(convertPowerToDb)),
        levelDb: convertPowerToDb(computeMean(powers)),
        voicingDb: convertPowerToDb(computeMean(powers.slice(0, VOICING_BAND_COUNT))),
      };
    },
    signal,
  );

  const peakDb = Math.max(...measurements.map(({ levelDb }) => levelDb));
  const minVoicingDb =
    Math.max(...measurements.map(({ voicingDb }) => voicingDb)) - VOICED_RANGE_DB;
  const voicedFlags = measurements.map(
    ({ voicingDb }, frame) => pitchHz[frame] > 0 && voicingDb > minVoicingDb,
  );
  const pairWordFlags = measurements.map((_, frame) =>
    isNearAnySpan(frame * FRAME_SECONDS, pairWordSpans),
  );
  const meanLevel = computeMean(
    measurements.filter((_, frame) => voicedFlags[frame]).map(({ cepstrum }) => cepstrum[0]),
  );
  for (const { cepstrum } of measurements) cepstrum[0] -= meanLevel;
  const voicedWeights = applyBinomialFilter(voicedFlags.map(Number), 1);
  const pairWordWeights = applyBinomialFilter(pairWordFlags.map(Number), 1);

  return measurements.map(({ spectrum, cepstrum, levelDb }, frame) => ({
    spectrum,
    cepstrum,
    voicedWeight: voicedWeights[frame],
    audibleWeight: computeRamp(peakDb - levelDb, SILENT_RANGE_DB, AUDIBLE_RANGE_DB),
    pairWordWeight: pairWordWeights[frame],
  }));
}

export function isVoiced(frame: SourceFrame): boolean {
  return frame.voicedWeight > 0.5;
}

function isNearAnySpan(seconds: number, spans: TimeSpan[]): boolean {
  return spans.some(
    (span) =>
      seconds >= span.startSeconds - SPAN_MARGIN_SECONDS &&
      seconds <= span.endSeconds + SPAN_MARGIN_SECONDS,
  );
}
