import type { Figure } from "@/scripts/lib/figures";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { readKoreanClips, readNativeClips, type Clip, type Corpus } from "./corpus";
import { insertSilence } from "./degradations";
import { getLabelledStartSeconds, measureAudio, measureClips, type Reading } from "./readings";
import { createShareFigure } from "./statistics";

const PAUSE_SECONDS = 0.5;

type PausedReading = Pick<Reading, "reference"> & { audio: PcmAudio; afterWordIndex: number };

export async function evaluatePauses(corpus: Corpus): Promise<Figure[]> {
  const name = "Inserted 500 ms pauses found at the right word";
  return [
    createShareFigure(`${name}, natives`, await findInsertedPauses(readNativeClips(corpus)), {
      atLeast: 95,
    }),
    createShareFigure(`${name}, Koreans`, await findInsertedPauses(readKoreanClips(corpus))),
  ];
}

/**
 * Inserts one pause into each reading, at a word boundary of the corpus's labels that changes from
 * reading to reading. A boundary within one word of a marked break is left out: it is no fault.
 */
export function insertPauses(readings: Reading[]): PausedReading[] {
  return readings.flatMap((reading, readingIndex) => {
    const { words } = reading.reference.sentence;
    const boundaries = getLabelledStartSeconds(reading)
      .slice(1)
      .map((seconds, afterWordIndex) => ({ seconds, afterWordIndex }))
      .filter((_, index) => ![-1, 0, 1].some((offset) => words[index + offset]?.hasBreakAfter));
    if (boundaries.length === 0) return [];
    const { seconds, afterWordIndex } = boundaries[readingIndex % boundaries.length];
    const audio = insertSilence(reading.audio, seconds, PAUSE_SECONDS);
    return { reference: reading.reference, audio, afterWordIndex };
  });
}

async function findInsertedPauses(clips: Clip[]): Promise<boolean[]> {
  return insertPauses(await measureClips(clips)).map(({ audio, reference, afterWordIndex }) =>
    (measureAudio(audio, reference)?.pauses ?? []).some(
      (pause) =>
        pause.afterWordIndex === afterWordIndex &&
        pause.endSeconds - pause.startSeconds > PAUSE_SECONDS / 2,
    ),
  );
}
