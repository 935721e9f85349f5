import type { NativeReference } from "@/scripts/content/build-sentence";
import {
  findUnmarkedPauses,
  getSpanSeconds,
  MIN_PAUSE_SECONDS,
} from "@/scripts/content/measure-timing";
import { spellOutText } from "@/scripts/content/spell-out";
import type { Judges } from "@/scripts/lib/judges";
import { computeMedian, computeQuantile, convertHzToSemitones } from "@/src/lib/analysis/math";
import { analyzeRecording } from "@/src/lib/analysis/recording-analyzer";
import { prepareReference } from "@/src/lib/analysis/reference";
import type { Sentence } from "@/src/lib/content/types";
import { findNucleusWordIndex, findStressedVowel } from "@/src/lib/voice/kokoro/edit-intonation";
import { locatePhonemes } from "@/src/lib/voice/kokoro/sentence-tokens";
import { getDefinedValues, getMaxFormantHz } from "./acoustic-measures";
import { findTranscriptFault } from "./transcription";

/** Listeners hear an excursion of this size as an accent. */
const MIN_ACCENT_SEMITONES = 1.5;
/** From the last stressed vowel to the end of the sentence. */
const MIN_FINAL_TONE_SEMITONES = 3;
/** The end of a sentence is its last 80 ms of pitch. */
const FINAL_VALUE_COUNT = 8;
const MIN_SELF_SCORE = 95;

/** Returns null if the pauses, the stress and the final tone are as marked. */
export async function findProsodyFault(
  judges: Judges,
  reference: NativeReference,
): Promise<string | null> {
  const { sentence, audio } = reference;
  const { pitchHz } = await judges.measureAcoustics(audio, getMaxFormantHz(sentence.voice));
  return (
    findPauseFault(reference) ??
    findStressFault(sentence, pitchHz) ??
    findFinalToneFault(sentence, pitchHz)
  );
}

/** Returns null if the sentence is transcribed correctly and its `pairWords` are told apart. */
export async function findWordingFault(
  judges: Judges,
  reference: NativeReference,
  pairWords: string[],
): Promise<string | null> {
  return (
    (await findPairWordFault(judges, reference, pairWords)) ??
    (await findTranscriptFault(judges, reference.audio, reference.sentence.text))
  );
}

export async function hasHighSelfScores({ sentence, audio }: NativeReference): Promise<boolean> {
  const analysis = analyzeRecording(audio, await prepareReference(sentence, audio));
  if (analysis.status !== "measured" || analysis.measurement === null) return false;
  return Math.min(...Object.values(analysis.measurement.scores)) >= MIN_SELF_SCORE;
}

function findPauseFault({ sentence, audio }: NativeReference): string | null {
  const [unmarked] = findUnmarkedPauses(sentence, audio);
  if (unmarked !== undefined) return `an unmarked pause starts at ${unmarked.startSeconds} s`;
  const { pauses } = sentence.referenceProsody;
  const short = pauses.find((pause) => getSpanSeconds(pause) < MIN_PAUSE_SECONDS);
  return short === undefined ? null : `the pause at ${short.startSeconds} s is too short`;
}

function findStressFault(sentence: Sentence, pitchHz: number[]): string | null {
  const medianHz = computeMedian(pitchHz.filter((value) => value > 0));
  // A rise starts low, and is itself the accent of its word.
  const riseWordIndex = sentence.finalTone === "rise" ? findNucleusWordIndex(sentence) : null;
  for (const [index, word] of sentence.words.entries()) {
    if (!word.isStressed || index === riseWordIndex) continue;
    const peakHz = computeQuantile(getVowelPitch(sentence, index, pitchHz), 0.9);
    const semitones = convertHzToSemitones(peakHz / medianHz);
    if (semitones < MIN_ACCENT_SEMITONES) {
      return `"${word.text}" peaks ${semitones.toFixed(1)} semitones above the median`;
    }
  }
  return null;
}

function findFinalToneFault(sentence: Sentence, pitchHz: number[]): string | null {
  const isRise = sentence.finalTone === "rise";
  const nucleusValues = getVowelPitch(sentence, findNucleusWordIndex(sentence), pitchHz);
  const startHz = computeQuantile(nucleusValues, isRise ? 0.1 : 0.9);
  const endHz = computeMedian(pitchHz.filter((value) => value > 0).slice(-FINAL_VALUE_COUNT));
  const semitones = nucleusValues.length === 0 ? 0 : convertHzToSemitones(endHz / startHz);
  if ((isRise ? semitones : -semitones) >= MIN_FINAL_TONE_SEMITONES) return null;
  return `the final ${sentence.finalTone} moves ${semitones.toFixed(1)} semitones`;
}

/** The sentence must be likelier than the same sentence with one pair word in place of the other. */
export async function findPairWordFault(
  judges: Judges,
  { sentence, audio }: NativeReference,
  pairWords: string[],
): Promise<string | null> {
  const words = spellOutText(sentence.text);
  const spellings = pairWords.map((word) => word.toLowerCase());
  const variants = spellings.map((spelling, index) =>
    words.map((word) => (word === spelling ? spellings[1 - index] : word)),
  );
  const candidates = [words, ...variants].map((candidate) => candidate.join(" "));
  const [expected, ...others] = await judges.scoreCandidates("wav2vec2", audio, candidates);
  const index = others.findIndex((other) => other >= expected);
  return index === -1 ? null : `wav2vec2 takes "${spellings[index]}" for "${spellings[1 - index]}"`;
}

function getVowelPitch(sentence: Sentence, wordIndex: number, pitchHz: number[]): number[] {
  return getDefinedValues(pitchHz, findStressedVowel(locatePhonemes(sentence)[wordIndex]));
}
