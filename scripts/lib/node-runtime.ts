import { InferenceSession, Tensor } from "onnxruntime-node";
import pLimit from "p-limit";
import { readGraphBytes } from "@/scripts/model/container";
import {
  InferenceError,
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

  return {
    runGraph: (graph, inputs, signal) =>
      runExclusively(async () => {
        throwIfAborted(signal);
        const session = sessions.get(graph) ?? (await loadSession(modelPath, graph, threadCount));
        sessions.set(graph, session);
        const outputs = await runSession(session, inputs).catch((error: Error) => {
          throw new InferenceError("run_failed", error.message);
        });
        throwIfAborted(signal);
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
  // The options of modules/synth/cpp/ModelRunner.cpp, which gives the reason for each.
  return InferenceSession.create(graphBytes, {
    intraOpNumThreads: threadCount,
    graphOptimizationLevel: "disabled",
    enableMemPattern: false,
    extra: { session: { intra_op: { allow_spinning: "0" } } },
  }).catch((error: Error) => {
    throw new InferenceError("run_failed", error.message);
  });
}

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new InferenceError("cancelled", "The run was cancelled");
}
