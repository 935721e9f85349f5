import {
  clamp,
  computeMedian,
  convertHzToSemitones,
  convertSemitonesToHz,
} from "@/src/lib/analysis/math";
import { isVowel, PRIMARY_STRESS } from "./alphabet";
import {
  CONTOUR_VALUE_SECONDS,
  locatePhonemes,
  type PhonemeSpan,
  type SentencePlan,
} from "./sentence-tokens";

/** The encoder's F0 slides to 0 in creak and at the edges of voicing. Below this it is unvoiced. */
const MIN_VOICED_HZ = 40;

// Levels are in semitones from the median F0 of the sentence.
/** Lower than this the voices creak, and a learner hears no pitch to imitate. */
const FLOOR_LEVEL = -5;
/** Accents get lower from the start of a sentence to its end. */
const START_ACCENT_LEVEL = 6;
const END_ACCENT_LEVEL = 3.5;
/** A stressed word stands out only if the others keep just this share of their height above 0. */
const UNSTRESSED_HEIGHT_RATIO = 0.3;
const RISE_START_LEVEL = -2;
const RISE_END_LEVEL = 7;

/** An accent peaks this long after the start of its vowel. */
const ACCENT_DELAY_SECONDS = 0.075;
/** An accent fades over this time on each side of its peak: about one syllable. */
const ACCENT_RADIUS_SECONDS = 0.2;
/** The level of a vowel is its median within this distance of the accent's peak. */
const LEVEL_RADIUS_SECONDS = 0.025;

/** NaN is unvoiced. */
type Levels = Float32Array;

/**
 * Returns `f0Hz` with an accent on each stressed word and with the sentence's final tone. The model
 * gives neither by itself: it ignores contrastive stress, and its questions do not rise.
 */
export function editIntonation(f0Hz: Float32Array, plan: SentencePlan): Float32Array {
  const medianHz = computeMedian(f0Hz.filter((value) => value > MIN_VOICED_HZ));
  let levels: Levels = f0Hz.map((value) =>
    value > MIN_VOICED_HZ ? convertHzToSemitones(value / medianHz) : NaN,
  );

  const peakIndexes = locatePhonemes(plan).map(getPeakIndex);
  const accentIndexes = peakIndexes.filter((_, wordIndex) => plan.words[wordIndex].isStressed);
  const nucleusIndex = peakIndexes[findNucleusWordIndex(plan)];
  const isRise = plan.finalTone === "rise";
  // The last stressed word of a rising question is low, and the rise starts from it.
  levels = addAccents(levels, isRise ? accentIndexes.slice(0, -1) : accentIndexes);
  levels = isRise ? addFinalRise(levels, nucleusIndex) : addFinalFall(levels, nucleusIndex);

  return levels.map((level, index) =>
    Number.isNaN(level) ? f0Hz[index] : medianHz * convertSemitonesToHz(level),
  );
}

/** The final tone starts on the last stressed word, or else on the last content word. */
export function findNucleusWordIndex({ words }: SentencePlan): number {
  const stressedIndex = words.findLastIndex((word) => word.isStressed);
  if (stressedIndex !== -1) return stressedIndex;
  const contentIndex = words.findLastIndex((word) => word.phonemes.includes(PRIMARY_STRESS));
  return contentIndex === -1 ? words.length - 1 : contentIndex;
}

export function findStressedVowel(phonemes: PhonemeSpan[]): PhonemeSpan {
  return (
    phonemes.find((phoneme) => phoneme.hasPrimaryStress) ??
    phonemes.find((phoneme) => isVowel(phoneme.symbol)) ??
    phonemes[0]
  );
}

function getPeakIndex(phonemes: PhonemeSpan[]): number {
  return countValues(findStressedVowel(phonemes).startSeconds + ACCENT_DELAY_SECONDS);
}

function addAccents(levels: Levels, peakIndexes: number[]): Levels {
  if (peakIndexes.length === 0) return levels;
  let edited: Levels = levels.map((level) => Math.min(level, level * UNSTRESSED_HEIGHT_RATIO));
  for (const peakIndex of peakIndexes) {
    const peakLevel = Math.max(
      interpolate(START_ACCENT_LEVEL, END_ACCENT_LEVEL, peakIndex / levels.length),
      measureLevel(levels, peakIndex),
    );
    const height = Math.max(0, peakLevel - measureLevel(edited, peakIndex));
    edited = edited.map((level, index) => level + height * getAccentWeight(index - peakIndex));
  }
  return edited;
}

/** Keeps the model's own fall, between the floor and a line from the nucleus down to the floor. */
function addFinalFall(levels: Levels, nucleusIndex: number): Levels {
  const peakLevel = measureLevel(levels, nucleusIndex);
  const getProgress = createTailProgress(levels, nucleusIndex);
  return levels.map((level, index) =>
    index <= nucleusIndex
      ? level
      : clamp(level, FLOOR_LEVEL, interpolate(peakLevel, FLOOR_LEVEL, getProgress(index))),
  );
}

function addFinalRise(levels: Levels, nucleusIndex: number): Levels {
  const getProgress = createTailProgress(levels, nucleusIndex);
  return levels.map((level, index) => {
    const riseLevel = interpolate(RISE_START_LEVEL, RISE_END_LEVEL, getProgress(index));
    return interpolate(level, riseLevel, getAccentWeight(Math.min(0, index - nucleusIndex)));
  });
}

/** The returned function runs from 0 at the nucleus to 1 at the last voiced value. */
function createTailProgress(levels: Levels, nucleusIndex: number): (index: number) => number {
  const endIndex = levels.findLastIndex((level) => !Number.isNaN(level));
  return (index) => clamp((index - nucleusIndex) / Math.max(1, endIndex - nucleusIndex), 0, 1);
}

function measureLevel(levels: Levels, centerIndex: number): number {
  const radius = countValues(LEVEL_RADIUS_SECONDS);
  const nearby = levels.subarray(Math.max(0, centerIndex - radius), centerIndex + radius + 1);
  return Math.max(FLOOR_LEVEL, computeMedian(nearby.filter((level) => !Number.isNaN(level))));
}

/** A raised cosine: 1 at the peak, and 0 from ACCENT_RADIUS_SECONDS on. */
function getAccentWeight(offset: number): number {
  const distance = Math.min(1, Math.abs(offset) / countValues(ACCENT_RADIUS_SECONDS));
  return (1 + Math.cos(Math.PI * distance)) / 2;
}

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

function countValues(seconds: number): number {
  return Math.round(seconds / CONTOUR_VALUE_SECONDS);
}
