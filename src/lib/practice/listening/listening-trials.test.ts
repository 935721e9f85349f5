import type { Pair } from "@/src/lib/content/types";
import { planDailyTrials, planReviewTrials, preferReadyVoice } from "./listening-trials";

const createPair = (id: number) => ({ id, voices: [{}, {}, {}] }) as Pair;
const dailyPlans = Array.from({ length: 300 }, () => planDailyTrials(createPair(1)));

test("every day plays both words", () => {
  for (const trials of dailyPlans) expect(new Set(trials.map(({ side }) => side)).size).toBe(2);
});

test("the voices rotate", () => {
  expect(dailyPlans[0].map(({ voiceIndex }) => voiceIndex)).toEqual([0, 1, 2, 0, 1]);
});

test("each voice plays either word, so the voice does not reveal the answer", () => {
  const combinations = dailyPlans.flat().map(({ side, voiceIndex }) => `${side}${voiceIndex}`);
  expect(new Set(combinations).size).toBe(6);
});

test("a review asks each pair in two voices", () => {
  const trials = planReviewTrials(
    [1, 2, 3, 4, 5].map((id) => ({ pair: createPair(id), firstVoiceIndex: 2 })),
  );
  expect(new Set(trials.map(({ pair, voiceIndex }) => `${pair.id}/${voiceIndex}`)).size).toBe(10);
});

test("a trial falls back to a voice in which both words are ready", () => {
  const trial = { ...dailyPlans[0][0], voiceIndex: 2 };
  const readyTrial = preferReadyVoice(trial, {
    peekClip: (word) =>
      word.kind === "word" && (word.voiceIndex === 1 || word.side === "A") ? { path: "" } : null,
  });
  expect(readyTrial.voiceIndex).toBe(1);
});
