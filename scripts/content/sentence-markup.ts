import type { FinalTone } from "@/src/lib/content/types";
import { normalizeTypography } from "./spell-out";

export type MarkedWord = {
  /** As displayed, with its punctuation. */
  text: string;
  /** Replaces the dictionary's pronunciation. */
  ipa?: string;
  isStressed: boolean;
  hasBreakAfter: boolean;
};

export type MarkedSentence = { words: MarkedWord[]; finalTone: FinalTone };

const BREAK_MARK = "|";
const FINAL_TONES = new Map<string, FinalTone>([
  ["↘", "fall"],
  ["↗", "rise"],
]);

/** Punctuation, optional stars around the word and its {IPA}, punctuation. */
const WORD_PATTERN = /^(["'(]*)(\*?)([\p{L}\d$][^*{}↘↗]*?)(?:\{([^{}]+)\})?\2([.,;:!?"')…—]*)$/u;

/** Whether `text` uses any mark of the source format. */
export function hasMarkup(text: string): boolean {
  return /[*|{}↘↗]/.test(text);
}

/**
 * Parses the source format: `Once you *live{lɪv}* here, | you never *leave*. ↘`. The closing arrow
 * is required unless `defaultTone` is given.
 */
export function parseSentenceMarkup(markup: string, defaultTone?: FinalTone): MarkedSentence {
  // Emoji pickers append a variation selector to an arrow.
  const text = normalizeTypography(markup).replace(/\p{Variation_Selector}/gu, "");
  const finalTone = FINAL_TONES.get(text.slice(-1)) ?? defaultTone;
  if (finalTone === undefined) throw new Error("the sentence does not end with ↘ or ↗");

  const phrases = text.replace(/[↘↗]$/, "").split(BREAK_MARK);
  const words = phrases.flatMap((phrase, phraseIndex) => {
    const tokens = phrase.match(/\S+/g);
    if (tokens === null) throw new Error(`phrase ${phraseIndex + 1} of the sentence has no word`);
    return tokens.map((token, index) => ({
      ...parseWord(token),
      hasBreakAfter: index === tokens.length - 1 && phraseIndex < phrases.length - 1,
    }));
  });
  return { words, finalTone };
}

function parseWord(token: string): Omit<MarkedWord, "hasBreakAfter"> {
  const match = WORD_PATTERN.exec(token);
  if (match === null) {
    throw new Error(`"${token}" does not have the form word, *word*, word{ipa} or *word{ipa}*`);
  }
  const [, opening, star, spelling, ipa, closing] = match;
  return { text: opening + spelling + closing, ipa, isStressed: star !== "" };
}
