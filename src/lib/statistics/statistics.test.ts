import { openStorage } from "@/src/lib/data/storage";
import { getLogText } from "@/src/lib/logger";
import { createFakeAppLifecycle } from "@/test/fakes/fake-app-lifecycle";
import {
  FAKE_COLLECTOR_URL,
  installFakeCollector,
  type FakeCollector,
} from "@/test/fakes/fake-collector";
import { createFakeCrashReporter } from "@/test/fakes/fake-crash-reporter";
import { createFakeNetwork } from "@/test/fakes/fake-network";
import { createTestStorage, type TestStorage } from "@/test/test-storage";
import { createStatistics } from "./statistics";

const BATCH_DELAY_MS = 15_000;
let testStorage: TestStorage;
let collector: FakeCollector;
let app: Awaited<ReturnType<typeof launchApp>>;

/** A new process on the same database. */
async function launchApp() {
  jest.clearAllTimers();
  const dependencies = {
    config: { collectorUrl: FAKE_COLLECTOR_URL },
    storage: await openStorage(testStorage),
    clock: testStorage.clock,
    crashReporter: createFakeCrashReporter(),
    network: createFakeNetwork(),
    appLifecycle: createFakeAppLifecycle(),
  };
  const statistics = createStatistics(dependencies);
  await jest.advanceTimersByTimeAsync(0);
  return { ...dependencies, statistics };
}

const getSettings = () => app.storage.settings.store.getState();
const getRequestPaths = () => collector.requests.map(({ path }) => path);
const listQueuedEvents = () => app.storage.statisticsQueue.listEvents(1000);

/** Starts an upload, and returns the function that lets the collector answer it. */
async function startSlowUpload() {
  let sendResponse: (response: Response) => void;
  collector.createResponse.mockReturnValueOnce(new Promise((resolve) => (sendResponse = resolve)));
  app.statistics.trackScreen("today");
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);
  return () => sendResponse(Response.json({ ok: true }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  collector = installFakeCollector();
  testStorage = await createTestStorage();
  app = await launchApp();
});

test("queues, sends and reports nothing without consent", async () => {
  app.statistics.trackScreen("today");
  app.statistics.reportCrash(new Error("render failed"));
  app.appLifecycle.setState("background");
  await jest.runAllTimersAsync();

  expect(await listQueuedEvents()).toEqual([]);
  expect(collector.requests).toEqual([]);
  expect(app.crashReporter.reportedErrors).toEqual([]);
});

describe("with consent", () => {
  beforeEach(() => app.statistics.setConsent(true));

  test("sends screens and failures in one batch", async () => {
    app.statistics.trackScreen("sentence");
    app.statistics.trackFailure("no_sound");
    await jest.runAllTimersAsync();

    const at = app.clock.getNow().toISOString();
    const events = [null, "no_sound"].map((failureCode) => ({
      screen: "sentence",
      failureCode,
      at,
    }));
    expect(collector.requests.map(({ body }) => body)).toEqual([
      { installId: getSettings().installId, events },
    ]);
    expect(await listQueuedEvents()).toEqual([]);
  });

  test("keeps the newest 500 events and sends 100 at a time", async () => {
    app.statistics.trackScreen("setup");
    for (let count = 0; count < 500; count++) app.statistics.trackScreen("today");
    await jest.runAllTimersAsync();

    expect(collector.requests.map(({ body }) => body.events?.length)).toEqual(Array(5).fill(100));
    expect(collector.requests[0].body.events?.[0].screen).toBe("today");
  });

  test.each([
    ["is unreachable", () => Promise.reject(new TypeError("Network request failed"))],
    ["refuses", async () => new Response("", { status: 400 })],
    ["is replaced by a login page", async () => new Response("<p>Log in")],
  ])("stops retrying until the next launch when the collector %s", async (_, createResponse) => {
    await collector.createResponse.withImplementation(createResponse, async () => {
      app.statistics.trackScreen("today");
      await jest.runAllTimersAsync();
    });
    expect(collector.requests).toHaveLength(4);
    expect(await listQueuedEvents()).toHaveLength(1);
    expect(getLogText()).not.toContain(getSettings().installId);

    app = await launchApp();
    expect(collector.requests[4].body).toEqual(collector.requests[0].body);
    expect(await listQueuedEvents()).toEqual([]);
  });

  test("a withdrawal stops crash reports and the upload before it is even stored", async () => {
    const finishUpload = await startSlowUpload();
    app.statistics.trackScreen("my_data");
    expect(app.crashReporter.isEnabled).toBe(true);

    const withdrawal = app.statistics.setConsent(false);
    expect(app.crashReporter.isEnabled).toBe(false);
    expect(collector.requests[0].signal?.aborted).toBe(true);

    app.statistics.trackScreen("settings");
    finishUpload();
    await withdrawal;
    await app.statistics.setConsent(true);
    await jest.runAllTimersAsync();
    expect(collector.requests).toHaveLength(1);
  });

  test("a delete waits for the upload in flight and discards the queue", async () => {
    const finishUpload = await startSlowUpload();
    app.statistics.trackScreen("my_data");
    const deletion = app.statistics.deleteServerRecords();
    await jest.advanceTimersByTimeAsync(0);
    expect(getRequestPaths()).toEqual(["/events"]);

    finishUpload();
    await deletion;
    await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);
    expect(getRequestPaths()).toEqual(["/events", "/delete"]);
  });

  test("events that follow a pending delete are sent only under the new id", async () => {
    await collector.createResponse.withImplementation(
      () => Promise.reject(new TypeError("Network request failed")),
      async () => {
        await app.statistics.deleteServerRecords();
        app.statistics.trackScreen("today");
        await jest.runAllTimersAsync();
      },
    );
    app = await launchApp();

    expect(getRequestPaths()).toEqual(["/delete", "/delete", "/events"]);
    expect(collector.requests[2].body.installId).not.toBe(collector.requests[0].body.installId);
  });
});

test.each([
  ["at the next launch", async () => (app = await launchApp())],
  ["when the network changes", async () => app.network.setConnectionType("cellular")],
])("a failed delete keeps its id and is retried %s", async (_, triggerRetry) => {
  const { installId } = getSettings();
  collector.createResponse.mockResolvedValueOnce(Response.json({ message: "Log in" }));
  await app.statistics.deleteServerRecords();
  expect(getSettings()).toMatchObject({ installId, isServerDeletePending: true });

  await triggerRetry();
  await jest.advanceTimersByTimeAsync(0);
  expect(collector.requests[1]).toMatchObject({ path: "/delete", body: { installId } });
  expect(getSettings().isServerDeletePending).toBe(false);
  expect(getSettings().installId).not.toBe(installId);
});

test("a delete is repeated once, even across a restart, and then the old id is forgotten", async () => {
  const { installId } = getSettings();
  await app.statistics.deleteServerRecords();
  app = await launchApp();
  await jest.runAllTimersAsync();

  expect(collector.requests.map(({ body }) => body)).toEqual([{ installId }, { installId }]);
  expect(JSON.stringify(getSettings())).not.toContain(installId);
});
