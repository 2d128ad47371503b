import { formatPeriod, normaliseLine } from '../../format';
import type { Report } from '../../records';
import { getReportTitle, REPORT_TEXTS } from '../document/report-texts';
import { getReportPeriod } from '../report-state';
import { buildCoverSection, buildDeclarationSection } from './cover-sections';
import { type Block, createElement, type Markup } from './markup';
import { paginateSections } from './paginate';
import { buildPayrollSection } from './payroll-section';
import { STYLESHEET } from './stylesheet';
import { buildPrivateTripSection, buildTripSection } from './trip-sections';
import { buildReceiptSection, buildVoucherSection, type ReceiptImages } from './voucher-sections';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function formatRunningTitle(report: Report): string {
  const { snapshot } = report;
  const period = formatPeriod(getReportPeriod(report), snapshot.language);
  return [getReportTitle(snapshot), normaliseLine(snapshot.claimant.name), period].join(' · ');
}

/** The first page states the title and the reference in its masthead. */
function renderHeader(report: Report, isFirstPage: boolean): Markup {
  const { language, reference } = report.snapshot;
  const texts = REPORT_TEXTS[language];
  const copyNotice = createElement('b', {}, [report.kind === 'copy' ? texts.copyNotice : '']);
  const title = createElement('span', {}, [isFirstPage ? '' : `${formatRunningTitle(report)} · ${reference}`]);
  return createElement('header', {}, [title, copyNotice]);
}

function renderPage(report: Report, blocks: Block[], pageNumber: number, pageCount: number): Markup {
  const texts = REPORT_TEXTS[report.snapshot.language];
  return createElement('section', {}, [
    renderHeader(report, pageNumber === 1),
    createElement('main', {}, blocks),
    createElement('footer', {}, [
      createElement('span', {}, [`${texts.regulation} ${texts.madeWith}.`]),
      createElement('span', {}, [`${texts.page} ${pageNumber} ${texts.pageOf} ${pageCount}`]),
    ]),
  ]);
}

/** Returns the document that the phone and the server print. A receipt that `receiptImages` lacks gets a notice. */
export function renderReportHtml(report: Report, receiptImages: ReceiptImages): string {
  const { snapshot } = report;
  const sections = [
    buildCoverSection(report),
    buildPayrollSection(report),
    buildDeclarationSection(snapshot),
    buildTripSection(snapshot),
    buildVoucherSection(snapshot),
    buildPrivateTripSection(snapshot),
    buildReceiptSection(snapshot, receiptImages),
  ];
  const pages = paginateSections(sections, REPORT_TEXTS[snapshot.language].sections.continued);
  const pageElements = pages.map((blocks, index) => renderPage(report, blocks, index + 1, pages.length));
  return [
    `<!DOCTYPE html><html lang="${snapshot.language}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    createElement('title', {}, [formatRunningTitle(report)]).source,
    `<style>${STYLESHEET}</style></head>`,
    createElement('body', {}, pageElements).source,
    '</html>',
  ].join('\n');
}
