// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "@/locales/en.json";
import ko from "@/locales/ko.json";

export type Language = "ko" | "en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: "en",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only garble apostrophes.
  interpolation: { escapeValue: false },
});
