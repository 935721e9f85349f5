import type { Figure } from "@/scripts/lib/figures";
import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import { readKoreanClips, readNativeClips, type Clip, type Corpus } from "./corpus";
import { insertSilence } from "./degradations";
import {
  getLabelledStartSeconds,
  measureAudio,
  measureClips,
  sampleEvenly,
  type Reading,
} from "./readings";
import { createShareFigure } from "./statistics";

const PAUSE_SECONDS = 0.5;
const SAMPLE_COUNT = 200;

type Boundary = { reading: Reading; seconds: number; afterWordIndex: number };

type PausedReading = Pick<Reading, "reference"> & {
  measurement: SentenceMeasurement | null;
  afterWordIndex: number;
};

export async function evaluatePauses(corpus: Corpus): Promise<Figure[]> {
  const name = "Inserted 500 ms pauses found at the right word";
  return [
    createShareFigure(`${name}, natives`, await findInsertedPauses(readNativeClips(corpus)), {
      atLeast: 95,
    }),
    createShareFigure(`${name}, Koreans`, await findInsertedPauses(readKoreanClips(corpus))),
  ];
}

/** Inserts a pause at one word boundary at a time, and measures the result. */
export function measureInsertedPauses(readings: Reading[]): PausedReading[] {
  return sampleEvenly(readings.flatMap(listBoundaries), SAMPLE_COUNT).map(
    ({ reading: { audio, reference }, seconds, afterWordIndex }) => ({
      reference,
      measurement: measureAudio(insertSilence(audio, seconds, PAUSE_SECONDS), reference),
      afterWordIndex,
    }),
  );
}

/** Takes the corpus's own labels. A pause within one word of a marked break may be no fault. */
function listBoundaries(reading: Reading): Boundary[] {
  const { words } = reading.reference.sentence;
  return getLabelledStartSeconds(reading)
    .slice(1)
    .map((seconds, afterWordIndex) => ({ reading, seconds, afterWordIndex }))
    .filter((_, index) => ![-1, 0, 1].some((offset) => words[index + offset]?.hasBreakAfter));
}

async function findInsertedPauses(clips: Clip[]): Promise<boolean[]> {
  return measureInsertedPauses(await measureClips(clips)).map(({ measurement, afterWordIndex }) =>
    (measurement?.pauses ?? []).some(
      (pause) =>
        pause.afterWordIndex === afterWordIndex &&
        pause.endSeconds - pause.startSeconds > PAUSE_SECONDS / 2,
    ),
  );
}
