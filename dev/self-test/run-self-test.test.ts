import { FIRST_SENTENCE, loadReading } from "@/test/microphone-input";
import { createTestDevice } from "@/test/test-device";
import { runSelfTest } from "./run-self-test";

async function runOnFakes(device = createTestDevice()) {
  const unreadAudio = [await loadReading()];
  jest.useFakeTimers();
  setInterval(() => {
    device.audioOutput.finishPlayback();
    if (device.microphone.getOpenStreamCount() > 0)
      unreadAudio.splice(0).forEach(device.microphone.feedAudio);
  }, 100);
  const report = runSelfTest({
    device,
    sentence: FIRST_SENTENCE,
    promptReading: async () => {},
    checkBackupExclusion: () => "set",
  });
  await jest.advanceTimersByTimeAsync(20_000);
  return (await report).join("\n");
}

afterEach(() => jest.useRealTimers());

test("working adapters pass every step", async () => {
  const report = await runOnFakes();
  expect(report).not.toContain("FAILED");
  expect(report).toMatch(/Microphone.*dBFS.*"intonation":\d+/);
});

test("a failed model does not stop the microphone step", async () => {
  const device = createTestDevice();
  jest.spyOn(device.synth, "synthesizeUtterance").mockRejectedValue(new Error("model_missing"));
  const report = await runOnFakes(device);
  expect(report).toMatch(/Model, loaded.*FAILED.*model_missing/);
  expect(report).toMatch(/Microphone.*"status":"measured"/);
});
