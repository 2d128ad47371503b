import { createExpense } from '@veilogg/domain/expenses';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { QueryScreen } from '../../../components/ui';
import { useRecord } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { ExpenseForm } from '../components/ExpenseForm';

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>): ReactElement {
  const { t } = useTranslation('expenses');
  const { tripId, expenseId } = route.params;
  const [newExpenseId] = useState(() => createUuid());
  const tripQuery = useRecord('trip', tripId);
  const expenseQuery = useRecord('expense', expenseId ?? null);
  const title = t(expenseId ? 'editor.title' : 'editor.newTitle');
  return (
    <QueryScreen title={title} query={tripQuery}>
      {(trip) =>
        expenseId ? (
          <QueryScreen title={title} query={expenseQuery}>
            {(expense) => <ExpenseForm title={title} trip={trip} expense={expense} />}
          </QueryScreen>
        ) : (
          <ExpenseForm title={title} trip={trip} expense={createExpense(trip, newExpenseId)} />
        )
      }
    </QueryScreen>
  );
}
