import type { RateTables } from '../allowance';
import { normaliseLine } from '../format';
import { type ChangeSet, type Favourite, isDeepEqual, type Trip } from '../records';
import { validateTrip, type ValidationIssue } from '../validation';
import { getPurposeForFavourite } from './trip-form-values';
import { completeTrip } from './trip-state';

/** An absent field keeps each trip's own value. */
export type TripEdit = Partial<Pick<Trip, 'type' | 'purpose' | 'favouriteId' | 'vehicleId'>>;

function applyEdit(trip: Trip, edit: TripEdit, favourites: Favourite[]): Trip {
  const { type = trip.type, favouriteId = trip.favouriteId, vehicleId = trip.vehicleId } = edit;
  const keptPurpose = edit.favouriteId ? getPurposeForFavourite(trip, edit.favouriteId, favourites) : trip.purpose;
  const purpose = edit.purpose === undefined ? keptPurpose : normaliseLine(edit.purpose);
  return { ...trip, type, favouriteId, vehicleId, purpose };
}

/** Saves `edit` on one or many trips. Trips that it does not change are left out. Write nothing if there are `issues`. */
export function editTrips(
  trips: Trip[],
  edit: TripEdit,
  { rateTables, favourites }: { rateTables: RateTables; favourites: Favourite[] },
): { changedTrips: Trip[]; issues: ValidationIssue[] } {
  const changedTrips = trips.flatMap((trip) => {
    const editedTrip = applyEdit(trip, edit, favourites);
    const savedTrip = completeTrip(editedTrip, rateTables);
    const isCompleted = trip.state === 'draft' && savedTrip.state === 'complete';
    return isCompleted || !isDeepEqual(editedTrip, trip) ? [savedTrip] : [];
  });
  return { changedTrips, issues: changedTrips.flatMap(validateTrip) };
}

/** The stores delete each trip's expenses, suggestions, track and receipts with it. */
export function deleteTrips(trips: Pick<Trip, 'id'>[]): ChangeSet {
  return { deletions: trips.map(({ id }) => ({ kind: 'trip', id })) };
}
