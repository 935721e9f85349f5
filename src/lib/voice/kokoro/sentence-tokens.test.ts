import { getClipRange, joinPhonemes, locatePhonemes, type SentencePlan } from "./sentence-tokens";

const plan: SentencePlan = {
  words: [
    { phonemes: "nˈO", isStressed: true, hasBreakAfter: true },
    { phonemes: "ju", isStressed: false, hasBreakAfter: false },
  ],
  finalTone: "rise",
  voice: "af_sarah",
  frameCounts: [20, 2, 4, 6, 9, 2, 2, 20, 8, 1],
};

test("writes a break as a comma and a rise as a question mark", () => {
  expect(joinPhonemes(plan)).toBe("nˈO, ju?");
});

test("cuts the long silent ends from a clip", () => {
  expect(getClipRange(plan.frameCounts, 1)).toEqual({ startFrame: 12, endFrame: 56 });
});

test("keeps a clip inside the frames when its silent ends are short", () => {
  expect(getClipRange([3, 2, 4, 2, 1], 1)).toEqual({ startFrame: 0, endFrame: 11 });
});

test("gives the time of a stress mark to its vowel", () => {
  const [[consonant, vowel]] = locatePhonemes(plan);
  expect(vowel).toMatchObject({
    symbol: "O",
    hasPrimaryStress: true,
    startSeconds: consonant.endSeconds,
  });
});

test("leaves the frames of a break between its two words", () => {
  const [[, vowel], [glide]] = locatePhonemes(plan);
  expect(glide.startSeconds - vowel.endSeconds).toBeCloseTo(0.225);
});
