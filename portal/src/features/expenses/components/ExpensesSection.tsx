import { Text } from '@mantine/core';
import { createExpense } from '@veilogg/domain/expenses';
import type { Expense, Trip, TripAggregate } from '@veilogg/domain/records';
import { isTripClaimed } from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAttach } from 'react-icons/io5';
import { AddButton } from '../../../components/ui/AddButton';
import { Badge } from '../../../components/ui/Badge';
import { List, ListRow } from '../../../components/ui/List';
import { Section } from '../../../components/ui/Section';
import { useUrlState } from '../../../hooks/use-url-state';
import { useFormat } from '../../../i18n/use-format';
import { createId } from '../../../platform/create-id';
import { RecordActions } from '../../sync/components/RecordActions';
import { EXPENSE_ICONS } from '../expense-icons';
import type { NewReceipt } from '../services/expense.service';
import { ExpenseDialog } from './ExpenseDialog';
import { ReceiptDropzone } from './ReceiptDropzone';

function ExpenseRow({ trip, expense, onEdit }: { trip: Trip; expense: Expense; onEdit: () => void }): ReactElement {
  const { t } = useTranslation(['expenses', 'trips']);
  const { formatNok } = useFormat();
  const { id, kind, note, amountNok, receiptUri } = expense;
  const reportNotice = isTripClaimed(trip) ? ` ${t('trips:reportedEdit.message')}` : '';
  return (
    <ListRow icon={EXPENSE_ICONS[kind]} title={t(`kinds.${kind}`)} description={note}>
      {receiptUri !== null && <IoAttach size={18} role="img" title={t('receipt.attached')} />}
      {amountNok === null ? (
        <Badge tone="warning">{t('blankAmount')}</Badge>
      ) : (
        <Text size="sm" fw={700}>
          {formatNok(amountNok)}
        </Text>
      )}
      <RecordActions
        name={t(`kinds.${kind}`)}
        deletion={{ deletions: [{ kind: 'expense', id }] }}
        deletionMessage={t('deletionMessage') + reportNotice}
        onEdit={onEdit}
      />
    </ListRow>
  );
}

export function ExpensesSection({ aggregate: { trip, expenses } }: { aggregate: TripAggregate }): ReactElement {
  const { t } = useTranslation('expenses');
  const { searchParams, updateParams } = useUrlState();
  const [draft, setDraft] = useState<{ expense: Expense; receipt?: NewReceipt } | null>(null);
  const openExpenseId = draft?.expense.id ?? searchParams.get('expense');
  const openExpense = expenses.find(({ id }) => id === openExpenseId) ?? draft?.expense;

  function addExpense(receipt?: NewReceipt): void {
    setDraft({ expense: createExpense(trip, createId()), receipt });
  }

  function setOpenExpenseId(expenseId: string | null): void {
    setDraft(null);
    updateParams({ expense: expenseId }, { replace: true });
  }

  return (
    <Section title={t('title')} action={<AddButton onClick={() => addExpense()}>{t('add')}</AddButton>}>
      {expenses.length > 0 && (
        <List>
          {expenses.map((expense) => (
            <ExpenseRow key={expense.id} trip={trip} expense={expense} onEdit={() => setOpenExpenseId(expense.id)} />
          ))}
        </List>
      )}
      <ReceiptDropzone label={t('receipt.dropToAdd')} onSelect={addExpense} />
      {openExpense && (
        <ExpenseDialog
          key={openExpense.id}
          trip={trip}
          expense={openExpense}
          droppedReceipt={draft?.receipt}
          onClose={() => setOpenExpenseId(null)}
        />
      )}
    </Section>
  );
}
