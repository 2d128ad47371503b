import { and, eq, isNull, notInArray } from 'drizzle-orm';
import { hasErrorCode } from '../../../api/api-error';
import type { Database } from '../../../database/database';
import { refreshQueries } from '../../../database/refresh-queries';
import { dequeueEntries, moveEntryToEnd } from '../../../database/sync-queue.queries';
import { type QueueEntry, syncQueue } from '../../../database/sync.tables';
import type { Account } from '../../../session/account.types';
import { getRefusalCode, isContentRefusal, markEntryAsFailed } from './failed-entries.service';
import { uploadReceipt } from './receipt.service';
import { uploadTrack } from './track.service';

/** A file waits until the server has acknowledged its record. */
function listPendingFiles(database: Database): Promise<QueueEntry[]> {
  const editedKeys = database.select({ key: syncQueue.recordKey }).from(syncQueue).where(eq(syncQueue.type, 'edit'));
  return database
    .select()
    .from(syncQueue)
    .where(and(eq(syncQueue.type, 'file'), isNull(syncQueue.errorCode), notInArray(syncQueue.recordKey, editedKeys)))
    .orderBy(syncQueue.sequence);
}

async function uploadFile(account: Account, { entryId, kind, recordId }: QueueEntry): Promise<void> {
  try {
    await (kind === 'trip' ? uploadTrack(account, recordId) : uploadReceipt(account, recordId));
  } catch (error) {
    if (isContentRefusal(error)) return markEntryAsFailed(account, entryId, getRefusalCode(error));
    // `not_found` means that another device has deleted the record.
    if (!hasErrorCode(error, 'not_found')) {
      // The next pass tries the other files first, since this one may be too large for the signal.
      await account.database.write((transaction) => moveEntryToEnd(transaction, entryId));
      throw error;
    }
  }
  await account.database.write((transaction) => dequeueEntries(transaction, [entryId]));
  refreshQueries(account, ['sync']);
}

export async function uploadFiles(account: Account): Promise<void> {
  for (const entry of await account.database.read(listPendingFiles)) await uploadFile(account, entry);
}
