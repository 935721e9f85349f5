import type { Sound } from "@/src/lib/content/types";
import { useLanguage } from "./use-language";

/** The sound's articulation tip in the app's language. */
export function useSoundTip(sound: Sound): string {
  return useLanguage() === "ko" ? sound.tipKo : sound.tip;
}
