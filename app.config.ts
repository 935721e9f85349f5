// Lets Expo load the config plugins, which are TypeScript.
import "tsx/cjs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import en from "./locales/en.json";
import ko from "./locales/ko.json";
import packageJson from "./package.json";
import { BLOCKED_ANDROID_PERMISSIONS, IOS_PRIVACY_MANIFEST } from "./plugins/store-declarations";
import { readServiceUrls } from "./scripts/lib/service-urls";
import { DARK_THEME, LIGHT_THEME } from "./src/lib/theme";

/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

const PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  ["expo-router", { sitemap: false }],
  ["expo-audio", { enableBackgroundPlayback: false, microphonePermission: en.system.microphone }],
  [
    "expo-speech-recognition",
    {
      androidSpeechServicePackages: ["com.google.android.tts"],
      microphonePermission: en.system.microphone,
      speechRecognitionPermission: en.system.speechRecognition,
    },
  ],
  [
    "expo-notifications",
    {
      enableRemoteNotifications: false,
      icon: resolvePath("assets/notification-icon.png"),
      color: LIGHT_THEME.colors.accent,
    },
  ],
  [
    "expo-splash-screen",
    {
      image: resolvePath("assets/splash-icon.png"),
      imageWidth: 180,
      backgroundColor: LIGHT_THEME.colors.page,
      dark: { backgroundColor: DARK_THEME.colors.page },
    },
  ],
  ["expo-localization", { supportedLocales: ["en", "ko"] }],
  "expo-sqlite",
  "@react-native-vector-icons/material-design-icons",
  resolvePath("plugins/with-backup-rules.ts"),
];

export function createAppConfig(isDevelopment: boolean): ExpoConfig {
  const applicationId = isDevelopment ? "app.sorijjak.dev" : "app.sorijjak";
  const nameSuffix = isDevelopment ? " Dev" : "";
  return {
    name: en.common.appName + nameSuffix,
    slug: "sorijjak",
    scheme: isDevelopment ? "sorijjak-dev" : "sorijjak",
    version: packageJson.version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: resolvePath("assets/icon.png"),
    locales: { en: createNativeStrings(en, nameSuffix), ko: createNativeStrings(ko, nameSuffix) },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      privacyManifests: IOS_PRIVACY_MANIFEST,
    },
    android: {
      package: applicationId,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: resolvePath("assets/adaptive-icon.png"),
        monochromeImage: resolvePath("assets/monochrome-icon.png"),
        backgroundColor: LIGHT_THEME.colors.accentSoft,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    // Both variants would otherwise claim the URL scheme that launches the development build.
    plugins: [...PLUGINS, ["expo-dev-client", { addGeneratedScheme: isDevelopment }]],
    // A string, because Expo does not keep null values in `extra`.
    extra: isDevelopment ? {} : { serviceUrls: JSON.stringify(readServiceUrls(process.env)) },
  };
}

function createNativeStrings({ common, system }: typeof en, nameSuffix: string): object {
  const name = common.appName + nameSuffix;
  return {
    ios: {
      CFBundleDisplayName: name,
      NSMicrophoneUsageDescription: system.microphone,
      NSSpeechRecognitionUsageDescription: system.speechRecognition,
    },
    android: { app_name: name },
  };
}

/** Absolute, because the development app in dev/ uses this config from another project root. */
function resolvePath(relativePath: string): string {
  return path.join(__dirname, relativePath);
}

export default (): ExpoConfig => createAppConfig(process.env.APP_VARIANT === "development");
