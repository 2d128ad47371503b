import { type ChangeSet, type Suggestion, tagRecords, type Trip, type TripAggregate, UNSAVED } from '../records';
import { LIMITS } from '../validation';

/** The favourite at the trip's end, then those of its visits. */
export function listVisitedFavouriteIds(trip: Pick<Trip, 'favouriteId' | 'visits'>): string[] {
  return [trip, ...trip.visits].flatMap(({ favouriteId }) => favouriteId ?? []);
}

/** One entry per passenger; an unnamed passenger is an empty string. */
function listPassengers({ passengerCount, passengerNames }: Trip): string[] {
  return Array.from({ length: passengerCount }, (_, index) => passengerNames[index] ?? '');
}

function findRepeatedPassengers(trip: Trip, otherTrips: Trip[]): string[] | null {
  const favouriteIds = listVisitedFavouriteIds(trip);
  const latestTrip = otherTrips
    .filter((other) => other.id !== trip.id && other.startedAt < trip.startedAt && other.passengerCount > 0)
    .filter((other) => listVisitedFavouriteIds(other).some((id) => favouriteIds.includes(id)))
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt))
    .at(-1);
  return latestTrip ? listPassengers(latestTrip) : null;
}

/** Offers a trip without passengers those of the latest earlier visit to one of its favourites that had any. */
export function suggestPassengers(trip: Trip, otherTrips: Trip[], createId: () => string): Suggestion | null {
  const passengerNames = trip.passengerCount === 0 ? findRepeatedPassengers(trip, otherTrips) : null;
  if (!passengerNames) return null;
  return {
    id: createId(),
    updatedAt: UNSAVED,
    tripId: trip.id,
    kind: 'passenger',
    label: passengerNames.filter(Boolean).join(', ').slice(0, LIMITS.maxNoteLength),
    estimatedNok: null,
    status: 'open',
    tollPointId: null,
    passedAt: null,
    lat: null,
    lng: null,
    isUncertain: false,
    ferryKm: 0,
    passengerNames,
  };
}

/**
 * Brings the trip's passenger suggestion in line with its favourites. Call it after each edit:
 * it changes nothing when the suggestion is current, and never repeats one that was answered.
 */
export function refreshPassengerSuggestion(
  { trip, suggestions }: Pick<TripAggregate, 'trip' | 'suggestions'>,
  otherTrips: Trip[],
  createId: () => string,
): Required<Pick<ChangeSet, 'upserts' | 'deletions'>> {
  const candidate = suggestPassengers(trip, otherTrips, createId);
  const existingSuggestions = suggestions.filter(({ kind }) => kind === 'passenger');
  const staleSuggestions = existingSuggestions.filter(
    ({ status, label }) => status === 'open' && label !== candidate?.label,
  );
  const isNew = candidate !== null && existingSuggestions.every(({ label }) => label !== candidate.label);
  return {
    upserts: tagRecords('suggestion', isNew ? [candidate] : []),
    deletions: staleSuggestions.map(({ id }) => ({ kind: 'suggestion', id })),
  };
}
