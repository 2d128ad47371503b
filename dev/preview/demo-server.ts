import { v4 as createUuid } from 'uuid';
import { getDistanceM } from '@veilogg/domain/track';
import type { Position } from '@veilogg/domain/records';
import type { Clock } from '../../mobile/src/platform/clock/clock.types';
import { getNow } from '../../mobile/src/platform/clock/get-now';
import { buildDemoAccount } from '../demo/account';
import { DEMO_PLACES } from '../demo/drives';
import { DEMO_LOGIN } from '../demo/login';
import { formatDemoAddress } from '../demo/places';
import { DEMO_TOLL_POINTS } from '../demo/toll-points';
import { createFakeServer, type FakeServer } from '../fakes/server/fake-server';

export const NEW_ACCOUNT_LOGIN = { ...DEMO_LOGIN, email: 'new@example.com' };

function findNearestAddress(position: Position): string {
  return formatDemoAddress(
    DEMO_PLACES.reduce((nearest, place) =>
      getDistanceM(position, place) < getDistanceM(position, nearest) ? place : nearest,
    ),
  );
}

/** Creates the fake server with the demo's addresses, toll points and account, and one account without records. */
export function createDemoServer(clock: Clock): FakeServer {
  const server = createFakeServer(clock.getNowMs);
  server.state.tollPoints = DEMO_TOLL_POINTS;
  server.state.places = DEMO_PLACES.map((place) => ({
    address: formatDemoAddress(place),
    lat: place.lat,
    lng: place.lng,
  }));
  server.state.findAddress = findNearestAddress;
  server.createAccount(NEW_ACCOUNT_LOGIN);
  const account = server.createAccount(DEMO_LOGIN);
  account.pushChanges(buildDemoAccount({ userId: account.id, now: getNow(clock), createId: createUuid }));
  return server;
}
