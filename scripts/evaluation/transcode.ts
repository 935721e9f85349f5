import { WaveFile } from "wavefile";
import { clamp, createArray } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { resampleAudio } from "@/src/lib/analysis/resample";

const FLOAT_BIT_DEPTHS = ["32f", "64"];

/** `bitDepth` is in the wavefile package's notation. */
export type WavEncoding = { sampleRate: number; bitDepth: string; channelCount: number };

/** Writes the file with the wavefile package, which is independent of the app's reader. */
export function transcodeAudio(audio: PcmAudio, encoding: WavEncoding): Uint8Array {
  const { sampleRate, bitDepth, channelCount } = encoding;
  const fullScale = 2 ** (parseInt(bitDepth) - 1);
  const zeroValue = bitDepth === "8" ? fullScale : 0;
  const samples = Float64Array.from(resampleAudio(audio, sampleRate).samples).map((sample) =>
    FLOAT_BIT_DEPTHS.includes(bitDepth)
      ? sample
      : zeroValue + clamp(Math.round(sample * fullScale), -fullScale, fullScale - 1),
  );
  const file = new WaveFile();
  file.fromScratch(
    channelCount,
    sampleRate,
    bitDepth,
    createArray(channelCount, () => samples),
  );
  return file.toBuffer();
}
