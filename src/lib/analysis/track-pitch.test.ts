import {
  addHum,
  createNoise,
  createSignal,
  insertSilence,
  limitToBluetoothBand,
  mixNoise,
} from "@/scripts/evaluation/degradations";
import { convertHzToSemitones, createArray } from "./math";
import type { PcmAudio } from "./pcm";
import { trackPitch } from "./track-pitch";

/** 0.3 s of silence, then a harmonic tone that rises by a quarter over 0.5 s. */
function createGlide(startHz: number) {
  const glide = createSignal(0.5, 16_000, (time) => {
    const phase = 2 * Math.PI * startHz * (time + time ** 2 / 4);
    return createArray(8, (index) => Math.sin((index + 1) * phase) / (index + 1) / 10).reduce(
      (a, b) => a + b,
    );
  });
  return insertSilence(glide, 0, 0.3);
}

function computeLargestErrorSemitones(audio: PcmAudio, startHz: number) {
  const errors = trackPitch(audio).map((pitchHz, frame) =>
    Math.abs(convertHzToSemitones(pitchHz / (startHz * (1 + (frame - 30) / 200)))),
  );
  return Math.max(...errors.slice(34, 76));
}

test.each([70, 120, 220, 440])("follows a glide from %i Hz", (startHz) => {
  expect(computeLargestErrorSemitones(createGlide(startHz), startHz)).toBeLessThan(0.3);
});

test.each<[string, (audio: PcmAudio) => PcmAudio]>([
  ["white noise at 5 dB SNR", (audio) => mixNoise(audio, createNoise(1, 16_000), 5)],
  ["a band without the fundamental", limitToBluetoothBand],
  ["mains hum", addHum],
])("follows a glide through %s", (_, degradeAudio) => {
  expect(computeLargestErrorSemitones(degradeAudio(createGlide(140)), 140)).toBeLessThan(0.5);
});

test("hum before the voice is unvoiced", () => {
  expect(Math.max(...trackPitch(addHum(createGlide(140))).slice(0, 27))).toBe(0);
});

test("gives one value each 10 ms, and 0 for silence", () => {
  expect(trackPitch(createSignal(0.25, 44_100, () => 0))).toEqual(new Float32Array(25));
});
