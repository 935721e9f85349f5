import type { ContentPack, Pair, Sentence, Sound } from "@/src/lib/content/types";
import { buildSentence } from "./build-sentence";
import type { PackDraft, PairDraft, SoundDraft } from "./draft-pack";
import { planWord } from "./plan-frames";

/** Adds what the model decides to `draft`: frame counts and reference prosody. */
export async function buildPack(draft: PackDraft, onPairBuilt: () => void): Promise<ContentPack> {
  const pairs: Pair[] = [];
  const sentences: Sentence[] = [];
  for (const [index, pair] of draft.pairs.entries()) {
    pairs.push(await buildPair(pair));
    sentences.push((await buildSentence(draft.sentences[index])).sentence);
    onPairBuilt();
  }
  return { ...draft, pairs, sentences, sounds: await Promise.all(draft.sounds.map(buildSound)) };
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
