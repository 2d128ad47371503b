import { getReportFileName, REPORT_MEDIA_TYPES, type ReportFileFormat } from '@veilogg/domain/reports';
import { runSnapshotRead } from '../../database/connection';
import { idParamsSchema } from '../../http/field.schemas';
import { defineRoute, type Route } from '../../http/route';
import { periodQuerySchema } from '../logbook/logbook.schemas';
import { getRecord } from '../records/record.queries';
import { getReportFiles } from './report-file.service';
import { reportHeaderSchema } from './report-record.schemas';
import { listReportHeaders, readPeriodSource, readReportSource } from './report.queries';
import { reportListSchema, reportSourceSchema, sendRequestSchema } from './report.schemas';
import { recordExternalDelivery, sendReportByMail } from './send.service';

function defineFileRoute(format: ReportFileFormat, operationId: string): Route {
  return defineRoute({
    method: 'get',
    path: `/reports/{id}/${format}`,
    operationId,
    summary: `Get the ${format.toUpperCase()} file of a report`,
    access: 'verified',
    params: idParamsSchema,
    response: REPORT_MEDIA_TYPES[format],
    problems: { 404: ['not_found'], 409: ['receipt_not_uploaded'], 413: ['report_too_large'], 503: ['pdf_failed'] },
    async handle({ context, session, params }) {
      const report = await getRecord(context.database, session.userId, 'report', params.id);
      const files = await getReportFiles(context, session.userId, report);
      return { content: files[format], fileName: getReportFileName(report, format) };
    },
  });
}

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/reports',
    operationId: 'listReports',
    summary: 'List the reports that are not discarded, without their snapshots',
    access: 'verified',
    response: reportListSchema,
    handle: async ({ context, session }) => ({ reports: await listReportHeaders(context.database, session.userId) }),
  }),
  defineRoute({
    method: 'get',
    path: '/report-source',
    operationId: 'getPeriodSource',
    summary: 'Get the records that the preview of a claim needs',
    access: 'verified',
    query: periodQuerySchema,
    response: reportSourceSchema,
    handle: ({ context, session, query }) =>
      runSnapshotRead(context.database, (executor) => readPeriodSource(executor, session, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/{id}/source',
    operationId: 'getReportSource',
    summary: 'Get a report with the records that checking or correcting it needs',
    access: 'verified',
    params: idParamsSchema,
    response: reportSourceSchema,
    problems: { 404: ['not_found'] },
    handle: ({ context, session, params }) =>
      runSnapshotRead(context.database, async (executor) =>
        readReportSource(executor, session, await getRecord(executor, session.userId, 'report', params.id)),
      ),
  }),
  defineFileRoute('pdf', 'getReportPdf'),
  defineFileRoute('csv', 'getReportCsv'),
  defineRoute({
    method: 'post',
    path: '/reports/{id}/send',
    operationId: 'sendReport',
    summary: 'Mail a pushed report, or record that the driver delivered it. Repeating the request sends nothing more',
    access: 'verified',
    params: idParamsSchema,
    body: sendRequestSchema,
    response: reportHeaderSchema,
    problems: {
      404: ['not_found'],
      409: ['report_stale', 'trips_already_claimed', 'receipt_not_uploaded', 'send_in_progress', 'delivery_uncertain'],
      413: ['report_too_large'],
      429: ['rate_limited'],
      502: ['mail_failed', 'recipient_rejected'],
      503: ['pdf_failed'],
      504: ['delivery_uncertain'],
    },
    async handle({ context, session, params, body }) {
      const request = { session, reportId: params.id, isResendConfirmed: body.isResendConfirmed ?? false };
      const deliverReport = body.deliveryMethod === 'external' ? recordExternalDelivery : sendReportByMail;
      const { snapshot, ...header } = await deliverReport(context, request);
      return header;
    },
  }),
];
