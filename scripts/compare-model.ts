// Asks machine judges whether the model file's audio differs from the float32 model's.
import { createArray } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog, PAIR_SIDES } from "@/src/lib/content/catalog";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import { createKokoroSynth } from "@/src/lib/voice/kokoro/kokoro-synth";
import type { Utterance } from "@/src/lib/voice/synth";
import { mapWithProgress, runCommand } from "./lib/command";
import { reportFigures } from "./lib/figures";
import { runWithJudges, type Judges, type RecognizerName } from "./lib/judges";
import { ensureFloat32ModelFile, ensureModelFile } from "./lib/model-file";
import { createNodeRuntime } from "./lib/node-runtime";
import {
  compareJudgements,
  type Judgement,
  type RecognizerResults,
} from "./model/judgement-figures";

const PAIR_COUNT = 10;
const THREAD_COUNT = 2;
const RECOGNIZERS: RecognizerName[] = ["wav2vec2", "whisper-base"];
/** Praat's default ceiling. */
const MAX_FORMANT_HZ = 5500;
/** One cent, a hundredth of a semitone, which is inaudible. */
const CONTROL_PITCH_RATIO = 2 ** (1 / 1200);

type Clip = { utterance: Utterance; audio: PcmAudio };

/** The sentence and both words of pairs from the whole course. */
function selectUtterances(): Utterance[] {
  const { pairs, getSentence } = createCatalog(BUNDLED_PACK);
  return createArray(PAIR_COUNT, (index): Utterance[] => {
    const pair = pairs[Math.floor((index * pairs.length) / PAIR_COUNT)];
    const voiceIndex = index % pair.voices.length;
    return [
      { kind: "sentence", sentence: getSentence(pair.id) },
      ...PAIR_SIDES.map((side): Utterance => ({ kind: "word", pair, side, voiceIndex })),
    ];
  }).flat();
}

/** The control shows how much the judges react to a change that nobody can hear. */
function createControlRuntime(runtime: InferenceRuntime): InferenceRuntime {
  return {
    ...runtime,
    runGraph(graph, inputs) {
      if (graph === "encoder") return runtime.runGraph(graph, inputs);
      const f0 = { ...inputs.f0, data: inputs.f0.data.map((hz) => hz * CONTROL_PITCH_RATIO) };
      return runtime.runGraph(graph, { ...inputs, f0 });
    },
  };
}

async function recognizeClips(
  judges: Judges,
  recognizer: RecognizerName,
  clips: Clip[],
): Promise<RecognizerResults> {
  const results: RecognizerResults = { recognizer, transcripts: [], margins: [] };
  for (const { utterance, audio } of clips) {
    if (utterance.kind === "word") {
      const { wordA, wordB } = utterance.pair;
      const [scoreA, scoreB] = await judges.scoreCandidates(recognizer, audio, [wordA, wordB]);
      results.margins.push(utterance.side === "A" ? scoreA - scoreB : scoreB - scoreA);
    } else {
      results.transcripts.push(await judges.transcribeAudio(recognizer, audio));
    }
  }
  return results;
}

async function judgeRuntime(judges: Judges, runtime: InferenceRuntime): Promise<Judgement> {
  const synth = createKokoroSynth(runtime);
  const clips = await mapWithProgress("Synthesizing", selectUtterances(), async (utterance) => ({
    utterance,
    audio: await synth.synthesizeUtterance(utterance),
  }));
  await runtime.releaseSessions();
  return {
    recognizers: await mapWithProgress("Recognizing", RECOGNIZERS, (recognizer) =>
      recognizeClips(judges, recognizer, clips),
    ),
    acoustics: await mapWithProgress("Measuring", clips, ({ audio }) =>
      judges.measureAcoustics(audio, MAX_FORMANT_HZ),
    ),
  };
}

runCommand(() =>
  runWithJudges(async (judges) => {
    const float32Runtime = createNodeRuntime(await ensureFloat32ModelFile(), THREAD_COUNT);
    const figures = compareJudgements(
      await judgeRuntime(judges, float32Runtime),
      await judgeRuntime(judges, createNodeRuntime(await ensureModelFile(), THREAD_COUNT)),
      await judgeRuntime(judges, createControlRuntime(float32Runtime)),
    );
    reportFigures("The model file against the float32 model", figures);
  }),
);
