import { readFileSync } from "node:fs";
import path from "node:path";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { resampleAudio } from "@/src/lib/analysis/resample";
import { decodeWav } from "@/src/lib/analysis/wav";
import { buildVoiceProfile } from "@/src/lib/voice/conversion/build-voice-profile";
import type { VoiceProfile } from "@/src/lib/voice/conversion/voice-profile";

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

/** The id of each recording is its index. */
export function buildTestProfile(...readings: PcmAudio[]): Promise<VoiceProfile> {
  return buildVoiceProfile(readings.map((audio, index) => ({ id: String(index), audio })));
}
