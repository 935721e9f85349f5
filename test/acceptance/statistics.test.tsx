import { Socket } from "node:net";
import { act, screen } from "expo-router/testing-library";
import { FAKE_COLLECTOR_URL, installFakeCollector } from "@/test/fakes/fake-collector";
import { recordSpeech } from "@/test/record-speech";
import {
  advanceTime,
  answerAllTrials,
  pressControl,
  renderApp,
  type TestApp,
} from "@/test/render-app";
import { createTestDevice } from "@/test/test-device";

async function renderWithCollector(url: string) {
  const collector = installFakeCollector();
  const device = createTestDevice();
  device.config.collectorUrl = FAKE_COLLECTOR_URL;
  const app = await renderApp({ url, device });
  return { ...app, collector, getSettings: app.services.storage.settings.store.getState };
}

/** Goes through every step of the first day, then leaves the app, which flushes any queue. */
async function practiceWholeDay(app: TestApp) {
  await pressControl("Start");
  await answerAllTrials(app.services.catalog.getPairForDay(1).wordA);
  await recordSpeech(app);
  await pressControl("Next: words");
  await recordSpeech(app);
  await pressControl("Next word");
  await recordSpeech(app);
  await pressControl("Finish");
  await pressControl("Back to Today");
  await screen.findByText(/You're done for today/);
  await act(() => app.device.appLifecycle.setState("background"));
  await advanceTime(20_000);
}

async function deleteServerRecords() {
  await pressControl("Delete server records");
  await pressControl("Delete");
}

test("check 11: without consent, a whole day's practice causes no network traffic", async () => {
  const openConnection = jest.fn();
  Object.assign(globalThis, { XMLHttpRequest: openConnection, WebSocket: openConnection });
  const socketSpy = jest.spyOn(Socket.prototype, "connect").mockImplementation(openConnection);
  const app = await renderWithCollector("/");

  await practiceWholeDay(app).finally(() => socketSpy.mockRestore());

  expect(app.collector.requests).toEqual([]);
  expect(openConnection).not.toHaveBeenCalled();
  // The real adapters of these three make their own requests.
  expect(app.device.downloader.requests).toEqual([]);
  expect(app.device.recogniser.uploadedUris).toEqual([]);
  expect(app.device.crashReporter.isEnabled).toBe(false);
});

test("with consent, the same day sends its screens, and neither name nor transcript", async () => {
  const app = await renderWithCollector("/settings/data");
  app.device.recogniser.transcript = "Minji is speaking";
  await act(() => app.services.storage.settings.updateSettings({ displayName: "Minji" }));
  await pressControl("Send usage statistics", "switch");
  await pressControl("Back");

  await practiceWholeDay(app);

  const events = app.collector.requests.flatMap(({ body }) => body.events ?? []);
  expect(events.map((event) => event.screen).join()).toBe(
    "today,listen,sentence,result,words,done,today",
  );
  expect(JSON.stringify(app.collector.requests)).not.toContain("Minji");
});

test("check 12: deleting server records online shows success and rotates the install id", async () => {
  const { collector, getSettings } = await renderWithCollector("/settings");
  const { installId } = getSettings();

  await pressControl("My Data");
  await deleteServerRecords();

  expect(await screen.findByText(/Your server records are deleted/)).toBeOnTheScreen();
  expect(collector.requests).toMatchObject([{ path: "/delete", body: { installId } }]);
  expect(getSettings().installId).not.toBe(installId);
});

test("an offline delete is shown as pending, and completes when the network returns", async () => {
  const { collector, device } = await renderWithCollector("/settings/data");
  device.network.setConnectionType("none");
  collector.createResponse.mockRejectedValueOnce(new TypeError("Network request failed"));

  await deleteServerRecords();
  expect(screen.getByText(/Your request is saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/Your server records are deleted/)).toBeNull();

  await act(() => device.network.setConnectionType("wifi"));
  expect(await screen.findByText(/Your server records are deleted/)).toBeOnTheScreen();
});
