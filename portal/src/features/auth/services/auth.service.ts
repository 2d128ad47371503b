import { DAY_MS, normaliseEmail, SECOND_MS } from '@veilogg/domain/format';
import type { Language } from '@veilogg/domain/records';
import { jwtDecode } from 'jwt-decode';
import { api, readBody } from '../../../api/client';
import { queryClient } from '../../../api/query-client';
import { clearToken, getToken, setToken } from '../../../api/session';

const TOKEN_RENEWAL_AGE_MS = DAY_MS;

interface Credentials {
  email: string;
  password: string;
}

export async function signIn({ email, password }: Credentials, language: Language): Promise<void> {
  const { token, account } = await readBody(
    api.POST('/auth/login', { body: { email: normaliseEmail(email), password } }),
  );
  // The code from the registration may have expired.
  if (!account.isEmailVerified) await requestCode(email, language);
  setToken(token);
}

export async function registerAccount({ email, password }: Credentials, language: Language): Promise<void> {
  const body = { email: normaliseEmail(email), password, language };
  const { token } = await readBody(api.POST('/auth/register', { body }));
  setToken(token);
}

export async function requestCode(email: string, language: Language): Promise<void> {
  await api.POST('/auth/code/request', { body: { email: normaliseEmail(email), language } });
}

export async function verifyCode(email: string, code: string): Promise<void> {
  const { token } = await readBody(api.POST('/auth/code/verify', { body: { email: normaliseEmail(email), code } }));
  setToken(token);
  await queryClient.invalidateQueries();
}

export async function renewTokenIfDue(): Promise<void> {
  const currentToken = getToken();
  if (currentToken === null) return;
  const issuedAtMs = (jwtDecode(currentToken).iat ?? 0) * SECOND_MS;
  if (Date.now() - issuedAtMs < TOKEN_RENEWAL_AGE_MS) return;
  const { token } = await readBody(api.POST('/auth/refresh'));
  // The user may have signed out during the request.
  if (getToken() === currentToken) setToken(token);
}

/** This browser forgets the token even when the server cannot be reached to revoke it. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([api.POST('/auth/logout')]);
  clearToken();
}
