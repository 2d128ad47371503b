import type { Account } from '../../../session/account.types';
import { loadTranslator } from './load-translator';
import { canRecord } from './location-access';
import { cancelPauseNotification } from './pause-notification.service';
import { getRecorderState, NO_FAULTS } from './recorder-state';

/** Directs the phone's fixes to `account`. A failure becomes a fault that Home shows. */
export async function startLocationUpdates(account: Account): Promise<void> {
  const { userId, email, preferences, services } = account;
  const { faults } = getRecorderState(account);
  const { accuracyMode } = await preferences.read();
  const t = await loadTranslator(account);
  const notice = { title: t('notifications.recordingTitle'), body: t('notifications.recordingBody') };
  try {
    await preferences.update({ recordingOwner: { userId, email } });
    // With location switched off, Android would accept the call and deliver nothing.
    const hasAccess = canRecord(await services.location.getAccess());
    if (hasAccess) await services.location.startUpdates({ accuracyMode, notice });
    faults.setState({ haveUpdatesFailed: !hasAccess });
  } catch {
    faults.setState({ haveUpdatesFailed: true });
  }
}

/** Never rejects: the next batch or return to the foreground repeats a step that failed. */
export async function stopLocationUpdates(account: Account): Promise<void> {
  getRecorderState(account).faults.setState(NO_FAULTS);
  await Promise.allSettled([
    account.services.location.stopUpdates(),
    account.preferences.update({ recordingOwner: null }),
    cancelPauseNotification(account),
  ]);
}
