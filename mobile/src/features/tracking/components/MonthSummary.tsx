import { computeLogbookTotals } from '@veilogg/domain/allowance';
import { getMonthName } from '@veilogg/domain/format';
import type { CalendarMonth, TripAggregate } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureColumns, SummaryCard } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

export function MonthSummary({
  month,
  aggregates,
}: {
  month: CalendarMonth;
  aggregates: TripAggregate[];
}): ReactElement {
  const { t } = useTranslation('tracking');
  const { language, formatKm, formatNok } = useFormat();
  const totals = computeLogbookTotals(
    aggregates.map(({ trip }) => trip),
    aggregates.flatMap(({ expenses }) => expenses),
  );
  return (
    <SummaryCard
      label={t('summary.title', { month: getMonthName(month, language) })}
      value={formatNok(totals.allowanceNok)}
    >
      <FigureColumns
        figures={[
          { label: t('summary.distance'), value: formatKm(totals.workKm) },
          { label: t('summary.trips'), value: String(totals.workTripCount) },
          { label: t('summary.expenses'), value: formatNok(totals.expensesNok) },
        ]}
      />
    </SummaryCard>
  );
}
