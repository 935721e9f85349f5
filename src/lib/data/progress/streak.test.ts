import fc from "fast-check";
import { addDaysToDateKey } from "@/src/lib/data/date-keys";
import { createTestStorage, saveTestSession } from "@/test/test-storage";

test("the streak lasts while today is open, and ends after a missed day", async () => {
  const { storage, clock } = await createTestStorage();
  await saveTestSession(storage);
  clock.advanceDays(1);
  await saveTestSession(storage);
  expect(await storage.progress.getStreak()).toMatchObject({ dayCount: 2, isPracticedToday: true });
  clock.advanceDays(1);
  expect(await storage.progress.getStreak()).toMatchObject({
    dayCount: 2,
    isPracticedToday: false,
  });
  clock.advanceDays(1);
  expect(await storage.progress.getStreak()).toMatchObject({ dayCount: 0 });
});

test("a review counts for the date on which it was practised, in a week from Sunday", async () => {
  const { storage, clock } = await createTestStorage();
  const friday = await storage.dayPlans.getOrCreateTodayPlan();
  clock.advanceDays(1);
  await saveTestSession(storage, { dateKey: friday.dateKey });
  const { week } = await storage.progress.getStreak();
  expect(week.slice(5)).toEqual([
    { dateKey: "2027-01-08", isPracticed: false },
    { dateKey: "2027-01-09", isPracticed: true },
  ]);
});

test("dates that arrive in any order give the length of the unbroken run", async () => {
  const daysAgoLists = fc.array(fc.integer({ min: 0, max: 10 }), { maxLength: 30, size: "max" });
  await fc.assert(
    fc.asyncProperty(daysAgoLists, async (daysAgoList) => {
      const { storage, clock } = await createTestStorage();
      for (const daysAgo of [0, ...daysAgoList]) {
        await storage.listening.saveFinishedReview(
          addDaysToDateKey(clock.getDateKey(), -daysAgo),
          [],
        );
      }
      let expectedDayCount = 1;
      while (daysAgoList.includes(expectedDayCount)) expectedDayCount += 1;
      expect((await storage.progress.getStreak()).dayCount).toBe(expectedDayCount);
    }),
  );
});
