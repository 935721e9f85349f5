import { isDeepStrictEqual } from "node:util";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import {
  CONTOUR_STEP_SECONDS,
  type ContentPack,
  type Pair,
  type Sentence,
} from "@/src/lib/content/types";
import { joinPhonemes, type SentenceScript } from "@/src/lib/voice/kokoro/sentence-tokens";
import { createCarrierScript } from "@/src/lib/voice/kokoro/word-audio";
import { formatPairName } from "./content-error";
import type { PackDraft } from "./draft-pack";
import { getSpanSeconds, MIN_PAUSE_SECONDS } from "./measure-timing";
import { formatPack } from "./pack-file";

const MAX_PACK_BYTES = 1_500_000;
/** A reading that is half as fast again still has the 1.0 s of speech that a score needs. */
const MIN_SPEECH_SECONDS = 1.5;
const REBUILD_ADVICE = 'Run "npm run build:content".';

/** The fields that only the model can fill in. */
const MODEL_FIELDS = ["frameCounts", "referenceProsody"];

/** Checks that `pack` was built from `draft`, and that the model's part of it is consistent. */
export function findPackFaults(pack: ContentPack, draft: PackDraft): string[] {
  const staleFaults = [...findStaleEntries(pack, draft)];
  if (staleFaults.length > 0)
    return staleFaults.map((fault) => `pack.json: ${fault}. ${REBUILD_ADVICE}`);

  const faults = pack.pairs.flatMap((pair, index) =>
    [...findWordFaults(pair), ...findProsodyFaults(pack.sentences[index])].map(
      (cause) => `${formatPairName(pair.order, [pair.wordA, pair.wordB])}: ${cause}`,
    ),
  );
  const byteCount = Buffer.byteLength(formatPack(pack));
  if (byteCount > MAX_PACK_BYTES)
    faults.push(`pack.json: ${byteCount} bytes; the limit is ${MAX_PACK_BYTES}`);
  return faults;
}

function* findStaleEntries(pack: ContentPack, draft: PackDraft): Generator<string> {
  if (pack.modelVersion !== draft.modelVersion) {
    yield `built with model ${pack.modelVersion}, but the manifest has ${draft.modelVersion}`;
  }
  for (const listName of ["pairs", "sentences", "sounds", "contrasts"] as const) {
    const [entries, draftEntries] = [pack[listName], draft[listName]];
    if (entries.length !== draftEntries.length) {
      yield `${entries.length} ${listName}, but the sources have ${draftEntries.length}`;
      continue;
    }
    for (const [index, entry] of entries.entries()) {
      const [actual, expected] = [entry, draftEntries[index]].map(omitModelFields);
      const fields = Object.keys({ ...actual, ...expected }).filter(
        (field) => !isDeepStrictEqual(actual[field], expected[field]),
      );
      if (fields.length > 0)
        yield `entry ${entry.id} of ${listName} is stale in ${fields.join(", ")}`;
    }
  }
}

function omitModelFields(entry: object): Record<string, unknown> {
  const json = JSON.stringify(entry, (field, value: unknown) =>
    MODEL_FIELDS.includes(field) ? undefined : value,
  );
  return JSON.parse(json) as Record<string, unknown>;
}

function* findWordFaults({ words, voices }: Pair): Generator<string> {
  for (const voice of voices) {
    for (const side of PAIR_SIDES) {
      if (
        voice[side].frameCounts.length !== countTokens(createCarrierScript(words[side].phonemes))
      ) {
        yield `the frameCounts of word ${side} in ${voice.name} do not match its phonemes`;
      }
    }
  }
}

function* findProsodyFaults(sentence: Sentence): Generator<string> {
  const { words, referenceProsody: prosody } = sentence;
  if (sentence.frameCounts.length !== countTokens(sentence)) {
    yield "the frameCounts of the sentence do not match its phonemes";
  }
  if (
    prosody.words.length !== words.length ||
    prosody.words.some((span) => getSpanSeconds(span) <= 0)
  ) {
    yield "referenceProsody lacks a time span for each word";
  }
  if (
    prosody.syllableStartSeconds.length !== words.reduce((sum, word) => sum + word.syllableCount, 0)
  ) {
    yield "referenceProsody lacks a start for each syllable";
  }
  for (const [index, word] of words.entries()) {
    const pause = prosody.pauses.find(({ afterWordIndex }) => afterWordIndex === index);
    if (
      word.hasBreakAfter !== (pause !== undefined && getSpanSeconds(pause) >= MIN_PAUSE_SECONDS)
    ) {
      yield `the audio ${word.hasBreakAfter ? "lacks the" : "has an unmarked"} pause after "${word.text}"`;
    }
  }
  const minValueCount = prosody.durationSeconds / CONTOUR_STEP_SECONDS - 1;
  if (
    prosody.pitchContoursHz.some((values) => values.length < minValueCount || !values.some(Boolean))
  ) {
    yield "a pitch contour is empty or shorter than the audio";
  }
  const speechSeconds = prosody.words.reduce((sum, span) => sum + getSpanSeconds(span), 0);
  if (speechSeconds < MIN_SPEECH_SECONDS) {
    yield `the sentence has ${speechSeconds.toFixed(2)} s of speech; expected ${MIN_SPEECH_SECONDS} s`;
  }
}

/** Counts the two boundary tokens too. */
function countTokens(script: SentenceScript): number {
  return joinPhonemes(script).length + 2;
}
