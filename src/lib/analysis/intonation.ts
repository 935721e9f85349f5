import type { Alignment } from "./align";
import {
  convertPitchToContour,
  interpolateContour,
  removeShortRuns,
  smoothContour,
} from "./contour";
import type { DetectedSpeech } from "./detect-speech";
import { clamp } from "./math";
import type { Reference } from "./reference";

export function scoreIntonation(
  levelsDbfs: number[],
  speech: DetectedSpeech,
  alignment: Alignment,
  reference: Reference,
): any {
  const own = removeShortRuns(convertPitchToContour(speech.pitchHz));
  const sums = reference.levelsDb.map(() => 0),
    counts = sums.slice(),
    loud = sums.slice();
  const L = (db: number): number => clamp(1 + db / 25, 0.05, 1);
  alignment.referenceFrames.forEach((r, i) => {
    const v = own[i];
    if (r !== null && v !== null) {
      sums[r] += v;
      counts[r]++;
      loud[r] += L(levelsDbfs[i] - speech.speechDbfs);
    }
  });
  const w = loud.map((l, r) => l * L(reference.levelsDb[r]));
  const dot = (a: number[], b: number[]): number =>
    a.reduce((s, x, i) => s + w[i] * x * b[i], 0) + 1e-9;
  const rem = (a: number[], b: number[]): number[] => {
    const k = dot(a, b) / dot(b, b);
    return a.map((x, i) => x - k * b[i]);
  };
  const one = w.map(() => 1),
    t = rem(
      w.map((_, i) => i),
      one,
    );
  const u = rem(
    smoothContour(interpolateContour(sums.map((s, r) => (counts[r] ? s / counts[r] : null)))),
    one,
  );
  const D = (a: number[], b: number[]): number => {
    const k = clamp(Math.sqrt(dot(b, b) / dot(a, a)), 1 / 1.5, 1.5);
    return 1 - (2 * k * dot(a, b)) / (k * k * dot(a, a) + dot(b, b));
  };
  const best = reference.contours
    .map((c) => {
      const v = rem(c, one);
      return { v, d: (2 * D(u, v) + D(rem(u, t), rem(v, t))) / 3 };
    })
    .sort((a, b) => a.d - b.d)[0];
  return {
    score: 100 * (1 - best.d),
    contours: {
      reference: best.v.map((x, r) => (reference.isVoiced[r] ? x : null)),
      learner: u.map((x, r) => (counts[r] || (counts[r - 1] && counts[r + 1]) ? x : null)),
    },
  };
}
