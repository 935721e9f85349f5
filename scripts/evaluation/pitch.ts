import path from "node:path";
import { mapWithProgress } from "@/scripts/lib/command";
import type { Figure } from "@/scripts/lib/figures";
import type { Judges } from "@/scripts/lib/judges";
import { readTextFile } from "@/scripts/lib/text-file";
import { ANALYSIS_SAMPLE_RATE, FRAMES_PER_SECOND } from "@/src/lib/analysis/frames";
import { convertHzToSemitones } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { trackPitch } from "@/src/lib/analysis/track-pitch";
import { readCafeNoise, readCorpusSet, type Clip, type Corpus } from "./corpus";
import { createNoise, mixNoise } from "./degradations";

const SNR_DB = 5;
const TOLERANCE_SEMITONES = 1;

/** 0 is unvoiced. */
type PitchPoint = { expectedHz: number; ownHz: number; praatHz: number };

/** Compares our tracker and Praat's with a laryngograph, on the same audio. */
export async function evaluatePitch(corpus: Corpus, judges: Judges): Promise<Figure[]> {
  const clips = readCorpusSet(corpus.directory, "pitch-fda");

  async function evaluateCondition(name: string, noise: PcmAudio | null): Promise<Figure> {
    const results = await mapWithProgress(name, clips, (clip) =>
      trackClip(clip, noise ? mixNoise(clip.audio, noise, SNR_DB) : clip.audio, judges),
    );
    const points = results.flat();
    return {
      name,
      value: computeF1(points, "ownHz"),
      unit: "F1",
      target: { atLeast: computeF1(points, "praatHz") },
      detail: `the target is Praat's; ${points.length} frames`,
    };
  }

  return [
    await evaluateCondition("Within a semitone, clean", null),
    await evaluateCondition("Café at 5 dB SNR", readCafeNoise(corpus)),
    await evaluateCondition("White noise at 5 dB SNR", createNoise(5, ANALYSIS_SAMPLE_RATE)),
  ];
}

/** Takes each tracker's nearest frame at every time of the reference. */
async function trackClip(clip: Clip, audio: PcmAudio, judges: Judges): Promise<PitchPoint[]> {
  const { f0Reference, f0FrameShiftSeconds } = clip;
  if (!f0Reference || !f0FrameShiftSeconds) {
    throw new Error(`${clip.path} lacks f0Reference or f0FrameShiftSeconds in its manifest.`);
  }
  const text = await readTextFile(path.join(path.dirname(clip.path), f0Reference));
  const ownPitchHz = trackPitch(audio);
  const praat = await judges.trackPitch(audio);
  return text
    .trim()
    .split(/\s+/)
    .map((value, index) => {
      const seconds = index * f0FrameShiftSeconds;
      return {
        expectedHz: Number(value),
        ownHz: ownPitchHz[Math.round(seconds * FRAMES_PER_SECOND)] ?? 0,
        praatHz: praat.pitchHz[Math.round((seconds - praat.startSeconds) * FRAMES_PER_SECOND)] ?? 0,
      };
    });
}

/** A hit is a voiced frame with the right pitch, so voicing errors and pitch errors both count. */
function computeF1(points: PitchPoint[], tracker: "ownHz" | "praatHz"): number {
  const voiced = points.filter((point) => point.expectedHz > 0);
  const reported = points.filter((point) => point[tracker] > 0);
  const hits = voiced.filter(
    (point) =>
      Math.abs(convertHzToSemitones(point[tracker] / point.expectedHz)) <= TOLERANCE_SEMITONES,
  );
  return (2 * hits.length) / (voiced.length + reported.length);
}
