import { screen } from "expo-router/testing-library";
import { encodeWav } from "@/src/lib/analysis/wav";
import { pressControl, renderApp } from "@/test/render-app";
import { createTestDevice, startTestServices } from "@/test/test-device";
import { saveTestSession } from "@/test/test-storage";
import { createLearnerReading } from "@/test/voice-samples";

// Building the profile yields through timers, which the previous test's render left faked.
beforeEach(() => jest.useRealTimers());

async function openResetDialog() {
  const device = createTestDevice();
  const services = await startTestServices(device);
  await saveTestSession(services.storage, { wavBytes: encodeWav(createLearnerReading(1)) });
  await services.ownVoice.getProfileSeconds();
  await renderApp({ url: "/settings", device, services });
  await pressControl(/^Reset my voice profile, Built from \d s of your speech/);
  return services;
}

test("a confirmed reset deletes the profile", async () => {
  const { storage } = await openResetDialog();
  await pressControl("Reset");
  expect(await screen.findByText(/^Record a sentence and it is created/)).toBeVisible();
  expect(await storage.voiceProfile.getProfile()).toBeNull();
});

test("a cancelled reset keeps the profile", async () => {
  const { storage } = await openResetDialog();
  await pressControl("Cancel");
  expect(await storage.voiceProfile.getProfile()).not.toBeNull();
});

test("a failed reset says so", async () => {
  const { storage } = await openResetDialog();
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest.spyOn(storage.voiceProfile, "resetProfile").mockRejectedValueOnce(new Error("disk full"));
  await pressControl("Reset");
  expect(await screen.findByText(/^Couldn't reset the profile/)).toBeVisible();
});
