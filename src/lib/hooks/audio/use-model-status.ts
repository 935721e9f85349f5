import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/src/lib/contexts/services-context";
import { BYTES_PER_MEGABYTE } from "@/src/lib/data/audio/eviction";
import type { ModelDownloadState } from "@/src/lib/voice/download/download-state";
import { REQUIRED_FREE_BYTES } from "@/src/lib/voice/download/transfer-model";

type ModelStatus = ModelDownloadState & {
  title: string;
  message: string;
  /** From 0 to 1, or null when no download has begun. */
  progress: number | null;
  /** In whole megabytes, named as the translations interpolate them. */
  sizes: Record<"sizeMB" | "receivedMB" | "remainingMB" | "requiredMB", number>;
};

/** The download's state, with the text and figures that describe it. */
export function useModelStatus(): ModelStatus {
  const { t } = useTranslation();
  const { device, modelDownload } = useServices();
  const state = useStore(modelDownload.store);
  const { status, failure, receivedBytes } = state;
  const { sizeBytes } = device.config.modelManifest;
  const sizes = {
    sizeMB: Math.round(sizeBytes / BYTES_PER_MEGABYTE),
    receivedMB: Math.round(receivedBytes / BYTES_PER_MEGABYTE),
    remainingMB: Math.round((sizeBytes - receivedBytes) / BYTES_PER_MEGABYTE),
    requiredMB: Math.ceil((REQUIRED_FREE_BYTES - receivedBytes) / BYTES_PER_MEGABYTE),
  };
  const stage = getStage(state);
  return {
    ...state,
    sizes,
    progress: status === "downloading" || receivedBytes > 0 ? receivedBytes / sizeBytes : null,
    title: t(`model.stages.${stage}.title`),
    message:
      stage === "failed"
        ? t(`model.failures.${failure!}`, sizes)
        : t(`model.stages.${stage}.message`),
  };
}

function getStage(state: ModelDownloadState): ModelDownloadState["status"] | "cellular" | "update" {
  if (state.needsCellularConsent) return "cellular";
  return state.status === "absent" && state.isUpdate ? "update" : state.status;
}
