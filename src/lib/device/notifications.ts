export type LocalNotification = { title: string; body: string; date: Date };

export interface Notifications {
  /** Shows the system's dialog if it may still be shown. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** `channelName` is what Android's notification settings call these notifications. */
  replaceSchedule(notifications: LocalNotification[], channelName: string): Promise<void>;
}
