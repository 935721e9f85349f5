// Asks machine judges whether the model file's audio differs from the float32 model's.
import { computeMedian, computeQuantile } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog, PAIR_SIDES } from "@/src/lib/content/catalog";
import { createKokoroSynth } from "@/src/lib/voice/kokoro/kokoro-synth";
import type { Utterance } from "@/src/lib/voice/synth";
import { mapWithProgress, runCommand } from "./lib/command";
import { reportFigures, type Figure } from "./lib/figures";
import { runWithJudges, type Acoustics, type Judges, type RecognizerName } from "./lib/judges";
import { ensureFloat32ModelFile, ensureModelFile } from "./lib/model-file";
import { createNodeRuntime } from "./lib/node-runtime";

const PAIR_COUNT = 10;
const THREAD_COUNT = 2;
const RECOGNIZERS: RecognizerName[] = ["wav2vec2", "whisper-base"];
const MAX_FORMANT_HZ = 5500;
const FREQUENCY_TRACKS = { pitchHz: "Pitch", firstFormantHz: "F1", secondFormantHz: "F2" } as const;
/** A sixth of a semitone. */
const MAX_FREQUENCY_DIFFERENCE_PERCENT = 1;
const MAX_LEVEL_DIFFERENCE_DB = 1;

type Judgement = { verdicts: string[]; acoustics: Acoustics };

/** The sentence and both words of pairs from the whole course. */
function selectUtterances(): Utterance[] {
  const { pairs, getSentence } = createCatalog(BUNDLED_PACK);
  return Array.from({ length: PAIR_COUNT }).flatMap((_, index): Utterance[] => {
    const pair = pairs[Math.floor((index * pairs.length) / PAIR_COUNT)];
    const voiceIndex = index % pair.voices.length;
    return [
      { kind: "sentence", sentence: getSentence(pair.id) },
      ...PAIR_SIDES.map((side): Utterance => ({ kind: "word", pair, side, voiceIndex })),
    ];
  });
}

/** Returns the transcript of a sentence, or the more likely member of a word's pair. */
async function getVerdict(
  judges: Judges,
  recognizer: RecognizerName,
  utterance: Utterance,
  audio: PcmAudio,
): Promise<string> {
  if (utterance.kind !== "word") return judges.transcribeAudio(recognizer, audio);
  const { wordA, wordB } = utterance.pair;
  const [scoreA, scoreB] = await judges.scoreCandidates(recognizer, audio, [wordA, wordB]);
  return scoreA > scoreB ? wordA : wordB;
}

async function judgeModel(judges: Judges, modelPath: string): Promise<Judgement[]> {
  const synth = createKokoroSynth(createNodeRuntime(modelPath, THREAD_COUNT));
  const judgements = await mapWithProgress("Judging", selectUtterances(), async (utterance) => {
    const audio = await synth.synthesizeUtterance(utterance);
    const verdicts = await Promise.all(
      RECOGNIZERS.map((name) => getVerdict(judges, name, utterance, audio)),
    );
    return { verdicts, acoustics: await judges.measureAcoustics(audio, MAX_FORMANT_HZ) };
  });
  await synth.releaseModel();
  return judgements;
}

function compareVerdicts(expected: Judgement[], actual: Judgement[]): Figure[] {
  return RECOGNIZERS.map((recognizer, recognizerIndex) => {
    const changes = expected
      .map(({ verdicts }, index) => [
        verdicts[recognizerIndex],
        actual[index].verdicts[recognizerIndex],
      ])
      .filter(([expectedVerdict, actualVerdict]) => expectedVerdict !== actualVerdict);
    return {
      name: `Changed verdicts, ${recognizer}`,
      value: changes.length,
      unit: `of ${expected.length}`,
      target: { atMost: 0 },
      detail: changes.map((change) => change.join(" -> ")).join("; "),
    };
  });
}

function compareAcoustics(expected: Judgement[], actual: Judgement[]): Figure[] {
  const isVoiced = expected.flatMap(({ acoustics }) => acoustics.pitchHz.map((hz) => hz > 0));

  function compareTrack(
    track: keyof Acoustics,
    computeDifference: (expectedValue: number, actualValue: number) => number,
  ): Pick<Figure, "value" | "detail"> {
    const [expectedValues, actualValues] = [expected, actual].map((judgements) =>
      judgements.flatMap(({ acoustics }) => acoustics[track]).filter((_, index) => isVoiced[index]),
    );
    const differences = expectedValues.map((value, index) =>
      Math.abs(computeDifference(value, actualValues[index])),
    );
    return {
      value: computeMedian(differences),
      detail: `95th percentile ${computeQuantile(differences, 0.95).toFixed(2)}; ${differences.length} voiced frames`,
    };
  }

  return [
    ...Object.entries(FREQUENCY_TRACKS).map(([track, label]) => ({
      name: `${label}, median difference`,
      unit: "%",
      target: { atMost: MAX_FREQUENCY_DIFFERENCE_PERCENT },
      ...compareTrack(
        track as keyof Acoustics,
        (expectedHz, actualHz) => (100 * (actualHz - expectedHz)) / Math.max(expectedHz, 1),
      ),
    })),
    {
      name: "Level, median difference",
      unit: "dB",
      target: { atMost: MAX_LEVEL_DIFFERENCE_DB },
      ...compareTrack("vowelBandDb", (expectedDb, actualDb) => actualDb - expectedDb),
    },
  ];
}

runCommand(() =>
  runWithJudges(async (judges) => {
    const expected = await judgeModel(judges, await ensureFloat32ModelFile());
    const actual = await judgeModel(judges, await ensureModelFile());
    reportFigures("The model file against the float32 model", [
      ...compareVerdicts(expected, actual),
      ...compareAcoustics(expected, actual),
    ]);
  }),
);
