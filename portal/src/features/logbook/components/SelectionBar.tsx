import { ActionBar, Button, Text } from '@mantine/core';
import { tagRecords, TRIP_TYPES, type Trip, type TripType } from '@veilogg/domain/records';
import { editTrips } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/ui/toast';
import { useAccount } from '../../account/hooks/use-account';
import { useCommit } from '../../sync/hooks/use-commit';
import { MergeButton } from '../../trips/components/MergeButton';
import { useConfirmReportedEdit } from '../../trips/hooks/use-confirm-reported-edit';
import { useDeleteTrips } from '../../trips/hooks/use-delete-trips';
import { type Logbook, selectAggregate } from '../hooks/use-logbook';

interface SelectionBarProps {
  logbook: Logbook;
  /** Newest first. */
  trips: Trip[];
  onEdit: () => void;
  onClear: () => void;
}

export function SelectionBar({ logbook, trips, onEdit, onClear }: SelectionBarProps): ReactElement {
  const { t } = useTranslation(['logbook', 'trips', 'common']);
  const account = useAccount();
  const { commit, isCommitting } = useCommit();
  const confirmReportedEdit = useConfirmReportedEdit();
  const deleteTrips = useDeleteTrips();
  const [later, earlier] = trips.length === 2 ? trips.map((trip) => selectAggregate(logbook, trip)) : [];

  async function setType(type: TripType): Promise<void> {
    const { changedTrips, issues } = editTrips(trips, { type }, account);
    // A reported work trip needs a purpose, which the dialog can ask for.
    if (issues.length > 0) return onEdit();
    if (!(await confirmReportedEdit(changedTrips))) return;
    commit({ upserts: tagRecords('trip', changedTrips) }, () => {
      showSuccessToast(t('selection.saved', { count: trips.length }));
      onClear();
    });
  }

  return (
    <ActionBar opened aria-label={t('selection.label')} radius="lg" shadow="lg" zIndex={90} onClose={onClear}>
      <Text size="sm" fw={700} px="xs" role="status" style={{ whiteSpace: 'nowrap' }}>
        {t('selection.count', { count: trips.length })}
      </Text>
      <ActionBar.Divider />
      {TRIP_TYPES.map((type) => (
        <Button key={type} variant="default" size="xs" disabled={isCommitting} onClick={() => setType(type)}>
          {t(`trips:types.${type}`)}
        </Button>
      ))}
      <Button variant="default" size="xs" onClick={onEdit}>
        {t('selection.edit')}
      </Button>
      {earlier && later && <MergeButton first={earlier} second={later} onMerged={onClear} />}
      <Button variant="light" color="red" size="xs" onClick={() => deleteTrips(trips)}>
        {t('common:delete')}
      </Button>
      <ActionBar.CloseButton aria-label={t('selection.clear')} />
    </ActionBar>
  );
}
