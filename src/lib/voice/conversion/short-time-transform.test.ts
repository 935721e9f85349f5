import { createArray } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { createShortTimeTransform } from "./short-time-transform";

function createTones(frequenciesHz: number[], sampleRate: number) {
  const samples = Float32Array.from({ length: 5001 }, (_, index) =>
    frequenciesHz.reduce(
      (sum, hz) => sum + 0.2 * Math.cos((2 * Math.PI * hz * index) / sampleRate),
      0,
    ),
  );
  return { samples, sampleRate };
}

function filterAudio(audio: PcmAudio, getGain: (frequencyHz: number) => number) {
  const transform = createShortTimeTransform(audio);
  const gains = createArray(transform.binCount, (bin) => getGain(bin * transform.binHz));
  const output = new Float32Array(audio.samples.length);
  for (let frame = 0; frame < transform.frameCount; frame++) {
    transform.addFilteredFrame(output, frame, transform.computeSpectrum(frame), gains);
  }
  return output;
}

function computeErrors(actual: Float32Array, expected: PcmAudio) {
  return actual.map((sample, index) => Math.abs(sample - expected.samples[index]));
}

test.each([16_000, 24_000])("unit gains reproduce the audio at %i Hz", (sampleRate) => {
  const audio = createTones([0, 133, 2750, sampleRate / 2], sampleRate);
  expect(
    Math.max(
      ...computeErrors(
        filterAudio(audio, () => 1),
        audio,
      ).subarray(100, -100),
    ),
  ).toBeLessThan(1e-6);
});

test("zero gains remove a tone and leave the others in phase", () => {
  const output = filterAudio(createTones([300, 5000], 24_000), (hz) => Number(hz < 2000));
  const errors = computeErrors(output, createTones([300], 24_000));
  expect(Math.max(...errors.subarray(1000, 4000))).toBeLessThan(1e-4);
});
