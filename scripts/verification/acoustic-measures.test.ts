import { measureNuclei } from "./acoustic-measures";

function createLevels(...segments: [levelDb: number, stepCount: number][]) {
  const vowelBandDb = segments.flatMap(([levelDb, count]) => Array(count).fill(levelDb));
  return { vowelBandDb, pitchHz: vowelBandDb.map(() => 200) };
}

test("counts a vowel after a final stop as a second nucleus", () => {
  expect(measureNuclei(createLevels([-20, 20], [-70, 8], [-28, 10]))).toEqual([0.2, 0.1]);
});

test.each([
  ["short", -25, 2],
  ["weak", -45, 10],
])("does not count a %s release", (_, levelDb, stepCount) => {
  expect(measureNuclei(createLevels([-20, 20], [-70, 8], [levelDb, stepCount]))).toEqual([0.2]);
});

test("does not count aspiration", () => {
  const acoustics = createLevels([-20, 20], [-70, 8], [-28, 10]);
  acoustics.pitchHz.fill(0, 20);
  expect(measureNuclei(acoustics)).toEqual([0.2]);
});
