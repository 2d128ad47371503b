import { ApiClient } from '../api/api-client';
import { ApiError } from '../api/api-error';
import type { UserIdentity } from '../preferences/preferences';
import { endSession } from './end-session';
import type { Session } from './session.types';

/** Returns null if the stored token is another user's, so that no user's data is ever sent with it. */
export async function findUserToken(session: Session, user: UserIdentity): Promise<string | null> {
  const storedToken = await session.services.tokenStore.readToken();
  return storedToken?.userId === user.userId ? storedToken.token : null;
}

/** Creates a client that sends the user's token, and ends the session when the server refuses it. */
export function createUserApi(session: Session, user: UserIdentity): ApiClient {
  return new ApiClient(session.services.http, {
    async getToken() {
      const token = await findUserToken(session, user);
      if (token === null) throw new ApiError('invalid_token', 401);
      return token;
    },
    handleUnauthorized: (error, refusedToken) =>
      session.mutex.runExclusive(async () => {
        // A slow request can return after a renewal or a new sign-in has replaced its token.
        if ((await findUserToken(session, user)) !== refusedToken) return;
        await endSession(session, user, error.code === 'account_deleted' ? 'deleted' : 'expired');
      }),
  });
}
