import { priceDistances, sumNok } from '../../allowance';
import { formatDate, formatPlainDecimal, toOsloDateTime, toOsloTime } from '../../format';
import type { Language, PrivateReportLine, Report, ReportTerm } from '../../records';
import { computeReportTotals } from '../report-totals';
import { type CsvRecord, listCsvColumns } from './csv-columns';
import { describeDistance, describePlace, describeReceipt, describeVisit } from './describe-line';
import { listNumberedLines, type NumberedLine } from './numbered-lines';
import { isCorrection, REPORT_TEXTS } from './report-texts';

/** The signature of Papa Parse's `unparse`. */
type UnparseCsv = (rows: string[][], options: { delimiter: string; newline: string }) => string;

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

function splitAllowance({ line, sign }: NumberedLine): { taxFreeNok: number; taxableNok: number } {
  const taxFreeNok = priceDistances(line.terms.map((term) => ({ ...term, perKmNok: term.taxFreePerKmNok })));
  return { taxFreeNok: sign * taxFreeNok, taxableNok: sign * sumNok([line.amountNok, -taxFreeNok]) };
}

function buildTripRecord(numberedLine: NumberedLine, language: Language): CsvRecord {
  const { line, sign } = numberedLine;
  const start = toOsloDateTime(line.startedAt);
  const end = toOsloDateTime(line.endedAt);
  const terms: Partial<Record<ReportTerm['kind'], ReportTerm>> = Object.fromEntries(
    line.terms.map((term) => [term.kind, term]),
  );
  return {
    rowType: REPORT_TEXTS[language].columns.trip,
    date: formatDate(start.date),
    startTime: start.time,
    endDate: formatDate(end.date),
    endTime: end.time,
    vehicle: line.vehicleRegNo,
    from: line.startAddress,
    via: line.visits.map(describeVisit).join(' / '),
    to: describePlace(line.endAddress, line.favouriteName),
    purpose: line.purpose,
    description: line.routeNote,
    distanceKm: sign * line.distanceKm,
    gpsKm: line.gpsDistanceKm === null ? undefined : sign * line.gpsDistanceKm,
    ferryKm: sign * line.ferryKm,
    distanceNote: describeDistance(line, language),
    perKmNok: terms.distance?.perKmNok,
    passengers: line.passengerNames.join(', '),
    passengerKm: sign * (terms.passenger?.distanceKm ?? 0),
    passengerPerKmNok: terms.passenger?.perKmNok,
    trailerKm: sign * (terms.trailer?.distanceKm ?? 0),
    forestRoadKm: sign * (terms.forestRoad?.distanceKm ?? 0),
    ...splitAllowance(numberedLine),
    amountNok: sign * line.amountNok,
  };
}

function buildExpenseRecords({ vouchers, sign }: NumberedLine, language: Language): CsvRecord[] {
  return vouchers.map((voucher) => ({
    rowType: REPORT_TEXTS[language].payrollKinds[voucher.kind],
    voucherNumber: voucher.voucherNumber,
    date: formatDate(voucher.date),
    startTime: voucher.passedAt === null ? undefined : toOsloTime(voucher.passedAt),
    description: voucher.note,
    receipt: describeReceipt(voucher, sign, language),
    expensesNok: sign * voucher.amountNok,
    amountNok: sign * voucher.amountNok,
  }));
}

function buildPrivateRecord({ date, distanceKm }: PrivateReportLine, language: Language): CsvRecord {
  return { rowType: REPORT_TEXTS[language].privateTrip, date: formatDate(date), privateKm: distanceKm };
}

function buildRecords({ snapshot }: Report): CsvRecord[] {
  const { language } = snapshot;
  const texts = REPORT_TEXTS[language];
  const numberedLines = listNumberedLines(snapshot);
  const lineRecords = numberedLines.flatMap((numberedLine) =>
    [buildTripRecord(numberedLine, language), ...buildExpenseRecords(numberedLine, language)].map((record) => ({
      ...record,
      tripNumber: numberedLine.tripNumber,
      change: isCorrection(snapshot) ? texts[numberedLine.change] : '',
    })),
  );
  const totals = computeReportTotals(snapshot);
  const allowances = numberedLines.map(splitAllowance);
  const totalRecord: CsvRecord = {
    rowType: texts.total,
    distanceKm: totals.totalKm,
    taxFreeNok: sumNok(allowances.map((allowance) => allowance.taxFreeNok)),
    taxableNok: sumNok(allowances.map((allowance) => allowance.taxableNok)),
    expensesNok: totals.expensesNok,
    amountNok: totals.totalNok,
  };
  return [...lineRecords, ...snapshot.privateLines.map((line) => buildPrivateRecord(line, language)), totalRecord];
}

/** A spreadsheet evaluates a cell that starts with one of these characters, unless an apostrophe precedes it. */
function neutraliseFormula(text: string): string {
  return /^\s*[=+\-@]/.test(text) ? `'${text}` : text;
}

/** Numbers have a decimal comma in both languages, since the file is for Norwegian Excel. */
function formatCell(value: string | number | undefined, decimalCount = 0): string {
  return typeof value === 'number' ? formatPlainDecimal(value, decimalCount, 'nb') : neutraliseFormula(value ?? '');
}

export function buildCsvRows(report: Report): string[][] {
  const { language, reference, claimant } = report.snapshot;
  const texts = REPORT_TEXTS[language];
  const columns = listCsvColumns(texts);
  const sharedFields: CsvRecord = {
    reference: report.kind === 'copy' ? `${reference} (${texts.copyNotice})` : reference,
    claimant: claimant.name,
    employeeNumber: claimant.employeeNumber,
  };
  const rows = buildRecords(report)
    .map((record) => ({ ...sharedFields, ...record }))
    .map((record) => columns.map(({ key, decimalCount }) => formatCell(record[key], decimalCount)));
  return [columns.map((column) => column.title), ...rows];
}

/** `unparse` is a parameter because this package has no dependencies. */
export function renderReportCsv(report: Report, unparse: UnparseCsv): string {
  return `${BYTE_ORDER_MARK}${unparse(buildCsvRows(report), { delimiter: ';', newline: '\r\n' })}\r\n`;
}
