import { BUNDLED_RATE } from '@veilogg/domain/allowance';
import { tagRecords } from '@veilogg/domain/records';
import { buildExpense, buildSuggestion, buildTrip, buildVehicle } from '@veilogg/domain/test/builders';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const MAY = { from: '2026-05-01', to: '2026-05-31' };

describe('GET /logbook', () => {
  it('selects trips by their start in Oslo time, oldest first', async () => {
    const account = await server.createAccount();
    const startTimes = [
      '2026-05-31T22:00:00.000Z',
      '2026-05-31T21:59:00.000Z',
      '2026-04-30T22:00:00.000Z',
      '2026-04-30T21:59:00.000Z',
    ];
    await account.seedRecords({
      upserts: tagRecords(
        'trip',
        startTimes.map((startedAt) => buildTrip({ startedAt })),
      ),
    });
    const { body } = await account.api.get('/logbook').query(MAY);
    expect(body.trips).toMatchObject([
      { startedAt: '2026-04-30T22:00:00.000Z' },
      { startedAt: '2026-05-31T21:59:00.000Z' },
    ]);
  });

  it("returns the expenses and suggestions of the period's trips only", async () => {
    const account = await server.createAccount();
    const trips = [buildTrip(), buildTrip({ startedAt: '2026-06-04T06:00:00.000Z' })];
    const expenses = trips.map((trip) => buildExpense({ tripId: trip.id }));
    const suggestions = trips.map((trip) => buildSuggestion({ tripId: trip.id }));
    await account.seedRecords({
      upserts: [
        ...tagRecords('trip', trips),
        ...tagRecords('expense', expenses),
        ...tagRecords('suggestion', suggestions),
      ],
    });
    const { body } = await account.api.get('/logbook').query(MAY);
    expect(body).toEqual({ trips: [trips[0]], expenses: [expenses[0]], suggestions: [suggestions[0]] });
  });

  it.each([
    [{ from: '2026-05-02', to: '2026-05-01' }, 'query.to: Expected a date on or after from'],
    [{ from: '2026-02-30', to: '2026-05-01' }, 'query.from: Expected a YYYY-MM-DD date in the years 2000 to 2099'],
    [{ from: '2023-01-01', to: '2026-05-01' }, 'query.to: Expected a period of at most 800 days'],
  ])('refuses %j', async (query, detail) => {
    const account = await server.createAccount();
    expect((await account.api.get('/logbook').query(query)).body).toMatchObject({ status: 400, detail });
  });
});

describe('GET /account/records', () => {
  it('returns the live records and the rate table', async () => {
    const account = await server.createAccount();
    const [vehicle, deletedVehicle] = [buildVehicle(), buildVehicle()];
    await account.seedRecords({
      upserts: tagRecords('vehicle', [vehicle, deletedVehicle]),
      deletions: [{ kind: 'vehicle', id: deletedVehicle.id }],
    });
    const { body } = await account.api.get('/account/records');
    expect(body).toMatchObject({ profile: null, vehicles: [vehicle], rates: [BUNDLED_RATE] });
  });
});
