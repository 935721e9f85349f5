import type { TFunction } from "i18next";
import { Platform } from "react-native";

/** Names the company that receives the audio in server recognition. */
export function getProviderName(t: TFunction): string {
  return Platform.OS === "ios"
    ? t("recognition.server.iosProvider")
    : t("recognition.server.androidProvider");
}
