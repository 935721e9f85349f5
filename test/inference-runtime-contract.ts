import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { packGraphs } from "@/scripts/model/container";
import { createNode, encodeGraph } from "@/scripts/model/onnx-graph";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";

function encodeUnaryGraph(opType: string): Uint8Array {
  const shape = ["row_count", "column_count"];
  return encodeGraph(
    { nodes: [createNode(opType, ["input"], "output")], initializers: [] },
    { inputs: { input: shape }, outputs: { output: shape } },
  );
}

const ENCODER = encodeUnaryGraph("Neg");
const MODEL_BYTES = packGraphs({ encoder: ENCODER, decoder: encodeUnaryGraph("Sqrt") });
const INPUTS = { input: { data: Float32Array.of(4, 9), shape: [2, 1] } };

const CORRUPT_FILES = {
  "an empty file": Buffer.alloc(0),
  "half of a header": MODEL_BYTES.subarray(0, 12),
  "a truncated file": MODEL_BYTES.subarray(0, -1),
  "trailing bytes": Buffer.concat([MODEL_BYTES, Buffer.alloc(1)]),
  "a login page": Buffer.from("<!doctype html><title>Sign in to Wi-Fi</title>"),
  "lengths of 4 GB": Buffer.from(MODEL_BYTES).fill(0xff, 8, 24),
  "one changed byte": Buffer.from(MODEL_BYTES).fill(0x13, MODEL_BYTES.length - 1),
};

const INVALID_INPUTS = {
  "no input": {},
  "an unknown input": { other: INPUTS.input },
  "the wrong rank": { input: { ...INPUTS.input, shape: [2] } },
  "fewer values than the shape": { input: { ...INPUTS.input, shape: [2, 1000] } },
  "more values than the shape": { input: { ...INPUTS.input, shape: [1, 1] } },
  "a negative dimension": { input: { ...INPUTS.input, shape: [-2, -1] } },
};

/** Declares the tests that every InferenceRuntime passes, on a model of two one-node graphs. */
export function testRuntimeContract(createRuntime: (modelPath: string) => InferenceRuntime): void {
  let modelPath: string;
  let runtime: InferenceRuntime;

  beforeEach(() => {
    modelPath = path.join(mkdtempSync(path.join(tmpdir(), "소리짝 100% ")), "test.model");
    writeFileSync(modelPath, MODEL_BYTES);
    runtime = createRuntime(modelPath);
  });

  afterEach(async () => {
    await runtime.releaseSessions();
    rmSync(path.dirname(modelPath), { recursive: true });
  });

  test("runs both graphs of one file, also when the calls overlap", async () => {
    const runs = [runtime.runGraph("encoder", INPUTS), runtime.runGraph("decoder", INPUTS)];
    expect(await Promise.all(runs)).toEqual([
      { output: { data: Float32Array.of(-4, -9), shape: [2, 1] } },
      { output: { data: Float32Array.of(2, 3), shape: [2, 1] } },
    ]);
  });

  test("reads only the viewed part of a larger buffer", async () => {
    const input = { data: Float32Array.of(1, 2, 3).subarray(1, 2), shape: [1, 1] };
    const { output } = await runtime.runGraph("encoder", { input });
    expect(output.data).toEqual(Float32Array.of(-2));
  });

  test("keeps a loaded graph until it is released", async () => {
    await runtime.runGraph("encoder", INPUTS);
    rmSync(modelPath);
    await expect(runtime.runGraph("encoder", INPUTS)).resolves.toHaveProperty("output");
    await runtime.releaseSessions();
    await expect(runtime.runGraph("encoder", INPUTS)).rejects.toHaveProperty(
      "code",
      "model_missing",
    );
  });

  test("recovers when a missing file appears", async () => {
    rmSync(modelPath);
    await expect(runtime.runGraph("decoder", INPUTS)).rejects.toHaveProperty(
      "code",
      "model_missing",
    );
    writeFileSync(modelPath, MODEL_BYTES);
    await expect(runtime.runGraph("decoder", INPUTS)).resolves.toHaveProperty("output");
  });

  test.each(Object.entries(CORRUPT_FILES))("reports %s as model_corrupt", async (_, bytes) => {
    writeFileSync(modelPath, bytes);
    await expect(runtime.runGraph("decoder", INPUTS)).rejects.toHaveProperty(
      "code",
      "model_corrupt",
    );
  });

  test("reports an intact file whose graph is not ONNX as run_failed", async () => {
    writeFileSync(modelPath, packGraphs({ encoder: ENCODER, decoder: Buffer.from("not ONNX") }));
    await expect(runtime.runGraph("decoder", INPUTS)).rejects.toHaveProperty("code", "run_failed");
  });

  test.each(Object.entries(INVALID_INPUTS))("reports %s as run_failed", async (_, inputs) => {
    await expect(runtime.runGraph("encoder", inputs)).rejects.toHaveProperty("code", "run_failed");
  });

  test("cancels a queued run and leaves the others alone", async () => {
    const controller = new AbortController();
    const runs = [undefined, controller.signal, undefined].map((signal) =>
      runtime.runGraph("encoder", INPUTS, signal),
    );
    controller.abort();
    expect(await Promise.allSettled(runs)).toMatchObject([
      { status: "fulfilled" },
      { reason: { code: "cancelled" } },
      { status: "fulfilled" },
    ]);
  });
}
