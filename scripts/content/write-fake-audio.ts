import { rm } from "node:fs/promises";
import path from "node:path";
import { BUNDLED_PAIR_COUNT, getWavFileName } from "@/dev/fake-synth/fake-synth";
import { cachedRuntime } from "@/scripts/lib/cached-runtime";
import { PROJECT_DIRECTORY, writeFileAtomically } from "@/scripts/model/files";
import { encodeWav } from "@/src/lib/analysis/wav";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import type { ContentPack } from "@/src/lib/content/types";
import { createKokoroSynth } from "@/src/lib/voice/kokoro/kokoro-synth";
import type { Utterance } from "@/src/lib/voice/synth";

export const FAKE_AUDIO_DIRECTORY = path.join(PROJECT_DIRECTORY, "dev/fake-synth/audio");

/** Replaces the fake Synth's WAVs with the real Synth's audio for `pack`. */
export async function writeFakeAudio(pack: ContentPack): Promise<void> {
  const synth = createKokoroSynth(cachedRuntime);
  const utterances = listBundledUtterances(pack);
  const clips = await Promise.all(
    utterances.map((utterance) => synth.synthesizeUtterance(utterance)),
  );
  await rm(FAKE_AUDIO_DIRECTORY, { recursive: true, force: true });
  for (const [index, utterance] of utterances.entries()) {
    const filePath = path.join(FAKE_AUDIO_DIRECTORY, getWavFileName(utterance));
    await writeFileAtomically(filePath, encodeWav(clips[index]));
  }
}

export function listBundledUtterances({ pairs, sentences, sounds }: ContentPack): Utterance[] {
  const words = pairs
    .slice(0, BUNDLED_PAIR_COUNT)
    .flatMap((pair) =>
      pair.voices.flatMap((_, voiceIndex) =>
        PAIR_SIDES.map((side): Utterance => ({ kind: "word", pair, side, voiceIndex })),
      ),
    );
  return [
    ...sentences
      .slice(0, BUNDLED_PAIR_COUNT)
      .map((sentence): Utterance => ({ kind: "sentence", sentence })),
    ...words,
    ...sounds.map((sound): Utterance => ({ kind: "example", sound })),
  ];
}
