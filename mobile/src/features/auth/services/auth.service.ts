import { normaliseEmail, normaliseSignInCode } from '@veilogg/domain/format';
import type { Language } from '@veilogg/domain/records';
import { ApiClient, createBearerHeader } from '../../../api/api-client';
import type { UserIdentity } from '../../../preferences/preferences';
import { beginSession } from '../../../session/begin-session';
import type { Session } from '../../../session/session.types';
import { createUserApi } from '../../../session/user-api';

export interface Credentials {
  email: string;
  password: string;
}

interface CodeCredentials {
  email: string;
  code: string;
}

function createAnonymousApi(session: Session): ApiClient {
  return new ApiClient(session.services.http);
}

export function requestCode(session: Session, email: string, language?: Language): Promise<void> {
  const body = { email: normaliseEmail(email), language };
  return createAnonymousApi(session).requestNoContent('post', '/auth/code/request', { body });
}

/** The server mails a code, and the session is `unverified` until `verifyEmail` succeeds. */
export async function registerAccount(
  session: Session,
  { email, password }: Credentials,
  language?: Language,
): Promise<void> {
  const body = { email: normaliseEmail(email), password, language };
  await beginSession(session, await createAnonymousApi(session).requestJson('post', '/auth/register', { body }));
}

export async function signInWithPassword(
  session: Session,
  { email, password }: Credentials,
  language?: Language,
): Promise<void> {
  const body = { email: normaliseEmail(email), password };
  const response = await createAnonymousApi(session).requestJson('post', '/auth/login', { body });
  if (!response.account.isEmailVerified) await requestCode(session, email, language);
  await beginSession(session, response);
}

async function verifyCode(session: Session, api: ApiClient, { email, code }: CodeCredentials): Promise<string> {
  const body = { email: normaliseEmail(email), code: normaliseSignInCode(code) };
  const response = await api.requestJson('post', '/auth/code/verify', { body });
  await beginSession(session, response);
  return response.token;
}

export async function signInWithCode(session: Session, credentials: CodeCredentials): Promise<void> {
  await verifyCode(session, createAnonymousApi(session), credentials);
}

/** Sends the registration's token with the code; without it the server would discard the chosen password. */
export async function verifyEmail(session: Session, user: UserIdentity, code: string): Promise<void> {
  await verifyCode(session, createUserApi(session, user), { email: user.email, code });
}

/** Resolves to whether the password was set. The code is used up either way, so the user stays signed in. */
export async function resetPassword(session: Session, credentials: CodeCredentials & Credentials): Promise<boolean> {
  const api = createAnonymousApi(session);
  const headers = createBearerHeader(await verifyCode(session, api, credentials));
  return api.requestNoContent('put', '/account/password', { headers, body: { password: credentials.password } }).then(
    () => true,
    () => false,
  );
}
