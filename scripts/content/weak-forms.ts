/** How function words sound inside a phrase when they are not stressed, in the model's alphabet. */
// prettier-ignore
const WEAK_FORMS = new Map(Object.entries({
  a: "ɐ", an: "ɐn", the: "ðə", to: "tə", can: "kən", than: "ðən", am: "ɐm", and: "ænd", or: "ɔɹ",
  but: "bˌʌt", as: "æz", at: "æt", by: "bI", for: "fɔɹ", from: "fɹʌm", in: "ɪn", of: "ʌv",
  on: "ˌɑn", into: "ˌɪntu", with: "wɪð", if: "ɪf", so: "sˌO", that: "ðæt", some: "sˌʌm",
  i: "ˌI", he: "hi", she: "ʃi", we: "wi", they: "ðA", my: "mI", your: "jʊɹ", his: "hɪz",
  its: "ɪts", our: "ˌWəɹ", their: "ðɛɹ", there: "ðɛɹ", be: "bi", been: "bɪn", is: "ɪz", are: "ɑɹ",
  was: "wʌz", were: "wɜɹ", has: "hæz", have: "hæv", had: "hæd", will: "wɪl", would: "wʊd",
  could: "kʊd", should: "ʃˌʊd", "i'm": "ˌIm", "i'll": "ˌIl", "i'd": "ˌId", "i've": "ˌIv",
  "it's": "ɪts", "he's": "hiz", "she's": "ʃiz", "we're": "wɪɹ", "we'll": "wil", "we'd": "wid",
  "we've": "wiv", "you're": "jʊɹ", "you'll": "jul", "you'd": "jud", "you've": "juv",
  "they're": "ðɛɹ", "there's": "ðɛɹz",
}));

const FORMS_BEFORE_VOWEL = new Map(Object.entries({ the: "ði", to: "tʊ" }));

/** Object pronouns stay unstressed at the end of a phrase too. */
// prettier-ignore
const PRONOUN_FORMS = new Map(Object.entries({
  me: "mˌi", you: "ju", him: "hˌɪm", her: "hɜɹ", it: "ɪt", us: "ˌʌs", them: "ðˌɛm",
}));

export type FollowingSound = "vowel" | "consonant" | "pause";

/** Returns undefined for a word that keeps its full form before `followingSound`. */
export function getWeakForm(word: string, followingSound: FollowingSound): string | undefined {
  if (followingSound === "pause") return PRONOUN_FORMS.get(word);
  const linkedForm = followingSound === "vowel" ? FORMS_BEFORE_VOWEL.get(word) : undefined;
  return linkedForm ?? WEAK_FORMS.get(word) ?? PRONOUN_FORMS.get(word);
}
