// A child process of dev/start.ts, because onnxruntime-node blocks the event loop during a run.
import { availableParallelism } from "node:os";
import { createNodeRuntime } from "@/scripts/lib/node-runtime";
import { startRpcServer } from "./rpc-server";

const MAX_THREAD_COUNT = 4;

const runtime = createNodeRuntime(
  process.argv[2],
  Math.min(MAX_THREAD_COUNT, availableParallelism()),
);

process.on("disconnect", () => process.exit());

void startRpcServer({
  handleCall: (method, [graph, inputs], signal) =>
    method === "runGraph" ? runtime.runGraph(graph, inputs, signal) : runtime.releaseSessions(),
}).then((url) => process.send!(url));
