import { formatDecimal } from '../../format';
import type { Report } from '../../records';
import { getTotalLabel, REPORT_TEXTS } from '../document/report-texts';
import { buildPayrollSummary } from '../payroll-summary';
import { computeReportTotals } from '../report-totals';
import type { Section } from './paginate';
import { type Column, typesetHeadRow, typesetRow, typesetTotalRow } from './table';

export function buildPayrollSection(report: Report): Section {
  const { language } = report.snapshot;
  const texts = REPORT_TEXTS[language];
  const columns: Column[] = [
    { title: texts.columns.payrollKind, widthPx: 340 },
    { title: texts.columns.treatment, widthPx: 280 },
    { title: texts.columns.quantity, widthPx: 140, isNumeric: true },
    { title: texts.columns.rate, widthPx: 120, isNumeric: true },
    { title: texts.columns.amount, widthPx: 160, isNumeric: true },
  ];
  const rows = buildPayrollSummary(report.snapshot).flatMap(({ kind, treatment, basis, amountNok }) =>
    typesetRow('line', columns, [
      [texts.payrollKinds[kind]],
      [texts.treatments[treatment]],
      basis ? [formatDecimal(basis.distanceKm, 1, language)] : [],
      basis ? [formatDecimal(basis.perKmNok, 2, language)] : [],
      [formatDecimal(amountNok, 2, language)],
    ]),
  );
  const { totalNok } = computeReportTotals(report.snapshot);
  return {
    title: texts.sections.payroll,
    head: typesetHeadRow(columns),
    rows,
    total: typesetTotalRow(columns, getTotalLabel(report, language), [formatDecimal(totalNok, 2, language)]),
  };
}
