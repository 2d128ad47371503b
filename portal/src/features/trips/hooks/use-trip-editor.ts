import { toOsloMonth } from '@veilogg/domain/format';
import { type Trip, UNSAVED } from '@veilogg/domain/records';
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
import { useMatch, useNavigate } from 'react-router';
import { showSuccessToast } from '../../../components/ui/toast';
import { type Editor, useEditor } from '../../../hooks/use-editor';
import { useMonthParam } from '../../../hooks/use-month-param';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import { saveTripForm } from '../services/trip-edit.service';
import { useConfirmReportedEdit } from './use-confirm-reported-edit';
import { useTripPanel } from './use-trip-panel';

export interface TripEditor extends Editor<TripFormValues> {
  storedTrip: Trip;
  /** The priced trip that the form's values describe. */
  editedTrip: Trip;
}

export function useTripEditor(trip: Trip): TripEditor {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { formatDayAndTime } = useFormat();
  const { rateTables } = useAccount();
  const navigate = useNavigate();
  const month = useMonthParam();
  const isOnLogbook = useMatch('/logbook') !== null;
  const { closePanel } = useTripPanel();
  const confirmReportedEdit = useConfirmReportedEdit();
  const [isNew, setIsNew] = useState(trip.updatedAt === UNSAVED);

  function applyForm(submission: FormSubmission<TripFormValues>): TripFormResult {
    return applyTripForm(trip, submission, rateTables);
  }

  function finishEditing({ id, startedAt }: Trip): void {
    const tripMonth = toOsloMonth(startedAt);
    const showAction = { label: t('show'), onClick: () => void navigate(`/logbook?month=${tripMonth}&trip=${id}`) };
    showSuccessToast(t('saved', { start: formatDayAndTime(startedAt) }), tripMonth === month ? undefined : showAction);
    // A new trip that the table lists stays open, so that its expenses can be added.
    if (isNew && isOnLogbook && tripMonth === month) setIsNew(false);
    else closePanel();
  }

  const editor = useEditor<TripFormValues>({
    storedValues: toTripFormValues(trip, language),
    rebase: rebaseTripFormValues,
    validate: (submission) => applyForm(submission).issues,
    confirmSave: (submission) => confirmReportedEdit(applyForm(submission).isChanged ? [trip] : []),
    save: (submission) => saveTripForm(trip, submission, rateTables),
    onSaved: (submission) => finishEditing(applyForm(submission).trip),
  });
  return { ...editor, storedTrip: trip, editedTrip: applyForm(editor.submission).trip };
}
