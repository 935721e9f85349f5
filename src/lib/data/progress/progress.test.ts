import {
  createMeasurement,
  createTestStorage,
  saveTestSession,
  saveTestTrial,
} from "@/test/test-storage";

test("a day's best values come from its whole readings, metric by metric", async () => {
  const { storage, clock } = await createTestStorage();
  for (const measurement of [
    createMeasurement({ intonation: 90, rate: 10, phrasing: 0 }),
    createMeasurement({ intonation: 20, rate: 60, phrasing: 0 }),
    createMeasurement({ intonation: 100, rate: 100, phrasing: 100 }, "different"),
  ]) {
    await saveTestSession(storage, { measurement });
  }
  expect(await storage.progress.getDaySummary(clock.getDateKey())).toMatchObject({
    sessionCount: 3,
    bestScores: { intonation: 90, rate: 60, phrasing: 0 },
  });
});

test("review trials count for their contrast and not for the day", async () => {
  const { storage, clock } = await createTestStorage();
  const dateKey = clock.getDateKey();
  await saveTestTrial(storage, false);
  await storage.listening.saveTrial({
    source: "review",
    pairId: 3,
    dateKey,
    played: "fan",
    chosen: "fan",
  });
  expect(await storage.progress.getDaySummary(dateKey)).toMatchObject({
    trialCount: 1,
    correctTrialCount: 0,
  });
  expect(await storage.listening.listContrastAccuracies()).toEqual([
    { contrastId: "odd", trialCount: 2, correctTrialCount: 1 },
  ]);
});

test("active days come in pages, without days that were only opened", async () => {
  const { storage, clock } = await createTestStorage();
  await saveTestSession(storage);
  clock.advanceDays(1);
  await storage.dayPlans.getOrCreateTodayPlan();
  clock.advanceDays(1);
  await saveTestTrial(storage, true);
  expect(await storage.progress.listActiveDays(null, 1)).toMatchObject([{ dateKey: "2027-01-10" }]);
  expect(await storage.progress.listActiveDays("2027-01-09", 5)).toMatchObject([
    { dateKey: "2027-01-08" },
  ]);
});

test("the course summary compares the first week with the latest", async () => {
  const { storage, clock } = await createTestStorage();
  const sessions = [];
  for (let dayNumber = 1; dayNumber <= 20; dayNumber += 1) {
    const measurement = createMeasurement({ intonation: dayNumber });
    sessions.push(await saveTestSession(storage, { measurement }));
    clock.advanceDays(dayNumber === 12 ? 2 : 1);
  }
  expect(await storage.progress.getCourseSummary()).toMatchObject({
    completedDayCount: 20,
    sessionCount: 20,
    longestStreakDayCount: 12,
    thenScores: { intonation: 4 },
    nowScores: { intonation: 17 },
    recordings: { first: sessions[0], last: sessions[19] },
  });
});

test("the course summary of a fresh install has no scores or recordings", async () => {
  const { storage } = await createTestStorage();
  expect(await storage.progress.getCourseSummary()).toMatchObject({
    completedDayCount: 0,
    longestStreakDayCount: 0,
    thenScores: null,
    recordings: null,
  });
});
