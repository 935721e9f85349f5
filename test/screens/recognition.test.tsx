import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import type { RecogniserSupport } from "@/src/lib/device/recogniser";
import { recordSpeech, renderResult } from "@/test/record-speech";
import { pressControl, renderApp } from "@/test/render-app";
import { createTestDevice } from "@/test/test-device";

function createDeviceWithSupport(support: Partial<RecogniserSupport>) {
  const device = createTestDevice();
  Object.assign(device.recogniser.support, support);
  device.recogniser.transcript = BUNDLED_PACK.sentences[0].text;
  return device;
}

test.each([
  ["Agree and check", "The words match", 1],
  ["Don't upload", "Words unchecked", 0],
])("%j on the server sheet gives %j", async (answer, expectedMark, expectedUploadCount) => {
  const device = createDeviceWithSupport({ offlineModel: "unavailable" });
  await renderResult({ device });
  expect(await screen.findByText(/is uploaded to Apple/)).toBeOnTheScreen();
  expect(device.recogniser.uploadedUris).toEqual([]);

  await pressControl(answer);

  expect(await screen.findByText(expectedMark)).toBeOnTheScreen();
  expect(screen.queryByText(/is uploaded to Apple/)).toBeNull();
  expect(device.recogniser.uploadedUris).toHaveLength(expectedUploadCount);
});

test("the server sheet does not ask about an earlier attempt on a later one's Result", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await renderResult({
    device: createDeviceWithSupport({ offlineModel: "unavailable" }),
  });
  await screen.findByText(/is uploaded to Apple/);
  await act(() => router.back());

  app.device.files.setFreeBytes(0);
  await recordSpeech(app);

  await screen.findByText(/Couldn't save/);
  expect(screen.queryByText(/is uploaded to Apple/)).toBeNull();
});

test("the status row opens system settings and refreshes on return", async () => {
  const device = createDeviceWithSupport({ permission: "denied" });
  device.systemSettings.openSettings = () => device.appLifecycle.setState("background");
  await renderApp({ url: "/settings", device });

  await pressControl(/Permission is off/);
  device.recogniser.support.permission = "granted";
  await act(() => device.appLifecycle.setState("active"));

  expect(await screen.findByText("Runs on this phone.")).toBeOnTheScreen();
});

test("Settings offers offline English until it is installed", async () => {
  const device = createDeviceWithSupport({ offlineModel: "downloadable" });
  await renderApp({ url: "/settings", device });

  await pressControl(/Download offline English/);

  expect(screen.getByText("Runs on this phone.")).toBeOnTheScreen();
  expect(screen.queryByText("Download offline English")).toBeNull();
});

test("switching recognition off also turns automatic stop off", async () => {
  const { services } = await renderApp({ url: "/settings" });

  await pressControl("Speech recognition", "switch");

  expect(services.recognition.isAutomaticStopOn()).toBe(false);
});
