import type { Judges } from "@/scripts/lib/judges";
import { computeQuantile, createArray } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { computeCorrelation } from "./statistics";

const PRAAT_STEP_SECONDS = 0.01;
/** The two-pass range of De Looze and Hirst (2008), as multiples of the first and third quartile. */
const FLOOR_RATIO = 0.75;
const CEILING_RATIO = 1.5;

/** With Praat's default pitch range of 75 to 600 Hz, and with a range adapted to each clip. */
export type PitchCorrelations = { default: number; adapted: number };

export async function correlatePitch(
  judges: Judges,
  native: PcmAudio,
  rendition: PcmAudio,
): Promise<PitchCorrelations> {
  const nativeHz = await trackPitchTwice(judges, native);
  const renditionHz = await trackPitchTwice(judges, rendition);
  return {
    default: correlateContours(nativeHz.default, renditionHz.default),
    adapted: correlateContours(nativeHz.adapted, renditionHz.adapted),
  };
}

async function trackPitchTwice(
  judges: Judges,
  audio: PcmAudio,
): Promise<Record<keyof PitchCorrelations, number[]>> {
  const firstPass = await judges.trackPitch(audio);
  const voicedHz = firstPass.pitchHz.filter((pitchHz) => pitchHz > 0);
  const secondPass = await judges.trackPitch(audio, [
    FLOOR_RATIO * computeQuantile(voicedHz, 0.25),
    CEILING_RATIO * computeQuantile(voicedHz, 0.75),
  ]);
  // The floor sets the time of Praat's first frame, so the padding aligns the clips' contours.
  const padding = createArray(Math.round(secondPass.startSeconds / PRAAT_STEP_SECONDS), () => 0);
  return { default: firstPass.pitchHz, adapted: padding.concat(secondPass.pitchHz) };
}

/** Pearson's r of log F0, over the frames that are voiced in both contours. */
function correlateContours(firstHz: number[], secondHz: number[]): number {
  const selectVoiced = (pitchHz: number[]): number[] =>
    pitchHz.filter((_, frame) => firstHz[frame] > 0 && secondHz[frame] > 0).map(Math.log);
  return computeCorrelation(selectVoiced(firstHz), selectVoiced(secondHz));
}
