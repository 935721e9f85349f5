import type { Figure } from "@/scripts/lib/figures";
import type { Acoustics, RecognizerName } from "@/scripts/lib/judges";
import { computeMean, computeMedian } from "@/src/lib/analysis/math";

/** A change counts as judge noise up to this multiple of the change that the control causes. */
const MAX_CHANGE_RATIO = 2;

const ACOUSTIC_TRACKS = [
  { track: "pitchHz", label: "Pitch", unit: "Hz" },
  { track: "firstFormantHz", label: "F1", unit: "Hz" },
  { track: "secondFormantHz", label: "F2", unit: "Hz" },
  { track: "vowelBandDb", label: "Level", unit: "dB" },
] as const;

export type RecognizerResults = {
  recognizer: RecognizerName;
  /** One for each sentence. */
  transcripts: string[];
  /** For each word, its log-likelihood less that of the other word of its pair. */
  margins: number[];
};

/** What the judges report about the same utterances from one model. */
export type Judgement = { recognizers: RecognizerResults[]; acoustics: Acoustics[] };

/** Reports how far `actual` is from `expected`, beside how far `control` is from it. */
export function compareJudgements(
  expected: Judgement,
  actual: Judgement,
  control: Judgement,
): Figure[] {
  const controlCounts = countChanges(expected, control);
  const controlSizes = measureChanges(expected, control);
  return [
    ...countChanges(expected, actual).map((figure, index) => ({
      ...figure,
      detail: `control ${controlCounts[index].value}`,
    })),
    ...measureChanges(expected, actual).map((figure, index) => ({
      ...figure,
      target: { atMost: MAX_CHANGE_RATIO * controlSizes[index].value },
      detail: `control ${controlSizes[index].value.toPrecision(2)}`,
    })),
  ];
}

function countChanges(expected: Judgement, actual: Judgement): Figure[] {
  return expected.recognizers.flatMap(({ recognizer, transcripts, margins }, recognizerIndex) => {
    const other = actual.recognizers[recognizerIndex];
    return [
      {
        name: `Changed transcripts, ${recognizer}`,
        value: transcripts.filter((text, index) => text !== other.transcripts[index]).length,
        unit: `of ${transcripts.length}`,
      },
      {
        name: `Changed word choices, ${recognizer}`,
        value: margins.filter((margin, index) => margin * other.margins[index] < 0).length,
        unit: `of ${margins.length}`,
      },
    ];
  });
}

function measureChanges(expected: Judgement, actual: Judgement): Figure[] {
  const isVoiced = expected.acoustics.flatMap(({ pitchHz }) => pitchHz.map((hz) => hz > 0));
  const getVoicedValues = ({ acoustics }: Judgement, track: keyof Acoustics): number[] =>
    acoustics.flatMap((tracks) => tracks[track]).filter((_, index) => isVoiced[index]);
  return [
    ...expected.recognizers.map(({ recognizer, margins }, index) => ({
      name: `Word margin, mean change, ${recognizer}`,
      value: computeMean(computeDistances(margins, actual.recognizers[index].margins)),
      unit: "nats",
    })),
    ...ACOUSTIC_TRACKS.map(({ track, label, unit }) => ({
      name: `${label} of voiced frames, median change`,
      value: computeMedian(
        computeDistances(getVoicedValues(expected, track), getVoicedValues(actual, track)),
      ),
      unit,
    })),
  ];
}

function computeDistances(expected: number[], actual: number[]): number[] {
  return expected.map((value, index) => Math.abs(actual[index] - value));
}
