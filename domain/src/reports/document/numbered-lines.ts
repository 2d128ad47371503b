import type { ReportExpense } from '../../records';
import { type LineChanges, listSignedLines, type SignedLine } from '../report-totals';

type LineChange = 'before' | 'after' | 'added' | 'removed';

export interface Voucher extends ReportExpense {
  voucherNumber: number;
}

export interface NumberedLine extends SignedLine {
  tripNumber: number;
  /** Only meaningful in a correction. */
  change: LineChange;
  vouchers: Voucher[];
}

export interface ReceiptVoucher extends Voucher {
  receiptUri: string;
}

function assignNumber(numbersById: Map<string, number>, id: string): number {
  const assignedNumber = numbersById.get(id) ?? numbersById.size + 1;
  numbersById.set(id, assignedNumber);
  return assignedNumber;
}

/** Numbers the trips and the expenses. In a correction, both versions of one share a number. */
export function listNumberedLines(changes: LineChanges): NumberedLine[] {
  const currentTripIds = new Set(changes.lines.map((line) => line.tripId));
  const previousTripIds = new Set(changes.previousLines.map((line) => line.tripId));
  function getChange({ line, sign }: SignedLine): LineChange {
    if (sign === 1) return previousTripIds.has(line.tripId) ? 'after' : 'added';
    return currentTripIds.has(line.tripId) ? 'before' : 'removed';
  }

  const tripNumbers = new Map<string, number>();
  const voucherNumbers = new Map<string, number>();
  return listSignedLines(changes).map((signedLine) => ({
    ...signedLine,
    tripNumber: assignNumber(tripNumbers, signedLine.line.tripId),
    change: getChange(signedLine),
    vouchers: signedLine.line.expenses.map((expense) => ({
      ...expense,
      voucherNumber: assignNumber(voucherNumbers, expense.expenseId),
    })),
  }));
}

/** Lists the vouchers whose receipt the PDF shows. The recipient already has those of reversed lines. */
export function listReceiptVouchers(changes: LineChanges): ReceiptVoucher[] {
  return listNumberedLines(changes)
    .flatMap(({ sign, vouchers }) => (sign === 1 ? vouchers : []))
    .filter((voucher): voucher is ReceiptVoucher => voucher.receiptUri !== null);
}
