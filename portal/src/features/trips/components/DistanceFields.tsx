import { Button, Group, TextInput } from '@mantine/core';
import { formatPlainDecimal } from '@veilogg/domain/format';
import { findLastDrivenTrip } from '@veilogg/domain/trips';
import { getMeasuredKm, isDistanceOverridden } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/ui/Section';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import type { TripEditor } from '../hooks/use-trip-editor';
import { useTripHistory } from '../hooks/use-trip-history';

export function DistanceFields({ editor: { form, storedTrip, editedTrip } }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { formatKm } = useFormat();
  const history = useTripHistory(storedTrip);
  const { gpsDistanceKm, ferryKm } = storedTrip;
  const offeredKm =
    getMeasuredKm(storedTrip) ??
    findLastDrivenTrip(history?.trips ?? [], form.values.start, form.values.end)?.distanceKm;

  function describeSource(): string {
    if (gpsDistanceKm === null) return t('distance.manual');
    const distances = { gps: formatKm(gpsDistanceKm), ferry: formatKm(ferryKm) };
    return t(ferryKm > 0 ? 'distance.measuredWithFerry' : 'distance.measured', distances);
  }

  const offerButton = offeredKm !== undefined && offeredKm !== editedTrip.distanceKm && (
    <Button
      variant="light"
      size="xs"
      onClick={() => form.setFieldValue('distanceKm', formatPlainDecimal(offeredKm, 1, language))}
    >
      {t(gpsDistanceKm === null ? 'distance.useLastDriven' : 'distance.useMeasured', { distance: formatKm(offeredKm) })}
    </Button>
  );
  return (
    <Section title={t('distance.title')} description={describeSource()} action={offerButton}>
      <Group grow gap="sm" align="flex-start">
        <TextInput label={t('distance.claimed')} inputMode="decimal" {...form.getInputProps('distanceKm')} />
        <TextInput label={t('distance.trailer')} inputMode="decimal" {...form.getInputProps('trailerKm')} />
        <TextInput label={t('distance.forestRoad')} inputMode="decimal" {...form.getInputProps('forestRoadKm')} />
      </Group>
      {isDistanceOverridden(editedTrip) && (
        <TextInput
          label={t('distance.reason')}
          description={t('distance.reasonHint')}
          {...form.getInputProps('distanceOverrideReason')}
        />
      )}
    </Section>
  );
}
