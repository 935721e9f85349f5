import fc from "fast-check";
import { InferenceSession } from "onnxruntime-node";
import { runSession } from "@/scripts/lib/node-runtime";
import { computeSnrDb } from "./audio-distance";
import { storeWeightsAsFloat16 } from "./float16-weights";
import { rewriteLongConvolutions } from "./fourier-convolution";
import { createGraphBuilder } from "./graph-builder";
import { fuseInstanceNormalizations } from "./instance-normalization";
import { encodeGraph, extractSubgraph, type Graph } from "./onnx-graph";

const CHANNEL_COUNT = 24;
const SIGNATURE = {
  inputs: { input: [1, CHANNEL_COUNT, "input_length"] },
  outputs: { output: [1, "channel_count", "output_length"] },
};
/** Leaves room only for float32 rounding. */
const MIN_EXACT_SNR_DB = 110;

function createNoise(length: number) {
  const integers = fc.noBias(fc.integer({ min: -1e6, max: 1e6 }));
  return fc.sample(integers, { numRuns: length, seed: length }).map((value) => value / 1e6);
}

async function runGraph(graph: Graph, length: number) {
  const bytes = encodeGraph(extractSubgraph(graph, SIGNATURE), SIGNATURE);
  const session = await InferenceSession.create(bytes, {
    graphOptimizationLevel: "disabled",
    intraOpNumThreads: 1,
  });
  const data = Float32Array.from(createNoise(CHANNEL_COUNT * length));
  const { output } = await runSession(session, {
    input: { data, shape: [1, CHANNEL_COUNT, length] },
  });
  await session.release();
  return output.data;
}

async function compareGraphs(original: Graph, rewritten: Graph, length: number) {
  return computeSnrDb(await runGraph(original, length), await runGraph(rewritten, length));
}

/** A rewrite derives its names from the output's, so the fixture must derive its own elsewhere. */
function renameOutput(graph: Graph) {
  graph.nodes[graph.nodes.length - 1].output = ["output"];
  return graph;
}

function listOpTypes(graph: Graph) {
  return extractSubgraph(graph, SIGNATURE).nodes.map((node) => node.opType);
}

function createConvolution({
  kernelLength = 11,
  dilation = 1,
  outputCount = CHANNEL_COUNT,
  attributes = {},
}) {
  const { addNode, addFloats, finishGraph } = createGraphBuilder("fixture");
  const weights = createNoise(outputCount * CHANNEL_COUNT * kernelLength);
  const padding = (dilation * (kernelLength - 1)) / 2;
  addNode(
    "Conv",
    [
      "input",
      addFloats([outputCount, CHANNEL_COUNT, kernelLength], weights),
      addFloats([outputCount], createNoise(outputCount)),
    ],
    { dilations: [dilation], pads: [padding, padding], strides: [1], ...attributes },
  );
  return renameOutput(finishGraph());
}

describe("rewriteLongConvolutions", () => {
  const cases = [7, 11].flatMap((kernelLength) =>
    [1, 3, 5].map((dilation) => ({ kernelLength, dilation })),
  );

  test.each(cases)(
    "keeps the output of kernel $kernelLength with dilation $dilation",
    async (options) => {
      const original = createConvolution(options);
      const rewritten = rewriteLongConvolutions(original);
      expect(listOpTypes(rewritten)).toContain("MatMul");
      // Shorter than the kernel, and on both sides of multiples of the tile stride and the dilations.
      for (const length of [1, 4, 31, 32, 33, 479, 480, 481]) {
        expect(await compareGraphs(original, rewritten, length)).toBeGreaterThan(MIN_EXACT_SNR_DB);
      }
    },
  );

  test.each([
    ["a short kernel", { kernelLength: 3 }],
    ["a stride", { attributes: { strides: [2] } }],
    ["no padding", { attributes: { pads: [0, 0] } }],
    ["another output channel count", { outputCount: 2 }],
  ])("leaves a convolution with %s unchanged", (_, options) => {
    expect(listOpTypes(rewriteLongConvolutions(createConvolution(options)))).toEqual(["Conv"]);
  });
});

test("fuseInstanceNormalizations keeps the output and uses one arithmetic node", async () => {
  const { addNode, addFloats, addIntegers, finishGraph } = createGraphBuilder("fixture");
  const addMean = (value: string) => addNode("ReduceMean", [value, addIntegers([2])]);
  const scale = addFloats([1, CHANNEL_COUNT, 1], createNoise(CHANNEL_COUNT));
  const shift = addFloats([1, CHANNEL_COUNT, 1], createNoise(CHANNEL_COUNT).reverse());
  const centered = addNode("Sub", ["input", addMean("input")]);
  const variance = addMean(addNode("Mul", [centered, centered]));
  const deviation = addNode("Sqrt", [addNode("Add", [variance, addFloats([], [1e-5])])]);
  addNode("Add", [addNode("Mul", [scale, addNode("Div", [centered, deviation])]), shift]);
  const original = renameOutput(finishGraph());

  const fused = fuseInstanceNormalizations(original);

  expect(listOpTypes(fused)).toEqual(["Reshape", "Reshape", "InstanceNormalization"]);
  expect(await compareGraphs(original, fused, 100)).toBeGreaterThan(MIN_EXACT_SNR_DB);
});

describe("storeWeightsAsFloat16", () => {
  const original = createConvolution({});
  const compact = storeWeightsAsFloat16(original);

  test("halves the weights and keeps the bias", () => {
    const [weights, bias] = original.initializers;
    expect(compact.initializers[0].rawData).toHaveLength(weights.rawData.length / 2);
    expect(compact.initializers[1]).toBe(bias);
  });

  test("changes the output only by the rounding to 11 bits", async () => {
    expect(await compareGraphs(original, compact, 100)).toBeGreaterThan(70);
  });
});
