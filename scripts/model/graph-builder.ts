import { createFloatTensor, createIntegerTensor, createNode, type Graph } from "./onnx-graph";

/** Each `add` function returns the generated name of the new value. */
export type GraphBuilder = {
  addNode(opType: string, inputs: string[], attributes?: Record<string, number | number[]>): string;
  addReshape(input: string, shape: number[]): string;
  addFloats(shape: number[], values: number[]): string;
  addIntegers(values: number[]): string;
  /** Names the last node's output `outputName` and returns the graph. */
  finishGraph(): Graph;
};

/** Builds a new definition of the value `outputName`. */
export function createGraphBuilder(outputName: string): GraphBuilder {
  const graph: Graph = { nodes: [], initializers: [] };

  function addValue<Value>(values: Value[], createValue: (name: string) => Value): string {
    const name = `${outputName}/${graph.nodes.length + graph.initializers.length}`;
    values.push(createValue(name));
    return name;
  }

  const builder: GraphBuilder = {
    addNode: (opType, inputs, attributes) =>
      addValue(graph.nodes, (name) => createNode(opType, inputs, name, attributes)),
    addReshape: (input, shape) => builder.addNode("Reshape", [input, builder.addIntegers(shape)]),
    addFloats: (shape, values) =>
      addValue(graph.initializers, (name) => createFloatTensor(name, shape, values)),
    addIntegers: (values) =>
      addValue(graph.initializers, (name) => createIntegerTensor(name, values)),
    finishGraph() {
      graph.nodes[graph.nodes.length - 1].output = [outputName];
      return graph;
    },
  };
  return builder;
}
