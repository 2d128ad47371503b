import type { RateTables } from '../allowance';
import { findNearestFavourite } from '../favourites';
import {
  type ChangeSet,
  type Favourite,
  type RecordKey,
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

/** The first part keeps the trip's id. Both parts keep its `reportId`, so neither can be claimed again. */
export function splitTrip(request: CutRequest): ChangeSet {
  const {
    aggregate: { trip, expenses, suggestions },
    points,
    cut,
    favourites,
    createId,
  } = request;
  const parts = divideTrip({ trip, points }, cut, favourites);
  const first = finishPart(parts.first, {}, request);
  const second = finishPart(parts.second, { id: createId(), updatedAt: UNSAVED, splitFromTripId: trip.id }, request);

  const tripId = second.trip.id;
  const laterSuggestions = suggestions.filter((suggestion) => isAfterPoint(suggestion, cut.point));
  const laterExpenses = expenses.filter((expense) => isAfterPoint(expense, cut.point));
  return {
    upserts: [
      ...tagRecords('trip', [first.trip, second.trip]),
      ...tagRecords(
        'suggestion',
        laterSuggestions.map((suggestion) => ({ ...suggestion, tripId })),
      ),
      ...tagRecords(
        'expense',
        laterExpenses.map((expense) => ({ ...expense, tripId })),
      ),
    ],
    tracks: [first.track, second.track],
  };
}

/** Removes everything after the cut, with the tolls and ferries that were passed there. */
export function trimTrip(request: CutRequest): ChangeSet {
  const {
    aggregate: { trip, expenses, suggestions },
    points,
    cut,
    favourites,
  } = request;
  const { first: part } = divideTrip({ trip, points }, cut, favourites);
  // A favourite at the removed end was attached automatically; any other was chosen by the driver.
  const endFavourite = findNearestFavourite(points.at(-1) ?? cut.point, favourites);
  const chosenFavouriteId = trip.favouriteId === endFavourite?.id ? null : trip.favouriteId;
  const kept = finishPart(part, { favouriteId: chosenFavouriteId ?? part.trip.favouriteId }, request);

  const laterRecords = [
    ...tagRecords(
      'suggestion',
      suggestions.filter((suggestion) => isAfterPoint(suggestion, cut.point)),
    ),
    ...tagRecords(
      'expense',
      expenses.filter((expense) => isAfterPoint(expense, cut.point)),
    ),
  ];
  return {
    upserts: tagRecords('trip', [kept.trip]),
    deletions: laterRecords.map(({ kind, record }): RecordKey => ({ kind, id: record.id })),
    tracks: [kept.track],
  };
}
