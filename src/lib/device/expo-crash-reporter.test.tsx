// Runs the real Sentry SDK, which needs React Native's environment, with `fetch` replaced.
import * as Sentry from "@sentry/react-native";
import { createExpoCrashReporter } from "./expo-crash-reporter";

const PRIVATE_TEXT = "Minji said thin ice";
const CONFIG = { sentryDsn: "https://key@sentry.invalid/1", appVersion: "1.2.3" };
const fetchMock = jest.fn();
const reporter = createExpoCrashReporter(CONFIG);

// On any other engine than Hermes, Sentry replaces the global Promise.
Object.assign(globalThis, {
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() },
});

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue(new Response("{}"));
  Sentry.getCurrentScope().setClient(undefined);
});

async function getSentBodies(): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(60_000);
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

test("does not initialize Sentry before consent", async () => {
  reporter.setEnabled(false);
  reporter.reportError(new Error("early"));

  expect(Sentry.getClient()).toBeUndefined();
  expect(await getSentBodies()).toEqual([]);
});

test("sends the error's type and stack, and no message, breadcrumb or user", async () => {
  reporter.setEnabled(true);
  Sentry.addBreadcrumb({ category: "touch", message: PRIVATE_TEXT });
  Sentry.setUser({ username: PRIVATE_TEXT });
  reporter.reportError(new RangeError(PRIVATE_TEXT));
  reporter.reportError({ transcript: PRIVATE_TEXT });

  const bodies = await getSentBodies();
  expect(bodies).toHaveLength(2);
  expect(bodies.join()).not.toContain("Minji");
  const event = JSON.parse(bodies[0].split("\n")[2]);
  expect(event).toMatchObject({
    release: "sorijjak@1.2.3",
    exception: { values: [{ type: "RangeError" }] },
  });
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);
});

test("does not send a line of the message that reads like a stack frame", async () => {
  reporter.setEnabled(true);
  reporter.reportError(new Error(`Unexpected text:\n at noon ${PRIVATE_TEXT}`));

  expect(await getSentBodies()).toEqual([expect.not.stringContaining("Minji")]);
});

test("reports an uncaught error", async () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  await jest.isolateModulesAsync(async () => {
    // Sentry installs its global handler once for each copy of the SDK.
    jest.requireActual("./expo-crash-reporter").createExpoCrashReporter(CONFIG).setEnabled(true);
    ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE_TEXT), true);

    expect(await getSentBodies()).toEqual([expect.stringContaining('"level":"fatal"')]);
  });
});

test("drops a report that is still being prepared when consent is withdrawn", async () => {
  reporter.setEnabled(true);
  Sentry.getClient()?.addEventProcessor(async (event) => event);
  reporter.reportError(new Error("before"));
  reporter.setEnabled(false);
  reporter.reportError(new Error("after"));

  expect(await getSentBodies()).toEqual([]);
});

test("reports again after consent is given again", async () => {
  [true, false, true].forEach(reporter.setEnabled);
  reporter.reportError(new Error("again"));

  expect(await getSentBodies()).toHaveLength(1);
});

test("drops a report when Sentry is unreachable", async () => {
  fetchMock.mockRejectedValue(new TypeError("Network request failed"));
  reporter.setEnabled(true);
  reporter.reportError(new Error("offline"));

  expect(await getSentBodies()).toHaveLength(1);
});
