import { createFakeAppLifecycle } from "@/test/fakes/fake-app-lifecycle";
import { createNativeRuntime, IDLE_TIMEOUT_MS } from "./native-inference-runtime";

const RUN_DURATION_MS = 1000;

const mockRunner = {
  runGraph: () => new Promise((resolve) => setTimeout(resolve, RUN_DURATION_MS, { outputs: [] })),
  cancelRun: jest.fn(),
  releaseSessions: jest.fn(),
};
jest.mock("@/modules/synth", () => ({ createModelRunner: () => mockRunner }));

function setUpRuntime() {
  const appLifecycle = createFakeAppLifecycle();
  const runtime = createNativeRuntime({ modelUri: "file:///test.model", appLifecycle });
  const completeRun = (signal?: AbortSignal) =>
    Promise.all([
      runtime.runGraph("encoder", {}, signal),
      jest.advanceTimersByTimeAsync(RUN_DURATION_MS),
    ]);
  return { appLifecycle, runtime, completeRun };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("releases the sessions after the idle timeout, counted from the last run", async () => {
  const { completeRun } = setUpRuntime();
  await completeRun();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  await completeRun();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  expect(mockRunner.releaseSessions).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(mockRunner.releaseSessions).toHaveBeenCalledTimes(1);
});

test.each([
  ["background", 1],
  ["inactive", 0],
] as const)("the state %s causes %i releases", async (state, releaseCount) => {
  const { appLifecycle, completeRun } = setUpRuntime();
  await completeRun();
  appLifecycle.setState(state);
  await jest.advanceTimersByTimeAsync(0);
  expect(mockRunner.releaseSessions).toHaveBeenCalledTimes(releaseCount);
});

test("a run in progress completes when the app enters the background", async () => {
  const { appLifecycle, runtime } = setUpRuntime();
  const run = runtime.runGraph("encoder", {});
  await jest.advanceTimersByTimeAsync(1);
  appLifecycle.setState("background");
  await jest.advanceTimersByTimeAsync(1);
  expect(mockRunner.releaseSessions).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS);
  await expect(run).resolves.toEqual({});
});

test("a run that starts in the background releases its session when it ends", async () => {
  const { appLifecycle, completeRun } = setUpRuntime();
  appLifecycle.setState("background");
  await completeRun();
  expect(mockRunner.releaseSessions).toHaveBeenCalledTimes(2);
});

test("aborting a completed run does not cancel a later one", async () => {
  const { completeRun } = setUpRuntime();
  const controller = new AbortController();
  await completeRun(controller.signal);
  controller.abort();
  expect(mockRunner.cancelRun).not.toHaveBeenCalled();
});
