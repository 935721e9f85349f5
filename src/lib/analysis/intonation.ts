import type { Alignment } from "./align";
import { convertPitchToContour, removeTrackingErrors, smoothValues, type Contour } from "./contour";
import { findNearestContour, type PitchSample } from "./contour-distance";
import type { DetectedSpeech } from "./detect-speech";
import type { FrameFeatures } from "./frame-features";
import { findRuns, mergeRanges } from "./frames";
import { computeRamp, createArray } from "./math";
import type { PeriodicityFrame } from "./periodicity";
import type { Reference } from "./reference";
import type { SentenceMeasurement } from "./types";

/**
 * A frame's weight rises from 0 to 1 between each pair of values. Listeners hear the melody in
 * loud, clearly periodic frames above the creak register, and noise disturbs those least.
 */
const LEVEL_RAMP_DB = { zero: -14, one: -2 };
const STRENGTH_RAMP = { zero: 0.45, one: 0.85 };
const CREAK_RAMP_SEMITONES = { zero: -7, one: -4 };
const REFERENCE_LEVEL_RAMP_DB = { zero: -35, one: 0 };
/** The end of a tune carries its meaning, so the weight grows to this factor over the sentence. */
const FINAL_WEIGHT = 2;
/** Every voiced frame keeps a trace of weight, so that the drawn contour covers it. */
const MIN_WEIGHT = 1e-3;
/** A fast learner's path skips this many reference frames inside one voiced sound. */
const MAX_SKIPPED_FRAMES = 2;

type Intonation = Pick<SentenceMeasurement, "contours"> & {
  /** Not yet clamped. */
  score: number;
};

/** 100 × (1 - normalized distance) along the alignment, against the nearest accepted contour. */
export function scoreIntonation(
  features: FrameFeatures,
  speech: DetectedSpeech,
  alignment: Alignment,
  reference: Reference,
): Intonation {
  const samples = collectPitchSamples(features, speech, alignment, reference);
  const match = findNearestContour(samples, reference.contours);
  return {
    score: 100 * (1 - match.distance),
    contours: {
      reference: match.contour.map((value, frame) =>
        reference.isVoiced[frame] ? value - match.referenceMean : null,
      ),
      learner: projectSamples(samples, match.contour.length, match.learnerMean),
    },
  };
}

function collectPitchSamples(
  { periodicity }: FrameFeatures,
  { pitchHz, speechDbfs }: DetectedSpeech,
  { referenceFrames }: Alignment,
  { levelsDb }: Reference,
): PitchSample[] {
  const wordPitchHz = pitchHz.map((value, frame) => (referenceFrames[frame] === null ? 0 : value));
  const contour = removeTrackingErrors(convertPitchToContour(wordPitchHz));
  const weights = contour.map((semitones, frame) =>
    semitones === null ? 0 : computeFrameWeight(semitones, periodicity[frame], speechDbfs),
  );
  const smoothed = smoothValues(
    contour.map((semitones) => semitones ?? 0),
    weights,
  );
  return referenceFrames.flatMap((referenceFrame, frame) => {
    if (referenceFrame === null || contour[frame] === null) return [];
    const positionWeight = 1 + ((FINAL_WEIGHT - 1) * referenceFrame) / levelsDb.length;
    const weight =
      positionWeight *
      weights[frame] *
      applyRamp(levelsDb[referenceFrame], REFERENCE_LEVEL_RAMP_DB);
    return { semitones: smoothed[frame], referenceFrame, weight: Math.max(MIN_WEIGHT, weight) };
  });
}

function computeFrameWeight(
  semitones: number,
  frame: PeriodicityFrame,
  speechDbfs: number,
): number {
  return Math.max(
    MIN_WEIGHT,
    applyRamp(frame.levelDbfs - speechDbfs, LEVEL_RAMP_DB) *
      applyRamp(frame.candidates[0].strength, STRENGTH_RAMP) *
      applyRamp(semitones, CREAK_RAMP_SEMITONES),
  );
}

function applyRamp(value: number, ramp: { zero: number; one: number }): number {
  return computeRamp(value, ramp.zero, ramp.one);
}

/** Returns the learner's contour, less `mean`, on the reference's time axis. */
function projectSamples(samples: PitchSample[], frameCount: number, mean: number): Contour {
  const sums = createArray(frameCount, () => 0);
  const weights = sums.slice();
  for (const { semitones, referenceFrame, weight } of samples) {
    sums[referenceFrame] += weight * (semitones - mean);
    weights[referenceFrame] += weight;
  }
  const smoothed = smoothValues(
    sums.map((sum, frame) => sum / (weights[frame] || 1)),
    weights,
  );
  const contour: Contour = sums.map(() => null);
  const voicedRuns = findRuns(frameCount, (frame) => weights[frame] > 0);
  for (const { start, end } of mergeRanges(voicedRuns, MAX_SKIPPED_FRAMES)) {
    for (let frame = start; frame < end; frame++) contour[frame] = smoothed[frame];
  }
  return contour;
}
