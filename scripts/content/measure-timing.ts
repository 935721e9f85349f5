import { computeMean, convertPowerToDb, createArray } from "@/src/lib/analysis/math";
import {
  getDurationSeconds,
  sliceAudio,
  type PcmAudio,
  type TimeSpan,
} from "@/src/lib/analysis/pcm";
import type { ReferenceProsody } from "@/src/lib/content/types";
import { isVowel } from "@/src/lib/voice/kokoro/alphabet";
import {
  locatePhonemes,
  type PhonemeSpan,
  type SentencePlan,
} from "@/src/lib/voice/kokoro/sentence-tokens";

/** A shorter silence is not a pause, by the definition of the phrasing score. */
export const MIN_PAUSE_SECONDS = 0.15;

const BLOCK_SECONDS = 0.01;
/** Native speech is at -20 dBFS, and its weakest fricatives are about 30 dB lower. */
const SILENCE_DBFS = -55;

type SentenceTiming = Omit<ReferenceProsody, "pitchContoursHz">;

/** Takes word edges from the model's durations, and the edges of phrases from the level of `audio`. */
export function measureTiming(plan: SentencePlan, audio: PcmAudio): SentenceTiming {
  const phonemes = locatePhonemes(plan);
  const words = phonemes.map((spans) => ({
    startSeconds: roundSeconds(spans[0].startSeconds),
    endSeconds: roundSeconds(spans[spans.length - 1].endSeconds),
  }));
  const sounds = findSounds(audio);
  words[0].startSeconds = sounds[0].startSeconds;
  words[words.length - 1].endSeconds = sounds[sounds.length - 1].endSeconds;

  const pauses = plan.words.flatMap((word, index) => {
    if (!word.hasBreakAfter) return [];
    const breakSpan = {
      startSeconds: words[index].endSeconds,
      endSeconds: words[index + 1].startSeconds,
    };
    const [pause] = getGaps(sounds)
      .filter((gap) => measureOverlap(gap, breakSpan) > 0)
      .sort(
        (first, second) => measureOverlap(second, breakSpan) - measureOverlap(first, breakSpan),
      );
    if (pause === undefined) throw new Error(`the audio does not pause after word ${index + 1}`);
    words[index].endSeconds = pause.startSeconds;
    words[index + 1].startSeconds = pause.endSeconds;
    return [{ ...pause, afterWordIndex: index }];
  });

  return {
    durationSeconds: roundSeconds(getDurationSeconds(audio)),
    words,
    syllableStartSeconds: phonemes.flatMap((spans, index) => [
      words[index].startSeconds,
      ...locateInnerSyllables(spans),
    ]),
    pauses,
  };
}

export function findUnmarkedPauses(plan: SentencePlan, audio: PcmAudio): TimeSpan[] {
  const markedStarts = measureTiming(plan, audio).pauses.map((pause) => pause.startSeconds);
  return getGaps(findSounds(audio)).filter(
    (gap) => getSpanSeconds(gap) >= MIN_PAUSE_SECONDS && !markedStarts.includes(gap.startSeconds),
  );
}

/** Returns the spans of native audio that are not silent. */
export function findSounds(audio: PcmAudio): TimeSpan[] {
  const blocks = createArray(Math.floor(getDurationSeconds(audio) / BLOCK_SECONDS), (index) => ({
    startSeconds: roundSeconds(index * BLOCK_SECONDS),
    endSeconds: roundSeconds((index + 1) * BLOCK_SECONDS),
  }));
  const sounds: TimeSpan[] = [];
  for (const block of blocks) {
    const power = computeMean(sliceAudio(audio, block).samples.map((sample) => sample ** 2));
    if (convertPowerToDb(power) < SILENCE_DBFS) continue;
    const previous = sounds.at(-1);
    if (previous?.endSeconds === block.startSeconds) previous.endSeconds = block.endSeconds;
    else sounds.push(block);
  }
  return sounds;
}

function getGaps(spans: TimeSpan[]): TimeSpan[] {
  return spans.slice(1).map((span, index) => ({
    startSeconds: spans[index].endSeconds,
    endSeconds: span.startSeconds,
  }));
}

export function getSpanSeconds({ startSeconds, endSeconds }: TimeSpan): number {
  return roundSeconds(endSeconds - startSeconds);
}

function measureOverlap(first: TimeSpan, second: TimeSpan): number {
  return (
    Math.min(first.endSeconds, second.endSeconds) -
    Math.max(first.startSeconds, second.startSeconds)
  );
}

/** Each syllable after a word's first starts at the consonant before its vowel, if it has one. */
function locateInnerSyllables(spans: PhonemeSpan[]): number[] {
  const vowelIndexes = spans.flatMap(({ symbol }, index) => (isVowel(symbol) ? [index] : []));
  return vowelIndexes.slice(1).map((index) => {
    const onsetIndex = isVowel(spans[index - 1].symbol) ? index : index - 1;
    return roundSeconds(spans[onsetIndex].startSeconds);
  });
}

function roundSeconds(seconds: number): number {
  return Number(seconds.toFixed(3));
}
