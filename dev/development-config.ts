import type { ModelManifest } from "@/src/lib/voice/model-manifest";

/** The addresses of the servers that dev/start.ts runs. */
export type DevelopmentConfig = {
  modelUrl: string;
  collectorUrl: string;
  modelManifest: ModelManifest;
  /** For the browser entry only. */
  fileServerUrl?: string;
  /** For the browser entry only, and absent with the fake Synth. */
  inferenceUrl?: string;
};

export function readDevelopmentConfig(): DevelopmentConfig {
  const json = process.env.EXPO_PUBLIC_DEVELOPMENT_CONFIG;
  if (json === undefined) throw new Error("Start the app with npm run dev, android or ios");
  return JSON.parse(json) as DevelopmentConfig;
}
