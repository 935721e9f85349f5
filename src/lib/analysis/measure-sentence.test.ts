import { BUNDLED_PAIR_COUNT } from "@/dev/fake-synth/fake-synth";
import {
  addClipping,
  addCreak,
  addDcOffset,
  addHum,
  addReverberation,
  applyGain,
  createNoise,
  insertSilence,
  limitToBluetoothBand,
  mixNoise,
  prependCough,
  prependHesitation,
  prependThump,
  repeatSpan,
} from "@/scripts/evaluation/degradations";
import { measureReading, prepareBundledReference } from "@/test/sentence-readings";
import { createLearnerReading, readSentenceAudio } from "@/test/voice-samples";
import { createArray } from "./math";
import { concatenateSamples, sliceAudio, type PcmAudio } from "./pcm";
import { prepareReference, type Reference } from "./reference";
import type { SentenceMeasurement } from "./types";

const PAIR_IDS = createArray(BUNDLED_PAIR_COUNT, (index) => index + 1);

/** A lower voice at 0.85 of the native rate. Its sentence has one break, after word 3 or later. */
const reading = createLearnerReading(1, 0.85);

let reference: Reference;
let baseline: SentenceMeasurement;

beforeAll(async () => {
  reference = await prepareBundledReference(1);
  baseline = measureReading(reading, reference);
});

test.each(PAIR_IDS)("the native audio of pair %i scores at least 95 against itself", async (id) => {
  const { scores, sentenceMatch } = measureReading(
    readSentenceAudio(id),
    await prepareBundledReference(id),
  );

  expect(Math.min(...Object.values(scores))).toBeGreaterThanOrEqual(95);
  expect(sentenceMatch).toBe("same");
});

test("audio that is too short for its sentence is refused as a reference", async () => {
  const audio = sliceAudio(reading, { startSeconds: 0, endSeconds: 1 });

  await expect(prepareReference(reference.sentence, audio)).rejects.toThrow(
    "does not hold the words",
  );
});

describe.each([
  ["a slow, low voice", 0.8],
  ["a child's fast, high voice", 1.3],
])("%s", (_, ratio) => {
  let measurement: SentenceMeasurement;

  beforeAll(() => {
    measurement = measureReading(createLearnerReading(1, ratio), reference);
  });

  test("loses 2 points of rate for each percent", () => {
    expect(Math.abs(measurement.rateRatio - ratio)).toBeLessThan(0.025);
    expect(measurement.scores.rate).toBe(
      Math.round(100 - 200 * Math.abs(measurement.rateRatio - 1)),
    );
  });

  test("keeps its intonation and phrasing", () => {
    expect(measurement.scores.intonation).toBeGreaterThanOrEqual(95);
    expect(measurement.scores.phrasing).toBe(100);
  });

  test("has each word start within 50 ms", () => {
    const errors = reference.sentence.referenceProsody.words.map((word, index) =>
      Math.abs(measurement.words[index].startSeconds - word.startSeconds / ratio),
    );

    expect(Math.max(...errors)).toBeLessThan(0.05);
  });
});

test.each<[string, number, (audio: PcmAudio) => PcmAudio]>([
  ["lower gain", 1, (audio) => applyGain(audio, -18)],
  ["leading silence", 1, (audio) => insertSilence(audio, 0, 1.234)],
  ["a DC offset", 1, addDcOffset],
  ["the thump of the Record tap", 1, prependThump],
  ["a cough before the sentence", 1, prependCough],
  ["a hesitation before the sentence", 3, prependHesitation],
  ["clipping", 3, addClipping],
  ["mains hum", 3, addHum],
  ["Bluetooth bandwidth", 3, limitToBluetoothBand],
  ["reverberation", 6, addReverberation],
  ["noise at 10 dB SNR", 6, (audio) => mixNoise(audio, createNoise(5, 16_000), 10)],
  ["creak on the last word", 6, (audio) => addCreak(audio, baseline.words.at(-1)!.startSeconds)],
])("%s changes no score by more than %i", (_, maxChange, degradeAudio) => {
  const { scores, sentenceMatch } = measureReading(degradeAudio(reading), reference);

  expect(sentenceMatch).toBe("same");
  for (const name of ["intonation", "rate", "phrasing"] as const) {
    expect(Math.abs(scores[name] - baseline.scores[name])).toBeLessThanOrEqual(maxChange);
  }
});

describe("pauses", () => {
  function findExtraPauses(audio: PcmAudio) {
    return measureReading(audio, reference).pauses.filter((pause) => pause.isExtra);
  }

  test.each([0.25, 0.5, 2])("an inserted pause of %f s is found after its word", (seconds) => {
    const { endSeconds } = baseline.words[0];

    const pauses = findExtraPauses(insertSilence(reading, endSeconds, seconds));

    expect(pauses).toMatchObject([{ afterWordIndex: 0 }]);
    expect(pauses[0].startSeconds).toBeCloseTo(endSeconds, 1);
    expect(pauses[0].endSeconds).toBeCloseTo(endSeconds + seconds, 1);
  });

  test("last words without pitch are still found after a pause", () => {
    const { startSeconds } = baseline.words[baseline.words.length - 2];
    const noise = createNoise(5, 2_000).samples;
    const samples = reading.samples.map((sample, index) =>
      index < startSeconds * reading.sampleRate ? sample : sample * noise[index >> 3],
    );

    const pauses = findExtraPauses(insertSilence({ ...reading, samples }, startSeconds, 0.6));

    expect(pauses).toMatchObject([{ afterWordIndex: baseline.words.length - 3 }]);
  });

  test("a gap of 100 ms is not a pause", () => {
    expect(findExtraPauses(insertSilence(reading, baseline.words[0].endSeconds, 0.1))).toEqual([]);
  });

  test("reading through the marked break misses it", () => {
    const [pause] = baseline.pauses;
    const samples = concatenateSamples([
      sliceAudio(reading, { startSeconds: 0, endSeconds: pause.startSeconds }).samples,
      sliceAudio(reading, { startSeconds: pause.endSeconds, endSeconds: Infinity }).samples,
    ]);

    expect(measureReading({ ...reading, samples }, reference)).toMatchObject({
      scores: { phrasing: 0 },
      missedPauseWordIndexes: [pause.afterWordIndex],
    });
  });

  test("a repeated word counts as one extra pause and leaves the intonation", () => {
    const { scores, sentenceMatch } = measureReading(
      repeatSpan(reading, baseline.words[1]),
      reference,
    );

    expect(sentenceMatch).toBe("same");
    expect(scores.phrasing).toBe(90);
    expect(scores.intonation).toBeGreaterThanOrEqual(baseline.scores.intonation - 6);
  });
});

describe("sentence match", () => {
  test.each(PAIR_IDS.slice(1))("the sentence of pair %i is different", (pairId) => {
    expect(measureReading(createLearnerReading(pairId), reference).sentenceMatch).toBe("different");
  });

  test("the first phrase alone is partial", () => {
    const span = { startSeconds: 0, endSeconds: baseline.pauses[0].endSeconds };

    expect(measureReading(sliceAudio(reading, span), reference).sentenceMatch).toBe("partial");
  });

  test("a reading that lacks its first words is partial", () => {
    const span = { startSeconds: 1.3, endSeconds: Infinity };

    expect(measureReading(sliceAudio(reading, span), reference).sentenceMatch).toBe("partial");
  });
});
