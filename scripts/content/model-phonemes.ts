import {
  countSyllables,
  PRIMARY_STRESS,
  SECONDARY_STRESS,
  VOWELS,
} from "@/src/lib/voice/kokoro/alphabet";

const CONSONANTS = "bdfhjklmnpstvwzðŋɡɹʃʒʤʧθT";
const STRESS_MARKS = PRIMARY_STRESS + SECONDARY_STRESS;

/** IPA as dictionaries and eSpeak write it, longest spelling first. */
// prettier-ignore
const IPA_SYMBOLS: Record<string, string> = {
  eɪ: "A", aɪ: "I", oʊ: "O", aʊ: "W", ɔɪ: "Y", tʃ: "ʧ", dʒ: "ʤ", ɜːɹ: "ɜɹ", ɜː: "ɜɹ", n̩: "ᵊn",
  ɝ: "ɜɹ", ɚ: "əɹ", r: "ɹ", g: "ɡ", ɾ: "T", ʔ: "t", ᵻ: "ɪ", oː: "ɔ", o: "ɔ", e: "ɛ", a: "ɑ",
  x: "k", ɬ: "l", ʲ: "j", ː: "",
};

// prettier-ignore
const ARPABET_SYMBOLS: Record<string, string> = {
  AA: "ɑ", AE: "æ", AH: "ʌ", AH0: "ə", AO: "ɔ", AW: "W", AY: "I", EH: "ɛ", ER: "ɜɹ", ER0: "əɹ",
  EY: "A", IH: "ɪ", IY: "i", OW: "O", OY: "Y", UH: "ʊ", UW: "u", CH: "ʧ", DH: "ð", G: "ɡ",
  HH: "h", JH: "ʤ", NG: "ŋ", R: "ɹ", SH: "ʃ", TH: "θ", Y: "j", ZH: "ʒ",
};

const ARPABET_STRESS_MARKS: Record<string, string> = { 1: PRIMARY_STRESS, 2: SECONDARY_STRESS };

/** Converts one word from General American IPA to the model's alphabet, with its main stress. */
export function convertIpa(ipa: string): string {
  const symbols = ipa.replace(
    new RegExp(Object.keys(IPA_SYMBOLS).join("|"), "g"),
    (spelling) => IPA_SYMBOLS[spelling],
  );
  const unknown = new RegExp(`[^${VOWELS}${CONSONANTS}${STRESS_MARKS}]`, "u").exec(symbols);
  if (unknown !== null) {
    throw new Error(`the IPA "${ipa}" has "${unknown[0]}", which is not a sound of English`);
  }
  if (countSyllables(symbols) === 0) throw new Error(`the IPA "${ipa}" has no vowel`);
  const markBeforeOnset = new RegExp(`([${STRESS_MARKS}])([${CONSONANTS}]+)`, "g");
  return applyAllophones(addPrimaryStress(symbols.replace(markBeforeOnset, "$2$1")));
}

/** Converts an entry of the CMU dictionary, such as "W AO1 T ER0", to the model's alphabet. */
export function convertArpabet(entry: string): string {
  const symbols = [...entry.replace(/#.*/, "").matchAll(/([A-Z]+)(\d?)/g)].map(
    ([phone, name, stress]) =>
      (ARPABET_STRESS_MARKS[stress] ?? "") +
      (ARPABET_SYMBOLS[phone] ?? ARPABET_SYMBOLS[name] ?? name.toLowerCase()),
  );
  return applyAllophones(addPrimaryStress(symbols.join("")));
}

function addPrimaryStress(phonemes: string): string {
  if (phonemes.includes(PRIMARY_STRESS)) return phonemes;
  return phonemes.replace(new RegExp(`${SECONDARY_STRESS}?(?=[${VOWELS}])`), PRIMARY_STRESS);
}

/** Spells a word as the model's training transcripts do. */
function applyAllophones(phonemes: string): string {
  return (
    phonemes
      // The flap of "water" and "party", but not of "button".
      .replace(new RegExp(`(?<=[${VOWELS}]ɹ?)t(?=[əiɪO])(?!ən)`, "g"), "T")
      // The syllabic consonants of "little" and "sudden".
      .replace(new RegExp(`(?<=[${CONSONANTS}])ə(?=l[dz]?$)|(?<=[tdsz])ə(?=n[tdz]?$)`), "ᵊ")
      // "fire" and "hour" have two syllables.
      .replace(/(?<=[IW])ɹ(?=[dz]?$)/, "əɹ")
      // The dictionary spells the vowel of "ear" in two ways.
      .replace(/ˈiɹ/, "ˈɪɹ")
  );
}
