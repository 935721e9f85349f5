import type { DetectedSpeech } from "./detect-speech";
import type { FrameFeatures } from "./frame-features";
import { countFrames, FRAMES_PER_SECOND, selectFrames } from "./frames";
import { computeColumnMeans, computeSum } from "./math";
import { BAND_COUNT } from "./mel-spectrum";
import type { NotMeasuredCause } from "./types";

const MIN_SOUND_DBFS = -60;
const MIN_SPEECH_DBFS = -45;
const MIN_SENTENCE_FRAMES = 1.0 * FRAMES_PER_SECOND;
/** Speech peaks at least this far above its background. Steady noise and babble do not. */
const MIN_DYNAMIC_RANGE_DB = 14;
/** Vowels fill about half of the active frames of speech: less in creak, or in "fixed". */
const MIN_VOWEL_SHARES = { sentence: 0.1, word: 0.05 };
/**
 * Both creak and a stage whisper have vowels in under a third of their frames. Creaky speech has at
 * most 18% of its power above 3.3 kHz, in the fricatives' mel bands, and a whisper has more.
 */
const MAX_WHISPER_VOWEL_SHARE = 1 / 3;
const MIN_WHISPER_FRICATIVE_SHARE = 0.25;
const FIRST_FRICATIVE_BAND = 18;

export function hasSound(levelsDbfs: number[]): boolean {
  return levelsDbfs.some((level) => level > MIN_SOUND_DBFS);
}

/** Returns why a recording that has sound cannot be measured, or null if it can. */
export function findNotMeasuredCause(
  features: FrameFeatures,
  speech: DetectedSpeech,
  mode: "sentence" | "word",
): NotMeasuredCause | null {
  const minFrameCount = mode === "sentence" ? MIN_SENTENCE_FRAMES : 0;
  // A single voiced word such as "six" has the shares of a whisper.
  const isOneWord = mode === "word" && countFrames(speech.speechRanges) < MIN_SENTENCE_FRAMES;
  if (!hasVoice(speech, MIN_VOWEL_SHARES[mode]) || (!isOneWord && isWhisper(features, speech))) {
    if (speech.peakDbfs <= MIN_SPEECH_DBFS) return "too_quiet";
    const soundLevels = features.levelsDbfs.filter((level) => level > MIN_SOUND_DBFS);
    if (soundLevels.length < minFrameCount) return "too_short";
    if (speech.noiseDbfs > MIN_SPEECH_DBFS) return "too_noisy";
    return countFrames(speech.activeRanges) < minFrameCount ? "too_short" : "too_quiet";
  }
  if (speech.speechDbfs <= MIN_SPEECH_DBFS) return "too_quiet";
  return countFrames(speech.speechRanges) < minFrameCount ? "too_short" : null;
}

function hasVoice(speech: DetectedSpeech, minVowelShare: number): boolean {
  const dynamicRangeDb = speech.peakDbfs - speech.noiseDbfs;
  return dynamicRangeDb >= MIN_DYNAMIC_RANGE_DB && computeVowelShare(speech) >= minVowelShare;
}

function isWhisper({ spectra }: FrameFeatures, speech: DetectedSpeech): boolean {
  const powers = computeColumnMeans(selectFrames(spectra, speech.activeRanges), BAND_COUNT);
  const fricativeShare = computeSum(powers.slice(FIRST_FRICATIVE_BAND)) / computeSum(powers);
  return (
    computeVowelShare(speech) < MAX_WHISPER_VOWEL_SHARE &&
    fricativeShare > MIN_WHISPER_FRICATIVE_SHARE
  );
}

function computeVowelShare({ vowelRanges, activeRanges }: DetectedSpeech): number {
  return countFrames(vowelRanges) / countFrames(activeRanges);
}
