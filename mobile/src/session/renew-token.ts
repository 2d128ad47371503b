import { DAY_MS, SECOND_MS } from '@veilogg/domain/format';
import { jwtDecode } from 'jwt-decode';
import { getSyncState } from '../database/sync-state.queries';
import type { Account } from './account.types';
import type { Session } from './session.types';
import { findUserToken } from './user-api';

/** A token lasts 30 days, so it is renewed at most once a day, and outlasts four weeks of holiday. */
const MIN_REMAINING_LIFETIME_MS = 29 * DAY_MS;

export async function renewTokenIfDue(session: Session, account: Account): Promise<void> {
  const token = await findUserToken(session, account);
  if (token === null) return;
  const { clockOffsetMs } = await account.database.read(getSyncState);
  const serverTimeMs = account.services.clock.getNowMs() + clockOffsetMs;
  const expiresAtMs = (jwtDecode(token).exp ?? 0) * SECOND_MS;
  if (expiresAtMs - serverTimeMs > MIN_REMAINING_LIFETIME_MS) return;

  const renewal = await account.api.requestJson('post', '/auth/refresh');
  await session.mutex.runExclusive(async () => {
    // The user may have signed out during the request.
    if ((await findUserToken(session, account)) !== token) return;
    await session.services.tokenStore.writeToken({ userId: account.userId, token: renewal.token });
  });
}
