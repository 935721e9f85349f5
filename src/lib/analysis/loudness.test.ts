import {
  applyGain,
  createNoise,
  insertSilence,
  prependThump,
} from "@/scripts/evaluation/degradations";
import { readSentenceAudio } from "@/test/voice-samples";
import { measureSpeechLevelDbfs, normalizeLoudness } from "./loudness";
import { sliceAudio } from "./pcm";

const speech = readSentenceAudio(1);

test.each([-24, 0, 15])("brings speech with a gain of %i dB to -20 dBFS", (gainDb) => {
  expect(measureSpeechLevelDbfs(normalizeLoudness(applyGain(speech, gainDb)))).toBeCloseTo(-20, 0);
});

test("silence does not lower the speech level", () => {
  expect(measureSpeechLevelDbfs(insertSilence(speech, 0, 5))).toBeCloseTo(
    measureSpeechLevelDbfs(speech),
    1,
  );
});

test("a loud tap neither clips nor keeps the speech quiet", () => {
  const normalized = normalizeLoudness(prependThump(applyGain(speech, -15)));

  expect(normalized.samples.every((sample) => Math.abs(sample) < 1)).toBe(true);
  const afterTap = sliceAudio(normalized, { startSeconds: 0.4, endSeconds: Infinity });
  expect(measureSpeechLevelDbfs(afterTap)).toBeGreaterThan(-23);
});

test("amplifies room noise by at most 30 dB", () => {
  const noise = applyGain(createNoise(1, 16_000), -70);

  expect(measureSpeechLevelDbfs(normalizeLoudness(noise))).toBeCloseTo(
    measureSpeechLevelDbfs(noise) + 30,
    1,
  );
});

test.each([0, 1_000])("leaves %i samples of digital silence unchanged", (sampleCount) => {
  const silence = { samples: new Float32Array(sampleCount), sampleRate: 16_000 };

  expect(normalizeLoudness(silence)).toEqual(silence);
});
