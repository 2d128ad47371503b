import { priceTrip } from '../allowance';
import type { Expense, Suggestion, TaggedRecord, Trip } from '../records';
import { resolvePushedReport } from '../reports';
import { hasTripChanged } from './claimed-trips';
import type { PushContext } from './push-context';
import { fillTripAddresses, listTripAddresses } from './trip-addresses';
import { reconcileRoute } from './trip-routes';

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

/** Once the origin of a split is deleted, only the client knows that the part's kilometres were claimed. */
function findOrphanedClaim({ splitFromTripId, reportId }: Trip, { records }: PushContext): string | null {
  return splitFromTripId !== null && records.findRecord('report', reportId)?.status === 'sent' ? reportId : null;
}

/** Prices `trip` with the claim and the rate of `source`. Only sending a report sets the state `reported`. */
function priceEditedTrip(trip: Trip, source: Trip, { rateTables }: PushContext): Trip {
  const state = trip.state === 'reported' ? 'complete' : trip.state;
  const { reportId, rateId, perKmNok, passengerPerKmNok } = source;
  return priceTrip({ ...trip, state, reportId, rateId, perKmNok, passengerPerKmNok }, rateTables);
}

function resolveTrip(edit: Trip, context: PushContext): Trip {
  const stored = context.records.findRecord('trip', edit.id);
  if (!stored) {
    const origin = findSplitOrigin(edit, context) ?? { ...edit, reportId: findOrphanedClaim(edit, context) };
    return priceEditedTrip(edit, origin, context);
  }

  const trip = fillTripAddresses(reconcileRoute(edit, stored, context.replacedTracks), listTripAddresses(stored));
  if (stored.reportId !== null && !hasTripChanged(stored, trip)) return { ...stored, updatedAt: edit.updatedAt };
  return priceEditedTrip(trip, stored, context);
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
