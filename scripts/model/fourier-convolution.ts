import type { onnx } from "onnx-proto";
import { createFourierProducts } from "./fourier-basis";
import { createGraphBuilder, type GraphBuilder } from "./graph-builder";
import { mergeGraphs, type Graph } from "./onnx-graph";

/** For shorter kernels, the transforms cost as much as they save. */
const MIN_KERNEL_LENGTH = 7;
/** Output values for each tile: a multiple of the 16 columns of ONNX Runtime's GEMM kernels. */
const TILE_STRIDE = 32;

/** A one-dimensional convolution that keeps both the length and the channel count. */
type Convolution = {
  node: onnx.NodeProto;
  channelCount: number;
  kernelLength: number;
  dilation: number;
};

/**
 * Redefines each long convolution by the overlap-save method. The channels are mixed in the
 * frequency domain, with about 2 multiplications for each output value instead of 7 or 11.
 */
export function rewriteLongConvolutions(graph: Graph): Graph {
  const convolutions = graph.nodes.flatMap((node) => matchLongConvolution(graph, node) ?? []);
  return mergeGraphs(graph, ...convolutions.map(createReplacement));
}

function matchLongConvolution(graph: Graph, node: onnx.NodeProto): Convolution | null {
  if (node.opType !== "Conv") return null;
  const weights = graph.initializers.find(({ name }) => name === node.input[1]);
  const [outputChannelCount, channelCount, kernelLength] = weights?.dims.map(Number) ?? [];
  const [dilation] = getIntegers(node, "dilations");
  const keepsShape =
    outputChannelCount === channelCount &&
    getIntegers(node, "strides").every((stride) => stride === 1) &&
    getIntegers(node, "pads").every((padding) => 2 * padding === dilation * (kernelLength - 1));
  if (!keepsShape || kernelLength < MIN_KERNEL_LENGTH) return null;
  return { node, channelCount, kernelLength, dilation };
}

function createReplacement(convolution: Convolution): Graph {
  const { node, dilation } = convolution;
  const [input] = node.input;
  const builder = createGraphBuilder(node.output[0]);
  const { addNode, addIntegers } = builder;
  const addConvolution = dilation === 1 ? addTiledConvolution : addDilatedConvolution;
  const paddedOutput = addConvolution(builder, input, convolution);
  const length = addNode("Shape", [input], { start: 2 });
  addNode("Slice", [paddedOutput, addIntegers([0]), length, addIntegers([2])]);
  return builder.finishGraph();
}

/** A dilated convolution is an ordinary one on each of `dilation` interleaved subsequences. */
function addDilatedConvolution(
  builder: GraphBuilder,
  input: string,
  convolution: Convolution,
): string {
  const { addNode, addIntegers, addReshape } = builder;
  const { channelCount, dilation } = convolution;
  const length = addNode("Shape", [input], { start: 2 });
  const endPadding = addNode("Mod", [addNode("Neg", [length]), addIntegers([dilation])]);
  const paddings = addNode("Concat", [addIntegers([0, 0, 0, 0, 0]), endPadding], { axis: 0 });
  const swapLastAxes = (value: string, shape: number[]): string =>
    addNode("Transpose", [addReshape(value, shape)], { perm: [0, 2, 1] });

  const subsequences = swapLastAxes(addNode("Pad", [input, paddings]), [
    channelCount,
    -1,
    dilation,
  ]);
  const convolved = addTiledConvolution(builder, subsequences, convolution);
  return addReshape(swapLastAxes(convolved, [channelCount, dilation, -1]), [1, channelCount, -1]);
}

/** Convolves the `dilation` rows of each channel. Each output row is a whole number of tiles. */
function addTiledConvolution(
  { addNode, addFloats, addReshape }: GraphBuilder,
  input: string,
  { node, channelCount, kernelLength, dilation }: Convolution,
): string {
  const [, weights, bias] = node.input;
  const tileLength = TILE_STRIDE + kernelLength - 1;
  const padding = (kernelLength - 1) / 2;
  const products = createFourierProducts(tileLength, kernelLength);
  const addTransform = (side: "input" | "kernel" | "output", rowShape: number[]): string =>
    addFloats(
      [products.length, ...rowShape],
      products.flatMap((product) => product[side]),
    );

  const kernelSpectra = addNode(
    "Gemm",
    [addTransform("kernel", [kernelLength]), addReshape(weights, [-1, kernelLength])],
    { transB: 1 },
  );
  // A strided convolution both cuts the overlapping tiles and transforms them.
  const tileSpectra = addNode(
    "Conv",
    [
      addReshape(input, [1, 1, channelCount * dilation, -1]),
      addTransform("input", [1, 1, tileLength]),
    ],
    { strides: [1, TILE_STRIDE], pads: [0, padding, 0, padding + TILE_STRIDE - 1] },
  );
  const mixedSpectra = addNode("MatMul", [
    addReshape(kernelSpectra, [products.length, channelCount, channelCount]),
    addReshape(tileSpectra, [products.length, channelCount, -1]),
  ]);
  const tiles = addNode(
    "Gemm",
    [addReshape(mixedSpectra, [products.length, -1]), addTransform("output", [TILE_STRIDE])],
    { transA: 1 },
  );
  return addNode("Add", [addReshape(tiles, [1, channelCount, -1]), addReshape(bias, [1, -1, 1])]);
}

function getIntegers(node: onnx.NodeProto, attributeName: string): number[] {
  return node.attribute.find(({ name }) => name === attributeName)?.ints?.map(Number) ?? [];
}
