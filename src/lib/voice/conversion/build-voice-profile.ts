import { runTimeSlicedLoop } from "@/src/lib/analysis/time-slicing";
import { fitGaussian } from "./gaussian-transport";
import {
  concatenateFrames,
  decodeCepstrum,
  FRAME_BYTES,
  getFrameClass,
  type FrameClass,
} from "./profile-frames";
import { analyzeProfileRecording, type ProfileInput } from "./profile-recording";
import { computeTimbreFeatures } from "./timbre-features";
import { getSpeechSeconds, type ProfileRecording, type VoiceProfile } from "./voice-profile";

/** The profile takes recordings until it holds this much speech, and then only cleaner ones. */
export const FULL_PROFILE_SECONDS = 60;
/** From this signal-to-noise ratio up, more speech helps the profile more than its noise harms it. */
const CLEAN_SIGNAL_TO_NOISE_DB = 20;
/** A recording that is not clean is used only if it is within this range of the cleanest. */
const SIGNAL_TO_NOISE_RANGE_DB = 10;

/** Throws when none of `inputs` contains voiced speech. */
export async function buildVoiceProfile(inputs: ProfileInput[]): Promise<VoiceProfile> {
  const recordings: ProfileRecording[] = [];
  for (const input of inputs) {
    const recording = await analyzeProfileRecording(input);
    if (recording !== null) recordings.push(recording);
  }
  if (recordings.length === 0) {
    throw new Error(`None of the ${inputs.length} profile recordings contains voiced speech.`);
  }
  return combineRecordings(selectRecordings(recordings));
}

/** Returns the cleanest minute of `recordings`, cleanest first. */
export function selectRecordings(recordings: ProfileRecording[]): ProfileRecording[] {
  const ranking = [...recordings].sort((a, b) => b.signalToNoiseDb - a.signalToNoiseDb);
  const minSignalToNoiseDb = Math.min(
    CLEAN_SIGNAL_TO_NOISE_DB,
    ranking[0].signalToNoiseDb - SIGNAL_TO_NOISE_RANGE_DB,
  );
  return ranking.filter(
    ({ signalToNoiseDb }, index) =>
      signalToNoiseDb >= minSignalToNoiseDb &&
      getSpeechSeconds(ranking.slice(0, index)) < FULL_PROFILE_SECONDS,
  );
}

export async function combineRecordings(recordings: ProfileRecording[]): Promise<VoiceProfile> {
  const frames = concatenateFrames(recordings);
  const cepstra: Record<FrameClass, number[][]> = { silent: [], voiced: [], unvoiced: [] };
  await runTimeSlicedLoop(frames.length / FRAME_BYTES, (frame) => {
    cepstra[getFrameClass(frames, frame)].push(decodeCepstrum(frames, frame));
  });
  const medianPitchHz = computeMedianPitchHz(recordings);
  const voicedGaussian = await fitGaussian(cepstra.voiced);
  const unvoicedGaussian = await fitGaussian(cepstra.unvoiced);
  const timbreFeatures = await computeTimbreFeatures(medianPitchHz, voicedGaussian);
  return { recordings, medianPitchHz, voicedGaussian, unvoicedGaussian, timbreFeatures };
}

/** Weights each recording by its duration, because a short sentence is spoken higher. */
function computeMedianPitchHz(recordings: ProfileRecording[]): number {
  const ranking = [...recordings].sort((a, b) => a.medianPitchHz - b.medianPitchHz);
  const halfSeconds = getSpeechSeconds(ranking) / 2;
  const index = ranking.findIndex(
    (_, rank) => getSpeechSeconds(ranking.slice(0, rank + 1)) >= halfSeconds,
  );
  return ranking[index].medianPitchHz;
}
