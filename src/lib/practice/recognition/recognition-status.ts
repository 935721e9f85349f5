import type { Settings } from "@/src/lib/data/settings";
import type { RecogniserSupport } from "@/src/lib/device/recogniser";

export type RecognitionStatus =
  | "off"
  | "denied"
  | "unsupported"
  | "needs_permission"
  | "needs_server_consent"
  | "server"
  | "on_device";

export function getRecognitionStatus(
  support: RecogniserSupport,
  settings: Settings,
): RecognitionStatus {
  if (!settings.isRecognitionEnabled) return "off";
  if (support.permission === "denied") return "denied";
  if (!support.isSupported) return "unsupported";
  if (support.permission === "undetermined") return "needs_permission";
  if (support.offlineModel === "installed") return "on_device";
  return settings.serverRecognitionConsent === "granted" ? "server" : "needs_server_consent";
}
