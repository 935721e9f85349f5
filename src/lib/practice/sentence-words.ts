import { range } from "es-toolkit/math";
import type { TimeSpan } from "@/src/lib/analysis/pcm";
import type { SentenceWord } from "@/src/lib/content/types";

/** Word indexes. Both ends are included. */
export type WordRange = { firstIndex: number; lastIndex: number };

export function listPhrases(words: SentenceWord[]): WordRange[] {
  const phrases: WordRange[] = [];
  let firstIndex = 0;
  words.forEach((word, index) => {
    if (!word.hasBreakAfter && index < words.length - 1) return;
    phrases.push({ firstIndex, lastIndex: index });
    firstIndex = index + 1;
  });
  return phrases;
}

export function listWordIndexes({ firstIndex, lastIndex }: WordRange): number[] {
  return range(firstIndex, lastIndex + 1);
}

export function joinWords(words: SentenceWord[], wordRange: WordRange): string {
  return listWordIndexes(wordRange)
    .map((index) => words[index].text)
    .join(" ");
}

export function stripPunctuation(word: SentenceWord): string {
  return word.text.replace(/^\P{L}+|\P{L}+$/gu, "");
}

/** The latest word that has started, also during the pause after it. Null before the first. */
export function findWordIndex(spans: TimeSpan[], positionSeconds: number): number | null {
  const index = spans.findLastIndex((span) => span.startSeconds <= positionSeconds);
  return index === -1 ? null : index;
}
