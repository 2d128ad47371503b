import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@veilogg/domain/records';
import {
  describeSignalProblems,
  findOverlappingTrips,
  formatRoute,
  formatTripTimes,
  type TripFormValues,
} from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/ui';
import { useLanguage } from '../../../../i18n/use-format';
import type { StackNavigation } from '../../../../navigation/navigation.types';
import { useFailedTripIds } from '../../../sync/hooks/use-failed-trip-ids';
import { useSurroundingTrips } from '../../hooks/use-surrounding-trips';

function SyncWarning({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { data: failedTripIds = [] } = useFailedTripIds();
  if (!failedTripIds.includes(trip.id)) return null;
  const action = { label: t('warnings.openSyncStatus'), onPress: () => navigation.navigate('SyncStatus') };
  return <Banner tone="error" message={t('warnings.syncFailed')} action={action} />;
}

function SignalWarning({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation('trips');
  const { setFocus } = useFormContext<TripFormValues>();
  const message = describeSignalProblems(trip, useLanguage());
  if (message === '') return null;
  const action = { label: t('warnings.correctDistance'), onPress: () => setFocus('distanceKm') };
  return <Banner tone={trip.signalWarnings.length > 0 ? 'warning' : 'neutral'} message={message} action={action} />;
}

function OverlapWarning({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const navigation = useNavigation<StackNavigation>();
  const { data: surroundingTrips = [] } = useSurroundingTrips(trip);
  const [otherTrip] = findOverlappingTrips(trip, surroundingTrips);
  if (!otherTrip) return null;
  return (
    <Banner
      tone="warning"
      title={t('warnings.overlapTitle')}
      message={t('warnings.overlap', {
        times: formatTripTimes(otherTrip, language),
        route: formatRoute(otherTrip, language),
      })}
      action={{
        label: t('warnings.openOtherTrip'),
        onPress: () => navigation.push('TripDetail', { tripId: otherTrip.id }),
      }}
    />
  );
}

export function TripWarnings({ storedTrip, editedTrip }: { storedTrip: Trip; editedTrip: Trip }): ReactElement {
  return (
    <>
      <SyncWarning trip={storedTrip} />
      <SignalWarning trip={storedTrip} />
      <OverlapWarning trip={editedTrip} />
    </>
  );
}
