import { useNavigation } from '@react-navigation/native';
import { toOsloMonth } from '@veilogg/domain/format';
import type { Trip } from '@veilogg/domain/records';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

/** A trip that is saved in another month leaves the list that it was opened from, so the toast links to that month. */
export function useSavedTripToast(openedTrip: Trip): (savedTrip: Trip) => void {
  const { t } = useTranslation('trips');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  return (savedTrip) => {
    const month = toOsloMonth(savedTrip.startedAt);
    const action = {
      label: t('form.showMonth', { month: formatMonth(month) }),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Logbook', params: { month, filter: 'all' } }, { pop: true }),
    };
    showToast({
      message: t(savedTrip.state === 'draft' ? 'form.savedAsDraft' : 'form.saved'),
      action: month === toOsloMonth(openedTrip.startedAt) ? undefined : action,
    });
  };
}
