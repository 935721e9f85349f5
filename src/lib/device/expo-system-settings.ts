import { openSettings } from "expo-linking";
import { logRejection } from "@/src/lib/logger";
import type { SystemSettings } from "./system-settings";

export function createExpoSystemSettings(): SystemSettings {
  return { openSettings: () => logRejection("Opening the system settings failed", openSettings()) };
}
