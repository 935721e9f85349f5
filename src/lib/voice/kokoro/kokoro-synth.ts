import { normalizeLoudness } from "@/src/lib/analysis/loudness";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import { convertVoice } from "../conversion/convert-voice";
import type { Synth, Utterance } from "../synth";
import { createConversionSource, synthesizeSentence } from "./sentence-audio";
import { synthesizeWord, type WordPlan } from "./word-audio";

export function createKokoroSynth(runtime: InferenceRuntime): Synth {
  return {
    synthesizeUtterance: async (utterance, signal) =>
      utterance.kind === "sentence"
        ? synthesizeSentence(runtime, utterance.sentence, signal)
        : synthesizeWord(runtime, getWordPlan(utterance), signal),
    convertSentence: async (sentence, profile, options) => {
      const source = await createConversionSource(runtime, sentence, options?.signal);
      return normalizeLoudness(await convertVoice(source, profile, options));
    },
    releaseModel: () => runtime.releaseSessions(),
  };
}

function getWordPlan(utterance: Exclude<Utterance, { kind: "sentence" }>): WordPlan {
  if (utterance.kind === "example") return utterance.sound.example;
  const { pair, side, voiceIndex } = utterance;
  const voice = pair.voices[voiceIndex];
  if (voice === undefined) {
    throw new RangeError(
      `Pair ${pair.id} has ${pair.voices.length} voices; got index ${voiceIndex}`,
    );
  }
  return { ...voice[side], voice: voice.name, phonemes: pair.words[side].phonemes };
}
