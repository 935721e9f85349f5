import path from "node:path";
import { FAKE_AUDIO_DIRECTORY } from "@/scripts/content/write-fake-audio";
import { runJob } from "./run-job";

const audioPath = path.join(FAKE_AUDIO_DIRECTORY, "word-1-a-0.wav");
const outputPath = "unused.wav";

test("analyzes a word without scores", async () => {
  expect(await runJob({ type: "analyze", word: "Right", audioPath })).toEqual({
    status: "measured",
    cause: null,
    intonation: null,
    rate: null,
    phrasing: null,
    words: [],
    pauses: [],
    tip: null,
    pitchHz: expect.arrayContaining([0]),
  });
});

test.each([
  [null, "expected a job whose type is"],
  [{ type: "sing" }, "expected a job whose type is"],
  [{ type: "analyze", pairOrder: 1 }, "audioPath: "],
  [{ type: "synthesize", outputPath }, "one of pairOrder, word and text"],
  [
    { type: "synthesize", pairOrder: 1, text: "Hi.", outputPath },
    "one of pairOrder, word and text",
  ],
  [{ type: "synthesize", pairOrder: 0, outputPath }, "pairOrder is 0; expected 1 to"],
  [{ type: "synthesize", word: "xylophone", outputPath }, 'word "xylophone" is not in any pair'],
  [{ type: "synthesize", word: "right", pairOrder: 2, outputPath }, "is not in pair 2"],
  [{ type: "synthesize", word: "right", voiceIndex: -1, outputPath }, "voiceIndex: "],
  [{ type: "analyze", pairOrder: 1, audioPath: "missing.wav" }, "Cannot read missing.wav"],
  [{ type: "analyze", pairOrder: 1, audioPath: __filename }, "WAV"],
  [{ type: "convert", pairOrder: 1, profileRecordings: [], outputPath }, "profileRecordings: "],
  [
    { type: "convert", word: "right", profileRecordings: [{ audioPath }], outputPath },
    "takes a sentence",
  ],
])("returns an error for %j", async (job, message) => {
  expect(await runJob(job)).toEqual({ error: expect.stringContaining(message) });
});
