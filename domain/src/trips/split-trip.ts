import type { RateTables } from '../allowance';
import { findNearestFavourite } from '../favourites';
import {
  type ChangeSet,
  type Expense,
  type Favourite,
  type RecordKey,
  type Suggestion,
  tagRecords,
  type TrackPoint,
  type Trip,
  type TripAggregate,
  type TripTrack,
  UNSAVED,
} from '../records';
import { type CutPoint, isAfterPoint } from './cut-points';
import { divideTrip, type TripPart } from './divide-trip';
import { reviseTrip } from './trip-state';

export interface CutRequest {
  aggregate: TripAggregate;
  points: TrackPoint[];
  /** A member of `listCutPoints(aggregate, points)`. */
  cut: CutPoint;
  /** Expenses without a time that the driver assigns to the part after the cut. */
  movedExpenseIds?: string[];
  favourites: Favourite[];
  rateTables: RateTables;
  createId: () => string;
}

function finishPart(
  part: TripPart,
  fields: Partial<Trip>,
  { rateTables, createId }: CutRequest,
): { trip: Trip; track: TripTrack } {
  const trackVersion = createId();
  const trip = reviseTrip({ ...part.trip, ...fields, trackVersion }, rateTables);
  return { trip, track: { tripId: trip.id, trackVersion, points: part.points } };
}

export function listLaterExpenses({
  aggregate,
  cut,
  movedExpenseIds = [],
}: Pick<CutRequest, 'aggregate' | 'cut' | 'movedExpenseIds'>): Expense[] {
  return aggregate.expenses.filter(
    (expense) => isAfterPoint(expense, cut.point) || movedExpenseIds.includes(expense.id),
  );
}

function listLaterSuggestions({ aggregate, cut }: CutRequest): Suggestion[] {
  return aggregate.suggestions.filter((suggestion) => isAfterPoint(suggestion, cut.point));
}

/** The first part keeps the trip's id. Both parts keep its `reportId`, so neither can be claimed again. */
export function splitTrip(request: CutRequest): ChangeSet {
  const { points, cut, favourites, createId } = request;
  const { trip } = request.aggregate;
  const parts = divideTrip({ trip, points }, cut, favourites);
  const first = finishPart(parts.first, {}, request);
  const identity = { id: createId(), updatedAt: UNSAVED, splitFromTripId: trip.id, mergedTripIds: [] };
  const second = finishPart(parts.second, identity, request);

  const tripId = second.trip.id;
  const suggestions = listLaterSuggestions(request).map((suggestion) => ({ ...suggestion, tripId }));
  const expenses = listLaterExpenses(request).map((expense) => ({ ...expense, tripId }));
  return {
    upserts: [
      ...tagRecords('trip', [first.trip, second.trip]),
      ...tagRecords('suggestion', suggestions),
      ...tagRecords('expense', expenses),
    ],
    tracks: [first.track, second.track],
  };
}

/** Removes everything after the cut, with the tolls and ferries that were passed there. */
export function trimTrip(request: CutRequest): ChangeSet {
  const { points, cut, favourites } = request;
  const { trip } = request.aggregate;
  const { first: part } = divideTrip({ trip, points }, cut, favourites);
  // A favourite at the removed end was attached automatically; any other was chosen by the driver.
  const endFavourite = findNearestFavourite(points.at(-1) ?? cut.point, favourites);
  const chosenFavouriteId = trip.favouriteId === endFavourite?.id ? null : trip.favouriteId;
  const kept = finishPart(part, { favouriteId: chosenFavouriteId ?? part.trip.favouriteId }, request);
  return {
    upserts: tagRecords('trip', [kept.trip]),
    deletions: [
      ...listLaterSuggestions(request).map(({ id }): RecordKey => ({ kind: 'suggestion', id })),
      ...listLaterExpenses(request).map(({ id }): RecordKey => ({ kind: 'expense', id })),
    ],
    tracks: [kept.track],
  };
}
