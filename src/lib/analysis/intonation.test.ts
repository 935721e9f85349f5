import { prepareBundledReference } from "@/test/sentence-readings";
import { readSentenceAudio } from "@/test/voice-samples";
import { detectSpeech } from "./detect-speech";
import { extractFeatures, type FrameFeatures } from "./frame-features";
import { convertSemitonesToHz, findMaxIndex } from "./math";
import { measureSentence } from "./measure-sentence";
import type { Reference } from "./reference";

let reference: Reference;
let features: FrameFeatures;

beforeAll(async () => {
  reference = await prepareBundledReference(1);
  features = await extractFeatures(readSentenceAudio(1));
});

/** Measures the native audio as if its voiced frames had this contour. */
function measureContour(semitones: number[], centreHz = 200) {
  const speech = detectSpeech(features);
  const pitchHz = speech.pitchHz.map((value, frame) =>
    value > 0 ? centreHz * convertSemitonesToHz(semitones[frame]) : 0,
  );
  return measureSentence(features, { ...speech, pitchHz }, reference);
}

function scaleNativeContour(factor: number) {
  return reference.contours[0].map((semitones) => semitones * factor);
}

test("the register of the voice does not matter", () => {
  expect(measureContour(scaleNativeContour(1), 95).scores.intonation).toBeGreaterThanOrEqual(95);
});

test.each([
  ["monotone", 0],
  ["inverted", -1],
])("a %s reading scores at most 25", (_, factor) => {
  expect(measureContour(scaleNativeContour(factor)).scores.intonation).toBeLessThanOrEqual(25);
});

test("the score falls as the pitch range narrows", () => {
  const [wide, medium, narrow] = [1, 0.25, 0.1].map(
    (factor) => measureContour(scaleNativeContour(factor)).scores.intonation,
  );

  expect(medium).toBeLessThan(wide - 10);
  expect(narrow).toBeLessThan(medium - 10);
});

test("a brief octave error does not lower the score", () => {
  const loudestFrame = findMaxIndex(reference.levelsDb);
  const contour = scaleNativeContour(1).fill(12, loudestFrame - 3, loudestFrame + 3);

  expect(measureContour(contour).scores.intonation).toBeGreaterThanOrEqual(95);
});

test("a plain downward glide scores below native speakers", () => {
  const glide = reference.levelsDb.map((_, frame, levels) => 4 - (8 * frame) / levels.length);

  expect(measureContour(glide).scores.intonation).toBeLessThan(70);
});

test("another voice's melody is accepted, and is the one returned for drawing", () => {
  const melody = reference.contours[reference.contours.length - 1];

  const { scores, contours } = measureContour(melody);

  expect(scores.intonation).toBeGreaterThanOrEqual(95);
  const offsets = contours.reference.flatMap((value, frame) =>
    value === null ? [] : value - melody[frame],
  );
  expect(Math.max(...offsets)).toBeCloseTo(Math.min(...offsets));
});
