import { SegmentedControl, TextInput } from '@mantine/core';
import { applyFavouriteForm, FAVOURITE_RADIUS_M, toFavouriteFormValues } from '@veilogg/domain/favourites';
import { type Favourite, FAVOURITE_KINDS, tagRecords, UNSAVED } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../../components/ui/FormDialog';
import { useRecordEditor } from '../../sync/hooks/use-record-editor';
import { AddressField } from './AddressField';
import { FavouriteVisits } from './FavouriteVisits';

export function FavouriteDialog({ favourite, onClose }: { favourite: Favourite; onClose: () => void }): ReactElement {
  const { t } = useTranslation('favourites');
  const editor = useRecordEditor({
    storedValues: toFavouriteFormValues(favourite),
    applyForm: (values) => applyFavouriteForm(favourite, values),
    createChanges: (record) => ({ upserts: tagRecords('favourite', [record]) }),
    onSaved: onClose,
  });
  const { form } = editor;
  const isNew = favourite.updatedAt === UNSAVED;
  const kindOptions = FAVOURITE_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }));
  const addressHint =
    form.values.place.lat === null ? t('unlocatedHint') : t('locatedHint', { radiusM: FAVOURITE_RADIUS_M });

  return (
    <FormDialog title={t(isNew ? 'add' : 'edit')} editor={editor} onClose={onClose}>
      <SegmentedControl aria-label={t('kind')} data={kindOptions} {...form.getInputProps('kind')} />
      <TextInput label={t('name')} data-autofocus {...form.getInputProps('name')} />
      <AddressField
        label={t('address')}
        description={addressHint}
        {...form.getInputProps('place')}
        value={form.values.place}
      />
      <TextInput
        label={t('defaultPurpose')}
        description={t('defaultPurposeHint')}
        {...form.getInputProps('defaultPurpose')}
      />
      {!isNew && <FavouriteVisits favourite={favourite} />}
    </FormDialog>
  );
}
