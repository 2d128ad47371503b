import { describe, expect, it } from 'vitest';
import {
  buildAgreedRate,
  buildExpense,
  buildFavourite,
  buildTrip,
  buildVehicle,
  RATE_TABLES,
} from '../../test/builders';
import {
  buildClaim,
  buildCorrection,
  buildMayTrips,
  buildReportSource,
  deliverReport,
  editTrip,
  previewMay,
} from '../../test/report-builders';
import { previewCorrection } from './report-preview';
import type { ReportSource } from './report-source';

const vehicle = buildVehicle();
const favourite = buildFavourite();
const trips = buildMayTrips(2, { vehicleId: vehicle.id, favouriteId: favourite.id, gpsDistanceKm: null });
const unsentSource = buildReportSource({ trips, vehicles: [vehicle], favourites: [favourite] });
const claim = buildClaim(unsentSource);
const sentSource = deliverReport(unsentSource, claim);

function getDifference(source: ReportSource) {
  const { tripCount, totalNok } = previewCorrection(source, claim, claim.recipientId).totals;
  return { tripCount, totalNok };
}

describe('previewCorrection', () => {
  it('asks for 8.96 when 10.0 km becomes 12.0 km', () => {
    expect(getDifference(editTrip(sentSource, 0, { distanceKm: 12 }))).toEqual({ tripCount: 1, totalNok: 8.96 });
  });

  it('is negative for a deleted trip', () => {
    expect(getDifference({ ...sentSource, trips: sentSource.trips.slice(1) })).toEqual({
      tripCount: 1,
      totalNok: -44.8,
    });
  });

  it('reverses a trip that was made private, without its new details', () => {
    const correction = buildCorrection(editTrip(sentSource, 0, { type: 'private', endAddress: 'Legevakten' }), claim);

    expect(correction).toMatchObject({
      totalNok: -44.8,
      snapshot: { lines: [], previousLines: [{ endAddress: 'Maridalsveien 600, Oslo' }] },
    });
  });

  it('asks for an expense that was added', () => {
    expect(getDifference({ ...sentSource, expenses: [buildExpense({ tripId: claim.tripIds[0] })] })).toEqual({
      tripCount: 1,
      totalNok: 45,
    });
  });

  it('has no difference after a merge that conserves the distance', () => {
    const mergedSource = editTrip({ ...sentSource, trips: sentSource.trips.slice(0, 1) }, 0, { distanceKm: 20 });

    expect(getDifference(mergedSource)).toEqual({ tripCount: 2, totalNok: 0 });
  });

  it('ignores a later agreed rate, a renamed favourite and a deleted vehicle', () => {
    const rateTables = { ...RATE_TABLES, agreedRates: [buildAgreedRate()] };

    expect(
      getDifference({ ...sentSource, rateTables, vehicles: [], favourites: [{ ...favourite, name: 'Nytt navn' }] }),
    ).toEqual({ tripCount: 0, totalNok: 0 });
  });
});

describe('after a split', () => {
  const part = buildTrip({ distanceKm: 6, reportId: claim.id, splitFromTripId: claim.tripIds[0] });
  const splitSource = editTrip({ ...sentSource, trips: [...sentSource.trips, part] }, 0, { distanceKm: 4 });

  it('has no difference', () => {
    expect(getDifference(splitSource)).toEqual({ tripCount: 2, totalNok: 0 });
  });

  it('pays back the part that is made private', () => {
    expect(getDifference(editTrip(splitSource, 2, { type: 'private' })).totalNok).toBe(-26.88);
  });

  it('offers neither part to a new report', () => {
    expect(previewMay(splitSource).claimableLines).toEqual([]);
  });
});

describe('after a first correction', () => {
  const editedSource = editTrip(sentSource, 0, { distanceKm: 12 });
  const correction = buildCorrection(editedSource, claim);
  const correctedSource = deliverReport(editedSource, correction);

  it('has nothing left to correct', () => {
    expect(getDifference(correctedSource).tripCount).toBe(0);
  });

  it('counts a correction whose delivery is queued', () => {
    const reports = [...editedSource.reports, correction];

    expect(getDifference({ ...editedSource, reports, queuedReportIds: [correction.id] }).tripCount).toBe(0);
  });

  it('measures a second correction from the first', () => {
    expect(buildCorrection(editTrip(correctedSource, 0, { distanceKm: 13 }), claim)).toMatchObject({
      totalNok: 4.48,
      reference: `${claim.reference}-K2`,
    });
  });

  it('pays back a correction that two offline devices both shared', () => {
    expect(getDifference(deliverReport(correctedSource, buildCorrection(editedSource, claim))).totalNok).toBe(-8.96);
  });
});
