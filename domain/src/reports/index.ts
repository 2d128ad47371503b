export * from './default-recipient';
export { listNumberedLines, listReceiptVouchers } from './document/numbered-lines';
export { renderReportCsv } from './document/report-csv';
export * from './document/report-files';
export * from './document/report-mail';
export { DEFAULT_REPORT_LANGUAGE, getTotalLabel, isCorrection, REPORT_TEXTS } from './document/report-texts';
export * from './generate-report';
export { renderReportHtml } from './html/report-html';
export * from './payroll-summary';
export * from './record-delivery';
export { isReceiptRequired, type ReportIssue } from './report-issues';
export * from './report-messages';
export { getSurroundingPeriod } from './report-overlaps';
export {
  canGenerateReport,
  type ClaimOptions,
  type ClaimPreview,
  previewClaim,
  previewCorrection,
  type ReportPreview,
} from './report-preview';
export * from './report-record';
export { getOriginalId, type OlderTrips, type ReportSource } from './report-source';
export * from './report-state';
export * from './report-totals';
export * from './send-refusal';
export * from './year-overview';
