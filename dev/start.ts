import { fork, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { parseArgs } from "node:util";
import { lanNetwork } from "lan-network";
import { EMULATED_COLLECTOR_URL } from "@/scripts/lib/emulators";
import { HubUnreachableError } from "@/scripts/lib/model-file";
import type { DevelopmentConfig } from "./development-config";
import { startFileServer } from "./server/file-server";
import {
  preparePlaceholderModel,
  prepareRealModel,
  startModelServer,
  type ModelFile,
} from "./server/model-server";

const { values: options } = parseArgs({
  options: {
    platform: { type: "string" },
    port: { type: "string", default: "8081" },
    "fake-synth": { type: "boolean", default: false },
  },
});

async function startBrowserApp(): Promise<void> {
  const realModel = options["fake-synth"] ? null : await prepareRealModelIfReachable();
  const model = realModel ?? (await preparePlaceholderModel());
  const modelUrl = await startModelServer(model);
  const config = {
    modelUrl,
    collectorUrl: EMULATED_COLLECTOR_URL,
    modelManifest: model.manifest,
    fileServerUrl: await startFileServer(modelUrl),
    inferenceUrl: realModel ? await startInferenceServer(realModel) : undefined,
  };
  if (realModel === null) {
    console.log("Using the fake Synth: only the first pairs have audio, from bundled WAV files.");
  }
  console.log(`\nSorijjak: http://localhost:${options.port}`);
  console.log("On a phone: npm run android, or npm run ios. See docs/release.md.\n");
  runExpo(["start", "--localhost"], config);
}

async function startDeviceApp(platform: string): Promise<void> {
  const model = await prepareRealModel();
  const { address } = await lanNetwork();
  runExpo([`run:${platform}`, "--device"], {
    modelUrl: await startModelServer(model, address),
    collectorUrl: EMULATED_COLLECTOR_URL,
    modelManifest: model.manifest,
  });
}

async function prepareRealModelIfReachable(): Promise<ModelFile | null> {
  try {
    return await prepareRealModel();
  } catch (error) {
    if (!(error instanceof HubUnreachableError)) throw error;
    console.log(error.message);
    return null;
  }
}

async function startInferenceServer({ filePath }: ModelFile): Promise<string> {
  const server = fork(path.join(__dirname, "server/inference-server.ts"), [filePath]);
  const [url] = (await once(server, "message")) as [string];
  return url;
}

function runExpo(expoArguments: string[], config: DevelopmentConfig): void {
  const cliPath = require.resolve("expo/bin/cli");
  const expo = spawn(process.execPath, [cliPath, ...expoArguments, "--port", options.port], {
    cwd: __dirname,
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_DEVELOPMENT_CONFIG: JSON.stringify(config),
    },
  });
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("SIGTERM", () => expo.kill());
}

void (options.platform === undefined ? startBrowserApp() : startDeviceApp(options.platform));
