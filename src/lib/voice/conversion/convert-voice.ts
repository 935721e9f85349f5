import { computeMedian } from "@/src/lib/analysis/math";
import type { PcmAudio, TimeSpan } from "@/src/lib/analysis/pcm";
import { runTimeSlicedLoop, yieldToUi } from "@/src/lib/analysis/time-slicing";
import type { ConversionOptions } from "../synth";
import { blendTimbres } from "./blend-timbres";
import { createGainLimiter, fitEqualizer } from "./frame-gains";
import { mapEnvelopes } from "./map-envelopes";
import { createShortTimeTransform } from "./short-time-transform";
import { analyzeSourceFrames, type SourceContext } from "./source-frames";
import { createGainInterpolator } from "./spectral-envelope";
import { subtractVectors } from "./vectors";
import type { VoiceProfile } from "./voice-profile";

/** The encoder marks unvoiced frames with an F0 near 0, and passes through low values around them. */
const MIN_VOICED_HZ = 60;
/** A final fall ends about 7 semitones below the median, and under 60 Hz it has no clear pitch. */
const MIN_MEDIAN_PITCH_HZ = 90;
/** The shares of a conversion's time that have passed after the encoder and after the decoder. */
const ENCODED_PROGRESS = 0.1;
const DECODED_PROGRESS = 0.8;

/** A sentence between the model's encoder and its decoder. */
export type ConversionSource = {
  /** The decoder's F0 input for the native audio. */
  pitchHz: Float32Array;
  /** The timbre vector of each of `VOICE_NAMES`. */
  timbres: Float32Array[];
  /** Where the pair's words lie in the audio that `decode` returns. */
  pairWordSpans: TimeSpan[];
  /** Returns audio with the timing of the native audio. */
  decode(pitchHz: Float32Array, timbre: Float32Array): Promise<PcmAudio>;
};

/**
 * Decodes `source` at the learner's pitch with the nearest timbre, and then filters it towards the
 * learner's spectral envelope. Neither step changes the timing. The loudness is not normalized.
 */
export async function convertVoice(
  source: ConversionSource,
  profile: VoiceProfile,
  { signal, onProgress }: ConversionOptions = {},
): Promise<PcmAudio> {
  onProgress?.(ENCODED_PROGRESS);
  const medianPitchHz = Math.max(profile.medianPitchHz, MIN_MEDIAN_PITCH_HZ);
  const pitchHz = transposePitch(source.pitchHz, medianPitchHz);
  const decoded = await source.decode(
    pitchHz,
    blendTimbres(source.timbres, profile.timbreFeatures),
  );
  onProgress?.(DECODED_PROGRESS);
  await yieldToUi();
  const context = { pitchHz, medianPitchHz, pairWordSpans: source.pairWordSpans };
  const audio = await filterEnvelopes(decoded, context, profile, signal);
  onProgress?.(1);
  return audio;
}

/** Keeps every interval of the contour, because the intervals are what the learner is to copy. */
function transposePitch(pitchHz: Float32Array, medianPitchHz: number): Float32Array {
  const ratio = medianPitchHz / computeMedian(pitchHz.filter((value) => value > MIN_VOICED_HZ));
  return pitchHz.map((value) => (value > MIN_VOICED_HZ ? value * ratio : 0));
}

async function filterEnvelopes(
  audio: PcmAudio,
  context: SourceContext,
  profile: VoiceProfile,
  signal?: AbortSignal,
): Promise<PcmAudio> {
  const transform = createShortTimeTransform(audio);
  const frames = await analyzeSourceFrames(transform, context, signal);
  const equalizer = fitEqualizer(frames, profile);
  const cepstra = await mapEnvelopes({ frames, profile, equalizerDb: equalizer.gainsDb, signal });

  const computeGainsDb = createGainLimiter(equalizer);
  const interpolateGains = createGainInterpolator(transform.binCount, transform.binHz);
  const samples = new Float32Array(audio.samples.length);
  function filterFrame(index: number): void {
    const { spectrum, cepstrum } = frames[index];
    const gains = interpolateGains(computeGainsDb(subtractVectors(cepstra[index], cepstrum)));
    transform.addFilteredFrame(samples, index, spectrum, gains);
  }
  await runTimeSlicedLoop(frames.length, filterFrame, signal);
  return { samples, sampleRate: audio.sampleRate };
}
