import { createTestStorage, type TestStorage } from "@/test/test-storage";
import { finishListeningReview, planListeningReview } from "./review-schedule";

function saveTrial({ storage, clock }: TestStorage, pairId: number, isCorrect: boolean) {
  return storage.listening.saveTrial({
    source: "review",
    pairId,
    dateKey: clock.getDateKey(),
    played: "thin",
    chosen: isCorrect ? "thin" : "sin",
  });
}

function planReview({ storage, clock }: TestStorage) {
  return planListeningReview(storage, clock.getDateKey());
}

/** Misses pair 1 on day 0, then reviews it daily, and returns the days on which it was due. */
async function listDueDays(missedDay?: number) {
  const device = await createTestStorage();
  await saveTrial(device, 1, false);
  const dueDays = [];
  for (let day = 1; day <= 100; day += 1) {
    device.clock.advanceDays(1);
    const { pairIds, duePairCount } = await planReview(device);
    if (duePairCount === 1) dueDays.push(day);
    await saveTrial(device, 1, day !== missedDay);
    await finishListeningReview(device.storage, device.clock.getDateKey(), pairIds);
  }
  return dueDays;
}

test("a missed pair returns after 1, 3, 7, 14 and 30 days, however often it is heard between", async () => {
  expect(await listDueDays()).toEqual([1, 4, 11, 25, 55]);
});

test("another miss restarts the intervals", async () => {
  expect(await listDueDays(11)).toEqual([1, 4, 11, 12, 15, 22, 36, 66]);
});

test("there is nothing to review before the first trial", async () => {
  expect(await planReview(await createTestStorage())).toEqual({ pairIds: [], duePairCount: 0 });
});

test("due pairs come first, and the least recently heard fill the review", async () => {
  const device = await createTestStorage();
  for (const pairId of [7, 6, 5, 4, 3, 2, 1]) {
    await saveTrial(device, pairId, pairId !== 2);
    device.clock.advanceDays(1);
  }
  expect(await planReview(device)).toEqual({ pairIds: [2, 7, 6, 5, 4], duePairCount: 1 });
});

test("only a finished review keeps the streak, and it does not advance the plan", async () => {
  const device = await createTestStorage();
  const { storage, clock } = device;
  await saveTrial(device, 1, true);
  expect(await storage.progress.getStreak()).toMatchObject({ dayCount: 0 });
  await finishListeningReview(storage, clock.getDateKey(), [1]);
  expect(await storage.progress.getStreak()).toMatchObject({ dayCount: 1 });
  expect(await storage.dayPlans.getOrCreateTodayPlan()).toMatchObject({ completed: false });
});
