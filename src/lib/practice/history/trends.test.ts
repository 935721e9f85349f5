import {
  createMeasurement,
  createTestStorage,
  saveTestSession,
  saveTestTrial,
} from "@/test/test-storage";
import { loadTrends } from "./trends";

async function loadIntonationTrend(dailyScores: number[]) {
  const { storage, clock } = await createTestStorage();
  for (const intonation of dailyScores) {
    await saveTestSession(storage, { measurement: createMeasurement({ intonation }) });
    clock.advanceDays(1);
  }
  return (await loadTrends(storage, [])).scores?.trends[0];
}

test("one scored day has no trend", async () => {
  expect(await loadIntonationTrend([50])).toBeUndefined();
});

test("a score of 0 is charted like any other", async () => {
  expect(await loadIntonationTrend([40, 0])).toEqual({
    name: "intonation",
    values: [40, 0],
    recentMean: 0,
    change: -40,
  });
});

test("the change compares the latest seven days with the seven before", async () => {
  const trend = await loadIntonationTrend([5, 5, ...Array(7).fill(60), ...Array(7).fill(72)]);
  expect(trend).toMatchObject({ recentMean: 72, change: 12 });
});

test("practised contrasts come lowest accuracy first", async () => {
  const { storage, clock } = await createTestStorage();
  await saveTestTrial(storage, true);
  await saveTestSession(storage);
  clock.advanceDays(1);
  await saveTestTrial(storage, true);
  await saveTestTrial(storage, false);
  const contrasts = ["odd", "even", "unpractised"].map((id) => ({ id, label: id, labelKo: id }));
  expect((await loadTrends(storage, contrasts)).contrastResults).toMatchObject([
    { contrast: { id: "even" }, accuracy: 0.5 },
    { contrast: { id: "odd" }, accuracy: 1 },
  ]);
});
