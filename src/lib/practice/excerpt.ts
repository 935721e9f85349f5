import {
  concatenateSamples,
  sliceAudio,
  type PcmAudio,
  type TimeSpan,
} from "@/src/lib/analysis/pcm";

/** Long enough to prevent a click, and too short to let the neighbouring word be heard. */
const FADE_SECONDS = 0.015;

/** Separates the repetitions of a loop. */
const TRAILING_SILENCE_SECONDS = 0.25;

/** Cuts `span` out of `audio`. The fades lie outside it, so that its own consonants stay whole. */
export function cutExcerpt(audio: PcmAudio, span: TimeSpan): PcmAudio {
  const { sampleRate } = audio;
  const speech = sliceAudio(audio, {
    startSeconds: span.startSeconds - FADE_SECONDS,
    endSeconds: span.endSeconds + FADE_SECONDS,
  }).samples;
  const silence = new Float32Array(Math.round(TRAILING_SILENCE_SECONDS * sampleRate));
  const samples = concatenateSamples([speech, silence]);
  const fadeLength = Math.round(FADE_SECONDS * sampleRate);
  for (let index = 0; index < Math.min(fadeLength, speech.length); index++) {
    samples[index] *= index / fadeLength;
    samples[speech.length - 1 - index] *= index / fadeLength;
  }
  return { samples, sampleRate };
}
