import { buildSentence } from "@/scripts/content/build-sentence";
import { parseText } from "@/scripts/content/plain-text";
import { pronounceSentence } from "@/scripts/content/pronounce-sentence";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import type { Sentence } from "@/src/lib/content/types";

/** A sentence with its native audio. */
export type NativeReference = { sentence: Sentence; audio: PcmAudio };

/** Prepares any English sentence, plain or with the source format's marks, as the builder would. */
export async function getTextReference(text: string): Promise<NativeReference> {
  const { sentence, audio } = await buildSentence(await pronounceSentence(parseText(text)));
  return {
    sentence: { id: 0, pairId: 0, kind: "conversation", translation: "", ...sentence },
    audio,
  };
}
