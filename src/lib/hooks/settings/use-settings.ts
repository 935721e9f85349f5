import { useStore } from "zustand";
import { useServices } from "@/src/lib/contexts/services-context";
import type { Settings } from "@/src/lib/data/settings";

export function useSettings(): Settings {
  return useStore(useServices().storage.settings.store);
}
