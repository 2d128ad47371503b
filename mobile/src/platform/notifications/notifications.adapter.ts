import * as Notifications from 'expo-notifications';
import type { NotificationsAdapter } from './notifications.types';

const CHANNEL_ID = 'reminders';

export const notificationsAdapter: NotificationsAdapter = {
  async requestPermission(channelName) {
    // Android 13 and later show the prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },
  async scheduleNotification({ id, title, body, deliverAtMs }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: deliverAtMs, channelId: CHANNEL_ID },
    });
  },
  async cancelNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};
