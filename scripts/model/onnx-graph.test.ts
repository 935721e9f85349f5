import {
  createFloatTensor,
  createNode,
  extractSubgraph,
  mergeGraphs,
  type Graph,
} from "./onnx-graph";

const GRAPH: Graph = {
  nodes: [
    createNode("Neg", ["sum"], "negated"),
    createNode("Add", ["input", "offset"], "sum"),
    createNode("Sin", ["sum"], "unused"),
  ],
  initializers: [createFloatTensor("offset", [1], [2])],
};

function extractNegation(graph: Graph, inputName: string) {
  return extractSubgraph(graph, { inputs: { [inputName]: [1] }, outputs: { negated: [1] } });
}

describe("extractSubgraph", () => {
  test("keeps what the outputs need, in topological order", () => {
    expect(extractNegation(GRAPH, "input")).toMatchObject({
      nodes: [{ opType: "Add" }, { opType: "Neg" }],
      initializers: [{ name: "offset" }],
    });
  });

  test("cuts the graph at an input", () => {
    expect(extractNegation(GRAPH, "sum")).toMatchObject({
      nodes: [{ opType: "Neg" }],
      initializers: [],
    });
  });

  test("keeps the later of two definitions of a value", () => {
    const merged = mergeGraphs(GRAPH, {
      nodes: [createNode("Abs", ["input"], "sum")],
      initializers: [],
    });
    expect(extractNegation(merged, "input").nodes).toMatchObject([
      { opType: "Abs" },
      { opType: "Neg" },
    ]);
  });

  test("names a value that has no definition", () => {
    expect(() => extractNegation(GRAPH, "other")).toThrow('the value "input"');
  });
});
