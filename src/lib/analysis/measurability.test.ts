import {
  addDcOffset,
  applyGain,
  createNoise,
  createSignal,
  insertSilence,
  mixNoise,
  prependThump,
} from "@/scripts/evaluation/degradations";
import { prepareBundledReference } from "@/test/sentence-readings";
import { createLearnerReading } from "@/test/voice-samples";
import { sliceAudio, type PcmAudio } from "./pcm";
import { analyzeRecording } from "./recording-analyzer";
import type { Reference } from "./reference";

/** At -20 dBFS. */
const speech = createLearnerReading(1);
const word = sliceAudio(speech, { startSeconds: 0, endSeconds: 0.8 });
const noise = createNoise(5, 16_000);
const silence = createSignal(2, 16_000, () => 0);
/** Random signs keep the rhythm of the speech and remove its pitch. */
const whisper = {
  ...speech,
  samples: speech.samples.map((sample, index) => sample * Math.sign(noise.samples[index])),
};
/** The voice breaks through for one word. */
const stageWhisper = {
  ...speech,
  samples: whisper.samples.map((sample, index) =>
    index < 10_000 ? speech.samples[index] / 2 : sample,
  ),
};

let reference: Reference;

beforeAll(async () => {
  reference = await prepareBundledReference(1);
});

test.each<[string, PcmAudio]>([
  ["no samples", createSignal(0, 16_000, () => 0)],
  ["digital silence", silence],
  ["room noise below -60 dBFS", applyGain(noise, -58)],
  ["a DC offset", addDcOffset(createSignal(2, 48_000, () => 0))],
])("%s is no_sound", (_, audio) => {
  expect(analyzeRecording(audio, reference).status).toBe("no_sound");
});

test.each<[string, string, PcmAudio]>([
  ["speech below -45 dBFS", "too_quiet", applyGain(speech, -27)],
  ["under a second of speech", "too_short", word],
  ["a whispered sentence", "too_quiet", whisper],
  ["a partly voiced whisper", "too_quiet", stageWhisper],
  [
    "half a second of whisper",
    "too_short",
    sliceAudio(whisper, { startSeconds: 0, endSeconds: 0.7 }),
  ],
  ["loud noise", "too_noisy", applyGain(noise, -15)],
  ["loud noise after digital silence", "too_noisy", insertSilence(applyGain(noise, -15), 0, 1)],
  ["speech buried in noise", "too_noisy", mixNoise(speech, noise, -5)],
  [
    "a steady tone",
    "too_noisy",
    createSignal(3, 16_000, (time) => Math.sin(2 * Math.PI * 200 * time) / 5),
  ],
])("%s is not measured: %s", (_, cause, audio) => {
  expect(analyzeRecording(audio, reference)).toMatchObject({ status: "not_measured", cause });
});

test("speech just above -45 dBFS is measured", () => {
  expect(analyzeRecording(applyGain(speech, -22), reference).status).toBe("measured");
});

test("a single word has no minimum length and no scores", () => {
  expect(analyzeRecording(word, null)).toMatchObject({ status: "measured", measurement: null });
});

test("the thump of a tap is not a word", () => {
  expect(analyzeRecording(prependThump(silence), null).status).toBe("not_measured");
});
