import { describe, expect, it } from 'vitest';
import { buildSuggestion, buildTrip } from '../../test/builders';
import { buildDriveTrack } from '../../test/drive-tracks';
import { Drive } from '../../test/drives';
import { buildRecordedTrip, type Leg } from '../../test/recorded-trip';
import type { Suggestion, Trip } from '../records';
import { getDefaultCutIndex, listCutPoints, listCutSteps } from './cut-points';

function listCuts(legs: Leg[], overrides: Partial<Trip> = {}, suggestions: Suggestion[] = []) {
  const { trip, points } = buildRecordedTrip(legs, overrides);
  return listCutPoints({ trip, expenses: [], suggestions }, points);
}

describe('listCutPoints', () => {
  it('leaves both parts at least 0.1 km', () => {
    expect(listCuts([{ driveKm: 0.3 }]).map(({ first, second }) => [first.distanceKm, second.distanceKm])).toEqual([
      [0.1, 0.2],
      [0.2, 0.1],
    ]);
  });

  it('lists none for a manual trip', () => {
    expect(listCutPoints({ trip: buildTrip({ gpsDistanceKm: null }), expenses: [], suggestions: [] }, [])).toEqual([]);
  });

  it('lists a standstill once, with its visit', () => {
    const cuts = listCuts([{ driveKm: 0.1 }, { visitMinutes: 30 }, { driveKm: 0.1 }]);
    expect(cuts).toMatchObject([{ pointIndex: 1, visit: { durationMinutes: 30 } }]);
  });

  it.each(['06:05:00', '06:05:02'])('lists none inside a ferry crossing from %s', (time) => {
    const ferry = buildSuggestion({ kind: 'ferry', ferryKm: 3, passedAt: `2026-05-04T${time}.000Z` });
    const cuts = listCuts([{ driveKm: 13 }], { ferryKm: 3, distanceKm: 10 }, [ferry]);
    expect(cuts.filter(({ first }) => first.gpsDistanceKm > 5 && first.gpsDistanceKm < 8)).toEqual([]);
  });

  it('finds the visit of a track that was built from fixes', () => {
    const track = buildDriveTrack(new Drive().drive(4000).stand(10).drive(6000));
    const cuts = listCutPoints(
      { trip: buildTrip({ visits: track.visits }), expenses: [], suggestions: [] },
      track.points,
    );
    expect(cuts.filter(({ visit }) => visit)).toMatchObject([{ first: { distanceKm: 4 }, second: { distanceKm: 6 } }]);
  });

  it('gives the estimated km to the part with the gap', () => {
    const cut = listCuts([{ driveKm: 1 }, { gapKm: 4 }, { driveKm: 1 }]).at(-1);
    expect(cut).toMatchObject({
      first: { distanceKm: 5.9, estimatedKm: 4 },
      second: { distanceKm: 0.1, estimatedKm: 0 },
    });
  });
});

describe('listCutSteps', () => {
  it('keeps one cut point per distance', () => {
    const cuts = listCuts([{ driveKm: 4 }], { distanceKm: 0.4, distanceOverrideReason: 'Privat omvei' });
    expect(listCutSteps(cuts).map((cut) => cut.first.distanceKm)).toEqual([0.1, 0.2, 0.3]);
  });
});

describe('getDefaultCutIndex', () => {
  it('selects the longest visit', () => {
    const cuts = listCuts([{ driveKm: 1 }, { visitMinutes: 5 }, { driveKm: 1 }, { visitMinutes: 40 }, { driveKm: 8 }]);
    expect(cuts[getDefaultCutIndex(cuts)]?.first.distanceKm).toBe(2);
  });

  it('selects the middle without a visit', () => {
    const cuts = listCuts([{ driveKm: 10 }]);
    expect(cuts[getDefaultCutIndex(cuts)]?.first.distanceKm).toBe(5);
  });
});
