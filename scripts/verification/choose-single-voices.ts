import { buildSentence, DEFAULT_VOICE } from "@/scripts/content/build-sentence";
import { draftSentence } from "@/scripts/content/draft-pack";
import { convertIpa } from "@/scripts/content/model-phonemes";
import { planWord } from "@/scripts/content/plan-frames";
import { pronounceWord } from "@/scripts/content/pronounce-word";
import type { PairSource, SentenceVoiceSource } from "@/scripts/content/source-schema";
import { cachedRuntime } from "@/scripts/lib/cached-runtime";
import { synthesizeWord } from "@/src/lib/voice/kokoro/word-audio";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";
import { findProsodyFault, findWordingFault } from "./check-sentence";
import { hasAddedVowel } from "./check-words";
import type { VoiceSearch } from "./choose-word-voices";
import { listSentenceBlends } from "./repairs";
import { findTranscriptFault } from "./transcription";

const SPARE_VOICES: VoiceName[] = ["af_kore", "af_heart", "am_puck"];

/** Returns the first rendering of the pair's sentence that passes every check, or null. */
export async function chooseSentenceVoice(
  { judges, onRejection }: VoiceSearch,
  source: PairSource,
  order: number,
): Promise<SentenceVoiceSource | null> {
  const [first, second] = source.ipa.map(convertIpa);
  for (const name of [DEFAULT_VOICE, ...SPARE_VOICES]) {
    for (const blend of listSentenceBlends(first, second)) {
      const reference = await buildSentence(await draftSentence(source, order, { name, blend }));
      const prosodyFault = await findProsodyFault(judges, reference);
      const fault = prosodyFault ?? (await findWordingFault(judges, reference, source.words));
      if (fault === null) return { name, blend };
      onRejection(`${name}: ${fault}`);
      // A blend does not change the prosody.
      if (prosodyFault !== null) break;
    }
  }
  return null;
}

/** Returns the first voice in which a recognizer writes `word` and no vowel is added, or null. */
export async function chooseExampleVoice(
  { judges, onRejection }: VoiceSearch,
  word: string,
): Promise<VoiceName | null> {
  const phonemes = await pronounceWord(word.toLowerCase());
  for (const voice of [DEFAULT_VOICE, ...SPARE_VOICES]) {
    const plan = { ...(await planWord(phonemes, voice)), phonemes, voice };
    const audio = await synthesizeWord(cachedRuntime, plan);
    const fault = (await hasAddedVowel(judges, { audio, plan }))
      ? "a vowel is added"
      : await findTranscriptFault(judges, audio, word);
    if (fault === null) return voice;
    onRejection(`${voice}: ${fault}`);
  }
  return null;
}
