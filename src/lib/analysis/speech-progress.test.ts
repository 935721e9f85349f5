import {
  addHum,
  applyGain,
  createNoise,
  insertSilence,
  mixNoise,
  prependThump,
} from "@/scripts/evaluation/degradations";
import { createLearnerReading } from "@/test/voice-samples";
import { createArray } from "./math";
import { getDurationSeconds, sliceAudio, type PcmAudio } from "./pcm";
import { createRecordingAnalyzer } from "./recording-analyzer";

const speech = createLearnerReading(1);
const speechSeconds = getDurationSeconds(speech);
const recording = insertSilence(speech, speechSeconds, 2);
const noise = createNoise(3, 16_000);

/** Returns the progress after each 100 ms buffer. */
function streamAudio(audio: PcmAudio) {
  const analyzer = createRecordingAnalyzer(null);
  return createArray(Math.ceil(10 * getDurationSeconds(audio)), (index) =>
    analyzer.appendBuffer(
      sliceAudio(audio, { startSeconds: index / 10, endSeconds: (index + 1) / 10 }),
    ),
  );
}

test.each<[string, PcmAudio]>([
  ["a silent room", recording],
  ["steady noise", mixNoise(recording, noise, 12)],
  ["mains hum", addHum(recording)],
  ["a distant talker", mixNoise(recording, createLearnerReading(2, 1), 26)],
])("counts silence only after the sentence, against %s", (_, audio) => {
  const updates = streamAudio(audio);

  const duringSpeech = updates.filter((update) => update.durationSeconds < speechSeconds);
  expect(Math.max(...duringSpeech.map((update) => update.trailingSilenceSeconds))).toBeLessThan(1);
  expect(updates.at(-1)?.hasSpeechStarted).toBe(true);
  expect(updates.at(-1)?.trailingSilenceSeconds).toBeGreaterThanOrEqual(2);
});

test("a tap and room noise do not start the speech", () => {
  const updates = streamAudio(prependThump(applyGain(noise, -40)));

  expect(updates.some((update) => update.hasSpeechStarted)).toBe(false);
});

test("reports the level of each new frame, and the exact duration", () => {
  const update = streamAudio(applyGain(noise, -20))[29];

  expect(update.durationSeconds).toBe(3);
  expect(update.levelsDbfs).toHaveLength(10);
  // Uniform noise has an RMS level 4.8 dB below its peak, and 0.9 dB of it is above 6.5 kHz.
  for (const level of update.levelsDbfs) expect(Math.abs(level + 25.7)).toBeLessThan(1.5);
});
