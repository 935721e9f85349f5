import { convertDbToAmplitude } from "@/src/lib/analysis/math";
import { concatenateSamples, type PcmAudio } from "@/src/lib/analysis/pcm";
import { resampleAudio } from "@/src/lib/analysis/resample";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog } from "@/src/lib/content/catalog";
import type { Utterance } from "@/src/lib/voice/synth";
import { createTestDevice } from "./test-device";

const SAMPLE_RATE_HZ = 16_000;

/** Below the no-sound threshold, like a covered microphone in a quiet room. */
const QUIET_ROOM_DBFS = -72;

const CATALOG = createCatalog(BUNDLED_PACK);
export const FIRST_PAIR = CATALOG.getPairForDay(1);
export const FIRST_SENTENCE = CATALOG.getSentence(FIRST_PAIR.id);

/** White noise, the same in every run. */
export function createRoomNoise(durationSeconds: number, levelDbfs = QUIET_ROOM_DBFS): PcmAudio {
  const peak = Math.sqrt(3) * convertDbToAmplitude(levelDbfs);
  const samples = Float32Array.from(
    { length: Math.round(durationSeconds * SAMPLE_RATE_HZ) },
    (_, index) => peak * ((Math.sin(index) * 1e6) % 1),
  );
  return { samples, sampleRate: SAMPLE_RATE_HZ };
}

/** The fake Synth's audio, which stands in for a learner who reads clearly. */
export async function loadReading(
  utterance: Utterance = { kind: "sentence", sentence: FIRST_SENTENCE },
): Promise<PcmAudio> {
  return resampleAudio(
    await createTestDevice().synth.synthesizeUtterance(utterance),
    SAMPLE_RATE_HZ,
  );
}

export function joinAudio(...parts: PcmAudio[]): PcmAudio {
  return {
    samples: concatenateSamples(parts.map((part) => part.samples)),
    sampleRate: SAMPLE_RATE_HZ,
  };
}
