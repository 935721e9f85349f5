import { createTestStorage, saveTestSession, saveTestTrial } from "@/test/test-storage";
import { loadCalendarMonth } from "./calendar-month";

test("a month is laid out in weeks from Sunday", async () => {
  const { storage } = await createTestStorage();
  const { weeks } = await loadCalendarMonth(storage, "2028-03-31", -1);
  const dateKeys = weeks.flat().map((date) => date?.dateKey);
  expect(dateKeys).toHaveLength(35);
  expect(dateKeys.indexOf("2028-02-01")).toBe(2);
  expect(dateKeys.filter(Boolean)).toHaveLength(29);
});

test("dates are marked as completed, reviewed or started", async () => {
  const { storage, clock } = await createTestStorage();
  const { dateKey } = await saveTestSession(storage);
  clock.advanceDays(1);
  await saveTestSession(storage, { dateKey });
  clock.advanceDays(1);
  await saveTestTrial(storage, true);
  const month = await loadCalendarMonth(storage, clock.getDateKey(), 0);
  expect(month.weeks.flat().filter((date) => date?.mark)).toEqual([
    { dateKey: "2027-01-08", mark: "completed", hasDayReview: true },
    { dateKey: "2027-01-09", mark: "reviewed", hasDayReview: false },
    { dateKey: "2027-01-10", mark: "started", hasDayReview: true },
  ]);
  expect(month.practicedDateCount).toBe(2);
});

test("earlier practice is found behind a month without a gap", async () => {
  const { storage, clock } = await createTestStorage();
  while (clock.getDateKey() < "2027-03-01") {
    await saveTestSession(storage);
    clock.advanceDays(1);
  }
  expect(await loadCalendarMonth(storage, "2027-03-01", -1)).toMatchObject({
    hasEarlierPractice: true,
  });
  expect(await loadCalendarMonth(storage, "2027-03-01", -2)).toMatchObject({
    hasEarlierPractice: false,
  });
});
