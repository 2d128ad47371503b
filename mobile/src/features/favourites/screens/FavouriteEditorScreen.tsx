import { applyFavouriteForm, createFavourite, toFavouriteFormValues } from '@veilogg/domain/favourites';
import { tagRecords } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordEditor } from '../../../components/record-editor/RecordEditor';
import { useEditedRecord } from '../../../components/record-editor/use-edited-record';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { FavouriteFields } from '../components/FavouriteFields';
import { VisitHistory } from '../components/VisitHistory';

export function FavouriteEditorScreen({ route }: ScreenProps<'FavouriteEditor'>): ReactElement {
  const { t } = useTranslation('favourites');
  const { favouriteId, initialValues } = route.params ?? {};
  return (
    <RecordEditor
      title={t(favouriteId ? 'edit' : 'add')}
      query={useEditedRecord('favourite', favouriteId, (newId) => createFavourite(newId, initialValues))}
      toFormValues={toFavouriteFormValues}
      applyForm={applyFavouriteForm}
      buildChanges={(favourite) => ({ upserts: tagRecords('favourite', [favourite]) })}
      buildDeletion={({ id, name }) => ({
        name,
        message: t('deleteMessage'),
        changes: { deletions: [{ kind: 'favourite', id }] },
      })}
    >
      {(control, favourite) => (
        <>
          <FavouriteFields control={control} />
          {favouriteId !== undefined && <VisitHistory favourite={favourite} />}
        </>
      )}
    </RecordEditor>
  );
}
