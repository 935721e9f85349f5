import { pathToFileURL } from "node:url";
import { ensureModelFile } from "@/scripts/lib/model-file";
import { createNodeRuntime } from "@/scripts/lib/node-runtime";
import { computeSnrDb } from "@/scripts/model/audio-distance";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import { createNativeRuntime } from "@/src/lib/device/native-inference-runtime";
import {
  runDecoder,
  runEncoder,
  type DecoderInput,
  type EncoderInput,
  type EncoderOutput,
} from "@/src/lib/voice/model-graphs";
import { createFakeAppLifecycle } from "@/test/fakes/fake-app-lifecycle";
import { testRuntimeContract } from "@/test/inference-runtime-contract";
import { buildDriver, startDriver, type Driver } from "./driver";

let mockDriver: Driver;
jest.mock("@/modules/synth", () => ({ createModelRunner: () => mockDriver }));

/** Leaves room only for float32 rounding, which differs between builds of ONNX Runtime. */
const MIN_SNR_DB = 80;

function createRuntime(modelPath: string) {
  const modelUri = pathToFileURL(modelPath).href;
  return createNativeRuntime({ modelUri, appLifecycle: createFakeAppLifecycle() });
}

beforeAll(buildDriver);

beforeEach(() => {
  mockDriver = startDriver();
});

afterEach(async () => {
  expect(await mockDriver.stopProcess()).toBe(0);
});

describe("the runtime contract", () => testRuntimeContract(createRuntime));

describe("on the real model", () => {
  const encoderInput: EncoderInput = {
    phonemes: "ɪts nˈO sˈɪn tə bi θˈɪn.",
    voice: "af_sarah",
    speed: 1,
  };
  let nodeRuntime: InferenceRuntime;
  let runtime: InferenceRuntime;
  let expected: EncoderOutput & DecoderInput;

  beforeAll(async () => {
    nodeRuntime = createNodeRuntime(await ensureModelFile(), 2);
    const encoded = await runEncoder(nodeRuntime, encoderInput);
    expected = { ...encoded, timbre: encoded.timbres[0] };
  });

  beforeEach(async () => {
    runtime = createRuntime(await ensureModelFile());
  });

  afterEach(() => runtime.releaseSessions());
  afterAll(() => nodeRuntime.releaseSessions());

  test("the encoder's output equals that of onnxruntime-node", async () => {
    const actual = await runEncoder(runtime, encoderInput);
    expect(actual.frameCounts).toEqual(expected.frameCounts);
    expect(actual.timbres).toEqual(expected.timbres);
    for (const name of ["features", "f0Hz", "energy"] as const) {
      expect(computeSnrDb(expected[name], actual[name])).toBeGreaterThan(MIN_SNR_DB);
    }
  });

  test("the decoder's output equals that of onnxruntime-node", async () => {
    const snrDb = computeSnrDb(
      await runDecoder(nodeRuntime, expected),
      await runDecoder(runtime, expected),
    );
    expect(snrDb).toBeGreaterThan(MIN_SNR_DB);
  });

  test("an abort terminates the native run, and the next run succeeds", async () => {
    const samples = await runDecoder(runtime, expected);
    const runGraph = jest.spyOn(mockDriver, "runGraph");
    const run = runDecoder(runtime, expected, AbortSignal.timeout(20));

    await expect(run).rejects.toHaveProperty("code", "cancelled");
    expect((await runGraph.mock.results[0].value).error.message).toContain("terminate flag");
    expect(await runDecoder(runtime, expected)).toEqual(samples);
  });

  test("releasing the sessions frees their memory", async () => {
    await runDecoder(runtime, expected);
    const loadedMegabytes = mockDriver.getResidentMegabytes();
    await runtime.releaseSessions();
    expect(mockDriver.getResidentMegabytes()).toBeLessThan(loadedMegabytes / 2);
  });
});
