import { mapWithProgress } from "@/scripts/lib/command";
import { getTextReference } from "@/scripts/lib/references";
import { createArray } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { analyzeRecording } from "@/src/lib/analysis/recording-analyzer";
import { prepareReference, type Reference } from "@/src/lib/analysis/reference";
import type { Scores, SentenceMeasurement } from "@/src/lib/analysis/types";
import type { Clip } from "./corpus";

export const SCORE_NAMES: (keyof Scores)[] = ["intonation", "rate", "phrasing"];

type PreparedText = { reference: Reference; nativeAudio: PcmAudio };

/** A clip that the app measured against the native audio of its text. */
export type Reading = Clip & PreparedText & { measurement: SentenceMeasurement };

// Most sections start from the same readings.
const preparedTexts = new Map<string, PreparedText>();
const measurementsByPath = new Map<string, SentenceMeasurement | null>();

/** Leaves out the clips that are not measured. The measurability section counts those. */
export async function measureClips(clips: Clip[]): Promise<Reading[]> {
  const readings = await mapWithProgress("Measuring", clips, async (clip) => {
    const prepared = preparedTexts.get(clip.text) ?? (await prepareText(clip.text));
    preparedTexts.set(clip.text, prepared);
    const measurement =
      measurementsByPath.get(clip.path) ?? measureAudio(clip.audio, prepared.reference);
    measurementsByPath.set(clip.path, measurement);
    return measurement ? [{ ...clip, ...prepared, measurement }] : [];
  });
  return readings.flat();
}

/** Returns null if the app would show no scores. */
export function measureAudio(audio: PcmAudio, reference: Reference): SentenceMeasurement | null {
  const analysis = analyzeRecording(audio, reference);
  return analysis.status === "measured" ? analysis.measurement : null;
}

/** Returns the corpus's start time of each word, or none if its words are not the sentence's. */
export function getLabelledStartSeconds({ words, reference }: Reading): number[] {
  return words?.length === reference.sentence.words.length ? words.map((word) => word.start) : [];
}

/** Returns at most `count` items, evenly spaced. */
export function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  const step = Math.max(1, items.length / count);
  return createArray(Math.min(count, items.length), (index) => items[Math.floor(index * step)]);
}

async function prepareText(text: string): Promise<PreparedText> {
  const { sentence, audio } = await getTextReference(text);
  return { reference: await prepareReference(sentence, audio), nativeAudio: audio };
}
