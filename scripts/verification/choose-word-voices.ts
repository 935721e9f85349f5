import type { PairDraft } from "@/scripts/content/draft-pack";
import type { PairVoiceSource } from "@/scripts/content/source-schema";
import type { Judges } from "@/scripts/lib/judges";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import type { PairSide } from "@/src/lib/content/types";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";
import { findClipFault, findContrastFault, isRecognized } from "./check-words";
import { canRaiseVowel, listWordRepairs } from "./repairs";
import { createWordClip, type WordClip } from "./word-clips";

export const TARGET_VOICE_COUNT = 3;
/** With one voice, a learner could tell the two clips apart by memory. */
const MIN_VOICE_COUNT = 2;

/** American voices in the order in which they are tried. The later ones creak or fade more. */
const FEMALE_VOICES: VoiceName[] = ["af_sarah", "af_kore", "af_aoede", "af_heart"];
const MALE_VOICES: VoiceName[] = ["am_puck", "am_fenrir", "am_michael", "am_eric"];

export type VoiceSearch = { judges: Judges; onRejection: (reason: string) => void };

type PairSearch = VoiceSearch & { pair: PairDraft; requiresRecognition: boolean };

/** Returns up to three voices that pass every check, of both sexes where that is possible. */
export async function chooseWordVoices(
  search: VoiceSearch,
  pair: PairDraft,
): Promise<PairVoiceSource[]> {
  const voices = await searchVoices({ ...search, pair, requiresRecognition: true });
  if (voices.length >= MIN_VOICE_COUNT) return voices;
  // wav2vec2 recognizes some rare words in no voice, and then the forced choices have to decide.
  const candidates = await searchVoices({ ...search, pair, requiresRecognition: false });
  const others = candidates.filter(({ name }) => !voices.some((voice) => voice.name === name));
  return [...voices, ...others].slice(0, MIN_VOICE_COUNT);
}

async function searchVoices(search: PairSearch): Promise<PairVoiceSource[]> {
  const [females, males] = [[...FEMALE_VOICES], [...MALE_VOICES]];
  const [thirdQueue, spareQueue] =
    search.pair.order % 2 === 1 ? [females, males] : [males, females];
  const voices: PairVoiceSource[] = [];
  for (const queue of [females, males, thirdQueue, spareQueue, thirdQueue, spareQueue]) {
    if (voices.length === TARGET_VOICE_COUNT) break;
    const voice = await takeVerifiedVoice(search, queue);
    if (voice !== null) voices.push(voice);
  }
  return voices;
}

/** Removes voices from the front of `queue` until one passes. */
async function takeVerifiedVoice(
  search: PairSearch,
  queue: VoiceName[],
): Promise<PairVoiceSource | null> {
  for (let name = queue.shift(); name !== undefined; name = queue.shift()) {
    const voice = await repairVoice(search, name);
    if (voice !== null) return voice;
  }
  return null;
}

/** Repairs each word as far as it needs, and both words once more if they are still too alike. */
async function repairVoice(search: PairSearch, name: VoiceName): Promise<PairVoiceSource | null> {
  for (const firstLevel of [0, 1]) {
    const clips: WordClip[] = [];
    for (const side of PAIR_SIDES) {
      const clip = await findVerifiedClip(search, name, side, firstLevel);
      if (clip === null) return null;
      clips.push(clip);
    }
    const fault = await findContrastFault(search.judges, clips);
    if (fault === null) return { name, A: clips[0].repair, B: clips[1].repair };
    search.onRejection(`${name}: ${fault}`);
  }
  return null;
}

async function findVerifiedClip(
  { judges, pair, requiresRecognition, onRejection }: PairSearch,
  name: VoiceName,
  side: PairSide,
  firstLevel: number,
): Promise<WordClip | null> {
  const { phonemes } = pair.words[side];
  const otherPhonemes = pair.words[side === "A" ? "B" : "A"].phonemes;
  const isRaisable = canRaiseVowel(phonemes, otherPhonemes);
  for (const repair of listWordRepairs(phonemes, otherPhonemes).slice(firstLevel)) {
    const clip = await createWordClip(pair, side, name, repair);
    const fault = await findClipFault(judges, clip);
    const needsRecognition = requiresRecognition || isRaisable;
    if (fault === null && (!needsRecognition || (await isRecognized(judges, clip)))) return clip;
    onRejection(`${name}: ${fault ?? `wav2vec2 hears a third word for "${clip.candidates[0]}"`}`);
    // Raising is the only repair for a clip that sounds like a third word.
    if (fault === null && !isRaisable) break;
  }
  return null;
}
