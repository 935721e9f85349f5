import { createNoise, mixNoise } from "@/scripts/evaluation/degradations";
import { normalizeLoudness } from "@/src/lib/analysis/loudness";
import { computeMean, computeMedian, convertPowerToDb, createArray } from "@/src/lib/analysis/math";
import { getDurationSeconds, sliceAudio, type PcmAudio } from "@/src/lib/analysis/pcm";
import { resampleAudio } from "@/src/lib/analysis/resample";
import { trackPitch } from "@/src/lib/analysis/track-pitch";
import { buildTestProfile, createLearnerReading, readSentenceAudio } from "@/test/voice-samples";
import { VOICE_NAMES } from "../model-vocabulary";
import { convertVoice } from "./convert-voice";
import { createShortTimeTransform, FRAME_SECONDS } from "./short-time-transform";
import { subtractVectors } from "./vectors";
import type { VoiceProfile } from "./voice-profile";

const NATIVE = readSentenceAudio(1);
const NATIVE_PITCH_HZ = trackPitch(NATIVE);
const READING = createLearnerReading(2);

let profile: VoiceProfile;

beforeAll(async () => {
  profile = await buildTestProfile(READING, createLearnerReading(3));
});

/** Its decoder returns the native audio, and element `i` of a blend is the weight of voice `i`. */
function createSource({ isInPairWord = false } = {}) {
  const endSeconds = getDurationSeconds(NATIVE);
  return {
    pitchHz: Float32Array.from(
      { length: endSeconds / FRAME_SECONDS },
      (_, frame) => NATIVE_PITCH_HZ[Math.floor(frame * FRAME_SECONDS * 100)],
    ),
    timbres: VOICE_NAMES.map((voice) =>
      Float32Array.from(VOICE_NAMES, (name) => Number(name === voice)),
    ),
    pairWordSpans: isInPairWord ? [{ startSeconds: 0, endSeconds }] : [],
    decode: jest.fn<Promise<PcmAudio>, [Float32Array, Float32Array]>(async () => NATIVE),
  };
}

async function convertTo(reading: PcmAudio) {
  return normalizeLoudness(await convertVoice(createSource(), await buildTestProfile(reading)));
}

/** The level of each frame between two frequencies. */
function measureLevelsDb(audio: PcmAudio, lowHz: number, highHz: number) {
  const { frameCount, binHz, computeSpectrum } = createShortTimeTransform(normalizeLoudness(audio));
  return createArray(frameCount, (frame) => {
    const values = computeSpectrum(frame).slice((2 * lowHz) / binHz, (2 * highHz) / binHz);
    return convertPowerToDb(Math.hypot(...values) ** 2);
  });
}

test("the decoder gets the native intervals at the learner's median pitch", async () => {
  const source = createSource();
  await convertVoice(source, { ...profile, medianPitchHz: 95 });
  const [pitchHz] = source.decode.mock.calls[0];
  const ratios = pitchHz
    .map((value, frame) => value / source.pitchHz[frame])
    .filter((ratio) => ratio > 0);
  expect(computeMedian(pitchHz.filter((value) => value > 0))).toBeCloseTo(95);
  expect(Math.max(...ratios)).toBeCloseTo(Math.min(...ratios));
});

test.each([
  ["low", 0.65, "m"],
  ["high", 1.15, "f"],
])(
  "a %s voice is decoded mostly with voices of its register",
  async (_, frequencyRatio, genderCode) => {
    const source = createSource();
    await convertVoice(source, await buildTestProfile(createLearnerReading(2, frequencyRatio)));
    const weights = source.decode.mock.calls[0][1].filter(
      (_, index) => VOICE_NAMES[index][1] === genderCode,
    );
    expect(weights.reduce((sum, weight) => sum + weight)).toBeGreaterThan(0.5);
  },
);

test("filtering keeps the length and the pitch of the decoded audio", async () => {
  const rendition = await convertTo(READING);
  const errors = trackPitch(rendition)
    .map((pitchHz, frame) => Math.abs(pitchHz / NATIVE_PITCH_HZ[frame] - 1))
    .filter(Number.isFinite);
  expect(rendition.samples).toHaveLength(NATIVE.samples.length);
  expect(computeMean(errors.map((error) => Number(error < 0.02)))).toBeGreaterThan(0.85);
});

test("the rendition's mean envelope is much nearer to the learner's than the native one is", async () => {
  const measureDistance = async (audio: PcmAudio) =>
    Math.hypot(
      ...subtractVectors(
        (await buildTestProfile(audio)).voicedGaussian.mean,
        profile.voicedGaussian.mean,
      ),
    );
  const rendition = await convertVoice(createSource(), profile);
  expect(await measureDistance(rendition)).toBeLessThan(0.5 * (await measureDistance(NATIVE)));
});

test("the formants of a pair word change less than those of other words", async () => {
  const nativeDb = measureLevelsDb(NATIVE, 1200, 1800);
  async function measureChangeDb(isInPairWord: boolean) {
    const rendition = await convertVoice(createSource({ isInPairWord }), profile);
    return Math.hypot(...subtractVectors(measureLevelsDb(rendition, 1200, 1800), nativeDb));
  }
  expect(await measureChangeDb(true)).toBeLessThan(await measureChangeDb(false));
});

test("the noise of the learner's room does not enter the silences", async () => {
  const rendition = await convertTo(mixNoise(READING, createNoise(5, 16_000), 10));
  const levelsDb = measureLevelsDb(rendition, 0, 12_000);
  expect(Math.max(...levelsDb) - Math.max(...levelsDb.slice(0, 5))).toBeGreaterThan(55);
});

test("a narrowband headset's profile keeps the fricatives audible", async () => {
  const rendition = await convertTo(resampleAudio(resampleAudio(READING, 8000), 16_000));
  const [nativeDb, renditionDb] = [NATIVE, rendition].map((audio) =>
    Math.max(...measureLevelsDb(audio, 5500, 7500)),
  );
  expect(nativeDb - renditionDb).toBeLessThan(18);
});

test.each([
  ["a 1 s recording", sliceAudio(READING, { startSeconds: 0, endSeconds: 1 })],
  ["an 8 kHz recording", resampleAudio(READING, 8000)],
  ["a very low voice", createLearnerReading(2, 0.4)],
  ["a very high voice", createLearnerReading(2, 1.8)],
])("with %s, no loud frame drops out", async (_, reading) => {
  const nativeDb = measureLevelsDb(NATIVE, 0, 4000);
  const loudDb = Math.max(...nativeDb) - 10;
  const lossesDb = subtractVectors(nativeDb, measureLevelsDb(await convertTo(reading), 0, 4000));
  expect(Math.max(...lossesDb.filter((_, frame) => nativeDb[frame] > loudDb))).toBeLessThan(20);
});

test("an aborted conversion rejects", async () => {
  const conversion = convertVoice(createSource(), profile, { signal: AbortSignal.abort() });
  await expect(conversion).rejects.toMatchObject({ name: "AbortError" });
});
