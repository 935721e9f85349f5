import { Float16Array } from "@petamoriken/float16";
import { onnx } from "onnx-proto";
import { createNode, readFloats, type Graph } from "./onnx-graph";

const { FLOAT, FLOAT16 } = onnx.TensorProto.DataType;

/** Smaller tensors are biases, windows and scalars, which add little size and need precision. */
const MIN_WEIGHT_BYTES = 16_384;

export function createFloat16Tensor(
  name: string,
  dims: onnx.TensorProto["dims"],
  values: Float32Array,
): onnx.TensorProto {
  const rawData = new Uint8Array(new Float16Array(values).buffer);
  return onnx.TensorProto.create({ name, dims, dataType: FLOAT16, rawData });
}

/** Stores each large weight as float16 behind a Cast. All arithmetic stays float32. */
export function storeWeightsAsFloat16(graph: Graph): Graph {
  const castNodes: onnx.NodeProto[] = [];
  const initializers = graph.initializers.map((tensor) => {
    if (tensor.dataType !== Number(FLOAT) || tensor.rawData.length < MIN_WEIGHT_BYTES)
      return tensor;
    const storedName = `${tensor.name}/float16`;
    castNodes.push(createNode("Cast", [storedName], tensor.name, { to: FLOAT }));
    return createFloat16Tensor(storedName, tensor.dims, readFloats(tensor.rawData));
  });
  // ONNX Runtime evaluates the inputs of a node from the highest node index to the lowest. With
  // the lowest indices, each Cast runs just before its consumer, so few float32 copies coexist.
  return { nodes: [...castNodes, ...graph.nodes], initializers };
}
