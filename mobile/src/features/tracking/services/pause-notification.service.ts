import { MINUTE_MS, SECOND_MS } from '@veilogg/domain/format';
import { MIN_PAUSE_MS, type Progress } from '@veilogg/domain/track';
import type { Account } from '../../../session/account.types';
import { loadTranslator } from './load-translator';

const NOTIFICATION_ID = 'auto-pause';
const MIN_LEAD_TIME_MS = 5 * SECOND_MS;

/** Rounds up to the minute, so that a moving car reschedules the notification once a minute. */
export function getPauseNotificationTimeMs({ lastMovedAtMs }: Progress): number {
  return Math.ceil((lastMovedAtMs + MIN_PAUSE_MS) / MINUTE_MS) * MINUTE_MS;
}

export function cancelPauseNotification({ services }: Account): Promise<void> {
  return services.notifications.cancelNotification(NOTIFICATION_ID);
}

/** The notification is scheduled ahead, because no timer runs while the app is in the background. */
export async function schedulePauseNotification(account: Account, progress: Progress): Promise<void> {
  const { clock, notifications } = account.services;
  const { autoPause } = await account.preferences.read();
  if (!autoPause) return cancelPauseNotification(account);

  const deliverAtMs = getPauseNotificationTimeMs(progress);
  if (deliverAtMs < clock.getNowMs() + MIN_LEAD_TIME_MS) return;
  const t = await loadTranslator(account);
  const texts = { title: t('notifications.pauseTitle'), body: t('notifications.pauseBody') };
  // The phone may refuse notifications, and the recording continues without them.
  await Promise.allSettled([notifications.scheduleNotification({ id: NOTIFICATION_ID, ...texts, deliverAtMs })]);
}
