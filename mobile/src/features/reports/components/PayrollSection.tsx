import {
  buildPayrollSummary,
  computeReportTotals,
  type LineChanges,
  type PayrollRow,
  REPORT_TEXTS,
} from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { AppText, Card, FigureRow, Section, ValueRow } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

function PayrollLine({ row: { kind, treatment, basis, amountNok } }: { row: PayrollRow }): ReactElement {
  const { language, formatKm, formatNok, formatDecimal } = useFormat();
  const { payrollKinds, treatments } = REPORT_TEXTS[language];
  const product = basis ? ` · ${formatKm(basis.distanceKm)} × ${formatDecimal(basis.perKmNok, 2)}` : '';
  return (
    <ValueRow accessible value={<AppText variant="strong">{formatNok(amountNok)}</AppText>}>
      <AppText>{payrollKinds[kind]}</AppText>
      <AppText variant="caption" color="secondary">
        {treatments[treatment] + product}
      </AppText>
    </ValueRow>
  );
}

export function PayrollSection({ changes }: { changes: LineChanges }): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatNok } = useFormat();
  const rows = buildPayrollSummary(changes);
  if (rows.length === 0) return null;
  return (
    <Section title={t('totals.title')}>
      <Card>
        {rows.map((row, index) => (
          <PayrollLine key={index} row={row} />
        ))}
        <Divider />
        <FigureRow isTotal label={t('totals.total')} value={formatNok(computeReportTotals(changes).totalNok)} />
      </Card>
    </Section>
  );
}
