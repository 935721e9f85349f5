import type { LocalNotification, Notifications } from "@/src/lib/device/notifications";

interface FakeNotifications extends Notifications {
  isPermissionGranted: boolean;
  schedule: LocalNotification[];
}

export function createFakeNotifications(): FakeNotifications {
  const notifications: FakeNotifications = {
    isPermissionGranted: true,
    schedule: [],
    requestPermission: async () => notifications.isPermissionGranted,
    async replaceSchedule(schedule) {
      notifications.schedule = schedule;
    },
  };
  return notifications;
}
