import { useCallbackRef } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import type { Trip } from '@veilogg/domain/records';
import { editTrips, type TripEdit } from '@veilogg/domain/trips';
import type { ValidationIssue } from '@veilogg/domain/validation';
import { useState } from 'react';
import { useBeforeUnload } from 'react-router';
import { showErrorToast } from '../../../components/ui/toast';
import { useAccount } from '../../account/hooks/use-account';
import { useConfirmReportedEdit } from '../../trips/hooks/use-confirm-reported-edit';
import { saveTripEdit } from '../../trips/services/trip-edit.service';

/** What a row shows in place of its stored values, until the server has them. */
export interface PendingEdit {
  edit: TripEdit;
  issue?: ValidationIssue;
  hasFailed?: boolean;
}

export interface InlineEdits {
  pendingEdits: Partial<Record<Trip['id'], PendingEdit>>;
  /** Saves `edit` together with the trip's pending edit. */
  saveEdit: (trip: Trip, edit: TripEdit) => void;
  discardEdit: (trip: Trip) => void;
}

export function useInlineEdits(): InlineEdits {
  const account = useAccount();
  const confirmReportedEdit = useConfirmReportedEdit();
  const [pendingEdits, setPendingEdits] = useState<InlineEdits['pendingEdits']>({});
  useBeforeUnload((event) => {
    if (Object.values(pendingEdits).some(Boolean)) event.preventDefault();
  });

  function setPendingEdit(trip: Trip, pendingEdit: PendingEdit | undefined): void {
    notifications.hide(trip.id);
    setPendingEdits((edits) => ({ ...edits, [trip.id]: pendingEdit }));
  }

  /** Has no effect if the row was edited again while `edit` was being saved. */
  function settleEdit(trip: Trip, edit: TripEdit, outcome: PendingEdit | undefined): void {
    setPendingEdits((edits) => (edits[trip.id]?.edit === edit ? { ...edits, [trip.id]: outcome } : edits));
  }

  const { mutate } = useMutation({
    // Saves run one at a time, and each applies its edit to the version that the previous one stored.
    scope: { id: 'inline-edits' },
    mutationFn: ({ trip, edit }: { trip: Trip; edit: TripEdit }) => saveTripEdit([trip], edit, account),
    onSuccess: (_result, { trip, edit }) => settleEdit(trip, edit, undefined),
    onError: (error, { trip, edit }): void => {
      settleEdit(trip, edit, { edit, hasFailed: true });
      showErrorToast(error, () => mutate({ trip, edit }), trip.id);
    },
  });

  async function saveEdit(trip: Trip, latestEdit: TripEdit): Promise<void> {
    const edit = { ...pendingEdits[trip.id]?.edit, ...latestEdit };
    const { changedTrips, issues } = editTrips([trip], edit, account);
    if (changedTrips.length === 0 && !pendingEdits[trip.id]) return;
    setPendingEdit(trip, { edit, issue: issues[0] });
    if (issues.length > 0) return;
    if (await confirmReportedEdit(changedTrips)) mutate({ trip, edit });
    else setPendingEdit(trip, undefined);
  }

  return {
    pendingEdits,
    saveEdit: useCallbackRef(saveEdit),
    discardEdit: useCallbackRef((trip: Trip) => setPendingEdit(trip, undefined)),
  };
}
