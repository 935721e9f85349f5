import { extractFeatures } from "@/src/lib/analysis/frame-features";
import { measureLevelRange } from "@/src/lib/analysis/levels";
import { clamp, computeMedian } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { runTimeSlicedLoop } from "@/src/lib/analysis/time-slicing";
import { convertPitchPathToHz, findPitchPath } from "@/src/lib/analysis/track-pitch";
import { createSpectrumAnalyzer } from "./spectral-envelope";
import type { ProfileRecording } from "./voice-profile";

export type ProfileInput = { id: string; audio: PcmAudio };

/** Resolves to null when the audio has no voiced speech. */
export async function analyzeProfileRecording({
  id,
  audio,
}: ProfileInput): Promise<ProfileRecording | null> {
  const { levelsDbfs, periodicity } = await extractFeatures(audio);
  const pitchHz = convertPitchPathToHz(findPitchPath(periodicity));
  const { noiseDbfs, peakDbfs } = measureLevelRange(levelsDbfs);
  const analyzer = createSpectrumAnalyzer(audio);
  const levels: number[] = [];
  await runTimeSlicedLoop(pitchHz.length, (index) => {
    if (pitchHz[index] > 0)
      levels.push(...analyzer.computeEnvelope(analyzer.computeSpectrum(index)));
  });
  if (levels.length === 0) return null;
  return {
    id,
    signalToNoiseDb: peakDbfs - noiseDbfs,
    medianPitchHz: computeMedian(pitchHz.filter((value) => value > 0)),
    frames: Uint8Array.from(levels, (level) => clamp(-level, 0, 255)),
  };
}
