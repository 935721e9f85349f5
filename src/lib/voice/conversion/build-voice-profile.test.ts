import { applyGain, createNoise, mixNoise } from "@/scripts/evaluation/degradations";
import { createArray } from "@/src/lib/analysis/math";
import { concatenateSamples } from "@/src/lib/analysis/pcm";
import { buildTestProfile, createLearnerReading } from "@/test/voice-samples";
import { FULL_PROFILE_SECONDS, selectRecordings } from "./build-voice-profile";
import { FRAME_BYTES } from "./profile-frames";
import { FRAME_SECONDS } from "./short-time-transform";
import { encodeVoiceProfile, getRecordingIds, getSpeechSeconds } from "./voice-profile";

const READING = createLearnerReading(1);

function addNoise(signalToNoiseDb: number) {
  return mixNoise(READING, createNoise(5, READING.sampleRate), signalToNoiseDb);
}

/** Returns the indexes that are selected from recordings of 15 s each. */
function selectIndexes(signalToNoiseRatiosDb: number[]) {
  const frames = new Int8Array((15 / FRAME_SECONDS) * FRAME_BYTES);
  const recordings = signalToNoiseRatiosDb.map((signalToNoiseDb, index) => ({
    id: String(index),
    signalToNoiseDb,
    medianPitchHz: 120,
    frames,
  }));
  return selectRecordings(recordings).map(({ id }) => Number(id));
}

test("the profile's pitch follows the speaker's", async () => {
  const low = await buildTestProfile(createLearnerReading(1, 0.6));
  const high = await buildTestProfile(createLearnerReading(1, 1.2));
  expect(high.medianPitchHz / low.medianPitchHz).toBeCloseTo(2, 1);
});

test("the microphone's gain does not change the profile", async () => {
  const loud = await buildTestProfile(addNoise(30));
  const quiet = await buildTestProfile(applyGain(addNoise(30), -15));
  expect(quiet.voicedGaussian.mean).toEqual(
    loud.voicedGaussian.mean.map((value) => expect.closeTo(value, 0)),
  );
});

test("a noisy recording is left out when a clean one exists", async () => {
  expect(getRecordingIds(await buildTestProfile(addNoise(12), addNoise(40)))).toEqual(["1"]);
});

test("noisy recordings are used when all are noisy", async () => {
  expect(getRecordingIds(await buildTestProfile(addNoise(12), addNoise(15)))).toEqual(["1", "0"]);
});

test("a full profile replaces its noisiest recording with a cleaner one", () => {
  expect(selectIndexes([40, 33, 40, 40, 36])).toEqual([0, 2, 3, 4]);
});

test("a full profile refuses a recording that is no cleaner", () => {
  expect(selectIndexes([40, 40, 40, 40, 40])).toEqual([0, 1, 2, 3]);
});

test("a profile of overlong recordings is full and stays under 1 MB", async () => {
  const audio = { ...READING, samples: concatenateSamples(createArray(7, () => READING.samples)) };
  const profile = await buildTestProfile(...createArray(5, () => audio));
  expect(getSpeechSeconds(profile.recordings)).toBe(FULL_PROFILE_SECONDS);
  expect(encodeVoiceProfile(profile).length).toBeLessThan(1e6);
});

test.each([
  ["noise", createNoise(2, 16_000)],
  ["silence", { samples: new Float32Array(16_000), sampleRate: 16_000 }],
  ["empty audio", { samples: new Float32Array(0), sampleRate: 16_000 }],
])("%s is refused", async (_, audio) => {
  await expect(buildTestProfile(audio)).rejects.toThrow("contains voiced speech");
});
