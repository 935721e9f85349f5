import {
  buildSentence,
  DEFAULT_VOICE,
  type NativeReference,
} from "@/scripts/content/build-sentence";
import { parseText } from "@/scripts/content/plain-text";
import { pronounceSentence } from "@/scripts/content/pronounce-sentence";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { synthesizeSentence } from "@/src/lib/voice/kokoro/sentence-audio";
import { cachedRuntime } from "./cached-runtime";

export type { NativeReference };

/** Prepares any English sentence, plain or with the source format's marks, as the builder would. */
export async function getTextReference(text: string): Promise<NativeReference> {
  return buildSentence({
    id: 0,
    pairId: 0,
    kind: "conversation",
    translation: "",
    voice: DEFAULT_VOICE,
    ...(await pronounceSentence(parseText(text))),
  });
}

/** Returns a sentence of the pack with the audio that the app plays for it. */
export async function getPairReference(pairOrder: number): Promise<NativeReference> {
  const { pairs, sentences } = BUNDLED_PACK;
  const pairId = pairs.find((pair) => pair.order === pairOrder)?.id;
  const sentence = sentences.find((candidate) => candidate.pairId === pairId);
  if (sentence === undefined) {
    throw new RangeError(`pairOrder is ${pairOrder}; expected 1 to ${pairs.length}`);
  }
  return { sentence, audio: await synthesizeSentence(cachedRuntime, sentence) };
}
