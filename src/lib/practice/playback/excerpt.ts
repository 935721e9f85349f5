import uuid from "react-native-uuid";
import {
  concatenateSamples,
  sliceAudio,
  type PcmAudio,
  type TimeSpan,
} from "@/src/lib/analysis/pcm";
import { decodeWav, encodeWav } from "@/src/lib/analysis/wav";
import type { FileStore } from "@/src/lib/device/file-store";

const EXCERPT_DIRECTORY = "playback";

/** Long enough to prevent a click, and too short to let the neighbouring word be heard. */
const FADE_SECONDS = 0.015;

/** Separates the repetitions of a loop. */
const TRAILING_SILENCE_SECONDS = 0.25;

/** Resolves to the path of a new file with only `span`. A timed pause would end late and click. */
export async function writeExcerpt(
  files: FileStore,
  sourcePath: string,
  span: TimeSpan,
): Promise<string> {
  const excerpt = cutExcerpt(decodeWav(await files.readBytes(sourcePath)), span);
  // A player may cache audio by its URI, so no name is used twice.
  const path = `${EXCERPT_DIRECTORY}/${uuid.v4()}.wav`;
  await files.writeBytes(path, encodeWav(excerpt));
  return path;
}

export async function deleteExcerpts(files: FileStore): Promise<void> {
  for (const { path } of await files.listFiles(EXCERPT_DIRECTORY)) await files.deleteFile(path);
}

/** The fades lie outside `span`, so that its own consonants stay whole. */
function cutExcerpt(audio: PcmAudio, span: TimeSpan): PcmAudio {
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
