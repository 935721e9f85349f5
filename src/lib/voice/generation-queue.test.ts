import { createGenerationQueue, type JobPriority } from "./generation-queue";

function createHarness() {
  const queue = createGenerationQueue();
  const startedKeys: string[] = [];
  const finishers = new Map<string, () => void>();
  const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
  const enqueueJob = (key: string, priority: JobPriority) =>
    queue.enqueueJob({
      key,
      priority,
      run: (signal) =>
        new Promise((resolve, reject) => {
          startedKeys.push(key);
          finishers.set(key, () => resolve(`${key} result`));
          signal.addEventListener("abort", () => reject(new Error("aborted")));
        }),
    });
  const finishJob = async (key: string) => {
    await flushPromises();
    finishers.get(key)!();
    await flushPromises();
  };
  return { queue, startedKeys, enqueueJob, finishJob, flushPromises };
}

test("runs one job at a time", async () => {
  const { startedKeys, enqueueJob, flushPromises } = createHarness();
  void enqueueJob("first", "today");
  void enqueueJob("second", "today");
  await flushPromises();
  expect(startedKeys).toEqual(["first"]);
});

test("runs today's job before the next day's", async () => {
  const { startedKeys, enqueueJob, finishJob } = createHarness();
  void enqueueJob("next", "ahead");
  void enqueueJob("current", "today");
  await finishJob("current");
  expect(startedKeys).toEqual(["current", "next"]);
});

test("interrupts a background job for a visible one and completes it afterwards", async () => {
  const { startedKeys, enqueueJob, finishJob, flushPromises } = createHarness();
  const backgroundResult = enqueueJob("background", "ahead");
  await flushPromises();
  void enqueueJob("screen", "visible");
  await finishJob("screen");
  await finishJob("background");
  expect(startedKeys).toEqual(["background", "screen", "background"]);
  expect(await backgroundResult).toBe("background result");
});

test("a visible request joins the running job with the same key", async () => {
  const { startedKeys, enqueueJob, finishJob, flushPromises } = createHarness();
  void enqueueJob("sentence", "today");
  await flushPromises();
  const result = enqueueJob("sentence", "visible");
  await finishJob("sentence");
  expect(await result).toBe("sentence result");
  expect(startedKeys).toEqual(["sentence"]);
});

test("the latest visible request runs before those of screens that the learner has left", async () => {
  const { startedKeys, enqueueJob, flushPromises } = createHarness();
  void enqueueJob("current screen", "today");
  void enqueueJob("previous screen", "visible");
  void enqueueJob("current screen", "visible");
  await flushPromises();
  expect(startedKeys).toEqual(["current screen"]);
});

test("a failed job rejects without stopping the queue", async () => {
  const { queue } = createHarness();
  const run = () => Promise.reject(new Error("no model"));
  const failure = queue.enqueueJob({ key: "a", priority: "today", run });
  const success = queue.enqueueJob({ key: "b", priority: "today", run: async () => 7 });
  await expect(failure).rejects.toThrow("no model");
  expect(await success).toBe(7);
});
