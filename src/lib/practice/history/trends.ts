import { computeMean } from "@/src/lib/analysis/math";
import type { Scores } from "@/src/lib/analysis/types";
import type { Contrast } from "@/src/lib/content/types";
import type { TrialCounts } from "@/src/lib/data/progress/listening";
import { SCORE_NAMES } from "@/src/lib/data/records";
import type { Storage } from "@/src/lib/data/storage";
import type { DateKey } from "@/src/lib/device/clock";

/** As many points as stay distinct on a 320-point screen. */
const MAX_CHARTED_DAY_COUNT = 30;

/** A week of days evens out easy and hard sentences. */
const MAX_AVERAGED_DAY_COUNT = 7;

type ScoreTrend = {
  name: keyof Scores;
  /** Each day's best, oldest first. */
  values: number[];
  recentMean: number;
  /** `recentMean` less the mean of as many days before. */
  change: number;
};

export type ScoreTrends = {
  startDateKey: DateKey;
  endDateKey: DateKey;
  averagedDayCount: number;
  trends: ScoreTrend[];
};

export type ContrastResult = TrialCounts & { contrast: Contrast; accuracy: number };

type Trends = {
  /** Null until two days have scores. */
  scores: ScoreTrends | null;
  /** Lowest accuracy first. */
  contrastResults: ContrastResult[];
};

export async function loadTrends(storage: Storage, contrasts: Contrast[]): Promise<Trends> {
  return {
    scores: await loadScoreTrends(storage),
    contrastResults: await loadContrastResults(storage, contrasts),
  };
}

async function loadScoreTrends(storage: Storage): Promise<ScoreTrends | null> {
  const days = (await storage.progress.listScoredDays(MAX_CHARTED_DAY_COUNT)).reverse();
  const averagedDayCount = Math.min(MAX_AVERAGED_DAY_COUNT, Math.floor(days.length / 2));
  if (averagedDayCount === 0) return null;
  const trends = SCORE_NAMES.map((name) => {
    const values = days.flatMap((day) => day.bestScores?.[name] ?? []);
    const recentMean = Math.round(computeMean(values.slice(-averagedDayCount)));
    const earlierMean = computeMean(values.slice(-2 * averagedDayCount, -averagedDayCount));
    return { name, values, recentMean, change: recentMean - Math.round(earlierMean) };
  });
  const endDateKey = days[days.length - 1].dateKey;
  return { startDateKey: days[0].dateKey, endDateKey, averagedDayCount, trends };
}

async function loadContrastResults(
  storage: Storage,
  contrasts: Contrast[],
): Promise<ContrastResult[]> {
  const accuracies = await storage.listening.listContrastAccuracies();
  return contrasts
    .flatMap((contrast) => {
      const counts = accuracies.find(({ contrastId }) => contrastId === contrast.id);
      if (counts === undefined) return [];
      return { ...counts, contrast, accuracy: counts.correctTrialCount / counts.trialCount };
    })
    .sort((a, b) => a.accuracy - b.accuracy);
}
