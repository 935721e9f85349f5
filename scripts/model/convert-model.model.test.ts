import { InferenceSession, Tensor } from "onnxruntime-node";
import manifest from "@/content/model-manifest.json";
import { ensureFloat32ModelFile, ensureModelFile } from "@/scripts/lib/model-file";
import { createNodeRuntime } from "@/scripts/lib/node-runtime";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import {
  runDecoder,
  runEncoder,
  TIMBRE_LENGTH,
  type DecoderInput,
  type EncoderInput,
  type EncoderOutput,
} from "@/src/lib/voice/model-graphs";
import { tokenizePhonemes, VOICE_NAMES } from "@/src/lib/voice/model-vocabulary";
import { computeSnrDb } from "./audio-distance";
import { convertModel } from "./convert-model";
import { computeSha256 } from "./files";
import { ensureSourceDirectory, getSourceModelPath, readVoices } from "./source-model";

const INPUT: EncoderInput = { phonemes: "pˈæs ðə ɡɹˈæs.", voice: "am_puck", speed: 0.9 };

let runtime: InferenceRuntime;
let expected: EncoderOutput & DecoderInput;
let expectedSamples: Float32Array;

beforeAll(async () => {
  runtime = createNodeRuntime(await ensureModelFile(), 2);
  const float32Runtime = createNodeRuntime(await ensureFloat32ModelFile(), 2);
  const encoded = await runEncoder(float32Runtime, INPUT);
  expected = { ...encoded, timbre: encoded.timbres[VOICE_NAMES.indexOf(INPUT.voice)] };
  expectedSamples = await runDecoder(float32Runtime, expected);
  await float32Runtime.releaseSessions();
});

afterAll(() => runtime.releaseSessions());

test("the conversion reproduces the manifest's file", async () => {
  expect(computeSha256(await convertModel(await ensureSourceDirectory()))).toBe(manifest.sha256);
});

test("splitting the source model does not change its audio", async () => {
  const sourcePath = getSourceModelPath(await ensureSourceDirectory());
  const session = await InferenceSession.create(sourcePath, {
    graphOptimizationLevel: "disabled",
    intraOpNumThreads: 2,
  });
  const tokenIds = tokenizePhonemes(INPUT.phonemes);
  const styleLength = 2 * TIMBRE_LENGTH;
  const styles = (await readVoices([INPUT.voice])).subarray(INPUT.phonemes.length * styleLength);
  const { waveform } = await session.run({
    input_ids: new Tensor("int64", tokenIds, [1, tokenIds.length]),
    style: new Tensor(styles.slice(0, styleLength), [1, styleLength]),
    speed: new Tensor(Float32Array.of(INPUT.speed)),
  });
  await session.release();
  expect(computeSnrDb(waveform.data as Float32Array, expectedSamples)).toBe(Infinity);
});

test("the encoder stays within float16 rounding of the float32 encoder", async () => {
  const actual = await runEncoder(runtime, INPUT);
  expect(actual.frameCounts).toEqual(expected.frameCounts);
  expect(computeSnrDb(expected.features, actual.features)).toBeGreaterThan(50);
  expect(computeSnrDb(expected.f0Hz, actual.f0Hz)).toBeGreaterThan(50);
  expect(computeSnrDb(expected.energy, actual.energy)).toBeGreaterThan(50);
});

test("the decoder stays within float16 rounding of the float32 decoder", async () => {
  expect(computeSnrDb(expectedSamples, await runDecoder(runtime, expected))).toBeGreaterThan(55);
});
