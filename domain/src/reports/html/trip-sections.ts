import { sumKm } from '../../allowance';
import { formatDate, formatDecimal, formatKm, toOsloDateTime } from '../../format';
import type { Language, ReportLine, ReportSnapshot } from '../../records';
import { describeDistance, describePlace, describeVisit } from '../document/describe-line';
import { listNumberedLines, type NumberedLine } from '../document/numbered-lines';
import { isCorrection, REPORT_TEXTS } from '../document/report-texts';
import { computeLineTotal, computeReportTotals, sumLineExpenses } from '../report-totals';
import type { Section } from './paginate';
import { type Cell, type Column, styleText, typesetHeadRow, typesetRow, typesetTotalRow } from './table';

function listTripColumns(language: Language): Column[] {
  const { columns, total } = REPORT_TEXTS[language];
  return [
    { title: columns.number, widthPx: 42 },
    { title: columns.dateAndTime, widthPx: 84 },
    { title: columns.route, widthPx: 318 },
    { title: columns.purpose, widthPx: 162 },
    { title: columns.supplements, widthPx: 122 },
    { title: columns.km, widthPx: 54, isNumeric: true },
    { title: columns.rate, widthPx: 42, isNumeric: true },
    { title: columns.allowance, widthPx: 78, isNumeric: true },
    { title: columns.expenses, widthPx: 68, isNumeric: true },
    { title: total, widthPx: 70, isNumeric: true },
  ];
}

function createTimeCell(line: ReportLine): Cell {
  const start = toOsloDateTime(line.startedAt);
  const end = toOsloDateTime(line.endedAt);
  if (start.date === end.date) return [formatDate(start.date), styleText('note', `${start.time}–${end.time}`)];
  return [
    formatDate(start.date),
    styleText('note', `${start.time} –`),
    formatDate(end.date),
    styleText('note', end.time),
  ];
}

function createRouteCell(line: ReportLine, language: Language): Cell {
  const texts = REPORT_TEXTS[language];
  return [
    `${texts.from}: ${line.startAddress}`,
    ...line.visits.map((visit) => `${texts.via}: ${describeVisit(visit)}`),
    `${texts.to}: ${describePlace(line.endAddress, line.favouriteName)}`,
    styleText('note', line.routeNote && `${texts.routeNote}: ${line.routeNote}`),
    styleText('note', describeDistance(line, language)),
  ];
}

function createSupplementCell(line: ReportLine, language: Language): Cell {
  const notes = line.terms
    .filter((term) => term.kind !== 'distance')
    .map(({ kind, distanceKm, perKmNok }) => {
      const product = `${formatKm(distanceKm, language)}\u00a0×\u00a0${formatDecimal(perKmNok, 2, language)}`;
      return styleText(
        'note',
        kind === 'passenger' ? product : `${REPORT_TEXTS[language].payrollKinds[kind]} ${product}`,
      );
    });
  return [line.passengerNames.join(', '), ...notes];
}

function describeVoucherRange({ vouchers }: NumberedLine, language: Language): string {
  const voucherNumbers = vouchers.map((voucher) => voucher.voucherNumber);
  const range = [...new Set([Math.min(...voucherNumbers), Math.max(...voucherNumbers)])].join('–');
  return `${REPORT_TEXTS[language].columns.voucher} ${range}`;
}

function createAmountCells(numberedLine: NumberedLine, language: Language): Cell[] {
  const { line, sign } = numberedLine;
  const distanceTerm = line.terms.find((term) => term.kind === 'distance');
  const hasOtherGpsFigure = line.gpsDistanceKm !== null && line.gpsDistanceKm !== line.distanceKm;
  const gpsNote = hasOtherGpsFigure ? `GPS ${formatDecimal(line.gpsDistanceKm ?? 0, 1, language)}` : '';
  const expenseCell =
    line.expenses.length === 0
      ? []
      : [
          formatDecimal(sign * sumLineExpenses(line), 2, language),
          styleText('note', describeVoucherRange(numberedLine, language)),
        ];
  return [
    [formatDecimal(sign * line.distanceKm, 1, language), styleText('note', gpsNote)],
    distanceTerm ? [formatDecimal(distanceTerm.perKmNok, 2, language)] : [],
    [formatDecimal(sign * line.amountNok, 2, language)],
    expenseCell,
    [styleText('strong', formatDecimal(sign * computeLineTotal(line), 2, language))],
  ];
}

export function buildTripSection(snapshot: ReportSnapshot): Section {
  const { language } = snapshot;
  const texts = REPORT_TEXTS[language];
  const columns = listTripColumns(language);
  const numberedLines = listNumberedLines(snapshot);
  const hasSeveralVehicles = new Set(numberedLines.map(({ line }) => line.vehicleRegNo)).size > 1;
  const rows = numberedLines.flatMap((numberedLine) => {
    const { line, sign, tripNumber, change } = numberedLine;
    const changeLabel = styleText('strong', isCorrection(snapshot) ? texts[change] : '');
    const vehicleNote = styleText('note', hasSeveralVehicles ? line.vehicleRegNo : '');
    return typesetRow(sign === 1 ? 'line' : 'reversed', columns, [
      [String(tripNumber)],
      [changeLabel, ...createTimeCell(line), vehicleNote],
      createRouteCell(line, language),
      [line.purpose],
      createSupplementCell(line, language),
      ...createAmountCells(numberedLine, language),
    ]);
  });
  const { totalKm, allowanceNok, expensesNok, totalNok } = computeReportTotals(snapshot);
  const amounts = [allowanceNok, expensesNok, totalNok].map((amountNok) => formatDecimal(amountNok, 2, language));
  const totalLabel = isCorrection(snapshot) ? texts.difference : texts.total;
  return {
    title: isCorrection(snapshot) ? texts.sections.changedTrips : texts.sections.trips,
    head: typesetHeadRow(columns),
    rows,
    total: typesetTotalRow(columns, totalLabel, [formatDecimal(totalKm, 1, language), '', ...amounts]),
  };
}

export function buildPrivateTripSection({ language, privateLines }: ReportSnapshot): Section {
  const texts = REPORT_TEXTS[language];
  const columns: Column[] = [
    { title: texts.columns.date, widthPx: 880 },
    { title: texts.columns.km, widthPx: 160, isNumeric: true },
  ];
  const totalKm = sumKm(privateLines.map((line) => line.distanceKm));
  return {
    title: texts.sections.privateTrips,
    head: typesetHeadRow(columns),
    rows: privateLines.flatMap(({ date, distanceKm }) =>
      typesetRow('line', columns, [[formatDate(date)], [formatDecimal(distanceKm, 1, language)]]),
    ),
    total: typesetTotalRow(columns, texts.total, [formatDecimal(totalKm, 1, language)]),
  };
}
