import { createButterworthFilter } from "./butterworth-filter";
import { ANALYSIS_SAMPLE_RATE, createFramer, type SampleSink } from "./frames";
import { clamp, convertHzToSemitones, convertPowerToDb, createArray } from "./math";
import { createResampler } from "./resample";

/** The first harmonics carry the pitch, and correlation at this rate costs a sixteenth. */
const SAMPLE_RATE = 4_000;
const LOWPASS_HZ = 1_300;
/** A short decimation filter is enough, since the lowpass filter removes what it lets alias. */
const DECIMATION_FILTER_RADIUS = 3;
const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 600;
/** 20 ms, the length of each of the two segments that are compared. */
const SEGMENT_LENGTH = 80;
const MIN_CORRELATION = 0.25;
const MAX_CANDIDATE_COUNT = 5;
/** Every multiple of a period correlates too, so the higher of two equal candidates must win. */
const HIGH_PITCH_BONUS_PER_SEMITONE = 0.003;

const MIN_LAG = Math.floor(SAMPLE_RATE / MAX_PITCH_HZ);
const MAX_LAG = 2 * Math.ceil(SAMPLE_RATE / MIN_PITCH_HZ / 2);

export type PitchCandidate = {
  /** Semitones above 1 Hz. */
  semitones: number;
  /** The normalized correlation at this period, less a penalty for subharmonics. At most 1. */
  strength: number;
};

export type PeriodicityFrame = {
  /** The level of the band that carries the pitch. */
  levelDbfs: number;
  /** Strongest first. */
  candidates: PitchCandidate[];
};

/** Finds pitch candidates by normalized cross-correlation. Takes samples at the analysis rate. */
export function createPeriodicityExtractor(onFrame: (frame: PeriodicityFrame) => void): SampleSink {
  const decimator = createResampler(ANALYSIS_SAMPLE_RATE, SAMPLE_RATE, DECIMATION_FILTER_RADIUS);
  const lowpass = createButterworthFilter("lowpass", LOWPASS_HZ, SAMPLE_RATE);
  const energies = createArray(SEGMENT_LENGTH + MAX_LAG + 1, () => 0);
  const correlations = createArray(MAX_LAG + 1, () => 0);

  const framer = createFramer(SAMPLE_RATE, SEGMENT_LENGTH + MAX_LAG, (samples) => {
    accumulateEnergies(samples, energies);
    computeCorrelations(samples, energies, correlations);
    const energy = energies[MAX_LAG / 2 + SEGMENT_LENGTH] - energies[MAX_LAG / 2];
    onFrame({
      levelDbfs: convertPowerToDb(energy / SEGMENT_LENGTH),
      candidates: findCandidates(correlations),
    });
  });

  return {
    appendSamples: (samples) => framer.appendSamples(lowpass(decimator.resampleChunk(samples))),
    flushSamples() {
      framer.appendSamples(lowpass(decimator.flushSamples()));
      framer.flushSamples();
    },
  };
}

/** Sets `output[i]` to the energy of the samples before index `i`. */
function accumulateEnergies(samples: Float32Array, output: number[]): void {
  const sampleCount = samples.length;
  let energy = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    output[index + 1] = energy += sample * sample;
  }
}

/** Both segments lie symmetrically around the frame's centre, so no lag is measured late. */
function computeCorrelations(samples: Float32Array, energies: number[], output: number[]): void {
  for (let lag = MIN_LAG; lag <= MAX_LAG; lag++) {
    const start = (MAX_LAG - lag) >> 1;
    const end = start + SEGMENT_LENGTH;
    let sum = 0;
    for (let index = start; index < end; index++) sum += samples[index] * samples[index + lag];
    const energyProduct =
      (energies[end] - energies[start]) * (energies[end + lag] - energies[start + lag]);
    output[lag] = energyProduct > 0 ? sum / Math.sqrt(energyProduct) : 0;
  }
}

function findCandidates(correlations: number[]): PitchCandidate[] {
  const candidates: PitchCandidate[] = [];
  for (let lag = MIN_LAG + 1; lag < MAX_LAG; lag++) {
    const value = correlations[lag];
    if (
      value > MIN_CORRELATION &&
      value > correlations[lag - 1] &&
      value >= correlations[lag + 1]
    ) {
      candidates.push(interpolatePeak(correlations, lag));
    }
  }
  return rankCandidates(candidates);
}

/** The best candidate keeps its correlation as its strength, so low voices are not penalized. */
function rankCandidates(candidates: PitchCandidate[]): PitchCandidate[] {
  const getBonus = (a: PitchCandidate, b: PitchCandidate): number =>
    HIGH_PITCH_BONUS_PER_SEMITONE * (a.semitones - b.semitones);
  const ranked = candidates
    .sort((a, b) => b.strength + getBonus(b, a) - a.strength)
    .slice(0, MAX_CANDIDATE_COUNT);
  for (const candidate of ranked) candidate.strength += getBonus(candidate, ranked[0]);
  return ranked;
}

/** Fits a cosine through three lags. A parabola would underrate the narrow peaks of high voices. */
function interpolatePeak(correlations: number[], lag: number): PitchCandidate {
  const before = correlations[lag - 1];
  const peak = correlations[lag];
  const after = correlations[lag + 1];
  const radiansPerLag = Math.acos(clamp((before + after) / (2 * peak), -0.5, 0.9999));
  const phase = Math.atan((after - before) / (2 * peak * Math.sin(radiansPerLag)));
  return {
    semitones: convertHzToSemitones(SAMPLE_RATE / (lag + phase / radiansPerLag)),
    strength: Math.min(1, peak / Math.cos(phase)),
  };
}
