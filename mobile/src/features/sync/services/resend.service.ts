import { RECORD_KINDS, type TaggedRecord, tagRecords } from '@veilogg/domain/records';
import { createMutations, getRecordKey, selectRecords } from '@veilogg/domain/sync';
import { v4 as createUuid } from 'uuid';
import type { Database } from '../../../database/database';
import { listRecords } from '../../../database/record.queries';
import { refreshQueries } from '../../../database/refresh-queries';
import { enqueueFiles, enqueueMutations } from '../../../database/sync-queue.queries';
import { updateSyncState } from '../../../database/sync-state.queries';
import { confirmedDeletions } from '../../../database/sync.tables';
import type { Account } from '../../../session/account.types';
import { enqueueDelivery } from '../../reports/services/report.queries';

async function listAllRecords(database: Database): Promise<TaggedRecord[]> {
  const recordsByKind: TaggedRecord[][] = [];
  for (const kind of RECORD_KINDS) recordsByKind.push(tagRecords(kind, await listRecords(database, kind)));
  return recordsByKind.flat();
}

function hasFile({ kind, record }: TaggedRecord): boolean {
  return (kind === 'trip' && record.trackVersion !== null) || (kind === 'expense' && record.receiptUri !== null);
}

/** In the order of sending, because a correction is recorded against its sent claim. */
async function enqueueSentReports(transaction: Database, records: TaggedRecord[]): Promise<void> {
  const deliveries = selectRecords(records, 'report').flatMap(({ id, sentAt }) => (sentAt ? { id, sentAt } : []));
  deliveries.sort((a, b) => a.sentAt.localeCompare(b.sentAt));
  for (const { id } of deliveries) await enqueueDelivery(transaction, id);
}

/**
 * Queues every record, deletion, file and delivery for a server that was restored from a backup, and restarts the pull.
 * The records keep their stamps, so none replaces a later edit.
 */
export async function enqueueAllLocalData(account: Account): Promise<void> {
  await account.database.write(async (transaction) => {
    const upserts = await listAllRecords(transaction);
    const deletions = await transaction.select().from(confirmedDeletions);
    await enqueueMutations(transaction, createMutations({ upserts, deletions }, createUuid));
    await enqueueFiles(transaction, upserts.filter(hasFile).map(getRecordKey));
    await enqueueSentReports(transaction, upserts);
    await updateSyncState(transaction, { cursor: null });
  });
  refreshQueries(account, ['sync']);
}
