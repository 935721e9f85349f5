import type { onnx } from "onnx-proto";
import { createGraphBuilder } from "./graph-builder";
import { indexProducers, mergeGraphs, type Graph } from "./onnx-graph";

/**
 * The source graph spells adaptive instance normalization as
 * `scale * ((input - mean) / deviation) + shift`, in seven passes over the signal. This redefines
 * each as one InstanceNormalization node, whose default epsilon of 1e-5 is the source's.
 */
export function fuseInstanceNormalizations(graph: Graph): Graph {
  const producers = indexProducers(graph);

  function getOperands(value: string | undefined, opType: string): string[] {
    const producer = producers.get(value ?? "");
    return producer?.opType === opType ? producer.input : [];
  }

  function createReplacement({ output: [output] }: onnx.NodeProto): Graph | null {
    const [scaled, shift] = getOperands(output, "Add");
    const [scale, normalized] = getOperands(scaled, "Mul");
    const [centered] = getOperands(normalized, "Div");
    const [input, mean] = getOperands(centered, "Sub");
    if (!getOperands(mean, "ReduceMean").includes(input)) return null;

    const { addNode, addReshape, finishGraph } = createGraphBuilder(output);
    addNode("InstanceNormalization", [input, addReshape(scale, [-1]), addReshape(shift, [-1])]);
    return finishGraph();
  }

  return mergeGraphs(graph, ...graph.nodes.flatMap((node) => createReplacement(node) ?? []));
}
