import {
  capitaliseFirstLetter,
  formatDate,
  formatKm,
  formatNok,
  formatPeriod,
  normaliseLine,
  toOsloDateTime,
} from '../../format';
import type { Report, ReportSnapshot } from '../../records';
import { getReportTitle, getTotalLabel, isCorrection, REPORT_TEXTS } from '../document/report-texts';
import { buildPayrollSummary, sumPayrollRows, TAX_TREATMENTS } from '../payroll-summary';
import { getReportPeriod } from '../report-state';
import { computeReportTotals } from '../report-totals';
import type { Block } from './markup';
import type { Section } from './paginate';
import { CONTENT_WIDTH_PX } from './stylesheet';
import { type Cell, styleText, sumWidths, typesetRow } from './table';

type KeyFigure = [label: string, value: string];

function typesetMasthead({ snapshot }: Report): Block[] {
  const texts = REPORT_TEXTS[snapshot.language];
  const referenceCell = [styleText('label', texts.reference), styleText('name', snapshot.reference)];
  const correctsCell =
    snapshot.correctedReference === null
      ? []
      : [styleText('label', texts.corrects), styleText('name', snapshot.correctedReference)];
  return typesetRow(
    'masthead',
    [{ widthPx: 700 }, { widthPx: 170, isNumeric: true }, { widthPx: 170, isNumeric: true }],
    [[styleText('title', getReportTitle(snapshot))], correctsCell, referenceCell],
  );
}

/** A party without a name is left out. */
function createPartyCell(label: string, name: string, details: string[]): Cell {
  return name === '' ? [] : [styleText('label', label), styleText('name', normaliseLine(name)), ...details];
}

function typesetParties(report: Report): Block[] {
  const { language, claimant, employerName, recipient, lines, previousLines } = report.snapshot;
  const texts = REPORT_TEXTS[language];
  const regNos = new Set([...lines, ...previousLines].map((line) => line.vehicleRegNo).filter(Boolean));
  const employeeNumber = claimant.employeeNumber && `${texts.employeeNumber} ${claimant.employeeNumber}`;
  const periodName = capitaliseFirstLetter(formatPeriod(getReportPeriod(report), language));
  const periodDates = `${formatDate(report.periodFrom)}–${formatDate(report.periodTo)}`;
  const recipientDetails =
    recipient.name === employerName || employerName === ''
      ? [recipient.email]
      : [`${texts.recipient}: ${recipient.name}`, recipient.email];
  return typesetRow(
    'parties',
    [{ widthPx: 340 }, { widthPx: 340 }, { widthPx: 170 }, { widthPx: 190, isNumeric: true }],
    [
      createPartyCell(texts.claimant, claimant.name, [claimant.postalAddress, employeeNumber]),
      createPartyCell(
        employerName ? texts.employer : texts.recipient,
        employerName || recipient.name,
        recipientDetails,
      ),
      createPartyCell(texts.vehicle, [...regNos].join(', ') || texts.ownCar, regNos.size > 0 ? [texts.ownCar] : []),
      createPartyCell(texts.period, periodName, periodName === periodDates ? [] : [periodDates]),
    ],
  );
}

function listClaimFigures(snapshot: ReportSnapshot): KeyFigure[] {
  const { language } = snapshot;
  const payrollRows = buildPayrollSummary(snapshot);
  return TAX_TREATMENTS.map((treatment) => [
    REPORT_TEXTS[language].treatments[treatment],
    formatNok(sumPayrollRows(payrollRows, treatment), language),
  ]);
}

function listCorrectionFigures({ language, lines, previousLines }: ReportSnapshot): KeyFigure[] {
  const texts = REPORT_TEXTS[language];
  const previousNok = computeReportTotals({ lines: previousLines, previousLines: [] }).totalNok;
  const currentNok = computeReportTotals({ lines, previousLines: [] }).totalNok;
  return [
    [texts.previouslyClaimed, formatNok(previousNok, language)],
    [texts.correctAmount, formatNok(currentNok, language)],
  ];
}

function typesetKeyFigures(report: Report): Block[] {
  const { snapshot } = report;
  const { language } = snapshot;
  const texts = REPORT_TEXTS[language];
  const totals = computeReportTotals(snapshot);
  const figures: KeyFigure[] = [
    [isCorrection(snapshot) ? texts.changedTripCount : texts.tripCount, String(totals.tripCount)],
    [isCorrection(snapshot) ? texts.distanceChange : texts.distance, formatKm(totals.totalKm, language)],
    ...(isCorrection(snapshot) ? listCorrectionFigures(snapshot) : listClaimFigures(snapshot)),
  ];
  const totalFigure: KeyFigure = [getTotalLabel(report, language), formatNok(totals.totalNok, language)];
  const columns = figures.map((_, index) => ({ widthPx: index === 0 ? 110 : 185 }));
  return typesetRow(
    'figures',
    [...columns, { widthPx: CONTENT_WIDTH_PX - sumWidths(columns), isNumeric: true }],
    [...figures, totalFigure].map(([label, value]) => [styleText('label', label), styleText('figure', value)]),
  );
}

export function buildCoverSection(report: Report): Section {
  return { rows: [...typesetMasthead(report), ...typesetParties(report), ...typesetKeyFigures(report)] };
}

export function buildDeclarationSection({ language, claimant, signedAt }: ReportSnapshot): Section {
  const texts = REPORT_TEXTS[language];
  const { date, time } = toOsloDateTime(signedAt);
  const declarationCell = [
    texts.declaration,
    styleText('strong', `${texts.signedElectronically} ${formatDate(date)} ${time}: ${normaliseLine(claimant.name)}`),
    styleText('note', `${claimant.email} (${texts.verifiedEmail})`),
  ];
  return {
    title: texts.declarationTitle,
    rows: typesetRow(
      'signature',
      [{ widthPx: 540 }, { widthPx: 250 }, { widthPx: 250 }],
      [declarationCell, [styleText('note', texts.signatureLine)], [styleText('note', texts.attestationLine)]],
    ),
  };
}
