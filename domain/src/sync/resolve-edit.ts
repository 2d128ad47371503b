import { priceTrip } from '../allowance';
import type { Expense, Suggestion, TaggedRecord, Trip } from '../records';
import { resolvePushedReport } from '../reports';
import { hasTripChanged } from './claimed-trips';
import type { PushContext } from './push-context';
import { fillTripAddresses, listTripAddresses } from './trip-addresses';

/** Follows `splitFromTripId` to a stored trip, through parts that are new in the same push. */
function findSplitOrigin(trip: Trip, { records, pushedTrips }: PushContext): Trip | undefined {
  const visitedIds = new Set<string>();
  let originId = trip.splitFromTripId;
  while (originId !== null && !visitedIds.has(originId)) {
    const origin = records.findRecord('trip', originId);
    if (origin) return origin;
    visitedIds.add(originId);
    originId = pushedTrips.get(originId)?.splitFromTripId ?? null;
  }
  return undefined;
}

function findInheritedReportId(newTrip: Trip, context: PushContext): string | null {
  if (newTrip.splitFromTripId === null) return null;
  const origin = findSplitOrigin(newTrip, context);
  if (origin) return origin.reportId;
  // The origin is deleted, so only the client knows that these kilometres were claimed.
  return context.records.findRecord('report', newTrip.reportId)?.status === 'sent' ? newTrip.reportId : null;
}

function resolveTrip(edit: Trip, context: PushContext): Trip {
  const state = edit.state === 'reported' ? 'complete' : edit.state;
  const stored = context.records.findRecord('trip', edit.id);
  if (!stored) {
    const { rateId, perKmNok, passengerPerKmNok } = findSplitOrigin(edit, context) ?? edit;
    const reportId = findInheritedReportId(edit, context);
    return priceTrip({ ...edit, state, reportId, rateId, perKmNok, passengerPerKmNok }, context.rateTables);
  }

  const trip = fillTripAddresses(edit, listTripAddresses(stored));
  if (stored.reportId !== null && !hasTripChanged(stored, trip)) return { ...stored, updatedAt: edit.updatedAt };
  const { reportId, rateId, perKmNok, passengerPerKmNok } = stored;
  return priceTrip({ ...trip, state, reportId, rateId, perKmNok, passengerPerKmNok }, context.rateTables);
}

/** An edit from before a merge names the trip that the merge deleted; the record stays on the merged trip. */
function resolveTripChild<Child extends Expense | Suggestion>(
  kind: 'expense' | 'suggestion',
  edit: Child,
  { records }: PushContext,
): Child {
  const stored = records.findRecord(kind, edit.id);
  return stored && records.isDeleted({ kind: 'trip', id: edit.tripId }) ? { ...edit, tripId: stored.tripId } : edit;
}

/** Returns the edit with the server's values in the fields that a client cannot set. */
export function resolveEdit({ kind, record }: TaggedRecord, context: PushContext): TaggedRecord {
  switch (kind) {
    case 'trip':
      return { kind, record: resolveTrip(record, context) };
    case 'expense':
      return { kind, record: resolveTripChild(kind, record, context) };
    case 'suggestion':
      return { kind, record: resolveTripChild(kind, record, context) };
    case 'report':
      return { kind, record: resolvePushedReport(record, context.records.findRecord(kind, record.id)) };
    default:
      return { kind, record } as TaggedRecord;
  }
}
