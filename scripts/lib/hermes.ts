import { transform } from "@swc/core";
import { build } from "esbuild";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const VM_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: "linux64-bin/hermes",
  darwin: "osx-bin/hermes",
  win32: "win64-bin/hermes.exe",
};
const MAX_OUTPUT_BYTES = 256 * 2 ** 20;

/**
 * Calls one exported function of a TypeScript module on the Hermes VM, which has no JIT, as on a
 * phone. The function may be asynchronous. `input` and the result travel as JSON, except that a
 * typed array in `input` arrives as a plain array. The VM's only clock is `Date.now()`.
 */
export async function runOnHermes<Output>(
  modulePath: string,
  functionName: string,
  input: unknown,
): Promise<Output> {
  const directory = await mkdtemp(path.join(tmpdir(), "sorijjak-hermes-"));
  try {
    const scriptPath = path.join(directory, "script.js");
    const inputLiteral = JSON.stringify(JSON.stringify(input, replaceTypedArray));
    const code = await bundleModule(modulePath, functionName);
    await writeFile(scriptPath, `var hermesInput = JSON.parse(${inputLiteral});\n${code}`);
    const { stdout } = await promisify(execFile)(getVmPath(), ["-O", "-w", scriptPath], {
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    const result = JSON.parse(stdout) as { output: Output } | { error: string };
    if ("error" in result) throw new Error(`${functionName} failed on Hermes: ${result.error}`);
    return result.output;
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function bundleModule(modulePath: string, functionName: string): Promise<string> {
  const contents = `
    import { ${functionName} } from ${JSON.stringify(path.resolve(modulePath))};
    Promise.resolve(hermesInput).then(${functionName}).then(
      (output) => print(JSON.stringify({ output })),
      (error) => print(JSON.stringify({ error: String(error.stack ?? error) })),
    );`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    format: "iife",
    write: false,
  });
  // This VM is older than the app's, and has neither classes nor block scoping.
  const { code } = await transform(outputFiles[0].text, {
    isModule: false,
    jsc: { target: "es5" },
  });
  return code;
}

function getVmPath(): string {
  const vmPath = VM_PATHS[process.platform];
  if (vmPath === undefined) throw new Error(`hermes-engine-cli has no VM for ${process.platform}.`);
  return require.resolve(`hermes-engine-cli/${vmPath}`);
}

function replaceTypedArray(_key: string, value: unknown): unknown {
  return ArrayBuffer.isView(value) ? Array.from(value as Float32Array) : value;
}
