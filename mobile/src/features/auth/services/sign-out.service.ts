import { ApiClient, createBearerHeader } from '../../../api/api-client';
import type { UserIdentity } from '../../../preferences/preferences';
import { endSession } from '../../../session/end-session';
import type { Session } from '../../../session/session.types';
import { findUserToken } from '../../../session/user-api';

/** Works offline too. A token that could not be revoked is gone from the phone, and expires by itself. */
export async function signOut(
  session: Session,
  user: UserIdentity,
  reason: 'requested' | 'wrongAddress',
): Promise<void> {
  const token = await findUserToken(session, user);
  await session.mutex.runExclusive(() => endSession(session, user, reason));
  if (token === null) return;
  await new ApiClient(session.services.http)
    .requestNoContent('post', '/auth/logout', { headers: createBearerHeader(token) })
    .catch(() => undefined);
}
