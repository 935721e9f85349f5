import type { Sentence, SentenceWord } from "@/src/lib/content/types";
import { countSyllables, isStressMark, isVowel } from "@/src/lib/voice/kokoro/alphabet";
import { convertIpa } from "./model-phonemes";
import { pronounceWord } from "./pronounce-word";
import type { MarkedSentence, MarkedWord } from "./sentence-markup";
import { spellOutText } from "./spell-out";
import { getWeakForm, type FollowingSound } from "./weak-forms";

export type PronouncedSentence = Pick<Sentence, "text" | "words" | "finalTone">;

/** `pairIpa` maps each lower-case word of the sentence's pair to its IPA. */
export async function pronounceSentence(
  { words: markedWords, finalTone }: MarkedSentence,
  pairIpa: ReadonlyMap<string, string> = new Map(),
): Promise<PronouncedSentence> {
  const words: SentenceWord[] = [];
  // Backwards, because a weak form depends on the sound that follows it.
  for (const word of markedWords.toReversed()) {
    const { text, isStressed, hasBreakAfter } = word;
    const spelling = spellOutText(text).join(" ");
    const canReduce = !isStressed && word.ipa === undefined;
    const weakForm = canReduce
      ? getWeakForm(spelling, getFollowingSound(word, words.at(0)))
      : undefined;
    const ipa = word.ipa ?? pairIpa.get(spelling);
    const phonemes = weakForm ?? (ipa === undefined ? await pronounceText(text) : convertIpa(ipa));
    words.unshift({
      text,
      phonemes,
      syllableCount: countSyllables(phonemes),
      isStressed,
      hasBreakAfter,
      isPairWord: pairIpa.has(spelling),
    });
  }
  return { text: words.map((word) => word.text).join(" "), words, finalTone };
}

function getFollowingSound(word: MarkedWord, nextWord: SentenceWord | undefined): FollowingSound {
  if (word.hasBreakAfter || nextWord === undefined) return "pause";
  const symbol = nextWord.phonemes[0];
  return isVowel(symbol) || isStressMark(symbol) ? "vowel" : "consonant";
}

async function pronounceText(text: string): Promise<string> {
  const spokenWords = spellOutText(text);
  if (spokenWords.length === 0 || spokenWords.some((word) => /[^a-z'.]/.test(word))) {
    throw new Error(`"${text}" is not an English word`);
  }
  return (await Promise.all(spokenWords.map(pronounceWord))).join("");
}
