import { createArray } from "@/src/lib/analysis/math";
import { createFrameMatcher } from "./nearest-frames";
import { encodeFrame } from "./profile-frames";
import { BAND_COUNT } from "./spectral-envelope";
import { subtractVectors } from "./vectors";

/** A smooth trajectory that never repeats. Unrelated frames lie about 700 apart. */
function createCepstrum(frame: number) {
  return createArray(BAND_COUNT, (order) => 100 * Math.sin(0.02 * frame * Math.sqrt(order + 2)));
}

test.each([300, 6000])(
  "a passage is found and followed in a profile of %i frames",
  (frameCount) => {
    const profileCepstra = createArray(frameCount, createCepstrum);
    const profileFrames = new Int8Array(
      profileCepstra.flatMap((cepstrum) => encodeFrame(cepstrum, "voiced")),
    );
    const passage = profileCepstra.slice(203, 233);
    const findNearestMean = createFrameMatcher(profileFrames, passage);

    const distances = passage.map((cepstrum, frame) =>
      Math.hypot(...subtractVectors(findNearestMean(frame), cepstrum)),
    );

    expect(Math.max(...distances.slice(12, 28))).toBeLessThan(10);
  },
);
