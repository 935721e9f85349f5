import { useTranslation } from "react-i18next";
import type { Language } from "@/src/lib/i18n";

/** The language that the app is shown in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === "ko" ? "ko" : "en";
}
