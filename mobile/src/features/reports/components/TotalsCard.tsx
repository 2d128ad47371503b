import { computeReportTotals, type LineChanges } from '@veilogg/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureColumns, SummaryCard } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

interface TotalsCardProps {
  label: string;
  changes: LineChanges;
  badge?: ReactNode;
}

export function TotalsCard({ label, changes, badge }: TotalsCardProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatKm, formatNok } = useFormat();
  const { tripCount, totalKm, expensesNok, totalNok } = computeReportTotals(changes);
  return (
    <SummaryCard label={label} value={formatNok(totalNok)} badge={badge} valueTestID="report-total">
      <FigureColumns
        figures={[
          { label: t('totals.distance'), value: formatKm(totalKm) },
          { label: t('totals.trips'), value: String(tripCount) },
          { label: t('totals.expenses'), value: formatNok(expensesNok) },
        ]}
      />
    </SummaryCard>
  );
}
