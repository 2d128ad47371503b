import type { TripFormValues } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section, TextField } from '../../../../components/ui';
import { VehicleField } from './VehicleField';

export function DetailsSection(): ReactElement {
  const { t } = useTranslation('trips');
  const { control } = useFormContext<TripFormValues>();
  return (
    <Section title={t('details.title')}>
      <Card>
        <TextField
          control={control}
          name="routeNote"
          label={t('fields.routeNote')}
          placeholder={t('details.notePlaceholder')}
          multiline
        />
        <VehicleField />
      </Card>
    </Section>
  );
}
