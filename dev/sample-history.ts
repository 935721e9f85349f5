import { clamp } from "@/src/lib/analysis/math";
import type { Scores } from "@/src/lib/analysis/types";
import type { Catalog } from "@/src/lib/content/catalog";
import { addDaysToDateKey } from "@/src/lib/data/date-keys";
import { openStorage, type Storage, type StorageDependencies } from "@/src/lib/data/storage";
import type { Clock } from "@/src/lib/device/clock";
import type { CalendarMark } from "@/src/lib/practice/history/calendar-month";
import { DAILY_TRIAL_COUNT } from "@/src/lib/practice/listening/listening-trials";
import { finishListeningReview } from "@/src/lib/practice/listening/review-schedule";

/** Three readings of the sentence and one of each word. */
export const SESSIONS_PER_DAY = 5;

type Dependencies = StorageDependencies & { catalog: Catalog };

/**
 * Stores `completedDayCount` days of practice that end yesterday, with a missed, an unfinished and a
 * review-only day now and then. Every recording is `wavBytes`. Call it before the app starts.
 */
export async function fillSampleHistory(
  dependencies: Dependencies,
  completedDayCount: number,
  wavBytes: Uint8Array,
): Promise<void> {
  const { catalog, database } = dependencies;
  const todayKey = dependencies.clock.getDateKey();
  let dateKey = todayKey;
  const clock: Clock = { getDateKey: () => dateKey, getNow: () => new Date(`${dateKey}T21:00`) };
  const storage = await openStorage({ ...dependencies, clock });

  // Hundreds of commits are slow when each one waits for the disk.
  await database.runScript("PRAGMA synchronous = OFF");
  const dayKinds = listDayKinds(completedDayCount);
  for (const [dayIndex, kind] of dayKinds.entries()) {
    dateKey = addDaysToDateKey(todayKey, dayIndex - dayKinds.length);
    if (kind === "reviewed") await finishListeningReview(storage, dateKey, []);
    if (kind === "started" || kind === "completed") await saveTrials(storage, catalog, dayIndex);
    if (kind === "completed") await saveSessions(storage, catalog, dayIndex, wavBytes);
  }
  await database.runScript("PRAGMA synchronous = FULL");
}

/** Null is a missed day. */
function listDayKinds(completedDayCount: number): (CalendarMark | null)[] {
  const kinds: (CalendarMark | null)[] = [];
  for (let index = 0; index < completedDayCount; index += 1) {
    if (index % 13 === 9) kinds.push(null);
    if (index % 11 === 5) kinds.push("reviewed");
    if (index % 15 === 7) kinds.push("started");
    kinds.push("completed");
  }
  return kinds;
}

async function saveTrials(storage: Storage, catalog: Catalog, dayIndex: number): Promise<void> {
  const { dateKey, pairId } = await storage.dayPlans.getOrCreateTodayPlan();
  const { wordA, wordB } = catalog.getPair(pairId);
  for (let trialIndex = 0; trialIndex < DAILY_TRIAL_COUNT; trialIndex += 1) {
    const chosen = trialIndex < dayIndex % 3 ? wordB : wordA;
    await storage.listening.saveTrial({ source: "daily", pairId, dateKey, played: wordA, chosen });
  }
}

async function saveSessions(
  storage: Storage,
  catalog: Catalog,
  dayIndex: number,
  wavBytes: Uint8Array,
): Promise<void> {
  const { dateKey, pairId } = await storage.dayPlans.getOrCreateTodayPlan();
  const { wordA, wordB } = catalog.getPair(pairId);
  for (const [attemptIndex, targetWord] of [null, null, null, wordA, wordB].entries()) {
    await storage.sessions.saveSession({
      dateKey,
      practiceDateKey: dateKey,
      targetWord,
      startedAt: new Date(`${dateKey}T21:0${attemptIndex}`),
      status: "measured",
      measurement: { scores: createScores(dayIndex, attemptIndex), sentenceMatch: "same" },
      tipCode: targetWord === null ? "good_attempt" : null,
      wavBytes,
    });
  }
}

/** Scores that rise over the days and within a day, with a repeatable variation. */
function createScores(dayIndex: number, attemptIndex: number): Scores {
  const gain = 30 * Math.tanh(dayIndex / 40) + 5 * attemptIndex;
  const [intonation, rate, phrasing] = [43, 51, 58].map((baseScore) =>
    clamp(Math.round(baseScore + gain + 8 * Math.sin(baseScore * dayIndex ** 2)), 0, 100),
  );
  return { intonation, rate, phrasing };
}
