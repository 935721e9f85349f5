import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import type { Figure } from "@/scripts/lib/figures";
import { decodeWav, WavFormatError } from "@/src/lib/analysis/wav";
import { readLearnerClips, readManifest, readNativeClips, type Corpus } from "./corpus";
import { measureAudio, measureClips, sampleEvenly, SCORE_NAMES, type Reading } from "./readings";
import { createShareFigure } from "./statistics";
import { transcodeAudio, type WavEncoding } from "./transcode";

const SAMPLE_COUNT = 30;
const MAX_CHANGE = 3;

const ENCODINGS: WavEncoding[] = [
  { sampleRate: 22_050, bitDepth: "32", channelCount: 1 },
  { sampleRate: 44_100, bitDepth: "16", channelCount: 2 },
  { sampleRate: 48_000, bitDepth: "24", channelCount: 1 },
  { sampleRate: 8_000, bitDepth: "16", channelCount: 1 },
  { sampleRate: 16_000, bitDepth: "8", channelCount: 1 },
];

const entrySchema = z.object({
  file: z.string(),
  sampleRate: z.number().nullish(),
  frameCount: z.number().nullish(),
});

export async function evaluateFormats(corpus: Corpus): Promise<Figure[]> {
  const directory = path.join(corpus.directory, "formats");
  const outcomes = readManifest(directory, entrySchema).map((entry) =>
    isReadOrRefusedByName(readFileSync(path.join(directory, entry.file)), entry),
  );
  const clips = [...readLearnerClips(corpus), ...readNativeClips(corpus)];
  const readings = await measureClips(sampleEvenly(clips, SAMPLE_COUNT));
  return [
    createShareFigure("Files read correctly or refused by name", outcomes, { atLeast: 100 }),
    ...ENCODINGS.map((encoding) => evaluateEncoding(readings, encoding)),
  ];
}

function isReadOrRefusedByName(bytes: Uint8Array, entry: z.infer<typeof entrySchema>): boolean {
  try {
    const { samples, sampleRate } = decodeWav(bytes);
    return sampleRate === entry.sampleRate && samples.length === entry.frameCount;
  } catch (error) {
    return error instanceof WavFormatError && error.message.startsWith("Unsupported");
  }
}

function evaluateEncoding(readings: Reading[], encoding: WavEncoding): Figure {
  const changes = readings.map(({ audio, reference, measurement }) => {
    const scores = measureAudio(decodeWav(transcodeAudio(audio, encoding)), reference)?.scores;
    return Math.max(
      ...SCORE_NAMES.map((key) => Math.abs((scores?.[key] ?? 0) - measurement.scores[key])),
    );
  });
  const closeCount = changes.filter((change) => change <= MAX_CHANGE).length;
  return {
    name: `Largest change: ${encoding.sampleRate} Hz, ${encoding.bitDepth} bits, ${encoding.channelCount} ch`,
    value: Math.max(...changes),
    unit: "points",
    target: { atMost: MAX_CHANGE },
    detail: `${closeCount} of ${changes.length} within ${MAX_CHANGE} points`,
  };
}
