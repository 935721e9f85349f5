import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import pLimit from "p-limit";
import type { LocalNotification, Notifications } from "./notifications";

const CHANNEL_ID = "daily-reminder";

export function createExpoNotifications(): Notifications {
  // Two interleaved replacements would leave both schedules in place.
  const runExclusively = pLimit(1);
  return {
    async requestPermission() {
      const response = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return response.granted;
    },
    replaceSchedule: (notifications, channelName) =>
      runExclusively(() => replaceSchedule(notifications, channelName)),
  };
}

async function replaceSchedule(
  notifications: LocalNotification[],
  channelName: string,
): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (process.env.EXPO_OS === "android") {
    const importance = AndroidImportance.DEFAULT;
    await setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
  }
  for (const { title, body, date } of notifications) {
    await scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}
