import { clamp } from "@/src/lib/analysis/math";
import { BAND_COUNT } from "./spectral-envelope";

/** A stored frame has one signed byte for each cepstral coefficient, then one for its class. */
export const FRAME_BYTES = BAND_COUNT + 1;

/**
 * A step of 2 leaves an error of 0.6 dB in a band. Coefficient 0 is the level, which has a wider
 * range; its larger step also lowers its weight when stored frames are compared.
 */
export const QUANTIZATION_STEPS = [6, ...new Array<number>(BAND_COUNT - 1).fill(2)];

const FRAME_CLASSES = ["silent", "voiced", "unvoiced"] as const;

export type FrameClass = (typeof FRAME_CLASSES)[number];

export function encodeFrame(cepstrum: number[], frameClass: FrameClass): number[] {
  return cepstrum
    .map((value, order) => clamp(Math.round(value / QUANTIZATION_STEPS[order]), -128, 127))
    .concat(FRAME_CLASSES.indexOf(frameClass));
}

export function decodeCepstrum(frames: Int8Array, frame: number): number[] {
  const offset = frame * FRAME_BYTES;
  return QUANTIZATION_STEPS.map((step, order) => step * frames[offset + order]);
}

export function getFrameClass(frames: Int8Array, frame: number): FrameClass {
  return FRAME_CLASSES[frames[frame * FRAME_BYTES + BAND_COUNT]];
}

export function concatenateFrames(recordings: { frames: Int8Array }[]): Int8Array {
  const allFrames = new Int8Array(
    recordings.reduce((count, { frames }) => count + frames.length, 0),
  );
  let offset = 0;
  for (const { frames } of recordings) {
    allFrames.set(frames, offset);
    offset += frames.length;
  }
  return allFrames;
}
