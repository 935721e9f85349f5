import { useStore } from "zustand";
import { useServices } from "@/src/lib/contexts/services-context";

/** Whether native audio can be generated, which all practice needs. */
export function useModelReady(): boolean {
  return useStore(useServices().modelDownload.store, (state) => state.isModelReady);
}
