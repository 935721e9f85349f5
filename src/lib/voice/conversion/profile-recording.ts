import { detectSpeech } from "@/src/lib/analysis/detect-speech";
import { extractFeatures } from "@/src/lib/analysis/frame-features";
import { FRAMES_PER_SECOND, type FrameRange } from "@/src/lib/analysis/frames";
import {
  computeColumnMeans,
  computeMean,
  computeMedian,
  convertPowerToDb,
  createArray,
} from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { runTimeSlicedLoop, yieldToUi } from "@/src/lib/analysis/time-slicing";
import { mapTimeSliced } from "./map-time-sliced";
import { encodeFrame, FRAME_BYTES, type FrameClass } from "./profile-frames";
import { createShortTimeTransform, FRAME_SECONDS } from "./short-time-transform";
import { BAND_COUNT, convertLevelsToCepstrum, measureBandPowers } from "./spectral-envelope";
import type { ProfileRecording } from "./voice-profile";

/** The recorder's limit. It bounds the profile's size for longer input too. */
const MAX_SPEECH_SECONDS = 15;
/** Less than one syllable describes no voice. */
const MIN_VOICED_SECONDS = 0.15;
/** Frames within this distance of the noise level measure the noise spectrum. */
const NOISE_RANGE_DB = 3;
const MAX_NOISE_FRAME_COUNT = 80;
/** Noise subtraction removes at most 7 dB, because deeper holes would be heard as warble. */
const MIN_DENOISED_POWER_RATIO = 0.2;

export type ProfileInput = { id: string; audio: PcmAudio };

type FrameLabel = {
  frame: number;
  frameClass: FrameClass;
  pitchHz: number;
  isSpeech: boolean;
  isNoise: boolean;
};

/** Resolves to null when the audio has too little voiced speech. */
export async function analyzeProfileRecording({
  id,
  audio,
}: ProfileInput): Promise<ProfileRecording | null> {
  const transform = createShortTimeTransform(audio);
  const { labels, signalToNoiseDb } = await labelFrames(audio, transform.frameCount);
  const speechLabels = labels
    .filter((label) => label.isSpeech)
    .slice(0, MAX_SPEECH_SECONDS / FRAME_SECONDS);
  const pitchesHz = speechLabels.map((label) => label.pitchHz).filter((pitchHz) => pitchHz > 0);
  if (pitchesHz.length * FRAME_SECONDS < MIN_VOICED_SECONDS) return null;
  const medianPitchHz = computeMedian(pitchesHz);

  function measurePowers({ frame, pitchHz }: FrameLabel): number[] {
    return measureBandPowers(
      transform.computeSpectrum(frame),
      transform.binHz,
      pitchHz || medianPitchHz,
    );
  }

  const noiseLabels = labels.filter((label) => label.isNoise).slice(0, MAX_NOISE_FRAME_COUNT);
  const noisePowers = computeColumnMeans(
    await mapTimeSliced(noiseLabels, measurePowers),
    BAND_COUNT,
  );
  const cepstra = await mapTimeSliced(speechLabels, (label) =>
    convertLevelsToCepstrum(subtractNoise(measurePowers(label), noisePowers).map(convertPowerToDb)),
  );
  return { id, signalToNoiseDb, medianPitchHz, frames: await encodeFrames(cepstra, speechLabels) };
}

async function labelFrames(
  audio: PcmAudio,
  frameCount: number,
): Promise<{ labels: FrameLabel[]; signalToNoiseDb: number }> {
  const features = await extractFeatures(audio);
  const { pitchHz, speechRanges, activeRanges, speechDbfs, noiseDbfs } = detectSpeech(features);
  await yieldToUi();
  const labels = createArray(frameCount, (frame): FrameLabel => {
    const index = Math.round(frame * FRAME_SECONDS * FRAMES_PER_SECOND);
    const hasFrame = ({ start, end }: FrameRange): boolean => index >= start && index < end;
    const frameClass =
      pitchHz[index] > 0 ? "voiced" : activeRanges.some(hasFrame) ? "unvoiced" : "silent";
    const isSpeech = speechRanges.some(hasFrame);
    const isNoise = !isSpeech && Math.abs(features.levelsDbfs[index] - noiseDbfs) < NOISE_RANGE_DB;
    return { frame, frameClass, pitchHz: pitchHz[index], isSpeech, isNoise };
  });
  return { labels, signalToNoiseDb: speechDbfs - noiseDbfs };
}

function subtractNoise(powers: number[], noisePowers: number[]): number[] {
  return powers.map((power, band) =>
    Math.max(power - noisePowers[band], power * MIN_DENOISED_POWER_RATIO),
  );
}

/** Stores each level relative to the voiced mean, so that the microphone's gain has no effect. */
async function encodeFrames(cepstra: number[][], labels: FrameLabel[]): Promise<Int8Array> {
  const voicedCepstra = cepstra.filter((_, index) => labels[index].frameClass === "voiced");
  const meanLevel = computeMean(voicedCepstra.map((cepstrum) => cepstrum[0]));
  const frames = new Int8Array(cepstra.length * FRAME_BYTES);
  await runTimeSlicedLoop(cepstra.length, (index) => {
    cepstra[index][0] -= meanLevel;
    frames.set(encodeFrame(cepstra[index], labels[index].frameClass), index * FRAME_BYTES);
  });
  return frames;
}
