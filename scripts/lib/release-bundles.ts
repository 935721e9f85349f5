import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { sortBy, uniqBy } from "es-toolkit/array";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache/release-bundles");

export type BundleSources = Record<"android" | "ios", string[]>;

/** Exports the production bundles as Hermes bytecode, and lists the source files of each. */
export function exportReleaseBundles(): BundleSources {
  execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
    cwd: ROOT_DIRECTORY,
    stdio: "pipe",
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      MODEL_URL: "https://model.invalid/sorijjak.model",
      COLLECTOR_URL: "https://collector.invalid",
    },
  });
  return { android: listSources("android"), ios: listSources("ios") };
}

/** `directory` is relative to the project root. */
export function listBundledPackages(sources: BundleSources): { name: string; directory: string }[] {
  const packages = [...sources.android, ...sources.ios].flatMap((source) => {
    const match = /(node_modules\/(?:.*\/node_modules\/)?((?:@[^/]+\/)?[^/]+))/.exec(source);
    return match === null ? [] : [{ directory: match[1], name: match[2] }];
  });
  return sortBy(
    uniqBy(packages, ({ name }) => name),
    ["name"],
  );
}

function listSources(platform: keyof BundleSources): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"))!;
  const mapJson = readFileSync(path.join(directory, mapName), "utf8");
  return (JSON.parse(mapJson) as { sources: string[] }).sources;
}
