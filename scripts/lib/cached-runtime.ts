import { availableParallelism } from "node:os";
import manifest from "@/content/model-manifest.json";
import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import { getCachedValue } from "./disk-cache";
import { ensureModelFile } from "./model-file";
import { createNodeRuntime } from "./node-runtime";

/** The decoder gains little from more threads. */
const MAX_THREAD_COUNT = 4;

let runtimePromise: Promise<InferenceRuntime> | undefined;

/**
 * The model for scripts. It keeps each output on disk under its exact input and the model version,
 * so a command repeats no run and no entry goes stale. It loads the model at the first cache miss.
 */
export const cachedRuntime: InferenceRuntime = {
  runGraph: (graph, inputs, signal) =>
    getCachedValue(`inference/${manifest.version}/${graph}`, inputs, async () => {
      runtimePromise ??= loadRuntime();
      return (await runtimePromise).runGraph(graph, inputs, signal);
    }),
  releaseSessions: async () => (await runtimePromise)?.releaseSessions(),
};

async function loadRuntime(): Promise<InferenceRuntime> {
  const threadCount =
    Number(process.env.MODEL_THREAD_COUNT) || Math.min(availableParallelism(), MAX_THREAD_COUNT);
  return createNodeRuntime(await ensureModelFile(), threadCount);
}
