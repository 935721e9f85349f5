import { spawn } from "node:child_process";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import getPort from "get-port";
import { chromium, type Browser } from "playwright-core";
import which from "which";

/** Covers building the model and the first bundle on two cores. */
export const STARTUP_TIMEOUT_MS = 900_000;
const POLL_INTERVAL_MS = 500;

export type DevelopmentApp = { url: string; stopServer: () => void };

/** Runs `npm run dev` on a free port. */
export async function startDevelopmentApp(): Promise<DevelopmentApp> {
  const port = await getPort({ host: "127.0.0.1" });
  const url = `http://localhost:${port}`;
  const server = spawn("npm", ["run", "dev", "--", "--port", String(port)], {
    cwd: path.join(__dirname, "../.."),
    env: {
      ...process.env,
      NODE_ENV: "development",
      BROWSER: "none",
      CI: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    stdio: ["ignore", "ignore", "inherit"],
    // Its own process group, so that one signal also stops Metro and the inference server.
    detached: true,
  });
  while (!(await fetch(`${url}/status`).catch(() => null))?.ok) {
    if (server.exitCode !== null)
      throw new Error(`npm run dev exited with code ${server.exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stopServer: () => void process.kill(-server.pid!) };
}

/** Each recording hears the WAV file at `microphonePath` from its start. */
export async function launchChromium(microphonePath?: string): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which("chromium")),
    args: [
      "--autoplay-policy=no-user-gesture-required",
      "--use-fake-ui-for-media-stream",
      "--use-fake-device-for-media-stream",
      ...(microphonePath ? [`--use-file-for-fake-audio-capture=${microphonePath}%noloop`] : []),
    ],
  });
}
