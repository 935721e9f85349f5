import type { PairDraft } from "@/scripts/content/draft-pack";
import type { PairVoiceSource } from "@/scripts/content/source-schema";
import type { Judges } from "@/scripts/lib/judges";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import type { PairSide, WordRepair } from "@/src/lib/content/types";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";
import { compareVowelLengths, findClipFault, findContrastFault } from "./check-words";
import { createWordClip, type WordClip } from "./word-clips";

export const TARGET_VOICE_COUNT = 3;

/** The model's best American voices, in the order in which they are tried. */
const FEMALE_VOICES: VoiceName[] = ["af_sarah", "af_bella", "af_heart", "af_kore", "af_aoede"];
const MALE_VOICES: VoiceName[] = ["am_michael", "am_fenrir", "am_puck", "am_eric"];

/** A vowel of a length contrast always moves by a frame, since the model makes both about as long. */
const REPAIR_LEVELS = [
  { vowelFrameCount: 1, contrastGain: 0 },
  { vowelFrameCount: 2, contrastGain: 0.5 },
  { vowelFrameCount: 2, contrastGain: 0.9 },
];

export type VoiceSearch = { judges: Judges; onRejection: (reason: string) => void };

type PairSearch = VoiceSearch & { pair: PairDraft };

/** Returns up to three voices that pass every check, of both sexes where that is possible. */
export async function chooseWordVoices(search: PairSearch): Promise<PairVoiceSource[]> {
  const [females, males] = [[...FEMALE_VOICES], [...MALE_VOICES]];
  const [thirdQueue, spareQueue] =
    search.pair.order % 2 === 1 ? [females, males] : [males, females];
  const voices: PairVoiceSource[] = [];
  for (const queue of [females, males, thirdQueue, spareQueue, thirdQueue, spareQueue]) {
    if (voices.length === TARGET_VOICE_COUNT) break;
    const voice = await takeClearVoice(search, queue);
    if (voice !== null) voices.push(voice);
  }
  return voices;
}

/** Removes voices from the front of `queue` until one passes. */
async function takeClearVoice(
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
      const clip = await findClearClip(search, name, side, firstLevel);
      if (clip === null) return null;
      clips.push(clip);
    }
    const fault = await findContrastFault(search.judges, clips);
    if (fault === null) return { name, A: clips[0].repair, B: clips[1].repair };
    search.onRejection(`${name}: ${fault}`);
  }
  return null;
}

async function findClearClip(
  { judges, pair, onRejection }: PairSearch,
  name: VoiceName,
  side: PairSide,
  firstLevel: number,
): Promise<WordClip | null> {
  for (const repair of listRepairs(pair, side).slice(firstLevel)) {
    const clip = await createWordClip(pair, side, name, repair);
    const fault = await findClipFault(judges, clip);
    if (fault === null) return clip;
    onRejection(`${name}: ${fault}`);
  }
  return null;
}

/** Returns the renderings to try, mildest first. Undefined is the model's own. */
export function listRepairs(
  { words }: Pick<PairDraft, "words">,
  side: PairSide,
): (WordRepair | undefined)[] {
  const lengthSign =
    (side === "A" ? 1 : -1) * compareVowelLengths(words.A.phonemes, words.B.phonemes);
  // Features can be compared only where both words have the same tokens to spread them over.
  const canExtrapolate = words.A.phonemes.length === words.B.phonemes.length;
  return REPAIR_LEVELS.filter((level) => canExtrapolate || level.contrastGain === 0).map(
    ({ vowelFrameCount, contrastGain }) =>
      lengthSign === 0 && contrastGain === 0
        ? undefined
        : {
            ...(lengthSign !== 0 && { vowelFrameOffset: lengthSign * vowelFrameCount }),
            ...(contrastGain !== 0 && { contrastGain }),
          },
  );
}
