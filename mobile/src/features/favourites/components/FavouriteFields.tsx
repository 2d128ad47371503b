import { FAVOURITE_RADIUS_M, type FavouriteFormValues } from '@veilogg/domain/favourites';
import { FAVOURITE_KINDS } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, SegmentedField, TextField } from '../../../components/ui';
import { FAVOURITE_ICONS } from '../favourite-icons';
import { AddressField } from './AddressField';

export function FavouriteFields({ control }: { control: Control<FavouriteFormValues> }): ReactElement {
  const { t } = useTranslation('favourites');
  const isLocated = useWatch({ control, name: 'place' }).lat !== null;
  const addressHint = isLocated ? t('locatedHint', { radiusM: FAVOURITE_RADIUS_M }) : t('unlocatedHint');
  const kindOptions = FAVOURITE_KINDS.map((kind) => ({
    value: kind,
    label: t(`kinds.${kind}`),
    icon: FAVOURITE_ICONS[kind],
  }));
  return (
    <Card>
      <SegmentedField control={control} name="kind" label={t('kind')} options={kindOptions} />
      <TextField control={control} name="name" label={t('name')} autoCapitalize="words" />
      <AddressField control={control} name="place" label={t('address')} hint={addressHint} />
      <TextField control={control} name="defaultPurpose" label={t('defaultPurpose')} hint={t('defaultPurposeHint')} />
    </Card>
  );
}
