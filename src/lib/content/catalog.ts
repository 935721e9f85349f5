import type { ContentPack, Contrast, Pair, PairSide, Sentence, Sound } from "./types";

/** Look-up in a validated content pack. Each getter throws for an unknown key. */
export type Catalog = ContentPack & {
  getPair(pairId: number): Pair;
  /** Day n uses the pair at order ((n - 1) mod pair count) + 1. */
  getPairForDay(dayNumber: number): Pair;
  getSentence(pairId: number): Sentence;
  getSound(soundId: string): Sound;
  getContrast(contrastId: string): Contrast;
};

export const PAIR_SIDES: readonly PairSide[] = ["A", "B"];

export function getWordText(pair: Pair, side: PairSide): string {
  return side === "A" ? pair.wordA : pair.wordB;
}

export function formatPair(pair: Pair): string {
  return `${pair.wordA} / ${pair.wordB}`;
}

export function createCatalog(pack: ContentPack): Catalog {
  return {
    ...pack,
    getPair: (pairId) => findEntry(pack.pairs, "id", pairId),
    getPairForDay: (dayNumber) =>
      findEntry(pack.pairs, "order", ((dayNumber - 1) % pack.pairs.length) + 1),
    getSentence: (pairId) => findEntry(pack.sentences, "pairId", pairId),
    getSound: (soundId) => findEntry(pack.sounds, "id", soundId),
    getContrast: (contrastId) => findEntry(pack.contrasts, "id", contrastId),
  };
}

function findEntry<Entry, Field extends keyof Entry & string>(
  entries: Entry[],
  field: Field,
  value: Entry[Field],
): Entry {
  const entry = entries.find((candidate) => candidate[field] === value);
  if (entry === undefined) {
    throw new Error(`The content pack has no entry with ${field}=${String(value)}`);
  }
  return entry;
}
