import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import synthPackage from "@/modules/synth/package.json";
import rootPackage from "@/package.json";
import { PROJECT_DIRECTORY } from "@/scripts/model/files";
import { listProjectFiles, runTool, TOOLS_DIRECTORY } from "./tools";

const SYNTH_DIRECTORY = path.join(PROJECT_DIRECTORY, "modules/synth");

function listSources(...patterns: string[]) {
  const sources = listProjectFiles(...patterns, ":!modules/synth/nitrogen");
  expect(sources).not.toHaveLength(0);
  return sources;
}

test("the committed bindings are those that nitrogen generates", () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "sorijjak-nitrogen-"));
  try {
    runTool(["cp", "-R", "nitro.json", "src", outputDirectory], { cwd: SYNTH_DIRECTORY });
    runTool(["ln", "-s", path.join(PROJECT_DIRECTORY, "node_modules"), outputDirectory]);
    runTool(["nitrogen", "src"], { cwd: outputDirectory });
    const directories = [SYNTH_DIRECTORY, outputDirectory].map((root) => `${root}/nitrogen`);
    expect(runTool(["diff", "--recursive", ...directories])).toBe("");
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});

test("phones and Node pin one ONNX Runtime, older than the telemetry of 1.29", () => {
  expect(synthPackage.onnxRuntimeVersion).toBe(rootPackage.devDependencies["onnxruntime-node"]);
  expect(synthPackage.onnxRuntimeVersion).toMatch(/^1\.2[78]\.\d+$/);
});

test("the Android library builds every C++ source, aligned to 16 KB", () => {
  const cmakeLists = readFileSync(path.join(SYNTH_DIRECTORY, "android/CMakeLists.txt"), "utf8");
  for (const source of listSources("modules/synth/*.cpp")) {
    expect(cmakeLists).toContain(path.relative("modules/synth/android", source));
  }
  expect(readFileSync(path.join(SYNTH_DIRECTORY, "android/build.gradle"), "utf8")).toContain(
    "-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON",
  );
});

test("the C++ is formatted", () => {
  const sources = listSources("*.cpp", "*.hpp");
  expect(runTool(["clang-format", "--dry-run", "--Werror", ...sources])).toBe("");
});

test("the Kotlin passes ktlint", () => {
  const ktlint = ["micromamba", "run", "--prefix", TOOLS_DIRECTORY, "ktlint", "--log-level=error"];
  expect(runTool([...ktlint, ...listSources("*.kt")])).toBe("");
});

test.each([
  ["*.swift", "swift"],
  ["*.podspec", "ruby"],
])("%s files have no syntax error", (pattern, language) => {
  for (const source of listSources(pattern)) {
    const rule = JSON.stringify({ id: source, language, rule: { kind: "ERROR" } });
    const input = readFileSync(path.join(PROJECT_DIRECTORY, source), "utf8");
    expect(runTool(["ast-grep", "scan", "--stdin", "--inline-rules", rule], { input })).toBe("");
  }
});
