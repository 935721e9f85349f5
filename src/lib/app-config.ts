import type { ModelManifest } from "@/src/lib/voice/model-manifest";

/** Only a development build can lack the collector. */
export type ServiceUrls = {
  modelUrl: string;
  collectorUrl: string | null;
  sentryDsn: string | null;
};

export type AppConfig = ServiceUrls & { modelManifest: ModelManifest; appVersion: string };
