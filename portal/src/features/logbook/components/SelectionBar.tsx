import { Button, Text } from '@mantine/core';
import { TRIP_TYPES, type Trip, type TripType } from '@veilogg/domain/records';
import { editTrips } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';
import { IconButton } from '../../../components/ui/IconButton';
import { showSuccessToast } from '../../../components/ui/toast';
import { useAction } from '../../../hooks/use-action';
import { useAccount } from '../../account/hooks/use-account';
import { MergeButton } from '../../trips/components/MergeButton';
import { useConfirmReportedEdit } from '../../trips/hooks/use-confirm-reported-edit';
import { useDeleteTrips } from '../../trips/hooks/use-delete-trips';
import { saveTripEdit } from '../../trips/services/trip-edit.service';
import { type Logbook, selectAggregate } from '../services/logbook.service';
import classes from './TripTable.module.css';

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
  const confirmReportedEdit = useConfirmReportedEdit();
  const deleteTrips = useDeleteTrips();
  const [later, earlier] = trips.length === 2 ? trips.map((trip) => selectAggregate(logbook, trip)) : [];
  const typeChange = useAction(async ({ selectedTrips, type }: { selectedTrips: Trip[]; type: TripType }) => {
    await saveTripEdit(selectedTrips, { type }, account);
    showSuccessToast(t('selection.saved', { count: selectedTrips.length }));
    onClear();
  });

  async function setType(type: TripType): Promise<void> {
    const { changedTrips, issues } = editTrips(trips, { type }, account);
    // A reported work trip needs a purpose, which the dialog can ask for.
    if (issues.length > 0) return onEdit();
    if (await confirmReportedEdit(changedTrips)) typeChange.mutate({ selectedTrips: trips, type });
  }

  return (
    <div className={classes.selectionBar} role="group" aria-label={t('selection.label')}>
      <Text size="sm" fw={700} mr="sm" role="status">
        {t('selection.count', { count: trips.length })}
      </Text>
      {TRIP_TYPES.map((type) => (
        <Button key={type} variant="default" size="xs" disabled={typeChange.isPending} onClick={() => setType(type)}>
          {t(`trips:types.${type}`)}
        </Button>
      ))}
      <Button variant="default" size="xs" onClick={onEdit}>
        {t('selection.edit')}
      </Button>
      {earlier && later && <MergeButton first={earlier} second={later} onMerged={onClear} />}
      <Button variant="light" color="red" size="xs" ml="auto" onClick={() => deleteTrips(trips)}>
        {t('common:delete')}
      </Button>
      <IconButton icon={IoClose} label={t('selection.clear')} onClick={onClear} />
    </div>
  );
}
