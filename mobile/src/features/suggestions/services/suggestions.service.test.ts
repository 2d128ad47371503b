import { buildFavourite, buildTrip } from '@veilogg/domain/test/builders';
import {
  buildRouteTrack,
  buildStation,
  FERRY_QUAYS,
  FERRY_ROUTE,
  toPosition,
  type Waypoint,
} from '@veilogg/domain/test/route-builder';
import { dismissSuggestion } from '@veilogg/domain/suggestions';
import { respondWithProblem } from '../../../../../dev/fakes/faulty-backend';
import { createTestPhone, type TestPhone } from '../../../../test/support/test-phone';
import { commitChanges } from '../../../database/commit-changes';
import { getNow } from '../../../platform/clock/get-now';
import { startRecording, stopRecording } from '../../tracking/services/recording.service';

const STATION = buildStation({ northM: 1000 });
const ROUTE = [{ northM: 0 }, { northM: 2000 }];

async function recordTrip({ account, services }: TestPhone, waypoints: Waypoint[] = ROUTE) {
  await startRecording(account);
  const points = buildRouteTrack(waypoints, { startedAt: getNow(services.clock) });
  await services.location.deliverFixes(points.map((point) => ({ ...point, speedMps: null })));
  await stopRecording(account);
}

describe('a recorded trip', () => {
  it('is matched offline against the cached toll points', async () => {
    const phone = await createTestPhone({ tollPoints: [STATION] });
    phone.services.network.setConnected(false);
    await recordTrip(phone);
    expect(await phone.listRecords('suggestion')).toMatchObject([{ kind: 'toll', tollPointId: 't1' }]);
  });

  it('has its ferry km deducted, and no visit at the quay', async () => {
    const phone = await createTestPhone({ tollPoints: FERRY_QUAYS });
    await recordTrip(phone, FERRY_ROUTE);
    expect(await phone.listRecords('trip')).toMatchObject([{ gpsDistanceKm: 18, distanceKm: 10, visits: [] }]);
  });

  it('is offered the passengers of the latest visit to its favourite that had any', async () => {
    const favourite = buildFavourite(toPosition({ northM: 2000 }));
    const trips = [['Passasjer En'], ['Passasjer To'], []].map((passengerNames, index) =>
      buildTrip({
        favouriteId: favourite.id,
        startedAt: `2026-05-1${index}T06:00:00.000Z`,
        passengerNames,
        passengerCount: passengerNames.length,
      }),
    );
    const phone = await createTestPhone({ records: { favourite: [favourite], trip: trips } });
    await recordTrip(phone);
    expect(await phone.listRecords('suggestion')).toMatchObject([{ kind: 'passenger', label: 'Passasjer To' }]);
  });
});

describe('a trip recorded before the first download', () => {
  it('gets its suggestions when the download succeeds', async () => {
    const phone = await createTestPhone();
    phone.backend.setFault('/tollpoints', respondWithProblem(503, 'database_unavailable'));
    phone.server.state.tollPoints = [STATION];
    await recordTrip(phone);
    phone.backend.clearFaults();
    await phone.account.sync.run();
    expect(await phone.listRecords('suggestion')).toMatchObject([{ tollPointId: 't1', status: 'open' }]);
  });

  it('gets its ferry deduction', async () => {
    const phone = await createTestPhone();
    await recordTrip(phone, FERRY_ROUTE);
    phone.server.state.tollPoints = FERRY_QUAYS;
    await phone.account.sync.run();
    expect(await phone.listRecords('trip')).toMatchObject([{ ferryKm: 8, distanceKm: 10, visits: [] }]);
  });

  it('keeps its updatedAt when it only gets a toll', async () => {
    const phone = await createTestPhone();
    await recordTrip(phone);
    const [trip] = await phone.listRecords('trip');
    phone.server.state.tollPoints = [STATION];
    await phone.account.sync.run();
    expect(await phone.listRecords('trip')).toMatchObject([{ updatedAt: trip?.updatedAt }]);
  });
});

describe('the toll point cache', () => {
  it('is revalidated by its ETag', async () => {
    const phone = await createTestPhone({ tollPoints: [STATION] });
    const statuses: number[] = [];
    phone.backend.setFault('/tollpoints', async (config, forward) => {
      const response = await forward(config);
      statuses.push(response.status);
      return response;
    });
    await phone.account.sync.run();
    expect(statuses).toEqual([304]);
  });

  it('brings no dismissed suggestion back when it is updated', async () => {
    const phone = await createTestPhone({ tollPoints: [STATION] });
    await recordTrip(phone);
    for (const suggestion of await phone.listRecords('suggestion'))
      await commitChanges(phone.account, dismissSuggestion(suggestion));
    phone.server.state.tollPoints = [{ ...STATION, priceNok: 40 }];
    await phone.account.sync.run();
    expect(await phone.listRecords('suggestion')).toMatchObject([{ status: 'dismissed' }]);
  });
});
