import { NO_RECOGNISER_SUPPORT, type Recogniser } from "@/src/lib/device/recogniser";

/** A browser cannot transcribe a file, so every attempt stays unchecked. */
export function createUnavailableRecogniser(): Recogniser {
  const rejectCall = (): Promise<never> =>
    Promise.reject(new Error("A browser has no speech recogniser for files"));
  return {
    getSupport: async () => NO_RECOGNISER_SUPPORT,
    requestPermission: rejectCall,
    downloadOfflineModel: rejectCall,
    transcribe: rejectCall,
  };
}
