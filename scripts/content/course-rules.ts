import { PAIR_SIDES } from "@/src/lib/content/catalog";
import type { SentenceDraft } from "./build-sentence";
import { formatPairName } from "./content-error";
import type { PackDraft, PairDraft } from "./draft-pack";
import { spellOutText } from "./spell-out";

const PAIR_COUNT = 189;
const SOUND_COUNT = 40;
const MIN_WORD_COUNT = 7;
const MAX_WORD_COUNT = 16;
/** More sentences than this with the same first three words would read like a template. */
const MAX_SHARED_OPENING_COUNT = 4;

const SENTENCE_QUOTAS: {
  label: string;
  minimum: number;
  isCounted: (sentence: SentenceDraft) => boolean;
}[] = [
  {
    label: "are idioms or proverbs",
    minimum: 60,
    isCounted: ({ kind }) => kind !== "conversation",
  },
  { label: "are questions", minimum: 30, isCounted: isQuestion },
  {
    label: "have a break",
    minimum: (PAIR_COUNT * 2) / 3,
    isCounted: ({ words }) => words.some((word) => word.hasBreakAfter),
  },
];

/** Checks the rules for what authors write. Each fault names its entry and its cause. */
export function findCourseFaults(draft: PackDraft): string[] {
  const pairFaults = draft.pairs.flatMap((pair, index) =>
    [
      ...findPairFaults(pair, draft),
      ...findSentenceFaults(draft.sentences[index], pair, draft),
    ].map((cause) => `${formatPairName(pair.order, [pair.wordA, pair.wordB])}: ${cause}`),
  );
  return [...pairFaults, ...findIdFaults(draft), ...findCountFaults(draft)];
}

function* findPairFaults(
  pair: PairDraft,
  { pairs, sounds, contrasts }: PackDraft,
): Generator<string> {
  const first = pairs.find((other) => getUnorderedKey(other) === getUnorderedKey(pair));
  if (first !== pair) yield `repeats pair ${first?.order}`;
  if (pair.words.A.phonemes === pair.words.B.phonemes) yield "its words are homophones";
  if (!contrasts.some(({ id }) => id === pair.contrastId)) {
    yield `contrasts.yaml has no contrast "${pair.contrastId}"`;
  }
  if (pairs[pair.order - 2]?.contrastId === pair.contrastId) {
    yield `follows another pair of contrast "${pair.contrastId}"`;
  }
  for (const soundId of pair.soundIds) {
    if (!sounds.some(({ id }) => id === soundId)) yield `sounds.yaml has no sound "${soundId}"`;
  }
  for (const voice of pair.voices) {
    for (const side of PAIR_SIDES) {
      const { phonemes } = pair.words[side];
      const blendPhonemes = voice[side]?.blend?.phonemes ?? phonemes;
      if (blendPhonemes.length !== phonemes.length) {
        yield `${voice.name} blends "${phonemes}" with "${blendPhonemes}", which has another length`;
      }
    }
  }
}

function* findSentenceFaults(
  sentence: SentenceDraft,
  pair: PairDraft,
  { sentences }: PackDraft,
): Generator<string> {
  const { words } = sentence;
  const spellings = spellOutText(sentence.text);
  for (const word of [pair.wordA, pair.wordB]) {
    if (!spellings.includes(word.toLowerCase())) yield `the sentence lacks the word "${word}"`;
  }
  if (words.length < MIN_WORD_COUNT || words.length > MAX_WORD_COUNT) {
    yield `the sentence has ${words.length} words; expected ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT}`;
  }
  if (!words.some((word) => word.isStressed)) yield "the sentence has no *stressed* word";
  if (sentence.finalTone === "rise" && !isQuestion(sentence)) {
    yield "the sentence rises but is not a question";
  }
  const opening = getOpening(sentence);
  const sharingCount = sentences.filter((other) => getOpening(other) === opening).length;
  if (sharingCount > MAX_SHARED_OPENING_COUNT) {
    yield `${sharingCount} sentences begin "${opening}"; the limit is ${MAX_SHARED_OPENING_COUNT}`;
  }
}

function* findIdFaults({ pairs, sounds, contrasts }: PackDraft): Generator<string> {
  for (const [label, entries] of Object.entries({ sound: sounds, contrast: contrasts })) {
    const ids = entries.map((entry) => entry.id);
    for (const [index, id] of ids.entries()) {
      if (ids.indexOf(id) !== index) yield `${label} ${id}: the id is used twice`;
    }
  }
  for (const { id } of contrasts) {
    if (!pairs.some((pair) => pair.contrastId === id)) yield `contrast ${id}: no pair trains it`;
  }
}

function* findCountFaults({ pairs, sentences, sounds }: PackDraft): Generator<string> {
  if (pairs.length !== PAIR_COUNT)
    yield `pairs.yaml: ${pairs.length} pairs; expected ${PAIR_COUNT}`;
  if (sounds.length !== SOUND_COUNT) {
    yield `sounds.yaml: ${sounds.length} sounds; expected ${SOUND_COUNT}`;
  }
  for (const { label, minimum, isCounted } of SENTENCE_QUOTAS) {
    const count = sentences.filter(isCounted).length;
    if (count < minimum)
      yield `pairs.yaml: ${count} sentences ${label}; expected at least ${minimum}`;
  }
}

function getUnorderedKey({ wordA, wordB }: PairDraft): string {
  return [wordA.toLowerCase(), wordB.toLowerCase()].sort().join();
}

function getOpening({ text }: SentenceDraft): string {
  return text
    .toLowerCase()
    .split(/[^a-z']+/, 3)
    .join(" ");
}

function isQuestion({ text }: SentenceDraft): boolean {
  return /\?["')]*$/.test(text);
}
