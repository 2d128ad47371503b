import { type Confirmation, undoConfirmations } from '@veilogg/domain/proposals';
import type { ChangeSet } from '@veilogg/domain/records';
import { v4 as createUuid } from 'uuid';
import type { Database } from '../../../database/database';
import { listRecords } from '../../../database/record.queries';
import { trips } from '../../../database/record.tables';
import { isInList } from '../../../database/sql-lists';

export async function getUndoChanges(transaction: Database, confirmations: Confirmation[]): Promise<ChangeSet> {
  const tripIds = confirmations.map(({ trip }) => trip.id);
  const currentTrips = await listRecords(transaction, 'trip', isInList(trips.id, tripIds));
  return undoConfirmations(confirmations, currentTrips, createUuid);
}
