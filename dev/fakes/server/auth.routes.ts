import { MINUTE_MS, normaliseEmail, toInstant } from '@veilogg/domain/format';
import { checkEmail, checkPassword } from '@veilogg/domain/validation';
import { FakeProblem } from './fake-problem';
import { createJsonResponse, type FakeRoutes, NO_CONTENT } from './fake-route';
import type { FakeServerState } from './server-state';
import { createSession, findOrCreateAccount, findSession, issueToken, revokeSessions } from './sessions';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

function readCredentials(body: unknown): { email: string; password: string; code: string } {
  const { email = '', password = '', code = '' } = body as Record<string, string | undefined>;
  if (checkEmail(normaliseEmail(email))) throw new FakeProblem(400, 'invalid_request');
  return { email: normaliseEmail(email), password, code: code.replace(/\s/g, '') };
}

function sendCode(state: FakeServerState, email: string): void {
  if (state.isMailRefused) throw new FakeProblem(502, 'mail_failed');
  const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
  state.codes.set(email, {
    code,
    attemptCount: 0,
    expiresAt: toInstant(Date.parse(state.getNow()) + CODE_LIFETIME_MS),
  });
}

function consumeCode(state: FakeServerState, email: string, code: string): boolean {
  const entry = state.codes.get(email);
  if (!entry || entry.attemptCount >= MAX_ATTEMPT_COUNT || entry.expiresAt <= state.getNow()) return false;
  entry.attemptCount += 1;
  return entry.code === code && state.codes.delete(email);
}

export const authRoutes: FakeRoutes = {
  'POST /auth/register'({ state, body }) {
    const { email, password } = readCredentials(body);
    if (checkPassword(password)) throw new FakeProblem(400, 'invalid_request');
    if (state.accounts.get(email)?.isEmailVerified) throw new FakeProblem(409, 'email_taken');
    sendCode(state, email);
    const account = findOrCreateAccount(state, email);
    account.password = password;
    revokeSessions(state, account);
    return createJsonResponse(createSession(state, account));
  },

  'POST /auth/login'({ state, body }) {
    const { email, password } = readCredentials(body);
    const account = state.accounts.get(email);
    if (account?.password !== password) throw new FakeProblem(401, 'invalid_credentials');
    return createJsonResponse(createSession(state, account));
  },

  'POST /auth/code/request'({ state, body }) {
    sendCode(state, readCredentials(body).email);
    return NO_CONTENT;
  },

  'POST /auth/code/verify'({ state, body, token }) {
    const { email, code } = readCredentials(body);
    if (!consumeCode(state, email, code)) throw new FakeProblem(400, 'invalid_code');
    const account = findOrCreateAccount(state, email);
    if (!account.isEmailVerified) {
      const session = findSession(state, token);
      if (session?.account !== account) account.password = null;
      revokeSessions(state, account, session);
      account.isEmailVerified = true;
    }
    return createJsonResponse(createSession(state, account, state.getNow()));
  },

  'POST /auth/refresh'({ state, requireAccount, requireSession }) {
    requireAccount();
    return createJsonResponse(issueToken(state, requireSession()));
  },

  'POST /auth/logout'({ requireSession }) {
    requireSession().isRevoked = true;
    return NO_CONTENT;
  },
};
