import type { ReportHeader } from '@veilogg/domain/records';
import { getReportState, previewCorrection, type ReportState } from '@veilogg/domain/reports';
import type { Database } from '../../../database/database';
import type { UserIdentity } from '../../../preferences/preferences';
import { findReportDetail, listQueuedReportIds, listReportHeaders } from './report.queries';

export interface ReportListItem {
  header: ReportHeader;
  state: ReportState;
  needsAction: boolean;
}

/** False for a flagged claim whose changes were undone. */
async function needsCorrection(database: Database, user: UserIdentity, claimId: string): Promise<boolean> {
  const detail = await findReportDetail(database, user, claimId);
  return detail !== null && previewCorrection(detail.source, detail.report, null).totals.tripCount > 0;
}

export async function listReportItems(database: Database, user: UserIdentity): Promise<ReportListItem[]> {
  const queuedReportIds = await listQueuedReportIds(database);
  const items: ReportListItem[] = [];
  for (const header of await listReportHeaders(database)) {
    const state = getReportState(header, queuedReportIds);
    if (state === 'discarded') continue;
    const needsAction =
      state === 'changed'
        ? await needsCorrection(database, user, header.id)
        : state === 'generated' || state === 'uncertain';
    items.push({ header, state, needsAction });
  }
  return items;
}
