import { buildPayrollSummary, computeReportTotals, type LineChanges, REPORT_TEXTS } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { TableCard } from '../../../components/ui/Section';
import { useFormat, useLanguage } from '../../../i18n/use-format';

export function PayrollTable({ changes }: { changes: LineChanges }): ReactElement | null {
  const { columns, payrollKinds, sections, total, treatments } = REPORT_TEXTS[useLanguage()];
  const { formatDecimal } = useFormat();
  const rows = buildPayrollSummary(changes);
  if (rows.length === 0) return null;
  return (
    <TableCard title={sections.payroll}>
      <thead>
        <tr>
          <th>{columns.payrollKind}</th>
          <th>{columns.treatment}</th>
          <th data-numeric>{columns.quantity}</th>
          <th data-numeric>{columns.rate}</th>
          <th data-numeric>{columns.amount}</th>
        </tr>
      </thead>
      <tbody>
        {rows.map(({ kind, treatment, basis, amountNok }, index) => (
          <tr key={index}>
            <td>{payrollKinds[kind]}</td>
            <td>{treatments[treatment]}</td>
            <td data-numeric>{basis && formatDecimal(basis.distanceKm, 1)}</td>
            <td data-numeric>{basis && formatDecimal(basis.perKmNok, 2)}</td>
            <td data-numeric>{formatDecimal(amountNok, 2)}</td>
          </tr>
        ))}
      </tbody>
      <tfoot>
        <tr>
          <th scope="row" colSpan={4}>
            {total}
          </th>
          <td data-numeric>{formatDecimal(computeReportTotals(changes).totalNok, 2)}</td>
        </tr>
      </tfoot>
    </TableCard>
  );
}
