import { setTimeout as waitForMs } from "node:timers/promises";
import { EMULATED_COLLECTOR_URL } from "@/scripts/lib/emulators";
import { createCollectorClient } from "@/src/lib/statistics/collector-client";
import { createStatistics } from "@/src/lib/statistics/statistics";
import { createFakeAppLifecycle } from "@/test/fakes/fake-app-lifecycle";
import { createFakeCrashReporter } from "@/test/fakes/fake-crash-reporter";
import { createFakeNetwork } from "@/test/fakes/fake-network";
import { createTestStorage } from "@/test/test-storage";
import { createEvents, readStoredEvents } from "./emulator";

const POLL_INTERVAL_MS = 50;

// The Admin SDK shares these timers, so they also advance in real time.
beforeAll(() =>
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate"] }),
);

async function waitUntil(isSatisfied: () => boolean | Promise<boolean>) {
  while (!(await isSatisfied())) await waitForMs(POLL_INTERVAL_MS);
}

/** Runs the app's statistics service until it has uploaded a screen view and a failure. */
async function uploadTwoEvents() {
  const { storage, clock } = await createTestStorage();
  const appLifecycle = createFakeAppLifecycle();
  const statistics = createStatistics({
    config: { collectorUrl: EMULATED_COLLECTOR_URL },
    crashReporter: createFakeCrashReporter(),
    network: createFakeNetwork(),
    storage,
    clock,
    appLifecycle,
  });
  await statistics.setConsent(true);
  statistics.trackScreen("sentence");
  clock.advanceHours(1);
  statistics.trackFailure("no_sound");
  appLifecycle.setState("background");
  await waitUntil(async () => (await storage.statisticsQueue.listEvents(1)).length === 0);
  return { statistics, getSettings: storage.settings.store.getState };
}

test("the app's events reach Firestore, and its delete removes them with consent off", async () => {
  const { statistics, getSettings } = await uploadTwoEvents();
  const { installId } = getSettings();
  expect(await readStoredEvents(installId)).toMatchObject([
    { screen: "sentence", failureCode: null },
    { screen: "sentence", failureCode: "no_sound" },
  ]);

  await statistics.setConsent(false);
  await statistics.deleteServerRecords();

  expect(await readStoredEvents(installId)).toEqual([]);
  expect(getSettings().installId).not.toBe(installId);
});

test("an upload that reaches the collector after the delete is removed too", async () => {
  const { statistics, getSettings } = await uploadTwoEvents();
  const { installId } = getSettings();
  await statistics.deleteServerRecords();
  await createCollectorClient(EMULATED_COLLECTOR_URL).sendEvents({
    installId,
    events: createEvents(1),
  });

  jest.advanceTimersByTime(120_000);
  await waitUntil(() => getSettings().retiredInstallIds.length === 0);

  expect(await readStoredEvents(installId)).toEqual([]);
});
