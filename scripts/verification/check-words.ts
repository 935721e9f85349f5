import { getSpanSeconds } from "@/scripts/content/measure-timing";
import type { Judges } from "@/scripts/lib/judges";
import { computeMean } from "@/src/lib/analysis/math";
import { countSyllables } from "@/src/lib/voice/kokoro/alphabet";
import { findStressedVowel } from "@/src/lib/voice/kokoro/edit-intonation";
import { FRAME_SECONDS, locatePhonemes } from "@/src/lib/voice/kokoro/sentence-tokens";
import { countCarrierFrames, createCarrierScript } from "@/src/lib/voice/kokoro/word-audio";
import { getMaxFormantHz, measureNuclei, measureVowel, type Vowel } from "./acoustic-measures";
import { compareVowelLengths, getStressedVowel } from "./repairs";
import { isRespelling } from "./transcription";
import { measureMargin, type WordClip } from "./word-clips";

/** In natural log-likelihood: the right word is about seven times as likely as the other. */
const MIN_MARGIN = 2;
const MIN_MEAN_WHISPER_MARGIN = 1.5;
/** wav2vec2 gives the right word a probability of at least 2%. */
const MIN_LOG_LIKELIHOOD = -4;
/** Listeners notice a change of about 0.3 Bark in a vowel's formants. */
const MIN_FORMANT_DISTANCE_BARK = 0.6;
/** A vowel is nearest to its target in this part of its span, which starts in the onset's release. */
const STEADY_VOWEL_FRACTIONS = [0.55, 0.95];
/** The span of a word's last phoneme runs on into the silence. */
const MAX_VOWEL_SECONDS = 0.3;

/** Runs the cheap checks, which need one clip. Returns null if it passes. */
export async function findClipFault(judges: Judges, clip: WordClip): Promise<string | null> {
  const [word] = clip.candidates;
  if (await hasAddedVowel(judges, clip)) return `"${word}" has an added vowel`;
  const margin = await measureMargin(judges, "wav2vec2", clip);
  if (margin > MIN_MARGIN || (await isMisspelled(judges, clip))) return null;
  return `"${word}" has wav2vec2 margin ${margin.toFixed(1)}`;
}

/** A forced choice also passes a third word: "set" is nearer to "sit" than to "seat". */
export async function isRecognized(judges: Judges, clip: WordClip): Promise<boolean> {
  const [logLikelihood] = await judges.scoreCandidates("wav2vec2", clip.audio, clip.candidates);
  return logLikelihood >= MIN_LOG_LIKELIHOOD || isMisspelled(judges, clip);
}

/** Runs the checks that compare a voice's two clips. Returns null if they pass. */
export async function findContrastFault(judges: Judges, clips: WordClip[]): Promise<string | null> {
  const vowelFault = await findVowelFault(judges, clips);
  if (vowelFault !== null) return vowelFault;
  const margins = await Promise.all(
    clips.map((clip) => measureMargin(judges, "whisper-base", clip)),
  );
  // Whisper prefers a common word whatever it hears. That bias cancels in the mean of both margins.
  const isToldApart = Math.min(...margins) > 0 || computeMean(margins) > MIN_MEAN_WHISPER_MARGIN;
  return isToldApart
    ? null
    : `whisper-base margins ${margins.map((margin) => margin.toFixed(1)).join(", ")}`;
}

export async function hasAddedVowel(
  judges: Judges,
  { audio, plan }: Pick<WordClip, "audio" | "plan">,
): Promise<boolean> {
  const acoustics = await judges.measureAcoustics(audio, getMaxFormantHz(plan.voice));
  return measureNuclei(acoustics).length > countSyllables(plan.phonemes);
}

/** wav2vec2 scores letters, so it can hear a rare word correctly and still misspell it. */
async function isMisspelled(judges: Judges, { audio, candidates }: WordClip): Promise<boolean> {
  return isRespelling(await judges.transcribeAudio("wav2vec2", audio), candidates[0]);
}

async function findVowelFault(judges: Judges, clips: WordClip[]): Promise<string | null> {
  const [phonemes, otherPhonemes] = clips.map((clip) => clip.plan.phonemes);
  if (getStressedVowel(phonemes) === getStressedVowel(otherPhonemes)) return null;

  const [vowel, other] = await Promise.all(clips.map((clip) => measureClipVowel(judges, clip)));
  const distanceBark = Math.hypot(
    vowel.firstFormantBark - other.firstFormantBark,
    vowel.secondFormantBark - other.secondFormantBark,
  );
  if (distanceBark < MIN_FORMANT_DISTANCE_BARK) {
    return `the vowels are ${distanceBark.toFixed(2)} Bark apart`;
  }
  const extraSeconds = vowel.durationSeconds - other.durationSeconds;
  const isReversed = extraSeconds * compareVowelLengths(phonemes, otherPhonemes) < 0;
  return isReversed ? "the short vowel lasts longer than the long one" : null;
}

async function measureClipVowel(judges: Judges, { audio, plan }: WordClip): Promise<Vowel> {
  const words = locatePhonemes({ ...plan, ...createCarrierScript(plan.phonemes) });
  const vowel = findStressedVowel(words[words.length - 1]);
  const offsetSeconds = vowel.startSeconds - countCarrierFrames(plan.frameCounts) * FRAME_SECONDS;
  const [startSeconds, endSeconds] = STEADY_VOWEL_FRACTIONS.map(
    (fraction) => offsetSeconds + fraction * Math.min(getSpanSeconds(vowel), MAX_VOWEL_SECONDS),
  );
  const acoustics = await judges.measureAcoustics(audio, getMaxFormantHz(plan.voice));
  return measureVowel(acoustics, { startSeconds, endSeconds });
}
