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
  // A device that has not seen an uncertain delivery has not asked the driver about it.
  const hasUnseenDelivery = storedReport.isDeliveryUncertain && !pushedReport.isDeliveryUncertain;
  const isDiscarded =
    storedReport.status === 'sent' || hasUnseenDelivery ? storedReport.isDiscarded : pushedReport.isDiscarded;
  return { ...storedReport, updatedAt: pushedReport.updatedAt, isDiscarded };
}
