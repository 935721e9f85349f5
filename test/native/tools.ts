import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY } from "@/scripts/model/files";

export const TOOLS_DIRECTORY = path.join(PROJECT_DIRECTORY, ".cache/native-tools");

type ToolOptions = { cwd?: string; env?: Record<string, string>; input?: string };

/** Returns the command's standard output. Throws with all of its output if it fails. */
export function runTool(
  [command, ...commandArguments]: string[],
  { cwd = PROJECT_DIRECTORY, env, input }: ToolOptions = {},
): string {
  if (!existsSync(TOOLS_DIRECTORY)) {
    throw new Error(`${TOOLS_DIRECTORY} is missing. See "Checks" in docs/native-modules.md.`);
  }
  const searchPath = [
    path.join(PROJECT_DIRECTORY, "node_modules/.bin"),
    path.join(TOOLS_DIRECTORY, "bin"),
    process.env.PATH,
  ].join(path.delimiter);
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    cwd,
    input,
    encoding: "utf8",
    env: { ...process.env, ...env, PATH: searchPath },
  });
  if (error !== undefined) throw error;
  if (status !== 0) throw new Error(`${command} exited with status ${status}\n${stdout}${stderr}`);
  return stdout;
}

/** Returns the relative paths of the files that match `pathspecs` and that Git does not ignore. */
export function listProjectFiles(...pathspecs: string[]): string[] {
  const options = ["-z", "--cached", "--others", "--exclude-standard"];
  return runTool(["git", "ls-files", ...options, ...pathspecs])
    .split("\0")
    .filter((file) => file !== "" && existsSync(path.join(PROJECT_DIRECTORY, file)));
}
