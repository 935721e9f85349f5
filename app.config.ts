// Lets Expo load the config plugins, which are TypeScript.
import "tsx/cjs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import packageJson from "./package.json";
import { readServiceUrls } from "./scripts/lib/service-urls";

const ICON_BACKGROUND_COLOR = "#8420e6";

/** Absolute, because the development app in dev/ uses this config from another project root. */
function resolvePath(relativePath: string): string {
  return path.join(__dirname, relativePath);
}

export function createAppConfig(isDevelopment: boolean): ExpoConfig {
  const applicationId = isDevelopment ? "app.sorijjak.dev" : "app.sorijjak";
  return {
    name: isDevelopment ? "Sorijjak Dev" : "Sorijjak",
    slug: "sorijjak",
    scheme: isDevelopment ? "sorijjak-dev" : "sorijjak",
    version: packageJson.version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    ios: { bundleIdentifier: applicationId },
    android: { package: applicationId },
    plugins: [
      ["expo-router", { sitemap: false }],
      ["expo-audio", { enableBackgroundPlayback: false }],
      "expo-localization",
      "expo-sqlite",
      ["expo-speech-recognition", { androidSpeechServicePackages: ["com.google.android.tts"] }],
      "@react-native-vector-icons/material-design-icons",
      resolvePath("plugins/with-backup-rules.ts"),
    ],
    // A string, because Expo does not keep null values in `extra`.
    extra: isDevelopment ? {} : { serviceUrls: JSON.stringify(readServiceUrls(process.env)) },
  };
}

export default (): ExpoConfig => createAppConfig(process.env.APP_VARIANT === "development");
