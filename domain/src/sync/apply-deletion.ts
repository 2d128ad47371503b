import type { RecordKey, TaggedRecord } from '../records';
import { flagClaimAsChanged } from './claimed-trips';
import type { MutationOutcome, PushContext } from './push-context';

/** A deletion wins against every edit, whatever their stamps, because the track and receipts cannot be restored. */
export function applyDeletion({ kind, id }: RecordKey, { records, now }: PushContext): MutationOutcome {
  // A report is discarded and never deleted, because an offline device may already have shared its files.
  if (kind === 'profile' || kind === 'report') return { status: 'rejected', code: 'invalid_record', fields: ['kind'] };

  if (kind === 'trip') flagClaimAsChanged(records, id);
  const expense = kind === 'expense' ? records.findRecord(kind, id) : undefined;
  if (expense) flagClaimAsChanged(records, expense.tripId);

  records.writeVersion({ kind, id, updatedAt: now, deleted: true });
  return { status: 'stored' };
}

/** Moves the expenses and suggestions of each deleted trip to the trip that it was merged into, or else deletes them. */
export function resolveOrphans({ records, now }: PushContext): void {
  for (const kind of ['expense', 'suggestion'] as const) {
    const orphans = records.listRecords(kind).filter(({ tripId }) => records.isDeleted({ kind: 'trip', id: tripId }));
    for (const orphan of orphans) {
      const tripId = records.findMergedTrip(orphan.tripId)?.id;
      if (tripId) records.writeVersion({ kind, record: { ...orphan, tripId } } as TaggedRecord);
      else records.writeVersion({ kind, id: orphan.id, updatedAt: now, deleted: true });
    }
  }
}
