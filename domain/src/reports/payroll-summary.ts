import { priceDistances, sumKm, sumNok } from '../allowance';
import { EXPENSE_KINDS, type ExpenseKind, REPORT_TERM_KINDS, type ReportTerm } from '../records';
import { computeReportTotals, type LineChanges, listSignedLines, type SignedLine } from './report-totals';

export const TAX_TREATMENTS = ['taxFree', 'taxable', 'refund'] as const;
type TaxTreatment = (typeof TAX_TREATMENTS)[number];

export interface PayrollRow {
  kind: ReportTerm['kind'] | ExpenseKind | 'rounding';
  treatment: TaxTreatment;
  /** The quantity and the rate of an allowance row; null in other rows. */
  basis: { distanceKm: number; perKmNok: number } | null;
  amountNok: number;
}

function getPartRate(term: ReportTerm, treatment: TaxTreatment): number {
  return treatment === 'taxFree' ? term.taxFreePerKmNok : sumNok([term.perKmNok, -term.taxFreePerKmNok]);
}

/** Returns one row for each rate that occurs. */
function buildAllowanceRows(
  signedLines: SignedLine[],
  kind: ReportTerm['kind'],
  treatment: TaxTreatment,
): PayrollRow[] {
  const distancesByRate = new Map<number, number>();
  for (const { line, sign } of signedLines) {
    for (const term of line.terms.filter((candidate) => candidate.kind === kind)) {
      const perKmNok = getPartRate(term, treatment);
      distancesByRate.set(perKmNok, sumKm([distancesByRate.get(perKmNok) ?? 0, sign * term.distanceKm]));
    }
  }
  return [...distancesByRate]
    .map(([perKmNok, distanceKm]) => ({ distanceKm, perKmNok }))
    .map((basis) => ({ kind, treatment, basis, amountNok: priceDistances([basis]) }))
    .filter((row) => row.amountNok !== 0);
}

function buildExpenseRow(signedLines: SignedLine[], kind: ExpenseKind): PayrollRow {
  const amountsNok = signedLines.flatMap(({ line, sign }) =>
    line.expenses.filter((expense) => expense.kind === kind).map((expense) => sign * expense.amountNok),
  );
  return { kind, treatment: 'refund', basis: null, amountNok: sumNok(amountsNok) };
}

/** Each line is rounded to the øre, so quantity times rate can differ from the sum of the lines. */
function buildRoundingRow(allowanceRows: PayrollRow[], allowanceNok: number): PayrollRow {
  return {
    kind: 'rounding',
    treatment: allowanceRows.some((row) => row.treatment === 'taxable') ? 'taxable' : 'taxFree',
    basis: null,
    amountNok: sumNok([allowanceNok, ...allowanceRows.map((row) => -row.amountNok)]),
  };
}

/** Returns the rows that payroll enters. They add up to the report's total. */
export function buildPayrollSummary(changes: LineChanges): PayrollRow[] {
  const signedLines = listSignedLines(changes);
  const allowanceRows = REPORT_TERM_KINDS.flatMap((kind) => [
    ...buildAllowanceRows(signedLines, kind, 'taxFree'),
    ...buildAllowanceRows(signedLines, kind, 'taxable'),
  ]);
  const roundingRow = buildRoundingRow(allowanceRows, computeReportTotals(changes).allowanceNok);
  const expenseRows = EXPENSE_KINDS.map((kind) => buildExpenseRow(signedLines, kind));
  return [...allowanceRows, ...[roundingRow, ...expenseRows].filter((row) => row.amountNok !== 0)];
}

export function sumPayrollRows(rows: PayrollRow[], treatment: TaxTreatment): number {
  return sumNok(rows.filter((row) => row.treatment === treatment).map((row) => row.amountNok));
}
