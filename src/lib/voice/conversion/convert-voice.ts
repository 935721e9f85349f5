import { clamp, computeMean, computeMedian, convertDbToAmplitude } from "@/src/lib/analysis/math";
import type { PcmAudio, TimeSpan } from "@/src/lib/analysis/pcm";
import { runTimeSlicedLoop } from "@/src/lib/analysis/time-slicing";
import type { ConversionOptions } from "../synth";
import { buildVoiceProfile } from "./build-voice-profile";
import { BAND_COUNT, convertHzToBand, createSpectrumAnalyzer } from "./spectral-envelope";
import type { VoiceProfile } from "./voice-profile";

/** One token of the model's alphabet, timed in the audio that `decode` returns. */
export type TimedPhoneme = TimeSpan & { symbol: string; isInPairWord: boolean };

/** A sentence between the model's encoder and its decoder. */
export type ConversionSource = {
  /** The decoder's F0 input for the native audio. */
  pitchHz: Float32Array;
  /** The timbre vector of each of `VOICE_NAMES`. */
  timbres: Float32Array[];
  phonemes: TimedPhoneme[];
  /** Returns audio with the timing of the native audio. */
  decode(pitchHz: Float32Array, timbre: Float32Array): Promise<PcmAudio>;
};

/** Decodes `source` at the profile's pitch, and matches the profile's average spectrum. */
export async function convertVoice(
  source: ConversionSource,
  profile: VoiceProfile,
  { signal, onProgress }: ConversionOptions = {},
): Promise<PcmAudio> {
  const ratio = profile.medianPitchHz / computeMedian(source.pitchHz.filter((value) => value > 60));
  const timbre = source.timbres[0].map((_, index) =>
    computeMean(source.timbres.map((row) => row[index])),
  );
  const audio = await source.decode(
    source.pitchHz.map((value) => value * ratio),
    timbre,
  );
  const decodedMean = computeMeanEnvelope(await buildVoiceProfile([{ id: "decoded", audio }]));
  const gainsDb = computeMeanEnvelope(profile).map((level, band) => decodedMean[band] - level);
  const { fft, taper, frameCount, getStartIndex, computeSpectrum } = createSpectrumAnalyzer(audio);
  const samples = new Float32Array(audio.samples.length);
  const output = fft.createComplexArray() as number[];
  const filterFrame = (frameIndex: number): void => {
    const spectrum = computeSpectrum(frameIndex);
    for (let index = 0; index <= fft.size + 1; index++) {
      const band = Math.round(convertHzToBand(((index >> 1) * audio.sampleRate) / fft.size));
      spectrum[index] *= convertDbToAmplitude(gainsDb[clamp(band, 0, BAND_COUNT - 1)]);
    }
    fft.completeSpectrum(spectrum);
    fft.inverseTransform(output, spectrum);
    const startIndex = getStartIndex(frameIndex);
    taper.forEach((gain, index) => (samples[startIndex + index] += gain * output[2 * index]));
    onProgress?.((frameIndex + 1) / frameCount);
  };
  await runTimeSlicedLoop(frameCount, filterFrame, signal);
  return { samples, sampleRate: audio.sampleRate };
}

function computeMeanEnvelope({ recordings }: VoiceProfile): number[] {
  const levels = recordings.flatMap((recording) => [...recording.frames]);
  return Array.from({ length: BAND_COUNT }, (_, band) =>
    computeMean(levels.filter((_, index) => index % BAND_COUNT === band)),
  );
}
