import { toWords, toWordsOrdinal } from "number-to-words";

const ABBREVIATIONS = new Map(
  Object.entries({ mr: "mister", mrs: "missus", ms: "miz", dr: "doctor", vs: "versus" }),
);

const SYMBOL_NAMES: Record<string, string> = {
  "%": "percent",
  "&": "and",
  "+": "plus",
  "=": "equals",
  "@": "at",
  "°": "degrees",
};

/** A longer number is an identifier, which people read digit by digit. */
const MAX_CARDINAL_DIGIT_COUNT = 12;

/** Replaces typographic quotes and invisible characters, which editors insert unasked. */
export function normalizeTypography(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Whether the full stop that ends `token` belongs to an abbreviation, as in "Dr." or "p.m.". */
export function isAbbreviation(token: string): boolean {
  const text = token.toLowerCase();
  return (
    /^([a-z]\.){2,}$/.test(text) || (text.endsWith(".") && ABBREVIATIONS.has(text.slice(0, -1)))
  );
}

/** Returns the lower-case words that a reader says for `text`: "$25," is twenty, five, dollars. */
export function spellOutText(text: string): string[] {
  const spoken = normalizeTypography(text)
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/\$(\d+(?:,\d{3})*)(?:\.(\d\d))?/g, (_, dollars: string, cents: string = "00") =>
      spellOutPrice(dollars, Number(cents)),
    )
    .replace(/(\d{1,2}):(\d\d)/g, (_, hour: string, minute: string) =>
      spellOutDigitPairs(hour, minute, "o'clock"),
    )
    .replace(/(?<=\d)\.(\d+)/g, (_, decimals: string) => ` point ${[...decimals].join(" ")} `)
    .replace(/\b(\d{1,12})(?:st|nd|rd|th)\b/g, (_, digits: string) => toWordsOrdinal(digits))
    .replace(/\b(1[1-9]|20(?!0))(\d\d)\b/g, (_, century: string, year: string) =>
      spellOutDigitPairs(century, year, "hundred"),
    )
    .replace(/\d+(?:,\d{3})*/g, (numeral) => ` ${spellOutInteger(numeral)} `)
    .replace(/[%&+=@°]/g, (symbol) => ` ${SYMBOL_NAMES[symbol]} `);
  // The dictionary lists the name of a letter with a full stop: "a." in "a.m.".
  const words =
    spoken.match(/\b[a-z]\.(?=[a-z]\.)|(?<=\b[a-z]\.)[a-z]\.|\p{L}+(?:'\p{L}+)*/gu) ?? [];
  return words.map((word) => ABBREVIATIONS.get(word) ?? word);
}

function spellOutInteger(numeral: string): string {
  const digits = numeral.replaceAll(",", "");
  const isIdentifier = digits.startsWith("0") || digits.length > MAX_CARDINAL_DIGIT_COUNT;
  return isIdentifier ? [...digits].map((digit) => toWords(digit)).join(" ") : toWords(digits);
}

function spellOutPrice(dollars: string, cents: number): string {
  const unit = dollars === "1" ? "dollar" : "dollars";
  return ` ${spellOutInteger(dollars)} ${unit} ${cents === 0 ? "" : toWords(cents)} `;
}

/** Reads a time or a year: "seven oh five", "nineteen hundred". */
function spellOutDigitPairs(first: string, second: string, doubleZeroName: string): string {
  const secondName = `${second.startsWith("0") ? "oh " : ""}${toWords(Number(second))}`;
  return ` ${toWords(Number(first))} ${second === "00" ? doubleZeroName : secondName} `;
}
