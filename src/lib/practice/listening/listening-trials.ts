import { getDayOfYear } from "date-fns/getDayOfYear";
import { parseISO } from "date-fns/parseISO";
import { keyBy, sample, shuffle } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import { PAIR_SIDES, type Catalog } from "@/src/lib/content/catalog";
import type { Pair } from "@/src/lib/content/types";
import type { Storage } from "@/src/lib/data/storage";
import type { DateKey } from "@/src/lib/device/clock";
import type { AudioLibrary } from "@/src/lib/voice/audio-library";
import type { Utterance } from "@/src/lib/voice/synth";
import { planListeningReview } from "./review-schedule";

export const DAILY_TRIAL_COUNT = 5;

/** A review asks each pair at least twice, so that one lucky guess does not pass it. */
const MIN_REVIEW_ROUND_COUNT = 2;

/** The word that one trial plays. */
export type ListeningTrial = Extract<Utterance, { kind: "word" }>;

type ReviewItem = { pair: Pair; firstVoiceIndex: number };

/** Each word comes at least once, and the voices rotate independently of the words. */
export function planDailyTrials(pair: Pair): ListeningTrial[] {
  const sides = range(DAILY_TRIAL_COUNT).map((index) => PAIR_SIDES[index] ?? sample(PAIR_SIDES));
  return shuffle(sides).map((side, index) => ({
    kind: "word",
    pair,
    side,
    voiceIndex: index % pair.voices.length,
  }));
}

/**
 * The pairs of today's listening review. A pair's first voice changes only after it was heard, so
 * audio that was generated ahead stays valid for as long as the learner postpones the review.
 */
export async function listReviewItems(
  { storage, catalog }: { storage: Storage; catalog: Catalog },
  todayKey: DateKey,
): Promise<ReviewItem[]> {
  const { pairIds } = await planListeningReview(storage, todayKey);
  const recordsByPairId = keyBy(await storage.listening.listRecords(), ({ pairId }) => pairId);
  return pairIds.map(catalog.getPair).map((pair) => {
    const dayOfYear = getDayOfYear(parseISO(recordsByPairId[pair.id].lastTrialDateKey));
    return { pair, firstVoiceIndex: (dayOfYear + pair.id) % pair.voices.length };
  });
}

/** Rounds of one trial for each pair, with another voice in each round. */
export function planReviewTrials(items: ReviewItem[]): ListeningTrial[] {
  if (items.length === 0) return [];
  const roundCount = Math.max(MIN_REVIEW_ROUND_COUNT, Math.ceil(DAILY_TRIAL_COUNT / items.length));
  return range(roundCount).flatMap((roundIndex) =>
    items.map(({ pair, firstVoiceIndex }): ListeningTrial => {
      const voiceIndex = (firstVoiceIndex + roundIndex) % pair.voices.length;
      return { kind: "word", pair, side: sample(PAIR_SIDES), voiceIndex };
    }),
  );
}

export function listWordUtterances(pair: Pair, voiceIndex: number): ListeningTrial[] {
  return PAIR_SIDES.map((side) => ({ kind: "word", pair, side, voiceIndex }));
}

/** Replaces a voice that is still being generated with one in which both words are ready. */
export function preferReadyVoice(
  trial: ListeningTrial,
  audioLibrary: Pick<AudioLibrary, "peekClip">,
): ListeningTrial {
  const voiceIndex = [trial.voiceIndex, ...trial.pair.voices.keys()].find((index) =>
    listWordUtterances(trial.pair, index).every((word) => audioLibrary.peekClip(word) !== null),
  );
  return { ...trial, voiceIndex: voiceIndex ?? trial.voiceIndex };
}
