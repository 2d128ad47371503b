import { DAY_MS, SECOND_MS, toInstant } from '@veilogg/domain/format';
import type { Instant } from '@veilogg/domain/records';
import { createTestId } from '@veilogg/domain/test/builders';
import type { components } from '../../../mobile/src/api/generated/schema';
import { FakeAccount } from './fake-account';
import { FakeProblem } from './fake-problem';
import type { FakeServerState, FakeSession } from './server-state';

export type SignIn = components['schemas']['SignIn'];

const TOKEN_LIFETIME_MS = 30 * DAY_MS;

export function findOrCreateAccount(state: FakeServerState, email: string): FakeAccount {
  const account = state.accounts.get(email) ?? new FakeAccount(email, state);
  state.accounts.set(email, account);
  return account;
}

export function describeAccount({ id, email, isEmailVerified, password, createdAt }: FakeAccount): SignIn['account'] {
  return { id, email, isEmailVerified, hasPassword: password !== null, createdAt };
}

function encodeTokenPart(value: object): string {
  return btoa(JSON.stringify(value)).replaceAll('=', '');
}

/** The token is an unsigned JWT, from which a client can read the expiry. */
export function issueToken(state: FakeServerState, session: FakeSession): SignIn {
  const expiresAtMs = Date.parse(state.getNow()) + TOKEN_LIFETIME_MS;
  const payload = { sub: session.account.id, jti: createTestId(), exp: Math.floor(expiresAtMs / SECOND_MS) };
  const token = `${encodeTokenPart({ alg: 'none' })}.${encodeTokenPart(payload)}.`;
  state.tokens.set(token, { session, expiresAt: toInstant(expiresAtMs) });
  return { token, account: describeAccount(session.account) };
}

export function createSession(
  state: FakeServerState,
  account: FakeAccount,
  codeVerifiedAt: Instant | null = null,
): SignIn {
  return issueToken(state, { account, codeVerifiedAt, isRevoked: false });
}

export function findSession(state: FakeServerState, token: string): FakeSession | undefined {
  const entry = state.tokens.get(token);
  return entry && !entry.session.isRevoked && entry.expiresAt > state.getNow() ? entry.session : undefined;
}

export function requireSession(state: FakeServerState, token: string): FakeSession {
  const account = state.tokens.get(token)?.session.account;
  if (account && state.accounts.get(account.email) !== account) throw new FakeProblem(401, 'account_deleted');
  const session = findSession(state, token);
  if (!session) throw new FakeProblem(401, 'invalid_token');
  return session;
}

export function requireVerifiedAccount(state: FakeServerState, token: string): FakeAccount {
  const { account } = requireSession(state, token);
  if (!account.isEmailVerified) throw new FakeProblem(403, 'email_unverified');
  return account;
}

export function revokeSessions(state: FakeServerState, account: FakeAccount, keptSession?: FakeSession): void {
  for (const { session } of state.tokens.values()) {
    if (session.account === account && session !== keptSession) session.isRevoked = true;
  }
}
