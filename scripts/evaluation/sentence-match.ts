import type { Figure } from "@/scripts/lib/figures";
import { sliceAudio } from "@/src/lib/analysis/pcm";
import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import { readClips, readKoreanClips, type Corpus } from "./corpus";
import { measureAudio, measureClips, type Reading } from "./readings";
import { createShareFigure } from "./statistics";

/** How often a reading is called partial or different: wrongly, and when it is so. */
export async function evaluateSentenceMatch(corpus: Corpus): Promise<Figure[]> {
  const koreans = await measureClips(readKoreanClips(corpus));
  const rated = await measureClips(readClips(corpus, "rated-speechocean762"));
  return [
    createShareFigure(
      "Learners' right readings flagged",
      listFlags([...koreans, ...rated].map((reading) => reading.measurement)),
      { atMost: 2 },
    ),
    createShareFigure("Other sentences flagged, Koreans", listFlags(swapSentences(koreans))),
    createShareFigure("Other sentences flagged, rated learners", listFlags(swapSentences(rated))),
    createShareFigure("First halves flagged, Koreans", listFlags(koreans.map(measureFirstHalf))),
    createShareFigure(
      "First halves flagged, rated learners",
      listFlags(rated.map(measureFirstHalf)),
    ),
  ];
}

/** A recording that is not measured has no verdict, and is left out. */
function listFlags(measurements: (SentenceMeasurement | null)[]): boolean[] {
  return measurements.flatMap((measurement) =>
    measurement ? measurement.sentenceMatch !== "same" : [],
  );
}

/** Measures each reading against the other sentence of the nearest length: the hardest to tell. */
function swapSentences(readings: Reading[]): (SentenceMeasurement | null)[] {
  return readings.map(({ text, audio, nativeAudio }) => {
    const getLengthDifference = (other: Reading): number =>
      Math.abs(other.nativeAudio.samples.length - nativeAudio.samples.length);
    const nearest = readings
      .filter((other) => other.text !== text)
      .sort((a, b) => getLengthDifference(a) - getLengthDifference(b))
      .at(0);
    return nearest ? measureAudio(audio, nearest.reference) : null;
  });
}

function measureFirstHalf({ audio, reference, measurement }: Reading): SentenceMeasurement | null {
  const { endSeconds } = measurement.words[Math.ceil(measurement.words.length / 2) - 1];
  return measureAudio(sliceAudio(audio, { startSeconds: 0, endSeconds }), reference);
}
