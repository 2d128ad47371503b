import { formatPlainDecimal, toOsloDate } from '@veilogg/domain/format';
import type { Trip } from '@veilogg/domain/records';
import type { TripFormValues } from '@veilogg/domain/trips';
import { getMeasuredKm, isDistanceOverridden } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppTextInput,
  Card,
  Chip,
  Column,
  FigureRow,
  Row,
  Section,
  TextField,
  useField,
} from '../../../../components/ui';
import { useFormat } from '../../../../i18n/use-format';
import { useLastDrivenTrip } from '../../hooks/use-last-driven-trip';
import { SupplementFields } from './SupplementFields';

function LastDrivenChip({
  trip,
  onSelect,
}: {
  trip: Trip;
  onSelect: (distanceKm: number) => void;
}): ReactElement | null {
  const { t } = useTranslation('trips');
  const { formatKm, formatDayAndMonth } = useFormat();
  const lastTrip = useLastDrivenTrip(trip);
  if (!lastTrip || lastTrip.distanceKm === trip.distanceKm) return null;
  const label = t('distance.lastDriven', {
    distance: formatKm(lastTrip.distanceKm),
    date: formatDayAndMonth(toOsloDate(lastTrip.startedAt)),
  });
  return (
    <Row>
      <Chip icon="time-outline" label={label} onPress={() => onSelect(lastTrip.distanceKm)} />
    </Row>
  );
}

export function DistanceSection({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const { language, formatKm } = useFormat();
  const { control } = useFormContext<TripFormValues>();
  const distanceField = useField({ control, name: 'distanceKm' });
  const measuredKm = getMeasuredKm(trip);

  function setDistance(distanceKm: number): void {
    distanceField.onChange(formatPlainDecimal(distanceKm, 1, language));
  }

  return (
    <Section title={t('distance.title')}>
      <Card>
        {trip.gpsDistanceKm !== null && (
          <Column gap="xs">
            <FigureRow label={t('distance.gps')} value={formatKm(trip.gpsDistanceKm)} />
            {trip.estimatedKm > 0 && <FigureRow label={t('distance.estimated')} value={formatKm(trip.estimatedKm)} />}
            {trip.ferryKm > 0 && <FigureRow label={t('distance.ferry')} value={`−${formatKm(trip.ferryKm)}`} />}
          </Column>
        )}
        <AppTextInput
          {...distanceField}
          label={t('fields.distanceKm')}
          placeholder={formatPlainDecimal(measuredKm ?? 0, 1, language)}
          inputMode="decimal"
          suffix="km"
        />
        {measuredKm === null && <LastDrivenChip trip={trip} onSelect={setDistance} />}
        {measuredKm !== null && isDistanceOverridden(trip) && (
          <>
            <TextField
              control={control}
              name="distanceOverrideReason"
              label={t('fields.distanceOverrideReason')}
              hint={t('distance.reasonHint')}
            />
            <Row>
              <Chip
                icon="refresh"
                label={t('distance.restore', { distance: formatKm(measuredKm) })}
                onPress={() => setDistance(measuredKm)}
              />
            </Row>
          </>
        )}
        <SupplementFields trip={trip} />
      </Card>
    </Section>
  );
}
