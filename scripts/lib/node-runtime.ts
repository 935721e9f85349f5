import { InferenceSession, Tensor } from "onnxruntime-node";
import pLimit from "p-limit";
import { readGraphBytes } from "@/scripts/model/container";
import {
  InferenceError,
  throwIfCancelled,
  type GraphName,
  type InferenceRuntime,
  type TensorMap,
} from "@/src/lib/device/inference-runtime";

/**
 * Runs the model file on onnxruntime-node. That binding cannot interrupt a run, so an abort takes
 * effect before or after it.
 */
export function createNodeRuntime(modelPath: string, threadCount: number): InferenceRuntime {
  const sessions = new Map<GraphName, InferenceSession>();
  const runExclusively = pLimit(1);

  async function loadAndRunGraph(graph: GraphName, inputs: TensorMap): Promise<TensorMap> {
    const session = sessions.get(graph) ?? (await loadSession(modelPath, graph, threadCount));
    sessions.set(graph, session);
    return runSession(session, inputs);
  }

  return {
    runGraph: (graph, inputs, signal) =>
      runExclusively(async () => {
        throwIfCancelled(signal);
        const outputs = await loadAndRunGraph(graph, inputs).catch((error: Error) => {
          throw error instanceof InferenceError
            ? error
            : new InferenceError("run_failed", error.message);
        });
        throwIfCancelled(signal);
        return outputs;
      }),
    releaseSessions: () =>
      runExclusively(async () => {
        for (const session of sessions.values()) await session.release();
        sessions.clear();
      }),
  };
}

export async function runSession(session: InferenceSession, inputs: TensorMap): Promise<TensorMap> {
  const feeds = Object.entries(inputs).map(
    ([name, { data, shape }]) => [name, new Tensor("float32", data, shape)] as const,
  );
  const outputs = await session.run(Object.fromEntries(feeds));
  return Object.fromEntries(
    Object.entries(outputs).map(([name, { data, dims }]) => [
      name,
      { data: data as Float32Array, shape: [...dims] },
    ]),
  );
}

async function loadSession(
  modelPath: string,
  graph: GraphName,
  threadCount: number,
): Promise<InferenceSession> {
  const graphBytes = await readGraphBytes(modelPath, graph);
  try {
    // The options of modules/synth/cpp/ModelRunner.cpp, which gives the reason for each.
    return await InferenceSession.create(graphBytes, {
      intraOpNumThreads: threadCount,
      graphOptimizationLevel: "disabled",
      enableMemPattern: false,
      extra: { "session.intra_op.allow_spinning": "0", "mlas.disable_kleidiai": "1" },
    });
  } finally {
    // Frees up to 108 MB before the first run, instead of at some later garbage collection.
    graphBytes.buffer.resize(0);
  }
}
