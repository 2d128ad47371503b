export interface LocalNotification {
  /** Scheduling an `id` again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  /** Must be some seconds ahead: iOS refuses a time that has passed. */
  deliverAtMs: number;
}

export interface NotificationsAdapter {
  /** `channelName` is shown in Android's settings. Resolves to whether notifications are allowed. */
  requestPermission: (channelName: string) => Promise<boolean>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes the notification, whether it is pending or already shown. */
  cancelNotification: (id: string) => Promise<void>;
}
