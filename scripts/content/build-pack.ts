import { mapWithProgress } from "@/scripts/lib/command";
import type { ContentPack, Pair, Sound } from "@/src/lib/content/types";
import { buildSentence } from "./build-sentence";
import type { PackDraft, PairDraft, SoundDraft } from "./draft-pack";
import { planWord } from "./plan-frames";

/** Adds what the model decides to `draft`: frame counts and reference prosody. */
export async function buildPack(draft: PackDraft): Promise<ContentPack> {
  return {
    ...draft,
    pairs: await mapWithProgress("Words", draft.pairs, buildPair),
    sentences: await mapWithProgress(
      "Sentences",
      draft.sentences,
      async (sentence) => (await buildSentence(sentence)).sentence,
    ),
    sounds: await mapWithProgress("Sounds", draft.sounds, buildSound),
  };
}

async function buildPair(pair: PairDraft): Promise<Pair> {
  const voices = pair.voices.map(async ({ name, A, B }) => ({
    name,
    A: await planWord(pair.words.A.phonemes, name, A),
    B: await planWord(pair.words.B.phonemes, name, B),
  }));
  return { ...pair, voices: await Promise.all(voices) };
}

async function buildSound({ example, ...sound }: SoundDraft): Promise<Sound> {
  return {
    ...sound,
    example: { ...example, ...(await planWord(example.phonemes, example.voice)) },
  };
}
