import { getDayOfYear } from "date-fns/getDayOfYear";
import { parseISO } from "date-fns/parseISO";
import { sample, shuffle } from "es-toolkit/array";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import type { Pair, PairSide } from "@/src/lib/content/types";
import type { DateKey } from "@/src/lib/device/clock";
import type { AudioLibrary } from "@/src/lib/voice/audio-library";
import type { Utterance } from "@/src/lib/voice/synth";

export const DAILY_TRIAL_COUNT = 5;

/** A review asks each pair at least twice, so that one lucky guess does not pass it. */
const MIN_REVIEW_ROUND_COUNT = 2;

/** The word that one trial plays. */
export type ListeningTrial = Extract<Utterance, { kind: "word" }>;

/** Each word comes at least once, and the voices rotate independently of the words. */
export function planDailyTrials(pair: Pair): ListeningTrial[] {
  const sides = Array.from(
    { length: DAILY_TRIAL_COUNT },
    (_, index) => PAIR_SIDES[index] ?? sample(PAIR_SIDES),
  );
  return shuffle(sides).map((side, index) => ({
    kind: "word",
    pair,
    side,
    voiceIndex: index % pair.voices.length,
  }));
}

/** Rounds of one trial for each pair, with another voice in each round. */
export function planReviewTrials(pairs: Pair[], dateKey: DateKey): ListeningTrial[] {
  if (pairs.length === 0) return [];
  const roundCount = Math.max(MIN_REVIEW_ROUND_COUNT, Math.ceil(DAILY_TRIAL_COUNT / pairs.length));
  return Array.from({ length: roundCount }, (_, roundIndex) =>
    pairs.map((pair): ListeningTrial => {
      const voiceIndex = getReviewVoiceIndex(pair, dateKey, roundIndex);
      return { kind: "word", pair, side: sample(PAIR_SIDES), voiceIndex };
    }),
  ).flat();
}

/** Differs from day to day, yet is known early enough to generate the audio ahead. */
export function getReviewVoiceIndex(pair: Pair, dateKey: DateKey, roundIndex: number): number {
  return (getDayOfYear(parseISO(dateKey)) + pair.id + roundIndex) % pair.voices.length;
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
