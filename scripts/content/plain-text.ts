import type { FinalTone } from "@/src/lib/content/types";
import { hasMarkup, parseSentenceMarkup, type MarkedSentence } from "./sentence-markup";
import { isAbbreviation, normalizeTypography, spellOutText } from "./spell-out";

/** More text than this cannot fit the encoder's 510 phonemes. */
const MAX_TEXT_LENGTH = 600;

const BREAK_PUNCTUATION = /[,;:.!?…—–-]["')\]]*$/;
const QUESTION_WORD = /^((and|but|so) )?(what|when|where|which|who|whom|whose|why|how)\b/;
const INVERTED_SUBJECT =
  /^((am|is|are|was|were|does|did|has|can|could|will|would|shall|should|may)(n?'t)? (i|you|he|she|it|we|they|there)|(do|don't|have|won't) (i|you|we|they))\b/;

/** Parses any English sentence. Without marks, its punctuation gives the breaks and final tone. */
export function parseText(input: string): MarkedSentence {
  if (input.length > MAX_TEXT_LENGTH) {
    throw new Error(`text has ${input.length} characters; the limit is ${MAX_TEXT_LENGTH}`);
  }
  const text = normalizeTypography(input);
  const finalTone = inferFinalTone(text);
  if (hasMarkup(text)) return parseSentenceMarkup(text, finalTone);

  const tokens = splitWords(text);
  if (tokens.length === 0) throw new Error(`text "${text}" has no word`);
  const words = tokens.map((token, index) => ({
    text: token,
    isStressed: false,
    hasBreakAfter:
      index < tokens.length - 1 && BREAK_PUNCTUATION.test(token) && !isAbbreviation(token),
  }));
  return { words, finalTone };
}

/** Splits at spaces and after dashes. Punctuation that stands alone joins the word before it. */
function splitWords(text: string): string[] {
  const words: string[] = [];
  for (const token of text.split(/ |(?<=—|…|--|\.\.\.|\p{L}[,;])(?=\p{L})/u)) {
    if (spellOutText(token).length > 0) words.push(token);
    else if (words.length > 0) words[words.length - 1] += token;
  }
  return words;
}

/** A yes/no question rises. Text without closing punctuation shows one by its word order. */
function inferFinalTone(text: string): FinalTone {
  const tokens = splitWords(text);
  const endIndex = tokens
    .slice(0, -1)
    .findLastIndex((token) => /[.!?]$/.test(token) && !isAbbreviation(token));
  const lastSentence = tokens.slice(endIndex + 1).join(" ");
  const clauses = lastSentence.split(/[,;:] /).map((clause) => spellOutText(clause).join(" "));
  const lastClause = clauses[clauses.length - 1];
  if (/[.!]["')]*$/.test(text) && !/\?!+$/.test(text)) return "fall";
  if (INVERTED_SUBJECT.test(lastClause)) return "rise";
  const isQuestion = lastSentence.includes("?");
  return isQuestion && !clauses.some((clause) => QUESTION_WORD.test(clause)) ? "rise" : "fall";
}
