import * as Notifications from 'expo-notifications';
import { notificationsAdapter } from './notifications.adapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

test('requestPermission creates the channel before it prompts', async () => {
  await notificationsAdapter.requestPermission('Reminders');

  const [channelCallIndex = NaN] = jest.mocked(Notifications.setNotificationChannelAsync).mock.invocationCallOrder;
  expect(jest.mocked(Notifications.requestPermissionsAsync).mock.invocationCallOrder).toEqual([channelCallIndex + 1]);
});

test('scheduleNotification passes the identifier and a date trigger on the channel', async () => {
  await notificationsAdapter.scheduleNotification({ id: 'pause', title: 'Title', body: 'Body', deliverAtMs: 5000 });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'pause',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  });
});

test('cancelNotification removes both a pending and a shown notification', async () => {
  await notificationsAdapter.cancelNotification('pause');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('pause');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('pause');
});
