import { convertHzToSemitones } from "@/src/lib/analysis/math";
import type { FinalTone } from "@/src/lib/content/types";
import { editIntonation } from "./edit-intonation";
import { CONTOUR_VALUE_SECONDS, locatePhonemes, type SentencePlan } from "./sentence-tokens";

const MEDIAN_HZ = 200;
const WORD_COUNT = 5;
const VOICED_RANGE = { start: 10, end: 165 };

function createPlan(finalTone: FinalTone, stressedIndexes: number[]): SentencePlan {
  const words = Array.from({ length: WORD_COUNT }, (_, index) => ({
    phonemes: "nˈO",
    isStressed: stressedIndexes.includes(index),
    hasBreakAfter: false,
  }));
  const frameCounts = [8, ...Array(4 * WORD_COUNT).fill(4), 1];
  return { words, finalTone, voice: "af_sarah", frameCounts };
}

function createMonotone() {
  return new Float32Array(176).fill(MEDIAN_HZ, VOICED_RANGE.start, VOICED_RANGE.end);
}

function getVowelSemitones(f0Hz: Float32Array, plan: SentencePlan, wordIndex: number) {
  const seconds = locatePhonemes(plan)[wordIndex][1].startSeconds + 0.075;
  return convertHzToSemitones(f0Hz[Math.round(seconds / CONTOUR_VALUE_SECONDS)] / MEDIAN_HZ);
}

function getFinalSemitones(f0Hz: Float32Array) {
  return convertHzToSemitones(f0Hz[VOICED_RANGE.end - 1] / MEDIAN_HZ);
}

test("raises the stressed words and no others", () => {
  const plan = createPlan("fall", [1, 4]);
  const edited = editIntonation(createMonotone(), plan);
  const isRaised = plan.words.map((_, index) => getVowelSemitones(edited, plan, index) > 3);
  expect(isRaised).toEqual([false, true, false, false, true]);
});

test("lowers a peak on an unstressed word", () => {
  const plan = createPlan("fall", [4]);
  const f0Hz = createMonotone().fill(300, VOICED_RANGE.start, 40);
  expect(getVowelSemitones(editIntonation(f0Hz, plan), plan, 0)).toBeLessThan(2.5);
});

test("makes a question rise from a low last stressed word", () => {
  const plan = createPlan("rise", [3]);
  const edited = editIntonation(createMonotone(), plan);
  expect(getVowelSemitones(edited, plan, 3)).toBeLessThan(0);
  expect(getFinalSemitones(edited)).toBeGreaterThan(6);
});

test("removes an upturn from the end of a statement", () => {
  const f0Hz = createMonotone().fill(260, VOICED_RANGE.end - 5, VOICED_RANGE.end);
  expect(getFinalSemitones(editIntonation(f0Hz, createPlan("fall", [])))).toBeLessThan(-4);
});

test.each(["rise", "fall"] as const)("keeps unvoiced values unvoiced in a %s", (finalTone) => {
  const f0Hz = createMonotone().fill(0, 110, 130);
  const edited = editIntonation(f0Hz, createPlan(finalTone, [3]));
  expect(Array.from(edited, Math.sign)).toEqual(Array.from(f0Hz, Math.sign));
});
