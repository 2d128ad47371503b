import { Button, Group, SegmentedControl, TextInput } from '@mantine/core';
import { applyExpenseForm, type ExpenseFormValues, toExpenseFormValues } from '@veilogg/domain/expenses';
import { formatPlainDecimal } from '@veilogg/domain/format';
import { type Expense, EXPENSE_KINDS, type Trip, UNSAVED } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/ui/DateTimeFields';
import { FormDialog } from '../../../components/ui/FormDialog';
import { useEditor } from '../../../hooks/use-editor';
import { useLanguage } from '../../../i18n/use-format';
import { PriceHints } from '../../suggestions/components/PriceHints';
import { useConfirmReportedEdit } from '../../trips/hooks/use-confirm-reported-edit';
import { type NewReceipt, saveExpense } from '../services/expense.service';
import { ReceiptDropzone } from './ReceiptDropzone';
import { ReceiptImage, StoredReceiptImage } from './ReceiptPreview';

interface ExpenseDialogProps {
  trip: Trip;
  expense: Expense;
  /** The receipt that was dropped to open the dialog. */
  droppedReceipt?: NewReceipt;
  onClose: () => void;
}

export function ExpenseDialog({ trip, expense, droppedReceipt, onClose }: ExpenseDialogProps): ReactElement {
  const { t } = useTranslation('expenses');
  const language = useLanguage();
  const confirmReportedEdit = useConfirmReportedEdit();
  const [newReceipt, setNewReceipt] = useState(droppedReceipt);
  const editor = useEditor<ExpenseFormValues>({
    storedValues: toExpenseFormValues(expense, language),
    initialEdits: droppedReceipt && { receiptUri: droppedReceipt.receiptUri },
    validate: (submission) => applyExpenseForm(expense, submission).issues,
    confirmSave: (submission) => confirmReportedEdit(applyExpenseForm(expense, submission).isChanged ? [trip] : []),
    save: async (submission) => {
      const result = applyExpenseForm(expense, submission);
      if (result.isChanged) await saveExpense(result.expense, newReceipt);
    },
    onSaved: onClose,
  });
  const { form } = editor;
  const kindOptions = EXPENSE_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }));

  function setReceipt(receipt: NewReceipt | undefined): void {
    setNewReceipt(receipt);
    form.setFieldValue('receiptUri', receipt?.receiptUri ?? null);
  }

  return (
    <FormDialog title={t(expense.updatedAt === UNSAVED ? 'add' : 'edit')} editor={editor} onClose={onClose}>
      <SegmentedControl aria-label={t('kind')} data={kindOptions} {...form.getInputProps('kind')} />
      <Group grow gap="sm" align="flex-start">
        <TextInput
          label={t('amount')}
          inputMode="decimal"
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('amountNok')}
        />
        <DateField label={t('date')} {...form.getInputProps('date')} />
      </Group>
      {expense.fromSuggestion && (
        <PriceHints
          trip={trip}
          expense={expense}
          onSelect={(amountNok) => form.setFieldValue('amountNok', formatPlainDecimal(amountNok, 2, language))}
        />
      )}
      <TextInput label={t('note')} {...form.getInputProps('note')} />
      {form.values.receiptUri === null ? (
        <ReceiptDropzone label={t('receipt.drop')} onSelect={setReceipt} />
      ) : (
        <div>
          {newReceipt ? <ReceiptImage image={newReceipt.image} /> : <StoredReceiptImage expense={expense} />}
          <Button variant="subtle" color="red" size="xs" mt={6} onClick={() => setReceipt(undefined)}>
            {t('receipt.remove')}
          </Button>
        </div>
      )}
    </FormDialog>
  );
}
