import type { TaggedRecord } from '../records';
import { validateRecord } from '../validation';
import { flagClaimAsChanged, hasExpenseChanged, hasTripChanged } from './claimed-trips';
import type { MutationOutcome, PushContext } from './push-context';
import { getRecordKey } from './record-version';
import { listReferences } from './references';
import { resolveEdit } from './resolve-edit';
import { capStamp, isSuperseded } from './stamps';
import type { WorkingSet } from './working-set';

function findRejection(edit: TaggedRecord, { records, userId }: PushContext): MutationOutcome | undefined {
  const invalidFields = validateRecord(edit).map((issue) => issue.field);
  if (edit.kind === 'profile' && edit.record.id !== userId) invalidFields.push('id');
  if (invalidFields.length > 0) return { status: 'rejected', code: 'invalid_record', fields: invalidFields };

  const unknownReference = listReferences(edit).find((reference) => !records.findVersion(reference));
  return unknownReference && { status: 'rejected', code: 'unknown_reference', fields: [unknownReference.field] };
}

function belongsToDeletedTrip({ record }: TaggedRecord, records: WorkingSet): boolean {
  return 'tripId' in record && records.isDeleted({ kind: 'trip', id: record.tripId });
}

/** Lists the trips whose claim, if they have one, no longer matches once the edit is stored. */
function listAffectedTripIds({ kind, record }: TaggedRecord, records: WorkingSet): string[] {
  if (kind === 'trip' && record.reportId !== null) {
    const stored = records.findRecord(kind, record.id);
    return !stored || hasTripChanged(stored, record) ? [record.id] : [];
  }
  if (kind === 'expense') {
    const stored = records.findRecord(kind, record.id);
    if (!stored) return [record.tripId];
    return hasExpenseChanged(stored, record) ? [stored.tripId, record.tripId] : [];
  }
  return [];
}

function hasNewTrack({ kind, record }: TaggedRecord, records: WorkingSet): boolean {
  return kind === 'trip' && record.trackVersion !== records.findRecord(kind, record.id)?.trackVersion;
}

export function applyUpsert(upsert: TaggedRecord, context: PushContext): MutationOutcome {
  const { records, now } = context;
  const rejection = findRejection(upsert, context);
  if (rejection) return rejection;

  const edit = resolveEdit(upsert, context);
  const stored = records.findRecord(edit.kind, edit.record.id);
  // A new route is stored even if the edit's other fields have lost.
  if (stored && !hasNewTrack(edit, records) && isSuperseded(edit.record, stored)) return { status: 'superseded' };
  if (belongsToDeletedTrip(edit, records)) {
    records.writeVersion({ ...getRecordKey(edit), updatedAt: now, deleted: true });
    return { status: 'superseded' };
  }

  const affectedTripIds = listAffectedTripIds(edit, records);
  const updatedAt = capStamp(edit.record.updatedAt, now, stored?.updatedAt);
  records.writeVersion({ kind: edit.kind, record: { ...edit.record, updatedAt } } as TaggedRecord);
  for (const tripId of affectedTripIds) flagClaimAsChanged(records, tripId);
  return { status: 'stored' };
}
