import { convertSpanToRange } from "@/src/lib/analysis/frames";
import { computeMean, computeMedian, computeQuantile } from "@/src/lib/analysis/math";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import type { Sentence } from "@/src/lib/content/types";

type Contours = SentenceMeasurement["contours"];
type Contour = Contours["learner"];

/** The final tone is the pitch of the last 100 ms of voice against the 400 ms before them. */
const FINAL_FRAME_COUNT = 10;
const PRE_FINAL_FRAME_COUNT = 40;
/** Above the median, so that a falling accent after low words does not count as a rise. */
const PRE_FINAL_QUANTILE = 0.75;
/** Listeners hear a final movement of about this size as a rise. */
const MIN_RISE_SEMITONES = 1.5;
/** Smaller differences from the native contour are within the variation of one speaker. */
const MIN_FINAL_TONE_ERROR_SEMITONES = 3;
const MIN_STRESS_DEFICIT_SEMITONES = 2;

/** The learner's pitch range divided by the reference's. 1 if the reference is flat. */
export function computePitchRangeRatio({ learner, reference }: Contours): number {
  const referenceRange = computePitchRange(reference);
  return referenceRange > 0 ? computePitchRange(learner) / referenceRange : 1;
}

export function hasWrongFinalTone(contours: Contours, { finalTone }: Sentence): boolean {
  const rise = computeFinalRise(contours.learner);
  const error = rise - computeFinalRise(contours.reference);
  return finalTone === "rise"
    ? rise < MIN_RISE_SEMITONES && error < -MIN_FINAL_TONE_ERROR_SEMITONES
    : rise > MIN_RISE_SEMITONES && error > MIN_FINAL_TONE_ERROR_SEMITONES;
}

/** Returns the stressed word whose pitch peak the learner misses by most, or null. */
export function findUnstressedWord(contours: Contours, sentence: Sentence): number | null {
  const deficits = sentence.referenceProsody.words.map((span, wordIndex) => {
    const referencePeak = Math.max(...selectVoicedValues(contours.reference, span));
    const learnerValues = selectVoicedValues(contours.learner, span);
    const hasAccent = sentence.words[wordIndex].isStressed && referencePeak > 0;
    return hasAccent && learnerValues.length > 0 ? referencePeak - Math.max(...learnerValues) : 0;
  });
  const largestDeficit = Math.max(...deficits);
  return largestDeficit >= MIN_STRESS_DEFICIT_SEMITONES ? deficits.indexOf(largestDeficit) : null;
}

/** Returns the word that adds most to the squared distance between the contours. */
export function findLargestDeviationWord(contours: Contours, sentence: Sentence): number {
  const squaredErrors = contours.learner.map((value, frame) => {
    const expected = contours.reference[frame];
    return value === null || expected === null ? null : (value - expected) ** 2;
  });
  const wordErrors = sentence.referenceProsody.words.map((span) => {
    const errors = selectVoicedValues(squaredErrors, span);
    return computeMean(errors) * errors.length;
  });
  return wordErrors.indexOf(Math.max(...wordErrors));
}

function computePitchRange(contour: Contour): number {
  const values = contour.filter((value) => value !== null);
  return computeQuantile(values, 0.9) - computeQuantile(values, 0.1);
}

function computeFinalRise(contour: Contour): number {
  const values = contour.filter((value) => value !== null);
  const preFinal = values.slice(-FINAL_FRAME_COUNT - PRE_FINAL_FRAME_COUNT, -FINAL_FRAME_COUNT);
  return (
    computeMedian(values.slice(-FINAL_FRAME_COUNT)) - computeQuantile(preFinal, PRE_FINAL_QUANTILE)
  );
}

function selectVoicedValues(contour: Contour, span: TimeSpan): number[] {
  const { start, end } = convertSpanToRange(span);
  return contour.slice(start, end).filter((value) => value !== null);
}
