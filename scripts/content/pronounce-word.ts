import { dictionary } from "cmu-pronouncing-dictionary";
import { convertArpabet, convertIpa } from "./model-phonemes";
import { spellOutText } from "./spell-out";

/**
 * The IPA of common words whose first entry in the CMU dictionary is a rare sense or a variant.
 * The course keeps ɔ apart from ɑ, which many of those entries do not.
 */
// prettier-ignore
const CORRECTIONS = new Map(Object.entries({
  live: "lɪv", read: "rid", lead: "lid", use: "juz", wind: "wɪnd", wound: "wund",
  putting: "ˈpʊtɪŋ", subject: "ˈsʌbdʒɛkt", concrete: "ˈkɑnˌkrit", perfect: "ˈpɝfɪkt",
  "wasn't": "ˈwʌzənt", without: "wɪˈðaʊt", really: "ˈriəli", outside: "ˌaʊtˈsaɪd",
  halfway: "ˌhæfˈweɪ", cucumber: "ˈkjuˌkʌmbɚ", monday: "ˈmʌnˌdeɪ", tuesday: "ˈtuzˌdeɪ",
  wednesday: "ˈwɛnzˌdeɪ", friday: "ˈfraɪˌdeɪ", saturday: "ˈsætɚˌdeɪ", awful: "ˈɔfəl",
  your: "jʊr", every: "ˈɛvri", "aren't": "ɑrnt", usual: "ˈjuʒuəl", usually: "ˈjuʒuəli",
  compliment: "ˈkɑmpləmənt",
  bought: "bɔt", caught: "kɔt", cause: "kɔz", coffee: "ˈkɔfi", cost: "kɔst", dogs: "dɔgz",
}));

/** Common words whose pronunciation depends on their sense. */
// prettier-ignore
const HETERONYMS = new Set([
  "bass", "bow", "close", "content", "desert", "dove", "excuse", "lead", "live", "lives", "object",
  "permit", "present", "produce", "progress", "project", "read", "record", "refuse", "resume",
  "sow", "suspect", "tear", "tears", "use", "used", "wind", "wound",
]);

export function isHeteronym(text: string): boolean {
  return spellOutText(text).some((word) => HETERONYMS.has(word));
}

/** Returns the stressed form of a lower-case word in the model's alphabet. */
export async function pronounceWord(word: string): Promise<string> {
  const correctedIpa = CORRECTIONS.get(word);
  if (correctedIpa !== undefined) return convertIpa(correctedIpa);
  if (Object.hasOwn(dictionary, word)) return convertArpabet(dictionary[word]);
  // eSpeak takes a second to load, and few words need it.
  const { phonemize } = await import("phonemizer");
  const ipa = (await phonemize(word, "en-us")).join("");
  return convertIpa(ipa.replace(/\s|\u0303/g, ""));
}
