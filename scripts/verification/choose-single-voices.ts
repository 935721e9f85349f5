import { buildSentence, DEFAULT_VOICE } from "@/scripts/content/build-sentence";
import { draftSentence } from "@/scripts/content/draft-pack";
import { convertIpa } from "@/scripts/content/model-phonemes";
import { planWord } from "@/scripts/content/plan-frames";
import { pronounceWord } from "@/scripts/content/pronounce-word";
import type { PairSource, SentenceVoiceSource } from "@/scripts/content/source-schema";
import { cachedRuntime } from "@/scripts/lib/cached-runtime";
import { synthesizeWord } from "@/src/lib/voice/kokoro/word-audio";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";
import { findSentenceFault } from "./check-sentence";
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
  const candidates = [DEFAULT_VOICE, ...SPARE_VOICES].flatMap((name) =>
    listSentenceBlends(first, second).map((blend) => ({ name, blend })),
  );
  for (const candidate of candidates) {
    const reference = await buildSentence(await draftSentence(source, order, candidate));
    const fault = await findSentenceFault(judges, reference, source.words);
    if (fault === null) return candidate;
    onRejection(`${candidate.name}: ${fault}`);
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
