import { readFileSync } from "node:fs";
import path from "node:path";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { resampleAudio } from "@/src/lib/analysis/resample";
import { decodeWav } from "@/src/lib/analysis/wav";

const AUDIO_DIRECTORY = path.join(__dirname, "../dev/fake-synth/audio");
const RECORDING_SAMPLE_RATE_HZ = 16_000;

/** The native audio of one of the fake Synth's bundled sentences. */
export function readSentenceAudio(pairId: number): PcmAudio {
  return decodeWav(readFileSync(path.join(AUDIO_DIRECTORY, `sentence-${pairId}.wav`)));
}

/** A 16 kHz reading by another speaker, whose pitch and formants are `frequencyRatio` times higher. */
export function createLearnerReading(pairId: number, frequencyRatio = 0.85): PcmAudio {
  const { samples, sampleRate } = readSentenceAudio(pairId);
  return resampleAudio(
    { samples, sampleRate: sampleRate * frequencyRatio },
    RECORDING_SAMPLE_RATE_HZ,
  );
}
