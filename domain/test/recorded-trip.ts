import { MINUTE_MS, toInstant } from '../src/format';
import type { TrackPoint, Trip, Visit } from '../src/records';
import { addOffset } from '../src/track';
import { createDraftTrip } from '../src/trips';
import { priceTrip } from '../src/allowance';
import { buildTrip, createTestId, RATE_TABLES } from './builders';

export type Leg = { driveKm: number } | { gapKm: number } | { visitMinutes: number; address?: string };

const POINT_SPACING_KM = 0.1;

function getNextPoint(point: TrackPoint, distanceKm: number, isAfterGap: boolean): TrackPoint {
  const position = addOffset(point, { eastM: 0, northM: distanceKm * 1000 });
  return { ...position, timestampMs: point.timestampMs + Math.round(distanceKm * MINUTE_MS), accuracyM: 5, isAfterGap };
}

/** A complete work trip and its track: due north at 1 km per minute, with a point every 100 m outside gaps. */
export function buildRecordedTrip(legs: Leg[], overrides: Partial<Trip> = {}): { trip: Trip; points: TrackPoint[] } {
  const { id, updatedAt, state, startedAt, startAddress, endAddress, purpose, startLat, startLng } =
    buildTrip(overrides);
  let point: TrackPoint = {
    lat: startLat ?? 0,
    lng: startLng ?? 0,
    timestampMs: Date.parse(startedAt),
    accuracyM: 5,
    isAfterGap: false,
  };
  const points = [point];
  const visits: Visit[] = [];

  for (const leg of legs) {
    if ('driveKm' in leg) {
      for (let index = 0; index < Math.round(leg.driveKm / POINT_SPACING_KM); index++) {
        point = getNextPoint(point, POINT_SPACING_KM, false);
        points.push(point);
      }
    } else if ('gapKm' in leg) {
      point = getNextPoint(point, leg.gapKm, true);
      points.push(point);
    } else {
      const { visitMinutes: durationMinutes, address = 'Mellomveien 5, Oslo' } = leg;
      visits.push({
        lat: point.lat,
        lng: point.lng,
        address,
        favouriteId: null,
        arrivedAt: toInstant(point.timestampMs),
        durationMinutes,
      });
      point = { ...point, timestampMs: point.timestampMs + durationMinutes * MINUTE_MS, isAfterGap: false };
      points.push(point);
    }
  }

  const endedAt = toInstant(point.timestampMs);
  const draft = createDraftTrip(
    { id, vehicleId: null, startedAt, endedAt, points, visits, signalWarnings: [], trackVersion: createTestId() },
    RATE_TABLES,
  );
  return {
    trip: priceTrip({ ...draft, updatedAt, state, startAddress, endAddress, purpose, ...overrides }, RATE_TABLES),
    points,
  };
}
