import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { decodeWav } from "@/src/lib/analysis/wav";

export const SPEAKER_PARTS = ["held-out", "tuning", "all"] as const;

/** A speech collection, and the part of its speakers to evaluate. */
export type Corpus = { directory: string; speakerPart: (typeof SPEAKER_PARTS)[number] };

type SetName =
  | "rated-speechocean762"
  | "korean-accent-archive"
  | "korean-l2-arctic"
  | "native-cmu-arctic"
  | "pitch-fda"
  | "words-rhyme-test"
  | "noise"
  | "whisper";

/** The sets whose licence allows fitting. Every speaker of the other sets is held out. */
const TUNABLE_SETS: SetName[] = ["rated-speechocean762", "native-cmu-arctic", "words-rhyme-test"];

const entrySchema = z.object({
  file: z.string(),
  speaker: z.string().nullable(),
  firstLanguage: z.string().nullable(),
  text: z
    .string()
    .nullable()
    .transform((text) => text ?? ""),
  prosodic: z.number().nullish(),
  fluency: z.number().nullish(),
  words: z.array(z.object({ text: z.string(), start: z.number(), end: z.number() })).nullish(),
  category: z.string().nullish(),
  f0Reference: z.string().nullish(),
  f0FrameShiftSeconds: z.number().nullish(),
});

export type Clip = z.infer<typeof entrySchema> & { path: string; audio: PcmAudio };

export function readManifest<Entry>(setDirectory: string, schema: z.ZodType<Entry>): Entry[] {
  const manifestPath = path.join(setDirectory, "manifest.json");
  // TextDecoder drops a byte order mark, which JSON.parse rejects.
  const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(manifestPath)));
  const result = z.array(schema).safeParse(json);
  if (!result.success) throw new Error(`Invalid ${manifestPath}: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Reads every clip of one set. */
export function readCorpusSet(directory: string, setName: SetName): Clip[] {
  return readManifest(path.join(directory, setName), entrySchema).map((entry) => {
    const clipPath = path.resolve(directory, setName, entry.file);
    return { ...entry, path: clipPath, audio: decodeWav(readFileSync(clipPath)) };
  });
}

/** Reads the clips of one set whose speakers belong to `corpus.speakerPart`. */
export function readClips({ directory, speakerPart }: Corpus, setName: SetName): Clip[] {
  const clips = readCorpusSet(directory, setName);
  if (speakerPart === "all") return clips;
  const speakers = clips.flatMap((clip) => clip.speaker ?? []);
  const tuningSpeakers = TUNABLE_SETS.includes(setName) ? selectTuningSpeakers(speakers) : [];
  return clips.filter(
    (clip) => tuningSpeakers.includes(clip.speaker ?? "") === (speakerPart === "tuning"),
  );
}

/** The first half of the speakers, rounded down, in the order of the SHA-256 of their ids. */
function selectTuningSpeakers(speakers: string[]): string[] {
  const hashSpeaker = (speaker: string): Buffer => createHash("sha256").update(speaker).digest();
  const sorted = [...new Set(speakers)].sort((a, b) => hashSpeaker(a).compare(hashSpeaker(b)));
  return sorted.slice(0, Math.floor(sorted.length / 2));
}

export function readNativeClips(corpus: Corpus): Clip[] {
  return [
    ...readClips(corpus, "native-cmu-arctic"),
    ...readClips(corpus, "korean-accent-archive").filter(isNativeClip),
  ];
}

export function readKoreanClips(corpus: Corpus): Clip[] {
  return [
    ...readClips(corpus, "korean-l2-arctic"),
    ...readClips(corpus, "korean-accent-archive").filter((clip) => !isNativeClip(clip)),
  ];
}

export function readLearnerClips(corpus: Corpus): Clip[] {
  return [...readClips(corpus, "rated-speechocean762"), ...readKoreanClips(corpus)];
}

export function readCafeNoise({ directory }: Corpus): PcmAudio {
  const clip = readCorpusSet(directory, "noise").find((noise) => noise.category === "cafe");
  if (clip === undefined) throw new Error(`${directory}/noise has no clip of category "cafe".`);
  return clip.audio;
}

function isNativeClip(clip: Clip): boolean {
  return clip.firstLanguage === "English";
}
