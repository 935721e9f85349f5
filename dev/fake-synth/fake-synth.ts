import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { decodeWav } from "@/src/lib/analysis/wav";
import type { Synth, Utterance } from "@/src/lib/voice/synth";

/** The first week. With the 40 example words, its WAVs stay under 5 MB. */
export const BUNDLED_PAIR_COUNT = 7;

/** A Synth that needs no model. `readWav` reads a file of dev/fake-synth/audio. */
export function createFakeSynth(readWav: (fileName: string) => Promise<Uint8Array>): Synth {
  async function synthesizeUtterance(utterance: Utterance): Promise<PcmAudio> {
    const fileName = getWavFileName(utterance);
    if (!isBundled(utterance)) {
      throw new Error(
        `The fake Synth has no ${fileName}: it holds only the first ${BUNDLED_PAIR_COUNT} pairs`,
      );
    }
    return decodeWav(await readWav(fileName));
  }

  return {
    synthesizeUtterance,
    convertSentence: async (sentence, _profile, options) => {
      const audio = await synthesizeUtterance({ kind: "sentence", sentence });
      options?.onProgress?.(1);
      return audio;
    },
    releaseModel: async () => {},
  };
}

export function getWavFileName(utterance: Utterance): string {
  switch (utterance.kind) {
    case "sentence":
      return `sentence-${utterance.sentence.pairId}.wav`;
    case "word":
      return `word-${utterance.pair.id}-${utterance.side.toLowerCase()}-${utterance.voiceIndex}.wav`;
    case "example":
      return `example-${utterance.sound.id}.wav`;
  }
}

function isBundled(utterance: Utterance): boolean {
  if (utterance.kind === "example") return true;
  const pairId = utterance.kind === "word" ? utterance.pair.id : utterance.sentence.pairId;
  return pairId <= BUNDLED_PAIR_COUNT;
}
