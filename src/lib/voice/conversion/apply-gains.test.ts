import { createNoise } from "@/scripts/evaluation/degradations";
import { computeMean, createArray } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { applyGains } from "./apply-gains";
import { createShortTimeTransform } from "./short-time-transform";
import { analyzeSourceFrames } from "./source-frames";
import { BAND_COUNT } from "./spectral-envelope";

function analyzeFrames(audio: PcmAudio) {
  const context = { pitchHz: new Float32Array(0), medianPitchHz: 100, pairWordSpans: [] };
  return analyzeSourceFrames(createShortTimeTransform(audio), context);
}

test("gains that vary quickly over bands and frames are reached", async () => {
  const audio = createNoise(1, 24_000);
  const frames = await analyzeFrames(audio);
  const gainsDb = frames.map((_, frame) =>
    createArray(BAND_COUNT + 1, (band) => 5 * Math.sin(0.8 * band + frame)),
  );

  const outputFrames = await analyzeFrames(await applyGains(audio, frames, gainsDb));

  const errorsDb = outputFrames.flatMap(({ bandLevelsDb }, frame) =>
    bandLevelsDb.map((levelDb, band) =>
      Math.abs(levelDb - frames[frame].bandLevelsDb[band] - gainsDb[frame][band]),
    ),
  );
  // The first pass alone leaves 1 dB.
  expect(computeMean(errorsDb)).toBeLessThan(0.7);
});
