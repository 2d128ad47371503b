import { describe, expect, it } from 'vitest';
import { buildSuggestion, buildTrip, createTestId } from '../../test/builders';
import type { Suggestion, Trip } from '../records';
import { refreshPassengerSuggestion } from './passenger-suggestion';

const favouriteId = createTestId();
const TRIP = buildTrip({ favouriteId, startedAt: '2026-05-20T06:00:00.000Z' });

function buildEarlierTrip(day: number, passengerNames: string[], overrides: Partial<Trip> = {}) {
  const startedAt = `2026-05-${day}T06:00:00.000Z`;
  return buildTrip({ favouriteId, startedAt, passengerNames, passengerCount: passengerNames.length, ...overrides });
}

function refreshSuggestion(otherTrips: Trip[], trip = TRIP, suggestions: Suggestion[] = []) {
  return refreshPassengerSuggestion({ trip, suggestions }, otherTrips, createTestId);
}

const HISTORY = [buildEarlierTrip(10, ['Passasjer En'])];

describe('refreshPassengerSuggestion', () => {
  it('offers the names from the latest visit that had passengers', () => {
    const trips = [buildEarlierTrip(12, ['Passasjer To', 'Passasjer Tre']), ...HISTORY, buildEarlierTrip(14, [])];
    expect(refreshSuggestion(trips).upserts).toMatchObject([
      { record: { kind: 'passenger', tripId: TRIP.id, passengerNames: ['Passasjer To', 'Passasjer Tre'] } },
    ]);
  });

  it('counts a favourite that was visited on the way', () => {
    const visit = { lat: 60, lng: 10, address: '', favouriteId, arrivedAt: TRIP.startedAt, durationMinutes: 30 };
    expect(refreshSuggestion(HISTORY, { ...TRIP, favouriteId: null, visits: [visit] }).upserts).toHaveLength(1);
  });

  it('keeps the count of unnamed passengers', () => {
    const trips = [buildEarlierTrip(10, [], { passengerCount: 2 })];
    expect(refreshSuggestion(trips).upserts).toMatchObject([{ record: { passengerNames: ['', ''] } }]);
  });

  it('ignores visits to other favourites', () => {
    expect(refreshSuggestion(HISTORY, { ...TRIP, favouriteId: createTestId() }).upserts).toEqual([]);
  });

  it('ignores later visits', () => {
    expect(refreshSuggestion([buildEarlierTrip(21, ['Passasjer En'])]).upserts).toEqual([]);
  });

  it('offers nothing to a trip that has passengers', () => {
    expect(refreshSuggestion(HISTORY, { ...TRIP, passengerCount: 1 }).upserts).toEqual([]);
  });

  it.each(['open', 'accepted', 'dismissed'] as const)('does not repeat a suggestion that is %s', (status) => {
    const suggestion = buildSuggestion({ kind: 'passenger', label: 'Passasjer En', status });
    expect(refreshSuggestion(HISTORY, TRIP, [suggestion])).toEqual({ upserts: [], deletions: [] });
  });

  it('deletes the open suggestion when the favourite is removed', () => {
    const suggestion = buildSuggestion({ kind: 'passenger', label: 'Passasjer En' });
    const { deletions } = refreshSuggestion(HISTORY, { ...TRIP, favouriteId: null }, [suggestion, buildSuggestion()]);
    expect(deletions).toEqual([{ kind: 'suggestion', id: suggestion.id }]);
  });
});
