import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { analyzeRecording } from "@/src/lib/analysis/recording-analyzer";
import { prepareReference, type Reference } from "@/src/lib/analysis/reference";
import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { readSentenceAudio } from "./voice-samples";

/** Prepares the reference of one of the fake Synth's bundled sentences. */
export function prepareBundledReference(pairId: number): Promise<Reference> {
  const sentence = BUNDLED_PACK.sentences.find((candidate) => candidate.pairId === pairId);
  if (sentence === undefined) throw new Error(`The pack has no sentence for pairId ${pairId}.`);
  return prepareReference(sentence, readSentenceAudio(pairId));
}

/** Throws unless `audio` is measured. */
export function measureReading(audio: PcmAudio, reference: Reference): SentenceMeasurement {
  const analysis = analyzeRecording(audio, reference);
  if (analysis.status !== "measured" || analysis.measurement === null) {
    throw new Error(`Expected a measured sentence, got status ${analysis.status}.`);
  }
  return analysis.measurement;
}
