import { computeLogbookTotals } from '@veilogg/domain/allowance';
import type { CalendarMonth } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BannerLink } from '../../../components/ui/Banner';
import { SummaryCard } from '../../../components/ui/SummaryCard';
import { useFormat } from '../../../i18n/use-format';
import type { Logbook } from '../services/logbook.service';

export function MonthSummary({ month, logbook }: { month: CalendarMonth; logbook: Logbook }): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatKm, formatMonth, formatNok } = useFormat();
  const totals = computeLogbookTotals(logbook.trips, logbook.expenses);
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
        <Banner tone="warning" action={<BannerLink to={`/review?month=${month}`} label={t('review')} />}>
          {t('draftCount', { count: totals.draftCount })}
        </Banner>
      )}
    </>
  );
}
