import { listWordRepairs } from "./repairs";

test("tries the model's own rendering of a consonant contrast first", () => {
  expect(listWordRepairs("θˈɪn", "sˈɪn").slice(0, 2)).toEqual([
    undefined,
    { blend: { phonemes: "sˈɪn", weight: -0.5 } },
  ]);
});

test("lengthens the long vowel of a length contrast and shortens the short one", () => {
  expect(listWordRepairs("sˈit", "sˈɪt")[0]).toEqual({ vowelFrameOffset: 1 });
  expect(listWordRepairs("sˈɪt", "sˈit")[0]).toEqual({ vowelFrameOffset: -1 });
});

test("never blends words of different lengths", () => {
  expect(listWordRepairs("ʧˈiz", "ʧˈizi")).toEqual([undefined]);
});

test("lengthens the vowel before the voiced consonant of a final voicing contrast", () => {
  expect(listWordRepairs("bˈæɡ", "bˈæk")[0]).toEqual({ vowelFrameOffset: 3 });
  expect(listWordRepairs("bˈæk", "bˈæɡ")[0]).toBeUndefined();
});
