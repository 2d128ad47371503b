import { computeReportTotals, type LineChanges } from '@veilogg/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, FigureColumns, Row } from '../../../components/ui';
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
    <Card variant="summary">
      <Column gap="xs">
        <Row justify="space-between" isWrapping gap="xs">
          <AppText variant="label" color="secondary">
            {label}
          </AppText>
          {badge}
        </Row>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit testID="report-total">
          {formatNok(totalNok)}
        </AppText>
      </Column>
      <FigureColumns
        figures={[
          { label: t('totals.distance'), value: formatKm(totalKm) },
          { label: t('totals.trips'), value: String(tripCount) },
          { label: t('totals.expenses'), value: formatNok(expensesNok) },
        ]}
      />
    </Card>
  );
}
