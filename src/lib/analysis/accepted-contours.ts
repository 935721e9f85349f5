import { CONTOUR_STEP_SECONDS, type ReferenceProsody } from "@/src/lib/content/types";
import { convertPitchToContour, interpolateContour, smoothValues, type Contour } from "./contour";
import { FRAMES_PER_SECOND } from "./frames";
import { computeRamp, createArray } from "./math";
import { runTimeSlicedLoop } from "./time-slicing";

/** One reading gives way to another over 300 ms. */
const CROSSFADE_FRAMES = 30;
/** People reach their pitch peaks about 40 ms later in the syllable than the model predicts. */
const PEAK_DELAY_FRAMES = 4;

/**
 * Returns every melody that counts as right, the native audio's own first. English combines the
 * opening and the ending of a tune freely, so each voice's first half joins each voice's second.
 */
export async function createAcceptedContours(
  nativeContour: Contour,
  { pitchContoursHz }: ReferenceProsody,
): Promise<number[][]> {
  const contours = [
    nativeContour,
    ...pitchContoursHz.slice(1).map((pitchHz) => expandContour(pitchHz, nativeContour.length)),
  ];
  const readings: number[][] = [];
  await runTimeSlicedLoop(contours.length, (index) => {
    readings.push(smoothValues(interpolateContour(contours[index])));
  });

  const fadeStart = (nativeContour.length - CROSSFADE_FRAMES) / 2;
  const fades = nativeContour.map((_, frame) =>
    computeRamp(frame, fadeStart, fadeStart + CROSSFADE_FRAMES),
  );
  const accepted: number[][] = [];
  await runTimeSlicedLoop(readings.length, (index) => {
    for (const ending of readings) {
      accepted.push(
        readings[index].map((value, frame) => value + fades[frame] * (ending[frame] - value)),
      );
    }
  });
  return accepted;
}

/** Puts the values of one of the pack's contours on their frames. The frames between are null. */
function expandContour(pitchHz: number[], frameCount: number): Contour {
  const contour: Contour = createArray(frameCount, () => null);
  convertPitchToContour(pitchHz).forEach((semitones, step) => {
    const frame = PEAK_DELAY_FRAMES + Math.round(step * CONTOUR_STEP_SECONDS * FRAMES_PER_SECOND);
    if (frame < frameCount) contour[frame] = semitones;
  });
  return contour;
}
