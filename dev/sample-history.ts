import { clamp } from "@/src/lib/analysis/math";
import type { Scores } from "@/src/lib/analysis/types";
import type { Catalog } from "@/src/lib/content/catalog";
import { addDaysToDateKey } from "@/src/lib/data/date-keys";
import { openStorage, type Storage, type StorageDependencies } from "@/src/lib/data/storage";
import type { Clock } from "@/src/lib/device/clock";
import { finishListeningReview } from "@/src/lib/practice/review-schedule";

const TRIAL_COUNT = 5;

type Dependencies = StorageDependencies & { catalog: Catalog };

/**
 * Stores `dayCount` days of practice that end yesterday, with a missed, an unfinished and a
 * review-only day now and then. Every recording is `wavBytes`. Call it before the app starts.
 */
export async function fillSampleHistory(
  dependencies: Dependencies,
  dayCount: number,
  wavBytes: Uint8Array,
): Promise<void> {
  const todayKey = dependencies.clock.getDateKey();
  let dateKey = todayKey;
  const clock: Clock = { getDateKey: () => dateKey, getNow: () => new Date(`${dateKey}T21:00`) };
  const storage = await openStorage({ ...dependencies, clock });

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    dateKey = addDaysToDateKey(todayKey, dayIndex - dayCount);
    if (dayIndex % 13 === 9) continue;
    if (dayIndex % 11 === 5) {
      await finishListeningReview(storage, dateKey, []);
      continue;
    }
    await saveTrials(storage, dependencies.catalog, dayIndex);
    if (dayIndex % 17 !== 7) await saveSessions(storage, dependencies.catalog, dayIndex, wavBytes);
  }
}

async function saveTrials(storage: Storage, catalog: Catalog, dayIndex: number): Promise<void> {
  const { dateKey, pairId } = await storage.dayPlans.getOrCreateTodayPlan();
  const { wordA, wordB } = catalog.getPair(pairId);
  for (let trialIndex = 0; trialIndex < TRIAL_COUNT; trialIndex += 1) {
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
