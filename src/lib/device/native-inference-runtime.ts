import pLimit from "p-limit";
import { createModelRunner, type NamedTensor } from "@/modules/synth";
import { logError } from "@/src/lib/logger";
import type { AppLifecycle } from "./app-lifecycle";
import {
  InferenceError,
  throwIfCancelled,
  type GraphName,
  type InferenceRuntime,
  type TensorMap,
} from "./inference-runtime";

/** Outlasts the gaps between the clips of one day, so that they share one load of the model. */
export const IDLE_TIMEOUT_MS = 30_000;

type Dependencies = {
  /** A file URI. The file need not exist before the first run. */
  modelUri: string;
  appLifecycle: AppLifecycle;
};

/** Runs one graph at a time, and frees the model when idle or in the background. */
export function createNativeRuntime({ modelUri, appLifecycle }: Dependencies): InferenceRuntime {
  const modelPath = decodeURIComponent(modelUri.replace(/^file:\/\//, ""));
  const runner = createModelRunner();
  const runExclusively = pLimit(1);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = false;

  async function runGraph(
    graph: GraphName,
    inputs: TensorMap,
    signal?: AbortSignal,
  ): Promise<TensorMap> {
    throwIfCancelled(signal);
    clearTimeout(idleTimer);
    const cancelRun = (): void => runner.cancelRun();
    signal?.addEventListener("abort", cancelRun);
    try {
      const { outputs, error } = await runner.runGraph(modelPath, graph, convertInputs(inputs));
      throwIfCancelled(signal);
      if (error !== undefined) throw new InferenceError(error.code, error.message);
      return convertOutputs(outputs);
    } finally {
      signal?.removeEventListener("abort", cancelRun);
      // Timers do not fire in the background.
      if (isInBackground) requestRelease();
      else idleTimer = setTimeout(requestRelease, IDLE_TIMEOUT_MS);
    }
  }

  function releaseSessions(): Promise<void> {
    return runExclusively(() => {
      clearTimeout(idleTimer);
      return runner.releaseSessions();
    });
  }

  function requestRelease(): void {
    releaseSessions().catch((error: unknown) => logError("Releasing the model failed", error));
  }

  appLifecycle.subscribe((state) => {
    isInBackground = state === "background";
    if (isInBackground) requestRelease();
  });

  return {
    runGraph: (graph, inputs, signal) => runExclusively(runGraph, graph, inputs, signal),
    releaseSessions,
  };
}

function convertInputs(inputs: TensorMap): NamedTensor[] {
  // `data` can be a view of part of a larger buffer, and native code receives whole buffers.
  return Object.entries(inputs).map(([name, { data, shape }]) => ({
    name,
    shape,
    buffer: data.slice().buffer,
  }));
}

function convertOutputs(outputs: NamedTensor[]): TensorMap {
  return Object.fromEntries(
    outputs.map(({ name, shape, buffer }) => [name, { data: new Float32Array(buffer), shape }]),
  );
}
