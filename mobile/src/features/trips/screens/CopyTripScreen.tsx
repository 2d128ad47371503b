import { createRepeatedTrip, createReturnTrip } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/ui';
import { useRecord } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { getNow } from '../../../platform/clock/get-now';
import { useServices } from '../../../providers/services-context';
import { NewTripForm } from '../components/form/NewTripForm';

export function CopyTripScreen({ route }: ScreenProps<'CopyTrip'>): ReactElement {
  const { t } = useTranslation('trips');
  const { clock } = useServices();
  const createCopy = route.params.mode === 'repeat' ? createRepeatedTrip : createReturnTrip;
  return (
    <QueryScreen title={t('form.newTitle')} query={useRecord('trip', route.params.tripId)}>
      {(source) => <NewTripForm createTrip={(id) => createCopy(source, { id, now: getNow(clock) })} />}
    </QueryScreen>
  );
}
