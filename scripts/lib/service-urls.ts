import type { ServiceUrls } from "@/src/lib/app-config";

type Environment = Record<string, string | undefined>;

/** Reads the addresses that a production build needs. Throws for a missing or insecure one. */
export function readServiceUrls(environment: Environment): ServiceUrls {
  return {
    modelUrl: readHttpsUrl(environment, "MODEL_URL", "the model file"),
    collectorUrl: readHttpsUrl(environment, "COLLECTOR_URL", "the statistics collector"),
    sentryDsn: environment.SENTRY_DSN
      ? readHttpsUrl(environment, "SENTRY_DSN", "the Sentry project")
      : null,
  };
}

function readHttpsUrl(environment: Environment, variableName: string, purpose: string): string {
  const value = environment[variableName]?.trim() ?? "";
  if (!URL.canParse(value) || new URL(value).protocol !== "https:") {
    throw new Error(
      `A production build needs ${variableName}, the HTTPS address of ${purpose}, ` +
        `but it is ${value === "" ? "not set" : `"${value}"`}. See docs/release.md.`,
    );
  }
  return value.replace(/\/$/, "");
}
