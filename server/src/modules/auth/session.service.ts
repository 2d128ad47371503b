import { randomUUID } from 'node:crypto';
import { DAY_MS, toInstant } from '@veilogg/domain/format';
import type { Instant } from '@veilogg/domain/records';
import { and, eq, ne } from 'drizzle-orm';
import type { Request } from 'express';
import type { Config } from '../../config';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import type { Account, SignIn } from './auth.schemas';
import { sessions, type User, users } from './auth.tables';
import { assertAccountNotDeleted } from './deleted-accounts';
import { readTokenClaims, signToken, type TokenClaims } from './tokens';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

export interface Session {
  sessionId: string;
  userId: string;
  account: Account;
  codeVerifiedAt: Instant | null;
}

function toAccount({ id, email, emailVerifiedAt, passwordHash, createdAt }: User): Account {
  return { id, email, isEmailVerified: emailVerifiedAt !== null, hasPassword: passwordHash !== null, createdAt };
}

async function findSession(executor: Executor, { sessionId, userId }: TokenClaims): Promise<Session | undefined> {
  const [row] = await executor
    .select({ user: users, codeVerifiedAt: sessions.codeVerifiedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  return row && { sessionId, userId, account: toAccount(row.user), codeVerifiedAt: row.codeVerifiedAt };
}

export async function authenticateRequest({ config, database }: AppContext, request: Request): Promise<Session> {
  const claims = await readTokenClaims(config, request);
  if (claims) {
    const session = claims.isExpired ? undefined : await findSession(database, claims);
    if (session) return session;
    // Also for an expired token, so that a phone that was off for months still erases its copy.
    await assertAccountNotDeleted(database, claims.userId);
  }
  throw new ProblemError(401, 'invalid_token', 'The bearer token is missing, expired or revoked.');
}

export async function createSession(
  executor: Executor,
  config: Config,
  user: User,
  codeVerifiedAt: Instant | null = null,
): Promise<SignIn> {
  const sessionId = randomUUID();
  const expiresAt = toInstant(Date.now() + SESSION_LIFETIME_MS);
  await executor.insert(sessions).values({ id: sessionId, userId: user.id, codeVerifiedAt, expiresAt });
  return { token: await signToken(config, { userId: user.id, sessionId }, expiresAt), account: toAccount(user) };
}

/** The previous token stays valid until its own expiry, so that a lost reply signs nobody out. */
export async function renewSession({ config, database }: AppContext, session: Session): Promise<SignIn> {
  const expiresAt = toInstant(Date.now() + SESSION_LIFETIME_MS);
  await database.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.sessionId));
  return { token: await signToken(config, session, expiresAt), account: session.account };
}

export async function revokeSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function revokeUserSessions(executor: Executor, userId: string, keptSessionId?: string): Promise<void> {
  const isNotKept = keptSessionId === undefined ? undefined : ne(sessions.id, keptSessionId);
  await executor.delete(sessions).where(and(eq(sessions.userId, userId), isNotKept));
}
