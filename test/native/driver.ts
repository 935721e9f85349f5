import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import type { ModelRunner, RunResult } from "@/modules/synth";
import { PROJECT_DIRECTORY } from "@/scripts/model/files";
import { runTool, TOOLS_DIRECTORY } from "./tools";

const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, ".cache/native-driver");

type SerializedTensor = { name: string; shape: number[]; bytes: number[] };
type SerializedResult = Pick<RunResult, "error"> & { outputs: SerializedTensor[] };

/** The real C++ ModelRunner in a child process. */
export type Driver = Pick<ModelRunner, "runGraph" | "cancelRun" | "releaseSessions"> & {
  getResidentMegabytes(): number;
  /** Resolves to the exit status, which is null after a crash. */
  stopProcess(): Promise<number | null>;
};

export function buildDriver(): void {
  const sourceDirectory = path.join(__dirname, "driver");
  runTool([
    "cmake",
    "-S",
    sourceDirectory,
    "-B",
    BUILD_DIRECTORY,
    `-DCMAKE_PREFIX_PATH=${TOOLS_DIRECTORY}`,
  ]);
  runTool(["cmake", "--build", BUILD_DIRECTORY, "--parallel", String(availableParallelism())]);
}

export function startDriver(): Driver {
  const child = spawn(path.join(BUILD_DIRECTORY, "driver"), {
    stdio: ["pipe", "pipe", "inherit"],
    // By default, glibc keeps freed blocks of up to 32 MB resident, which would hide a leak.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: "65536" },
  });
  const exited = once(child, "exit");
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();

  function sendCall(call: object): void {
    child.stdin.write(`${JSON.stringify(call)}\n`);
  }

  async function readResult(): Promise<unknown> {
    const line = await lines.next();
    if (line.done) throw new Error("The driver exited before it answered");
    return JSON.parse(line.value);
  }

  return {
    async runGraph(modelPath, graph, tensors) {
      const inputs = tensors.map(({ name, shape, buffer }) => ({
        name,
        shape,
        bytes: Array.from(new Uint8Array(buffer)),
      }));
      sendCall({ method: "runGraph", modelPath, graph, inputs });
      const { outputs, error } = (await readResult()) as SerializedResult;
      return {
        outputs: outputs.map(({ name, shape, bytes }) => ({
          name,
          shape,
          buffer: Uint8Array.from(bytes).buffer,
        })),
        error,
      };
    },
    cancelRun: () => sendCall({ method: "cancelRun" }),
    async releaseSessions() {
      sendCall({ method: "releaseSessions" });
      await readResult();
    },
    getResidentMegabytes() {
      const status = readFileSync(`/proc/${child.pid}/status`, "utf8");
      return Number(/VmRSS:\s*(\d+) kB/.exec(status)?.[1]) / 1024;
    },
    async stopProcess() {
      child.stdin.end();
      await exited;
      return child.exitCode;
    },
  };
}
