import { getMonthName } from '@veilogg/domain/format';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-format';
import { usePreference } from '../../../preferences/use-preference';
import { useServices } from '../../../providers/services-context';
import { getNextReminder } from '../services/monthly-reminder';
import { useNowMs } from './use-now';
import { useUnclaimedTripCount } from './use-unclaimed-trip-count';

export const MONTHLY_REMINDER_ID = 'monthly-reminder';

/** Keeps a notification scheduled for early in the next month, for as long as its month has unclaimed work trips. */
export function useMonthlyReminder(): void {
  const { t } = useTranslation('tracking');
  const { notifications } = useServices();
  const [isEnabled] = usePreference('monthlyReminder');
  const { month, deliverAtMs } = getNextReminder(useNowMs());
  const { data: tripCount } = useUnclaimedTripCount(month);
  const title = t('notifications.monthlyTitle', { month: getMonthName(month, useLanguage()) });

  useEffect(() => {
    if (tripCount === undefined) return;
    if (isEnabled && tripCount > 0) {
      const body = t('shortcuts.unsentTrips', { count: tripCount });
      void notifications.scheduleNotification({ id: MONTHLY_REMINDER_ID, title, body, deliverAtMs });
    } else {
      void notifications.cancelNotification(MONTHLY_REMINDER_ID);
    }
  }, [notifications, isEnabled, tripCount, title, deliverAtMs, t]);
}
