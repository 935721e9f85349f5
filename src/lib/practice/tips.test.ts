import { convertSpanToRange } from "@/src/lib/analysis/frames";
import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import type { Sentence } from "@/src/lib/content/types";
import { measureReading, prepareBundledReference } from "@/test/sentence-readings";
import { readSentenceAudio } from "@/test/voice-samples";
import { chooseTip } from "./tips";

type Attempt = { sentence: Sentence; measurement: SentenceMeasurement };

let statement: Attempt;
let question: Attempt;

async function createPerfectAttempt(pairId: number): Promise<Attempt> {
  const reference = await prepareBundledReference(pairId);
  return {
    sentence: reference.sentence,
    measurement: measureReading(readSentenceAudio(pairId), reference),
  };
}

function chooseTipWith(changes: Partial<SentenceMeasurement>, attempt = statement) {
  return chooseTip({ ...attempt.measurement, ...changes }, attempt.sentence);
}

function editContour(editValue: (semitones: number, frame: number) => number, attempt = statement) {
  const { contours, scores } = attempt.measurement;
  const learner = contours.learner.map((value, frame) =>
    value === null ? null : editValue(value, frame),
  );
  return { contours: { ...contours, learner }, scores: { ...scores, intonation: 55 } };
}

function shiftWord(wordIndex: number, semitones: number) {
  const { start, end } = convertSpanToRange(statement.sentence.referenceProsody.words[wordIndex]);
  return editContour((value, frame) => (frame >= start && frame < end ? value + semitones : value));
}

function replaceEnding(semitones: number, attempt: Attempt) {
  const lastFrame = attempt.measurement.contours.learner.findLastIndex((value) => value !== null);
  return editContour((value, frame) => (frame > lastFrame - 15 ? semitones : value), attempt);
}

function createExtraPause(afterWordIndex: number, seconds: number) {
  return { afterWordIndex, startSeconds: 1, endSeconds: 1 + seconds, isExtra: true };
}

beforeAll(async () => {
  statement = await createPerfectAttempt(1);
  question = await createPerfectAttempt(2);
});

test("praises an attempt whose differences are within what native speakers do", () => {
  const { contours } = editContour((value) => 0.6 * value);

  expect(chooseTipWith({ contours, rateRatio: 0.9 })).toEqual({
    code: "good_attempt",
    wordIndex: null,
  });
});

test.each([
  [0.7, "rate_too_slow"],
  [1.4, "rate_too_fast"],
])("a rate ratio of %f gives %s", (rateRatio, code) => {
  expect(chooseTipWith({ rateRatio })).toEqual({ code, wordIndex: null });
});

test("a flat question is called flat, though it also lacks its stress and its rise", () => {
  const changes = editContour((value) => 0.1 * value, question);

  expect(chooseTipWith(changes, question).code).toBe("pitch_range_too_narrow");
});

test("names the longest extra pause", () => {
  const pauses = [createExtraPause(0, 0.2), createExtraPause(2, 0.4)];

  expect(chooseTipWith({ pauses })).toEqual({ code: "extra_pause", wordIndex: 2 });
});

test("blames the pause, not the rate, for the time that the pause took", () => {
  expect(chooseTipWith({ pauses: [createExtraPause(1, 0.8)], rateRatio: 0.55 }).code).toBe(
    "extra_pause",
  );
});

test("a very slow reading outweighs a short pause", () => {
  expect(chooseTipWith({ pauses: [createExtraPause(1, 0.2)], rateRatio: 0.5 }).code).toBe(
    "rate_too_slow",
  );
});

test("names the word before a missed break", () => {
  expect(chooseTipWith({ missedPauseWordIndexes: [3] })).toEqual({
    code: "missing_pause",
    wordIndex: 3,
  });
});

test("a statement that rises has the wrong final tone", () => {
  expect(chooseTipWith(replaceEnding(7, statement))).toEqual({
    code: "wrong_final_tone",
    wordIndex: statement.sentence.words.length - 1,
  });
});

test("a question that falls has the wrong final tone", () => {
  expect(question.sentence.finalTone).toBe("rise");
  expect(chooseTipWith(replaceEnding(-4, question), question).code).toBe("wrong_final_tone");
});

test("names the stressed word that lacks its pitch peak", () => {
  const wordIndex = statement.sentence.words.findIndex((word) => word.isStressed);

  expect(chooseTipWith(shiftWord(wordIndex, -4))).toEqual({ code: "missing_stress", wordIndex });
});

test("names the word where any other melody differs most", () => {
  expect(chooseTipWith(shiftWord(0, 6))).toEqual({ code: "pitch_contour_mismatch", wordIndex: 0 });
});

test.each(["partial", "different"] as const)(
  "a %s sentence outweighs every fault",
  (sentenceMatch) => {
    expect(chooseTipWith({ sentenceMatch, rateRatio: 2 }).code).toBe(`${sentenceMatch}_sentence`);
  },
);
