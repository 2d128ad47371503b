import { useMutation } from '@tanstack/react-query';
import { applyExpenseForm, type ExpenseFormValues, toExpenseFormValues } from '@veilogg/domain/expenses';
import type { Expense, Trip } from '@veilogg/domain/records';
import { rebaseFormValues } from '@veilogg/domain/validation';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSaveErrorToast } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../../providers/account-context';
import { useConfirmClaimChange } from '../../trips/hooks/use-confirm-claim-change';
import { useRecordForm } from '../../trips/hooks/use-record-form';
import { type PickedReceipt, saveExpenseForm, storeReceipt } from '../services/expense.service';

interface ExpenseForm {
  form: UseFormReturn<ExpenseFormValues>;
  /** The expense as it would be saved now. */
  editedExpense: Expense;
  isEdited: boolean;
  isSaving: boolean;
  pickedReceipt: PickedReceipt | null;
  /** Null removes the receipt. */
  setReceipt: (receipt: PickedReceipt | null) => void;
  /** Calls `onSaved` unless the form is invalid, the driver declines or the write fails. */
  saveExpense: (onSaved: () => void) => void;
}

export function useExpenseForm(expense: Expense, trip: Trip): ExpenseForm {
  const account = useAccount();
  const confirmClaimChange = useConfirmClaimChange();
  const [pickedReceipt, setPickedReceipt] = useState<PickedReceipt | null>(null);
  const { form, submission, isEdited } = useRecordForm<ExpenseFormValues>({
    storedValues: toExpenseFormValues(expense, useLanguage()),
    listIssues: (submittedForm) => applyExpenseForm(expense, submittedForm).issues,
    rebaseValues: rebaseFormValues,
  });
  const { expense: editedExpense, isChanged } = applyExpenseForm(expense, submission);

  function setReceipt(receipt: PickedReceipt | null): void {
    setPickedReceipt(receipt);
    form.setValue('receiptUri', receipt?.receiptUri ?? null);
  }

  async function confirmAndSave(onSaved: () => void): Promise<void> {
    if (isChanged) {
      if (!(await confirmClaimChange([trip]))) return;
      if (pickedReceipt) await storeReceipt(account, pickedReceipt);
      await saveExpenseForm(account, expense, submission);
    }
    onSaved();
  }

  const { mutate, isPending } = useMutation({ mutationFn: confirmAndSave, onError: useSaveErrorToast() });
  return {
    form,
    editedExpense,
    isEdited,
    isSaving: isPending,
    pickedReceipt,
    setReceipt,
    saveExpense: (onSaved) => form.handleSubmit(() => mutate(onSaved))(),
  };
}
