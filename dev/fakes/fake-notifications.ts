import type {
  LocalNotification,
  NotificationsAdapter,
} from '../../mobile/src/platform/notifications/notifications.types';

export interface FakeNotifications extends NotificationsAdapter {
  wasPermissionRequested: boolean;
  listPending: () => LocalNotification[];
  /** Lists every notification whose time came before it was replaced or cancelled. */
  listDelivered: () => LocalNotification[];
}

export function createFakeNotifications(clock: { getNowMs: () => number }): FakeNotifications {
  const pendingById = new Map<string, LocalNotification>();
  const delivered: LocalNotification[] = [];

  function deliverDueNotifications(): void {
    for (const notification of pendingById.values()) {
      if (notification.deliverAtMs > clock.getNowMs()) continue;
      pendingById.delete(notification.id);
      delivered.push(notification);
    }
  }

  const notifications: FakeNotifications = {
    wasPermissionRequested: false,
    async requestPermission() {
      notifications.wasPermissionRequested = true;
      return true;
    },
    async scheduleNotification(notification) {
      if (notification.deliverAtMs <= clock.getNowMs()) {
        throw new Error(`deliverAtMs ${notification.deliverAtMs} is not in the future`);
      }
      deliverDueNotifications();
      pendingById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      deliverDueNotifications();
      pendingById.delete(id);
    },
    listPending() {
      deliverDueNotifications();
      return [...pendingById.values()];
    },
    listDelivered() {
      deliverDueNotifications();
      return [...delivered];
    },
  };
  return notifications;
}
