import { describe, expect, it } from 'vitest';
import { buildTrip, createTestId, RATE_TABLES } from '../../test/builders';
import { buildRouteTrack, buildStation, FERRY_QUAYS, FERRY_ROUTE, toPosition } from '../../test/route-builder';
import type { Trip, Visit } from '../records';
import { suggestFromTrack } from './suggest-from-track';

const CONTEXT = { tollPoints: FERRY_QUAYS, rateTables: RATE_TABLES, createId: createTestId };

function suggestForFerryTrip(overrides: Partial<Trip> = {}) {
  return suggestFromTrack(buildTrip({ distanceKm: 18, ...overrides }), buildRouteTrack(FERRY_ROUTE), CONTEXT);
}

function buildVisit(northM: number, overrides: Partial<Visit> = {}): Visit {
  const arrivedAt = '2026-05-04T06:01:00.000Z';
  return { ...toPosition({ northM }), address: '', favouriteId: null, arrivedAt, durationMinutes: 12, ...overrides };
}

describe('a trip with 5 km of road, 8 km of ferry and 5 km of road', () => {
  it('gets one open ferry suggestion', () => {
    const { trip, suggestions } = suggestForFerryTrip();
    expect(suggestions).toMatchObject([{ kind: 'ferry', status: 'open', tripId: trip.id }]);
  });

  it('claims 10.0 km and keeps the GPS figure of 18.0 km', () => {
    expect(suggestForFerryTrip().trip).toMatchObject({
      gpsDistanceKm: 18,
      ferryKm: 8,
      distanceKm: 10,
      amountNok: 44.8,
    });
  });

  it('keeps an overridden distance', () => {
    const { trip } = suggestForFerryTrip({ gpsDistanceKm: 18, distanceKm: 11, distanceOverrideReason: 'Omkjøring' });
    expect(trip).toMatchObject({ ferryKm: 8, distanceKm: 11 });
  });

  it('has no visit at the quay', () => {
    expect(suggestForFerryTrip({ visits: [buildVisit(2000), buildVisit(4900)] }).trip.visits).toEqual([
      buildVisit(2000),
    ]);
  });

  it('has no visit on board', () => {
    const visits = [buildVisit(9000, { arrivedAt: '2026-05-04T06:26:00.000Z' })];
    expect(suggestForFerryTrip({ visits }).trip.visits).toEqual([]);
  });

  it('keeps a visit to a favourite at the quay', () => {
    const visits = [buildVisit(4900, { favouriteId: createTestId() })];
    expect(suggestForFerryTrip({ visits }).trip.visits).toEqual(visits);
  });
});

describe('estimatedNok', () => {
  const station = buildStation(
    { northM: 100 },
    { priceNok: 38, rushPriceNok: 47, rushHours: [{ from: '06:30', to: '08:59' }] },
  );

  it.each([
    ['Monday 06:29', '2026-05-04T04:29:00.000Z', 38],
    ['Monday 06:30', '2026-05-04T04:30:00.000Z', 47],
    ['Monday 08:59', '2026-05-04T06:59:00.000Z', 47],
    ['Monday 09:00', '2026-05-04T07:00:00.000Z', 38],
    ['Ascension Day 08:00', '2026-05-14T06:00:00.000Z', 38],
    ['Saturday 08:00', '2026-05-09T06:00:00.000Z', 38],
  ])('on %s in Oslo (%s) is %i', (_, startedAt, expectedNok) => {
    const track = buildRouteTrack([{ northM: 0 }, { northM: 200 }], { startedAt });
    const { suggestions } = suggestFromTrack(buildTrip(), track, { ...CONTEXT, tollPoints: [station] });
    expect(suggestions).toMatchObject([{ estimatedNok: expectedNok }]);
  });
});
