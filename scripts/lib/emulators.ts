import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, realpathSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import firebaseConfig from "@/firebase.json";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const FIREBASE_CLI_PATH = path.join(ROOT_DIRECTORY, "node_modules/.bin/firebase");

/** The "demo-" prefix tells Firebase that no real project exists. */
export const EMULATED_PROJECT_ID = "demo-sorijjak";
const EMULATOR_ARGUMENTS = ["--project", EMULATED_PROJECT_ID, "--only", "functions,firestore"];

const { host, port } = firebaseConfig.emulators.functions;
export const EMULATED_COLLECTOR_URL = `http://${host}:${port}/${EMULATED_PROJECT_ID}/asia-northeast3/collectStatistics`;

/** Turns off the update checks, remote configuration and metadata server probe of the tools. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  FIREBASE_REALTIME_URL: "offline:",
  npm_config_offline: "true",
  npm_config_update_notifier: "false",
};

/** The default of 10 s is too short on a busy machine. */
const FUNCTION_LOAD_TIMEOUT_SECONDS = 120;

const CLOUD_SDK_JAR_PATH = "platform/cloud-firestore-emulator/cloud-firestore-emulator.jar";
const FIRESTORE_MAIN_CLASS = "com.google.cloud.datastore.emulator.firestore.CloudFirestore";

/** Runs `shellCommand` while the collector's emulators are up. Resolves to the exit code. */
export function runInEmulators(shellCommand: string): Promise<number> {
  return runFirebase(["emulators:exec", shellCommand]);
}

/** Serves the collector until the process is interrupted. Resolves to the exit code. */
export function startEmulators(): Promise<number> {
  return runFirebase(["emulators:start"]);
}

async function runFirebase(commandArguments: string[]): Promise<number> {
  const env = {
    FIRESTORE_EMULATOR_BINARY_PATH: wrapCloudSdkEmulator(),
    FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTION_LOAD_TIMEOUT_SECONDS),
    ...process.env,
    ...OFFLINE_ENVIRONMENT,
  };
  const options = { cwd: ROOT_DIRECTORY, stdio: "inherit", env } as const;
  execFileSync("npm", ["run", "--silent", "--workspace", "functions", "build"], options);

  const child = spawn(FIREBASE_CLI_PATH, [...commandArguments, ...EMULATOR_ARGUMENTS], options);
  process.once("SIGTERM", () => child.kill());
  const [exitCode] = (await once(child, "exit")) as [number | null];
  return exitCode ?? 1;
}

/**
 * firebase-tools downloads the Firestore emulator, which fails without internet access. The Cloud
 * SDK's copy, where installed, has no Main-Class, so this returns the path of a launcher for it.
 */
function wrapCloudSdkEmulator(): string | undefined {
  const jarPath = findCloudSdkJar();
  if (jarPath === undefined) return undefined;

  const outputDirectory = path.join(ROOT_DIRECTORY, ".cache/firestore-emulator");
  const manifestPath = path.join(outputDirectory, "manifest.txt");
  const launcherPath = path.join(outputDirectory, "launcher.jar");
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(manifestPath, `Class-Path: ${pathToFileURL(jarPath).href}\n`);
  execFileSync("jar", ["cfme", launcherPath, manifestPath, FIRESTORE_MAIN_CLASS]);
  return launcherPath;
}

function findCloudSdkJar(): string | undefined {
  return (process.env.PATH ?? "")
    .split(path.delimiter)
    .map((directory) => path.join(directory, "gcloud"))
    .filter((gcloudPath) => existsSync(gcloudPath))
    .map((gcloudPath) => path.resolve(realpathSync(gcloudPath), "../..", CLOUD_SDK_JAR_PATH))
    .find((jarPath) => existsSync(jarPath));
}
