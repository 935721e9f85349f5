import type { Acoustics } from "@/scripts/lib/judges";
import { computeMedian } from "@/src/lib/analysis/math";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";

const STEP_SECONDS = 0.01;
/** A vowel stays this close to the clip's peak for this long. The release of a stop does not. */
const NUCLEUS_RANGE_DB = 18;
const MIN_NUCLEUS_STEP_COUNT = 4;

/** Praat's advice for the ceiling of five formants. */
const MAX_FORMANT_HZ = { female: 5500, male: 5000 };

export type Vowel = {
  firstFormantBark: number;
  secondFormantBark: number;
  durationSeconds: number;
};

export function getVoiceSex(voice: VoiceName): "female" | "male" {
  return voice[1] === "f" ? "female" : "male";
}

export function getMaxFormantHz(voice: VoiceName): number {
  return MAX_FORMANT_HZ[getVoiceSex(voice)];
}

/** Returns the duration of each loud, voiced stretch of the vowel band: a vowel with its sonorants. */
export function measureNuclei({
  vowelBandDb,
  pitchHz,
}: Pick<Acoustics, "vowelBandDb" | "pitchHz">): number[] {
  const thresholdDb = Math.max(...vowelBandDb) - NUCLEUS_RANGE_DB;
  const pitchRuns: number[][] = [[]];
  vowelBandDb.forEach((levelDb, index) => {
    if (levelDb >= thresholdDb) pitchRuns[pitchRuns.length - 1].push(pitchHz[index]);
    else pitchRuns.push([]);
  });
  return pitchRuns
    .filter((run) => run.length >= MIN_NUCLEUS_STEP_COUNT && run.some((value) => value > 0))
    .map((run) => run.length * STEP_SECONDS);
}

/** `span` is the steady part of the clip's first vowel. */
export function measureVowel(acoustics: Acoustics, span: TimeSpan): Vowel {
  const measureBark = (track: number[]): number =>
    convertHzToBark(computeMedian(getDefinedValues(track, span)));
  return {
    firstFormantBark: measureBark(acoustics.firstFormantHz),
    secondFormantBark: measureBark(acoustics.secondFormantHz),
    durationSeconds: measureNuclei(acoustics)[0],
  };
}

export function getDefinedValues(
  track: number[],
  { startSeconds, endSeconds }: TimeSpan,
): number[] {
  return track
    .slice(Math.round(startSeconds / STEP_SECONDS), Math.round(endSeconds / STEP_SECONDS))
    .filter((value) => value > 0);
}

/** Traunmüller's formula. */
function convertHzToBark(frequencyHz: number): number {
  return (26.81 * frequencyHz) / (1960 + frequencyHz) - 0.53;
}
