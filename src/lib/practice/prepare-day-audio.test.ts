import { getUtteranceId } from "@/src/lib/voice/audio-library";
import { createTestDevice, startTestServices } from "@/test/test-device";
import { saveTestSession } from "@/test/test-storage";
import { prepareDayAudio } from "./prepare-day-audio";

/** Launches the app on `device`, and reports what that launch generated. */
async function launchAndPrepare(device = createTestDevice()) {
  const synthesis = jest.spyOn(device.synth, "synthesizeUtterance").mockClear();
  const services = await startTestServices(device);
  await prepareDayAudio(services, await services.storage.dayPlans.getOrCreateTodayPlan());
  const generatedIds = synthesis.mock.calls.map(([utterance]) => getUtteranceId(utterance));
  return { device, services, generatedIds };
}

test("a cold start generates two words and the sentence first", async () => {
  const { generatedIds } = await launchAndPrepare();
  expect(generatedIds.slice(0, 3)).toEqual(["word/1A/0", "word/1B/0", "sentence/1"]);
});

test("a second launch on the same day generates nothing", async () => {
  const { device } = await launchAndPrepare();
  expect((await launchAndPrepare(device)).generatedIds).toEqual([]);
});

test("the next pair's audio is kept until its day, however late that comes", async () => {
  const { device, services } = await launchAndPrepare();
  await saveTestSession(services.storage, { wavBytes: null });
  device.clock.advanceDays(5);
  const { generatedIds } = await launchAndPrepare(device);
  expect(generatedIds.filter((id) => !/^\w+\/3/.test(id))).toEqual([]);
});

test("the audio of an earlier day is deleted", async () => {
  const { device, services } = await launchAndPrepare();
  const sentence = services.catalog.getSentence(1);
  const { path } = await services.audioLibrary.getClip({ kind: "sentence", sentence });
  await saveTestSession(services.storage, { wavBytes: null });
  device.clock.advanceDays(1);
  await launchAndPrepare(device);
  expect(await device.files.getSizeBytes(path)).toBeNull();
});
