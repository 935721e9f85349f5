import fc from "fast-check";
import {
  applyGain,
  createNoise,
  createSignal,
  insertSilence,
} from "@/scripts/evaluation/degradations";
import { transcodeAudio } from "@/scripts/evaluation/transcode";
import { measureReading, prepareBundledReference } from "@/test/sentence-readings";
import { createLearnerReading } from "@/test/voice-samples";
import { concatenateSamples, getDurationSeconds, sliceAudio } from "./pcm";
import { analyzeRecording, createRecordingAnalyzer } from "./recording-analyzer";
import type { Reference } from "./reference";
import { resampleAudio } from "./resample";
import type { RecordingAnalysis, SentenceMeasurement } from "./types";
import { decodeWav } from "./wav";

const reading = createLearnerReading(1);

let reference: Reference;
let baseline: SentenceMeasurement;

beforeAll(async () => {
  reference = await prepareBundledReference(1);
  baseline = measureReading(reading, reference);
});

function expectBaselineScores(analysis: RecordingAnalysis) {
  const scores = analysis.status === "measured" ? analysis.measurement?.scores : undefined;
  for (const name of ["intonation", "rate", "phrasing"] as const) {
    expect(Math.abs((scores?.[name] ?? NaN) - baseline.scores[name])).toBeLessThanOrEqual(3);
  }
}

test.each([
  { sampleRate: 8_000, bitDepth: "16", channelCount: 1 },
  { sampleRate: 11_025, bitDepth: "8", channelCount: 1 },
  { sampleRate: 44_100, bitDepth: "16", channelCount: 2 },
  { sampleRate: 48_000, bitDepth: "24", channelCount: 1 },
])("scores stay within 3 points at %j", (encoding) => {
  expectBaselineScores(analyzeRecording(decodeWav(transcodeAudio(reading, encoding)), reference));
});

test.each([128, 4_410, 30_001])("buffers of %i samples give the same analysis", (length) => {
  const audio = resampleAudio(reading, 44_100);
  const analyzer = createRecordingAnalyzer(reference);

  for (let start = 0; start < audio.samples.length; start += length) {
    analyzer.appendBuffer({ ...audio, samples: audio.samples.subarray(start, start + length) });
  }

  expect(analyzer.finishAnalysis()).toEqual(analyzeRecording(audio, reference));
});

test("the sample rate may change between buffers", () => {
  const analyzer = createRecordingAnalyzer(reference);

  analyzer.appendBuffer(sliceAudio(reading, { startSeconds: 0, endSeconds: 1 }));
  analyzer.appendBuffer(
    resampleAudio(sliceAudio(reading, { startSeconds: 1, endSeconds: Infinity }), 48_000),
  );

  expectBaselineScores(analyzer.finishAnalysis());
});

test("the stored span holds every word and drops the long silent ends", () => {
  const padded = insertSilence(insertSilence(reading, getDurationSeconds(reading), 2), 0, 3);
  const { words } = measureReading(padded, reference);

  const { storedSpan } = analyzeRecording(padded, reference);

  const margins = [
    words[0].startSeconds - storedSpan.startSeconds,
    storedSpan.endSeconds - words[words.length - 1].endSeconds,
  ];
  expect(Math.min(...margins)).toBeGreaterThan(0);
  expect(Math.max(...margins)).toBeLessThan(0.5);
});

test("refuses audio beyond the length limit", () => {
  const audio = { samples: new Float32Array(121 * 8_000), sampleRate: 8_000 };

  expect(() => analyzeRecording(audio, reference)).toThrow(
    "121 s long; the analysis limit is 120 s",
  );
});

test("no input gives a throw, NaN, a score outside 0-100 or words out of order", () => {
  const seconds = fc.integer({ min: 0, max: 2_500 }).map((milliseconds) => milliseconds / 1_000);
  const speechPiece = fc
    .tuple(seconds, seconds)
    .map(([start, length]) =>
      sliceAudio(reading, { startSeconds: start, endSeconds: start + length }),
    );
  const otherPiece = fc.oneof(
    seconds.map((length) => createSignal(length, 16_000, () => 0)),
    seconds.map((length) => applyGain(createNoise(length / 4, 16_000), -20)),
    fc
      .tuple(seconds, fc.nat(3_000))
      .map(([length, radians]) =>
        createSignal(length, 16_000, (time) => Math.sin(radians * time) / 8),
      ),
    // Includes NaN and both infinities.
    fc.float32Array().map((samples) => ({ samples, sampleRate: 16_000 })),
  );
  const pieces = fc.array(
    fc.tuple(fc.oneof(speechPiece, otherPiece), fc.integer({ min: -25, max: 20 })),
    { maxLength: 5 },
  );
  let measuredCount = 0;

  const property = fc.property(
    pieces,
    fc.constantFrom(11_025, 16_000, 22_050),
    (parts, sampleRate) => {
      const samples = concatenateSamples(
        parts.map(([audio, gainDb]) => applyGain(audio, gainDb).samples),
      );
      const analysis = analyzeRecording({ samples, sampleRate }, reference);
      expect(analysis.audio.samples.every(Number.isFinite)).toBe(true);
      expect(analysis.pitchHz.every((value) => value >= 0)).toBe(true);
      if (analysis.status !== "measured") return;

      measuredCount++;
      const { scores, words, contours, rateRatio } = analysis.measurement!;
      expect(
        Object.values(scores).every(
          (score) => Number.isInteger(score) && score >= 0 && score <= 100,
        ),
      ).toBe(true);
      const values = [rateRatio, ...contours.learner, ...contours.reference];
      expect(values.every((value) => value === null || Number.isFinite(value))).toBe(true);
      const edges = [
        analysis.storedSpan.startSeconds,
        ...words.flatMap((word) => [word.startSeconds, word.endSeconds]),
        analysis.storedSpan.endSeconds + 0.01,
      ];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 100 });
  expect(measuredCount).toBeGreaterThan(20);
});
