import { findNearestFavourite } from '../favourites';
import { toOsloDate } from '../format';
import { type CalendarDate, type Favourite, isDeepEqual, type Trip } from '../records';
import { getDistanceM, listSegments } from '../track';
import { findFavourite, getEndPlace, getPlacePosition, getStartPlace } from '../trips';
import { findPrecedents, listStops, type Precedents } from './route-history';

/** A trip's length is usual within this share of an earlier trip's, or within `LENGTH_TOLERANCE_KM` of it. */
const LENGTH_TOLERANCE_RATIO = 0.2;
const LENGTH_TOLERANCE_KM = 1;

/** Without earlier trips, a length is usual up to this multiple of the straight lines between the stops. */
const MAX_ROAD_TO_STRAIGHT_RATIO = 2;

type TripDetails = Pick<Trip, 'type' | 'purpose' | 'favouriteId' | 'passengerNames'>;

type ProposalReason =
  { code: 'same_route' | 'return_leg'; date: CalendarDate } | { code: 'favourite_default'; favouriteName: string };

type NoProposalCode = 'signal_warning' | 'unknown_visit' | 'unusual_length' | 'history_disagrees' | 'new_route';

export type Proposal =
  { details: TripDetails; reason: ProposalReason } | { details: null; reason: { code: NoProposalCode } };

function proposeNothing(code: NoProposalCode): Proposal {
  return { details: null, reason: { code } };
}

function hasSimilarLength(trip: Trip, earlierTrip: Trip): boolean {
  const toleranceKm = Math.max(LENGTH_TOLERANCE_KM, earlierTrip.distanceKm * LENGTH_TOLERANCE_RATIO);
  return Math.abs(trip.distanceKm - earlierTrip.distanceKm) <= toleranceKm;
}

function isDirect(trip: Trip): boolean {
  const positions = listStops(trip).flatMap((stop) => getPlacePosition(stop) ?? []);
  const straightM = listSegments(positions).reduce((totalM, { from, to }) => totalM + getDistanceM(from, to), 0);
  return trip.distanceKm <= (straightM / 1000) * MAX_ROAD_TO_STRAIGHT_RATIO + LENGTH_TOLERANCE_KM;
}

function hasSamePurpose(trip: Trip, otherTrip: Trip): boolean {
  return (
    trip.type === otherTrip.type &&
    (trip.type === 'private' || trip.purpose.toLowerCase() === otherTrip.purpose.toLowerCase())
  );
}

function hasSamePassengers(trip: Trip, otherTrip: Trip): boolean {
  return isDeepEqual([...trip.passengerNames].sort(), [...otherTrip.passengerNames].sort());
}

function proposeFromHistory(trip: Trip, latestTrip: Trip, { trips, isReversed }: Precedents): Proposal {
  if (!trips.every((earlierTrip) => hasSamePurpose(earlierTrip, latestTrip)))
    return proposeNothing('history_disagrees');
  if (!trips.some((earlierTrip) => hasSimilarLength(trip, earlierTrip))) return proposeNothing('unusual_length');
  const isWork = latestTrip.type === 'work';
  const hasRegularPassengers = isWork && trips.every((earlierTrip) => hasSamePassengers(earlierTrip, latestTrip));
  return {
    details: {
      type: latestTrip.type,
      purpose: isWork ? latestTrip.purpose : '',
      favouriteId: trip.favouriteId ?? latestTrip.favouriteId,
      passengerNames: hasRegularPassengers ? latestTrip.passengerNames : [],
    },
    reason: { code: isReversed ? 'return_leg' : 'same_route', date: toOsloDate(latestTrip.startedAt) },
  };
}

function proposeFromFavourites(trip: Trip, favourites: Favourite[]): Proposal {
  const visitedFavourites = trip.visits.map((visit) => findNearestFavourite(visit, favourites));
  if (visitedFavourites.includes(undefined)) return proposeNothing('unknown_visit');
  // The start comes last: it explains the return leg from a customer.
  const favourite = [
    findFavourite(favourites, trip.favouriteId) ?? findNearestFavourite(getEndPlace(trip), favourites),
    ...visitedFavourites,
    findNearestFavourite(getStartPlace(trip), favourites),
  ].find((candidate) => candidate?.defaultPurpose);
  if (!favourite) return proposeNothing('new_route');
  if (!isDirect(trip)) return proposeNothing('unusual_length');
  return {
    details: {
      type: 'work',
      purpose: favourite.defaultPurpose,
      favouriteId: trip.favouriteId ?? favourite.id,
      passengerNames: [],
    },
    reason: { code: 'favourite_default', favouriteName: favourite.name },
  };
}

/** `history` holds the driver's completed trips, newest first. They take precedence over a favourite's default. */
export function proposeDetails(draft: Trip, history: Trip[], favourites: Favourite[]): Proposal {
  if (draft.signalWarnings.length > 0) return proposeNothing('signal_warning');
  if (draft.distanceKm === 0) return proposeNothing('unusual_length');
  const precedents = findPrecedents(draft, history);
  const [latestTrip] = precedents.trips;
  return latestTrip ? proposeFromHistory(draft, latestTrip, precedents) : proposeFromFavourites(draft, favourites);
}
