import { Button } from '@mantine/core';
import { computeLogbookTotals } from '@veilogg/domain/allowance';
import type { CalendarMonth } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Banner } from '../../../components/ui/Banner';
import { SummaryCard } from '../../../components/ui/SummaryCard';
import { useFormat } from '../../../i18n/use-format';
import type { Logbook } from '../hooks/use-logbook';

export function MonthSummary({ month, logbook }: { month: CalendarMonth; logbook: Logbook }): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatKm, formatMonth, formatNok } = useFormat();
  const totals = computeLogbookTotals(logbook.trips, logbook.expenses);
  const reviewButton = (
    <Button component={Link} to={`/review?month=${month}`} size="xs" variant="default">
      {t('review')}
    </Button>
  );
  return (
    <>
      <SummaryCard
        mainFigure={{ label: t('totals.month', { month: formatMonth(month) }), value: formatNok(totals.totalNok) }}
        figures={[
          { label: t('totals.allowance'), value: formatNok(totals.allowanceNok) },
          { label: t('totals.expenses'), value: formatNok(totals.expensesNok) },
          { label: t('totals.workDistance'), value: formatKm(totals.workKm) },
          { label: t('totals.privateDistance'), value: formatKm(totals.privateKm) },
        ]}
      />
      {totals.draftCount > 0 && (
        <Banner tone="warning" action={reviewButton}>
          {t('draftCount', { count: totals.draftCount })}
        </Banner>
      )}
    </>
  );
}
