import type { Contrast, Sound } from "@/src/lib/content/types";
import { useLanguage } from "./use-language";

/** The sound's articulation tip in the app's language. */
export function useSoundTip(sound: Sound): string {
  return useLanguage() === "ko" ? sound.tipKo : sound.tip;
}

/** Returns a function that names a contrast in the app's language. */
export function useContrastFormat(): (contrast: Contrast) => string {
  const language = useLanguage();
  return (contrast) => (language === "ko" ? contrast.labelKo : contrast.label);
}
