import { readFileSync } from "node:fs";
import { parse } from "yaml";
import { getAirflowRoute } from "./airflow";
import { CONTOURS, getLipEdges, PLACE_POSITIONS } from "./anatomy";
import { getArticulation } from "./articulations";
import { TONGUE_SHAPES } from "./tongue-shapes";

const SOUNDS: { id: string; category: string }[] = parse(
  readFileSync("content/sounds.yaml", "utf8"),
);

function getTonguePeak(soundId: string) {
  const contour = TONGUE_SHAPES[getArticulation(soundId).posture.tongue];
  const [[x, y]] = [...contour].sort((first, second) => first[1] - second[1]);
  return { x, y };
}

test("every sound has a distinct articulation", () => {
  const articulations = SOUNDS.map(({ id }) => JSON.stringify(getArticulation(id)));
  expect(new Set(articulations).size).toBe(40);
});

test("exactly the dictionary's vowels are drawn as vowels", () => {
  expect(SOUNDS.filter(({ id }) => getArticulation(id).manner === "vowel")).toEqual(
    SOUNDS.filter(({ category }) => category === "vowel"),
  );
});

test("an unknown sound id is named in the error", () => {
  expect(() => getArticulation("xx")).toThrow("soundId=xx");
});

test.each(["p b", "t d", "k g", "f v", "th dh", "s z", "sh zh", "ch jh"])(
  "%s differ only in voicing",
  (soundIds) => {
    const [voiceless, voiced] = soundIds.split(" ").map(getArticulation);
    expect(voiceless.isVoiced).toBe(false);
    expect(voiced).toEqual({ ...voiceless, isVoiced: true });
  },
);

test.each(["iy ih eh ae", "uw uh ao aa"])("the tongue descends through %s", (soundIds) => {
  const peakYs = soundIds.split(" ").map((soundId) => getTonguePeak(soundId).y);
  expect(peakYs).toEqual([...new Set(peakYs)].sort((first, second) => first - second));
});

test("the tongue peaks further back in every back vowel than in any front vowel", () => {
  const frontXs = ["iy", "ih", "eh", "ae"].map((soundId) => getTonguePeak(soundId).x);
  const backXs = ["uw", "uh", "ao", "aa"].map((soundId) => getTonguePeak(soundId).x);
  expect(Math.min(...backXs)).toBeGreaterThan(Math.max(...frontXs));
});

test("the lips meet only in bilabials", () => {
  const closedSounds = SOUNDS.filter(({ id }) => {
    const [[, upperY], [, lowerY]] = getLipEdges(getArticulation(id).posture);
    return lowerY <= upperY;
  });
  expect(closedSounds.map(({ id }) => id)).toEqual(["p", "b", "m"]);
});

test("air passes above the palate only in nasals", () => {
  const nasalFloorY = Math.min(...CONTOURS.nasalFloor.map(([, y]) => y));
  const nasalSounds = SOUNDS.filter(({ id }) =>
    getAirflowRoute(getArticulation(id)).some(([, y]) => y < nasalFloorY),
  );
  expect(nasalSounds.map(({ id }) => id)).toEqual(["m", "n", "ng"]);
});

test.each(["p", "t", "k", "ch"])("the airflow of %s ends behind the closure", (soundId) => {
  const articulation = getArticulation(soundId);
  const [endX] = getAirflowRoute(articulation).at(-1)!;
  expect(endX).toBeGreaterThan(PLACE_POSITIONS[articulation.place!][0]);
});
