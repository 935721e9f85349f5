import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { InferenceError } from "@/src/lib/device/inference-runtime";
import { createServices } from "@/src/lib/services";
import { getModelPath } from "@/src/lib/voice/download/model-files";
import { FAKE_MODEL_MANIFEST } from "@/test/fakes/fake-model";
import { pressControl, renderApp } from "@/test/render-app";
import { createTestDevice } from "@/test/test-device";

async function renderFirstLaunch(device = createTestDevice()) {
  return renderApp({ device, services: await createServices(device) });
}

test("Later leads to Today's banner, and a second visit shows only the download", async () => {
  const { services, device } = await renderFirstLaunch();
  await pressControl("Later");
  await pressControl(/Voice model needed/);

  expect(screen.getByRole("button", { name: "Download" })).toBeEnabled();
  expect(screen.queryByLabelText("Name (optional)")).toBeNull();
  expect(device.downloader.requests).toEqual([]);
  expect(services.storage.settings.store.getState()).toMatchObject({
    displayName: null,
    statsConsent: false,
    consentAsked: true,
  });
});

test("the name and consent survive a visit to the policy, and practice opens after the download", async () => {
  const { services } = await renderFirstLaunch();
  await fireEvent.changeText(screen.getByLabelText("Name (optional)"), " 민지 ".normalize("NFD"));
  await pressControl("Send usage statistics", "switch");
  await pressControl("Privacy");
  await pressControl("Back");
  await pressControl("Download");
  await pressControl("Continue");

  expect(await screen.findByRole("button", { name: "Start" })).toBeEnabled();
  expect(services.storage.settings.store.getState()).toMatchObject({
    displayName: "민지",
    statsConsent: true,
  });
});

test("shows the manifest's size, then megabytes and time left, and can pause", async () => {
  const device = createTestDevice();
  device.config.modelManifest = { ...FAKE_MODEL_MANIFEST, sizeBytes: 123e6, chunkSizeBytes: 4e6 };
  device.downloader.isStalled = true;
  await renderFirstLaunch(device);
  expect(screen.getByText("Voice model · 123 MB")).toBeOnTheScreen();

  await pressControl("Download");
  await act(() => {
    device.downloader.requests[0].onProgress(1e6);
    device.clock.advanceHours(2 / 3600);
    device.downloader.requests[0].onProgress(3e6);
  });
  expect(screen.getByText("3 of 123 MB")).toBeOnTheScreen();
  expect(screen.getByText("About 2 min left")).toBeOnTheScreen();

  await pressControl("Pause");
  await pressControl("Resume");
  expect(device.downloader.requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test("a screen reader announces the end of the download", async () => {
  const { device } = await renderFirstLaunch();

  await pressControl("Download");

  expect(device.screenReader.messages.at(-1)).toBe("You're all set!");
});

test("downloads on mobile data only after confirmation", async () => {
  const device = createTestDevice();
  device.network.setConnectionType("cellular");
  await renderFirstLaunch(device);

  await pressControl("Download");
  await pressControl("Not now");
  expect(device.downloader.requests).toEqual([]);

  await pressControl("Download");
  await pressControl("Use mobile data");
  expect(screen.getByText("You're all set!")).toBeOnTheScreen();
});

test("a re-download from Settings that lacks space says so, and can be abandoned", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { device } = await renderApp({ url: "/settings" });
  device.files.setFreeBytes(599e6);

  await pressControl(/Re-download model/);
  await pressControl("Download");
  expect(screen.getByRole("alert")).toHaveTextContent(/600 MB/);

  await pressControl("Keep the current model");
  expect(screen.getByText("You're all set!")).toBeOnTheScreen();
});

test("a model that turns out to be damaged ends the practice and can be downloaded again", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const device = createTestDevice();
  device.synth.synthesizeUtterance = () =>
    Promise.reject(new InferenceError("run_failed", "Invalid graph"));
  const app = await renderApp({ device });
  await pressControl("Start");

  await device.files.writeBytes(
    getModelPath(FAKE_MODEL_MANIFEST),
    new Uint8Array(FAKE_MODEL_MANIFEST.sizeBytes),
  );
  await pressControl("Retry");
  expect([app.getPathname(), router.canGoBack()]).toEqual(["/", false]);

  await pressControl(/was damaged/);
  await pressControl("Retry");
  expect(screen.getByText("You're all set!")).toBeOnTheScreen();
});
