import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { findSounds } from "@/scripts/content/measure-timing";
import { normalizeTypography } from "@/scripts/content/spell-out";
import { cachedRuntime } from "@/scripts/lib/cached-runtime";
import { getPairReference, getTextReference, type NativeReference } from "@/scripts/lib/references";
import {
  getDurationSeconds,
  sliceAudio,
  type PcmAudio,
  type TimeSpan,
} from "@/src/lib/analysis/pcm";
import { analyzeRecording } from "@/src/lib/analysis/recording-analyzer";
import { prepareReference } from "@/src/lib/analysis/reference";
import type { NotMeasuredCause, RecordingAnalysis, Scores } from "@/src/lib/analysis/types";
import { decodeWav, encodeWav } from "@/src/lib/analysis/wav";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { getWordText, PAIR_SIDES } from "@/src/lib/content/catalog";
import type { Pair, PairSide, Sentence } from "@/src/lib/content/types";
import { chooseTip, type Tip } from "@/src/lib/practice/tips";
import { buildVoiceProfile } from "@/src/lib/voice/conversion/build-voice-profile";
import { createKokoroSynth } from "@/src/lib/voice/kokoro/kokoro-synth";
import { parseJob, type Job, type UtteranceFields } from "./job-schema";

type TimedWord = { text: string } & TimeSpan;
type ConvertResult = { durationSeconds: number };
type SynthesizeResult = ConvertResult & { words: TimedWord[] };
type AnalyzeResult = Record<keyof Scores, number | null> & {
  status: RecordingAnalysis["status"];
  cause: NotMeasuredCause | null;
  words: TimedWord[];
  pauses: TimeSpan[];
  tip: Tip | null;
  pitchHz: number[];
};

type JobResult = SynthesizeResult | AnalyzeResult | ConvertResult | { error: string };

const synth = createKokoroSynth(cachedRuntime);

/** Never rejects: a failure is the job's result. */
export async function runJob(input: unknown): Promise<JobResult> {
  try {
    const job = parseJob(input);
    if (job.type === "synthesize") return await runSynthesis(job);
    return await (job.type === "analyze" ? runAnalysis(job) : runConversion(job));
  } catch (error) {
    return { error: (error as Error).message };
  }
}

async function runSynthesis(job: Job & { type: "synthesize" }): Promise<SynthesizeResult> {
  if (job.word === undefined) {
    const { sentence, audio } = await getReference(job);
    const words = labelWords(sentence, sentence.referenceProsody.words);
    return { ...(await writeAudio(job.outputPath, audio)), words };
  }
  const { pair, side } = findWord(job.word, job.pairOrder);
  const voiceIndex = job.voiceIndex % pair.voices.length;
  const audio = await synth.synthesizeUtterance({ kind: "word", pair, side, voiceIndex });
  const sounds = findSounds(audio);
  const span = { ...sounds[0], endSeconds: sounds[sounds.length - 1].endSeconds };
  return {
    ...(await writeAudio(job.outputPath, audio)),
    words: [{ text: getWordText(pair, side), ...span }],
  };
}

async function runAnalysis(job: Job & { type: "analyze" }): Promise<AnalyzeResult> {
  const audio = await readAudio(job.audioPath);
  if (job.word !== undefined) return formatUnscoredResult(analyzeRecording(audio, null));
  const { sentence, audio: nativeAudio } = await getReference(job);
  const analysis = analyzeRecording(audio, await prepareReference(sentence, nativeAudio));
  const result = formatUnscoredResult(analysis);
  if (analysis.status !== "measured" || analysis.measurement === null) return result;
  const { measurement } = analysis;
  return {
    ...result,
    ...measurement.scores,
    words: labelWords(sentence, measurement.words),
    pauses: measurement.pauses.map(({ startSeconds, endSeconds }) => ({
      startSeconds,
      endSeconds,
    })),
    tip: chooseTip(measurement, sentence),
  };
}

async function runConversion(job: Job & { type: "convert" }): Promise<ConvertResult> {
  if (job.word !== undefined) throw new Error("convert takes a sentence: give pairOrder or text");
  const recordings = job.profileRecordings.map(async ({ audioPath }) => {
    // The app builds its profile from what it stores of a recording.
    const { audio, storedSpan } = analyzeRecording(await readAudio(audioPath), null);
    return { id: audioPath, audio: sliceAudio(audio, storedSpan) };
  });
  const profile = await buildVoiceProfile(await Promise.all(recordings));
  const { sentence } = await getReference(job);
  return writeAudio(job.outputPath, await synth.convertSentence(sentence, profile));
}

function getReference({ pairOrder, text = "" }: UtteranceFields): Promise<NativeReference> {
  return pairOrder === undefined ? getTextReference(text) : getPairReference(pairOrder);
}

/** Finds `word` in the pair at `pairOrder`, or else in the first pair that has it. */
function findWord(word: string, pairOrder: number | undefined): { pair: Pair; side: PairSide } {
  const spelling = normalizeTypography(word).toLowerCase();
  const match = BUNDLED_PACK.pairs
    .filter((pair) => pairOrder === undefined || pair.order === pairOrder)
    .flatMap((pair) => PAIR_SIDES.map((side) => ({ pair, side })))
    .find(({ pair, side }) => getWordText(pair, side).toLowerCase() === spelling);
  if (match !== undefined) return match;
  throw new Error(
    `word "${word}" is not in ${pairOrder === undefined ? "any pair" : `pair ${pairOrder}`}`,
  );
}

function formatUnscoredResult(analysis: RecordingAnalysis): AnalyzeResult {
  return {
    status: analysis.status,
    cause: analysis.status === "not_measured" ? analysis.cause : null,
    intonation: null,
    rate: null,
    phrasing: null,
    words: [],
    pauses: [],
    tip: null,
    pitchHz: Array.from(analysis.pitchHz, (value) => Number(value.toFixed(1))),
  };
}

function labelWords(sentence: Sentence, spans: TimeSpan[]): TimedWord[] {
  return spans.map((span, index) => ({ text: sentence.words[index].text, ...span }));
}

async function readAudio(audioPath: string): Promise<PcmAudio> {
  try {
    return decodeWav(await readFile(audioPath));
  } catch (error) {
    throw new Error(`Cannot read ${audioPath}: ${(error as Error).message}`, { cause: error });
  }
}

async function writeAudio(outputPath: string, audio: PcmAudio): Promise<ConvertResult> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, encodeWav(audio));
  return { durationSeconds: getDurationSeconds(audio) };
}
