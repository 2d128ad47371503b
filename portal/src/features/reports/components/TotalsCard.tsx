import { computeReportTotals, type LineChanges } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../../components/ui/SummaryCard';
import { useFormat } from '../../../i18n/use-format';

export function TotalsCard({ label, changes }: { label: string; changes: LineChanges }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatKm, formatNok } = useFormat();
  const totals = computeReportTotals(changes);
  return (
    <SummaryCard
      mainFigure={{ label, value: formatNok(totals.totalNok) }}
      figures={[
        { label: t('totals.trips'), value: String(totals.tripCount) },
        { label: t('totals.distance'), value: formatKm(totals.totalKm) },
        { label: t('totals.allowance'), value: formatNok(totals.allowanceNok) },
        { label: t('totals.expenses'), value: formatNok(totals.expensesNok) },
      ]}
    />
  );
}
