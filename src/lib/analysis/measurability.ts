import type { DetectedSpeech } from "./detect-speech";
import { countFrames, FRAMES_PER_SECOND } from "./frames";
import type { NotMeasuredCause } from "./types";

const MIN_SOUND_DBFS = -60;
const MIN_SPEECH_DBFS = -45;
const MIN_SENTENCE_FRAMES = 1.0 * FRAMES_PER_SECOND;
/** Speech stands out of its background by at least this much. Steady noise and babble do not. */
const MIN_DYNAMIC_RANGE_DB = 12;
/** Vowels are about half of the sound of speech, and a small share of whisper or clatter. */
const MIN_VOWEL_SHARE = 0.2;
/** A word such as "fixed" has one short vowel among long consonants. */
const MIN_WORD_VOWEL_SHARE = 0.1;

export function hasSound(levelsDbfs: number[]): boolean {
  return levelsDbfs.some((level) => level > MIN_SOUND_DBFS);
}

/** Returns why a recording that has sound cannot be measured, or null if it can. */
export function findNotMeasuredCause(
  speech: DetectedSpeech,
  mode: "sentence" | "word",
): NotMeasuredCause | null {
  const minFrameCount = mode === "sentence" ? MIN_SENTENCE_FRAMES : 0;
  if (!hasVoice(speech, mode === "sentence" ? MIN_VOWEL_SHARE : MIN_WORD_VOWEL_SHARE)) {
    if (speech.peakDbfs <= MIN_SPEECH_DBFS) return "too_quiet";
    if (speech.noiseDbfs > MIN_SPEECH_DBFS) return "too_noisy";
    return countFrames(speech.activeRanges) < minFrameCount ? "too_short" : "too_quiet";
  }
  if (speech.speechDbfs <= MIN_SPEECH_DBFS) return "too_quiet";
  return countFrames(speech.speechRanges) < minFrameCount ? "too_short" : null;
}

function hasVoice(speech: DetectedSpeech, minVowelShare: number): boolean {
  return (
    speech.peakDbfs - speech.noiseDbfs >= MIN_DYNAMIC_RANGE_DB &&
    countFrames(speech.vowelRanges) >= minVowelShare * countFrames(speech.activeRanges)
  );
}
