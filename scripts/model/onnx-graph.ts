import { onnx } from "onnx-proto";

const { FLOAT, INT64 } = onnx.TensorProto.DataType;
const { AttributeType } = onnx.AttributeProto;

/** The versions of the source model. */
const IR_VERSION = 9;
const OPSET_VERSION = 20;

/** The parts of an ONNX graph that the rewrites edit. Values are connected by name. */
export type Graph = { nodes: onnx.NodeProto[]; initializers: onnx.TensorProto[] };

/** Float32 inputs or outputs by name. A string in a shape names a dynamic dimension. */
type ValueShapes = Record<string, (number | string)[]>;

export type GraphSignature = { inputs: ValueShapes; outputs: ValueShapes };

/** Creates a node with one output. Each attribute is an integer or a list of integers. */
export function createNode(
  opType: string,
  input: string[],
  output: string,
  attributes: Record<string, number | number[]> = {},
): onnx.NodeProto {
  const attribute = Object.entries(attributes).map(([name, value]) =>
    Array.isArray(value)
      ? { name, type: AttributeType.INTS, ints: value }
      : { name, type: AttributeType.INT, i: value },
  );
  return onnx.NodeProto.create({ opType, input, output: [output], attribute });
}

export function createFloatTensor(
  name: string,
  dims: number[],
  values: ArrayLike<number>,
): onnx.TensorProto {
  const rawData = new Uint8Array(Float32Array.from(values).buffer);
  return onnx.TensorProto.create({ name, dims, dataType: FLOAT, rawData });
}

/** Creates an int64 scalar from a number, or an int64 vector from an array. */
export function createIntegerTensor(name: string, values: number | number[]): onnx.TensorProto {
  const dims = Array.isArray(values) ? [values.length] : [];
  return onnx.TensorProto.create({ name, dims, dataType: INT64, int64Data: [values].flat() });
}

/** Copies `bytes`, because a view into a file need not be aligned to four bytes. */
export function readFloats(bytes: Uint8Array): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function decodeGraph(modelBytes: Uint8Array): Graph {
  const { graph } = onnx.ModelProto.decode(modelBytes);
  return {
    nodes: (graph?.node ?? []).map((node) => onnx.NodeProto.create(node)),
    initializers: (graph?.initializer ?? []).map((tensor) => onnx.TensorProto.create(tensor)),
  };
}

export function encodeGraph(graph: Graph, { inputs, outputs }: GraphSignature): Uint8Array {
  return onnx.ModelProto.encode({
    irVersion: IR_VERSION,
    opsetImport: [{ version: OPSET_VERSION }],
    graph: {
      name: "main",
      node: graph.nodes,
      initializer: graph.initializers,
      input: describeValues(inputs),
      output: describeValues(outputs),
    },
  }).finish();
}

/** Where two graphs define the same value, `extractSubgraph` keeps the later definition. */
export function mergeGraphs(...graphs: Graph[]): Graph {
  return {
    nodes: graphs.flatMap((graph) => graph.nodes),
    initializers: graphs.flatMap((graph) => graph.initializers),
  };
}

/** Maps the name of each value to the last node that defines it. */
export function indexProducers(graph: Graph): Map<string, onnx.NodeProto> {
  return new Map(graph.nodes.flatMap((node) => node.output.map((name) => [name, node])));
}

/** Returns only what computes the signature's outputs from its inputs, in topological order. */
export function extractSubgraph(graph: Graph, { inputs, outputs }: GraphSignature): Graph {
  const producers = indexProducers(graph);
  const initializers = new Map(graph.initializers.map((tensor) => [tensor.name, tensor]));
  const subgraph: Graph = { nodes: [], initializers: [] };
  // The empty name is an omitted optional input.
  const visitedNames = new Set(["", ...Object.keys(inputs)]);

  function visitValue(name: string): void {
    if (visitedNames.has(name)) return;
    const node = producers.get(name);
    const initializer = initializers.get(name);
    if (node !== undefined) {
      node.output.forEach((output) => visitedNames.add(output));
      node.input.forEach(visitValue);
      subgraph.nodes.push(node);
    } else if (initializer !== undefined) {
      visitedNames.add(name);
      subgraph.initializers.push(initializer);
    } else {
      throw new Error(`No node, initializer or input defines the value "${name}"`);
    }
  }

  Object.keys(outputs).forEach(visitValue);
  return subgraph;
}

function describeValues(shapes: ValueShapes): onnx.IValueInfoProto[] {
  return Object.entries(shapes).map(([name, shape]) => {
    const dim = shape.map((size) =>
      typeof size === "string" ? { dimParam: size } : { dimValue: size },
    );
    return { name, type: { tensorType: { elemType: FLOAT, shape: { dim } } } };
  });
}
