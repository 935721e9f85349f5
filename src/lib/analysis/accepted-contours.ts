import { CONTOUR_STEP_SECONDS, type ReferenceProsody } from "@/src/lib/content/types";
import { convertPitchToContour, interpolateContour, smoothValues, type Contour } from "./contour";
import { FRAMES_PER_SECOND } from "./frames";
import { computeRamp } from "./math";
import { runTimeSlicedLoop } from "./time-slicing";

/** One reading gives way to another over 300 ms. */
const CROSSFADE_FRAMES = 30;

/**
 * Returns every melody that counts as right, the native audio's own first. English combines the
 * opening and the ending of a tune freely, so each voice's first half joins each voice's second.
 */
export async function createAcceptedContours(
  nativeContour: Contour,
  { pitchContoursHz }: ReferenceProsody,
): Promise<number[][]> {
  const framesPerStep = Math.round(CONTOUR_STEP_SECONDS * FRAMES_PER_SECOND);
  const otherContours = pitchContoursHz
    .slice(1)
    .map(convertPitchToContour)
    .map((steps) =>
      nativeContour.map((_, frame) =>
        frame % framesPerStep === 0 ? (steps[frame / framesPerStep] ?? null) : null,
      ),
    );
  const contours = [nativeContour, ...otherContours];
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
