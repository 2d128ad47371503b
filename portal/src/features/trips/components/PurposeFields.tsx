import { Button, Group, Stack, TextInput } from '@mantine/core';
import { getPurposeForFavourite, listRecentPurposes } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/hooks/use-account';
import { FavouriteSelect } from '../../favourites/components/FavouriteSelect';
import { VehicleSelect } from '../../settings/components/VehicleSelect';
import type { TripEditor } from '../hooks/use-trip-editor';
import { useTripHistory } from '../hooks/use-trip-history';
import { TripTypeControl } from './TripTypeControl';

export function PurposeFields({ editor: { form, storedTrip } }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation('trips');
  const { favourites } = useAccount();
  const history = useTripHistory(storedTrip);
  const needsPurpose = form.values.type === 'work' && storedTrip.purpose === '';
  const recentPurposes = needsPurpose ? listRecentPurposes(history?.trips ?? []) : [];

  function selectFavourite(favouriteId: string | null): void {
    form.setValues({ favouriteId, purpose: getPurposeForFavourite(form.values, favouriteId, favourites) });
  }

  return (
    <Stack gap="sm">
      <TripTypeControl value={form.values.type} onChange={(type) => form.setValues({ type })} />
      <TextInput label={t('fields.purpose')} autoComplete="off" {...form.getInputProps('purpose')} />
      {recentPurposes.length > 0 && (
        <Group gap={6} role="group" aria-label={t('fields.recentPurposes')}>
          {recentPurposes.map((purpose) => (
            <Button
              key={purpose}
              variant="light"
              size="compact-sm"
              fz="xs"
              radius="xl"
              maw="100%"
              onClick={() => form.setFieldValue('purpose', purpose)}
            >
              {purpose}
            </Button>
          ))}
        </Group>
      )}
      <Group grow gap="sm">
        <FavouriteSelect value={form.values.favouriteId} onChange={selectFavourite} />
        <VehicleSelect allowDeselect={false} {...form.getInputProps('vehicleId')} />
      </Group>
    </Stack>
  );
}
