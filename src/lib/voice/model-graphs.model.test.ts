import { ensureModelFile } from "@/scripts/lib/model-file";
import { createNodeRuntime } from "@/scripts/lib/node-runtime";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import { runDecoder, runEncoder, SAMPLES_PER_FRAME, type EncoderInput } from "./model-graphs";
import { MAX_PHONEME_COUNT } from "./model-vocabulary";

const INPUT: EncoderInput = { phonemes: "θˈɪn.", voice: "af_sarah", speed: 1 };

let runtime: InferenceRuntime;

beforeAll(async () => {
  runtime = createNodeRuntime(await ensureModelFile(), 2);
});

afterAll(() => runtime.releaseSessions());

test("an override replaces only its own token's frame count", async () => {
  const predicted = await runEncoder(runtime, INPUT);
  const overridden = await runEncoder(runtime, {
    ...INPUT,
    frameCountOverrides: [0, 30, 0, 0, 0, 0, 0],
  });
  expect(overridden.frameCounts).toEqual(predicted.frameCounts.with(1, 30));
});

test("overrides of the wrong length are refused", async () => {
  await expect(runEncoder(runtime, { ...INPUT, frameCountOverrides: [3] })).rejects.toThrow(
    "has 1 values; expected 7",
  );
});

test("the frame counts fix the length of the audio", async () => {
  const encoded = await runEncoder(runtime, {
    ...INPUT,
    frameCountOverrides: [3, 3, 3, 3, 3, 3, 3],
  });
  const samples = await runDecoder(runtime, { ...encoded, timbre: encoded.timbres[0] });
  expect(samples).toHaveLength(21 * SAMPLES_PER_FRAME);
});

test("the encoder accepts the maximum phoneme count", async () => {
  const phonemes = "ə".repeat(MAX_PHONEME_COUNT);
  const { frameCounts } = await runEncoder(runtime, { ...INPUT, phonemes });
  expect(frameCounts).toHaveLength(MAX_PHONEME_COUNT + 2);
});
