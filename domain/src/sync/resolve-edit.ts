import { priceTrip } from '../allowance';
import { type Expense, getOriginTripId, type Suggestion, type TaggedRecord, type Trip } from '../records';
import { resolvePushedReport } from '../reports';
import { hasTripChanged } from './claimed-trips';
import type { PushContext } from './push-context';
import { fillTripAddresses, listTripAddresses } from './trip-addresses';
import { reconcileRoute } from './trip-routes';

/** Follows the origins of `trip` to a stored one, through trips that are new in the same push. */
function findStoredOrigin(trip: Trip, { records, pushedTrips }: PushContext): Trip | undefined {
  const visitedIds = new Set<string>();
  let originId = getOriginTripId(trip);
  while (originId !== null && !visitedIds.has(originId)) {
    const storedOrigin = records.findRecord('trip', originId);
    const pushedOrigin = pushedTrips.get(originId);
    if (storedOrigin || !pushedOrigin) return storedOrigin;
    visitedIds.add(originId);
    originId = getOriginTripId(pushedOrigin);
  }
  return undefined;
}

/** Another device may have claimed only one of the trips that an offline device merged. */
function findClaimedMergeSource({ mergedTripIds }: Trip, { records }: PushContext): Trip | undefined {
  return mergedTripIds.map((id) => records.findRecord('trip', id)).find((trip) => trip?.reportId);
}

/** Once the origin of a split or merge is deleted, only the client knows that the trip's kilometres were claimed. */
function findOrphanedClaim(trip: Trip, { records }: PushContext): string | null {
  const isSent = records.findRecord('report', trip.reportId)?.status === 'sent';
  return isSent && getOriginTripId(trip) !== null ? trip.reportId : null;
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
    const origin = findClaimedMergeSource(edit, context) ??
      findStoredOrigin(edit, context) ?? { ...edit, reportId: findOrphanedClaim(edit, context) };
    return priceEditedTrip(edit, origin, context);
  }

  const trip = fillTripAddresses(reconcileRoute(edit, stored), listTripAddresses(stored));
  if (stored.reportId !== null && !hasTripChanged(stored, trip)) return { ...stored, updatedAt: edit.updatedAt };
  return priceEditedTrip(trip, stored, context);
}

/** An edit from before a merge names a trip that the merge deleted; the record belongs to the merged trip. */
function resolveTripChild<Child extends Expense | Suggestion>(
  kind: 'expense' | 'suggestion',
  edit: Child,
  { records }: PushContext,
): Child {
  if (!records.isDeleted({ kind: 'trip', id: edit.tripId })) return edit;
  const tripId = records.findRecord(kind, edit.id)?.tripId ?? records.findMergedTrip(edit.tripId)?.id;
  return { ...edit, tripId: tripId ?? edit.tripId };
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
