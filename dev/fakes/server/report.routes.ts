import type { Report } from '@veilogg/domain/records';
import {
  composeReportMail,
  findSendRefusal,
  getReportFileName,
  listReceiptVouchers,
  recordDelivery,
  renderReportCsv,
  renderReportHtml,
  REPORT_FILE_FORMATS,
  REPORT_MEDIA_TYPES,
  type ReportFileFormat,
  type ReportSource,
  tagDeliveryWrites,
} from '@veilogg/domain/reports';
import Papa from 'papaparse';
import { FakeProblem } from './fake-problem';
import {
  createFileResponse,
  createJsonResponse,
  type FakeRequest,
  type FakeResponse,
  type FakeRoutes,
} from './fake-route';

function getReport({ id, requireAccount }: FakeRequest): Report {
  const report = requireAccount().findRecord('report', id);
  if (!report) throw new FakeProblem(404, 'not_found');
  return report;
}

function readSource({ state, requireAccount }: FakeRequest): ReportSource {
  const account = requireAccount();
  return {
    email: account.email,
    profile: account.findRecord('profile', account.id) ?? null,
    vehicles: account.listRecords('vehicle'),
    recipients: account.listRecords('recipient'),
    favourites: account.listRecords('favourite'),
    rateTables: { rates: state.rates, agreedRates: account.listRecords('agreedRate') },
    trips: account.listRecords('trip'),
    expenses: account.listRecords('expense'),
    suggestions: account.listRecords('suggestion'),
    reports: account.listRecords('report'),
    queuedReportIds: [],
    olderTrips: null,
  };
}

/** The fake has no Chromium, so its "PDF" is the HTML source, without receipt images. */
function renderFile(report: Report, format: ReportFileFormat): string {
  return format === 'pdf' ? renderReportHtml(report, new Map()) : renderReportCsv(report, Papa.unparse);
}

function mailReport(request: FakeRequest, report: Report): void {
  const { state, body, requireAccount } = request;
  const { isResendConfirmed } = body as { isResendConfirmed?: boolean };
  if (report.isDeliveryUncertain && !isResendConfirmed) throw new FakeProblem(409, 'delivery_uncertain');
  const refusal = findSendRefusal(report, readSource(request));
  if (refusal) throw new FakeProblem(409, refusal);
  const hasAllReceipts = listReceiptVouchers(report.snapshot).every(({ expenseId, receiptUri }) =>
    requireAccount().receipts.has(`${expenseId}/${receiptUri}`),
  );
  if (!hasAllReceipts && report.kind !== 'copy') throw new FakeProblem(409, 'receipt_not_uploaded');
  if (state.isMailRefused) throw new FakeProblem(502, 'mail_failed');

  state.mails.push({
    to: report.snapshot.recipient.email,
    subject: composeReportMail(report).subject,
    attachments: REPORT_FILE_FORMATS.map((format) => ({
      fileName: getReportFileName(report, format),
      content: renderFile(report, format),
    })),
  });
}

function createHeaderResponse({ snapshot, ...header }: Report): FakeResponse {
  return createJsonResponse(header);
}

export const reportRoutes: FakeRoutes = {
  'GET /reports/{id}/pdf': (request) =>
    createFileResponse(renderFile(getReport(request), 'pdf'), REPORT_MEDIA_TYPES.pdf),
  'GET /reports/{id}/csv': (request) =>
    createFileResponse(renderFile(getReport(request), 'csv'), REPORT_MEDIA_TYPES.csv),

  'POST /reports/{id}/send'(request) {
    const report = getReport(request);
    if (report.status === 'sent') return createHeaderResponse(report);
    const { deliveryMethod } = request.body as { deliveryMethod?: string };
    if (deliveryMethod !== 'external') mailReport(request, report);
    const writes = recordDelivery(report, readSource(request), request.state.getNow());
    request.requireAccount().writeVersions(tagDeliveryWrites(writes));
    return createHeaderResponse(writes.sentReport);
  },
};
