import { toWords, toWordsOrdinal } from "number-to-words";

/** Alternative spellings of the same speech, with the spelling that is compared. */
const SPELLING_REPLACEMENTS: [RegExp, string][] = [
  [/\bcannot\b/g, "can not"],
  [/\bok\b/g, "okay"],
  [/\bmr\b/g, "mister"],
  [/\bdr\b/g, "doctor"],
  [/\ba (hundred|thousand|million|dollar)\b/g, "one $1"],
  [/\b(hundred|thousand) and\b/g, "$1"],
  // "7:00" stands for both "seven" and "seven o'clock".
  [/\boclock\b/g, ""],
];

/** Splits `text` into lower-case words without punctuation, with numbers spelled out. */
export function splitSpokenWords(text: string): string[] {
  const plainText = text
    .replace(/['‘’ʼ`´]/g, "")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
  const wordText = spellNumbers(plainText).replace(/[^a-z]+/g, " ");
  return SPELLING_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    wordText,
  )
    .split(" ")
    .filter(Boolean);
}

/** Digit runs are capped at 15, because number-to-words throws on an unsafe integer. */
function spellNumbers(text: string): string {
  return text
    .replace(/(\d),(?=\d{3})/g, "$1")
    .replace(/\$(\d+)(?:\.00)?/g, (_, amount) => `${amount} dollar${amount === "1" ? "" : "s"} `)
    .replace(/%/g, " percent ")
    .replace(/&/g, " and ")
    .replace(/(\d):00\b/g, "$1")
    .replace(/(\d):0(?=\d)/g, "$1 oh ")
    .replace(/(\d)\.(?=\d)/g, "$1 point ")
    .replace(/\b(19|20)([1-9]\d)\b/g, "$1 $2")
    .replace(/(\d{1,15})(?:st|nd|rd|th)\b/g, (_, digits: string) => ` ${toWordsOrdinal(digits)} `)
    .replace(/\d{1,15}/g, (digits) => ` ${toWords(digits)} `);
}
