import manifest from "@/content/model-manifest.json";
import type { ContentPack, Pair, PairWord, Sound } from "@/src/lib/content/types";
import { joinPhonemes } from "@/src/lib/voice/kokoro/sentence-tokens";
import type { SentenceDraft } from "./build-sentence";
import { formatPairName, mapEntries } from "./content-error";
import { convertIpa } from "./model-phonemes";
import { pronounceSentence, type PronouncedSentence } from "./pronounce-sentence";
import { isHeteronym, pronounceWord } from "./pronounce-word";
import { parseSentenceMarkup } from "./sentence-markup";
import type {
  PairSource,
  PairVoiceSource,
  SentenceVoiceSource,
  SoundSource,
} from "./source-schema";
import { getPairKey, type Sources } from "./sources";

export type PairDraft = Omit<Pair, "voices"> & { voices: PairVoiceSource[] };

export type SoundDraft = SoundSource & { example: Omit<Sound["example"], "frameCounts"> };

/** The fields of a pack that follow from its sources without the model. */
export type PackDraft = Pick<ContentPack, "modelVersion" | "contrasts"> & {
  pairs: PairDraft[];
  sentences: SentenceDraft[];
  sounds: SoundDraft[];
};

export async function draftPack({ pairs, sounds, contrasts, voices }: Sources): Promise<PackDraft> {
  const lessons = await mapEntries(
    pairs,
    (source, index) => formatPairName(index + 1, source.words),
    async (source, index) => {
      const key = getPairKey(source);
      return {
        pair: draftPair(source, index + 1, getVoiceEntry(voices.words, key)),
        sentence: await draftSentence(source, index + 1, getVoiceEntry(voices.sentences, key)),
      };
    },
  );
  return {
    modelVersion: manifest.version,
    pairs: lessons.map((lesson) => lesson.pair),
    sentences: lessons.map((lesson) => lesson.sentence),
    sounds: await mapEntries(
      sounds,
      (source) => `sound ${source.id}`,
      async (source) => ({
        ...source,
        example: {
          phonemes: await pronounceWord(source.exampleWord.toLowerCase()),
          voice: getVoiceEntry(voices.examples, source.exampleWord),
        },
      }),
    ),
    contrasts,
  };
}

export function draftPair(source: PairSource, order: number, voices: PairVoiceSource[]): PairDraft {
  const [A, B] = source.ipa.map((ipa, index): PairWord => ({
    ipa,
    meaning: source.meanings[index],
    phonemes: convertIpa(ipa),
  }));
  return {
    id: order,
    order,
    wordA: source.words[0],
    wordB: source.words[1],
    soundIds: source.sounds,
    contrastId: source.contrast,
    words: { A, B },
    voices: voices.map((voice) => ({ A: {}, B: {}, ...voice })),
  };
}

export async function draftSentence(
  source: PairSource,
  order: number,
  { name, blend }: SentenceVoiceSource,
): Promise<SentenceDraft> {
  const pairIpa = new Map(
    source.words.map((word, index) => [word.toLowerCase(), source.ipa[index]]),
  );
  const marked = parseSentenceMarkup(source.sentence);
  const heteronym = marked.words.find((word) => word.ipa === undefined && isHeteronym(word.text));
  if (heteronym !== undefined) {
    throw new Error(`"${heteronym.text}" has two pronunciations; give its IPA, as in live{lɪv}`);
  }
  const sentence = await pronounceSentence(marked, pairIpa);
  return {
    id: order,
    pairId: order,
    kind: source.kind,
    translation: source.translation,
    ...sentence,
    voice: name,
    blend: blend && { ...blend, phonemes: replacePairWords(sentence, source, blend.phonemes) },
  };
}

function replacePairWords(
  sentence: PronouncedSentence,
  source: PairSource,
  phonemes: string[],
): string {
  const [first, second] = source.ipa.map(convertIpa);
  const replacements = { [first]: phonemes[0], [second]: phonemes[1] };
  const words = sentence.words.map((word) =>
    word.isPairWord ? { ...word, phonemes: replacements[word.phonemes] ?? word.phonemes } : word,
  );
  return joinPhonemes({ ...sentence, words });
}

function getVoiceEntry<Entry>(entries: Record<string, Entry>, key: string): Entry {
  if (!Object.hasOwn(entries, key)) {
    throw new Error(`voices.yaml has no verified voice for "${key}". Run "npm run verify:audio".`);
  }
  return entries[key];
}
