import { type RateTables, roundKm } from '../allowance';
import { toInstant } from '../format';
import { type Suggestion, type TollPoint, type TrackPoint, type Trip, UNSAVED, type Visit } from '../records';
import { getDistanceM } from '../track';
import { reviseTrip, setFerryKm, sumFerryKm } from '../trips';
import { type FerryCrossing, findFerryCrossings, isOnBoard } from './ferry-crossings';
import { findTollPassages, isUncertainPassage } from './toll-passages';
import { getListPriceNok } from './toll-prices';
import { type Approach, compareByTime } from './track-approaches';

/** A toll or ferry suggestion before it belongs to a trip. */
type TrackMatch = Omit<Suggestion, 'id' | 'updatedAt' | 'tripId' | 'status' | 'passengerNames'>;

export interface TrackMatchResult {
  /** In track order. */
  matches: TrackMatch[];
  /** The visits that are not a wait at a quay or on board. */
  visits: Visit[];
}

export interface TrackSuggestionContext {
  tollPoints: TollPoint[];
  rateTables: RateTables;
  createId: () => string;
}

/** A quay whose connections are unknown cannot be paired, so it is matched by its radius, as a station is. */
function hasKnownConnections(tollPoint: TollPoint): boolean {
  return tollPoint.kind === 'ferry' && Array.isArray(tollPoint.ferryConnectionIds);
}

function toMatch(approach: Approach, crossing: FerryCrossing | undefined): TrackMatch {
  const { tollPoint, nearestPoint } = approach;
  const passedAt = toInstant(nearestPoint.timestampMs);
  return {
    kind: tollPoint.kind,
    label: crossing ? `${tollPoint.name} – ${crossing.arrival.tollPoint.name}` : tollPoint.name,
    estimatedNok: getListPriceNok(tollPoint, passedAt),
    tollPointId: tollPoint.id,
    passedAt,
    lat: tollPoint.lat,
    lng: tollPoint.lng,
    isUncertain: !crossing && isUncertainPassage(approach),
    ferryKm: crossing ? roundKm(crossing.lengthM / 1000) : 0,
  };
}

function isAtQuay(visit: Visit, tollPoints: TollPoint[]): boolean {
  return tollPoints.some(
    (tollPoint) => tollPoint.kind === 'ferry' && getDistanceM(visit, tollPoint) <= tollPoint.radiusM,
  );
}

/** A visit to a favourite is kept, also at a quay. */
export function matchTrack(track: TrackPoint[], visits: Visit[], tollPoints: TollPoint[]): TrackMatchResult {
  const crossings = findFerryCrossings(track, tollPoints.filter(hasKnownConnections));
  const stations = tollPoints.filter((tollPoint) => !hasKnownConnections(tollPoint));
  const passages = findTollPassages(track, stations).filter(
    ({ nearestPoint }) => !isOnBoard(crossings, nearestPoint.timestampMs),
  );
  const crossingsByDeparture = new Map(crossings.map((crossing) => [crossing.departure, crossing]));
  const approaches = [...passages, ...crossingsByDeparture.keys()].sort(compareByTime);

  function isFerryWait(visit: Visit): boolean {
    return (
      visit.favouriteId === null && (isAtQuay(visit, tollPoints) || isOnBoard(crossings, Date.parse(visit.arrivedAt)))
    );
  }

  return {
    matches: approaches.map((approach) => toMatch(approach, crossingsByDeparture.get(approach))),
    visits: visits.filter((visit) => !isFerryWait(visit)),
  };
}

/** Returns a recorded trip's toll and ferry suggestions, and the trip without its ferry km and its waits for a ferry. */
export function suggestFromTrack(
  trip: Trip,
  track: TrackPoint[],
  { tollPoints, rateTables, createId }: TrackSuggestionContext,
): { trip: Trip; suggestions: Suggestion[] } {
  const { matches, visits } = matchTrack(track, trip.visits, tollPoints);
  const suggestions = matches.map((match): Suggestion => ({
    ...match,
    id: createId(),
    updatedAt: UNSAVED,
    tripId: trip.id,
    status: 'open',
    passengerNames: [],
  }));
  return { trip: reviseTrip(setFerryKm({ ...trip, visits }, sumFerryKm(suggestions)), rateTables), suggestions };
}
