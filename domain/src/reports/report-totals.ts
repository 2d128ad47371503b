import { sumKm, sumNok } from '../allowance';
import type { ReportLine, ReportSnapshot } from '../records';
import { sortByKey } from './sort-by-key';

export type LineChanges = Pick<ReportSnapshot, 'lines' | 'previousLines'>;

export interface SignedLine {
  line: ReportLine;
  /** -1 for a line that a correction reverses. */
  sign: 1 | -1;
}

export interface ReportTotals {
  tripCount: number;
  totalKm: number;
  /** Includes the supplements. */
  allowanceNok: number;
  expensesNok: number;
  totalNok: number;
}

/** Lists the lines in time order. The previous version of a trip comes directly before its current one. */
export function listSignedLines({ lines, previousLines }: LineChanges): SignedLine[] {
  const signedLines = [
    ...previousLines.map((line): SignedLine => ({ line, sign: -1 })),
    ...lines.map((line): SignedLine => ({ line, sign: 1 })),
  ];
  const startsByTripId = new Map(signedLines.map(({ line }) => [line.tripId, line.startedAt]));
  return sortByKey(signedLines, ({ line }) => `${startsByTripId.get(line.tripId)}${line.tripId}`);
}

export function sumLineExpenses(line: ReportLine): number {
  return sumNok(line.expenses.map((expense) => expense.amountNok));
}

export function computeLineTotal(line: ReportLine): number {
  return sumNok([line.amountNok, sumLineExpenses(line)]);
}

export function listTripIds({ lines, previousLines }: LineChanges): string[] {
  return [...new Set([...lines, ...previousLines].map((line) => line.tripId))];
}

/** For a correction, the totals are the differences. */
export function computeReportTotals(changes: LineChanges): ReportTotals {
  const signedLines = listSignedLines(changes);
  const allowanceNok = sumNok(signedLines.map(({ line, sign }) => sign * line.amountNok));
  const expensesNok = sumNok(signedLines.map(({ line, sign }) => sign * sumLineExpenses(line)));
  return {
    tripCount: listTripIds(changes).length,
    totalKm: sumKm(signedLines.map(({ line, sign }) => sign * line.distanceKm)),
    allowanceNok,
    expensesNok,
    totalNok: sumNok([allowanceNok, expensesNok]),
  };
}
