import { toOsloMonth } from '@veilogg/domain/format';
import { type Trip, type TripAggregate, UNSAVED } from '@veilogg/domain/records';
import {
  applyTripForm,
  rebaseTripFormValues,
  toTripFormValues,
  type TripFormResult,
  type TripFormValues,
} from '@veilogg/domain/trips';
import type { FormSubmission } from '@veilogg/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../../components/ui/toast';
import { type Editor, useEditor } from '../../../hooks/use-editor';
import { useUrlState } from '../../../hooks/use-url-state';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import { saveTrip } from '../services/trip.service';
import { useConfirmReportedEdit } from './use-confirm-reported-edit';
import { useTripPanel } from './use-trip-panel';

export interface TripEditor extends Editor<TripFormValues> {
  storedTrip: Trip;
  /** The priced trip that the form's values describe. */
  editedTrip: Trip;
}

export function useTripEditor({ trip, suggestions }: TripAggregate): TripEditor {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { formatDayAndTime } = useFormat();
  const { rateTables } = useAccount();
  const { updateParams } = useUrlState();
  const { closePanel } = useTripPanel();
  const confirmReportedEdit = useConfirmReportedEdit();
  const [isNew, setIsNew] = useState(trip.updatedAt === UNSAVED);

  function applyForm(submission: FormSubmission<TripFormValues>): TripFormResult {
    return applyTripForm(trip, submission, rateTables);
  }

  const editor = useEditor<TripFormValues>({
    storedValues: toTripFormValues(trip, language),
    rebase: rebaseTripFormValues,
    validate: (submission) => applyForm(submission).issues,
    confirmSave: (submission) => confirmReportedEdit(applyForm(submission).isChanged ? [trip] : []),
    save: async (submission) => {
      const result = applyForm(submission);
      if (result.isChanged) await saveTrip(result.trip, suggestions);
    },
    onSaved: (submission) => {
      const { startedAt } = applyForm(submission).trip;
      showSuccessToast(t('saved', { start: formatDayAndTime(startedAt) }));
      // A new trip stays open, in its own month, so that its expenses can be added.
      if (isNew) updateParams({ month: toOsloMonth(startedAt) }, { replace: true });
      else closePanel();
      setIsNew(false);
    },
  });
  return { ...editor, storedTrip: trip, editedTrip: applyForm(editor.submission).trip };
}
