import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { filterTrips, groupTripsByDay, listRecentPurposes, type LogbookFilter } from './logbook-list';

describe('filterTrips', () => {
  const trips = [
    buildTrip({ id: 'work' }),
    buildTrip({ id: 'private', type: 'private' }),
    buildTrip({ id: 'draft', state: 'draft' }),
  ];

  it.each<[LogbookFilter, string[]]>([
    ['all', ['work', 'private', 'draft']],
    ['work', ['work', 'draft']],
    ['private', ['private']],
    ['incomplete', ['draft']],
  ])('keeps for %s the trips %j', (filter, expectedIds) => {
    expect(filterTrips(trips, filter).map((trip) => trip.id)).toEqual(expectedIds);
  });
});

describe('groupTripsByDay', () => {
  it('groups by Oslo date, newest first', () => {
    const trips = [
      buildTrip({ id: 'night', startedAt: '2026-04-30T22:30:00.000Z' }),
      buildTrip({ id: 'last', startedAt: '2026-05-31T21:50:00.000Z' }),
      buildTrip({ id: 'noon', startedAt: '2026-05-01T10:00:00.000Z' }),
    ];
    expect(groupTripsByDay(trips)).toMatchObject([
      { date: '2026-05-31', trips: [{ id: 'last' }] },
      { date: '2026-05-01', trips: [{ id: 'noon' }, { id: 'night' }] },
    ]);
  });
});

describe('listRecentPurposes', () => {
  it('lists distinct work purposes, newest first', () => {
    const trips = [
      buildTrip({ purpose: 'Service', startedAt: '2026-05-01T10:00:00.000Z' }),
      buildTrip({ purpose: 'Befaring', startedAt: '2026-05-02T10:00:00.000Z' }),
      buildTrip({ purpose: 'Service', startedAt: '2026-05-03T10:00:00.000Z' }),
      buildTrip({ purpose: 'Tannlege', type: 'private' }),
      buildTrip({ purpose: '' }),
    ];
    expect(listRecentPurposes(trips)).toEqual(['Service', 'Befaring']);
  });
});
