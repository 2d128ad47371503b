import { toOsloTime } from '@veilogg/domain/format';
import type { Expense } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Section } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { EXPENSE_KIND_ICONS } from './expense-kind-icons';

interface ExpenseListProps {
  expenses: Expense[];
  /** False for a private trip. */
  isClaimable: boolean;
  onOpen: (expenseId: string) => void;
  onAdd: () => void;
}

function ExpenseRow({ expense, onPress }: { expense: Expense; onPress: () => void }): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatNok } = useFormat();
  const { kind, amountNok, note, passedAt, receiptUri } = expense;
  const details = [passedAt && toOsloTime(passedAt), note, receiptUri && t('receipt.title')];
  return (
    <ListRow
      icon={EXPENSE_KIND_ICONS[kind]}
      tone={amountNok === null ? 'warning' : 'info'}
      title={t(`kind.${kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={amountNok === null ? t('list.blankAmount') : formatNok(amountNok)}
      onPress={onPress}
    />
  );
}

export function ExpenseList({ expenses, isClaimable, onOpen, onAdd }: ExpenseListProps): ReactElement {
  const { t } = useTranslation('expenses');
  const hasExpenses = expenses.length > 0;
  return (
    <Section title={t('list.title')} footnote={hasExpenses && !isClaimable ? t('list.notClaimed') : undefined}>
      {hasExpenses && (
        <ListCard>
          {expenses.map((expense) => (
            <ExpenseRow key={expense.id} expense={expense} onPress={() => onOpen(expense.id)} />
          ))}
        </ListCard>
      )}
      <Button variant="secondary" icon="add" label={t('list.add')} onPress={onAdd} />
    </Section>
  );
}
