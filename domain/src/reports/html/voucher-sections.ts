import { formatDate, formatDecimal, formatNok, toOsloTime } from '../../format';
import type { Language, ReportSnapshot } from '../../records';
import { describeReceipt } from '../document/describe-line';
import { listNumberedLines, listReceiptVouchers, type ReceiptVoucher, type Voucher } from '../document/numbered-lines';
import { isCorrection, REPORT_TEXTS } from '../document/report-texts';
import { computeReportTotals } from '../report-totals';
import { type Block, createBlock, createImage } from './markup';
import type { Section } from './paginate';
import { CONTENT_WIDTH_PX } from './stylesheet';
import { assembleRow, type Column, styleText, typesetCell, typesetHeadRow, typesetRow, typesetTotalRow } from './table';

/** Base64 JPEG data by `receiptUri`. */
export type ReceiptImages = ReadonlyMap<string, string>;

const RECEIPTS_PER_PAGE = 3;
const RECEIPT_COLUMN: Column = { widthPx: Math.floor(CONTENT_WIDTH_PX / RECEIPTS_PER_PAGE) };
const RECEIPT_HEIGHT_PX = 596;

function formatVoucherTime({ date, passedAt }: Voucher): string {
  return passedAt === null ? formatDate(date) : `${formatDate(date)} ${toOsloTime(passedAt)}`;
}

export function buildVoucherSection(snapshot: ReportSnapshot): Section {
  const { language } = snapshot;
  const texts = REPORT_TEXTS[language];
  const columns: Column[] = [
    { title: texts.columns.voucher, widthPx: 64 },
    { title: texts.columns.trip, widthPx: 90 },
    { title: texts.columns.dateAndTime, widthPx: 130 },
    { title: texts.columns.rowType, widthPx: 118 },
    { title: texts.columns.description, widthPx: 420 },
    { title: texts.columns.receipt, widthPx: 118 },
    { title: texts.columns.amount, widthPx: 100, isNumeric: true },
  ];
  const rows = listNumberedLines(snapshot).flatMap(({ vouchers, sign, tripNumber, change }) =>
    vouchers.flatMap((voucher) =>
      typesetRow(sign === 1 ? 'line' : 'reversed', columns, [
        [String(voucher.voucherNumber)],
        [isCorrection(snapshot) ? `${tripNumber} (${texts[change].toLowerCase()})` : String(tripNumber)],
        [formatVoucherTime(voucher)],
        [texts.payrollKinds[voucher.kind]],
        [voucher.note],
        [describeReceipt(voucher, sign, language)],
        [formatDecimal(sign * voucher.amountNok, 2, language)],
      ]),
    ),
  );
  const { expensesNok } = computeReportTotals(snapshot);
  const totalLabel = isCorrection(snapshot) ? texts.difference : texts.total;
  return {
    title: texts.sections.vouchers,
    head: typesetHeadRow(columns),
    rows,
    total: typesetTotalRow(columns, totalLabel, [formatDecimal(expensesNok, 2, language)]),
  };
}

function typesetReceipt(voucher: ReceiptVoucher, receiptImages: ReceiptImages, language: Language): Block[] {
  const texts = REPORT_TEXTS[language];
  const title = `${texts.columns.voucher} ${voucher.voucherNumber}`;
  const details = [
    texts.payrollKinds[voucher.kind],
    formatVoucherTime(voucher),
    formatNok(voucher.amountNok, language),
  ];
  const image = receiptImages.get(voucher.receiptUri);
  return [
    ...typesetCell([styleText('strong', title), styleText('note', details.join(' · '))], RECEIPT_COLUMN),
    createBlock('', 6, []),
    createBlock('frame', RECEIPT_HEIGHT_PX, [
      image === undefined ? texts.receiptUnavailable : createImage(image, title),
    ]),
  ];
}

export function buildReceiptSection(snapshot: ReportSnapshot, receiptImages: ReceiptImages): Section {
  const receipts = listReceiptVouchers(snapshot).map((voucher) =>
    typesetReceipt(voucher, receiptImages, snapshot.language),
  );
  const columns = Array.from({ length: RECEIPTS_PER_PAGE }, () => RECEIPT_COLUMN);
  const rows = Array.from({ length: Math.ceil(receipts.length / RECEIPTS_PER_PAGE) }, (_, rowIndex) =>
    assembleRow('plain', columns, receipts.slice(rowIndex * RECEIPTS_PER_PAGE, (rowIndex + 1) * RECEIPTS_PER_PAGE)),
  );
  return { title: REPORT_TEXTS[snapshot.language].sections.receipts, rows };
}
