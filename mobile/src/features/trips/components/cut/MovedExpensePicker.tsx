import type { Expense } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Section, ToggleRow } from '../../../../components/ui';
import { useFormat } from '../../../../i18n/use-format';

interface MovedExpensePickerProps {
  expenses: Expense[];
  movedIds: string[];
  onChange: (movedIds: string[]) => void;
}

/** Lists the expenses without a time, for which only the driver knows the part. */
export function MovedExpensePicker({ expenses, movedIds, onChange }: MovedExpensePickerProps): ReactElement | null {
  const { t } = useTranslation(['trips', 'expenses']);
  const { formatNok } = useFormat();
  const untimedExpenses = expenses.filter((expense) => expense.passedAt === null);
  if (untimedExpenses.length === 0) return null;
  return (
    <Section title={t('split.moveExpenses')}>
      <ListCard>
        {untimedExpenses.map(({ id, kind, note, amountNok }) => (
          <ToggleRow
            key={id}
            kind="checkbox"
            title={t(`expenses:kind.${kind}`)}
            subtitle={note}
            value={amountNok === null ? undefined : formatNok(amountNok)}
            isChecked={movedIds.includes(id)}
            onChange={(isMoved) => onChange(isMoved ? [...movedIds, id] : movedIds.filter((movedId) => movedId !== id))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
