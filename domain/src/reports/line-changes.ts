import type { Report, ReportLine } from '../records';
import { toCanonicalJson } from '../sync/canonical-json';
import { type LineChanges, listSignedLines } from './report-totals';
import { sortByKey } from './sort-by-key';

/** Ignores the names that come from other records: renaming a vehicle or a favourite changes no trip. */
function getLineKey(line: ReportLine): string {
  const visits = line.visits.map((visit) => ({ ...visit, favouriteName: '' }));
  return line.startedAt + toCanonicalJson({ ...line, vehicleRegNo: '', favouriteName: '', visits });
}

/**
 * Subtracts the lines of `deliveredReports` from `currentLines`, as multisets. The result does not depend on the order
 * of the reports, and it reverses a line that was delivered twice.
 */
export function computeLineChanges(currentLines: ReportLine[], deliveredReports: Report[]): LineChanges {
  const balancesByKey = new Map<string, { line: ReportLine; count: number }>();
  function addToBalance(line: ReportLine, count: number): void {
    const key = getLineKey(line);
    const balance = balancesByKey.get(key) ?? { line, count: 0 };
    balancesByKey.set(key, { ...balance, count: balance.count + count });
  }

  for (const line of currentLines) addToBalance(line, 1);
  for (const { snapshot } of sortByKey(deliveredReports, (report) => report.id)) {
    for (const { line, sign } of listSignedLines(snapshot)) addToBalance(line, -sign);
  }

  const balances = sortByKey([...balancesByKey], ([key]) => key).map(([, balance]) => balance);
  return {
    lines: balances.flatMap(({ line, count }) => repeatLine(line, count)),
    previousLines: balances.flatMap(({ line, count }) => repeatLine(line, -count)),
  };
}

function repeatLine(line: ReportLine, count: number): ReportLine[] {
  return Array.from({ length: Math.max(0, count) }, () => line);
}
