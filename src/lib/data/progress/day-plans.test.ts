import { createMeasurement, createTestStorage, saveTestSession } from "@/test/test-storage";

test("the first plan is day 1 with the first pair", async () => {
  const { storage } = await createTestStorage();
  expect(await storage.dayPlans.getOrCreateTodayPlan()).toEqual({
    dateKey: "2027-01-08",
    dayNumber: 1,
    pairId: 1,
    completed: false,
  });
});

test("concurrent requests create one plan", async () => {
  const { dayPlans } = (await createTestStorage()).storage;
  const plans = await Promise.all([
    dayPlans.getOrCreateTodayPlan(),
    dayPlans.getOrCreateTodayPlan(),
  ]);
  expect(plans[0]).toEqual(plans[1]);
});

test("a reading completes the day, whose plan stays until midnight", async () => {
  const { storage } = await createTestStorage();
  await saveTestSession(storage);
  expect(await storage.dayPlans.getOrCreateTodayPlan()).toMatchObject({
    dayNumber: 1,
    completed: true,
  });
});

test("missed days skip no pair", async () => {
  const { storage, clock } = await createTestStorage();
  await saveTestSession(storage);
  clock.advanceDays(10);
  expect(await storage.dayPlans.getOrCreateTodayPlan()).toMatchObject({ dayNumber: 2, pairId: 2 });
});

test.each([
  ["a not measured sentence", { status: "not_measured" }],
  ["a partial sentence", { measurement: createMeasurement({}, "partial") }],
  ["a different sentence", { measurement: createMeasurement({}, "different") }],
  ["a word", { targetWord: "thin" }],
] as const)("%s leaves the pair for the next day", async (_name, overrides) => {
  const { storage, clock } = await createTestStorage();
  await saveTestSession(storage, overrides);
  clock.advanceDays(1);
  expect(await storage.dayPlans.getOrCreateTodayPlan()).toMatchObject({ dayNumber: 1 });
});

test("a stored plan wins after the clock moves backwards", async () => {
  const { storage, clock } = await createTestStorage();
  await saveTestSession(storage);
  clock.advanceDays(1);
  await saveTestSession(storage);
  clock.advanceDays(-1);
  expect(await storage.dayPlans.getOrCreateTodayPlan()).toMatchObject({ dayNumber: 1 });
});

test("practice that runs past midnight completes the day on which it began", async () => {
  const { storage, clock } = await createTestStorage();
  const { dateKey } = await storage.dayPlans.getOrCreateTodayPlan();
  clock.advanceHours(15.1);
  await saveTestSession(storage, { dateKey, practiceDateKey: dateKey });
  expect(await storage.dayPlans.getPlan(dateKey)).toMatchObject({ completed: true });
});

test("a review of an unfinished day does not advance the plan", async () => {
  const { storage, clock } = await createTestStorage();
  const { dateKey } = await storage.dayPlans.getOrCreateTodayPlan();
  clock.advanceDays(1);
  await saveTestSession(storage, { dateKey });
  clock.advanceDays(1);
  expect(await storage.dayPlans.getOrCreateTodayPlan()).toMatchObject({ dayNumber: 1 });
});
