import { prepareReference, type Reference } from "@/src/lib/analysis/reference";
import { decodeWav } from "@/src/lib/analysis/wav";
import type { Sentence } from "@/src/lib/content/types";
import type { FileStore } from "@/src/lib/device/file-store";
import type { AudioLibrary } from "@/src/lib/voice/audio-library";

/** Returns a function that analyses a sentence's native audio, and caches the latest success. */
export function createReferenceLoader(
  audioLibrary: Pick<AudioLibrary, "getClip">,
  files: FileStore,
): (sentence: Sentence) => Promise<Reference> {
  let cacheEntry: { sentenceId: number; reference: Promise<Reference> } | null = null;

  async function computeReference(sentence: Sentence): Promise<Reference> {
    try {
      const { path } = await audioLibrary.getClip({ kind: "sentence", sentence });
      return await prepareReference(sentence, decodeWav(await files.readBytes(path)));
    } catch (error) {
      cacheEntry = null;
      throw error;
    }
  }

  return (sentence) => {
    if (cacheEntry?.sentenceId !== sentence.id) {
      cacheEntry = { sentenceId: sentence.id, reference: computeReference(sentence) };
    }
    return cacheEntry.reference;
  };
}
