import type { Report } from '../records';
import { computeReportTotals, listTripIds } from './report-totals';

type ClientReportFields = Pick<
  Report,
  | 'id'
  | 'updatedAt'
  | 'kind'
  | 'originalReportId'
  | 'recipientId'
  | 'periodFrom'
  | 'periodTo'
  | 'isDiscarded'
  | 'snapshot'
>;

/** Completes `fields` with those derived from the snapshot, and with the server-owned fields of an unsent report. */
export function createGeneratedReport(fields: ClientReportFields): Report {
  const { snapshot } = fields;
  const { totalKm, totalNok, expensesNok } = computeReportTotals(snapshot);
  return {
    ...fields,
    reference: snapshot.reference,
    recipientName: snapshot.recipient.name,
    tripIds: listTripIds(snapshot),
    totalKm,
    totalNok,
    expensesNok,
    status: 'generated',
    sentAt: null,
    isChangedAfterSending: false,
    isDeliveryUncertain: false,
  };
}

/** Returns what the server stores for a pushed report. A stored report is frozen, but can be discarded until sent. */
export function resolvePushedReport(pushedReport: Report, storedReport: Report | undefined): Report {
  if (!storedReport) return createGeneratedReport(pushedReport);
  const isDiscarded = pushedReport.isDiscarded && storedReport.status !== 'sent';
  return { ...storedReport, updatedAt: pushedReport.updatedAt, isDiscarded };
}
