import fc from "fast-check";
import { createNoise, createSignal } from "@/scripts/evaluation/degradations";
import { concatenateSamples } from "./pcm";
import { createResampler, resampleAudio } from "./resample";

/** The filter runs over the ends of the audio within this many samples. */
const EDGE_LENGTH = 50;

function createTone(frequencyHz: number, sampleRate: number) {
  return createSignal(0.2, sampleRate, (time) => Math.sin(2 * Math.PI * frequencyHz * time));
}

function computePeak(samples: Float32Array) {
  return Math.max(...samples.slice(EDGE_LENGTH, -EDGE_LENGTH).map(Math.abs));
}

test.each([8_000, 11_025, 24_000, 44_100, 48_000])(
  "keeps the length, level and phase of a tone from %i Hz",
  (sampleRate) => {
    const expected = createTone(1_000, 16_000).samples;

    const { samples } = resampleAudio(createTone(1_000, sampleRate), 16_000);

    expect(samples).toHaveLength(expected.length);
    expect(computePeak(samples.map((sample, index) => sample - expected[index]))).toBeLessThan(
      0.005,
    );
  },
);

test("removes a tone that would alias", () => {
  expect(computePeak(resampleAudio(createTone(11_000, 48_000), 16_000).samples)).toBeLessThan(
    0.005,
  );
});

test("gives the same samples for any chunk length", () => {
  const sampleRates = fc.integer({ min: 8_000, max: 48_000 });
  const property = fc.property(sampleRates, fc.integer({ min: 1, max: 500 }), (rate, length) => {
    const audio = createNoise(0.03, rate);
    const resampler = createResampler(rate, 16_000);
    const chunks = [];
    for (let start = 0; start < audio.samples.length; start += length) {
      chunks.push(resampler.resampleChunk(audio.samples.subarray(start, start + length)));
    }

    const samples = concatenateSamples([...chunks, resampler.flushSamples()]);

    expect(samples).toEqual(resampleAudio(audio, 16_000).samples);
  });

  fc.assert(property, { seed: 1, numRuns: 40 });
});

test("refuses a sample rate that is not positive", () => {
  expect(() => createResampler(0, 16_000)).toThrow("got 0 and 16000");
});
