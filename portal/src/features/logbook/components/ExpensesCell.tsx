import { Text } from '@mantine/core';
import { computeLogbookTotals } from '@veilogg/domain/allowance';
import type { TripAggregate } from '@veilogg/domain/records';
import { listOpenSuggestions } from '@veilogg/domain/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';

/** The claimed expenses of a work trip, and what may still be missing from them. */
export function ExpensesCell({ trip, expenses, suggestions }: TripAggregate): ReactElement {
  const { t } = useTranslation(['logbook', 'expenses']);
  const { formatDecimal } = useFormat();
  const { expensesNok } = computeLogbookTotals([trip], expenses);
  const suggestionCount = listOpenSuggestions(suggestions).length;
  const hasBlankAmount = expenses.some(({ amountNok }) => amountNok === null);
  return (
    <>
      {expensesNok > 0 && formatDecimal(expensesNok, 2)}
      {(hasBlankAmount || suggestionCount > 0) && (
        <Text size="xs" c="var(--color-warning)">
          {hasBlankAmount ? t('expenses:blankAmount') : t('row.suggestionCount', { count: suggestionCount })}
        </Text>
      )}
    </>
  );
}
