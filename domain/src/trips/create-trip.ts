import { BUNDLED_RATE, priceTrip, type RateTables } from '../allowance';
import { MINUTE_MS, SECOND_MS, toInstant } from '../format';
import { type Instant, type SignalWarning, type TrackPoint, type Trip, UNSAVED, type Visit } from '../records';
import { measureTrack } from '../track';

const DEFAULT_MANUAL_DURATION_MS = 30 * MINUTE_MS;

type TripIdentity = Pick<Trip, 'id' | 'vehicleId' | 'startedAt' | 'endedAt'>;

export interface DraftTripInput extends TripIdentity {
  points: TrackPoint[];
  visits: Visit[];
  signalWarnings: SignalWarning[];
  /** A new UUID; not stored when `points` is empty. */
  trackVersion: string;
}

export function createBlankTrip({ id, vehicleId, startedAt, endedAt }: TripIdentity): Trip {
  return {
    id,
    updatedAt: UNSAVED,
    vehicleId,
    state: 'draft',
    type: 'work',
    startedAt,
    endedAt,
    startAddress: '',
    endAddress: '',
    startLat: null,
    startLng: null,
    endLat: null,
    endLng: null,
    gpsDistanceKm: null,
    estimatedKm: 0,
    ferryKm: 0,
    distanceKm: 0,
    distanceOverrideReason: null,
    signalWarnings: [],
    trailerKm: 0,
    forestRoadKm: 0,
    purpose: '',
    routeNote: '',
    favouriteId: null,
    visits: [],
    passengerCount: 0,
    passengerNames: [],
    rateId: BUNDLED_RATE.id,
    perKmNok: BUNDLED_RATE.perKmNok,
    passengerPerKmNok: BUNDLED_RATE.passengerPerKmNok,
    amountNok: 0,
    reportId: null,
    splitFromTripId: null,
    mergedTripIds: [],
    trackVersion: null,
  };
}

/** Returns the priced draft that Stop creates. It is valid also with no point and with no elapsed time. */
export function createDraftTrip(input: DraftTripInput, rateTables: RateTables): Trip {
  const { points, visits, signalWarnings, trackVersion, startedAt, endedAt } = input;
  const { gpsDistanceKm, estimatedKm } = measureTrack(points);
  const trip: Trip = {
    ...createBlankTrip(input),
    endedAt: endedAt > startedAt ? endedAt : toInstant(Date.parse(startedAt) + SECOND_MS),
    startLat: points[0]?.lat ?? null,
    startLng: points[0]?.lng ?? null,
    endLat: points.at(-1)?.lat ?? null,
    endLng: points.at(-1)?.lng ?? null,
    gpsDistanceKm,
    estimatedKm,
    distanceKm: gpsDistanceKm,
    visits,
    signalWarnings,
    trackVersion: points.length > 0 ? trackVersion : null,
  };
  return priceTrip(trip, rateTables);
}

/** Returns the unsaved trip that the form for a manual trip opens with. It is invalid until the form is filled in. */
export function createManualTrip({ id, vehicleId, now }: { id: string; vehicleId: string | null; now: Instant }): Trip {
  const endedAtMs = Math.floor(Date.parse(now) / MINUTE_MS) * MINUTE_MS;
  const startedAt = toInstant(endedAtMs - DEFAULT_MANUAL_DURATION_MS);
  return createBlankTrip({ id, vehicleId, startedAt, endedAt: toInstant(endedAtMs) });
}
