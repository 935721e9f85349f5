import type { InferenceRuntime } from "@/src/lib/device/inference-runtime";
import { callServer } from "./rpc-client";

/** Runs the graphs on onnxruntime-node, in dev/server/inference-server.ts. */
export function createRemoteRuntime(serverUrl: string): InferenceRuntime {
  return {
    runGraph: (graph, inputs, signal) =>
      callServer(`${serverUrl}/runGraph`, [graph, inputs], signal),
    releaseSessions: () => callServer(`${serverUrl}/releaseSessions`, []),
  };
}
