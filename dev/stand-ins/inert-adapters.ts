import type { DeviceServices } from "@/src/lib/services";

/** The phone capabilities that have no counterpart in a browser. */
export const INERT_ADAPTERS = {
  crashReporter: { setEnabled: () => {}, reportError: () => {} },
  keepAwake: { setEnabled: async () => {} },
  network: { getConnectionType: async () => "wifi", subscribe: () => () => {} },
  notifications: { requestPermission: async () => false, replaceSchedule: async () => {} },
  screenReader: { announceMessage: async () => {} },
  systemSettings: { openSettings: () => alert("On a phone, this opens the system settings.") },
} satisfies Partial<DeviceServices>;
