import { fromOsloDateTime } from '@veilogg/domain/format';
import type { Trip, Vehicle } from '@veilogg/domain/records';
import { findDefaultVehicle } from '@veilogg/domain/settings';
import { createManualTrip } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/ui';
import { useRecords } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { getNow } from '../../../platform/clock/get-now';
import { useServices } from '../../../providers/services-context';
import { NewTripForm } from '../components/form/NewTripForm';

export function ManualTripScreen({ route }: ScreenProps<'ManualTrip'>): ReactElement {
  const { t } = useTranslation('trips');
  const { clock } = useServices();

  function createTrip(id: string, vehicles: Vehicle[]): Trip {
    const date = route.params?.date;
    const now = date ? fromOsloDateTime({ date, time: '12:00' }) : getNow(clock);
    return createManualTrip({ id, vehicleId: findDefaultVehicle(vehicles)?.id ?? null, now });
  }

  return (
    <QueryScreen title={t('form.newTitle')} query={useRecords('vehicle')}>
      {(vehicles) => <NewTripForm createTrip={(id) => createTrip(id, vehicles)} />}
    </QueryScreen>
  );
}
