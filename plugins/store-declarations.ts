import type { ExpoConfig } from "expo/config";

/** Expo's template and libraries request these, and the app uses none of them. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // Push messages, through expo-notifications. The reminder is a local notification.
  "com.google.android.c2dm.permission.RECEIVE",
  // The install referrer, through expo-notifications' expo-application.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badges, through expo-notifications' ShortcutBadger.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** React Native and the Expo modules call these APIs, and Apple does not read static pods' manifests. */
const API_REASONS = {
  DiskSpace: ["E174.1", "85F4.1"],
  FileTimestamp: ["C617.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

/** Collected only with consent. Apple counts the install id as a link to the user. */
const COLLECTED_DATA = [
  { type: "DeviceID", isLinked: true },
  { type: "ProductInteraction", isLinked: true },
  { type: "OtherDiagnosticData", isLinked: true },
  { type: "CrashData", isLinked: false },
];

export const IOS_PRIVACY_MANIFEST: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, isLinked }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAnalytics"],
  })),
};
