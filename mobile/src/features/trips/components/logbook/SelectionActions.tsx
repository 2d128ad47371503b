import type { Trip } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row } from '../../../../components/ui';
import { useRateTables, useRecords } from '../../../../database/hooks/use-records';
import { useDeleteTrips } from '../../hooks/use-delete-trips';
import type { TripSelection } from '../../hooks/use-trip-selection';
import { BulkEditSheet } from './BulkEditSheet';

export function SelectionHeaderButtons({
  selection,
  listedTrips,
}: {
  selection: TripSelection;
  listedTrips: Trip[];
}): ReactElement {
  const { t } = useTranslation('trips');
  const isAllSelected = selection.trips.length === listedTrips.length;
  return (
    <>
      <Button
        variant="text"
        label={t(isAllSelected ? 'selection.none' : 'selection.all')}
        accessibilityLabel={t(isAllSelected ? 'selection.selectNone' : 'selection.selectAll')}
        onPress={() => selection.selectTrips(isAllSelected ? [] : listedTrips)}
      />
      <IconButton icon="close" label={t('selection.end')} onPress={selection.endSelection} />
    </>
  );
}

export function SelectionActions({ selection }: { selection: TripSelection }): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const { trips, endSelection } = selection;
  const { data: rateTables } = useRateTables();
  const { data: favourites } = useRecords('favourite');
  const { mutate: deleteTrips } = useDeleteTrips(endSelection);
  const [isEditing, setIsEditing] = useState(false);
  const isEmpty = trips.length === 0;
  return (
    <Row isWrapping>
      <Button
        variant="destructiveText"
        icon="trash-outline"
        label={t('common:delete')}
        isDisabled={isEmpty}
        onPress={() => deleteTrips(trips)}
      />
      <Button
        icon="create-outline"
        label={t('selection.change')}
        isDisabled={isEmpty}
        onPress={() => setIsEditing(true)}
        style={styles.mainButton}
      />
      {isEditing && rateTables && favourites && (
        <BulkEditSheet
          trips={trips}
          rateTables={rateTables}
          favourites={favourites}
          onSaved={endSelection}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1 },
});
