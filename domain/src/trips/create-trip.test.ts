import { describe, expect, it } from 'vitest';
import { RATE_TABLES } from '../../test/builders';
import { buildRecordedTrip } from '../../test/recorded-trip';
import { validateTrip } from '../validation';
import { createDraftTrip, createManualTrip, type DraftTripInput } from './create-trip';

const INPUT: DraftTripInput = {
  id: 'trip',
  vehicleId: null,
  startedAt: '2026-05-04T06:00:00.000Z',
  endedAt: '2026-05-04T06:10:00.000Z',
  points: buildRecordedTrip([{ driveKm: 8 }, { gapKm: 2 }]).points,
  visits: [],
  signalWarnings: [],
  trackVersion: 'version',
};

describe('createDraftTrip', () => {
  it('measures and prices the track', () => {
    expect(createDraftTrip(INPUT, RATE_TABLES)).toMatchObject({
      state: 'draft',
      gpsDistanceKm: 10,
      estimatedKm: 2,
      distanceKm: 10,
      amountNok: 44.8,
    });
  });

  it('ends at the last point', () => {
    const { lat, lng } = INPUT.points.at(-1);
    expect(createDraftTrip(INPUT, RATE_TABLES)).toMatchObject({ endLat: lat, endLng: lng });
  });

  it('has no track version and no coordinates without points', () => {
    expect(createDraftTrip({ ...INPUT, points: [] }, RATE_TABLES)).toMatchObject({
      trackVersion: null,
      startLat: null,
      endLat: null,
      distanceKm: 0,
    });
  });

  it('is valid without points and without elapsed time', () => {
    expect(validateTrip(createDraftTrip({ ...INPUT, points: [], endedAt: INPUT.startedAt }, RATE_TABLES))).toEqual([]);
  });
});

describe('createManualTrip', () => {
  it('covers the last 30 whole minutes and has no GPS distance', () => {
    expect(createManualTrip({ id: 'trip', vehicleId: null, now: '2026-05-04T10:15:42.123Z' })).toMatchObject({
      startedAt: '2026-05-04T09:45:00.000Z',
      endedAt: '2026-05-04T10:15:00.000Z',
      gpsDistanceKm: null,
    });
  });
});
