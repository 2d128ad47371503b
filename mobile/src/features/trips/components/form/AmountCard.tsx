import { computeLogbookTotals, getTripRate, listAllowanceTerms, type RateTables } from '@veilogg/domain/allowance';
import type { Expense, Trip } from '@veilogg/domain/records';
import { describeAllowanceTerm, type TripStatus } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, SummaryCard } from '../../../../components/ui';
import { useFormat } from '../../../../i18n/use-format';
import { TripStatusBadge } from '../TripStatusBadge';

interface AmountCardProps {
  trip: Trip;
  expenses: Expense[];
  rateTables: RateTables;
  status: TripStatus | undefined;
}

export function AmountCard({ trip, expenses, rateTables, status }: AmountCardProps): ReactElement {
  const { t } = useTranslation('trips');
  const { language, formatKm, formatNok } = useFormat();
  const terms = listAllowanceTerms(trip, getTripRate(trip, rateTables));
  const { expensesNok, totalNok } = computeLogbookTotals([trip], expenses);
  const notes =
    trip.type === 'work'
      ? terms.map((term) => describeAllowanceTerm(term, language))
      : [t('amount.private', { distance: formatKm(trip.distanceKm) })];
  return (
    <SummaryCard
      label={t('amount.allowance')}
      value={formatNok(trip.amountNok)}
      badge={status && <TripStatusBadge status={status} />}
      notes={notes}
    >
      {expensesNok > 0 && <FigureRow label={t('amount.withExpenses')} value={formatNok(totalNok)} isTotal />}
    </SummaryCard>
  );
}
