import { formatPlainDecimal } from '@veilogg/domain/format';
import { type Expense, type Trip, UNSAVED } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppTextInput,
  Button,
  Card,
  DateTimeField,
  Screen,
  TextField,
  useDiscardGuard,
  useField,
} from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import { PriceHints } from '../../suggestions/components/PriceHints';
import { useDeleteExpense } from '../hooks/use-delete-expense';
import { useExpenseForm } from '../hooks/use-expense-form';
import { ExpenseKindPicker } from './ExpenseKindPicker';
import { ReceiptSection } from './ReceiptSection';

interface ExpenseFormProps {
  title: string;
  trip: Trip;
  /** The latest stored version, or an expense that is not saved yet. */
  expense: Expense;
}

export function ExpenseForm({ title, trip, expense }: ExpenseFormProps): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const language = useLanguage();
  const { form, editedExpense, isEdited, isSaving, pickedReceipt, setReceipt, saveExpense } = useExpenseForm(
    expense,
    trip,
  );
  const { control } = form;
  const amountField = useField({ control, name: 'amountNok' });
  const { leaveScreen } = useDiscardGuard(isEdited);
  const { mutate: deleteExpense } = useDeleteExpense(trip, leaveScreen);

  return (
    <Screen
      title={title}
      footer={<Button label={t('common:save')} isLoading={isSaving} onPress={() => saveExpense(leaveScreen)} />}
    >
      <ExpenseKindPicker kind={editedExpense.kind} onChange={(kind) => form.setValue('kind', kind)} />
      <Card>
        <AppTextInput
          {...amountField}
          label={t('editor.amount')}
          suffix={t('editor.currency')}
          inputMode="decimal"
          isLarge
          autoFocus={expense.amountNok === null}
        />
        <PriceHints
          expense={expense}
          onSelect={(amountNok) => amountField.onChange(formatPlainDecimal(amountNok, 2, language))}
        />
        <DateTimeField control={control} name="date" mode="date" label={t('editor.date')} />
        <TextField control={control} name="note" label={t('editor.note')} placeholder={t('editor.notePlaceholder')} />
      </Card>
      <ReceiptSection expense={editedExpense} pickedReceipt={pickedReceipt} onChange={setReceipt} />
      {expense.updatedAt !== UNSAVED && (
        <Button
          variant="destructiveText"
          icon="trash-outline"
          label={t('editor.delete')}
          onPress={() => deleteExpense(expense.id)}
        />
      )}
    </Screen>
  );
}
